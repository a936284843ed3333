import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Deferred } from '../../components/Deferred.js';
import { Icon } from '../../components/Icon.js';
import { Chevron, Row, RowGroup } from '../../components/Row.js';
import { ReadableColumn, Screen, ScrollColumn } from '../../components/Screen.js';
import { TabHeader } from '../../components/ScreenHeader.js';
import { Section } from '../../components/Section.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { UnitSwitch } from '../../components/UnitSwitch.js';
import { APPEARANCES, LANGUAGES } from '../../constants/vocabulary.js';
import { useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectAvoidedFlags, selectAvoidedIngredientIds } from '../../store/selectors.js';
import { BackupSection } from './BackupSection.js';
import { PrivacySection } from './PrivacySection.js';
import { SyncSection } from './SyncSection.js';

function ChoiceSetting({ name, values }) {
  const { t } = useLocale();
  const selectedValue = useUserState((state) => state.settings[name]);
  const updateSettings = useUserState((state) => state.updateSettings);
  const title = t(`settings.${name}`);
  return (
    <Section title={title}>
      <SegmentedControl
        isFullWidth
        label={title}
        values={values}
        selectedValue={selectedValue}
        getLabel={(value) => t(`settingValues.${value}`)}
        onChange={(value) => updateSettings({ [name]: value })}
      />
    </Section>
  );
}

function AvoidLink() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const count = useUserState(
    (state) => selectAvoidedFlags(state).size + selectAvoidedIngredientIds(state).size,
  );
  return (
    <RowGroup>
      <Row
        isInset
        isHighlighted
        leading={<Icon name="avoid" color="primary" />}
        title={t('avoid.title')}
        subtitle={count > 0 ? t('avoid.count', { count }) : t('avoid.summary')}
        trailing={<Chevron />}
        onPress={() => navigation.navigate('Avoid')}
      />
    </RowGroup>
  );
}

export function SettingsScreen() {
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  const { t } = useLocale();
  return (
    <Screen isTab>
      <ReadableColumn>
        <TabHeader title={t('tabs.Settings')} />
        <ScrollColumn ref={scrollRef} contentStyle={styles.content}>
          <AvoidLink />
          <ChoiceSetting name="appearance" values={APPEARANCES} />
          <Section title={t('settings.units')}>
            <UnitSwitch isFullWidth />
          </Section>
          <ChoiceSetting name="language" values={LANGUAGES} />
          <SyncSection />
          <BackupSection />
          <Deferred>
            <PrivacySection />
          </Deferred>
        </ScrollColumn>
      </ReadableColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0 } });
