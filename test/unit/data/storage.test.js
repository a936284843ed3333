import { WRITE_RETRY_MS } from '../../../src/store/user/createLocalData.js';
import { createMemoryStorage } from '../../fakes/memoryStorage.js';
import {
  addToBar,
  createDevice,
  flushMicrotasks,
  listLiveKeys,
  restartDevice,
  saveSampleRecords,
} from './support/devices.js';

const CORRUPT_TEXT = '{"format":1,"data":[{"recipeId":"ayran","text":"recoverable';

async function createSampleStorage(overrides = {}) {
  const device = await createDevice();
  saveSampleRecords(device);
  await device.retryWrites();
  return createMemoryStorage({ ...device.storage.getEntries(), ...overrides });
}

function failReads(storage) {
  return jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Simulated read failure'));
}

afterEach(() => jest.useRealTimers());

describe('loading', () => {
  test.each([
    ['tr', 'tr'],
    ['de', 'en'],
    [null, 'en'],
  ])('device language %s defaults to %s', async (deviceLanguage, expected) => {
    expect((await createDevice({ deviceLanguage })).getState().settings.language).toBe(expected);
  });

  test('every kind survives a restart', async () => {
    const device = await createDevice();
    saveSampleRecords(device);
    expect((await restartDevice(device)).getState().records).toEqual(device.getState().records);
  });

  test('oz is still the unit after a restart', async () => {
    const device = await createDevice();
    device.updateSettings({ unit: 'oz' });
    expect((await restartDevice(device)).getState().settings.unit).toBe('oz');
  });
});

describe('unreadable values', () => {
  test.each([CORRUPT_TEXT, '', 'null', '[]', '{"format":1,"data":{}}'])(
    'value %j is reported and the other kinds load',
    async (text) => {
      const device = await createDevice({
        storage: await createSampleStorage({ 'ferah/notes': text }),
      });
      expect(device.getState().storageProblem).toBe('unreadable');
      expect(listLiveKeys(device, 'bar')).toEqual(['mint']);
    },
  );

  test.each(['ferah/notes', 'ferah/settings'])('corrupt %s survives later writes', async (key) => {
    const device = await createDevice({ storage: createMemoryStorage({ [key]: CORRUPT_TEXT }) });
    saveSampleRecords(device);
    device.updateSettings({ unit: 'oz' });
    await device.retryWrites();
    expect(Object.values(device.storage.getEntries())).toContain(CORRUPT_TEXT);
  });

  test('a corrupt value is not overwritten while its quarantine write fails', async () => {
    const storage = createMemoryStorage({ 'ferah/bar': CORRUPT_TEXT });
    const { setItem } = storage;
    storage.setItem = (key, text) =>
      key.includes('quarantine') ? Promise.reject(new Error('Disk full')) : setItem(key, text);
    const device = await createDevice({ storage });
    addToBar(device, 'lime');
    await device.retryWrites();
    expect(storage.getEntries()['ferah/bar']).toBe(CORRUPT_TEXT);
  });

  test('a quarantined value is not reported at the next launch', async () => {
    const storage = createMemoryStorage({ 'ferah/notes': CORRUPT_TEXT });
    const restarted = await restartDevice(await createDevice({ storage }));
    expect(restarted.getState().storageProblem).toBeNull();
  });

  test('dismissStorageProblem clears the report', async () => {
    const device = await createDevice({ storage: createMemoryStorage({ 'ferah/bar': '' }) });
    device.dismissStorageProblem();
    expect(device.getState().storageProblem).toBeNull();
  });

  test('valid records load from a value that also holds an invalid one', async () => {
    const storage = await createSampleStorage();
    const value = JSON.parse(await storage.getItem('ferah/bar'));
    await storage.setItem('ferah/bar', JSON.stringify({ ...value, data: [7, ...value.data] }));
    expect(listLiveKeys(await createDevice({ storage }), 'bar')).toEqual(['mint']);
  });

  test('a value of a newer format stays under its key', async () => {
    const entries = { 'ferah/bar': '{"format":2,"rows":[]}' };
    const device = await createDevice({ storage: createMemoryStorage(entries) });
    addToBar(device, 'lime');
    await device.retryWrites();
    expect(device.storage.getEntries()).toEqual(entries);
  });

  test('the store loads when every read fails', async () => {
    const storage = createMemoryStorage();
    failReads(storage);
    jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Simulated read failure'));
    expect((await createDevice({ storage })).getState().storageProblem).toBe('unreadable');
  });

  test('a key whose read failed is merged, not overwritten, once it can be read', async () => {
    const storage = await createSampleStorage();
    const readMock = failReads(storage);
    const device = await createDevice({ storage });
    addToBar(device, 'lime');
    await device.retryWrites();
    readMock.mockRestore();
    expect(listLiveKeys(await restartDevice(device), 'bar')).toEqual(['lime', 'mint']);
  });

  test('an edit made while reads fail is not discarded by an earlier erase', async () => {
    const { storage, eraseData } = await createDevice();
    await eraseData();
    const readMock = failReads(storage);
    const device = await createDevice({ storage });
    addToBar(device, 'lime');
    readMock.mockRestore();
    expect(listLiveKeys(await restartDevice(device), 'bar')).toEqual(['lime']);
  });
});

describe('writing', () => {
  test('a change is written at once, to its own key only', async () => {
    const device = await createDevice({ storage: await createSampleStorage() });
    const setItem = jest.spyOn(device.storage, 'setItem');
    addToBar(device, 'lime');
    await flushMicrotasks();
    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['ferah/bar']);
  });

  test('a failed write is reported until a retry succeeds', async () => {
    const device = await createDevice();
    device.storage.setWriteFailure(true);
    addToBar(device, 'lime');
    await flushMicrotasks();
    expect(device.getState().storageProblem).toBe('write-failed');
    device.storage.setWriteFailure(false);
    await device.retryWrites();
    expect(device.getState().storageProblem).toBeNull();
  });

  test('a failed write is retried automatically', async () => {
    jest.useFakeTimers();
    const device = await createDevice();
    device.start();
    device.storage.setWriteFailure(true);
    addToBar(device, 'lime');
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_MS);
    device.storage.setWriteFailure(false);
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_MS);
    expect(device.storage.getEntries()['ferah/bar']).toContain('lime');
  });
});

describe('eraseData', () => {
  test('resets the state synchronously', async () => {
    const device = await createDevice({ deviceLanguage: 'tr' });
    const initialState = device.getState();
    saveSampleRecords(device);
    device.updateSettings({ unit: 'oz', language: 'en', appearance: 'dark' });
    device.eraseData();
    expect(device.getState()).toEqual(initialState);
  });

  test('removes every record key and quarantined value, and no foreign key', async () => {
    const storage = await createSampleStorage({ 'ferah/notes': CORRUPT_TEXT, foreign: 'value' });
    const device = await createDevice({ storage });
    await device.retryWrites();
    await device.eraseData();
    expect(Object.keys(storage.getEntries()).sort()).toEqual(['ferah/settings', 'foreign']);
  });

  test('keeps an edit made before its failed write is retried', async () => {
    const device = await createDevice({ storage: await createSampleStorage() });
    device.storage.setWriteFailure(true);
    await device.eraseData();
    addToBar(device, 'lime');
    device.storage.setWriteFailure(false);
    expect(listLiveKeys(await restartDevice(device), 'bar')).toEqual(['lime']);
  });
});
