import { useNavigation } from '@react-navigation/native';

import { useActions, useUserState, useViewState } from '../hooks/useApp.js';
import { useLocale } from '../hooks/useLocale.js';
import { selectShoppingIds } from '../store/selectors.js';
import { Button } from './Button.js';

/** Puts `ingredients` on the shopping list; once they are all on it, opens the list. */
export function AddMissingButton({ ingredients, label, mode = 'tonal' }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { setOnShoppingList } = useActions();
  const showMessage = useViewState((view) => view.showMessage);
  const shoppingIds = useUserState(selectShoppingIds);
  if (ingredients.length === 0) return null;

  const unlistedIds = ingredients.map(({ id }) => id).filter((id) => !shoppingIds.has(id));

  function addToList() {
    if (setOnShoppingList(unlistedIds, true)) showMessage({ textKey: 'shopping.added' });
  }

  return unlistedIds.length > 0 ? (
    <Button
      mode={mode}
      icon="cartAdd"
      label={label ?? t('shopping.addMissing')}
      onPress={addToList}
    />
  ) : (
    <Button
      mode={mode}
      icon="cartCheck"
      label={t('shopping.openList')}
      onPress={() => navigation.navigate('Shopping', undefined, { pop: true })}
    />
  );
}
