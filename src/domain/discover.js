import { filterRecipes } from './filters.js';
import { isRecipeAvoided, listUnmetRequirements } from './makeable.js';

const LAST_RANK = Number.MAX_SAFE_INTEGER;

/** A lower rank sorts first. */
const RANK_GETTERS = {
  name: () => 0,
  missing: (recipe, { match }) => listUnmetRequirements(match, recipe.id).length,
  time: (recipe) => recipe.prepMinutes + recipe.restMinutes,
  sugar: (recipe, { book }) => {
    const { isComplete, sugarG } = book.getNutrition(recipe);
    return isComplete ? sugarG : LAST_RANK;
  },
  rating: (recipe, { starsByRecipeId }) => -(starsByRecipeId.get(recipe.id) ?? 0),
};

export const SORT_ORDERS = Object.keys(RANK_GETTERS);

/** The sort is stable, so recipes of equal rank keep their order in `recipes`. */
export function sortRecipes(recipes, sortOrder, context) {
  return recipes
    .map((recipe) => ({ recipe, rank: RANK_GETTERS[sortOrder](recipe, context) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ recipe }) => recipe);
}

/**
 * Splits the recipes that pass the segment and the filters into those that Discover shows and those
 * that it hides because the user avoids them. Favourites are never hidden from their own segment.
 */
export function partitionDiscoverRecipes(recipes, view, { book, match, favouriteIds }) {
  const isFavouritesSegment = view.segment === 'favourites';
  const segmentRecipes = isFavouritesSegment
    ? recipes.filter(({ id }) => favouriteIds.has(id))
    : recipes;
  const filteredRecipes = filterRecipes(segmentRecipes, view.filters, book, match);
  if (isFavouritesSegment) return { shownRecipes: filteredRecipes, avoidedRecipes: [] };

  const isAvoided = (recipe) => isRecipeAvoided(match, recipe.id);
  return {
    shownRecipes: view.showsAvoided
      ? filteredRecipes
      : filteredRecipes.filter((recipe) => !isAvoided(recipe)),
    avoidedRecipes: filteredRecipes.filter(isAvoided),
  };
}
