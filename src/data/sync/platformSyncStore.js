import { unavailableSyncStore } from './unavailableSyncStore.js';

export function createPlatformSyncStore() {
  return unavailableSyncStore;
}
