import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Heading } from '../../components/AppText.js';
import { MAX_PREP_MINUTES, PREP_MINUTES_STEP } from '../../constants/limits.js';
import { useLocale } from '../../hooks/useLocale.js';
import { SliderInput } from './SliderInput';

const MIN_MINUTES = PREP_MINUTES_STEP;

export const PrepTimeSlider = memo(function PrepTimeSlider({ minutes, onChange }) {
  const { t } = useLocale();
  const valueText =
    minutes === MAX_PREP_MINUTES ? t('filters.anyTime') : t('filters.upTo', { count: minutes });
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
      <SliderInput
        label={t('filters.maxPrepTime')}
        valueText={valueText}
        min={MIN_MINUTES}
        max={MAX_PREP_MINUTES}
        step={PREP_MINUTES_STEP}
        value={minutes}
        onChange={onChange}
      />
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
});
