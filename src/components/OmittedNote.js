import { joinInlineNames } from '../domain/lineText.js';
import { listOmittedIds } from '../domain/steps.js';
import { useUserState } from '../hooks/useApp.js';
import { useLocale } from '../hooks/useLocale.js';
import { selectBook } from '../store/selectors.js';
import { AppText } from './AppText.js';

/** Names the ingredients that a step still mentions although the user's version has dropped them. */
export function OmittedNote({ step, lines, variant }) {
  const { t, language } = useLocale();
  const { ingredientsById } = useUserState(selectBook);
  const ingredientIds = listOmittedIds(step, lines);
  if (ingredientIds.length === 0) return null;

  const names = joinInlineNames(
    ingredientIds.map((id) => ingredientsById.get(id)),
    language,
  );
  return (
    <AppText variant={variant} color="error">
      {t('recipe.omitted', { names })}
    </AppText>
  );
}
