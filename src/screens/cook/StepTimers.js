import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { CARD_RADIUS } from '../../constants/layout.js';
import { formatCountdown, getRemainingSeconds, getStepSeconds } from '../../domain/steps.js';
import { useViewState } from '../../hooks/useApp.js';
import { useClockPolling } from '../../hooks/useClockPolling.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';

function useRemainingSeconds({ endsAtMs, isFinished }) {
  const [seconds, setSeconds] = useState(() => getRemainingSeconds(endsAtMs, Date.now()));
  const updateSeconds = useCallback(
    () => setSeconds(getRemainingSeconds(endsAtMs, Date.now())),
    [endsAtMs],
  );
  useClockPolling(updateSeconds, !isFinished);
  return seconds;
}

function TimerCard({ timer }) {
  const styles = useStyles();
  const { t } = useLocale();
  const removeTimer = useViewState((view) => view.removeTimer);
  const remainingSeconds = useRemainingSeconds(timer);
  const color = timer.isFinished ? 'onPrimary' : 'onPrimaryContainer';
  const label = t('timer.label', { step: timer.stepIndex + 1 });
  return (
    <View style={[styles.card, timer.isFinished && styles.finishedCard]}>
      <Icon name={timer.isFinished ? 'checkCircle' : 'timer'} size={28} color={color} />
      <View accessible role="timer" style={styles.texts}>
        <AppText variant="bodySmall" color={color}>
          {label}
        </AppText>
        <AppText variant="titleLarge" color={color} style={styles.countdown}>
          {timer.isFinished ? t('timer.finished') : formatCountdown(remainingSeconds)}
        </AppText>
      </View>
      <Button
        mode="text"
        color={color}
        label={t(timer.isFinished ? 'common.dismiss' : 'timer.stop')}
        onPress={() => removeTimer(timer)}
      />
    </View>
  );
}

/** Shows every timer of `recipe`, and offers one for the current step if it has a duration. */
export function StepTimers({ recipe, stepIndex }) {
  const { t } = useLocale();
  const startTimer = useViewState((view) => view.startTimer);
  const timers = useViewState((view) => view.timers).filter(
    (timer) => timer.recipeId === recipe.id,
  );
  const seconds = getStepSeconds(recipe.steps[stepIndex]);
  const canStart = seconds !== null && !timers.some((timer) => timer.stepIndex === stepIndex);
  return (
    <>
      {timers.map((timer) => (
        <TimerCard key={timer.stepIndex} timer={timer} />
      ))}
      {canStart && (
        <Button
          isLarge
          mode="accent"
          icon="timer"
          label={t('timer.start', { duration: formatCountdown(seconds) })}
          onPress={() => startTimer(recipe.id, stepIndex, seconds)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  finishedCard: { backgroundColor: colors.primary },
  texts: { flex: 1 },
  countdown: { fontVariant: ['tabular-nums'] },
}));
