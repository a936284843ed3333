import { useKeepAwake } from 'expo-keep-awake';
import { useReducer } from 'react';

import { useForegroundEffect } from './useForegroundEffect.js';

/** Keeps the screen on. A new tag requests the lock again, since a hidden page loses it. */
export function useScreenAwake() {
  const [foregroundCount, countForeground] = useReducer((count) => count + 1, 0);
  useForegroundEffect(countForeground);
  useKeepAwake(`cook-mode-${foregroundCount}`, { suppressDeactivateWarnings: true });
}
