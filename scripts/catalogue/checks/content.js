import { indexById } from '../../../src/domain/book.js';
import { collectProblems } from '../entries.js';
import { findDuplicates } from './duplicates.js';
import { checkIngredient } from './ingredient.js';
import { findBrokenTipLinks, findUnusedIngredients } from './links.js';
import { checkRecipe } from './recipe.js';

/** Checks the entries and their references. `catalogue` must have passed `validateShapes`. */
export function findContentProblems(catalogue) {
  const { recipes, ingredients } = catalogue;
  const ingredientsById = indexById(ingredients);
  return [
    ...collectProblems('recipe', recipes, (recipe) => checkRecipe(recipe, ingredientsById)),
    ...collectProblems('ingredient', ingredients, (ingredient) =>
      checkIngredient(ingredient, ingredientsById),
    ),
    ...findDuplicates(catalogue),
    ...findBrokenTipLinks(catalogue),
    ...findUnusedIngredients(catalogue),
  ];
}
