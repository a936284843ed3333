import { findDuplicates } from '../../../scripts/catalogue/checks/duplicates.js';
import { createFixture, createLine, createRecipe, formatProblems } from './fixtures.js';

function listDuplicatesWithSecondRecipe(overrides) {
  const { catalogue } = createFixture();
  const name = { en: 'Lemon Cooler', tr: 'Buzlu Limon' };
  catalogue.recipes.push(
    createRecipe({ id: 'cooler', name, equipment: ['blender'], ...overrides }),
  );
  return formatProblems(findDuplicates(catalogue));
}

test('accepts the same ingredients with different equipment', () => {
  expect(listDuplicatesWithSecondRecipe({})).toEqual([]);
});

test('reports both recipes if they differ only in order and garnish', () => {
  const ingredients = [
    createLine('mint', { optional: true }),
    ...createRecipe().ingredients.reverse(),
  ];
  expect(listDuplicatesWithSecondRecipe({ ingredients, equipment: ['knife', 'jug'] })).toEqual([
    'recipe lemonade: has the same required ingredients and equipment as "cooler"',
    'recipe cooler: has the same required ingredients and equipment as "lemonade"',
  ]);
});

test('reports a duplicate id', () => {
  expect(listDuplicatesWithSecondRecipe({ id: 'lemonade' })).toContain(
    'recipe lemonade: has the same id as "lemonade"',
  );
});

test('reports a name that differs only in case', () => {
  expect(listDuplicatesWithSecondRecipe({ name: { en: 'Cooler', tr: 'LİMONATA' } })).toContain(
    'recipe cooler: has the same name.tr as "lemonade"',
  );
});
