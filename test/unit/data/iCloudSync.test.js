import {
  addToBar,
  createSyncedDevice,
  flushMicrotasks,
  listLiveKeys,
  listSnapshotNames,
} from './support/devices.js';
import { createICloud } from './support/platformClouds.js';
import { createLargeRecipeFieldsList } from './support/sampleFields.js';

const QUOTA_BYTES = 1024 * 1024;

let iCloud;
let device;
let stopDevice;

beforeEach(async () => {
  iCloud = createICloud();
  device = await createSyncedDevice(iCloud.syncStore);
  addToBar(device, 'mint');
  stopDevice = device.start();
  await flushMicrotasks();
});

afterEach(() => stopDevice());

test('signed out, sync is unavailable and writes nothing', async () => {
  const expectedEntries = new Map(iCloud.entries);
  iCloud.signOut();
  addToBar(device, 'lime');
  await device.syncNow();
  expect(device.getState()).toMatchObject({ syncState: 'error', syncNotice: 'unavailable' });
  expect(iCloud.entries).toEqual(expectedEntries);
});

test('a failed synchronize call is reported as unavailable', async () => {
  jest.spyOn(iCloud.nativeModules.CloudStorageKVStore, 'kvSync').mockResolvedValue(false);
  await device.syncNow();
  expect(device.getState().syncNotice).toBe('unavailable');
});

test('compression fits records whose JSON exceeds the quota', async () => {
  device.saveRecords('ownRecipes', createLargeRecipeFieldsList(40));
  expect(Buffer.byteLength(device.exportBackup().text)).toBeGreaterThan(QUOTA_BYTES);
  await device.syncNow();
  expect(device.getState().syncState).toBe('idle');
});

test('an upload beyond the quota is reported and nothing is deleted', async () => {
  const expectedNames = listSnapshotNames(iCloud);
  iCloud.entries.set('padding', 'x'.repeat(QUOTA_BYTES - 400));
  addToBar(device, 'lime');
  await device.syncNow();
  expect(device.getState()).toMatchObject({ syncState: 'error', syncNotice: 'cloud-full' });
  expect(listSnapshotNames(iCloud)).toEqual(expectedNames);
});

test('a quota_violation event is reported', async () => {
  iCloud.emitChange('quota_violation');
  await flushMicrotasks();
  expect(device.getState()).toMatchObject({ syncState: 'error', syncNotice: 'cloud-full' });
});

test('an account_change event pauses sync and uploads nothing', async () => {
  iCloud.entries.clear();
  iCloud.emitChange('account_change');
  await flushMicrotasks();
  expect(device.getState().syncNotice).toBe('account-changed');
  expect(iCloud.entries.size).toBe(0);
});

test.each(['server_change', 'initial_sync'])('a %s event starts a round', async (reason) => {
  const tablet = await createSyncedDevice(iCloud.syncStore);
  addToBar(tablet, 'lime');
  await tablet.syncNow();
  iCloud.emitChange(reason);
  await flushMicrotasks();
  expect(listLiveKeys(device, 'bar')).toEqual(['lime', 'mint']);
});
