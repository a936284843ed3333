import { SyncError } from '../../data/sync/SyncError.js';
import { runSyncRound } from './runSyncRound.js';

export const SYNC_DEBOUNCE_MS = 5_000;
export const ROUND_TIMEOUT_MS = 30_000;

function getSyncState({ settings }, isRunning, failureReason) {
  if (!settings.syncEnabled) return 'off';
  if (isRunning) return 'syncing';
  return failureReason ? 'error' : 'idle';
}

function getSyncNotice({ settings, cloud }, failureReason) {
  if (cloud.pendingErase) {
    return failureReason === 'account-changed' ? failureReason : 'erase-pending';
  }
  if (!settings.syncEnabled) return cloud.wasErasedElsewhere ? 'erased-elsewhere' : null;
  // A full device is reported through `storageProblem`.
  return failureReason === 'storage-full' ? null : failureReason;
}

/** Schedules sync rounds, one at a time, and publishes `syncState` and `syncNotice`. */
export function createSyncEngine({ store, localData, syncStore, createId, now }) {
  let isStarted = false;
  let debounceTimer = null;
  let failureReason = null;
  /** Options of the round that runs next, or null. */
  let nextRequest = null;
  /** `{ controller, isCancelled, expire }` of the running round, or null. */
  let activeRound = null;
  /** Resolves when no round is running or requested. Null while idle. */
  let runPromise = null;

  function publishStatus() {
    const state = store.getState();
    const syncState = getSyncState(state, runPromise !== null, failureReason);
    const syncNotice = getSyncNotice(state, failureReason);
    if (syncState !== state.syncState || syncNotice !== state.syncNotice) {
      store.setState({ syncState, syncNotice });
    }
  }

  async function runWithTimeout(round, { isAccountConfirmed }) {
    const timeout = new Promise((_, reject) => {
      round.expire = () => {
        round.controller.abort();
        reject(new SyncError('unavailable', `The round exceeded ${ROUND_TIMEOUT_MS} ms`));
      };
    });
    const timer = setTimeout(round.expire, ROUND_TIMEOUT_MS);
    const { signal } = round.controller;
    try {
      await Promise.race([
        runSyncRound({ localData, syncStore, signal, now, isAccountConfirmed }),
        timeout,
      ]);
    } finally {
      clearTimeout(timer);
    }
  }

  async function handleFailure(error) {
    failureReason = error.name === 'SyncError' ? error.reason : 'unavailable';
    if (failureReason === 'storage-full') localData.setStorageProblem('storage-full', true);
    if (failureReason === 'erased-elsewhere') {
      await localData.updateDeviceState({
        settings: { syncEnabled: false },
        cloud: { markers: null, wasErasedElsewhere: true },
      });
    }
  }

  async function runRequest(request) {
    const round = { controller: new AbortController(), isCancelled: false, expire: null };
    activeRound = round;
    try {
      // The consent screen waits for the user, so the timeout does not cover it.
      if (request.needsAuthorization) await syncStore.authorize();
      if (round.isCancelled) return;
      await runWithTimeout(round, request);
      if (round.isCancelled) return;
      failureReason = null;
      localData.setStorageProblem('storage-full', false);
    } catch (error) {
      if (!round.isCancelled) await handleFailure(error);
    } finally {
      activeRound = null;
    }
  }

  async function drainRequests() {
    while (nextRequest) {
      const request = nextRequest;
      nextRequest = null;
      await runRequest(request);
    }
    runPromise = null;
    publishStatus();
  }

  /** Resolves when the engine is idle again. Never rejects. */
  async function requestRound(options = {}) {
    clearTimeout(debounceTimer);
    const { settings, cloud } = localData.getUserData();
    if (settings.syncEnabled || cloud.pendingErase) {
      nextRequest = { ...nextRequest, ...options };
      runPromise ??= drainRequests();
    }
    publishStatus();
    await runPromise;
  }

  /** The request in flight is still awaited, so that it cannot complete after a later erase. */
  function cancelRounds() {
    clearTimeout(debounceTimer);
    nextRequest = null;
    failureReason = null;
    if (activeRound) {
      activeRound.isCancelled = true;
      activeRound.controller.abort();
    }
  }

  function handleCloudChange({ isCloudFull }) {
    if (isCloudFull) {
      // A round would only succeed against the local cache and hide the rejected upload.
      cancelRounds();
      failureReason = 'cloud-full';
      publishStatus();
    } else {
      requestRound();
    }
  }

  publishStatus();
  store.subscribe(publishStatus);

  return {
    syncNow: () => requestRound(),

    scheduleSync() {
      clearTimeout(debounceTimer);
      if (isStarted && localData.getUserData().settings.syncEnabled) {
        debounceTimer = setTimeout(() => requestRound(), SYNC_DEBOUNCE_MS);
      }
    },

    async setSyncEnabled(syncEnabled) {
      if (syncEnabled === localData.getUserData().settings.syncEnabled) return;
      cancelRounds();
      const writePromise = localData.updateDeviceState({
        settings: { syncEnabled },
        cloud: { markers: null, wasErasedElsewhere: false },
      });
      if (syncEnabled) await requestRound({ needsAuthorization: true });
      await writePromise;
    },

    async confirmCloudAccount() {
      if (failureReason === 'account-changed') await requestRound({ isAccountConfirmed: true });
    },

    /** Resolves when the local erase is stored. The cloud erase continues in the background. */
    eraseData() {
      cancelRounds();
      const { settings, cloud } = localData.getUserData();
      let { pendingErase } = cloud;
      if (settings.syncEnabled && syncStore.hasPersonalCloud) {
        const homes = cloud.markers?.homes ?? pendingErase?.homes ?? [];
        pendingErase = { markerId: createId(), homes };
      }
      const writePromise = localData.eraseUserData(pendingErase);
      requestRound();
      return writePromise;
    },

    start() {
      isStarted = true;
      const unsubscribe = syncStore.subscribe(handleCloudChange);
      requestRound();
      return () => {
        isStarted = false;
        unsubscribe();
        cancelRounds();
        activeRound?.expire?.();
      };
    },
  };
}
