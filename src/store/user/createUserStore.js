import { createStore } from 'zustand/vanilla';

import { parseBackup, serialiseBackup } from '../../data/backup/backupFormat.js';
import { applyDeletions, applySaves } from '../../domain/records/edit.js';
import { restoreRecords, summariseImport } from '../../domain/records/importRecords.js';
import { mergeRecords } from '../../domain/records/merge.js';
import { createDefaultUserData, parsePreferences } from '../../domain/records/userData.js';
import { createLocalData } from './createLocalData.js';
import { createSyncEngine } from './createSyncEngine.js';

/**
 * Resolves to the zustand store of the user's records and settings, loaded from `storage`.
 * Storage failures are reported in `storageProblem`, never by rejecting.
 */
export async function createUserStore({
  storage,
  syncStore,
  deviceLanguage,
  createId,
  now = Date.now,
}) {
  const defaultUserData = createDefaultUserData(deviceLanguage);
  const store = createStore(() => ({
    ...defaultUserData,
    syncState: 'off',
    syncNotice: null,
    hasPersonalCloud: syncStore.hasPersonalCloud,
    storageProblem: null,
  }));
  const localData = createLocalData({ store, storage, defaultUserData, createId, now });
  await localData.loadUserData();
  const syncEngine = createSyncEngine({ store, localData, syncStore, createId, now });

  const getRecords = () => store.getState().records;
  const createEditContext = () => ({ nowMs: now(), createId });

  /** `nextRecords` is null if an edited record failed its schema. */
  function commitEdit(nextRecords, options) {
    if (nextRecords === null) return { error: 'invalid' };
    const result = localData.commitRecords(nextRecords, options);
    if (!result.error) syncEngine.scheduleSync();
    return result;
  }

  store.setState({
    saveRecords: (kind, fieldsList) =>
      commitEdit(applySaves(getRecords(), kind, fieldsList, createEditContext())),

    deleteRecords(kind, keys) {
      const nextRecords = applyDeletions(getRecords(), kind, keys, createEditContext());
      // Deleting is how the user frees space, so it is never refused.
      return commitEdit(nextRecords, { checkCapacity: false });
    },

    updateSettings(preferences) {
      localData.updateDeviceState({ settings: parsePreferences(preferences) });
    },

    dismissLostNote: localData.dismissLostNote,
    retryWrites: localData.flushWrites,
    dismissStorageProblem: () =>
      localData.setStorageProblem(store.getState().storageProblem, false),

    setSyncEnabled: syncEngine.setSyncEnabled,
    syncNow: syncEngine.syncNow,
    confirmCloudAccount: syncEngine.confirmCloudAccount,
    eraseData: syncEngine.eraseData,

    async handleForeground() {
      await Promise.all([localData.flushWrites(), syncEngine.syncNow()]);
    },

    exportBackup: () => serialiseBackup(getRecords(), now()),

    previewBackup(text) {
      const { error, records } = parseBackup(text);
      if (error) return { error };
      return { error: null, records, ...summariseImport(getRecords(), records) };
    },

    // Compares again, because a sync round may have changed the records since the preview.
    importBackup: (preview, { restoreSkipped = false } = {}) =>
      commitEdit(
        restoreSkipped
          ? restoreRecords(getRecords(), preview.records, createEditContext())
          : mergeRecords(getRecords(), preview.records),
      ),

    /** Starts the launch sync, the subscriptions and the timers. Returns the stop function. */
    start() {
      const stopLocalData = localData.start();
      const stopSyncEngine = syncEngine.start();
      return () => {
        stopSyncEngine();
        stopLocalData();
      };
    },
  });
  return store;
}
