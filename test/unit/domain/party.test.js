import { describeAmount } from '../../../src/domain/lineText.js';
import { selectPartyPlan } from '../../../src/store/selectors.js';
import { createGarnish, createLine, createRecipe, createState } from '../../fixtures/builders.js';
import { createFormat } from '../../fixtures/format.js';
import { ingredients } from '../../fixtures/ingredients.js';

const recipes = [
  createRecipe('fizz', [
    createLine('lemon-juice', 22, 'ml'),
    createLine('honey', 1, 'tsp'),
    createLine('soda-water', 150, 'ml'),
    createLine('ice'),
    createGarnish('lemon', 1, 'slice'),
    createGarnish('mint', 1, 'sprig'),
  ]),
  createRecipe(
    'jug',
    [
      createLine('lemon-juice', 100, 'ml'),
      createLine('honey', 2, 'tbsp'),
      createLine('lemon', 2, 'piece'),
    ],
    { baseServings: 4 },
  ),
];
const partyItems = [
  { recipeId: 'fizz', glasses: 12 },
  { recipeId: 'jug', glasses: 10 },
  { recipeId: 'removed-recipe', glasses: 50 },
];
const plan = selectPartyPlan(createState({ ingredients, recipes }, { partyItems }));

function listIngredientIds(lines) {
  return lines.map((line) => line.ingredientId);
}

test.each([
  ['lemon-juice', '515 ml'], // 12 × 22 + 2.5 × 100 = 514
  ['honey', '135 ml'], // 12 × 5 + 2.5 × 30
  ['soda-water', '1.8 litres'],
  ['lemon', '12 slices + 5 whole'],
  ['ice', ''],
])('the total of %s is "%s"', (ingredientId, expectedText) => {
  const total = plan.totals.find((line) => line.ingredientId === ingredientId);
  expect(describeAmount(total, createFormat({ usesLargeUnits: true }))).toBe(expectedText);
});

test('a total is optional only if it is optional in every drink', () => {
  expect(listIngredientIds(plan.totals.filter((line) => line.optional))).toEqual(['mint']);
});

test('fizz, ice and garnishes go in last, and the rest is made ahead', () => {
  const [{ aheadLines, lastLines }] = plan.batches;
  expect(listIngredientIds(aheadLines)).toEqual(['lemon-juice', 'honey']);
  expect(listIngredientIds(lastLines)).toEqual(['soda-water', 'ice', 'lemon', 'mint']);
});

test('the glass count ignores a removed recipe', () => {
  expect(plan.glassCount).toBe(22);
});
