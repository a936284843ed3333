import { useState } from 'react';

import { CONTAINS_FLAGS } from '../constants/flags.js';
import { MAX_NAME_LENGTH } from '../constants/limits.js';
import { INGREDIENT_CATEGORIES } from '../constants/vocabulary.js';
import { validateText } from '../domain/draft.js';
import { toggleValue } from '../domain/filters.js';
import { capitaliseText } from '../domain/lineText.js';
import { useActions } from '../hooks/useApp.js';
import { useLocale } from '../hooks/useLocale.js';
import { AppDialog, DialogBody } from './AppDialog.js';
import { Button } from './Button.js';
import { ChipGroup } from './ChipGroup.js';
import { UnsavedEditsDialog } from './ConfirmDialog.js';
import { NameField } from './NameField.js';
import { SwitchRow } from './SwitchRow.js';
import { FieldError } from './TextField.js';

const DEFAULT_FIELDS = { category: 'pantry', contains: [], isContainsComplete: false };

/** Creates an own ingredient, or edits the one whose `id` is in `initialFields`. */
export function OwnIngredientDialog({ initialFields, onSaved, onDismiss }) {
  const { t, language } = useLocale();
  const { saveOwnIngredient } = useActions();
  const [edits, setEdits] = useState(null);
  const [saveError, setSaveError] = useState(null);
  const [isAskingToLeave, setIsAskingToLeave] = useState(false);

  const fields = { ...DEFAULT_FIELDS, ...initialFields, ...edits };
  const updateFields = (patch) => setEdits({ ...edits, ...patch });
  const nameError = validateText(fields.name, MAX_NAME_LENGTH);
  const requestDismiss = () => (edits ? setIsAskingToLeave(true) : onDismiss());

  function saveIngredient() {
    if (nameError) return;
    const { id, error } = saveOwnIngredient({ ...fields, name: fields.name.trim() });
    if (error) setSaveError(error);
    else onSaved(id);
  }

  if (isAskingToLeave)
    return <UnsavedEditsDialog onLeave={onDismiss} onStay={() => setIsAskingToLeave(false)} />;

  const actions = (
    <>
      <Button mode="outlined" label={t('common.cancel')} onPress={requestDismiss} />
      <Button label={t('common.save')} onPress={saveIngredient} />
    </>
  );
  return (
    <AppDialog title={t('ingredient.own')} onDismiss={requestDismiss} actions={actions}>
      <DialogBody>
        <FieldError message={saveError && t(`saveErrors.${saveError}`)} />
        <NameField
          name={fields.name}
          error={nameError}
          onChange={(name) => updateFields({ name })}
        />
        <ChipGroup
          isExclusive
          title={t('ownIngredient.category')}
          values={INGREDIENT_CATEGORIES}
          selectedValues={[fields.category]}
          getLabel={(category) => t(`categories.${category}`)}
          onToggle={(category) => updateFields({ category })}
        />
        <ChipGroup
          title={t('ownIngredient.contains')}
          values={CONTAINS_FLAGS}
          selectedValues={fields.contains}
          getLabel={(flag) => capitaliseText(t(`flags.${flag}`), language)}
          onToggle={(flag) => updateFields({ contains: toggleValue(fields.contains, flag) })}
        />
        <SwitchRow
          title={t('ownIngredient.checkedLabel')}
          subtitle={t('ownIngredient.checkedLabelHint')}
          isOn={fields.isContainsComplete}
          onChange={(isContainsComplete) => updateFields({ isContainsComplete })}
        />
      </DialogBody>
    </AppDialog>
  );
}
