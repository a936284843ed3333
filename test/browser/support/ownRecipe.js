export function createMlLine(ingredientId, amountMl) {
  return { ingredientId, amountMl, count: null, unitLabel: null, optional: false };
}

export function createOwnRecipe(fields) {
  return {
    id: 'own-1',
    name: 'House Cooler',
    styles: [],
    glass: 'highball',
    temperature: 'cold',
    prepMinutes: 5,
    restMinutes: 0,
    difficulty: 'easy',
    baseServings: 1,
    imageAsset: 'virgin-mojito.webp',
    sourceRecipeId: null,
    ingredients: [createMlLine('apple-juice', 100)],
    steps: ['Pour.'],
    ...fields,
  };
}
