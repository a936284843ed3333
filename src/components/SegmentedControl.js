import { View } from 'react-native';

import { PILL_RADIUS, TOUCH_TARGET } from '../constants/layout.js';
import { createThemedStyles, useTheme } from '../hooks/useTheme.js';
import { AppText } from './AppText.js';
import { Selectable } from './Selectable';

/** Not Paper's SegmentedButtons, which exposes no checked state. */
export function SegmentedControl({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
  isFullWidth,
  style,
}) {
  const styles = useStyles();
  const selectedColor = useTheme().dark ? 'onPrimaryContainer' : 'primary';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Selectable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.target, isFullWidth && styles.growingTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="labelLarge"
                color={isSelected ? selectedColor : 'onSurfaceVariant'}
                style={!isSelected && styles.label}
              >
                {getLabel(value)}
              </AppText>
            </View>
          </Selectable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    padding: 3,
    borderRadius: PILL_RADIUS,
  },
  // On phones, a growing child stretches a content-sized parent, so growth is opt-in.
  growingTarget: { flexGrow: 1 },
  segment: {
    minHeight: TOUCH_TARGET - 6,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderRadius: PILL_RADIUS,
  },
  selectedSegment: { backgroundColor: colors.selectedSegment },
  label: { fontWeight: '500' },
}));
