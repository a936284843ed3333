import { SYNC_DEBOUNCE_MS } from '../../../src/store/user/createSyncEngine.js';
import {
  addToBar,
  createSyncedPair,
  DAY_MS,
  getNoteText,
  listLiveKeys,
  listSnapshotNames,
  restartDevice,
  saveNote,
  saveSampleRecords,
  syncInOrder,
} from './support/devices.js';

let cloud;
let phone;
let tablet;

const syncBothDevices = () => syncInOrder(phone, tablet, phone);

function expectBarOnBoth(expectedKeys) {
  expect(listLiveKeys(phone, 'bar')).toEqual(expectedKeys);
  expect(listLiveKeys(tablet, 'bar')).toEqual(expectedKeys);
}

function expectNoteOnBoth(expectedText) {
  expect([getNoteText(phone), getNoteText(tablet)]).toEqual([expectedText, expectedText]);
}

beforeEach(async () => {
  ({ cloud, phone, tablet } = await createSyncedPair());
});

afterEach(() => jest.useRealTimers());

test('every kind reaches the other device', async () => {
  saveSampleRecords(phone);
  await syncBothDevices();
  expect(tablet.getState().records).toEqual(phone.getState().records);
});

test('settings stay local', async () => {
  phone.updateSettings({ unit: 'oz' });
  await syncBothDevices();
  expect(tablet.getState().settings.unit).toBe('ml');
});

test('a round keeps the identity of unchanged kinds and records', async () => {
  saveSampleRecords(phone);
  const previous = phone.getState().records;
  addToBar(tablet, 'lime');
  await syncBothDevices();
  expect(phone.getState().records.ownRecipes).toBe(previous.ownRecipes);
  expect(phone.getState().records.bar.mint).toBe(previous.bar.mint);
});

test('a round without changes uploads nothing', async () => {
  saveSampleRecords(phone);
  await phone.syncNow();
  const snapshotNames = listSnapshotNames(cloud);
  await syncBothDevices();
  expect(listSnapshotNames(cloud)).toEqual(snapshotNames);
});

test('simultaneous pushes both survive and the next round combines them', async () => {
  addToBar(phone, 'mint');
  addToBar(tablet, 'lime');
  await Promise.all([phone.syncNow(), tablet.syncNow()]);
  expect(listSnapshotNames(cloud)).toHaveLength(2);
  await syncBothDevices();
  expectBarOnBoth(['lime', 'mint']);
});

test('an edit made a month before the last sync still arrives', async () => {
  addToBar(tablet, 'lime');
  phone.clock.nowMs += 30 * DAY_MS;
  await syncBothDevices();
  expectBarOnBoth(['lime']);
});

test('mint unticked offline is unticked on both devices after a sync', async () => {
  addToBar(phone, 'mint');
  await syncBothDevices();
  cloud.setSignedOut(true);
  tablet.deleteRecords('bar', ['mint']);
  await tablet.syncNow();
  cloud.setSignedOut(false);
  phone.clock.nowMs += 30 * DAY_MS;
  await syncBothDevices();
  expectBarOnBoth([]);
});

test('an edit on a slow clock wins over a version that its device has seen', async () => {
  phone.clock.nowMs += 365 * DAY_MS;
  saveNote(phone, 'fast clock');
  await syncBothDevices();
  saveNote(tablet, 'slow clock');
  await syncBothDevices();
  expectNoteOnBoth('slow clock');
});

test('between concurrent edits the fast clock wins', async () => {
  phone.clock.nowMs += 365 * DAY_MS;
  saveNote(phone, 'fast clock');
  saveNote(tablet, 'slow clock');
  await syncBothDevices();
  expectNoteOnBoth('fast clock');
});

test('with equal timestamps both devices select the same record', async () => {
  saveNote(phone, 'from phone');
  saveNote(tablet, 'from tablet');
  await syncBothDevices();
  expect(phone.getState().records.notes).toEqual(tablet.getState().records.notes);
});

