import { useState } from 'react';

import { useUserState } from '../hooks/useApp.js';
import { useLocale } from '../hooks/useLocale.js';
import { selectBook } from '../store/selectors.js';
import { Button } from './Button.js';
import { ChipGroup } from './ChipGroup.js';
import { IngredientPicker } from './IngredientPicker.js';

/** Chosen ingredients as chips, with a button that adds one. Calls `onToggle(id, isNowChosen)`. */
export function IngredientChips({ title, hint, ingredientIds, onToggle }) {
  const { t, language } = useLocale();
  const { ingredientsById } = useUserState(selectBook);
  const [isPicking, setIsPicking] = useState(false);
  const knownIds = ingredientIds.filter((id) => ingredientsById.has(id));
  return (
    <ChipGroup
      title={title}
      hint={hint}
      values={knownIds}
      selectedValues={knownIds}
      getLabel={(id) => ingredientsById.get(id).name[language]}
      onToggle={onToggle}
    >
      <Button
        mode="text"
        icon="addCircle"
        label={t('editor.addIngredient')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <IngredientPicker
          excludedIds={ingredientIds}
          onPick={(id) => onToggle(id, true)}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </ChipGroup>
  );
}
