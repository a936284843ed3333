import { ML_PER_UNIT_LABEL, UNIT_LABELS } from '../constants/units.js';
import { formatEditableNumber } from '../i18n/numbers.js';
import { getMeasuredMl } from './nutrition.js';
import { ML_PER_VOLUME_UNIT, parseAmount, validateAmount } from './parseAmount.js';

// A draft line is a line as the editor holds it. `amount` keeps the exact stored value until the
// user types, after which it is null and `text` is parsed in `unit`.

export const UNMEASURED_UNIT = 'none';
const NO_AMOUNT = { amountMl: null, count: null, unitLabel: null };

function getFieldUnit({ amountMl, unitLabel }, displayUnit) {
  return amountMl !== null ? displayUnit : (unitLabel ?? UNMEASURED_UNIT);
}

export function createDraftLine(line, { unit: displayUnit, language }) {
  const { ingredientId, optional, yieldRatio, amountMl, count, unitLabel } = line;
  const value = amountMl !== null ? amountMl / ML_PER_VOLUME_UNIT[displayUnit] : count;
  return {
    ingredientId,
    optional,
    yieldRatio,
    amount: { amountMl, count, unitLabel },
    unit: getFieldUnit(line, displayUnit),
    text: value === null ? '' : formatEditableNumber(value, language),
  };
}

export function setDraftLineText(draftLine, text) {
  return { ...draftLine, text, amount: null };
}

export function setDraftLineUnit(draftLine, unit) {
  if (unit === draftLine.unit) return draftLine;
  return unit === UNMEASURED_UNIT
    ? { ...draftLine, unit, text: '', amount: NO_AMOUNT }
    : { ...draftLine, unit, amount: null };
}

/** Like `setDraftLineUnit`, but an untouched volume is converted: 30 ml becomes 2 tbsp, not 30. */
export function convertDraftLine(draftLine, unit, format) {
  const ml = draftLine.amount && getMeasuredMl(draftLine.amount);
  const mlPerSpoon = ML_PER_UNIT_LABEL[unit];
  if (!ml || !(mlPerSpoon || unit === format.unit)) return setDraftLineUnit(draftLine, unit);

  const amount = mlPerSpoon ? { count: ml / mlPerSpoon, unitLabel: unit } : { amountMl: ml };
  return { ...draftLine, ...createDraftLine({ ...draftLine, ...NO_AMOUNT, ...amount }, format) };
}

/** Creates an empty draft line in the unit that `recipes` most often use for the ingredient. */
export function createEmptyDraftLine(ingredientId, recipes, displayUnit) {
  const countsByUnit = new Map();
  let commonUnit = displayUnit;
  for (const line of recipes.flatMap((recipe) => recipe.ingredients)) {
    if (line.ingredientId !== ingredientId) continue;
    const unit = getFieldUnit(line, displayUnit);
    countsByUnit.set(unit, (countsByUnit.get(unit) ?? 0) + 1);
    if (countsByUnit.get(unit) > (countsByUnit.get(commonUnit) ?? 0)) commonUnit = unit;
  }
  return setDraftLineUnit({ ingredientId, optional: false, text: '' }, commonUnit);
}

export function listLineUnits(ingredient, displayUnit) {
  const isUsable = (unitLabel) =>
    ingredient.isOwn ||
    unitLabel === 'g' ||
    unitLabel in ML_PER_UNIT_LABEL ||
    unitLabel in ingredient.gramsPerUnit;
  return [displayUnit, ...UNIT_LABELS.filter(isUsable), UNMEASURED_UNIT];
}

/** Returns `{ line }` in the stored shape, or `{ error }`. */
export function parseDraftLine(draftLine, language) {
  const { ingredientId, optional, yieldRatio, text, unit } = draftLine;
  const { amount, error } = draftLine.amount
    ? { amount: draftLine.amount, error: validateAmount(draftLine.amount) }
    : parseAmount(text, unit, language);
  if (error) return { error };
  return {
    line: { ingredientId, ...amount, optional, ...(yieldRatio !== undefined && { yieldRatio }) },
  };
}
