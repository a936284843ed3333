import {
  ALLERGEN_FLAGS,
  ANIMAL_DERIVED_FLAGS,
  ANIMAL_FLAG,
  AVOID_PRESETS,
} from '../constants/flags.js';

/**
 * Returns the ids of every ingredient that the user avoids, by name, source or flag.
 * An ingredient with unknown contents might hold anything, so any avoided flag excludes it.
 */
export function findAvoidedIds(ingredients, avoidedFlags, avoidedIngredientIds) {
  const flags = new Set(avoidedFlags);
  if (flags.has(ANIMAL_FLAG)) ANIMAL_DERIVED_FLAGS.forEach((flag) => flags.add(flag));

  const isAvoided = (ingredient) =>
    [ingredient.id, ...(ingredient.sourceIds ?? [])].some((id) => avoidedIngredientIds.has(id)) ||
    ingredient.contains.some((flag) => flags.has(flag)) ||
    (ingredient.hasUnknownContents && flags.size > 0);

  return new Set(ingredients.filter(isAvoided).map((ingredient) => ingredient.id));
}

/** Lists the allergens that some ingredient contains or that the user already avoids. */
export function listAvoidableAllergens(ingredients, avoidedFlags) {
  const presentFlags = new Set(ingredients.flatMap((ingredient) => ingredient.contains));
  return ALLERGEN_FLAGS.filter((flag) => presentFlags.has(flag) || avoidedFlags.has(flag));
}

/**
 * Lists the flags that switching a preset off removes. Those of a smaller preset stay, because
 * nothing records whether the user chose that one as well.
 */
export function listRemovableFlags(presetFlags) {
  const keptFlags = Object.values(AVOID_PRESETS)
    .filter((flags) => flags.length < presetFlags.length)
    .flat();
  return presetFlags.filter((flag) => !keptFlags.includes(flag));
}
