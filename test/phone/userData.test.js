import { NavigationIndependentTree } from '@react-navigation/native';
import { screen, within } from '@testing-library/react-native';
import { Appearance, View } from 'react-native';

import { SYNC_DEBOUNCE_MS } from '../../src/store/user/createSyncEngine.js';
import { createMockBackupFiles } from '../fakes/backupFiles.js';
import { createMemoryStorage } from '../fakes/memoryStorage.js';
import { createMemorySyncStore } from '../fakes/memorySyncStore.js';
import {
  getChecklistRow,
  getLineList,
  openTab,
  pressButton,
  pressControl,
  replaceText,
  TAB_ROLE,
  toggleIngredients,
} from './support/controls.js';
import {
  advanceTime,
  createAppElement,
  launchApp,
  renderOnDevice,
  restartApp,
  suspendApp,
} from './support/phone.js';

const AYRAN_URL = 'ferah://recipe/ayran';
const SETTINGS_URL = 'ferah://settings';
const UNAVAILABLE_MESSAGE = 'Cloud storage unavailable — your data is safe on this device';

let storage;
let syncStore;

beforeEach(() => {
  storage = createMemoryStorage();
  syncStore = createMemorySyncStore();
});

describe('editing Ayran', () => {
  beforeEach(() => launchApp({ storage, url: AYRAN_URL }));

  test('a note survives a restart as typed', async () => {
    const noteText = 'Az tuz <b>{{name}}</b> 🧂';
    await pressButton('Edit note');
    await replaceText('My note', noteText);
    await pressButton('Save');
    await restartApp({ storage, url: AYRAN_URL });
    expect(screen.getByText(noteText)).toBeOnTheScreen();
  });

  test('an adaptation survives a restart beside the original', async () => {
    await pressButton('Adapt');
    await pressButton('Remove Salt');
    await pressButton('Save');
    await restartApp({ storage, url: AYRAN_URL });
    expect(getLineList().queryByText('Salt')).not.toBeOnTheScreen();

    await pressControl('radio', 'Original');
    expect(getLineList().getByText('Salt')).toBeOnTheScreen();
  });

  test('an amount of 0 blocks saving with an inline error', async () => {
    const initialEntries = storage.getEntries();
    await pressButton('Adapt');
    await replaceText('Amount of Water', '0');
    await pressButton('Save');
    expect(screen.getByText(/^The amount must be more than 0/)).toBeOnTheScreen();
    expect(storage.getEntries()).toEqual(initialEntries);
  });

  test('closing with unsaved edits asks first and can keep them', async () => {
    await pressButton('Adapt');
    await replaceText('Amount of Water', '150');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Amount of Water')).toHaveDisplayValue('150');
  });
});

test('an own recipe is listed after a restart', async () => {
  await launchApp({ storage });
  await pressButton('New recipe');
  await replaceText('Name', 'Anneannemin şerbeti');
  await pressButton('Add ingredient');
  await pressButton('Lemon juice');
  await replaceText('Amount of Lemon juice', '7,5');
  await replaceText('Step 1', 'Karıştırın.');
  await pressButton('Save');
  await restartApp({ storage });
  expect(
    screen.getByRole('button', { name: /^Anneannemin şerbeti.*Missing: lemon juice/ }),
  ).toBeOnTheScreen();
});

describe('language and appearance', () => {
  test.each([
    ['tr', 'Keşfet'],
    ['de', 'Discover'],
  ])('device language %s starts on "%s"', async (deviceLanguage, name) => {
    await launchApp({ deviceLanguage });
    expect(screen.getByRole(TAB_ROLE, { name })).toBeSelected();
  });

  test('switching language translates a screen that is already mounted', async () => {
    await launchApp({ url: 'ferah://bar' });
    await openTab('Settings');
    await pressControl('radio', 'Türkçe');
    await openTab('Barım');
    expect(getChecklistRow('Limon suyu')).toBeOnTheScreen();
  });

  test('nothing renders until the stored language has loaded', async () => {
    await launchApp({ storage, url: SETTINGS_URL });
    await pressControl('radio', 'Türkçe');
    const readDelay = new Promise((resolve) => setTimeout(resolve, 1000));
    const getItem = (key) => readDelay.then(() => storage.getItem(key));
    await restartApp({ storage: { ...storage, getItem } });
    expect(screen.toJSON()).toBeNull();

    await advanceTime(1000);
    expect(screen.getByRole(TAB_ROLE, { name: 'Keşfet' })).toBeOnTheScreen();
  });

  test('the chosen appearance reaches the system controls', async () => {
    jest.spyOn(Appearance, 'setColorScheme');
    await launchApp({ url: SETTINGS_URL });
    await pressControl('radio', 'Dark');
    expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
  });
});

