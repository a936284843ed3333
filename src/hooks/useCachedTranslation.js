import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from './useApp.js';

const textCaches = { en: new Map(), tr: new Map() };

/** Returns `{ t, language }`. Rows ask for the same few texts, and i18next resolves each afresh. */
export function useCachedTranslation(language) {
  const { t } = useTranslation(undefined, { i18n: useApp().i18n, lng: language });
  return useMemo(() => {
    const cache = textCaches[language];
    function translateText(key, values = {}) {
      // Only a count is cached; other values can be the user's own, unbounded text.
      if (Object.keys(values).some((name) => name !== 'count')) return t(key, values);
      const cacheKey = `${key}:${values.count}`;
      if (!cache.has(cacheKey)) cache.set(cacheKey, t(key, values));
      return cache.get(cacheKey);
    }
    return { t: translateText, language };
  }, [t, language]);
}
