import Slider from '@react-native-community/slider';

import { TOUCH_TARGET } from '../../constants/layout.js';
import { useTheme } from '../../hooks/useTheme.js';

export function SliderInput({ label, valueText, min, max, step, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Slider
      accessible
      role="slider"
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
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
  );
}
