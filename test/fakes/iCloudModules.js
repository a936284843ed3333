/** Stand-in for the two iOS native modules of react-native-cloud-storage that sync uses. */
export function createICloudModules() {
  const entries = new Map();
  const listeners = new Set();
  let isSignedIn = true;

  return {
    nativeModules: {
      CloudStorageCloudKit: { isCloudAvailable: async () => isSignedIn },
      // As on iOS, key-value calls succeed without an account.
      CloudStorageKVStore: {
        kvGetItem: async (key) => entries.get(key) ?? null,
        kvSetItem: async (key, value) => void entries.set(key, value),
        kvRemoveItem: async (key) => void entries.delete(key),
        kvGetAllKeys: async () => [...entries.keys()],
        kvGetAllItems: async () => [...entries].map(([key, value]) => ({ key, value })),
        kvSync: async () => true,
        onKVStoreChangedExternally(listener) {
          listeners.add(listener);
          return { remove: () => listeners.delete(listener) };
        },
      },
    },

    entries,
    signOut() {
      isSignedIn = false;
    },
    emitChange(reason) {
      listeners.forEach((listener) => listener({ reason, changedKeys: [] }));
    },
  };
}
