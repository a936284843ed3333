import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../constants/layout.js';
import { useLocale } from '../hooks/useLocale.js';
import { AppText, Heading } from './AppText.js';
import { IconButton } from './Button.js';

/** The header of a pushed screen. With `isModal`, it closes instead of going back. */
export function ScreenHeader({ title, subtitle, isModal, leading, children }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'back'}
        label={t(isModal ? 'common.close' : 'common.goBack')}
        onPress={() => navigation.goBack()}
      />
      {leading}
      <View style={styles.titles}>
        {title && (
          <Heading level={1} numberOfLines={3}>
            {title}
          </Heading>
        )}
        {subtitle && (
          <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function TabHeader({ title, children }) {
  return (
    <View style={styles.tabHeader}>
      <Heading level={1} variant="headlineMedium">
        {title}
      </Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 4 },
  titles: { flex: 1 },
  tabHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: 60,
    paddingLeft: GUTTER,
    paddingRight: 8,
  },
});
