import { TOUCH_TARGET } from '../../constants/layout.js';
import { useTheme } from '../../hooks/useTheme.js';

/** In a browser the library's slider has no keyboard access or spoken value; the built-in one has. */
export function SliderInput({ label, valueText, onChange, ...rangeProps }) {
  const { colors } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      style={{ height: TOUCH_TARGET, margin: 0, accentColor: colors.primary }}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      {...rangeProps}
    />
  );
}