test('with equal timestamps a live record wins over a tombstone', async () => {
  saveNote(phone, 'original');
  await syncBothDevices();
  phone.deleteRecords('notes', ['ayran']);
  saveNote(tablet, 'edited');
  await syncBothDevices();
  expectNoteOnBoth('edited');
});

test('an edit during an upload is kept and sent by the next round', async () => {
  jest.useFakeTimers();
  addToBar(phone, 'mint');
  cloud.setDelayMs(100);
  phone.start();
  await jest.advanceTimersByTimeAsync(150);
  addToBar(phone, 'lime');
  cloud.setDelayMs(0);
  await jest.advanceTimersByTimeAsync(SYNC_DEBOUNCE_MS);
  await tablet.syncNow();
  expectBarOnBoth(['lime', 'mint']);
});

test('an edit during a download is kept', async () => {
  addToBar(tablet, 'lime');
  await tablet.syncNow();
  const round = phone.syncNow();
  addToBar(phone, 'mint');
  await round;
  expect(listLiveKeys(phone, 'bar')).toEqual(['lime', 'mint']);
});

describe('two notes for one recipe', () => {
  beforeEach(async () => {
    saveNote(phone, 'older');
    tablet.clock.nowMs += 1000;
    saveNote(tablet, 'newer');
    await syncBothDevices();
  });

  test('the newer one wins', () => {
    expectNoteOnBoth('newer');
  });

  test('the losing device keeps its text across a restart', async () => {
    expect((await restartDevice(phone)).getState().lostNotes).toEqual({ ayran: 'older' });
  });

  test('dismissLostNote removes the text permanently', async () => {
    phone.dismissLostNote('ayran');
    await syncBothDevices();
    expect((await restartDevice(phone)).getState().lostNotes).toEqual({});
  });
});

describe('a note that both devices have', () => {
  beforeEach(async () => {
    saveNote(phone, 'original');
    await syncBothDevices();
    tablet.clock.nowMs += 1000;
  });

  test('is not reported as lost after sequential edits', async () => {
    saveNote(tablet, 'second');
    tablet.deleteRecords('notes', ['ayran']);
    saveNote(tablet, 'third');
    await syncBothDevices();
    expect(phone.getState().lostNotes).toEqual({});
  });

  test('is reported as lost after a concurrent edit', async () => {
    saveNote(phone, 'from phone');
    saveNote(tablet, 'from tablet');
    await syncBothDevices();
    expect(phone.getState().lostNotes).toEqual({ ayran: 'from phone' });
  });

  test('is reported as lost after a concurrent deletion', async () => {
    saveNote(phone, 'from phone');
    tablet.deleteRecords('notes', ['ayran']);
    await syncBothDevices();
    expect(phone.getState().lostNotes).toEqual({ ayran: 'from phone' });
  });
});

describe('a corrupt snapshot', () => {
  let corruptName;

  beforeEach(async () => {
    addToBar(phone, 'mint');
    await phone.syncNow();
    [corruptName] = listSnapshotNames(cloud);
    cloud.entries.set(corruptName, cloud.entries.get(corruptName).slice(0, 40));
    await syncBothDevices();
  });

  test('is not deleted', () => {
    expect(listSnapshotNames(cloud)).toContain(corruptName);
  });

  test('is republished by its writer', () => {
    expectBarOnBoth(['mint']);
  });
});

test.each([
  ['a newer format', 'data-v2-id', 'unknown encoding'],
  ['an unknown kind', 'data-v1-id', '{"erasures":[],"records":{"menus":[]}}'],
])('a snapshot with %s pauses sync and leaves the cloud unchanged', async (_, name, text) => {
  cloud.entries.set(name, text);
  const expectedEntries = new Map(cloud.entries);
  addToBar(phone, 'mint');
  await phone.syncNow();
  expect(phone.getState()).toMatchObject({ syncState: 'error', syncNotice: 'update-required' });
  expect(cloud.entries).toEqual(expectedEntries);
});
