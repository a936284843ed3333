import { computeNutrition } from './nutrition.js';
import { getPictureForGlass } from './pictures.js';
import { resolveSteps } from './steps.js';

// The book is the catalogue plus the user's own ingredients, own recipes and adaptations, all in
// the catalogue's shapes, so that no other rule needs to know where an entry came from.

export function indexById(items) {
  return new Map(items.map((item) => [item.id, item]));
}

function convertOwnIngredient(record) {
  return {
    id: record.id,
    name: { en: record.name, tr: record.name },
    category: record.category,
    contains: record.contains,
    hasUnknownContents: !record.isContainsComplete,
    flavourTags: [],
    substituteIds: [],
    gramsPerUnit: {},
    isOwn: true,
  };
}

export function buildIngredientIndex(catalogueIngredients, ownIngredientRecords) {
  return indexById([...ownIngredientRecords.map(convertOwnIngredient), ...catalogueIngredients]);
}

export function omitRemovedLines(lines, ingredientsById) {
  return lines.filter((line) => ingredientsById.has(line.ingredientId));
}

function applyAdaptation(recipe, adaptation, ingredientsById) {
  return {
    ...recipe,
    ingredients: omitRemovedLines(adaptation.ingredients, ingredientsById),
    steps: resolveSteps(adaptation.steps, recipe.steps),
    original: recipe,
  };
}

function convertOwnRecipe(record, sourceRecipe, ingredientsById) {
  return {
    ...record,
    name: { en: record.name, tr: record.name },
    ingredients: omitRemovedLines(record.ingredients, ingredientsById),
    steps: resolveSteps(record.steps, sourceRecipe?.steps ?? []),
    moods: sourceRecipe?.moods ?? [],
    seasons: sourceRecipe?.seasons ?? [],
    occasions: sourceRecipe?.occasions ?? [],
    equipment: sourceRecipe?.equipment ?? [],
    madeToOrder: sourceRecipe?.madeToOrder,
    tipIds: [],
    isOwn: true,
  };
}

/** An adapted recipe holds the user's version, and the catalogue's in `original`. */
export function buildBook(catalogueRecipes, ingredientsById, ownRecipeRecords, adaptationRecords) {
  const catalogueRecipesById = indexById(catalogueRecipes);
  const recipesById = new Map(catalogueRecipesById);

  for (const adaptation of adaptationRecords) {
    const recipe = catalogueRecipesById.get(adaptation.recipeId);
    if (recipe) recipesById.set(recipe.id, applyAdaptation(recipe, adaptation, ingredientsById));
  }

  const imageAssets = new Set(catalogueRecipes.map((recipe) => recipe.imageAsset));
  for (const record of ownRecipeRecords) {
    const sourceRecipe = catalogueRecipesById.get(record.sourceRecipeId);
    const recipe = convertOwnRecipe(record, sourceRecipe, ingredientsById);
    if (!imageAssets.has(recipe.imageAsset))
      recipe.imageAsset = getPictureForGlass(catalogueRecipes, recipe.glass);
    recipesById.set(recipe.id, recipe);
  }

  const nutritionCache = new WeakMap();
  function getNutrition(recipe) {
    if (!nutritionCache.has(recipe)) {
      nutritionCache.set(recipe, computeNutrition(recipe, ingredientsById));
    }
    return nutritionCache.get(recipe);
  }

  return { recipes: [...recipesById.values()], recipesById, ingredientsById, getNutrition };
}

/** `version` is 'original' or 'mine'. Without an adaptation, both are the recipe itself. */
export function getRecipeVersion(recipe, version) {
  return version === 'original' ? (recipe.original ?? recipe) : recipe;
}

/** Maps each ingredient id to the recipes that have a line for it. */
export function indexRecipesByIngredient(recipes) {
  const recipesByIngredientId = new Map();
  for (const recipe of recipes) {
    for (const ingredientId of new Set(recipe.ingredients.map((line) => line.ingredientId))) {
      if (!recipesByIngredientId.has(ingredientId)) recipesByIngredientId.set(ingredientId, []);
      recipesByIngredientId.get(ingredientId).push(recipe);
    }
  }
  return recipesByIngredientId;
}
