import { mergeRecords } from '../../../src/domain/records/merge.js';
import { createEmptyRecords } from '../../../src/domain/records/recordMaps.js';
import { createMemorySyncStore } from '../../fakes/memorySyncStore.js';
import { addToBar, createDevice, listSnapshotNames, saveSampleRecords } from './support/devices.js';
import { createDrive, createICloud, installFakeTimeouts } from './support/platformClouds.js';

let sampleRecords;
let otherRecords;

function createMemoryCloud() {
  const syncStore = createMemorySyncStore();
  return { syncStore, entries: syncStore.entries, signOut: () => syncStore.setSignedOut(true) };
}

async function createRecords(editDevice) {
  const device = await createDevice();
  editDevice(device);
  return device.getState().records;
}

beforeAll(async () => {
  installFakeTimeouts();
  sampleRecords = await createRecords(saveSampleRecords);
  otherRecords = await createRecords((device) => addToBar(device, 'basil'));
});

describe.each([
  ['in-memory', createMemoryCloud],
  ['iCloud', createICloud],
  ['Drive', createDrive],
])('the %s SyncStore', (_, createCloud) => {
  let cloud;
  let syncStore;
  let markers;

  const pullRecords = (since = null) => syncStore.pull(since, { markers });
  const addSnapshot = (records) => syncStore.push(records, { markers, snapshotNames: [] });
  const eraseCloud = () => syncStore.erase({ markerId: 'id', homes: markers.homes });

  beforeEach(async () => {
    cloud = createCloud();
    syncStore = cloud.syncStore;
    await syncStore.authorize();
    markers = await syncStore.connect();
  });

  test('reuses the existing home', async () => {
    expect(await syncStore.connect()).toEqual(markers);
  });

  test('pulls no records from an empty cloud', async () => {
    expect((await pullRecords()).records).toEqual(createEmptyRecords());
  });

  test('returns every kind unchanged, including Turkish text and emoji', async () => {
    await addSnapshot(sampleRecords);
    expect((await pullRecords()).records).toEqual(sampleRecords);
  });

  test('returns records older than `since`', async () => {
    await addSnapshot(sampleRecords);
    expect((await pullRecords('2030-01-01T00:00:00.000Z')).records).toEqual(sampleRecords);
  });

  test('returns the union of concurrent pushes', async () => {
    await Promise.all([addSnapshot(sampleRecords), addSnapshot(otherRecords)]);
    expect((await pullRecords()).records).toEqual(mergeRecords(sampleRecords, otherRecords));
  });

  test('replaces the pulled snapshots on push', async () => {
    await Promise.all([addSnapshot(sampleRecords), addSnapshot(otherRecords)]);
    const pulled = await pullRecords();
    await syncStore.push(pulled.records, pulled);
    expect(listSnapshotNames(cloud)).toHaveLength(1);
  });

  test('pushes after another device has replaced the same snapshot', async () => {
    await addSnapshot(sampleRecords);
    const pulled = await pullRecords();
    await syncStore.push(pulled.records, pulled);
    await syncStore.push(pulled.records, pulled);
    expect(listSnapshotNames(cloud)).toHaveLength(2);
  });

  test('lists again when a snapshot vanishes', async () => {
    await addSnapshot(sampleRecords);
    jest.spyOn(cloud.entries, 'keys').mockReturnValueOnce([...markers.homes, 'data-v1-vanished']);
    expect((await pullRecords()).records).toEqual(sampleRecords);
  });

  test.each(['', 'not Base64!', 'AAAA'])('skips the corrupt snapshot %j', async (text) => {
    cloud.entries.set('data-v1-corrupt', text);
    await addSnapshot(sampleRecords);
    const pulled = await pullRecords();
    expect(pulled.records).toEqual(sampleRecords);
    expect(pulled.snapshotNames).not.toContain('data-v1-corrupt');
  });

  test('rejects a pull when a newer format is listed', async () => {
    cloud.entries.set('data-v2-id', 'newer');
    await expect(pullRecords()).rejects.toMatchObject({ reason: 'update-required' });
  });

  test('rejects a pull when no known home is listed', async () => {
    cloud.entries.clear();
    await expect(pullRecords()).rejects.toMatchObject({ reason: 'account-changed' });
  });

  test('rejects a pull after an unknown erase', async () => {
    await eraseCloud();
    await expect(pullRecords()).rejects.toMatchObject({ reason: 'erased-elsewhere' });
  });

  test.each([
    ['pull', pullRecords],
    ['push', () => addSnapshot(sampleRecords)],
    ['erase', eraseCloud],
  ])('rejects %s when signed out', async (_, runOperation) => {
    await cloud.signOut();
    await expect(runOperation()).rejects.toThrow(/sign/);
  });

  test('leaves only the markers after a repeated erase', async () => {
    await addSnapshot(sampleRecords);
    await eraseCloud();
    await eraseCloud();
    expect([...cloud.entries.keys()]).toEqual([...markers.homes, 'erase-id']);
  });

  test('deletes its own push when an erase preceded it', async () => {
    await eraseCloud();
    await expect(addSnapshot(sampleRecords)).rejects.toMatchObject({ reason: 'erased-elsewhere' });
    expect(listSnapshotNames(cloud)).toEqual([]);
  });

  test('deletes, unmerged, an older snapshot that is delivered after an erase', async () => {
    await addSnapshot(sampleRecords);
    const [name] = listSnapshotNames(cloud);
    const content = cloud.entries.get(name);
    await eraseCloud();
    cloud.entries.set(name, content);
    markers = await syncStore.connect();
    expect((await pullRecords()).records).toEqual(createEmptyRecords());
    expect(listSnapshotNames(cloud)).toEqual([]);
  });

  test('ignores a newer snapshot that is delivered before its erase marker', async () => {
    await eraseCloud();
    await syncStore.push(sampleRecords, { markers: await syncStore.connect(), snapshotNames: [] });
    cloud.entries.delete('erase-id');
    expect((await pullRecords()).snapshotNames).toEqual([]);
    expect(listSnapshotNames(cloud)).toHaveLength(1);
  });
});
