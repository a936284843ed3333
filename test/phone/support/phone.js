import 'react-native-gesture-handler/jestSetup.js';

import { act, renderAsync, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { AppState, Dimensions, Linking } from 'react-native';

import { App } from '../../../App.js';
import { createMockBackupFiles } from '../../fakes/backupFiles.js';
import { createMemoryStorage } from '../../fakes/memoryStorage.js';
import { createMemorySyncStore } from '../../fakes/memorySyncStore.js';
import { smallCatalogue } from '../../fixtures/smallCatalogue.js';

// Importing this module installs the native mocks and the hooks below in the test file.

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const FRAME_MS = 17;
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(console, 'error');
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
});

export function createAppElement({
  storage = createMemoryStorage(),
  syncStore = createMemorySyncStore(),
  backupFiles = createMockBackupFiles(),
  catalogue = smallCatalogue,
}) {
  return (
    <App storage={storage} syncStore={syncStore} backupFiles={backupFiles} catalogue={catalogue} />
  );
}

export async function renderOnDevice(
  element,
  { deviceLanguage = 'en', url, window = PHONE_WINDOW } = {},
) {
  Dimensions.set({ window, screen: window });
  getLocales.mockReturnValue([{ languageCode: deviceLanguage }]);
  Linking.getInitialURL.mockResolvedValue(url);
  await renderAsync(element);
  await waitForDeferredContent();
}

/** Starts the app cold. `options` holds the options of both functions above. */
export function launchApp(options = {}) {
  return renderOnDevice(createAppElement(options), options);
}

export async function restartApp(options) {
  await screen.unmountAsync();
  await launchApp(options);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Content below the fold mounts two frames after its screen. */
export function waitForDeferredContent() {
  return advanceTime(2 * FRAME_MS);
}

function emitAppState(appState) {
  return act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

/** Backgrounds the app and returns to it. As on a phone, the clock advances but no timer fires. */
export async function suspendApp(durationMs) {
  await emitAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await emitAppState('active');
}
