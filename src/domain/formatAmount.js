import { ML_PER_OZ } from '../constants/units.js';
import { formatNumber, roundToDecimals } from '../i18n/numbers.js';
import { getLineGrams, getMeasuredMl } from './nutrition.js';

export const OZ_PER_QUART = 32;
const MIN_LIQUID_GRAMS_PER_ML = 0.9;

// Beyond this many spoons, dashes or pinches, the amount is shown by volume or weight.
const MAX_SMALL_MEASURE_COUNT = 12;

const QUARTER_GLYPHS = ['', '¼', '½', '¾'];

function roundToStep(value, step) {
  // The offset keeps exact halves rounding up despite floating-point error from scaling.
  return Math.round(value / step + 1e-9) * step;
}

function roundToVisibleTenth(value) {
  return Math.max(1, Math.round(value * 10)) / 10;
}

/** Nearest 5 from 20, otherwise nearest 1; one decimal where that would be 0. */
export function roundMl(ml) {
  return roundToStep(ml, ml >= 20 ? 5 : 1) || roundToVisibleTenth(ml);
}

export function roundOz(ml) {
  return roundToStep(ml / ML_PER_OZ, 0.25);
}

function formatQuarters(value, language) {
  const whole = Math.floor(value);
  return (whole > 0 ? formatNumber(whole, language) : '') + QUARTER_GLYPHS[(value - whole) * 4];
}

function appendUnit(numberText, unitLabel, value, t) {
  // Fractions below one take the singular: "½ slice".
  const unitText = t(`units.${unitLabel}`, { count: Math.ceil(value) });
  return `${numberText} ${unitText}`;
}

function formatOunces(oz, { t, language, usesLargeUnits }) {
  if (!usesLargeUnits || oz < OZ_PER_QUART)
    return appendUnit(formatQuarters(oz, language), 'oz', oz, t);
  const wholeOz = Math.round(oz);
  const quarts = Math.floor(wholeOz / OZ_PER_QUART);
  const quartText = appendUnit(formatNumber(quarts, language), 'qt', quarts, t);
  const remainderOz = wholeOz % OZ_PER_QUART;
  return remainderOz > 0
    ? `${quartText} ${appendUnit(remainderOz, 'oz', remainderOz, t)}`
    : quartText;
}

function formatMetric(value, unitLabel, largeUnitLabel, { t, language, usesLargeUnits }) {
  const largeValue = roundToDecimals(value / 1000, 2);
  return usesLargeUnits && value >= 1000
    ? appendUnit(formatNumber(largeValue, language, 2), largeUnitLabel, largeValue, t)
    : appendUnit(formatNumber(value, language, 1), unitLabel, value, t);
}

/** `format` is `{ t, language, unit, usesLargeUnits }`. */
export function formatVolume(ml, format) {
  if (format.unit === 'oz' && roundOz(ml) > 0) return formatOunces(roundOz(ml), format);
  return formatMetric(roundMl(ml), 'ml', 'litre', format);
}

function formatWeight(grams, format) {
  return formatMetric(roundToStep(grams, 1) || roundToVisibleTenth(grams), 'g', 'kg', format);
}

/** Loose leaves and grains are lighter than any liquid, and only dry things come in pinches. */
function isDry({ gramsPerMl, gramsPerUnit }) {
  return gramsPerMl < MIN_LIQUID_GRAMS_PER_ML || 'pinch' in gramsPerUnit;
}

/** Formats the amount of an already scaled `line` of `ingredient`; '' if it has none. */
export function formatAmount(line, ingredient, format) {
  const { amountMl, count, unitLabel } = line;
  if (amountMl !== null) return formatVolume(amountMl, format);
  if (count === null) return '';
  if (unitLabel === 'g') return formatWeight(count, format);

  if (count > MAX_SMALL_MEASURE_COUNT) {
    const measuredMl = getMeasuredMl(line);
    const isWeighed = unitLabel === 'pinch' || (measuredMl !== null && isDry(ingredient));
    const grams = isWeighed ? getLineGrams(line, ingredient) : null;
    if (grams !== null) return formatWeight(grams, format);
    if (measuredMl !== null) return formatVolume(measuredMl, format);
  }

  const quarterCount = roundToStep(count, 0.25);
  return quarterCount > 0
    ? appendUnit(formatQuarters(quarterCount, format.language), unitLabel, quarterCount, format.t)
    : appendUnit(
        formatNumber(roundToVisibleTenth(count), format.language, 1),
        unitLabel,
        1,
        format.t,
      );
}

const NUTRIENT_UNITS = { kcal: 'kcal', sodiumMg: 'mg', caffeineMg: 'mg' };

/** Small amounts keep one decimal, so that a trace of caffeine or sugar does not read as none. */
export function formatNutrient(nutrition, nutrient, language) {
  const value = nutrition[nutrient];
  const hasDecimal = value < 10 && nutrient !== 'kcal' && nutrient !== 'sodiumMg';
  return `${formatNumber(value, language, hasDecimal ? 1 : 0)} ${NUTRIENT_UNITS[nutrient] ?? 'g'}`;
}
