import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

import { useUserState } from './useApp.js';
import { useTheme } from './useTheme.js';

/** Makes the keyboard, the system bars and the window behind the app follow the chosen theme. */
export function useSystemAppearance() {
  const appearance = useUserState((state) => state.settings.appearance);
  const { background } = useTheme().colors;

  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    setBackgroundColorAsync(background);
  }, [background]);
}
