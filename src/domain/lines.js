import { CONTAINS_FLAGS } from '../constants/flags.js';

/**
 * Resolves `line` against the bar.
 * - `status`: 'met', 'missing', or 'avoided' if neither it nor a substitute may be used.
 * - `usedIngredient`: what goes in the glass; null for an avoided garnish, which is left out
 *   unless the bar holds a substitute.
 * - `isSwap`: the ingredient is avoided and `usedIngredient` replaces it.
 * - `addedFlags`: what a substitute contains that the ingredient does not.
 */
export function resolveLine(line, match) {
  const ingredient = match.ingredientsById.get(line.ingredientId);
  const { index, optionIds } = match.requirementsById.get(line.ingredientId);
  const meetingId = match.meetingIds[index];

  const isAvoided = match.avoidedIds.has(ingredient.id);
  const isLeftOut = line.optional && isAvoided && meetingId === null;

  let status = meetingId === null ? 'missing' : 'met';
  if (optionIds.length === 0 || isLeftOut) status = 'avoided';

  const chosenIngredient =
    status === 'avoided' ? ingredient : match.ingredientsById.get(meetingId ?? optionIds[0]);
  const isSubstituted = chosenIngredient !== ingredient;
  return {
    ...line,
    ingredient,
    status,
    usedIngredient: isLeftOut ? null : chosenIngredient,
    isSubstituted,
    isSwap: isSubstituted && isAvoided,
    addedFlags: chosenIngredient.contains.filter((flag) => !ingredient.contains.includes(flag)),
  };
}

export function resolveLines(lines, match) {
  return lines.map((line) => resolveLine(line, match));
}

function listRequiredIngredients(resolvedLines, status) {
  const lines = resolvedLines.filter((line) => !line.optional && line.status === status);
  return [...new Set(lines.map((line) => line.usedIngredient))];
}

export function listMissingIngredients(resolvedLines) {
  return listRequiredIngredients(resolvedLines, 'missing');
}

export function listAvoidedIngredients(resolvedLines) {
  return listRequiredIngredients(resolvedLines, 'avoided');
}

/** Returns what is in the glass: each flag with its source ingredients, and what is unknown. */
export function getContents(resolvedLines) {
  const ingredients = [...new Set(resolvedLines.map((line) => line.usedIngredient))].filter(
    Boolean,
  );
  const presentFlags = ingredients.flatMap((ingredient) => ingredient.contains);
  return {
    flags: CONTAINS_FLAGS.filter((flag) => presentFlags.includes(flag)).map((flag) => ({
      flag,
      sources: ingredients.filter((ingredient) => ingredient.contains.includes(flag)),
    })),
    unknownIngredients: ingredients.filter((ingredient) => ingredient.hasUnknownContents),
  };
}

/** True only if neither the lines as written nor the substitutes in use can hold caffeine. */
export function isCaffeineFree(lines, match) {
  const mayHoldCaffeine = (ingredient) =>
    ingredient.hasUnknownContents || ingredient.contains.includes('caffeine');
  return !resolveLines(lines, match).some(
    (line) =>
      mayHoldCaffeine(line.ingredient) ||
      (line.isSubstituted && mayHoldCaffeine(line.usedIngredient)),
  );
}

export function scaleLine(line, factor) {
  return {
    ...line,
    amountMl: line.amountMl === null ? null : line.amountMl * factor,
    count: line.count === null ? null : line.count * factor,
  };
}

/** Returns the lines of `recipe`, resolved against the bar and scaled to `servings`. */
export function resolveServingLines(recipe, servings, match) {
  const factor = servings / recipe.baseServings;
  return recipe.ingredients.map((line) => resolveLine(scaleLine(line, factor), match));
}
