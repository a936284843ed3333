import { View } from 'react-native';

import { PILL_RADIUS } from '../constants/layout.js';
import { MAX_SERVINGS } from '../constants/limits.js';
import { useLocale } from '../hooks/useLocale.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { LiveText } from './AppText.js';
import { IconButton } from './Button.js';

/** Shows `valueText` between the buttons, or `children` where the value can also be typed. */
export function Stepper({
  value,
  min,
  max,
  onChange,
  valueText,
  decreaseLabel,
  increaseLabel,
  style,
  children,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="minus"
        size={20}
        color="primary"
        label={decreaseLabel}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      {children ?? (
        <LiveText variant="labelLarge" style={styles.value}>
          {valueText}
        </LiveText>
      )}
      <IconButton
        icon="add"
        size={20}
        color="primary"
        label={increaseLabel}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

export function ServingsStepper({ servings, onChange }) {
  const { t } = useLocale();
  return (
    <Stepper
      value={servings}
      min={1}
      max={MAX_SERVINGS}
      onChange={onChange}
      valueText={t('common.servings', { count: servings })}
      decreaseLabel={t('recipe.fewerServings')}
      increaseLabel={t('recipe.moreServings')}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
  value: { textAlign: 'center' },
}));
