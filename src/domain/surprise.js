import { isRecipeAvoided } from './makeable.js';

/** The Surprise Me rule. `randomValue` is uniform in [0, 1). Returns null for an empty set. */
export function pickSurprise(shownRecipes, match, previousPickId, randomValue) {
  const allowed = shownRecipes.filter(({ id }) => !isRecipeAvoided(match, id));
  const unrepeated =
    allowed.length > 1 ? allowed.filter(({ id }) => id !== previousPickId) : allowed;
  const makeable = unrepeated.filter(({ id }) => match.makeableIds.has(id));
  const candidates = makeable.length > 0 ? makeable : unrepeated;
  return candidates[Math.floor(randomValue * candidates.length)] ?? null;
}
