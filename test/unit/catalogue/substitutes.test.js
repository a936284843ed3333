import { checkIngredient } from '../../../scripts/catalogue/checks/ingredient.js';
import { indexById } from '../../../src/domain/book.js';
import { createIngredient } from './fixtures.js';

function createIngredientWithNutrition(id, nutrition, contains = []) {
  const ingredient = createIngredient(id, { en: id, tr: id }, { contains });
  return { ...ingredient, nutrition: { ...ingredient.nutrition, ...nutrition } };
}

const INGREDIENTS_BY_ID = indexById([
  createIngredientWithNutrition('rooibos', { caffeineMg: 0 }),
  createIngredientWithNutrition('green-tea', { caffeineMg: 1470 }, ['caffeine']),
  createIngredientWithNutrition('black-tea', { caffeineMg: 2370 }, ['caffeine']),
  createIngredientWithNutrition('soda-water', { sugarG: 0, carbsG: 0 }),
  createIngredientWithNutrition('tonic-water', { sugarG: 8.8, carbsG: 8.8 }),
  createIngredientWithNutrition('bitter-lemon', { sugarG: 10.5, carbsG: 11 }),
  createIngredientWithNutrition('almond-milk', { sugarG: 0, carbsG: 0.6 }),
  createIngredientWithNutrition('milk', { sugarG: 5.05, carbsG: 5.05 }),
  createIngredientWithNutrition('walnuts', { sugarG: 2.6, carbsG: 13.7 }),
  createIngredientWithNutrition('pistachios', { sugarG: 7.7, carbsG: 27.2 }),
]);

function checkSubstitution(ingredientId, substituteId) {
  const ingredient = { ...INGREDIENTS_BY_ID.get(ingredientId), substituteIds: [substituteId] };
  return checkIngredient(ingredient, INGREDIENTS_BY_ID);
}

test('reports a caffeinated substitute for a caffeine-free ingredient', () => {
  expect(checkSubstitution('rooibos', 'black-tea')).toEqual([
    'is caffeine-free but substitute "black-tea" contains caffeine',
  ]);
});

test('reports a sweet substitute for an unsweetened ingredient', () => {
  expect(checkSubstitution('soda-water', 'tonic-water')).toEqual([
    'is unsweetened but substitute "tonic-water" is sweet',
  ]);
});

test.each([
  ['both contain caffeine', 'green-tea', 'black-tea'],
  ['it removes caffeine', 'black-tea', 'rooibos'],
  ['both are sweet', 'tonic-water', 'bitter-lemon'],
  ['it removes sugar', 'tonic-water', 'soda-water'],
  ['its sugar is below the threshold', 'almond-milk', 'milk'],
  ['its sugar is under half of its carbohydrate', 'walnuts', 'pistachios'],
])('accepts a substitute when %s', (_condition, ingredientId, substituteId) => {
  expect(checkSubstitution(ingredientId, substituteId)).toEqual([]);
});
