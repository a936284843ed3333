import { useNavigation } from '@react-navigation/native';

import { useActions, useViewState } from './useApp.js';

/** Returns a function that lists ingredient ids for shopping and offers to open the list. */
export function useAddToShoppingList() {
  const navigation = useNavigation();
  const { setOnShoppingList } = useActions();
  const showMessage = useViewState((view) => view.showMessage);
  return (ingredientIds) => {
    if (!setOnShoppingList(ingredientIds, true)) return;
    showMessage({
      textKey: 'shopping.added',
      action: { labelKey: 'common.open', onPress: () => navigation.navigate('Shopping') },
    });
  };
}
