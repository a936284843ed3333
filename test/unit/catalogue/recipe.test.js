import { createLine, listContentProblems } from './fixtures.js';

test('accepts a valid catalogue', () => {
  expect(listContentProblems(() => {})).toEqual([]);
});

test.each([
  ['unknown ingredient "lemon"', ({ catalogue }) => catalogue.ingredients.shift()],
  ['"lemon" has no gramsPerUnit for "leaf"', ({ lemonLine }) => (lemonLine.unitLabel = 'leaf')],
  ['required line "water" has no amount', ({ waterLine }) => (waterLine.amountMl = null)],
  ['"water" is under 7 ml; use tsp, dash or pinch', ({ waterLine }) => (waterLine.amountMl = 5)],
  ['"water" is 22 ml, not a multiple of 5', ({ waterLine }) => (waterLine.amountMl = 22)],
  ['"ice" is in more than one line', ({ recipe }) => recipe.ingredients.push(createLine('ice'))],
  ['no step uses "lemon"', ({ recipe }) => recipe.steps[0].uses.pop()],
  ['measured line "water" is used by 2 steps', ({ recipe }) => recipe.steps[0].uses.push('water')],
  ['steps.uses lists "mint", which has no line', ({ recipe }) => recipe.steps[0].uses.push('mint')],
  ['look.rim lists "salt", which has no line', ({ recipe }) => (recipe.look.rim = 'salt')],
  [
    'look.floating lists "mint", which has no line',
    ({ recipe }) => (recipe.look.floating = ['mint']),
  ],
  ['imageAsset must be "lemonade.webp"', ({ recipe }) => (recipe.imageAsset = 'mojito.webp')],
  ['requires only alwaysOnHand ingredients', ({ lemonLine }) => (lemonLine.optional = true)],
  [
    '250 ml overflows glass "highball" (247 ml with ice "cubes")',
    ({ waterLine }) => (waterLine.amountMl = 200),
  ],
])('reports: %s', (message, mutateFixture) => {
  expect(listContentProblems(mutateFixture)).toEqual([`recipe lemonade: ${message}`]);
});

test('allows more liquid in a glass without ice', () => {
  const problems = listContentProblems(({ recipe, waterLine }) => {
    waterLine.amountMl = 300;
    recipe.look.ice = 'none';
  });
  expect(problems).toEqual([]);
});

test('compares one serving of a batch with the glass', () => {
  const problems = listContentProblems(({ recipe, waterLine }) => {
    waterLine.amountMl = 900;
    recipe.baseServings = 4;
  });
  expect(problems).toEqual([]);
});