describe('sync while signed out', () => {
  beforeEach(async () => {
    syncStore.setSignedOut(true);
    await launchApp({ storage, syncStore, url: SETTINGS_URL });
    await pressControl('switch', 'Cloud sync');
  });

  test('still saves a favourite on the device', async () => {
    await openTab('Discover');
    await pressControl('checkbox', 'Favourite: Ayran');
    await restartApp({ storage, syncStore });
    expect(screen.getByRole('checkbox', { name: 'Favourite: Ayran' })).toBeChecked();
  });

  test('shows the error until a retry on foreground succeeds', async () => {
    syncStore.setSignedOut(false);
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();

    await suspendApp(1000);
    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).not.toBeOnTheScreen();
    expect(screen.getByText(/Last synced/)).toBeOnTheScreen();
  });
});

test('a tick reaches a second app through their shared cloud', async () => {
  const deviceIds = ['phone', 'tablet'];
  await renderOnDevice(
    <View>
      {deviceIds.map((deviceId) => (
        <View key={deviceId} testID={deviceId}>
          <NavigationIndependentTree>{createAppElement({ syncStore })}</NavigationIndependentTree>
        </View>
      ))}
    </View>,
  );
  const [phone, tablet] = deviceIds.map((deviceId) => within(screen.getByTestId(deviceId)));
  for (const device of [phone, tablet]) {
    await openTab('Settings', device);
    await pressControl('switch', 'Cloud sync', device);
    await openTab('My Bar', device);
  }

  await toggleIngredients(['Yogurt'], phone);
  expect(getChecklistRow('Yogurt', tablet)).not.toBeChecked();

  await advanceTime(SYNC_DEBOUNCE_MS);
  await suspendApp(1000);
  expect(getChecklistRow('Yogurt', tablet)).toBeChecked();
});

test('a failed write is shown, and Try again saves it', async () => {
  await launchApp({ storage });
  storage.setWriteFailure(true);
  await pressControl('checkbox', 'Favourite: Ayran');
  expect(screen.getByText(/^Your latest changes are not saved yet/)).toBeOnTheScreen();

  storage.setWriteFailure(false);
  await pressButton('Try again');
  await restartApp({ storage });
  expect(screen.getByRole('checkbox', { name: 'Favourite: Ayran' })).toBeChecked();
});

describe('Erase my data', () => {
  const backupFiles = createMockBackupFiles();

  beforeEach(async () => {
    await launchApp({ storage, backupFiles });
    await pressControl('checkbox', 'Favourite: Ayran');
    await openTab('Settings');
    await pressControl('radio', 'oz');
    await pressButton(/^Export backup/);
    await pressButton('Erase my data');
    await pressButton('Erase');
  });

  test('resets the settings', () => {
    expect(screen.getByRole('radio', { name: 'ml' })).toBeChecked();
  });

  test('leaves no favourite after a restart', async () => {
    await restartApp({ storage });
    expect(screen.getByRole('checkbox', { name: 'Favourite: Ayran' })).not.toBeChecked();
  });

  test('is undone by importing an earlier backup', async () => {
    const [exportedFile] = backupFiles.share.mock.lastCall;
    backupFiles.pick.mockResolvedValue({ text: exportedFile.text });
    await pressButton(/^Import backup/);
    await pressButton('Import');
    await openTab('Discover');
    expect(screen.getByRole('checkbox', { name: 'Favourite: Ayran' })).toBeChecked();
  });
});
