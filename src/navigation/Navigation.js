import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';

import { MessageBar } from '../components/MessageBar.js';
import { useApp, useUserState } from '../hooks/useApp.js';
import { useForegroundEffect } from '../hooks/useForegroundEffect.js';
import { useLocale } from '../hooks/useLocale.js';
import { useSystemAppearance } from '../hooks/useSystemAppearance';
import { useTheme } from '../hooks/useTheme.js';
import { useTimerAlarms } from '../hooks/useTimerAlarms.js';
import { LINKING } from './linking.js';
import { formatPageTitle } from './pageTitle.js';
import { RootStack } from './RootStack.js';

/** The screens, and what runs whichever screen is open. */
export function Navigation() {
  const app = useApp();
  const locale = useLocale();
  const { dark, colors } = useTheme();
  const startUserStore = useUserState((state) => state.start);

  useEffect(() => startUserStore(), [startUserStore]);
  useForegroundEffect(useUserState((state) => state.handleForeground));
  useSystemAppearance();
  useTimerAlarms();

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
    }),
    [dark, colors],
  );
  return (
    <NavigationContainer
      linking={LINKING}
      theme={navigationTheme}
      documentTitle={{
        formatter: (options, route) => formatPageTitle(route, app.getState(), locale),
      }}
    >
      <StatusBar style={dark ? 'light' : 'dark'} />
      <RootStack />
      <MessageBar />
    </NavigationContainer>
  );
}
