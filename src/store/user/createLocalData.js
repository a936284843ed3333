import { createRepository } from '../../data/storage/createRepository.js';
import { findLostNotes } from '../../domain/records/merge.js';
import { exceedsMaxCount } from '../../domain/records/recordMaps.js';

export const WRITE_RETRY_MS = 5_000;

/** In priority order: `storageProblem` is the first one that is active. */
const STORAGE_PROBLEMS = ['write-failed', 'storage-full', 'unreadable'];

/** Applies every change of user data to both `store` and `storage`, and reports failures. */
export function createLocalData({ store, storage, defaultUserData, createId, now }) {
  const activeProblems = new Set();
  let isStarted = false;
  let retryTimer = null;

  function getUserData() {
    const { records, lostNotes, settings, cloud } = store.getState();
    return { records, lostNotes, settings, cloud };
  }

  function setStorageProblem(problem, isActive) {
    if (isActive) activeProblems.add(problem);
    else activeProblems.delete(problem);
    const storageProblem = STORAGE_PROBLEMS.find((name) => activeProblems.has(name)) ?? null;
    if (storageProblem !== store.getState().storageProblem) store.setState({ storageProblem });
  }

  const repository = createRepository({
    storage,
    defaultUserData,
    getUserData,
    setUserData: store.setState,
    onUnreadable: () => setStorageProblem('unreadable', true),
    onFlush(hasSucceeded) {
      clearTimeout(retryTimer);
      if (!hasSucceeded && isStarted) {
        retryTimer = setTimeout(repository.flushWrites, WRITE_RETRY_MS);
      }
      setStorageProblem('write-failed', !hasSucceeded);
    },
    createId,
    now,
  });

  function commitChanges(changes, { checkCapacity = false } = {}) {
    const isQueued = repository.queueChanges({ ...getUserData(), ...changes }, { checkCapacity });
    if (isQueued) store.setState(changes);
    return isQueued;
  }

  return {
    getUserData,
    setStorageProblem,
    loadUserData: repository.loadUserData,
    flushWrites: repository.flushWrites,

    /** @returns `{ error: null }` or, changing nothing, `{ error: 'too-many' | 'storage-full' }`. */
    commitRecords(nextRecords, { checkCapacity = true } = {}) {
      const { records, lostNotes } = getUserData();
      if (nextRecords === records) return { error: null };
      if (exceedsMaxCount(records, nextRecords)) return { error: 'too-many' };

      const changes = { records: nextRecords };
      if (nextRecords.notes !== records.notes) {
        const newLostNotes = findLostNotes(records.notes, nextRecords.notes);
        if (Object.keys(newLostNotes).length > 0) {
          changes.lostNotes = { ...lostNotes, ...newLostNotes };
        }
      }
      return { error: commitChanges(changes, { checkCapacity }) ? null : 'storage-full' };
    },

    /** Applies partial `settings` and `cloud` atomically. Resolves after the write attempt. */
    updateDeviceState({ settings, cloud }) {
      const userData = getUserData();
      commitChanges({
        ...(settings && { settings: { ...userData.settings, ...settings } }),
        ...(cloud && { cloud: { ...userData.cloud, ...cloud } }),
      });
      return repository.flushWrites();
    },

    dismissLostNote(recipeId) {
      const { [recipeId]: dismissedText, ...lostNotes } = getUserData().lostNotes;
      commitChanges({ lostNotes });
    },

    eraseUserData(pendingErase) {
      const writePromise = repository.queueErase();
      activeProblems.clear();
      store.setState({
        ...defaultUserData,
        cloud: { ...defaultUserData.cloud, pendingErase },
        storageProblem: null,
      });
      return writePromise;
    },

    start() {
      isStarted = true;
      const unsubscribe = repository.watchStorage();
      repository.flushWrites();
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        unsubscribe();
      };
    },
  };
}
