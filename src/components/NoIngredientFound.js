import { useLocale } from '../hooks/useLocale.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

/** With `onCreate`, offers to add `query` as an own ingredient. */
export function NoIngredientFound({ query, onCreate }) {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="search"
      title={t('ingredient.noMatch')}
      text={onCreate ? null : t('common.checkSpelling')}
    >
      {onCreate && (
        <Button
          icon="add"
          label={t('ownIngredient.offer')}
          onPress={() => onCreate(query.trim())}
        />
      )}
    </EmptyState>
  );
}
