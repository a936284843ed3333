import { useMemo } from 'react';

import { EmptyState } from '../../components/EmptyState.js';
import { PickerDialog } from '../../components/PickerDialog.js';
import { isRecipeAvoided } from '../../domain/makeable.js';
import { useActions, useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectMatch, selectSortedRecipes } from '../../store/selectors.js';
import { RecipeRow } from './RecipeRow.js';

/** Offers the drinks that are not yet in `batches` and that the user does not avoid. */
export function DrinkPicker({ batches, onDismiss }) {
  const { t } = useLocale();
  const { addToParty } = useActions();
  const allRecipes = useUserState(selectSortedRecipes);
  const match = useUserState(selectMatch);
  const recipes = useMemo(
    () =>
      allRecipes.filter(
        ({ id }) => !isRecipeAvoided(match, id) && !batches.some((batch) => batch.recipe.id === id),
      ),
    [allRecipes, match, batches],
  );

  function pickRecipe(id) {
    onDismiss();
    addToParty(id);
  }

  return (
    <PickerDialog
      title={t('party.addDrink')}
      searchLabel={t('discover.search')}
      items={recipes}
      renderRow={(recipe) => <RecipeRow recipe={recipe} onPress={() => pickRecipe(recipe.id)} />}
      renderEmpty={() => (
        <EmptyState
          icon="search"
          title={t('party.noDrinkFound')}
          text={t('common.checkSpelling')}
        />
      )}
      onDismiss={onDismiss}
    />
  );
}
