import { randomUUID } from 'expo-crypto';
import { TurboModuleRegistry } from 'react-native';

import { createSyncStore } from './createSyncStore.js';
import { createDriveAdapter } from './driveAdapter.js';
import { unavailableSyncStore } from './unavailableSyncStore.js';

export function createPlatformSyncStore() {
  // Expo Go lacks the native module, and importing the package without it throws.
  if (!TurboModuleRegistry.get('RNGoogleSignin')) return unavailableSyncStore;
  const { GoogleSignin } = require('@react-native-google-signin/google-signin');
  return createSyncStore({ adapter: createDriveAdapter(GoogleSignin), createId: randomUUID });
}
