import { createIngredient, createLine, listContentProblems } from './fixtures.js';

const GIN_NAME = { en: 'Non-alcoholic gin', tr: 'Alkolsüz cin' };

function listSubstituteProblems(substitute) {
  return listContentProblems(({ catalogue, lemon }) => {
    catalogue.ingredients.push(substitute);
    lemon.substituteIds.push(substitute.id);
  });
}

function createHomemade(ingredientId) {
  return {
    ingredients: [createLine(ingredientId, { amountMl: 100 })],
    steps: [
      { en: 'Heat.', tr: 'Isıtın.' },
      { en: 'Cool.', tr: 'Soğutun.' },
    ],
    keepsDays: 7,
  };
}

test.each([
  ['unknown substitute "lime"', ({ lemon }) => lemon.substituteIds.push('lime')],
  ['unknown source "lime"', ({ lemon }) => (lemon.sourceIds = ['lime'])],
  ['lists itself as a substitute', ({ lemon }) => lemon.substituteIds.push('lemon')],
  ['contains lacks the flag "caffeine"', ({ lemon }) => (lemon.nutrition.caffeineMg = 9)],
  ['carbonated requires addLast', ({ lemon }) => (lemon.carbonated = true)],
  ['homemade: unknown ingredient "milk"', ({ lemon }) => (lemon.homemade = createHomemade('milk'))],
])('reports: %s', (message, mutateFixture) => {
  expect(listContentProblems(mutateFixture)).toEqual([`ingredient lemon: ${message}`]);
});

test('requires the flags of the homemade lines', () => {
  const problems = listContentProblems(({ lemon, water }) => {
    water.contains = ['sulphites'];
    lemon.homemade = createHomemade('water');
  });
  expect(problems).toEqual(['ingredient lemon: contains lacks the flag "sulphites"']);
});

test.each([
  ['orange-bitters', 'Orange bitters', 'Portakal biteri', 'bitters'],
  ['vanilla-extract', 'Vanilla extract', 'Vanilya özütü', 'extract'],
  ['kombucha', 'Kombucha', 'Kombu çayı', 'kombucha'],
  ['kefir', 'Kefir', 'Kefir', 'kefir'],
  ['boza', 'Boza', 'Boza', 'boza'],
  ['turnip-juice', 'Turnip juice', 'Şalgam suyu', 'Şalgam'],
  ['egg-white', 'Egg white', 'Yumurta akı', 'egg'],
  ['dark-rum', 'Dark rum', 'Koyu rom', 'rum'],
])('reports the excluded ingredient %s', (id, en, tr, excludedName) => {
  expect(listSubstituteProblems(createIngredient(id, { en, tr }))).toEqual([
    `ingredient ${id}: "${excludedName}" is an excluded ingredient`,
  ]);
});

test('reports an imitation spirit as the substitute of an ordinary ingredient', () => {
  const gin = createIngredient('non-alcoholic-gin', GIN_NAME, {
    category: 'non-alcoholic-spirit',
    contains: ['trace-alcohol'],
  });
  expect(listSubstituteProblems(gin)).toEqual([
    'ingredient lemon: imitation spirit "non-alcoholic-gin" may substitute only for another',
  ]);
});

test('requires trace-alcohol on an imitation spirit', () => {
  const gin = createIngredient('non-alcoholic-gin', GIN_NAME, { category: 'non-alcoholic-spirit' });
  expect(listSubstituteProblems(gin)).toContain(
    'ingredient non-alcoholic-gin: contains lacks the flag "trace-alcohol"',
  );
});
