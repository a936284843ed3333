import { validateShapes } from '../../../scripts/catalogue/checks/shapes.js';
import { createFixture, formatProblems } from './fixtures.js';

test('accepts a valid catalogue', () => {
  const { catalogue } = createFixture();
  expect(validateShapes(catalogue)).toEqual({ validCatalogue: catalogue, shapeProblems: [] });
});

test.each([
  ['a missing language', ({ recipe }) => delete recipe.name.tr, 'recipe lemonade: name.tr:'],
  ['a blank step', ({ recipe }) => (recipe.steps[1].en = ' '), 'recipe lemonade: steps.1.en:'],
  [
    'a step too long for Cook Mode',
    ({ recipe }) => (recipe.steps[0].tr = 'a'.repeat(171)),
    'recipe lemonade: steps.0.tr:',
  ],
  ['fewer than 3 steps', ({ recipe }) => recipe.steps.pop(), 'recipe lemonade: steps:'],
  ['an unknown glass', ({ recipe }) => (recipe.glass = 'boot'), 'recipe lemonade: glass:'],
  ['typed-in nutrition', ({ recipe }) => (recipe.nutrition = {}), 'recipe lemonade: nutrition:'],
  ['9 base servings', ({ recipe }) => (recipe.baseServings = 9), 'recipe lemonade: baseServings:'],
  [
    'a line over 1,000 ml',
    ({ waterLine }) => (waterLine.amountMl = 1005),
    'recipe lemonade: ingredients.1.amountMl:',
  ],
  [
    'a line with two amounts',
    ({ lemonLine }) => (lemonLine.amountMl = 30),
    'recipe lemonade: ingredients.0: Expected amountMl or count',
  ],
  [
    'a count without a unit',
    ({ lemonLine }) => (lemonLine.unitLabel = null),
    'recipe lemonade: ingredients.0: Expected count and unitLabel',
  ],
  ['an unknown flag', ({ lemon }) => lemon.contains.push('nuts'), 'ingredient lemon: contains.0:'],
  [
    'an unknown nutrient value',
    ({ lemon }) => (lemon.nutrition.sugarG = null),
    'ingredient lemon: nutrition.sugarG:',
  ],
  [
    'nutrition without a source',
    ({ lemon }) => delete lemon.nutrition.usda,
    'ingredient lemon: nutrition: Expected usda or estimate',
  ],
  ['a tip without a recipe', ({ tip }) => tip.recipeIds.pop(), 'tip cold-glass: recipeIds:'],
])('reports %s', (_description, mutateFixture, expected) => {
  const fixture = createFixture();
  mutateFixture(fixture);
  const { shapeProblems } = validateShapes(fixture.catalogue);
  expect(formatProblems(shapeProblems)).toEqual([expect.stringContaining(expected)]);
});

test('excludes a malformed entry from the later checks', () => {
  const { catalogue, recipe } = createFixture();
  delete recipe.steps;
  expect(validateShapes(catalogue).validCatalogue.recipes).toEqual([]);
});
