import { useLayoutEffect } from 'react';

import { useLocale } from './useLocale.js';
import { useTheme } from './useTheme.js';

/** Makes the page and the browser's own controls follow the chosen theme and language. */
export function useSystemAppearance() {
  const { language } = useLocale();
  const { dark, colors } = useTheme();

  useLayoutEffect(() => {
    const page = document.documentElement;
    page.lang = language;
    page.style.colorScheme = dark ? 'dark' : 'light';
    page.style.backgroundColor = colors.background;
    document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.background);
  }, [language, dark, colors]);
}
