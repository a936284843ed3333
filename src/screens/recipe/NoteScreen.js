import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ConfirmDialog, UnsavedEditsDialog } from '../../components/ConfirmDialog.js';
import { NotFound } from '../../components/NotFound.js';
import { Notice } from '../../components/Notice.js';
import { Screen, ScreenFooter, ScrollColumn } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { TextField } from '../../components/TextField.js';
import { MAX_NOTE_LENGTH } from '../../constants/limits.js';
import { validateText } from '../../domain/draft.js';
import { useActions, useUserState } from '../../hooks/useApp.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useLocale } from '../../hooks/useLocale.js';
import { formatNumber } from '../../i18n/numbers.js';
import { selectLiveRecord, selectRecipe } from '../../store/selectors.js';

/** With `restoresLostNote`, the text lost in a sync starts below the current note. */
function NoteEditor({ recipe, restoresLostNote }) {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const { saveNote } = useActions();
  const savedText = useUserState(
    (state) => selectLiveRecord(state, 'notes', recipe.id)?.text ?? '',
  );
  const lostText = useUserState((state) => restoresLostNote && state.lostNotes[recipe.id]);
  const dismissLostNote = useUserState((state) => state.dismissLostNote);
  const [text, setText] = useState([savedText, lostText].filter(Boolean).join('\n\n'));
  const [seenText, setSeenText] = useState(savedText);
  const [saveError, setSaveError] = useState(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const leaveGuard = useLeaveGuard(text.trim() !== savedText);

  const isTooLong = validateText(text, MAX_NOTE_LENGTH) === 'tooLong';
  const maxLengthText = formatNumber(MAX_NOTE_LENGTH, language);

  const wasChangedElsewhere = savedText !== seenText && !text.includes(savedText);

  function keepBothTexts() {
    setText(`${text}\n\n${savedText}`);
    setSeenText(savedText);
  }

  function saveAndClose(newText) {
    const { error } = saveNote(recipe.id, newText);
    setSaveError(error);
    if (error) return;
    if (lostText) dismissLostNote(recipe.id);
    leaveGuard.allowLeave();
    navigation.popTo('Recipe', { id: recipe.id });
  }

  return (
    <Screen>
      <ScreenHeader isModal title={t('note.editTitle')} subtitle={recipe.name[language]} />
      <ScrollColumn contentStyle={styles.content}>
        {wasChangedElsewhere && (
          <Notice
            tone="warning"
            icon="sync"
            text={`${t('note.changedElsewhere')}\n\n${savedText}`}
            actions={[{ label: t('note.keepBoth'), onPress: keepBothTexts }]}
          />
        )}
        <TextField
          multiline
          autoFocus
          label={t('note.title')}
          placeholder={t('note.placeholder')}
          value={text}
          error={
            isTooLong
              ? t('note.tooLong', { max: maxLengthText })
              : saveError && t(`saveErrors.${saveError}`)
          }
          inputStyle={styles.input}
          onChangeText={setText}
        />
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.counter}>
          {`${formatNumber(text.trim().length, language)} / ${maxLengthText}`}
        </AppText>
      </ScrollColumn>
      <ScreenFooter>
        {savedText !== '' && (
          <Button
            isLarge
            mode="outlined"
            color="error"
            label={t('note.delete')}
            style={styles.button}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
        <Button
          isLarge
          label={t('common.save')}
          disabled={isTooLong}
          style={styles.button}
          onPress={() => saveAndClose(text.trim())}
        />
      </ScreenFooter>
      {isConfirmingDelete && (
        <ConfirmDialog
          title={t('note.deleteTitle')}
          text={t('common.cannotUndo')}
          confirmLabel={t('common.delete')}
          onConfirm={() => saveAndClose('')}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
      {leaveGuard.isAsking && (
        <UnsavedEditsDialog onLeave={leaveGuard.confirmLeave} onStay={leaveGuard.cancelLeave} />
      )}
    </Screen>
  );
}

export function NoteScreen({ route }) {
  const recipe = useUserState((state) => selectRecipe(state, route.params.id));
  return recipe ? (
    <NoteEditor key={recipe.id} recipe={recipe} restoresLostNote={route.params.restore} />
  ) : (
    <NotFound />
  );
}

const styles = StyleSheet.create({
  content: { gap: 6 },
  input: { minHeight: 150 },
  counter: { alignSelf: 'flex-end' },
  button: { flexGrow: 1 },
});
