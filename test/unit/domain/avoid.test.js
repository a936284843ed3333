import * as fc from 'fast-check';

import { listAvoidableAllergens } from '../../../src/domain/avoid.js';
import { partitionDiscoverRecipes } from '../../../src/domain/discover.js';
import { EMPTY_FILTERS } from '../../../src/domain/filters.js';
import { resolveLines } from '../../../src/domain/lines.js';
import { suggestRecipes } from '../../../src/domain/search.js';
import { pickSurprise } from '../../../src/domain/surprise.js';
import {
  selectAvoidedIds,
  selectBasicIds,
  selectBestBasket,
  selectBook,
  selectMakeableRecipes,
  selectMatch,
  selectPreparableIds,
  selectPrepRecipes,
  selectPurchases,
  selectSortedIngredients,
} from '../../../src/store/selectors.js';
import {
  createIngredient,
  createOwnIngredient,
  createState,
  listIds,
} from '../../fixtures/builders.js';
import { isIngredientAvoided, listAllowedRecipeIds } from '../../fixtures/referenceRules.js';
import { assertProperty, scenarioArbitrary } from '../../fixtures/scenarios.js';

function listDiscoverRecipes(state) {
  const book = selectBook(state);
  const view = { segment: 'all', filters: EMPTY_FILTERS, showsAvoided: false };
  return partitionDiscoverRecipes(book.recipes, view, { book, match: selectMatch(state) })
    .shownRecipes;
}

function listSuggestedRecipes(state) {
  const groups = suggestRecipes(
    listDiscoverRecipes(state),
    selectSortedIngredients(state),
    'ingredient',
    'en',
  );
  return groups.flatMap((group) => group.recipes);
}

/** Lists what the lines of every recipe and homemade method tell the user to use or to buy. */
function listLineIngredientIds(state) {
  const methods = selectSortedIngredients(state).flatMap(({ homemade }) => homemade ?? []);
  const lines = [...selectBook(state).recipes, ...methods].flatMap(
    ({ ingredients }) => ingredients,
  );
  return resolveLines(lines, selectMatch(state))
    .filter((line) => line.status !== 'avoided')
    .map((line) => line.usedIngredient.id);
}

test.each([
  ['a line or its substitute', listLineIngredientIds],
  ['Buy next', (state) => selectPurchases(state).map(({ ingredientId }) => ingredientId)],
  ['the basket', (state) => selectBestBasket(state).ingredientIds],
  ['Make it yourself', (state) => [...selectPreparableIds(state)]],
  ['Kitchen basics', selectBasicIds],
])('%s never recommends an avoided ingredient', (_, listRecommendedIds) => {
  let recommendationCount = 0;
  assertProperty(scenarioArbitrary, (scenario) => {
    const ids = listRecommendedIds(createState(scenario.catalogue, scenario.records));
    recommendationCount += ids.length;
    expect(ids.filter((id) => isIngredientAvoided(scenario, id))).toEqual([]);
  });
  expect(recommendationCount).toBeGreaterThan(0);
});

test.each([
  ['Makeable now', selectMakeableRecipes],
  ['Buy next', (state) => selectPurchases(state).flatMap(({ recipes }) => recipes)],
  ['the basket', (state) => selectBestBasket(state).recipes],
  ['With a little prep', (state) => selectPrepRecipes(state).map(({ recipe }) => recipe)],
  ['a search suggestion', listSuggestedRecipes],
])('%s never recommends an avoided drink', (_, listRecommendedRecipes) => {
  let recommendationCount = 0;
  assertProperty(scenarioArbitrary, (scenario) => {
    const ids = listIds(listRecommendedRecipes(createState(scenario.catalogue, scenario.records)));
    recommendationCount += ids.length;
    expect(listAllowedRecipeIds(scenario)).toEqual(expect.arrayContaining(ids));
  });
  expect(recommendationCount).toBeGreaterThan(0);
});

test('Surprise Me never picks an avoided drink, even one that the grid shows', () => {
  assertProperty(scenarioArbitrary, fc.nat(99), (scenario, percentile) => {
    const state = createState(scenario.catalogue, scenario.records);
    const pick = pickSurprise(
      selectBook(state).recipes,
      selectMatch(state),
      null,
      percentile / 100,
    );
    fc.pre(pick !== null);
    expect(listAllowedRecipeIds(scenario)).toContain(pick.id);
  });
});

test('Discover hides exactly the drinks that have no allowed substitute', () => {
  assertProperty(scenarioArbitrary, (scenario) => {
    const recipes = listDiscoverRecipes(createState(scenario.catalogue, scenario.records));
    expect(listIds(recipes).sort()).toEqual(listAllowedRecipeIds(scenario));
  });
});

test.each([
  [{ isContainsComplete: false }, ['tree-nuts'], true],
  [{ isContainsComplete: false }, [], false],
  [{ isContainsComplete: true }, ['tree-nuts'], false],
  [{ isContainsComplete: true, contains: ['fish'] }, ['animal'], true],
])(
  'an own ingredient with %j under avoided flags %j is avoided: %s',
  (fields, avoidedFlags, expected) => {
    const ownIngredients = [createOwnIngredient('own', fields)];
    const state = createState({ ingredients: [] }, { ownIngredients, avoidedFlags });
    expect(selectAvoidedIds(state).has('own')).toBe(expected);
  },
);

test('an avoided allergen stays listed after its last ingredient is removed', () => {
  const ingredients = [createIngredient('milk', { contains: ['milk'] })];
  expect(listAvoidableAllergens(ingredients, new Set(['lupin']))).toEqual(['milk', 'lupin']);
});
