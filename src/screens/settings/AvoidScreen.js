import { useCallback, useState } from 'react';

import { AppText } from '../../components/AppText.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { IngredientChips } from '../../components/IngredientChips.js';
import { Notice } from '../../components/Notice.js';
import { RowGroup } from '../../components/Row.js';
import { Screen, ScrollColumn } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { ANIMAL_FLAG, AVOID_PRESETS, CAUTION_FLAGS } from '../../constants/flags.js';
import { listAvoidableAllergens, listRemovableFlags } from '../../domain/avoid.js';
import { capitaliseText, joinFlags } from '../../domain/lineText.js';
import { useActions, useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import {
  selectAvoidedFlags,
  selectAvoidedIngredientIds,
  selectSortedIngredients,
} from '../../store/selectors.js';

export function AvoidScreen() {
  const { t, language } = useLocale();
  const { setFlagsAvoided, setIngredientAvoided } = useActions();
  const ingredients = useUserState(selectSortedIngredients);
  const avoidedFlags = useUserState(selectAvoidedFlags);
  const avoidedIngredientIds = useUserState(selectAvoidedIngredientIds);
  const [flagsToRemove, setFlagsToRemove] = useState(null);

  function removeFlags() {
    setFlagsAvoided(flagsToRemove, false);
    setFlagsToRemove(null);
  }

  const flagChipProps = {
    selectedValues: [...avoidedFlags],
    getLabel: (flag) => capitaliseText(t(`flags.${flag}`), language),
    onToggle: useCallback(
      (flag, isAvoided) => setFlagsAvoided([flag], isAvoided),
      [setFlagsAvoided],
    ),
  };

  return (
    <Screen>
      <ScreenHeader title={t('avoid.title')} />
      <ScrollColumn>
        <AppText color="onSurfaceVariant">{t('avoid.intro')}</AppText>
        <RowGroup>
          {Object.entries(AVOID_PRESETS).map(([preset, flags]) => (
            <SwitchRow
              key={preset}
              title={t(`avoidPresets.${preset}`)}
              subtitle={capitaliseText(joinFlags(flags, t), language)}
              isOn={flags.every((flag) => avoidedFlags.has(flag))}
              onChange={(isOn) =>
                isOn ? setFlagsAvoided(flags, true) : setFlagsToRemove(listRemovableFlags(flags))
              }
            />
          ))}
        </RowGroup>
        <ChipGroup
          title={t('avoid.allergens')}
          values={listAvoidableAllergens(ingredients, avoidedFlags)}
          {...flagChipProps}
        />
        <ChipGroup
          title={t('avoid.other')}
          values={[...CAUTION_FLAGS, ANIMAL_FLAG]}
          {...flagChipProps}
        />
        <IngredientChips
          title={t('avoid.ingredients')}
          hint={t('avoid.ingredientsHint')}
          ingredientIds={[...avoidedIngredientIds]}
          onToggle={setIngredientAvoided}
        />
        <Notice text={t('avoid.disclaimer')} />
      </ScrollColumn>
      {flagsToRemove && (
        <ConfirmDialog
          title={t('avoid.removeTitle')}
          text={capitaliseText(joinFlags(flagsToRemove, t), language)}
          confirmLabel={t('avoid.remove')}
          onConfirm={removeFlags}
          onCancel={() => setFlagsToRemove(null)}
        />
      )}
    </Screen>
  );
}
