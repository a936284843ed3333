import { resolveLines } from './lines.js';

/** Returns the ids of the syrups that the bar lacks but has everything to make. */
export function findPreparableIds(match) {
  // A substitute that adds a flag is refused: once ticked, the syrup would not declare that flag.
  const isUsable = (line) =>
    line.optional || (line.status === 'met' && line.addedFlags.length === 0);

  const preparableIds = new Set();
  for (const { id, homemade } of match.ingredientsById.values()) {
    if (!homemade || match.barIds.has(id) || match.avoidedIds.has(id)) continue;
    if (resolveLines(homemade.ingredients, match).every(isUsable)) preparableIds.add(id);
  }
  return preparableIds;
}

/** Returns the id of a preparable syrup that would meet `requirement`, or undefined. */
export function findPreparableOption(requirement, preparableIds) {
  return requirement.optionIds.find((id) => preparableIds.has(id));
}

/** Lists the recipes that lack only preparable syrups: "With a little prep". */
export function listPrepRecipes(lockedRecipes, preparableIds) {
  const findSyrupId = (requirement) => findPreparableOption(requirement, preparableIds);
  return lockedRecipes
    .filter(({ unmet }) => unmet.every(findSyrupId))
    .map(({ recipe, unmet }) => ({ recipe, syrupIds: unmet.map(findSyrupId) }));
}

/** Groups the result of `listPrepRecipes` by syrup, the most useful syrup first. */
export function groupBySyrup(prepRecipes) {
  return [...new Set(prepRecipes.flatMap(({ syrupIds }) => syrupIds))]
    .map((syrupId) => ({
      syrupId,
      recipes: prepRecipes
        .filter(({ syrupIds }) => syrupIds.includes(syrupId))
        .map(({ recipe }) => recipe),
    }))
    .sort((first, second) => second.recipes.length - first.recipes.length);
}
