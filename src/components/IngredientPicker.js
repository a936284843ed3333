import { useMemo, useState } from 'react';

import { useUserState } from '../hooks/useApp.js';
import { useLocale } from '../hooks/useLocale.js';
import { selectChecklistIngredients, selectSortedIngredients } from '../store/selectors.js';
import { IngredientRow } from './IngredientRow.js';
import { NoIngredientFound } from './NoIngredientFound.js';
import { OwnIngredientDialog } from './OwnIngredientDialog.js';
import { PickerDialog } from './PickerDialog.js';

/** Calls `onPick(id)` and closes. `isForRecipe` adds water, ice and the offer of an own ingredient. */
export function IngredientPicker({ excludedIds, isForRecipe, onPick, onDismiss }) {
  const { t } = useLocale();
  const [newName, setNewName] = useState(null);
  const allIngredients = useUserState(
    isForRecipe ? selectSortedIngredients : selectChecklistIngredients,
  );
  const ingredients = useMemo(
    () => allIngredients.filter((ingredient) => !excludedIds?.includes(ingredient.id)),
    [allIngredients, excludedIds],
  );

  function pickIngredient(id) {
    onDismiss();
    onPick(id);
  }

  if (newName !== null) {
    return (
      <OwnIngredientDialog
        initialFields={{ name: newName }}
        onSaved={pickIngredient}
        onDismiss={() => setNewName(null)}
      />
    );
  }
  return (
    <PickerDialog
      title={t('ingredient.choose')}
      searchLabel={t('ingredient.search')}
      items={ingredients}
      onDismiss={onDismiss}
      renderEmpty={(query, setQuery) => (
        <NoIngredientFound
          query={query}
          onSearch={setQuery}
          onCreate={isForRecipe ? setNewName : undefined}
        />
      )}
      renderRow={(ingredient) => (
        <IngredientRow ingredient={ingredient} onPress={() => pickIngredient(ingredient.id)} />
      )}
    />
  );
}
