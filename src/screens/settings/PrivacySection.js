import { useState } from 'react';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { Section } from '../../components/Section.js';
import { useActions, useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';

const PARAGRAPH_KEYS = ['device', 'sync', 'google', 'sharing', 'loss'];

function EraseButton() {
  const { t } = useLocale();
  const { eraseData } = useActions();
  const isSyncEnabled = useUserState((state) => state.settings.syncEnabled);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmErase() {
    setIsConfirming(false);
    eraseData();
  }

  return (
    <>
      <Button
        isLarge
        mode="outlined"
        icon="delete"
        color="error"
        label={t('erase.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('erase.title')}
          text={[
            t('erase.text'),
            t(isSyncEnabled ? 'erase.withSync' : 'erase.withoutSync'),
            t('common.cannotUndo'),
          ].join(' ')}
          confirmLabel={t('erase.confirm')}
          onConfirm={confirmErase}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function PrivacySection() {
  const { t } = useLocale();
  return (
    <>
      <Section title={t('privacy.title')}>
        {PARAGRAPH_KEYS.map((key) => (
          <AppText key={key}>{t(`privacy.${key}`)}</AppText>
        ))}
        <EraseButton />
      </Section>
      <Section title={t('about.title')}>
        <AppText color="onSurfaceVariant">{t('about.text')}</AppText>
      </Section>
    </>
  );
}
