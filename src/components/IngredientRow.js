import { useUserState } from '../hooks/useApp.js';
import { useLocale } from '../hooks/useLocale.js';
import { selectAvoidedIds, selectRecipesByIngredientId } from '../store/selectors.js';
import { IngredientThumbnail } from './Pictures.js';
import { Row } from './Row.js';

/** A row named after `ingredient`, with its thumbnail and its recipe count. */
export function IngredientRow({ ingredient, ...rowProps }) {
  const { t, language } = useLocale();
  const recipeCount = useUserState(
    (state) => selectRecipesByIngredientId(state).get(ingredient.id)?.length ?? 0,
  );
  const isAvoided = useUserState((state) => selectAvoidedIds(state).has(ingredient.id));

  const unusedText = t(ingredient.isOwn ? 'ingredient.own' : 'ingredient.substituteOnly');
  const usageText = recipeCount > 0 ? t('ingredient.usedIn', { count: recipeCount }) : unusedText;
  const subtitle = isAvoided ? `${usageText} · ${t('line.avoided')}` : usageText;
  return (
    <Row
      aria-label={ingredient.name[language]}
      accessibilityHint={subtitle}
      leading={<IngredientThumbnail ingredient={ingredient} />}
      title={ingredient.name[language]}
      subtitle={subtitle}
      {...rowProps}
    />
  );
}
