import { GLASS_CAPACITY_ML } from '../../../src/constants/vocabulary.js';
import { computeNutrition } from '../../../src/domain/nutrition.js';
import { getRequiredIngredientIds, hasKnownIngredients } from '../entries.js';
import { checkLines, hasAmount } from './lines.js';
import { checkClaims, checkStepAmounts } from './wording.js';

/** The share of a glass that is left for liquid, by `look.ice`. */
const MAX_FILL_RATIO = {
  none: 0.95,
  frozen: 0.95,
  few: 0.85,
  large: 0.7,
  cubes: 0.65,
  crushed: 0.65,
};

function checkLineReferences({ ingredients: lines, steps, look }) {
  const lineIds = new Set(lines.map((line) => line.ingredientId));
  const idsByField = {
    'steps.uses': steps.flatMap((step) => step.uses),
    'look.rim': look.rim ? [look.rim] : [],
    'look.floating': look.floating ?? [],
  };
  return Object.entries(idsByField).flatMap(([field, ids]) =>
    ids.filter((id) => !lineIds.has(id)).map((id) => `${field} lists "${id}", which has no line`),
  );
}

function checkLineUsage({ ingredients: lines, steps }) {
  return lines.flatMap((line) => {
    const { ingredientId } = line;
    const stepCount = steps.filter((step) => step.uses.includes(ingredientId)).length;
    if (stepCount === 0) return [`no step uses "${ingredientId}"`];
    // Cook Mode shows the whole amount beside every step that lists the line.
    if (stepCount > 1 && hasAmount(line) && ingredientId !== 'ice') {
      return [`measured line "${ingredientId}" is used by ${stepCount} steps`];
    }
    return [];
  });
}

function checkImageAsset({ id, imageAsset }) {
  return imageAsset === `${id}.webp` ? [] : [`imageAsset must be "${id}.webp"`];
}

function checkRequiredIngredients(recipe, ingredientsById) {
  const isAlwaysMakeable = getRequiredIngredientIds(recipe).every(
    (id) => ingredientsById.get(id)?.alwaysOnHand,
  );
  return isAlwaysMakeable ? ['requires only alwaysOnHand ingredients'] : [];
}

function checkOverflow(recipe, ingredientsById) {
  if (!hasKnownIngredients(recipe, ingredientsById)) return [];
  const { glass, look } = recipe;
  const volumeMl = Math.round(computeNutrition(recipe, ingredientsById).volumeMl);
  const limitMl = Math.round(GLASS_CAPACITY_ML[glass] * MAX_FILL_RATIO[look.ice]);
  if (volumeMl <= limitMl) return [];
  return [`${volumeMl} ml overflows glass "${glass}" (${limitMl} ml with ice "${look.ice}")`];
}

export function checkRecipe(recipe, ingredientsById) {
  return [
    ...checkLines(recipe.ingredients, ingredientsById),
    ...checkLineReferences(recipe),
    ...checkLineUsage(recipe),
    ...checkStepAmounts(recipe.steps),
    ...checkClaims([recipe.name, recipe.description, ...recipe.steps]),
    ...checkImageAsset(recipe),
    ...checkRequiredIngredients(recipe, ingredientsById),
    ...checkOverflow(recipe, ingredientsById),
  ];
}
