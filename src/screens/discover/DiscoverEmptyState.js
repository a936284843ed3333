import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { RecipeStrip } from '../../components/RecipeStrip.js';
import { GUTTER } from '../../constants/layout.js';
import { EMPTY_FILTERS } from '../../domain/filters.js';
import { suggestRecipes } from '../../domain/search.js';
import { useUserState, useViewState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectBook, selectFavouriteIds, selectSortedIngredients } from '../../store/selectors.js';

function selectHasFavourites(state) {
  const { recipesById } = selectBook(state);
  return [...selectFavouriteIds(state)].some((id) => recipesById.has(id));
}

function SearchSuggestions({ recipes, query }) {
  const { t, language } = useLocale();
  const ingredients = useUserState(selectSortedIngredients);
  // The keystroke paints first; the suggestions follow in a render that typing can interrupt.
  const deferredQuery = useDeferredValue(query, '');
  const groups = useMemo(
    () => suggestRecipes(recipes, ingredients, deferredQuery, language),
    [recipes, ingredients, deferredQuery, language],
  );
  return groups.map((group) => (
    <View key={group.reason} style={styles.group}>
      <Heading level={3} variant="titleSmall">
        {t(`suggestions.${group.reason}`)}
      </Heading>
      <RecipeStrip recipes={group.recipes} label={t(`suggestions.${group.reason}`)} />
    </View>
  ));
}

export function DiscoverEmptyState({ searchableRecipes }) {
  const { t } = useLocale();
  const query = useViewState((view) => view.query);
  const segment = useViewState((view) => view.segment);
  const updateView = useViewState((view) => view.updateView);
  const hasFavourites = useUserState(selectHasFavourites);

  if (segment === 'favourites' && !hasFavourites) {
    return (
      <EmptyState
        icon="heartOutline"
        title={t('discover.noFavourites')}
        text={t('discover.noFavouritesHint')}
      >
        <Button label={t('discover.showAll')} onPress={() => updateView({ segment: 'all' })} />
      </EmptyState>
    );
  }
  return (
    <View>
      <EmptyState icon={query === '' ? 'filter' : null} title={t('discover.noMatch')}>
        <Button
          label={t('common.reset')}
          onPress={() => updateView({ filters: EMPTY_FILTERS, query: '' })}
        />
      </EmptyState>
      <SearchSuggestions recipes={searchableRecipes} query={query} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 12 },
});
