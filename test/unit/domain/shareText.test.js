import { resolveServingLines } from '../../../src/domain/lines.js';
import {
  formatMenuText,
  formatRecipeText,
  formatShoppingText,
} from '../../../src/domain/shareText.js';
import {
  selectIngredient,
  selectMatch,
  selectPartyPlan,
  selectRecipe,
} from '../../../src/store/selectors.js';
import {
  createAdaptation,
  createGarnish,
  createLine,
  createRecipe,
  createState,
} from '../../fixtures/builders.js';
import { createFormat } from '../../fixtures/format.js';
import { ingredients } from '../../fixtures/ingredients.js';

const format = createFormat();
const coolerCatalogue = {
  ingredients,
  recipes: [
    createRecipe('Cooler', [
      createLine('milk', 60, 'ml'),
      createLine('ice'),
      createGarnish('lemon', 1, 'slice'),
    ]),
  ],
};

function formatTwoServings(records, formatOptions) {
  const state = createState(coolerCatalogue, records);
  const recipe = selectRecipe(state, 'Cooler');
  const lines = resolveServingLines(recipe, 2, selectMatch(state));
  return formatRecipeText(recipe, lines, 2, createFormat(formatOptions)).split('\n');
}

describe('a shared recipe', () => {
  test('has its servings, scaled lines, ice without an amount, steps and contents', () => {
    expect(formatTwoServings()).toEqual([
      'Cooler',
      '2 servings',
      '',
      'Ingredients',
      '• Milk: 120 ml',
      '• Ice',
      '• Lemon: 2 slices · Optional',
      '',
      'Steps',
      '1. Stir.',
      '',
      'Contains: milk',
      format.t('contains.checkLabels'),
    ]);
  });

  test('follows the language and unit', () => {
    expect(formatTwoServings({}, { language: 'tr', unit: 'oz' })).toEqual(
      expect.arrayContaining(['2 porsiyon', '• Süt: 4 oz', '1. Karıştırın.']),
    );
  });

  test('follows the adaptation', () => {
    const adaptations = [createAdaptation('Cooler', [createLine('milk', 100, 'ml')])];
    expect(formatTwoServings({ adaptations })).toEqual(
      expect.arrayContaining(['Cooler (My version)', '• Milk: 200 ml', '1. Shake.']),
    );
  });

  test('names the substitute in use and what it adds', () => {
    expect(formatTwoServings({ bar: ['almond-milk'] })).toContain(
      '• Milk: 120 ml · Substituted: using almond milk · Adds tree nuts',
    );
  });
});

test('a shared shopping list is grouped in category order', () => {
  const state = createState(coolerCatalogue);
  const listedIngredients = ['sugar', 'lemon', 'grenadine', 'lime'].map((id) =>
    selectIngredient(state, id),
  );
  expect(formatShoppingText(listedIngredients, format).split('\n\n')).toEqual([
    'Shopping list',
    'Syrups\n• Grenadine',
    'Fruit and vegetables\n• Lemon\n• Lime',
    'Pantry\n• Sugar',
  ]);
});

test('a shared menu gives each drink the Contains line of what is served', () => {
  const records = { bar: ['almond-milk'], partyItems: [{ recipeId: 'Cooler', glasses: 8 }] };
  const { batches } = selectPartyPlan(createState(coolerCatalogue, records));
  expect(formatMenuText(batches, format).split('\n\n')).toContain('Cooler\nContains: tree nuts');
});
