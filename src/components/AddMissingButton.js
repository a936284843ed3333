import { useAddToShoppingList } from '../hooks/useAddToShoppingList.js';
import { useUserState } from '../hooks/useApp.js';
import { useLocale } from '../hooks/useLocale.js';
import { selectShoppingIds } from '../store/selectors.js';
import { Button } from './Button.js';
import { useNavigation } from '@react-navigation/native';

/** Puts `ingredients` on the shopping list; once they are all on it, opens the list. */
export function AddMissingButton({ ingredients, label, ...buttonProps }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const addToShoppingList = useAddToShoppingList();
  const shoppingIds = useUserState(selectShoppingIds);
  if (ingredients.length === 0) return null;

  const unlistedIds = ingredients.map(({ id }) => id).filter((id) => !shoppingIds.has(id));
  return unlistedIds.length > 0 ? (
    <Button
      mode="tonal"
      icon="cartAdd"
      label={label ?? t('shopping.addMissing')}
      onPress={() => addToShoppingList(unlistedIds)}
      {...buttonProps}
    />
  ) : (
    <Button
      mode="tonal"
      icon="cartCheck"
      label={t('shopping.openList')}
      onPress={() => navigation.navigate('Shopping')}
      {...buttonProps}
    />
  );
}
