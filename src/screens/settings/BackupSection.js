import { useState } from 'react';

import { Icon } from '../../components/Icon.js';
import { Notice } from '../../components/Notice.js';
import { Row, RowGroup } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { useApp, useViewState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { ImportDialog } from './ImportDialog.js';

export function BackupSection() {
  const { t } = useLocale();
  const { userStore, backupFiles } = useApp();
  const { exportBackup, previewBackup, importBackup } = userStore.getState();
  const showMessage = useViewState((view) => view.showMessage);
  const [preview, setPreview] = useState(null);
  const [errorKey, setErrorKey] = useState(null);

  async function exportFile() {
    setErrorKey(null);
    try {
      await backupFiles.share(exportBackup());
    } catch {
      setErrorKey('backup.exportFailed');
    }
  }

  async function pickFile() {
    setErrorKey(null);
    try {
      const file = await backupFiles.pick();
      if (!file) return;
      const result = file.error ? file : previewBackup(file.text);
      if (result.error) setErrorKey(`backupErrors.${result.error}`);
      else setPreview(result);
    } catch {
      setErrorKey('backup.readFailed');
    }
  }

  function importFile(restoreSkipped) {
    const { error } = importBackup(preview, { restoreSkipped });
    setPreview(null);
    if (error) setErrorKey(`saveErrors.${error}`);
    else showMessage({ textKey: 'backup.imported' });
  }

  return (
    <Section title={t('backup.title')}>
      {errorKey && <Notice tone="warning" text={t(errorKey)} />}
      <RowGroup>
        <Row
          isInset
          leading={<Icon name="export" color="primary" />}
          title={t('backup.export')}
          subtitle={t('backup.exportHint')}
          onPress={exportFile}
        />
        <Row
          isInset
          leading={<Icon name="import" color="primary" />}
          title={t('backup.import')}
          subtitle={t('backup.importHint')}
          onPress={pickFile}
        />
      </RowGroup>
      {preview && (
        <ImportDialog preview={preview} onImport={importFile} onDismiss={() => setPreview(null)} />
      )}
    </Section>
  );
}
