import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useStore } from 'zustand';

import { StateScope } from '../components/StateScope.js';
import { useApp } from '../hooks/useApp.js';
import { selectLanguage } from '../store/selectors.js';
import { AppServices } from './AppServices.js';
import { LINKING } from './linking.js';
import { formatPageTitle } from './pageTitle.js';
import { RootStack } from './RootStack.js';

// Screens paint their own background, so the navigators need not follow the theme.
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' },
};

export function Navigation() {
  const app = useApp();
  const language = useStore(app.userStore, selectLanguage);
  const formatTitle = (options, route) =>
    formatPageTitle(route, app.getState(), { t: app.i18n.getFixedT(language), language });
  return (
    <NavigationContainer
      linking={LINKING}
      theme={NAVIGATION_THEME}
      documentTitle={{ formatter: formatTitle }}
    >
      <RootStack />
      <StateScope>
        <AppServices />
      </StateScope>
    </NavigationContainer>
  );
}
