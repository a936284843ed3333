import { INGREDIENT_CATEGORIES } from '../constants/vocabulary.js';

/** Groups `ingredients` in category order, keeping their order within each non-empty group. */
export function groupByCategory(ingredients) {
  return INGREDIENT_CATEGORIES.map((category) => ({
    category,
    ingredients: ingredients.filter((ingredient) => ingredient.category === category),
  })).filter((group) => group.ingredients.length > 0);
}
