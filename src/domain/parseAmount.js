import { MAX_AMOUNT_ML, MAX_COUNT } from '../constants/limits.js';
import { ML_PER_OZ } from '../constants/units.js';
import { NUMBER_MARKS, parseQuantity, roundToDecimals } from '../i18n/numbers.js';
import { UNIT_ALIASES } from '../i18n/unitAliases.js';
import { OZ_PER_QUART } from './formatAmount.js';
import { getMeasuredMl } from './nutrition.js';
import { normaliseSearchText } from './search.js';

export const ML_PER_VOLUME_UNIT = {
  ml: 1,
  cl: 10,
  litre: 1000,
  oz: ML_PER_OZ,
  qt: OZ_PER_QUART * ML_PER_OZ,
};

const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

function parseNumber(text, language) {
  const thousandsMark = THOUSANDS_PATTERN.exec(text)?.[1];
  if (thousandsMark) {
    return thousandsMark === NUMBER_MARKS[language].thousands
      ? { value: Number(text.replace(thousandsMark, '')) }
      : { error: 'ambiguous' };
  }
  const value = parseQuantity(text);
  return Number.isFinite(value) ? { value } : { error: 'notANumber' };
}

/** If several units share the alias, as piece and pod share "tane", `fieldUnit` has priority. */
function findUnitByAlias(unitText, fieldUnit) {
  const alias = normaliseSearchText(unitText);
  const units = Object.keys(UNIT_ALIASES).filter((unit) => UNIT_ALIASES[unit].includes(alias));
  return units.includes(fieldUnit) ? fieldUnit : units[0];
}

function createAmount(value, unit) {
  if (unit === 'kg') return createAmount(value * 1000, 'g');
  const mlPerUnit = ML_PER_VOLUME_UNIT[unit];
  return mlPerUnit
    ? { amountMl: roundToDecimals(value * mlPerUnit, 2), count: null, unitLabel: null }
    : { amountMl: null, count: roundToDecimals(value, 2), unitLabel: unit };
}

/** Returns the error code of an amount outside the allowed range, or null. */
export function validateAmount(amount) {
  const measuredMl = getMeasuredMl(amount);
  if (measuredMl !== null)
    return measuredMl > 0 && measuredMl <= MAX_AMOUNT_ML ? null : 'volumeRange';
  if (amount.count === null) return null;
  return amount.count > 0 && amount.count <= MAX_COUNT ? null : 'countRange';
}

/**
 * Parses typed `text` as an amount in `fieldUnit`, or in the unit that follows the number.
 * Returns `{ amount: { amountMl, count, unitLabel } }` or `{ error }`.
 */
export function parseAmount(text, fieldUnit, language) {
  if (text.trim() === '') return { error: 'empty' };
  const [, numberText, unitText] = /^([^a-zçğıöşüİ]*)(.*)$/is.exec(text);

  const { value, error: numberError } = parseNumber(numberText.trim(), language);
  if (numberError) return { error: numberError };

  const unit = unitText === '' ? fieldUnit : findUnitByAlias(unitText, fieldUnit);
  if (!unit) return { error: 'unknownUnit' };

  const amount = createAmount(value, unit);
  const error = validateAmount(amount);
  return error ? { error } : { amount };
}
