export const NUMBER_MARKS = {
  en: { decimal: '.', thousands: ',' },
  tr: { decimal: ',', thousands: '.' },
};

export function roundToDecimals(value, decimalCount) {
  return Number(value.toFixed(decimalCount));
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
