import { catalogue } from '../../../src/data/catalogue.js';
import { listMissingIngredients, resolveLine, resolveLines } from '../../../src/domain/lines.js';
import { selectBook, selectMakeableRecipes, selectMatch } from '../../../src/store/selectors.js';
import {
  createAdaptation,
  createGarnish,
  createIngredient,
  createLine,
  createRecipe,
  createState,
  listIds,
} from '../../fixtures/builders.js';
import { listMakeableRecipeIds } from '../../fixtures/referenceRules.js';
import { assertProperty, scenarioArbitrary } from '../../fixtures/scenarios.js';

function isMakeable(lines, records, ingredients = catalogue.ingredients) {
  const state = createState({ ingredients, recipes: [createRecipe('drink', lines)] }, records);
  return selectMatch(state).makeableIds.has('drink');
}

function createMatch(bar) {
  return selectMatch(createState(catalogue, { bar }));
}

describe('makeable', () => {
  test('two substitutes for lime juice do not make up for missing mint', () => {
    const lines = [createLine('lime-juice'), createLine('mint')];
    expect(isMakeable(lines, { bar: ['lime', 'lemon-juice'] })).toBe(false);
  });

  test.each([
    ['y', true],
    ['z', false],
  ])('substitutes take one hop: x lists y, y lists z, and a bar of %s gives %s', (id, expected) => {
    const ingredients = [
      createIngredient('x', { substituteIds: ['y'] }),
      createIngredient('y', { substituteIds: ['z'] }),
      createIngredient('z'),
    ];
    expect(isMakeable([createLine('x')], { bar: [id] }, ingredients)).toBe(expected);
  });

  test('a garnish never blocks a drink', () => {
    expect(isMakeable([createLine('milk'), createGarnish('mint')], { bar: ['milk'] })).toBe(true);
  });

  test('water and ice are always on hand', () => {
    const lines = [createLine('yogurt'), createLine('water'), createLine('ice')];
    expect(isMakeable(lines, { bar: ['yogurt'] })).toBe(true);
  });

  test('an adaptation replaces the original lines', () => {
    const adaptations = [createAdaptation('drink', [createLine('milk')])];
    expect(isMakeable([createLine('mint')], { bar: ['milk'], adaptations })).toBe(true);
  });

  test('an empty bar makes nothing in the catalogue', () => {
    expect(selectMakeableRecipes(createState(catalogue))).toEqual([]);
  });

  test('equals the reference rule in any scenario', () => {
    assertProperty(scenarioArbitrary, (scenario) => {
      const state = createState(scenario.catalogue, scenario.records);
      expect(listIds(selectMakeableRecipes(state)).sort()).toEqual(listMakeableRecipeIds(scenario));
    });
  });

  test('always agrees with the ticks on the lines', () => {
    assertProperty(scenarioArbitrary, (scenario) => {
      const state = createState(scenario.catalogue, scenario.records);
      const match = selectMatch(state);
      const tickedRecipes = selectBook(state).recipes.filter((recipe) =>
        resolveLines(recipe.ingredients, match).every(
          (line) => line.optional || line.status === 'met',
        ),
      );
      expect(new Set(listIds(tickedRecipes))).toEqual(match.makeableIds);
    });
  });
});

describe('resolved lines', () => {
  test('lemon meets lemon juice as a substitute, and the line keeps its name and amount', () => {
    expect(resolveLine(createLine('lemon-juice', 30, 'ml'), createMatch(['lemon']))).toMatchObject({
      status: 'met',
      isSubstituted: true,
      amountMl: 30,
      ingredient: { id: 'lemon-juice' },
      usedIngredient: { id: 'lemon' },
    });
  });

  test('lemon juice does not meet lemon slices', () => {
    const line = resolveLine(createLine('lemon', 2, 'slice'), createMatch(['lemon-juice']));
    expect(line.status).toBe('missing');
  });

  test('the ingredient itself is preferred to a substitute', () => {
    const line = resolveLine(createLine('lemon-juice'), createMatch(['lemon', 'lemon-juice']));
    expect(line.isSubstituted).toBe(false);
  });

  test('missing ingredients are listed once, without garnishes', () => {
    const lines = [createLine('milk'), createLine('milk'), createGarnish('mint')];
    expect(listIds(listMissingIngredients(resolveLines(lines, createMatch([]))))).toEqual(['milk']);
  });
});
