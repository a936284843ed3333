import { createContext, useContext, useMemo } from 'react';

import { selectUnit } from '../store/selectors.js';
import { useUserState } from './useApp.js';

export const LocaleContext = createContext(null);

/** Returns `{ t, language }`. Rows read this context because `useTranslation` is slow to mount. */
export function useLocale() {
  return useContext(LocaleContext);
}

/** Returns the `format` parameter of the domain's text functions. */
export function useFormat() {
  const locale = useLocale();
  const unit = useUserState(selectUnit);
  return useMemo(() => ({ ...locale, unit }), [locale, unit]);
}
