import { ALLERGEN_FLAGS, ANIMAL_DERIVED_FLAGS, ANIMAL_FLAG } from '../constants/flags.js';

/**
 * Returns the ids of every ingredient that the user avoids, by name or by flag.
 * An ingredient with unknown contents might hold anything, so any avoided flag excludes it.
 */
export function findAvoidedIds(ingredients, avoidedFlags, avoidedIngredientIds) {
  const flags = new Set(avoidedFlags);
  if (flags.has(ANIMAL_FLAG)) ANIMAL_DERIVED_FLAGS.forEach((flag) => flags.add(flag));

  const isAvoided = (ingredient) =>
    avoidedIngredientIds.has(ingredient.id) ||
    ingredient.contains.some((flag) => flags.has(flag)) ||
    (ingredient.hasUnknownContents && flags.size > 0);

  return new Set(ingredients.filter(isAvoided).map((ingredient) => ingredient.id));
}

/** Lists the allergens that some ingredient contains or that the user already avoids. */
export function listAvoidableAllergens(ingredients, avoidedFlags) {
  const presentFlags = new Set(ingredients.flatMap((ingredient) => ingredient.contains));
  return ALLERGEN_FLAGS.filter((flag) => presentFlags.has(flag) || avoidedFlags.has(flag));
}
