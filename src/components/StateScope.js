import { useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { createStore, useStore } from 'zustand';

import { ScopedStoreContext, useApp } from '../hooks/useApp.js';
import { LocaleContext } from '../hooks/useLocale.js';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { ThemeContext } from '../hooks/useTheme.js';
import { selectLanguage } from '../store/selectors.js';
import { THEMES } from '../theme.js';

/**
 * Provides user state, language and theme from a copy of the store that follows the original only
 * while `isActive`. A hidden screen therefore does no work, and catches up once when it is shown.
 */
export function StateScope({ isActive, children }) {
  const app = useApp();
  const [store] = useState(() => createStore(app.getState));

  useLayoutEffect(() => {
    if (!isActive) return undefined;
    const copyState = () => store.setState(app.getState(), true);
    copyState();
    return app.userStore.subscribe(copyState);
  }, [app, store, isActive]);

  const language = useStore(store, selectLanguage);
  const { t } = useTranslation(undefined, { i18n: app.i18n, lng: language });
  const locale = useMemo(() => ({ t, language }), [t, language]);

  const appearance = useStore(store, (state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(
    () => ({ ...theme, animation: { scale: isMotionReduced ? 0 : 1 } }),
    [theme, isMotionReduced],
  );

  return (
    <ScopedStoreContext value={store}>
      <LocaleContext value={locale}>
        <ThemeContext value={theme}>
          <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>
        </ThemeContext>
      </LocaleContext>
    </ScopedStoreContext>
  );
}
