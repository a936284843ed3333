import { selectLiveRecord } from '../store/selectors.js';
import { useActions, useUserState } from './useApp.js';

/** Returns the state, icon and handler of a recipe's heart, as button props. */
export function useFavouriteToggle(recipeId) {
  const { setFavourite } = useActions();
  const isFavourite = useUserState(
    (state) => selectLiveRecord(state, 'favourites', recipeId) !== null,
  );
  return {
    role: 'checkbox',
    'aria-checked': isFavourite,
    icon: isFavourite ? 'heart' : 'heartOutline',
    onPress: () => setFavourite(recipeId, !isFavourite),
  };
}
