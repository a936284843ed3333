import { computeNutrition } from '../../src/domain/nutrition.js';

// Concentrations are before any ice melts, so the limits leave room for a shaken sour.
const OUTLIER_RULES = {
  sweet: ({ sugarPer100Ml }) => sugarPer100Ml > 16,
  acidic: ({ acidPer100Ml }) => acidPer100Ml > 1.6,
  tart: ({ sugarPer100Ml, acidPer100Ml }) => acidPer100Ml > 0.6 && sugarPer100Ml / acidPer100Ml < 6,
  'high-sugar': ({ sugarG }) => sugarG > 45,
  'high-caffeine': ({ caffeineMg }) => caffeineMg > 200,
  small: ({ volumeMl }) => volumeMl < 60,
};

/** Returns the figures of one serving, and the names of the outlier rules that they meet. */
export function computeBalance(recipe, ingredientsById) {
  const { sugarG, acidG, caffeineMg, volumeMl } = computeNutrition(recipe, ingredientsById);
  const figures = {
    sugarPer100Ml: (sugarG / volumeMl) * 100,
    acidPer100Ml: (acidG / volumeMl) * 100,
    sugarG,
    caffeineMg,
    volumeMl,
  };
  const outliers = Object.keys(OUTLIER_RULES).filter((name) => OUTLIER_RULES[name](figures));
  return { ...figures, outliers };
}
