import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { SearchField } from '../../components/SearchField.js';
import { GUTTER, PILL_RADIUS } from '../../constants/layout.js';
import { countActiveFilters } from '../../domain/filters.js';
import { useViewState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';

const FilterButton = memo(function FilterButton() {
  const styles = useStyles();
  const { t } = useLocale();
  const navigation = useNavigation();
  const activeCount = useViewState((view) => countActiveFilters(view.filters));
  return (
    <Button
      mode="accent"
      icon="filter"
      label={t('discover.filter')}
      aria-label={activeCount > 0 ? t('discover.filterActive', { count: activeCount }) : undefined}
      onPress={() => navigation.navigate('Filters')}
    >
      {activeCount > 0 && (
        <View style={styles.count}>
          <AppText variant="labelMedium" color="onPrimary">
            {activeCount}
          </AppText>
        </View>
      )}
    </Button>
  );
});

export const SearchBar = memo(function SearchBar() {
  const styles = useStyles();
  const { t } = useLocale();
  const query = useViewState((view) => view.query);
  const updateView = useViewState((view) => view.updateView);
  return (
    <View style={styles.bar}>
      <SearchField
        label={t('discover.search')}
        value={query}
        onChangeText={(text) => updateView({ query: text })}
        style={styles.search}
      />
      <FilterButton />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 4 },
  search: { flex: 1 },
  count: {
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.primary,
  },
}));
