import { StyleSheet, Text } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useTheme } from '../hooks/useTheme.js';
import { TYPE_SCALE } from '../theme.js';

const typeStyles = StyleSheet.create(TYPE_SCALE);

/** `variant` names a type role and `color` a theme colour. */
export function AppText({ variant = 'bodyMedium', color = 'onSurface', style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text style={[styles.text, typeStyles[variant], { color: colors[color] }, style]} {...props} />
  );
}

export function Heading({ level = 2, variant = 'titleMedium', ...props }) {
  return <AppText role="heading" aria-level={level} variant={variant} {...props} />;
}

/** Text that screen readers announce when it changes. `children` must be a string. */
export function LiveText({ children, ...props }) {
  useAnnouncement(children);
  return (
    <AppText accessibilityLiveRegion="polite" {...props}>
      {children}
    </AppText>
  );
}

// Text in a row overflows on phones unless it may shrink.
const styles = StyleSheet.create({ text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' } });
