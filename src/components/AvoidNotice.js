import { Notice } from './Notice.js';
import { listAvoidedIngredients } from '../domain/lines.js';
import { joinInlineNames } from '../domain/lineText.js';
import { useLocale } from '../hooks/useLocale.js';

/** Warns if resolved `lines` need something that the user avoids, or were changed to omit it. */
export function AvoidNotice({ lines }) {
  const { t, language } = useLocale();
  const avoidedIngredients = listAvoidedIngredients(lines);
  if (avoidedIngredients.length > 0) {
    return (
      <Notice
        tone="warning"
        text={t('recipe.avoidedNotice', { names: joinInlineNames(avoidedIngredients, language) })}
      />
    );
  }

  const omittedIngredients = lines
    .filter((line) => line.isSwap || line.status === 'avoided')
    .map((line) => line.ingredient);
  if (omittedIngredients.length === 0) return null;
  return (
    <Notice
      icon="swap"
      text={t('recipe.changedNotice', { names: joinInlineNames(omittedIngredients, language) })}
    />
  );
}
