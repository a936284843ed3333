import { countUtf8Bytes, exceedsCapacity } from './capacity.js';
import { findChangedKeys, KEY_PREFIX, PARTITIONS, SETTINGS_KEY } from './partitions.js';
import { readStoredValues } from './readStoredValues.js';
import { createQuarantineKey, parseValue, serialiseValue } from './storedValue.js';

/**
 * Keeps `storage` equal to the user data that `getUserData` returns.
 * @param setUserData Receives the user data after stored data has been merged into it.
 * @param onUnreadable Called when a value is corrupt or cannot be read at launch.
 * @param onFlush Called after every flush with whether all writes succeeded.
 */
export function createRepository({
  storage,
  defaultUserData,
  getUserData,
  setUserData,
  onUnreadable,
  onFlush,
  createId,
  now,
}) {
  /** `{ text, data }` of each key at its latest read or write. */
  const knownValues = new Map();
  /** Size of each key once the queued writes are done. */
  const byteCounts = new Map();
  /** Corrupt text by key, to be quarantined before that key is written. */
  const corruptTexts = new Map();
  const dirtyKeys = new Set();
  const obsoleteKeys = new Set();
  let generation = null;
  let isEraseQueued = false;
  let queue = Promise.resolve();

  function createValue(key, userData) {
    const data = PARTITIONS.get(key).selectData(userData);
    return { data, text: serialiseValue(data, generation) };
  }

  function startGeneration(nextGeneration) {
    generation = nextGeneration;
    knownValues.clear();
    byteCounts.clear();
    corruptTexts.clear();
  }

  function mergeValue({ key, text, data, isIntact, generation: storedGeneration }) {
    generation ??= storedGeneration ?? 0;
    if (storedGeneration !== null && storedGeneration < generation) {
      // Left over from an interrupted erase.
      knownValues.set(key, { text, data: null });
      dirtyKeys.add(key);
      return;
    }
    if (storedGeneration !== null && storedGeneration > generation) {
      // Another browser tab has erased the data.
      startGeneration(storedGeneration);
      setUserData(defaultUserData);
    }

    const partition = PARTITIONS.get(key);
    const baseData = knownValues.get(key)?.data ?? partition.selectData(defaultUserData);
    knownValues.set(key, { text, data });
    byteCounts.set(key, countUtf8Bytes(text ?? ''));
    setUserData(partition.mergeData(getUserData(), data, baseData));
    if (!isIntact) {
      corruptTexts.set(key, text);
      dirtyKeys.add(key);
      onUnreadable();
    }
  }

  function getKnownText(key) {
    return knownValues.get(key)?.text ?? null;
  }

  async function refreshKey(key) {
    const text = await storage.getItem(key);
    if (isEraseQueued) return;
    if (generation === null || text !== getKnownText(key)) {
      mergeValue({ key, text, ...parseValue(key, text) });
    }
  }

  async function quarantineKey(key) {
    const text = corruptTexts.get(key);
    const targetKey = createQuarantineKey(key, generation, createId());
    await storage.setItem(targetKey, text);
    if (corruptTexts.delete(key)) byteCounts.set(targetKey, countUtf8Bytes(text));
  }

  async function writeKey(key) {
    if (generation === null) await refreshKey(SETTINGS_KEY);
    // Reading first protects a value that another tab wrote or that failed to load at launch.
    await refreshKey(key);
    if (corruptTexts.has(key)) await quarantineKey(key);
    // The erase must be the first write of its generation.
    if (isEraseQueued) {
      dirtyKeys.add(key);
      return;
    }

    const value = createValue(key, getUserData());
    if (value.text === getKnownText(key)) return;
    byteCounts.set(key, countUtf8Bytes(value.text ?? ''));
    await (value.text === null ? storage.removeItem(key) : storage.setItem(key, value.text));
    if (!isEraseQueued) knownValues.set(key, value);
  }

  async function writeErase() {
    const value = createValue(SETTINGS_KEY, getUserData());
    try {
      await storage.setItem(SETTINGS_KEY, value.text);
      knownValues.set(SETTINGS_KEY, value);
    } finally {
      // Also after a failed write: on a full disk, removal frees the space for the retry.
      for (const key of await storage.getAllKeys()) {
        if (key.startsWith(KEY_PREFIX) && key !== SETTINGS_KEY) await storage.removeItem(key);
      }
    }
  }

  /** Resolves to whether every dirty key was written. One failing key does not block the rest. */
  async function writeChanges() {
    while (isEraseQueued) {
      const erasedGeneration = generation;
      await writeErase();
      isEraseQueued = generation !== erasedGeneration;
    }
    let hasSucceeded = true;
    for (const key of PARTITIONS.keys()) {
      if (!dirtyKeys.has(key)) continue;
      dirtyKeys.delete(key);
      try {
        await writeKey(key);
      } catch {
        dirtyKeys.add(key);
        hasSucceeded = false;
      }
    }
    for (const key of obsoleteKeys) await storage.removeItem(key);
    obsoleteKeys.clear();
    return hasSucceeded;
  }

  /** Resolves when every change queued so far has been attempted. Never rejects. */
  function flushWrites() {
    queue = queue.then(writeChanges).then(onFlush, () => onFlush(false));
    return queue;
  }

  return {
    flushWrites,

    async loadUserData() {
      const stored = await readStoredValues(storage);
      generation = stored.generation;
      for (const value of stored.values) {
        if (PARTITIONS.has(value.key)) {
          if (value.text !== null) mergeValue(value);
        } else if (value.generation < generation) {
          obsoleteKeys.add(value.key);
        } else {
          byteCounts.set(value.key, countUtf8Bytes(value.text));
        }
      }
      if (stored.hasReadFailure) onUnreadable();
      flushWrites();
    },

    /** Returns false, queuing nothing, if `checkCapacity` is set and a limit would be exceeded. */
    queueChanges(nextUserData, { checkCapacity }) {
      const changedByteCounts = new Map(
        findChangedKeys(getUserData(), nextUserData).map((key) => [
          key,
          countUtf8Bytes(createValue(key, nextUserData).text ?? ''),
        ]),
      );
      if (checkCapacity && exceedsCapacity(byteCounts, changedByteCounts)) return false;
      for (const [key, byteCount] of changedByteCounts) {
        byteCounts.set(key, byteCount);
        dirtyKeys.add(key);
      }
      flushWrites();
      return true;
    },

    /** Invalidates and removes every stored value, then stores the current user data. */
    queueErase() {
      // The clock keeps generations increasing when the stored one could not be read.
      startGeneration(Math.max(now(), (generation ?? 0) + 1));
      isEraseQueued = true;
      return flushWrites();
    },

    /** Merges the writes of other browser tabs. Returns the unsubscribe function. */
    watchStorage() {
      return storage.subscribe((key) => {
        if (!PARTITIONS.has(key)) return;
        // The settings key reveals an erase, which a removed key alone does not.
        dirtyKeys.add(SETTINGS_KEY).add(key);
        flushWrites();
      });
    },
  };
}
