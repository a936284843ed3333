import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const ThemeContext = createContext(null);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme, created once for each theme. */
export function createThemedStyles(createStyles) {
  const stylesByTheme = new WeakMap();
  return function useThemedStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme))
      stylesByTheme.set(theme, StyleSheet.create(createStyles(theme.colors)));
    return stylesByTheme.get(theme);
  };
}
