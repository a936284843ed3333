import { catalogue } from '../../../src/data/catalogue.js';
import { groupBySyrup } from '../../../src/domain/homemade.js';
import {
  selectBestBasket,
  selectMakeableRecipes,
  selectPreparableIds,
  selectPrepRecipes,
  selectPurchases,
} from '../../../src/store/selectors.js';
import { createIngredient, createLine, createState, listIds } from '../../fixtures/builders.js';
import { listUnlockedRecipeIds } from '../../fixtures/referenceRules.js';
import { assertProperty, sampleScenarios, scenarioArbitrary } from '../../fixtures/scenarios.js';

const EXHAUSTIVE_SCENARIO_COUNT = 25;

function listIngredientIds(scenario) {
  return listIds([...scenario.catalogue.ingredients, ...scenario.records.ownIngredients]);
}

function listCombinations(items, size) {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]),
  );
}

function getBestBasket(scenario) {
  return selectBestBasket(createState(scenario.catalogue, scenario.records));
}

describe('Buy next', () => {
  test('lists for each ingredient exactly the drinks that ticking it adds', () => {
    assertProperty(scenarioArbitrary, (scenario) => {
      const purchases = selectPurchases(createState(scenario.catalogue, scenario.records));
      for (const id of listIngredientIds(scenario)) {
        const recipes = purchases.find(({ ingredientId }) => ingredientId === id)?.recipes ?? [];
        expect(listIds(recipes).sort()).toEqual(listUnlockedRecipeIds(scenario, [id]));
      }
    });
  });

  test('ranks purchases by descending drink count', () => {
    assertProperty(scenarioArbitrary, (scenario) => {
      const purchases = selectPurchases(createState(scenario.catalogue, scenario.records));
      const counts = purchases.map(({ recipes }) => recipes.length);
      expect(counts).toEqual([...counts].sort((first, second) => second - first));
    });
  });
});

describe('the basket', () => {
  test('lists exactly the drinks that ticking it adds', () => {
    assertProperty(scenarioArbitrary, (scenario) => {
      const { ingredientIds, recipes } = getBestBasket(scenario);
      expect(listIds(recipes).sort()).toEqual(listUnlockedRecipeIds(scenario, ingredientIds));
    });
  });

  test('holds no redundant purchase', () => {
    assertProperty(scenarioArbitrary, (scenario) => {
      const { ingredientIds, recipes } = getBestBasket(scenario);
      for (const omittedId of ingredientIds) {
        const otherIds = ingredientIds.filter((id) => id !== omittedId);
        expect(listUnlockedRecipeIds(scenario, otherIds).length).toBeLessThan(recipes.length);
      }
    });
  });

  test('unlocks as many drinks as exhaustive search on sampled small catalogues', () => {
    for (const scenario of sampleScenarios(EXHAUSTIVE_SCENARIO_COUNT)) {
      const candidateIds = listIngredientIds(scenario).filter(
        (id) => !scenario.records.bar.includes(id),
      );
      const counts = listCombinations(candidateIds, 3).map(
        (ids) => listUnlockedRecipeIds(scenario, ids).length,
      );
      expect(getBestBasket(scenario).recipes).toHaveLength(Math.max(...counts));
    }
  });

  test('gives an empty bar its first drinks with three purchases', () => {
    const { ingredientIds } = selectBestBasket(createState(catalogue));
    expect(ingredientIds).toHaveLength(3);
    expect(selectMakeableRecipes(createState(catalogue, { bar: ingredientIds }))).not.toHaveLength(
      0,
    );
  });
});

describe('With a little prep', () => {
  test.each([
    [[], false],
    [['sugar'], true],
    [['sugar', 'simple-syrup'], false],
  ])('a bar of %j is offered simple syrup: %s', (bar, expected) => {
    expect(selectPreparableIds(createState(catalogue, { bar })).has('simple-syrup')).toBe(expected);
  });

  test('refuses a substitute that would put an undeclared allergen in the syrup', () => {
    const ingredients = [
      createIngredient('syrup', { homemade: { ingredients: [createLine('oats')] } }),
      createIngredient('oats', { substituteIds: ['almonds'] }),
      createIngredient('almonds', { contains: ['tree-nuts'] }),
    ];
    expect(
      selectPreparableIds(createState({ ingredients, recipes: [] }, { bar: ['almonds'] })).size,
    ).toBe(0);
  });

  test('lists exactly the drinks that ticking the preparable syrups adds', () => {
    assertProperty(scenarioArbitrary, (scenario) => {
      const state = createState(scenario.catalogue, scenario.records);
      const recipeIds = selectPrepRecipes(state).map(({ recipe }) => recipe.id);
      expect(recipeIds.sort()).toEqual(
        listUnlockedRecipeIds(scenario, [...selectPreparableIds(state)]),
      );
    });
  });

  test('groups drinks by syrup, the most used first', () => {
    const prepRecipes = [
      { recipe: 'sunrise', syrupIds: ['grenadine', 'simple-syrup'] },
      { recipe: 'mojito', syrupIds: ['simple-syrup'] },
    ];
    expect(groupBySyrup(prepRecipes)).toEqual([
      { syrupId: 'simple-syrup', recipes: ['sunrise', 'mojito'] },
      { syrupId: 'grenadine', recipes: ['sunrise'] },
    ]);
  });
});
