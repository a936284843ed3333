// `lockedRecipes` is the result of `listLockedRecipes`.

const BASKET_SIZE = 3;

// Every pair of this many top-scoring ingredients is tried with its best third.
const SEED_INGREDIENT_COUNT = 12;

// One purchase can meet two requirements, so recipes slightly beyond the basket size still count.
const MAX_SEARCHED_UNMET_COUNT = BASKET_SIZE + 2;

/** Returns a test of whether `ingredientIds` meet a requirement. Recipes share requirements. */
function createMetTest(ingredientIds) {
  const resultsByIndex = [];
  return ({ index, optionIds }) =>
    (resultsByIndex[index] ??= optionIds.some((id) => ingredientIds.includes(id)));
}

function listUnlockedRecipes(lockedRecipes, ingredientIds) {
  const isMet = createMetTest(ingredientIds);
  return lockedRecipes.filter(({ unmet }) => unmet.every(isMet)).map(({ recipe }) => recipe);
}

function countUsesAsWritten({ ingredientId, recipes }) {
  return recipes.filter((recipe) =>
    recipe.ingredients.some((line) => line.ingredientId === ingredientId),
  ).length;
}

/** Maps each ingredient id to the recipes that buying it would unlock, once `boughtIds` is bought. */
function indexUnlockedRecipes(lockedRecipes, boughtIds) {
  const isMet = createMetTest(boughtIds);
  const isStillUnmet = (requirement) => !isMet(requirement);
  const recipesByIngredientId = new Map();
  for (const { recipe, unmet } of lockedRecipes) {
    const firstUnmet = unmet.find(isStillUnmet);
    if (!firstUnmet) continue;
    for (const id of firstUnmet.optionIds) {
      if (!unmet.every((requirement) => isMet(requirement) || requirement.optionIds.includes(id)))
        continue;
      if (!recipesByIngredientId.has(id)) recipesByIngredientId.set(id, []);
      recipesByIngredientId.get(id).push(recipe);
    }
  }
  return recipesByIngredientId;
}

/** Ranks single purchases by the recipes they unlock. A tie goes to the one used as written. */
export function rankPurchases(lockedRecipes) {
  return [...indexUnlockedRecipes(lockedRecipes, [])]
    .map(([ingredientId, recipes]) => ({ ingredientId, recipes }))
    .sort(
      (first, second) =>
        second.recipes.length - first.recipes.length ||
        countUsesAsWritten(second) - countUsesAsWritten(first),
    );
}

/** Lists the ingredients that bring the most recipes closest to makeable. */
function listSeedIds(lockedRecipes) {
  const scoresById = new Map();
  for (const { unmet } of lockedRecipes) {
    for (const id of unmet.flatMap((requirement) => requirement.optionIds)) {
      scoresById.set(id, (scoresById.get(id) ?? 0) + 1 / unmet.length ** 2);
    }
  }
  return [...scoresById.keys()]
    .sort((firstId, secondId) => scoresById.get(secondId) - scoresById.get(firstId))
    .slice(0, SEED_INGREDIENT_COUNT);
}

/** Adds the best further purchase to `ingredientIds`, if any unlocks a recipe. */
function addBestPurchase(lockedRecipes, ingredientIds) {
  let bestIds = ingredientIds;
  let bestCount = 0;
  for (const [id, recipes] of indexUnlockedRecipes(lockedRecipes, ingredientIds)) {
    if (recipes.length > bestCount) {
      bestIds = [...ingredientIds, id];
      bestCount = recipes.length;
    }
  }
  return bestIds;
}

function omitRedundantPurchases(lockedRecipes, ingredientIds) {
  const unlockedCount = listUnlockedRecipes(lockedRecipes, ingredientIds).length;
  let neededIds = ingredientIds;
  for (const id of ingredientIds) {
    const otherIds = neededIds.filter((neededId) => neededId !== id);
    if (listUnlockedRecipes(lockedRecipes, otherIds).length === unlockedCount) neededIds = otherIds;
  }
  return neededIds;
}

/** Finds up to three ingredients to buy together. The search is heuristic; `recipes` is exact. */
export function findBestBasket(lockedRecipes) {
  const searchedRecipes = lockedRecipes.filter(
    ({ unmet }) => unmet.length <= MAX_SEARCHED_UNMET_COUNT,
  );
  const seedIds = listSeedIds(searchedRecipes);
  const seedPairs = seedIds.flatMap((firstId, index) =>
    seedIds.slice(index + 1).map((secondId) => [firstId, secondId]),
  );
  const greedyPair = addBestPurchase(searchedRecipes, addBestPurchase(searchedRecipes, []));

  let bestIds = [];
  let bestCount = 0;
  for (const pair of [greedyPair, ...seedPairs]) {
    const basketIds = addBestPurchase(searchedRecipes, pair);
    const unlockedCount = listUnlockedRecipes(searchedRecipes, basketIds).length;
    if (unlockedCount > bestCount) {
      bestIds = basketIds;
      bestCount = unlockedCount;
    }
  }

  const ingredientIds = omitRedundantPurchases(lockedRecipes, bestIds);
  return { ingredientIds, recipes: listUnlockedRecipes(lockedRecipes, ingredientIds) };
}
