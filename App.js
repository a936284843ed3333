import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { StateScope } from './src/components/StateScope.js';
import { AppContext } from './src/hooks/useApp.js';
import { Navigation } from './src/navigation/Navigation.js';
import { createApp } from './src/store/createApp.js';

export function App({ storage, syncStore, backupFiles, catalogue }) {
  const [app, setApp] = useState(null);

  useEffect(() => {
    const deviceLanguage = getLocales()[0].languageCode;
    createApp({
      storage,
      syncStore,
      backupFiles,
      catalogue,
      deviceLanguage,
      createId: randomUUID,
    }).then(setApp);
  }, [storage, syncStore, backupFiles, catalogue]);

  // The splash screen stays until the first view renders, so no default theme or language flashes.
  if (!app) return null;

  return (
    <AppContext value={app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StateScope isActive>
          <Navigation />
        </StateScope>
      </SafeAreaProvider>
    </AppContext>
  );
}
