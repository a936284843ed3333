export const TURKISH_TEXT = 'Gül şerbetine İzmir üzümü, ılık ıhlamur ve çiğ badem ekle 🍋';

export const SAMPLE_LINE = {
  ingredientId: 'lemon-juice',
  amountMl: 14.79,
  count: null,
  unitLabel: null,
  optional: false,
};

const COUNTED_LINE = {
  ingredientId: 'mint',
  amountMl: null,
  count: 6,
  unitLabel: 'leaf',
  optional: true,
  yieldRatio: 0.5,
};

/** Input of `saveRecords` for one record of each kind. */
export const SAMPLE_FIELDS = {
  bar: { ingredientId: 'mint' },
  favourites: { recipeId: 'ayran' },
  notes: { recipeId: 'ayran', text: TURKISH_TEXT },
  adaptations: { recipeId: 'ayran', ingredients: [SAMPLE_LINE], steps: ['Çırp.'] },
  ratings: { recipeId: 'ayran', stars: 4 },
  shopping: { ingredientId: 'lime' },
  avoidedFlags: { flag: 'tree-nuts' },
  avoidedIngredients: { ingredientId: 'ginger' },
  partyItems: { recipeId: 'ayran', glasses: 12 },
  ownIngredients: {
    id: 'own-koruk',
    name: 'Koruk suyu',
    category: 'juice',
    contains: ['sulphites'],
  },
  ownRecipes: {
    id: 'own-serbet',
    name: 'Bayram şerbeti',
    styles: ['classic'],
    glass: 'tumbler',
    temperature: 'cold',
    prepMinutes: 10,
    restMinutes: 120,
    difficulty: 'easy',
    baseServings: 4,
    imageAsset: 'ayran.webp',
    sourceRecipeId: null,
    ingredients: [SAMPLE_LINE, COUNTED_LINE],
    steps: ['Kaynat.', 'Soğut ve süz.'],
  },
};

/** Own recipes of ten lines and six Turkish steps, without ids. */
export function createRecipeFieldsList(recipeCount, overrides = {}) {
  return Array.from({ length: recipeCount }, (_, index) => ({
    ...SAMPLE_FIELDS.ownRecipes,
    id: undefined,
    name: `Şerbet ${index}`,
    ingredients: Array(10).fill(SAMPLE_LINE),
    steps: Array(6).fill(TURKISH_TEXT.repeat(2)),
    ...overrides,
  }));
}

/** Own recipes of about 31 KB each: 100 fit in storage and 150 do not. */
export function createLargeRecipeFieldsList(recipeCount) {
  return createRecipeFieldsList(recipeCount, { steps: Array(30).fill('ş'.repeat(500)) });
}
