/**
 * In-memory `deviceStorage`. Two started stores that share one instance behave like two browser
 * tabs.
 */
export function createMemoryStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const listeners = new Set();
  let hasWriteFailure = false;

  function writeEntry(key, value) {
    if (hasWriteFailure) throw new Error(`Simulated write failure for key ${key}`);
    if (value === null) entries.delete(key);
    else entries.set(key, value);
    listeners.forEach((listener) => listener(key));
  }

  return {
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => writeEntry(key, value),
    removeItem: async (key) => writeEntry(key, null),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getEntries: () => Object.fromEntries(entries),
    setWriteFailure(isFailing) {
      hasWriteFailure = isFailing;
    },
  };
}
