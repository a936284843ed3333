import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppDialog, DialogBody } from '../../components/AppDialog.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { formatNumber } from '../../i18n/numbers.js';

/** Says what a backup holds and asks before `onImport(restoreSkipped)`. */
export function ImportDialog({ preview, onImport, onDismiss }) {
  const { t, language } = useLocale();
  const [restoresSkipped, setRestoresSkipped] = useState(false);
  const { countsByKind, changeCount, deletionCount, skippedCount } = preview;
  const updateCount = changeCount - deletionCount;

  const actions = (
    <>
      <Button mode="outlined" label={t('common.cancel')} onPress={onDismiss} />
      <Button
        label={t('backup.confirmImport')}
        disabled={changeCount === 0 && !restoresSkipped}
        onPress={() => onImport(restoresSkipped)}
      />
    </>
  );
  return (
    <AppDialog title={t('backup.importTitle')} onDismiss={onDismiss} actions={actions}>
      <DialogBody>
        <View role="list">
          {Object.entries(countsByKind)
            .filter(([, count]) => count > 0)
            .map(([kind, count]) => (
              <View key={kind} accessible role="listitem" style={styles.countRow}>
                <AppText variant="bodyLarge" style={styles.kind}>
                  {t(`recordKinds.${kind}`)}
                </AppText>
                <AppText variant="titleSmall">{formatNumber(count, language)}</AppText>
              </View>
            ))}
        </View>
        {changeCount === 0 && <AppText>{t('backup.noChanges')}</AppText>}
        {updateCount > 0 && <AppText>{t('backup.changes', { count: updateCount })}</AppText>}
        {deletionCount > 0 && (
          <AppText color="error">{t('backup.deletions', { count: deletionCount })}</AppText>
        )}
        {skippedCount > 0 && (
          <View>
            <AppText>{t('backup.skipped', { count: skippedCount })}</AppText>
            <SwitchRow
              title={t('backup.restoreSkipped', { count: skippedCount })}
              isOn={restoresSkipped}
              style={styles.switchRow}
              onChange={setRestoresSkipped}
            />
          </View>
        )}
      </DialogBody>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  countRow: { flexDirection: 'row', justifyContent: 'space-between', gap: 12, paddingVertical: 2 },
  kind: { flex: 1 },
  switchRow: { paddingHorizontal: 0 },
});
