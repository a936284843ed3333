import { useLocale } from '../hooks/useLocale.js';
import { AppDialog, DialogBody } from './AppDialog.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';

/** Asks before a destructive action. */
export function ConfirmDialog({ title, text, confirmLabel, cancelLabel, onConfirm, onCancel }) {
  const { t } = useLocale();
  const actions = (
    <>
      <Button mode="outlined" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      <Button mode="destructive" label={confirmLabel} onPress={onConfirm} />
    </>
  );
  return (
    <AppDialog title={title} onDismiss={onCancel} actions={actions}>
      <DialogBody>
        <AppText variant="bodyLarge">{text}</AppText>
      </DialogBody>
    </AppDialog>
  );
}

export function UnsavedEditsDialog({ onLeave, onStay }) {
  const { t } = useLocale();
  return (
    <ConfirmDialog
      title={t('unsaved.title')}
      text={t('unsaved.text')}
      confirmLabel={t('unsaved.leave')}
      cancelLabel={t('unsaved.stay')}
      onConfirm={onLeave}
      onCancel={onStay}
    />
  );
}
