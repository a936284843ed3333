import { StyleSheet, View } from 'react-native';

import { AppText, Heading } from './AppText.js';

/** A titled block. `caption` or `action` stands at the end of the title row. */
export function Section({ title, caption, action, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.titleRow}>
        <Heading>{title}</Heading>
        {caption && (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {caption}
          </AppText>
        )}
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
