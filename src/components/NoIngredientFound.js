import { suggestByName } from '../domain/search.js';
import { useUserState } from '../hooks/useApp.js';
import { useLocale } from '../hooks/useLocale.js';
import { selectChecklistIngredients } from '../store/selectors.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

/** Offers similar names to `onSearch`. With `onCreate`, also offers `query` as an own ingredient. */
export function NoIngredientFound({ query, onSearch, onCreate }) {
  const { t, language } = useLocale();
  const suggestions = suggestByName(useUserState(selectChecklistIngredients), query, language);
  return (
    <EmptyState
      title={t('ingredient.noMatch')}
      text={t(suggestions.length > 0 ? 'suggestions.spelling' : 'common.checkSpelling')}
    >
      {suggestions.map(({ id, name }) => (
        <Button
          key={id}
          mode="tonal"
          icon="search"
          label={name[language]}
          onPress={() => onSearch(name[language])}
        />
      ))}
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
