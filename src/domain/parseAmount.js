import { numericQuantity } from 'numeric-quantity';

import { MAX_AMOUNT_ML, MAX_COUNT } from '../constants/limits.js';
import { ML_PER_OZ } from '../constants/units.js';
import { NUMBER_MARKS, roundToDecimals } from '../i18n/numbers.js';
import { UNIT_ALIASES } from '../i18n/unitAliases.js';
import { getMeasuredMl } from './nutrition.js';
import { normaliseSearchText } from './search.js';

export const ML_PER_VOLUME_UNIT = { ml: 1, cl: 10, litre: 1000, oz: ML_PER_OZ };

const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

function parseNumber(text, language) {
  const thousandsMark = THOUSANDS_PATTERN.exec(text)?.[1];
  if (thousandsMark) {
    return thousandsMark === NUMBER_MARKS[language].thousands
      ? { value: Number(text.replace(thousandsMark, '')) }
      : { error: 'ambiguous' };
  }
  // numericQuantity skips commas as thousands separators, so "1,2,3" must not reach it.
  if (text.split(/[.,]/).length > 2) return { error: 'notANumber' };
  const value = numericQuantity(text.replace(',', '.'), { round: false });
  return Number.isFinite(value) ? { value } : { error: 'notANumber' };
}

function findUnitByAlias(unitText) {
  const alias = normaliseSearchText(unitText.replaceAll('.', ' '));
  return Object.keys(UNIT_ALIASES).find((unit) => UNIT_ALIASES[unit].includes(alias));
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

  const unit = unitText === '' ? fieldUnit : findUnitByAlias(unitText);
  if (!unit) return { error: 'unknownUnit' };

  const mlPerUnit = ML_PER_VOLUME_UNIT[unit];
  const amount = mlPerUnit
    ? { amountMl: roundToDecimals(value * mlPerUnit, 2), count: null, unitLabel: null }
    : { amountMl: null, count: roundToDecimals(value, 2), unitLabel: unit };
  const error = validateAmount(amount);
  return error ? { error } : { amount };
}
