import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button.js';
import { ConfirmDialog, UnsavedEditsDialog } from '../../components/ConfirmDialog.js';
import { NameField } from '../../components/NameField.js';
import { RecipePicture } from '../../components/Pictures.js';
import { Screen, ScreenFooter, ScrollColumn } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { FieldError } from '../../components/TextField.js';
import { parseDraft } from '../../domain/draft.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useLocale } from '../../hooks/useLocale.js';
import { DetailFields } from './DetailFields.js';
import { LineFields } from './LineFields.js';
import { StepFields } from './StepFields.js';
import { TasteControls } from './TasteControls.js';

const NO_ERRORS = { lines: [], steps: [] };

/**
 * The one editor, for adaptations and own recipes. `baseRecipe` is what the draft is compared with.
 * `onSave(fields)` returns `{ id, error }`.
 */
export function RecipeEditor({
  title,
  subtitle,
  baseRecipe,
  createInitialDraft,
  onSave,
  onDiscard,
}) {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const [saveError, setSaveError] = useState(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const leaveGuard = useLeaveGuard(draft !== initialDraft);

  const { fields, errors, errorCount } = useMemo(
    () => parseDraft(draft, language),
    [draft, language],
  );
  const shownErrors = hasTriedSaving ? errors : NO_ERRORS;
  const { imageAsset, baseServings } = draft.details ?? baseRecipe;

  const updateLines = useCallback(
    (update) => setDraft((current) => ({ ...current, lines: update(current.lines) })),
    [],
  );
  const updateSteps = useCallback(
    (update) => setDraft((current) => ({ ...current, steps: update(current.steps) })),
    [],
  );
  const updateDetails = useCallback(
    (patch) => setDraft((current) => ({ ...current, details: { ...current.details, ...patch } })),
    [],
  );

  function closeToRecipe(id) {
    leaveGuard.allowLeave();
    navigation.popTo('Recipe', { id });
  }

  function saveDraft() {
    setHasTriedSaving(true);
    if (errorCount > 0) return;
    const { id, error } = onSave(fields);
    setSaveError(error);
    if (!error) closeToRecipe(id);
  }

  function discardAdaptation() {
    onDiscard();
    closeToRecipe(baseRecipe.id);
  }

  const footerError =
    hasTriedSaving && errorCount > 0
      ? t('editor.errorCount', { count: errorCount })
      : saveError && t(`saveErrors.${saveError}`);

  return (
    <Screen>
      <ScreenHeader isModal title={title} subtitle={subtitle}>
        <RecipePicture imageAsset={imageAsset} style={styles.picture} />
      </ScreenHeader>
      <ScrollColumn contentStyle={styles.content}>
        {draft.details && (
          <NameField
            name={draft.name}
            error={shownErrors.name}
            onChange={(name) => setDraft({ ...draft, name })}
          />
        )}
        <LineFields
          lines={draft.lines}
          originalLines={draft.details ? null : baseRecipe.ingredients}
          baseServings={baseServings}
          errors={shownErrors}
          onUpdate={updateLines}
        />
        <TasteControls
          draft={draft}
          editedRecipe={{ baseServings, ...fields }}
          baseRecipe={baseRecipe}
          onChange={setDraft}
        />
        <StepFields steps={draft.steps} errors={shownErrors} onUpdate={updateSteps} />
        {draft.details && (
          <DetailFields
            details={draft.details}
            prepError={shownErrors.prepMinutes}
            restError={shownErrors.restMinutes}
            onUpdate={updateDetails}
          />
        )}
      </ScrollColumn>
      <ScreenFooter>
        {footerError && (
          <View style={styles.footerError}>
            <FieldError message={footerError} />
          </View>
        )}
        {!draft.details && (
          <Button
            isLarge
            mode="outlined"
            color="error"
            label={t(onDiscard ? 'editor.discard' : 'editor.discardDraft')}
            style={styles.discardButton}
            onPress={() => (onDiscard ? setIsConfirmingDiscard(true) : navigation.goBack())}
          />
        )}
        <Button isLarge label={t('common.save')} style={styles.saveButton} onPress={saveDraft} />
      </ScreenFooter>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('editor.discardTitle')}
          text={t('editor.discardText')}
          confirmLabel={t('editor.discard')}
          onConfirm={discardAdaptation}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
      {leaveGuard.isAsking && (
        <UnsavedEditsDialog onLeave={leaveGuard.confirmLeave} onStay={leaveGuard.cancelLeave} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { width: 44, height: 44, marginHorizontal: 12, borderRadius: 10 },
  content: { gap: 16 },
  footerError: { width: '100%' },
  discardButton: { flexGrow: 1 },
  saveButton: { flexGrow: 3 },
});
