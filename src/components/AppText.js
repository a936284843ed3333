import { StyleSheet, Text } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { TEXT_COLOR_ROLES, TYPE_SCALE } from '../theme.js';

const typeStyles = StyleSheet.create(TYPE_SCALE);
const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(TEXT_COLOR_ROLES.map((role) => [role, { color: colors[role] }])),
);

/** `variant` names a type role and `color` one of TEXT_COLOR_ROLES. */
export function AppText({ variant = 'bodyMedium', color = 'onSurface', style, ...props }) {
  const colorStyles = useColorStyles();
  return <Text style={[styles.text, typeStyles[variant], colorStyles[color], style]} {...props} />;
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
