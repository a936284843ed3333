import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/Button.js';
import { Section } from '../../components/Section.js';
import { StepNumber } from '../../components/StepList.js';
import { FieldError, FramedInput } from '../../components/TextField.js';
import { MAX_STEP_COUNT, MAX_STEP_LENGTH } from '../../constants/limits.js';
import { appendItem, removeItem, replaceItem } from '../../domain/draft.js';
import { useLocale } from '../../hooks/useLocale.js';
import { AddItemButton } from './AddItemButton.js';

const StepField = memo(function StepField({ step, number, error, onUpdate }) {
  const { t } = useLocale();
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <StepNumber number={number} />
        <FramedInput
          multiline
          label={t('editor.step', { number })}
          value={step.text}
          isInvalid={Boolean(error)}
          frameStyle={styles.input}
          onChangeText={(text) => onUpdate((steps) => replaceItem(steps, { ...step, text }))}
        />
        <IconButton
          icon="removeCircle"
          size={22}
          color="onSurfaceVariant"
          label={t('editor.removeStep', { number })}
          onPress={() => onUpdate((steps) => removeItem(steps, step))}
        />
      </View>
      <FieldError message={error && t(`stepErrors.${error}`, { max: MAX_STEP_LENGTH })} />
    </View>
  );
});

export function StepFields({ steps, errors, onUpdate }) {
  const { t } = useLocale();
  return (
    <Section title={t('recipe.steps')}>
      {steps.map((step, index) => (
        <StepField
          key={step.key}
          step={step}
          number={index + 1}
          error={errors.steps[index]}
          onUpdate={onUpdate}
        />
      ))}
      <AddItemButton
        label={t('editor.addStep')}
        isAtLimit={steps.length >= MAX_STEP_COUNT}
        limitMessage={t('editor.stepLimit', { max: MAX_STEP_COUNT })}
        emptyError={errors.stepCount && t('editor.noSteps')}
        onAdd={() => onUpdate((currentSteps) => appendItem(currentSteps, { text: '' }))}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  input: { flex: 1, marginLeft: 10 },
});
