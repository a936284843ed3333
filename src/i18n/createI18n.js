import { createInstance } from 'i18next';

import en from './en.json';
import tr from './tr.json';

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    resources: { en: { translation: en }, tr: { translation: tr } },
    lng: 'en',
    initAsync: false,
    // Strings are rendered as text, never as HTML, so escaping would corrupt user input.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
