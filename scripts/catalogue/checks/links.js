import { indexById } from '../../../src/domain/book.js';
import { collectProblems } from '../entries.js';

export function findBrokenTipLinks({ recipes, tips }) {
  const recipesById = indexById(recipes);
  const tipsById = indexById(tips);
  return [
    ...collectProblems('recipe', recipes, (recipe) =>
      recipe.tipIds.flatMap((id) => {
        const tip = tipsById.get(id);
        if (!tip) return [`unknown tip "${id}"`];
        return tip.recipeIds.includes(recipe.id) ? [] : [`tip "${id}" does not link back`];
      }),
    ),
    ...collectProblems('tip', tips, (tip) =>
      tip.recipeIds.flatMap((id) => {
        const recipe = recipesById.get(id);
        if (!recipe) return [`unknown recipe "${id}"`];
        return recipe.tipIds.includes(tip.id) ? [] : [`recipe "${id}" does not link back`];
      }),
    ),
  ];
}

export function findUnusedIngredients({ recipes, ingredients }) {
  const usedIds = new Set([
    ...recipes.flatMap((recipe) => recipe.ingredients.map((line) => line.ingredientId)),
    ...ingredients.flatMap((ingredient) => ingredient.substituteIds),
  ]);
  return collectProblems('ingredient', ingredients, ({ id }) =>
    usedIds.has(id) ? [] : ['is in no recipe and is not a substitute'],
  );
}
