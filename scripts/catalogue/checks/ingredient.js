import { checkLines } from './lines.js';
import { checkClaims, checkStepAmounts, createWordPattern } from './wording.js';

// These contain alcohol or can ferment to it; egg would be raw in a drink.
const EXCLUDED_NAME = createWordPattern([
  'bitters',
  'angostura',
  'extract',
  'kombucha',
  'kefir',
  'boza',
  '[sş]algam',
  'eggs?',
  'yumurta',
  '(?<!non-alcoholic[- ](sparkling[- ])?)(gin|rum|whisky|tequila|vodka|brandy|liqueur|vermouth|wine)(?![- ]vinegar)',
]);

// Per 100 g; just above the lactose in milk.
const MAX_UNSWEETENED_SUGAR_G = 6;

export function isImitationSpirit(ingredient) {
  return ingredient.category === 'non-alcoholic-spirit';
}

function hasCaffeine({ contains }) {
  return contains.includes('caffeine');
}

// The `carbsG` condition excludes nuts and pulses, whose carbohydrate is mostly starch and fibre.
function isSweet({ nutrition: { sugarG, carbsG } }) {
  return sugarG > MAX_UNSWEETENED_SUGAR_G && sugarG > carbsG / 2;
}

function checkExclusion({ id, name }) {
  const excludedName = [id, ...Object.values(name)].join(', ').match(EXCLUDED_NAME)?.[0];
  return excludedName ? [`"${excludedName}" is an excluded ingredient`] : [];
}

function checkSubstitutes(ingredient, ingredientsById) {
  return ingredient.substituteIds.flatMap((id) => {
    const substitute = ingredientsById.get(id);
    if (!substitute) return [`unknown substitute "${id}"`];
    if (id === ingredient.id) return ['lists itself as a substitute'];
    if (isImitationSpirit(substitute) && !isImitationSpirit(ingredient)) {
      return [`imitation spirit "${id}" may substitute only for another`];
    }
    // Caffeine and sugar are computed without substitutes, so a substitute must not introduce them.
    if (hasCaffeine(substitute) && !hasCaffeine(ingredient)) {
      return [`is caffeine-free but substitute "${id}" contains caffeine`];
    }
    if (isSweet(substitute) && !isSweet(ingredient)) {
      return [`is unsweetened but substitute "${id}" is sweet`];
    }
    return [];
  });
}

function checkSources({ sourceIds = [] }, ingredientsById) {
  return sourceIds.filter((id) => !ingredientsById.has(id)).map((id) => `unknown source "${id}"`);
}

function checkFlags(ingredient, ingredientsById) {
  const homemadeLines = ingredient.homemade?.ingredients ?? [];
  const expectedFlags = new Set(
    homemadeLines.flatMap((line) => ingredientsById.get(line.ingredientId)?.contains ?? []),
  );
  if (ingredient.nutrition.caffeineMg > 0) expectedFlags.add('caffeine');
  if (isImitationSpirit(ingredient)) expectedFlags.add('trace-alcohol');
  return [...expectedFlags]
    .filter((flag) => !ingredient.contains.includes(flag))
    .map((flag) => `contains lacks the flag "${flag}"`);
}

function checkHomemade({ homemade }, ingredientsById) {
  if (!homemade) return [];
  const messages = [
    ...checkLines(homemade.ingredients, ingredientsById),
    ...checkStepAmounts(homemade.steps),
  ];
  return messages.map((message) => `homemade: ${message}`);
}

function checkAddLast({ carbonated, addLast }) {
  return carbonated && !addLast ? ['carbonated requires addLast'] : [];
}

export function checkIngredient(ingredient, ingredientsById) {
  return [
    ...checkExclusion(ingredient),
    ...checkSubstitutes(ingredient, ingredientsById),
    ...checkSources(ingredient, ingredientsById),
    ...checkFlags(ingredient, ingredientsById),
    ...checkHomemade(ingredient, ingredientsById),
    ...checkAddLast(ingredient),
    ...checkClaims([ingredient.description]),
  ];
}
