import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';

import { RecipeGrid } from '../../components/RecipeGrid.js';
import { Screen } from '../../components/Screen.js';
import { useViewState } from '../../hooks/useApp.js';
import { useDiscoverRecipes } from '../../hooks/useDiscoverRecipes.js';
import { useScrollReset } from '../../hooks/useScrollReset.js';
import { DiscoverEmptyState } from './DiscoverEmptyState.js';
import { DiscoverHeader } from './DiscoverHeader.js';
import { SearchBar } from './SearchBar.js';

export function DiscoverScreen() {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const filters = useViewState((view) => view.filters);
  const query = useViewState((view) => view.query);
  const { recipes, avoidedCount, searchableRecipes } = useDiscoverRecipes(filters);
  const criteria = useMemo(() => ({ filters, query }), [filters, query]);
  useScrollReset(listRef, criteria);

  return (
    <Screen isTab>
      <SearchBar />
      <RecipeGrid
        ref={listRef}
        recipes={recipes}
        ListHeaderComponent={<DiscoverHeader recipes={recipes} avoidedCount={avoidedCount} />}
        ListEmptyComponent={<DiscoverEmptyState searchableRecipes={searchableRecipes} />}
      />
    </Screen>
  );
}
