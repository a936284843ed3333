import { createPlatformSyncStore } from '../../../src/data/sync/platformSyncStore';

test('without the native modules, as in Expo Go, there is no personal cloud', () => {
  expect(createPlatformSyncStore().hasPersonalCloud).toBe(false);
});
