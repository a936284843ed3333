import { useState } from 'react';

import { IngredientPicker } from '../../components/IngredientPicker.js';
import { Section } from '../../components/Section.js';
import { MAX_LINE_COUNT } from '../../constants/limits.js';
import { appendItem } from '../../domain/draft.js';
import { createEmptyDraftLine } from '../../domain/draftLine.js';
import { useUserState } from '../../hooks/useApp.js';
import { useFormat } from '../../hooks/useLocale.js';
import { selectBook, selectRecipesByIngredientId } from '../../store/selectors.js';
import { AddItemButton } from './AddItemButton.js';
import { LineField } from './LineField.js';

export function LineFields({ lines, originalLines, baseServings, errors, onUpdate }) {
  const { t, unit } = useFormat();
  const { ingredientsById } = useUserState(selectBook);
  const recipesByIngredientId = useUserState(selectRecipesByIngredientId);
  const [isPicking, setIsPicking] = useState(false);

  function addLine(ingredientId) {
    const line = createEmptyDraftLine(
      ingredientId,
      recipesByIngredientId.get(ingredientId) ?? [],
      unit,
    );
    onUpdate((currentLines) => appendItem(currentLines, line));
  }

  return (
    <Section
      title={t('recipe.ingredients')}
      caption={t('editor.forServings', { count: baseServings })}
    >
      {lines.map(
        (line, index) =>
          ingredientsById.has(line.ingredientId) && (
            <LineField
              key={line.key}
              line={line}
              ingredient={ingredientsById.get(line.ingredientId)}
              originalLine={originalLines?.find(
                ({ ingredientId }) => ingredientId === line.ingredientId,
              )}
              index={index}
              isLast={index === lines.length - 1}
              error={errors.lines[index]}
              onUpdate={onUpdate}
            />
          ),
      )}
      <AddItemButton
        label={t('editor.addIngredient')}
        isAtLimit={lines.length >= MAX_LINE_COUNT}
        limitMessage={t('editor.lineLimit', { max: MAX_LINE_COUNT })}
        emptyError={errors.lineCount && t('editor.noLines')}
        onAdd={() => setIsPicking(true)}
      />
      {isPicking && (
        <IngredientPicker isForRecipe onPick={addLine} onDismiss={() => setIsPicking(false)} />
      )}
    </Section>
  );
}
