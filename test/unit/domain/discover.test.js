import * as fc from 'fast-check';

import {
  DIFFICULTIES,
  MOODS,
  OCCASIONS,
  SEASONS,
  STYLES,
  TEMPERATURES,
} from '../../../src/constants/vocabulary.js';
import { partitionDiscoverRecipes, sortRecipes } from '../../../src/domain/discover.js';
import { countActiveFilters, EMPTY_FILTERS, filterRecipes } from '../../../src/domain/filters.js';
import { pickSurprise } from '../../../src/domain/surprise.js';
import {
  selectBook,
  selectFavouriteIds,
  selectMatch,
  selectStarsByRecipeId,
} from '../../../src/store/selectors.js';
import {
  createGarnish,
  createIngredient,
  createLine,
  createRecipe,
  createState,
  listIds,
} from '../../fixtures/builders.js';
import { listAllowedRecipeIds, listMakeableRecipeIds } from '../../fixtures/referenceRules.js';
import { assertProperty, SCENARIO_GLASSES, scenarioArbitrary } from '../../fixtures/scenarios.js';

const INGREDIENTS = [
  createIngredient('sugar', { nutrition: { sugarG: 100 } }),
  createIngredient('tea', { contains: ['caffeine'] }),
  createIngredient('rooibos', { substituteIds: ['tea'] }),
  createIngredient('mint'),
];

function createScenario(recipes, records) {
  return { catalogue: { ingredients: INGREDIENTS, recipes }, records };
}

function createContext({ catalogue, records }) {
  const state = createState(catalogue, records);
  return {
    book: selectBook(state),
    match: selectMatch(state),
    favouriteIds: selectFavouriteIds(state),
    starsByRecipeId: selectStarsByRecipeId(state),
  };
}

function applyFilters(scenario, filters) {
  const { book, match } = createContext(scenario);
  return filterRecipes(book.recipes, { ...EMPTY_FILTERS, ...filters }, book, match);
}

function listUsedIngredientIds(recipes) {
  return recipes.flatMap((recipe) => recipe.ingredients.map((line) => line.ingredientId));
}

describe('filters', () => {
  const filtersArbitrary = fc.record({
    styles: fc.subarray(STYLES),
    moods: fc.subarray(MOODS),
    seasons: fc.subarray(SEASONS),
    occasions: fc.subarray(OCCASIONS),
    glasses: fc.subarray(SCENARIO_GLASSES),
    difficulties: fc.subarray(DIFFICULTIES),
    temperatures: fc.subarray(TEMPERATURES),
    maxPrepMinutes: fc.constantFrom(5, 30, 60),
  });

  function matchesFacet(selectedValues, recipeValues) {
    return (
      selectedValues.length === 0 || recipeValues.some((value) => selectedValues.includes(value))
    );
  }

  test('values of one facet combine with OR, and facets with AND', () => {
    assertProperty(scenarioArbitrary, filtersArbitrary, (scenario, filters) => {
      const expectedRecipes = createContext(scenario).book.recipes.filter(
        (recipe) =>
          matchesFacet(filters.styles, recipe.styles) &&
          matchesFacet(filters.moods, recipe.moods) &&
          matchesFacet(filters.seasons, recipe.seasons) &&
          matchesFacet(filters.occasions, recipe.occasions) &&
          matchesFacet(filters.glasses, [recipe.glass]) &&
          matchesFacet(filters.difficulties, [recipe.difficulty]) &&
          matchesFacet(filters.temperatures, [recipe.temperature]) &&
          recipe.prepMinutes <= filters.maxPrepMinutes,
      );
      expect(listIds(applyFilters(scenario, filters))).toEqual(listIds(expectedRecipes));
    });
  });

  test('Can make keeps exactly the makeable drinks', () => {
    assertProperty(scenarioArbitrary, (scenario) => {
      const recipes = applyFilters(scenario, { conditions: ['canMake'] });
      expect(listIds(recipes).sort()).toEqual(listMakeableRecipeIds(scenario));
    });
  });

  test('a drink must use every chosen ingredient', () => {
    const scenario = createScenario([
      createRecipe('plain', [createLine('tea')]),
      createRecipe('minted', [createLine('tea'), createLine('mint')]),
    ]);
    expect(listIds(applyFilters(scenario, { ingredientIds: ['tea', 'mint'] }))).toEqual(['minted']);
  });

  test('low sugar is a known amount of at most 5 g a serving', () => {
    const scenario = createScenario([
      createRecipe('at-limit', [createLine('sugar', 10, 'g')], { baseServings: 2 }),
      createRecipe('above-limit', [createLine('sugar', 5.1, 'g')]),
      createRecipe('unmeasured', [createLine('sugar')]),
    ]);
    expect(listIds(applyFilters(scenario, { conditions: ['lowSugar'] }))).toEqual(['at-limit']);
  });

  test('no caffeine covers garnishes and the substitute in use', () => {
    const recipes = [
      createRecipe('herbal', [createLine('mint')]),
      createRecipe('garnished', [createLine('mint'), createGarnish('tea')]),
      createRecipe('substituted', [createLine('rooibos')]),
    ];
    const scenario = createScenario(recipes, { bar: ['tea'] });
    expect(listIds(applyFilters(scenario, { conditions: ['noCaffeine'] }))).toEqual(['herbal']);
  });

  test('an own ingredient never passes low sugar', () => {
    assertProperty(scenarioArbitrary, (scenario) => {
      const usedIds = listUsedIngredientIds(applyFilters(scenario, { conditions: ['lowSugar'] }));
      expect(scenario.records.ownIngredients.filter(({ id }) => usedIds.includes(id))).toEqual([]);
    });
  });

  test('unknown contents never pass no caffeine', () => {
    assertProperty(scenarioArbitrary, (scenario) => {
      const usedIds = listUsedIngredientIds(applyFilters(scenario, { conditions: ['noCaffeine'] }));
      const unknownIngredients = scenario.records.ownIngredients.filter(
        (record) => !record.isContainsComplete,
      );
      expect(unknownIngredients.filter(({ id }) => usedIds.includes(id))).toEqual([]);
    });
  });

  test.each([
    [{ maxPrepMinutes: 60 }, 0],
    [{ maxPrepMinutes: 55 }, 1],
    [{ styles: ['fizzy'] }, 0],
    [{ moods: ['calm', 'cosy'], conditions: ['canMake'] }, 3],
  ])('%j counts as %i active', (filters, expectedCount) => {
    expect(countActiveFilters({ ...EMPTY_FILTERS, ...filters })).toBe(expectedCount);
  });
});

