import { buildIngredientIndex } from '../../../src/domain/book.js';
import { formatNutrient } from '../../../src/domain/formatAmount.js';
import { computeNutrition } from '../../../src/domain/nutrition.js';
import {
  createGarnish,
  createIngredient,
  createLine,
  createOwnIngredient,
} from '../../fixtures/builders.js';

const ingredientsById = buildIngredientIndex(
  [
    createIngredient('milk', {
      gramsPerMl: 1.03,
      nutrition: { kcal: 60, carbsG: 5, sugarG: 5, proteinG: 3, fatG: 3.5, sodiumMg: 40 },
    }),
    createIngredient('honey', {
      gramsPerMl: 1.4,
      nutrition: { kcal: 300, carbsG: 80, sugarG: 80 },
    }),
    createIngredient('banana', {
      gramsPerUnit: { piece: 120 },
      nutrition: { kcal: 90, carbsG: 23, sugarG: 12, proteinG: 1 },
    }),
    createIngredient('coffee', { yieldRatio: 0.5, nutrition: { caffeineMg: 1200 } }),
    createIngredient('ice', { alwaysOnHand: true }),
  ],
  [createOwnIngredient('own')],
);

function computeLinesNutrition(lines, baseServings = 1) {
  return computeNutrition({ ingredients: lines, baseServings }, ingredientsById);
}

// Two servings of 206 g milk, 14 g honey, 120 g banana, and 10 g coffee of which half is extracted.
test.each([
  ['kcal', (123.6 + 42 + 108) / 2],
  ['carbsG', (10.3 + 11.2 + 27.6) / 2],
  ['sugarG', (10.3 + 11.2 + 14.4) / 2],
  ['proteinG', (6.18 + 1.2) / 2],
  ['fatG', 7.21 / 2],
  ['sodiumMg', 82.4 / 2],
  ['caffeineMg', 60 / 2],
])('%s a serving equals the separately calculated figure', (nutrient, expectedValue) => {
  const lines = [
    createLine('milk', 200, 'ml'),
    createLine('honey', 2, 'tsp'),
    createLine('banana', 1, 'piece'),
    createLine('coffee', 10, 'g'),
  ];
  expect(computeLinesNutrition(lines, 2)[nutrient]).toBeCloseTo(expectedValue, 6);
});

test('the yield ratio of a line scales its volume', () => {
  const line = { ...createLine('milk', 400, 'ml'), yieldRatio: 0.75 };
  expect(computeLinesNutrition([line], 2).volumeMl).toBe(150);
});

test('a garnish adds nothing', () => {
  expect(computeLinesNutrition([createGarnish('banana', 1, 'piece')]).kcal).toBe(0);
});

test.each([
  ['unmeasured ice', true, createLine('ice')],
  ['unmeasured honey', false, createLine('honey')],
  ['a unit of unknown weight', false, createLine('banana', 2, 'slice')],
  ['an own ingredient', false, createLine('own', 30, 'ml')],
  ['an optional own ingredient', false, createGarnish('own', 30, 'ml')],
])('with %s, isComplete is %s', (_, expected, line) => {
  expect(computeLinesNutrition([line]).isComplete).toBe(expected);
});

test.each([
  ['kcal', 4.6, 'en', '5 kcal'],
  ['sugarG', 17.95, 'en', '18 g'],
  ['caffeineMg', 0.4, 'tr', '0,4 mg'],
])('%s of %d in %s shows as "%s"', (nutrient, value, language, expectedText) => {
  expect(formatNutrient({ [nutrient]: value }, nutrient, language)).toBe(expectedText);
});
