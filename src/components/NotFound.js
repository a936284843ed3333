import { useNavigation } from '@react-navigation/native';

import { useLocale } from '../hooks/useLocale.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';
import { Screen, ScrollColumn } from './Screen.js';
import { ScreenHeader } from './ScreenHeader.js';

export function NotFound() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <ScrollColumn>
        <EmptyState icon="search" title={t('notFound.title')} text={t('notFound.text')}>
          <Button
            label={t('common.backToDiscover')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true })}
          />
        </EmptyState>
      </ScrollColumn>
    </Screen>
  );
}
