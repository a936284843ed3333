import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PILL_RADIUS, TOUCH_TARGET } from '../constants/layout.js';
import { useTheme } from '../hooks/useTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Selectable } from './Selectable';

/**
 * A selectable chip that calls `onToggle(value, isNowSelected)`. It is not Paper's Chip,
 * which exposes no checked state and clips its label.
 */
export const Chip = memo(function Chip({
  value,
  label,
  isSelected,
  onToggle,
  tint,
  role = 'checkbox',
}) {
  const { colors } = useTheme();
  const fill = tint ?? colors.pill;
  const colorStyle = isSelected
    ? { backgroundColor: fill, borderColor: fill }
    : { borderColor: tint ?? colors.outline };
  return (
    <Selectable
      role={role}
      aria-checked={isSelected}
      onPress={() => onToggle(value, !isSelected)}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          isSelected && styles.selectedPill,
          tint && styles.tintedPill,
          colorStyle,
        ]}
      >
        {isSelected && <Icon name="check" size={16} color="onPill" />}
        <AppText
          variant="labelLarge"
          color={isSelected ? 'onPill' : 'onSurface'}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Selectable>
  );
});

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: 18,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 17,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: PILL_RADIUS,
  },
  // The check mark takes the place of padding, so a tap does not reflow the other chips.
  selectedPill: { paddingLeft: 6, paddingRight: 10 },
  tintedPill: { paddingLeft: 8, paddingRight: 8, paddingVertical: 5, borderWidth: 1.5 },
  label: { fontWeight: '500' },
});
