import { getLineGrams } from '../../../src/domain/nutrition.js';

const MIN_AMOUNT_ML = 7;
const ROUNDING_THRESHOLD_ML = 20;
const ROUNDING_STEP_ML = 5;

export function hasAmount(line) {
  return line.amountMl !== null || line.count !== null;
}

function checkLine(line, ingredient) {
  const { ingredientId, amountMl } = line;
  if (!ingredient) return [`unknown ingredient "${ingredientId}"`];
  if (!hasAmount(line)) {
    return line.optional || ingredientId === 'ice'
      ? []
      : [`required line "${ingredientId}" has no amount`];
  }
  if (getLineGrams(line, ingredient) === null) {
    return [`"${ingredientId}" has no gramsPerUnit for "${line.unitLabel}"`];
  }
  if (amountMl !== null && amountMl < MIN_AMOUNT_ML) {
    return [`"${ingredientId}" is under ${MIN_AMOUNT_ML} ml; use tsp, dash or pinch`];
  }
  if (amountMl >= ROUNDING_THRESHOLD_ML && amountMl % ROUNDING_STEP_ML !== 0) {
    return [`"${ingredientId}" is ${amountMl} ml, not a multiple of ${ROUNDING_STEP_ML}`];
  }
  return [];
}

/** Checks the lines of a recipe or of an ingredient's `homemade`. */
export function checkLines(lines, ingredientsById) {
  const duplicateIds = lines
    .map((line) => line.ingredientId)
    .filter((id, index, ids) => ids.indexOf(id) !== index);
  return [
    ...duplicateIds.map((id) => `"${id}" is in more than one line`),
    ...lines.flatMap((line) => checkLine(line, ingredientsById.get(line.ingredientId))),
  ];
}
