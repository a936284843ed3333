import { LOW_SUGAR_MAX_G } from '../constants/limits.js';
import { ML_PER_UNIT_LABEL } from '../constants/units.js';

export const NUTRIENTS = ['kcal', 'carbsG', 'sugarG', 'proteinG', 'fatG', 'sodiumMg', 'caffeineMg'];

// Dissolved carbohydrate occupies 0.625 ml per gram, where water occupies 1 ml.
const CARBOHYDRATE_CONTRACTION_ML_PER_G = 0.375;

/** Returns the volume that `line` measures, or null for a weighed, counted or unmeasured line. */
export function getMeasuredMl(line) {
  if (line.amountMl !== null) return line.amountMl;
  const mlPerUnit = ML_PER_UNIT_LABEL[line.unitLabel];
  return mlPerUnit ? line.count * mlPerUnit : null;
}

/** Returns the weight of `line`, or null if `ingredient` has no weight for its unit. */
export function getLineGrams(line, ingredient) {
  const measuredMl = getMeasuredMl(line);
  if (measuredMl !== null) return measuredMl * ingredient.gramsPerMl;
  if (line.unitLabel === 'g') return line.count;
  const gramsPerUnit = ingredient.gramsPerUnit[line.unitLabel];
  return gramsPerUnit === undefined ? null : line.count * gramsPerUnit;
}

/**
 * Computes the nutrients, acid and volume of one serving. Optional lines contribute nothing.
 * `isComplete` is false if any line has an own ingredient, or a required line has no known weight.
 */
export function computeNutrition({ ingredients: lines, baseServings }, ingredientsById) {
  const totals = { acidG: 0, volumeMl: 0, isComplete: true };
  for (const nutrient of NUTRIENTS) totals[nutrient] = 0;

  for (const line of lines) {
    const ingredient = ingredientsById.get(line.ingredientId);
    if (ingredient.isOwn) totals.isComplete = false;
    if (line.optional) continue;
    const servingRatio = (line.yieldRatio ?? ingredient.yieldRatio ?? 1) / baseServings;
    if (line.amountMl !== null) totals.volumeMl += line.amountMl * servingRatio;

    const lineGrams = ingredient.nutrition ? getLineGrams(line, ingredient) : null;
    if (lineGrams === null) {
      // Unmeasured water and ice hold no nutrients, so nothing is unknown about them.
      if (!ingredient.alwaysOnHand) totals.isComplete = false;
      continue;
    }

    const grams = lineGrams * servingRatio;
    for (const nutrient of NUTRIENTS) {
      totals[nutrient] += (grams * ingredient.nutrition[nutrient]) / 100;
    }
    totals.acidG += (grams * ingredient.acidPercent) / 100;
    if (line.amountMl === null) {
      const carbsG = (grams * ingredient.nutrition.carbsG) / 100;
      totals.volumeMl += grams - carbsG * CARBOHYDRATE_CONTRACTION_ML_PER_G;
    }
  }
  return totals;
}

/** Returns the caffeine that the optional lines of `recipe` would add to one serving. */
export function computeOptionalCaffeineMg(recipe, ingredientsById) {
  const ingredients = recipe.ingredients
    .filter((line) => line.optional)
    .map((line) => ({ ...line, optional: false }));
  return computeNutrition({ ...recipe, ingredients }, ingredientsById).caffeineMg;
}

export function isLowSugar(nutrition) {
  return nutrition.isComplete && nutrition.sugarG <= LOW_SUGAR_MAX_G;
}
