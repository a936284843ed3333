import { useMemo } from 'react';

import { partitionDiscoverRecipes, sortRecipes } from '../domain/discover.js';
import { searchByName } from '../domain/search.js';
import {
  selectBook,
  selectFavouriteIds,
  selectMatch,
  selectSortedRecipes,
  selectStarsByRecipeId,
} from '../store/selectors.js';
import { useUserState, useViewState } from './useApp.js';
import { useLocale } from './useLocale.js';

/** Returns what Discover shows under `filters`. `searchableRecipes` is that set before the search. */
export function useDiscoverRecipes(filters) {
  const { language } = useLocale();
  const query = useViewState((view) => view.query);
  const segment = useViewState((view) => view.segment);
  const sortOrder = useViewState((view) => view.sortOrder);
  const showsAvoided = useViewState((view) => view.showsAvoided);
  const recipesByName = useUserState(selectSortedRecipes);
  const book = useUserState(selectBook);
  const match = useUserState(selectMatch);
  const starsByRecipeId = useUserState(selectStarsByRecipeId);
  // Outside the Favourites segment, a heart must redraw only its own card.
  const favouriteIds = useUserState((state) =>
    segment === 'favourites' ? selectFavouriteIds(state) : null,
  );

  const sortedRecipes = useMemo(
    () => sortRecipes(recipesByName, sortOrder, { book, match, starsByRecipeId }),
    [recipesByName, sortOrder, book, match, starsByRecipeId],
  );
  const { shownRecipes, avoidedRecipes } = useMemo(
    () =>
      partitionDiscoverRecipes(
        sortedRecipes,
        { segment, filters, showsAvoided },
        { book, match, favouriteIds },
      ),
    [sortedRecipes, segment, filters, showsAvoided, book, match, favouriteIds],
  );
  return useMemo(
    () => ({
      recipes: searchByName(shownRecipes, query, language),
      avoidedCount: searchByName(avoidedRecipes, query, language).length,
      searchableRecipes: shownRecipes,
    }),
    [shownRecipes, avoidedRecipes, query, language],
  );
}
