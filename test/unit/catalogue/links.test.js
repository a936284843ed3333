import { createIngredient, listContentProblems } from './fixtures.js';

test.each([
  ['recipe lemonade: unknown tip "dry-shake"', ({ recipe }) => recipe.tipIds.push('dry-shake')],
  ['recipe lemonade: tip "cold-glass" does not link back', ({ tip }) => tip.recipeIds.pop()],
  ['tip cold-glass: unknown recipe "ayran"', ({ tip }) => tip.recipeIds.push('ayran')],
  ['tip cold-glass: recipe "lemonade" does not link back', ({ recipe }) => recipe.tipIds.pop()],
])('reports: %s', (expected, mutateFixture) => {
  expect(listContentProblems(mutateFixture)).toEqual([expected]);
});

test('reports an unused ingredient', () => {
  const lime = createIngredient('lime', { en: 'Lime', tr: 'Misket limonu' });
  expect(listContentProblems(({ catalogue }) => catalogue.ingredients.push(lime))).toEqual([
    'ingredient lime: is in no recipe and is not a substitute',
  ]);
});

test('counts a substitute as used', () => {
  const problems = listContentProblems(({ catalogue, lemon }) => {
    catalogue.ingredients.push(createIngredient('lime', { en: 'Lime', tr: 'Misket limonu' }));
    lemon.substituteIds.push('lime');
  });
  expect(problems).toEqual([]);
});
