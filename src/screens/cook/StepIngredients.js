import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppDialog, DialogBody } from '../../components/AppDialog.js';
import { AppText, Heading } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { LineList } from '../../components/LineList.js';
import { listStepLines, listUnassignedLines } from '../../domain/steps.js';
import { useLocale } from '../../hooks/useLocale.js';

function LineGroup({ title, lines }) {
  if (lines.length === 0) return null;
  return (
    <>
      <Heading variant="labelLarge" color="onSurfaceVariant">
        {title}
      </Heading>
      <LineList lines={lines} isLarge />
    </>
  );
}

export function StepIngredients({ step, steps, lines, servings }) {
  const { t } = useLocale();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const stepLines = listStepLines(step, lines);
  const unassignedLines = listUnassignedLines(step, steps, lines);
  return (
    <View style={styles.container}>
      <LineGroup title={t(step.isEdited ? 'cook.remember' : 'cook.inThisStep')} lines={stepLines} />
      <LineGroup
        title={t(stepLines.length > 0 ? 'cook.otherIngredients' : 'recipe.ingredients')}
        lines={unassignedLines}
      />
      {servings > 1 && stepLines.length + unassignedLines.length > 0 && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('cook.totalAmounts', { count: servings })}
        </AppText>
      )}
      <Button
        mode="text"
        icon="ingredientsOutline"
        label={t('cook.allIngredients')}
        style={styles.showAll}
        onPress={() => setIsShowingAll(true)}
      />
      {isShowingAll && (
        <AppDialog title={t('cook.allIngredients')} onDismiss={() => setIsShowingAll(false)}>
          <DialogBody>
            <LineList lines={lines} isLarge style={styles.dialogLines} />
          </DialogBody>
        </AppDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  showAll: { alignSelf: 'flex-start', marginLeft: -8 },
  dialogLines: { marginHorizontal: -12 },
});
