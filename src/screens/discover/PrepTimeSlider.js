import Slider from '@react-native-community/slider';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Heading } from '../../components/AppText.js';
import { TOUCH_TARGET } from '../../constants/layout.js';
import { MAX_PREP_MINUTES, PREP_MINUTES_STEP } from '../../constants/limits.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useTheme } from '../../hooks/useTheme.js';

const MIN_MINUTES = PREP_MINUTES_STEP;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Steps moved by each key and screen reader action. */
const STEP_COUNTS = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
  End: Infinity,
};

/** The library's slider has no keyboard support or spoken value, so a wrapper supplies both. */
export const PrepTimeSlider = memo(function PrepTimeSlider({ minutes, onChange }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const valueText =
    minutes === MAX_PREP_MINUTES ? t('filters.anyTime') : t('filters.upTo', { count: minutes });

  function moveThumb(inputName) {
    const movedMinutes = minutes + STEP_COUNTS[inputName] * PREP_MINUTES_STEP;
    onChange(Math.min(MAX_PREP_MINUTES, Math.max(MIN_MINUTES, movedMinutes)));
  }

  function handleKeyDown(event) {
    if (!(event.key in STEP_COUNTS)) return;
    event.preventDefault();
    moveThumb(event.key);
  }

  return (
    <View>
      <View style={styles.labels}>
        <Heading level={3} variant="labelLarge">
          {t('recipe.prepTime')}
        </Heading>
        <AppText variant="labelLarge" color="primary">
          {valueText}
        </AppText>
      </View>
      <View
        accessible
        tabIndex={0}
        role="slider"
        aria-label={t('filters.maxPrepTime')}
        aria-valuemin={MIN_MINUTES}
        aria-valuemax={MAX_PREP_MINUTES}
        aria-valuenow={minutes}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={(event) => moveThumb(event.nativeEvent.actionName)}
        onKeyDown={handleKeyDown}
      >
        <View aria-hidden>
          <Slider
            minimumValue={MIN_MINUTES}
            maximumValue={MAX_PREP_MINUTES}
            step={PREP_MINUTES_STEP}
            value={minutes}
            onValueChange={onChange}
            tapToSeek
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </View>
      </View>
      <View style={styles.labels}>
        {[MIN_MINUTES, MAX_PREP_MINUTES].map((count) => (
          <AppText key={count} variant="bodySmall" color="onSurfaceVariant">
            {t('common.minutes', { count })}
          </AppText>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  slider: { height: TOUCH_TARGET },
});
