// The Makeable rule. Every badge, count, tick and recommendation derives from `matchBar`.
//
// A requirement stands for "a line that names this ingredient". Its `optionIds` are what can meet
// it, best first: the ingredient, then its substitutes (one hop), less whatever is avoided.

/** Precomputes everything that does not depend on the bar. */
export function buildMatchIndex(book, avoidedIds) {
  const requirementsById = new Map();
  for (const ingredient of book.ingredientsById.values()) {
    const optionIds = [ingredient.id, ...ingredient.substituteIds].filter(
      (id) => book.ingredientsById.has(id) && !avoidedIds.has(id),
    );
    requirementsById.set(ingredient.id, { index: requirementsById.size, optionIds });
  }

  const entries = book.recipes.map((recipe) => {
    const requiredIds = recipe.ingredients
      .filter((line) => !line.optional)
      .map((line) => line.ingredientId);
    const requirements = [...new Set(requiredIds)].map((id) => requirementsById.get(id));
    const isAvoided = requirements.some((requirement) => requirement.optionIds.length === 0);
    return { recipe, requirements, isAvoided };
  });

  return {
    ingredientsById: book.ingredientsById,
    avoidedIds,
    requirementsById,
    entries,
    entriesByRecipeId: new Map(entries.map((entry) => [entry.recipe.id, entry])),
  };
}

/** Matches the ingredient ids in `barIds` against `matchIndex`. */
export function matchBar(matchIndex, barIds) {
  const isOnHand = (id) => barIds.has(id) || matchIndex.ingredientsById.get(id).alwaysOnHand;

  // By requirement index: the id of the ingredient that meets it, or null.
  const meetingIds = [];
  for (const { optionIds } of matchIndex.requirementsById.values()) {
    meetingIds.push(optionIds.find(isOnHand) ?? null);
  }
  const isUnmet = (requirement) => meetingIds[requirement.index] === null;

  const makeableIds = new Set();
  for (const { recipe, requirements } of matchIndex.entries) {
    if (!requirements.some(isUnmet)) makeableIds.add(recipe.id);
  }
  return { ...matchIndex, barIds, meetingIds, isUnmet, makeableIds };
}

export function listUnmetRequirements(match, recipeId) {
  return match.entriesByRecipeId.get(recipeId).requirements.filter(match.isUnmet);
}

/** True if a required line is avoided and has no substitute that is not. */
export function isRecipeAvoided(match, recipeId) {
  return match.entriesByRecipeId.get(recipeId).isAvoided;
}

/** Lists the recipes that are neither makeable nor avoided, each with its unmet requirements. */
export function listLockedRecipes(match) {
  return match.entries
    .filter(({ recipe, isAvoided }) => !isAvoided && !match.makeableIds.has(recipe.id))
    .map(({ recipe, requirements }) => ({ recipe, unmet: requirements.filter(match.isUnmet) }));
}