describe('sorting', () => {
  const recipes = [
    createRecipe('a', [createLine('sugar'), createLine('mint')], {
      prepMinutes: 1,
      restMinutes: 60,
    }),
    createRecipe('b', [createLine('sugar', 9, 'g')], { prepMinutes: 20 }),
    createRecipe('c', [createLine('tea', 2, 'g'), createLine('mint', 1, 'g')], { prepMinutes: 10 }),
  ];
  const ratings = [
    { recipeId: 'b', stars: 5 },
    { recipeId: 'c', stars: 1 },
  ];

  test.each([
    ['name', 'keeps the input order', ['a', 'b', 'c']],
    ['missing', 'puts makeable drinks first', ['b', 'a', 'c']],
    ['time', 'includes waiting', ['c', 'b', 'a']],
    ['sugar', 'puts unknown amounts last', ['c', 'b', 'a']],
    ['rating', 'puts unrated drinks last', ['b', 'c', 'a']],
  ])('by %s %s', (sortOrder, _, expectedIds) => {
    const context = createContext(createScenario(recipes, { bar: ['sugar'], ratings }));
    expect(listIds(sortRecipes(recipes, sortOrder, context))).toEqual(expectedIds);
  });

  test('is stable and loses no recipe', () => {
    const getMinutes = (recipe) => recipe.prepMinutes + recipe.restMinutes;
    assertProperty(scenarioArbitrary, (scenario) => {
      const context = createContext(scenario);
      const expectedRecipes = [...context.book.recipes].sort(
        (first, second) => getMinutes(first) - getMinutes(second),
      );
      expect(listIds(sortRecipes(context.book.recipes, 'time', context))).toEqual(
        listIds(expectedRecipes),
      );
    });
  });
});

test.each([
  [{ segment: 'all', showsAvoided: false }, ['herbal']],
  [{ segment: 'all', showsAvoided: true }, ['chai', 'herbal']],
  [{ segment: 'favourites', showsAvoided: false }, ['chai']],
])('with an avoided favourite, view %j shows %j', (view, expectedIds) => {
  const recipes = [
    createRecipe('chai', [createLine('tea')]),
    createRecipe('herbal', [createLine('mint')]),
  ];
  const context = createContext(
    createScenario(recipes, { avoidedFlags: ['caffeine'], favourites: ['chai'] }),
  );
  const { shownRecipes } = partitionDiscoverRecipes(
    recipes,
    { ...view, filters: EMPTY_FILTERS },
    context,
  );
  expect(listIds(shownRecipes)).toEqual(expectedIds);
});

describe('Surprise Me', () => {
  const recipes = [
    createRecipe('chai', [createLine('tea')]),
    createRecipe('herbal', [createLine('mint')]),
  ];
  const { match } = createContext(createScenario(recipes, { bar: ['tea'] }));

  test('picks nothing from an empty set', () => {
    expect(pickSurprise([], match, null, 0)).toBeNull();
  });

  test('repeats the previous pick if it is the only recipe', () => {
    expect(pickSurprise([recipes[0]], match, 'chai', 0).id).toBe('chai');
  });

  test('drops the previous pick even if it is the only makeable one', () => {
    expect(pickSurprise(recipes, match, 'chai', 0).id).toBe('herbal');
  });

  test('is uniform over the other makeable drinks, or all other drinks if none is makeable', () => {
    assertProperty(scenarioArbitrary, (scenario) => {
      const [previousId, ...otherIds] = listAllowedRecipeIds(scenario);
      const makeableIds = listMakeableRecipeIds(scenario).filter((id) => id !== previousId);
      const expectedIds = makeableIds.length > 0 ? makeableIds : otherIds;

      const context = createContext(scenario);
      const evenlySpacedValues = expectedIds.map((_, index) => (index + 0.5) / expectedIds.length);
      const picks = evenlySpacedValues.map((value) =>
        pickSurprise(context.book.recipes, context.match, previousId, value),
      );
      expect(listIds(picks).sort()).toEqual(expectedIds);
    });
  });
});
