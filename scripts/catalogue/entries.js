export function getRequiredIngredientIds(recipe) {
  return recipe.ingredients.filter((line) => !line.optional).map((line) => line.ingredientId);
}

export function hasKnownIngredients(recipe, ingredientsById) {
  return recipe.ingredients.every((line) => ingredientsById.has(line.ingredientId));
}

/** Runs `checkEntry`, which returns messages, on each entry. A problem is `{ kind, id, message }`. */
export function collectProblems(kind, entries, checkEntry) {
  return entries.flatMap((entry) =>
    checkEntry(entry).map((message) => ({ kind, id: entry.id, message })),
  );
}
