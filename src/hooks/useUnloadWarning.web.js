import { useEffect } from 'react';

/** Makes the browser ask before it reloads or closes the page while `hasUnsavedEdits`. */
export function useUnloadWarning(hasUnsavedEdits) {
  useEffect(() => {
    if (!hasUnsavedEdits) return undefined;
    const requestConfirmation = (event) => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [hasUnsavedEdits]);
}
