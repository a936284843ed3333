import { PILL_RADIUS, TOUCH_TARGET } from '../constants/layout.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const CONTENT_COLORS = {
  filled: 'onPrimary',
  accent: 'onPrimaryContainer',
  tonal: 'primary',
  outlined: 'primary',
  text: 'primary',
  destructive: 'onError',
};

/** Unlike Paper's button, the label wraps, so large text and long translations are not clipped. */
export function Button({
  label,
  icon,
  trailingIcon,
  mode = 'filled',
  color = CONTENT_COLORS[mode],
  isLarge,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const iconSize = isLarge ? 22 : 20;
  return (
    <Touchable style={[styles.button, styles[mode], isLarge && styles.large, style]} {...props}>
      {icon && <Icon name={icon} size={iconSize} color={color} />}
      <AppText variant={isLarge ? 'titleSmall' : 'labelLarge'} color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
      {children}
    </Touchable>
  );
}

export function IconButton({ icon, label, color, size, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: PILL_RADIUS,
  },
  large: { minHeight: 52, gap: 8 },
  label: { textAlign: 'center' },
  filled: { backgroundColor: colors.primary },
  accent: { backgroundColor: colors.primaryContainer, paddingHorizontal: 12 },
  tonal: { backgroundColor: colors.surfaceVariant, paddingHorizontal: 12 },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  text: { paddingHorizontal: 8 },
  destructive: { backgroundColor: colors.error },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
}));
