import { StyleSheet } from 'react-native';

import { useUserState } from '../hooks/useApp.js';
import { useLocale } from '../hooks/useLocale.js';
import { Notice } from './Notice.js';

export function StorageNotice() {
  const { t } = useLocale();
  const problem = useUserState((state) => state.storageProblem);
  const retryWrites = useUserState((state) => state.retryWrites);
  const dismissProblem = useUserState((state) => state.dismissStorageProblem);
  if (!problem) return null;

  const action =
    problem === 'write-failed'
      ? { label: t('common.retry'), onPress: () => retryWrites() }
      : { label: t('common.dismiss'), onPress: () => dismissProblem() };
  return (
    <Notice
      tone="warning"
      text={t(`storageProblems.${problem}`)}
      actions={[action]}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { margin: 8 } });
