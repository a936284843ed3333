import { createSelector } from 'reselect';

import { findAvoidedIds } from '../domain/avoid.js';
import { buildBook, buildIngredientIndex, indexRecipesByIngredient } from '../domain/book.js';
import { findBestBasket, rankPurchases } from '../domain/buyNext.js';
import { findPreparableIds, listPrepRecipes } from '../domain/homemade.js';
import { buildMatchIndex, listLockedRecipes, matchBar } from '../domain/makeable.js';
import { planParty } from '../domain/party.js';
import { sortByName } from '../domain/search.js';

// Selectors are memoised on their inputs, so a tick recomputes only what depends on the bar.

export function selectLiveRecord(state, kind, key) {
  const record = state.records[kind][key];
  return record && !record.deleted ? record : null;
}

function createLiveRecordsSelector(kind) {
  return createSelector([(state) => state.records[kind]], (recordsByKey) =>
    Object.values(recordsByKey).filter((record) => !record.deleted),
  );
}

function createLiveKeysSelector(kind) {
  return createSelector(
    [(state) => state.records[kind]],
    (recordsByKey) =>
      new Set(Object.keys(recordsByKey).filter((key) => !recordsByKey[key].deleted)),
  );
}

export const selectLanguage = (state) => state.settings.language;
export const selectUnit = (state) => state.settings.unit;
export const selectCatalogue = (state) => state.catalogue;

const selectIngredientsById = createSelector(
  [(state) => state.catalogue.ingredients, createLiveRecordsSelector('ownIngredients')],
  buildIngredientIndex,
);

/** Rows that refer to a removed ingredient stay stored, but are hidden and ignored. */
function createIngredientIdsSelector(kind) {
  return createSelector(
    [createLiveKeysSelector(kind), selectIngredientsById],
    (ids, ingredientsById) => new Set([...ids].filter((id) => ingredientsById.has(id))),
  );
}

export const selectBarIds = createIngredientIdsSelector('bar');
export const selectShoppingIds = createIngredientIdsSelector('shopping');
export const selectAvoidedIngredientIds = createIngredientIdsSelector('avoidedIngredients');
export const selectAvoidedFlags = createLiveKeysSelector('avoidedFlags');
export const selectFavouriteIds = createLiveKeysSelector('favourites');

export const selectStarsByRecipeId = createSelector(
  [createLiveRecordsSelector('ratings')],
  (ratings) => new Map(ratings.map(({ recipeId, stars }) => [recipeId, stars])),
);

export const selectBook = createSelector(
  [
    (state) => state.catalogue.recipes,
    selectIngredientsById,
    createLiveRecordsSelector('ownRecipes'),
    createLiveRecordsSelector('adaptations'),
  ],
  buildBook,
);

export const selectRecipe = (state, id) => selectBook(state).recipesById.get(id);
export const selectIngredient = (state, id) => selectIngredientsById(state).get(id);

export const selectSortedRecipes = createSelector([selectBook, selectLanguage], (book, language) =>
  sortByName(book.recipes, language),
);

export const selectSortedIngredients = createSelector(
  [selectIngredientsById, selectLanguage],
  (ingredientsById, language) => sortByName(ingredientsById.values(), language),
);

/** The ingredients that can be ticked: all but water and ice. */
export const selectChecklistIngredients = createSelector([selectSortedIngredients], (ingredients) =>
  ingredients.filter((ingredient) => !ingredient.alwaysOnHand),
);

export const selectRecipesByIngredientId = createSelector(
  [selectSortedRecipes],
  indexRecipesByIngredient,
);

export const selectAvoidedIds = createSelector(
  [selectIngredientsById, selectAvoidedFlags, selectAvoidedIngredientIds],
  (ingredientsById, flags, ingredientIds) =>
    findAvoidedIds([...ingredientsById.values()], flags, ingredientIds),
);

/** The kitchen basics that the user does not avoid, the most used first. */
export const selectBasicIds = createSelector(
  [selectSortedIngredients, selectAvoidedIds, selectRecipesByIngredientId],
  (ingredients, avoidedIds, recipesByIngredientId) => {
    const countUses = (id) => recipesByIngredientId.get(id)?.length ?? 0;
    return ingredients
      .filter(({ id, basic }) => basic && !avoidedIds.has(id))
      .map(({ id }) => id)
      .sort((firstId, secondId) => countUses(secondId) - countUses(firstId));
  },
);

const selectMatchIndex = createSelector([selectBook, selectAvoidedIds], buildMatchIndex);
export const selectMatch = createSelector([selectMatchIndex, selectBarIds], matchBar);

export const selectMakeableRecipes = createSelector(
  [selectSortedRecipes, selectMatch],
  (recipes, match) => recipes.filter((recipe) => match.makeableIds.has(recipe.id)),
);

const selectLockedRecipes = createSelector([selectMatch], listLockedRecipes);
export const selectPurchases = createSelector([selectLockedRecipes], rankPurchases);
export const selectBestBasket = createSelector([selectLockedRecipes], findBestBasket);
export const selectPreparableIds = createSelector([selectMatch], findPreparableIds);
export const selectPrepRecipes = createSelector(
  [selectLockedRecipes, selectPreparableIds],
  listPrepRecipes,
);

export const selectPartyPlan = createSelector(
  [createLiveRecordsSelector('partyItems'), selectBook, selectMatch],
  planParty,
);
