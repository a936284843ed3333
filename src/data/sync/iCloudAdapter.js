import {
  CloudKVChangeReason,
  CloudKVStorage,
  CloudStorage,
  CloudStorageErrorCode,
  CloudStorageProvider,
} from 'react-native-cloud-storage';

import { compressText, decompressText } from './compression.js';
import { SyncError } from './SyncError.js';

/** Cloud adapter over iCloud key-value storage. */
export function createICloudAdapter() {
  const cloudStorage = new CloudStorage(CloudStorageProvider.ICloud);
  const keyValueStorage = new CloudKVStorage(CloudStorageProvider.ICloud);

  // Key-value calls succeed on the local cache even when no account is signed in.
  async function assertSignedIn() {
    if (!(await cloudStorage.isCloudAvailable())) {
      throw new SyncError('unavailable', 'No iCloud account is signed in');
    }
  }

  return {
    authorize: assertSignedIn,

    async list() {
      await assertSignedIn();
      if (!(await keyValueStorage.sync())) {
        throw new SyncError('unavailable', 'NSUbiquitousKeyValueStore.synchronize returned false');
      }
      return keyValueStorage.getAllKeys();
    },

    async read(name) {
      const value = await keyValueStorage.getItem(name);
      return typeof value === 'string' ? decompressText(value) : null;
    },

    async create(name, text) {
      await assertSignedIn();
      try {
        await keyValueStorage.setItem(name, compressText(text));
      } catch (error) {
        if (error.code !== CloudStorageErrorCode.KV_QUOTA_EXCEEDED) throw error;
        throw new SyncError('cloud-full', `Entry ${name} exceeds the iCloud key-value quota`);
      }
    },

    async delete(name) {
      await assertSignedIn();
      await keyValueStorage.removeItem(name);
    },

    subscribe(listener) {
      const handleChange = ({ reason }) =>
        listener({ isCloudFull: reason === CloudKVChangeReason.QuotaViolation });
      keyValueStorage.subscribeToExternalChanges(handleChange);
      return () => keyValueStorage.unsubscribeFromExternalChanges(handleChange);
    },
  };
}
