import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { TOUCH_TARGET } from '../../constants/layout.js';
import { useTheme } from '../../hooks/useTheme.js';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The wrapper is the control for screen readers, because VoiceOver cannot adjust the library's. */
export function SliderInput({ label, valueText, min, max, step, value, onChange }) {
  const { colors } = useTheme();

  function handleAction({ nativeEvent }) {
    onChange(
      nativeEvent.actionName === 'increment'
        ? Math.min(max, value + step)
        : Math.max(min, value - step),
    );
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAction}
    >
      <Slider
        importantForAccessibility="no-hide-descendants"
        minimumValue={min}
        maximumValue={max}
        step={step}
        value={value}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={{ height: TOUCH_TARGET }}
      />
    </View>
  );
}
