import { numericQuantity } from 'numeric-quantity';

export const NUMBER_MARKS = {
  en: { decimal: '.', thousands: ',' },
  tr: { decimal: ',', thousands: '.' },
};

export function roundToDecimals(value, decimalCount) {
  return Number(value.toFixed(decimalCount));
}

/** Parses a fraction, or a decimal with either mark. Returns NaN for any other `text`. */
export function parseQuantity(text) {
  // numericQuantity skips commas as thousands separators, so "1,2,3" must not reach it.
  if (text.split(/[.,]/).length > 2) return NaN;
  return numericQuantity(text.replace(/[.,]$/, '').replace(',', '.'), { round: false });
}

/** Formats `value` for an input field: a decimal mark, but no thousands separator. */
export function formatEditableNumber(value, language) {
  const decimalCount = value < 0.1 ? 4 : 2;
  return String(roundToDecimals(value, decimalCount)).replace('.', NUMBER_MARKS[language].decimal);
}

// Constructing an Intl.NumberFormat costs far more than using one.
const numberFormats = {};

export function formatNumber(value, language, maxDecimalCount = 0) {
  numberFormats[language] ??= new Intl.NumberFormat(language);
  return numberFormats[language].format(roundToDecimals(value, maxDecimalCount));
}
