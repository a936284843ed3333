import { randomUUID } from 'expo-crypto';
import { TurboModuleRegistry } from 'react-native';

import { createSyncStore } from './createSyncStore.js';
import { createICloudAdapter } from './iCloudAdapter.js';
import { unavailableSyncStore } from './unavailableSyncStore.js';

export function createPlatformSyncStore() {
  // Expo Go lacks the native module.
  if (!TurboModuleRegistry.get('CloudStorageKVStore')) return unavailableSyncStore;
  return createSyncStore({ adapter: createICloudAdapter(), createId: randomUUID });
}
