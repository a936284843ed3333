import { useLayoutEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { createStore, useStore } from 'zustand';

import { ScopedStoreContext, useApp } from '../hooks/useApp.js';
import { useCachedTranslation } from '../hooks/useCachedTranslation.js';
import { LocaleContext } from '../hooks/useLocale.js';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { ThemeContext } from '../hooks/useTheme.js';
import { selectLanguage } from '../store/selectors.js';
import { THEMES } from '../theme.js';

/**
 * Provides user state, language and theme from a copy of the store that follows the original only
 * while `isActive`. A hidden screen therefore does no work, and catches up once when it is shown.
 * Scopes must not nest: a change in an outer provider re-renders the consumers of an inner one.
 */
export function StateScope({ isActive = true, children }) {
  const app = useApp();
  const [store] = useState(() => createStore(app.getState));

  useLayoutEffect(() => {
    if (!isActive) return undefined;
    const copyState = () => store.setState(app.getState(), true);
    copyState();
    return app.userStore.subscribe(copyState);
  }, [app, store, isActive]);

  const locale = useCachedTranslation(useStore(store, selectLanguage));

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
