import { useShallow } from 'zustand/react/shallow';

import { listAvoidedIngredients, listMissingIngredients, resolveLines } from '../domain/lines.js';
import { joinInlineNames } from '../domain/lineText.js';
import { selectMatch } from '../store/selectors.js';
import { useUserState } from './useApp.js';
import { useLocale } from './useLocale.js';

const MAX_NAMED_COUNT = 2;

// The result is a flat array so that a shallow comparison detects an unchanged status.
function selectStatus(state, recipe) {
  const match = selectMatch(state);
  if (match.makeableIds.has(recipe.id)) return ['makeable'];
  const lines = resolveLines(recipe.ingredients, match);
  const avoidedIngredients = listAvoidedIngredients(lines);
  return avoidedIngredients.length > 0
    ? ['avoided', ...avoidedIngredients]
    : ['missing', ...listMissingIngredients(lines)];
}

/** Returns `status` ('makeable', 'missing' or 'avoided') and its wording: "Missing:" "lime, mint". */
export function useRecipeStatus(recipe) {
  const { t, language } = useLocale();
  const [status, ...ingredients] = useUserState(useShallow((state) => selectStatus(state, recipe)));
  if (status === 'makeable') return { status, text: t('common.canMake') };

  const label = t(`card.${status}`);
  const detail =
    ingredients.length > MAX_NAMED_COUNT
      ? t('common.ingredientCount', { count: ingredients.length })
      : joinInlineNames(ingredients, language);
  return { status, label, detail, text: `${label} ${detail}` };
}
