import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button.js';
import { OwnIngredientDialog } from '../../components/OwnIngredientDialog.js';
import { useActions, useUserState, useViewState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectLiveRecord } from '../../store/selectors.js';

export function OwnIngredientActions({ id, recipeCount }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { deleteOwnIngredient } = useActions();
  const showMessage = useViewState((view) => view.showMessage);
  const record = useUserState((state) => selectLiveRecord(state, 'ownIngredients', id));
  const [isEditing, setIsEditing] = useState(false);
  const closeDialog = () => setIsEditing(false);

  // Deleting an ingredient in use would silently drop its line and its allergens from those recipes.
  function deleteIfUnused() {
    if (recipeCount > 0) {
      showMessage({ textKey: 'ownIngredient.inUse', values: { count: recipeCount } });
      return;
    }
    navigation.goBack();
    deleteOwnIngredient(id);
  }

  return (
    <>
      <Button mode="text" icon="edit" label={t('common.edit')} onPress={() => setIsEditing(true)} />
      <Button
        mode="text"
        icon="delete"
        color="error"
        label={t('common.delete')}
        onPress={deleteIfUnused}
      />
      {isEditing && (
        <OwnIngredientDialog initialFields={record} onSaved={closeDialog} onDismiss={closeDialog} />
      )}
    </>
  );
}
