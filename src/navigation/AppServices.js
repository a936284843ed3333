import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { MessageBar } from '../components/MessageBar.js';
import { useApp } from '../hooks/useApp.js';
import { useForegroundEffect } from '../hooks/useForegroundEffect.js';
import { useSystemAppearance } from '../hooks/useSystemAppearance';
import { useTheme } from '../hooks/useTheme.js';
import { useTimerAlarms } from '../hooks/useTimerAlarms.js';

/** What runs whichever screen is open. */
export function AppServices() {
  const { userStore, backupFiles } = useApp();
  const { start: startUserStore, handleForeground } = userStore.getState();

  useEffect(() => startUserStore(), [startUserStore]);
  useEffect(() => backupFiles.clearCache(), [backupFiles]);
  useForegroundEffect(handleForeground);
  useSystemAppearance();
  useTimerAlarms();

  return (
    <>
      <StatusBar style={useTheme().dark ? 'light' : 'dark'} />
      <MessageBar />
    </>
  );
}
