import { Platform } from 'react-native';

import { LiveText } from '../../components/AppText.js';
import { Notice } from '../../components/Notice.js';
import { RowGroup } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';

const DATE_LOCALES = { en: 'en-GB', tr: 'tr-TR' };
const DATE_FORMAT = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
};

/** While an erase is pending, confirming an account deletes its data, so that has its own notice. */
function selectNotice({ syncNotice, cloud }) {
  return syncNotice === 'account-changed' && cloud.pendingErase
    ? 'erase-account-changed'
    : syncNotice;
}

function SyncNotice() {
  const { t } = useLocale();
  const notice = useUserState(selectNotice);
  const hasPersonalCloud = useUserState((state) => state.hasPersonalCloud);
  const syncNow = useUserState((state) => state.syncNow);
  const confirmCloudAccount = useUserState((state) => state.confirmCloudAccount);
  if (!notice) return null;

  const retryAction = { label: t('common.retry'), onPress: () => syncNow() };
  const actionsByNotice = {
    unavailable: hasPersonalCloud ? [retryAction] : [],
    'erase-pending': [retryAction],
    'erase-account-changed': [
      { label: t('sync.eraseThisAccount'), onPress: () => confirmCloudAccount() },
    ],
    'account-changed': [{ label: t('sync.useThisAccount'), onPress: () => confirmCloudAccount() }],
  };
  return (
    <>
      <Notice tone="warning" text={t(`syncNotices.${notice}`)} actions={actionsByNotice[notice]} />
      {!hasPersonalCloud && <Notice text={t('sync.useBackupInstead')} />}
    </>
  );
}

export function SyncSection() {
  const { t, language } = useLocale();
  const isEnabled = useUserState((state) => state.settings.syncEnabled);
  const lastSyncAt = useUserState((state) => state.settings.lastSyncAt);
  const syncState = useUserState((state) => state.syncState);
  const setSyncEnabled = useUserState((state) => state.setSyncEnabled);

  const lastSyncText = lastSyncAt
    ? t('sync.lastSync', {
        time: new Date(lastSyncAt).toLocaleString(DATE_LOCALES[language], DATE_FORMAT),
      })
    : t('sync.neverSynced');
  return (
    <Section title={t('sync.title')}>
      <RowGroup>
        <SwitchRow
          icon="sync"
          title={t('sync.switch')}
          subtitle={t('sync.provider', { context: Platform.OS })}
          isOn={isEnabled}
          onChange={setSyncEnabled}
        />
      </RowGroup>
      <LiveText color="onSurfaceVariant">{`${t(`syncStates.${syncState}`)} · ${lastSyncText}`}</LiveText>
      <SyncNotice />
    </Section>
  );
}
