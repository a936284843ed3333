import { findContentProblems } from '../../../scripts/catalogue/checks/content.js';
import { createIngredient as createMinimalIngredient } from '../../fixtures/builders.js';

export function createLine(ingredientId, overrides) {
  return {
    ingredientId,
    amountMl: null,
    count: null,
    unitLabel: null,
    optional: false,
    ...overrides,
  };
}

export function createIngredient(id, name, overrides) {
  return {
    ...createMinimalIngredient(id, { name, nutrition: { usda: '14411' } }),
    description: { en: 'Keep it cold.', tr: 'Soğuk saklayın.' },
    flavourTags: ['neutral'],
    ...overrides,
  };
}

export function createRecipe(overrides) {
  return {
    id: 'lemonade',
    name: { en: 'Lemonade', tr: 'Limonata' },
    description: { en: 'Cold and sharp.', tr: 'Soğuk ve ekşi.' },
    imageAsset: 'lemonade.webp',
    styles: ['classic'],
    moods: ['refreshing'],
    seasons: ['summer'],
    occasions: ['picnic'],
    glass: 'highball',
    equipment: ['jug', 'knife'],
    temperature: 'cold',
    prepMinutes: 5,
    restMinutes: 0,
    difficulty: 'easy',
    baseServings: 1,
    ingredients: [
      createLine('lemon', { count: 1, unitLabel: 'piece' }),
      createLine('water', { amountMl: 150 }),
      createLine('ice'),
    ],
    steps: [
      { en: 'Squeeze the lemon.', tr: 'Limonu sıkın.', uses: ['lemon'] },
      { en: 'Add the water.', tr: 'Suyu ekleyin.', uses: ['water'] },
      { en: 'Fill the glass with ice.', tr: 'Bardağı buzla doldurun.', uses: ['ice'] },
    ],
    tipIds: ['cold-glass'],
    look: { color: '#F4EBA4', clarity: 'cloudy', ice: 'cubes' },
    ...overrides,
  };
}

/** Returns a valid catalogue, and its entries by name for a test to mutate. */
export function createFixture() {
  const recipe = createRecipe();
  const lemon = createIngredient(
    'lemon',
    { en: 'Lemon', tr: 'Limon' },
    { gramsPerUnit: { piece: 50 } },
  );
  const water = createIngredient('water', { en: 'Water', tr: 'Su' }, { alwaysOnHand: true });
  const ice = createIngredient('ice', { en: 'Ice', tr: 'Buz' }, { alwaysOnHand: true });
  const tip = {
    id: 'cold-glass',
    category: 'technique',
    title: { en: 'A cold glass', tr: 'Soğuk bardak' },
    body: { en: 'Chill the glass first.', tr: 'Önce bardağı soğutun.' },
    recipeIds: ['lemonade'],
  };
  const [lemonLine, waterLine] = recipe.ingredients;
  const catalogue = { recipes: [recipe], ingredients: [lemon, water, ice], tips: [tip] };
  return { catalogue, recipe, lemon, water, tip, lemonLine, waterLine };
}

export function formatProblems(problems) {
  return problems.map(({ kind, id, message }) => `${kind} ${id}: ${message}`);
}

export function listContentProblems(mutateFixture) {
  const fixture = createFixture();
  mutateFixture(fixture);
  return formatProblems(findContentProblems(fixture.catalogue));
}
