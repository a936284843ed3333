import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';

import { Button } from '../components/Button.js';
import { EmptyState } from '../components/EmptyState.js';
import { Screen, ScrollColumn } from '../components/Screen.js';
import { StateScope } from '../components/StateScope.js';
import { useLocale } from '../hooks/useLocale.js';
import { ScreenFrame } from './ScreenFrame';

function CrashScreen({ resetErrorBoundary }) {
  const { t } = useLocale();
  const navigation = useNavigation();

  function returnToDiscover() {
    navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true });
    resetErrorBoundary();
  }

  return (
    <Screen>
      <ScrollColumn>
        <EmptyState icon="alert" title={t('crash.title')} text={t('crash.text')}>
          <Button label={t('common.backToDiscover')} onPress={returnToDiscover} />
          <Button mode="text" label={t('common.retry')} onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScrollColumn>
    </Screen>
  );
}

/** Wraps every screen: it pauses while hidden, and a crash stays inside it. */
export function ScreenLayout({ route, children }) {
  const isFocused = useIsFocused();
  return (
    <ScreenFrame route={route}>
      <StateScope isActive={isFocused}>
        <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
      </StateScope>
    </ScreenFrame>
  );
}
