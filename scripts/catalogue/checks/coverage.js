import {
  DIFFICULTIES,
  GLASSES,
  MOODS,
  OCCASIONS,
  SEASONS,
  STYLES,
  TIP_CATEGORIES,
} from '../../../src/constants/vocabulary.js';
import { indexById } from '../../../src/domain/book.js';
import { computeNutrition, isLowSugar } from '../../../src/domain/nutrition.js';
import { collectProblems, getRequiredIngredientIds, hasKnownIngredients } from '../entries.js';
import { isImitationSpirit } from './ingredient.js';

const FACETS = [
  { field: 'styles', values: STYLES, min: 25 },
  { field: 'moods', values: MOODS, min: 8 },
  { field: 'seasons', values: SEASONS, min: 8 },
  { field: 'occasions', values: OCCASIONS, min: 8 },
  { field: 'difficulty', values: DIFFICULTIES, min: 8 },
  { field: 'glass', values: GLASSES, min: 1 },
];

function countFacets(recipes) {
  return FACETS.flatMap(({ field, values, min }) => {
    const usedValues = recipes.flatMap((recipe) => recipe[field]);
    return values.map((value) => ({
      id: `${field}.${value}`,
      count: usedValues.filter((usedValue) => usedValue === value).length,
      min,
    }));
  });
}

function countRecipesByContent(recipes, ingredientsById) {
  const computableRecipes = recipes.filter((recipe) =>
    hasKnownIngredients(recipe, ingredientsById),
  );
  const lowSugarRecipes = computableRecipes.filter((recipe) =>
    isLowSugar(computeNutrition(recipe, ingredientsById)),
  );
  const basicRecipes = computableRecipes.filter((recipe) =>
    getRequiredIngredientIds(recipe)
      .map((id) => ingredientsById.get(id))
      .every((ingredient) => ingredient.basic || ingredient.alwaysOnHand),
  );
  const spiritRecipes = computableRecipes.filter((recipe) =>
    recipe.ingredients.some((line) => isImitationSpirit(ingredientsById.get(line.ingredientId))),
  );
  return [
    { id: 'recipes.low-sugar', count: lowSugarRecipes.length, min: 30 },
    { id: 'recipes.kitchen-basics', count: basicRecipes.length, min: 15 },
    {
      id: 'recipes.imitation-spirit',
      count: spiritRecipes.length,
      max: Math.floor(recipes.length / 10),
    },
  ];
}

function checkCount({ count, min = 0, max = Infinity }) {
  if (count < min) return [`expected at least ${min}, found ${count}`];
  if (count > max) return [`expected at most ${max}, found ${count}`];
  return [];
}

export function findCoverageGaps({ recipes, ingredients, tips }, recipesByFamily) {
  const counts = [
    { id: 'recipes', count: recipes.length, min: 200 },
    { id: 'recipes.turkish', count: recipesByFamily.turkish?.length ?? 0, min: 30 },
    ...countRecipesByContent(recipes, indexById(ingredients)),
    ...countFacets(recipes),
    { id: 'ingredients', count: ingredients.length, min: 120 },
    ...TIP_CATEGORIES.map((category) => ({
      id: `tips.${category}`,
      count: tips.filter((tip) => tip.category === category).length,
      min: 10,
    })),
  ];
  return collectProblems('coverage', counts, checkCount);
}
