import { createSyncStore } from '../../src/data/sync/createSyncStore.js';

/** Cloud adapter over the Map `entries`. Awaits `beforeRequest(method, name)` on every request. */
export function createMemoryAdapter(entries, beforeRequest) {
  return {
    authorize: async () => {},
    async list() {
      await beforeRequest('list');
      return [...entries.keys()];
    },
    async read(name) {
      await beforeRequest('read', name);
      return entries.get(name) ?? null;
    },
    async create(name, text) {
      await beforeRequest('create', name);
      entries.set(name, text);
    },
    async delete(name) {
      await beforeRequest('delete', name);
      entries.delete(name);
    },
    subscribe: () => () => {},
  };
}

/** The app's SyncStore on an in-memory cloud. Several apps can share one instance. */
export function createMemorySyncStore() {
  const entries = new Map();
  let isSignedOut = false;
  let requestDelayMs = 0;
  let idCount = 0;

  const adapter = createMemoryAdapter(entries, async () => {
    if (requestDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, requestDelayMs));
    if (isSignedOut) throw new Error('The in-memory cloud is signed out');
  });

  return {
    ...createSyncStore({ adapter, createId: () => `memory-${(idCount += 1)}` }),
    entries,
    setSignedOut(signedOut) {
      isSignedOut = signedOut;
    },
    /** Delays each request. A round makes several. */
    setDelayMs(delayMs) {
      requestDelayMs = delayMs;
    },
  };
}
