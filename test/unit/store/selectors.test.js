import { readCatalogue } from '../../../scripts/catalogue/readCatalogue.js';
import { catalogue } from '../../../src/data/catalogue.js';
import { getRecipeVersion } from '../../../src/domain/book.js';
import { groupByCategory } from '../../../src/domain/ingredients.js';
import {
  selectChecklistIngredients,
  selectRecipe,
  selectRecipesByIngredientId,
} from '../../../src/store/selectors.js';
import {
  createAdaptation,
  createLine,
  createOwnRecipe,
  createState,
  listIds,
} from '../../fixtures/builders.js';

const AYRAN = catalogue.recipes.find(({ id }) => id === 'ayran');

test.each(['recipes', 'ingredients', 'tips'])(
  'the app bundles the %s of every catalogue file',
  (kind) => {
    expect(listIds(catalogue[kind]).sort()).toEqual(listIds(readCatalogue()[kind]).sort());
  },
);

describe('the checklist', () => {
  const ingredients = selectChecklistIngredients(createState(catalogue));

  test('omits only water and ice', () => {
    const omittedIngredients = catalogue.ingredients.filter(
      (ingredient) => !ingredients.includes(ingredient),
    );
    expect(listIds(omittedIngredients).sort()).toEqual(['ice', 'water']);
  });

  test('has ten categories in a fixed order', () => {
    expect(groupByCategory(ingredients).map(({ category }) => category)).toEqual([
      'syrup',
      'juice',
      'fruit',
      'herb',
      'tea',
      'spice',
      'non-alcoholic-spirit',
      'mixer',
      'dairy',
      'pantry',
    ]);
  });
});

describe('an adapted recipe', () => {
  const lines = [createLine('milk', 100, 'ml'), createLine('removed-ingredient')];
  const state = createState(catalogue, { adaptations: [createAdaptation('ayran', lines)] });

  test('hides a line whose ingredient was removed', () => {
    expect(selectRecipe(state, 'ayran').ingredients).toEqual([lines[0]]);
  });

  test('keeps the original version', () => {
    expect(getRecipeVersion(selectRecipe(state, 'ayran'), 'original')).toBe(AYRAN);
  });

  test('is listed under the ingredients of the adaptation only', () => {
    const recipesByIngredientId = selectRecipesByIngredientId(state);
    expect(listIds(recipesByIngredientId.get('milk'))).toContain('ayran');
    expect(listIds(recipesByIngredientId.get('yogurt'))).not.toContain('ayran');
  });
});

describe('an own recipe', () => {
  function selectOwnRecipe(fields) {
    const ownRecipes = [createOwnRecipe('own', [createLine('milk')], fields)];
    return selectRecipe(createState(catalogue, { ownRecipes }), 'own');
  }

  test('inherits the facets of the drink that it was copied from', () => {
    const { moods, seasons, occasions } = AYRAN;
    expect(selectOwnRecipe({ sourceRecipeId: 'ayran' })).toMatchObject({
      moods,
      seasons,
      occasions,
    });
  });

  test('whose picture was removed gets another of its glass', () => {
    const { imageAsset } = selectOwnRecipe({ glass: 'mug', imageAsset: 'removed.webp' });
    expect(catalogue.recipes.find((recipe) => recipe.imageAsset === imageAsset).glass).toBe('mug');
  });
});
