// Loads the production SyncStore of a platform with the real JavaScript of its libraries.
// Only the native modules and `fetch` are stand-ins.

import { randomUUID } from 'node:crypto';

import { createDriveApi } from '../../../fakes/driveApi.js';
import { createGoogleSigninModule } from '../../../fakes/googleSigninModule.js';
import { createICloudModules } from '../../../fakes/iCloudModules.js';

function loadPlatformSyncStore(platform, nativeModules) {
  const getNativeModule = (name) => nativeModules[name] ?? null;
  global.__DEV__ = false;
  jest.resetModules();
  jest.doMock('expo-crypto', () => ({ randomUUID }));
  jest.doMock('react-native', () => ({
    Platform: { OS: platform, select: (options) => options[platform] ?? options.default },
    TurboModuleRegistry: { get: getNativeModule, getEnforcing: getNativeModule },
    // From here on, the mocks serve the button that the sign-in package defines on import.
    StyleSheet: { create: (styles) => styles },
  }));
  jest.doMock('react-native/Libraries/Utilities/codegenNativeComponent', () => ({}));
  jest.doMock('react-native/Libraries/NativeComponent/NativeComponentRegistry', () => ({
    get: jest.fn(),
  }));
  jest.doMock('react-native/Libraries/NativeComponent/ViewConfigIgnore', () => ({
    ConditionallyIgnoredEventHandlers: jest.fn(),
  }));
  const modulePath = `../../../../src/data/sync/platformSyncStore.${platform}.js`;
  return jest.requireActual(modulePath).createPlatformSyncStore();
}

export function createICloud() {
  const iCloud = createICloudModules();
  return { ...iCloud, syncStore: loadPlatformSyncStore('ios', iCloud.nativeModules) };
}

/** Needs fake timers, because the Drive client never clears the timeout of its last request. */
export function createDrive() {
  const driveApi = createDriveApi();
  const signinModule = createGoogleSigninModule();
  jest.spyOn(signinModule, 'configure');
  global.fetch = driveApi.fetch;
  return {
    ...driveApi,
    signinModule,
    signOut: signinModule.signOut,
    syncStore: loadPlatformSyncStore('android', { RNGoogleSignin: signinModule }),
  };
}

/** Response bodies need the real microtask and immediate queues. */
export function installFakeTimeouts() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}
