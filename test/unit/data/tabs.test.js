import { createMemoryStorage } from '../../fakes/memoryStorage.js';
import {
  addToBar,
  createDevice,
  flushMicrotasks,
  listLiveKeys,
  restartDevice,
} from './support/devices.js';

let firstTab;
let secondTab;
let stopFirstTab;
let stopSecondTab;

beforeEach(async () => {
  const storage = createMemoryStorage();
  firstTab = await createDevice({ storage });
  secondTab = await createDevice({ storage });
  stopFirstTab = firstTab.start();
  stopSecondTab = secondTab.start();
});

afterEach(() => {
  stopFirstTab();
  stopSecondTab();
});

test('simultaneous writes to one key are merged', async () => {
  addToBar(firstTab, 'mint');
  addToBar(secondTab, 'lime');
  await flushMicrotasks();
  for (const tab of [firstTab, secondTab, await restartDevice(firstTab)]) {
    expect(listLiveKeys(tab, 'bar')).toEqual(['lime', 'mint']);
  }
});

test('a tab that missed a storage event keeps the records of the other', async () => {
  stopSecondTab();
  addToBar(firstTab, 'mint');
  await flushMicrotasks();
  stopFirstTab();
  addToBar(secondTab, 'lime');
  expect(listLiveKeys(await restartDevice(secondTab), 'bar')).toEqual(['lime', 'mint']);
});

test('a tab that missed a storage event keeps the settings of the other', async () => {
  stopSecondTab();
  firstTab.updateSettings({ unit: 'oz' });
  await flushMicrotasks();
  secondTab.updateSettings({ appearance: 'dark' });
  await flushMicrotasks();
  expect(firstTab.getState().settings).toMatchObject({ unit: 'oz', appearance: 'dark' });
});

describe('after an erase in the first tab', () => {
  beforeEach(async () => {
    addToBar(secondTab, 'mint');
    await flushMicrotasks();
    firstTab.eraseData();
    await flushMicrotasks();
  });

  test('the second tab is empty', () => {
    expect(secondTab.getState().records.bar).toEqual({});
  });

  test('an edit in the second tab restores nothing', async () => {
    addToBar(secondTab, 'lime');
    expect(listLiveKeys(await restartDevice(secondTab), 'bar')).toEqual(['lime']);
  });
});

test('a write that races with an erase restores nothing', async () => {
  addToBar(secondTab, 'mint');
  await flushMicrotasks();
  addToBar(secondTab, 'lime');
  firstTab.eraseData();
  await flushMicrotasks();
  expect(JSON.stringify(firstTab.storage.getEntries())).not.toContain('mint');
});
