import { MAX_PREP_MINUTES } from '../constants/limits.js';
import { isCaffeineFree } from './lines.js';
import { isLowSugar } from './nutrition.js';

export const EMPTY_FILTERS = {
  styles: [],
  moods: [],
  seasons: [],
  occasions: [],
  glasses: [],
  difficulties: [],
  temperatures: [],
  conditions: [],
  ingredientIds: [],
  maxPrepMinutes: MAX_PREP_MINUTES,
};

/** Values within one of these facets combine with OR. */
const FACET_TESTS = {
  styles: (recipe, style) => recipe.styles.includes(style),
  moods: (recipe, mood) => recipe.moods.includes(mood),
  seasons: (recipe, season) => recipe.seasons.includes(season),
  occasions: (recipe, occasion) => recipe.occasions.includes(occasion),
  glasses: (recipe, glass) => recipe.glass === glass,
  difficulties: (recipe, difficulty) => recipe.difficulty === difficulty,
  temperatures: (recipe, temperature) => recipe.temperature === temperature,
};

/** Each condition is a facet of its own, as is each chosen ingredient: they combine with AND. */
const CONDITION_TESTS = {
  canMake: (recipe, book, match) => match.makeableIds.has(recipe.id),
  lowSugar: (recipe, book) => isLowSugar(book.getNutrition(recipe)),
  noCaffeine: (recipe, book, match) => isCaffeineFree(recipe.ingredients, match),
};

export const CONDITIONS = Object.keys(CONDITION_TESTS);

export function filterRecipes(recipes, filters, book, match) {
  const activeFacets = Object.keys(FACET_TESTS).filter((facet) => filters[facet].length > 0);
  return recipes.filter(
    (recipe) =>
      recipe.prepMinutes <= filters.maxPrepMinutes &&
      activeFacets.every((facet) =>
        filters[facet].some((value) => FACET_TESTS[facet](recipe, value)),
      ) &&
      filters.ingredientIds.every((id) =>
        recipe.ingredients.some((line) => line.ingredientId === id),
      ) &&
      filters.conditions.every((condition) => CONDITION_TESTS[condition](recipe, book, match)),
  );
}

/** Counts the values set in the Filter Sheet. Styles are visible as chips, so they do not count. */
export function countActiveFilters({ styles, maxPrepMinutes, ...valueLists }) {
  return Object.values(valueLists).flat().length + (maxPrepMinutes < MAX_PREP_MINUTES ? 1 : 0);
}

export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function toggleFilterValue(filters, facet, value) {
  return { ...filters, [facet]: toggleValue(filters[facet], value) };
}
