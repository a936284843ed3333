import { View } from 'react-native';

import { createThemedStyles } from '../hooks/useTheme.js';
import { AppText, Heading } from './AppText.js';
import { Icon } from './Icon.js';

/** `children` are the actions that lead out of the empty state. */
export function EmptyState({ icon, title, text, children }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.badge}>
          <Icon name={icon} size={32} color="primary" />
        </View>
      )}
      <Heading style={styles.text}>{title}</Heading>
      {text && (
        <AppText color="onSurfaceVariant" style={styles.text}>
          {text}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: 12,
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: 24,
    paddingVertical: 28,
  },
  badge: { padding: 18, borderRadius: 34, backgroundColor: colors.secondaryContainer },
  text: { textAlign: 'center' },
}));
