import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { RecipePicture } from '../../components/Pictures.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';

export function StepProgress({ recipe, stepIndex, servings }) {
  const styles = useStyles();
  const { t } = useLocale();
  const { isWide, isShort, height } = useLayout();
  const hasLargePicture = isWide && !isShort;
  const stepCount = recipe.steps.length;
  // On a phone the picture gives way to the step text as the window gets shorter.
  const pictureStyle = {
    width: hasLargePicture ? '100%' : Math.min(220, Math.max(88, (height - 400) * 0.4)),
  };

  return (
    <View style={[styles.progress, isWide && styles.wideProgress]}>
      <View
        accessible
        role="progressbar"
        aria-label={t('cook.progress', { step: stepIndex + 1, total: stepCount })}
        aria-valuemin={0}
        aria-valuemax={stepCount}
        aria-valuenow={stepIndex + 1}
        style={styles.segments}
      >
        {recipe.steps.map((step, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
      <View style={hasLargePicture ? styles.progress : styles.row}>
        <RecipePicture imageAsset={recipe.imageAsset} style={[styles.picture, pictureStyle]} />
        <View style={styles.counter}>
          <AppText variant="titleMedium" color="onSurfaceVariant">
            {t('cook.step')}
          </AppText>
          <AppText
            variant="displaySmall"
            color="primary"
          >{`${stepIndex + 1} / ${stepCount}`}</AppText>
          <View style={styles.servings}>
            <Icon name="glass" size={18} color="onSurfaceVariant" />
            <AppText color="onSurfaceVariant">{t('common.servings', { count: servings })}</AppText>
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { gap: 16 },
  wideProgress: { flex: 2 },
  segments: { flexDirection: 'row', gap: 5 },
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.outlineVariant },
  reachedSegment: { backgroundColor: colors.primary },
  row: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  picture: { aspectRatio: 1, borderRadius: 20 },
  counter: { flexShrink: 1 },
  servings: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 4 },
}));
