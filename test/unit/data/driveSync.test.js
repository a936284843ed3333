import {
  addToBar,
  createSyncedDevice,
  flushMicrotasks,
  listLiveKeys,
  listSnapshotNames,
} from './support/devices.js';
import { createDrive, installFakeTimeouts } from './support/platformClouds.js';

const OPERATIONS = ['list', 'lookup', 'download', 'upload', 'delete'];

let drive;
let device;

async function listCloudBar() {
  return listLiveKeys(await createSyncedDevice(drive.syncStore), 'bar');
}

// The cloud holds mint and lime is not uploaded yet, so the next round uses every operation.
beforeEach(async () => {
  installFakeTimeouts();
  drive = createDrive();
  device = await createSyncedDevice(drive.syncStore);
  addToBar(device, 'mint');
  await device.syncNow();
  addToBar(device, 'lime');
});

test('only the app-data scope is requested', () => {
  expect(drive.signinModule.configure).toHaveBeenCalledWith({
    scopes: ['https://www.googleapis.com/auth/drive.appdata'],
  });
});

test('neither the email address nor the token is stored', () => {
  expect(JSON.stringify(device.storage.getEntries())).not.toMatch(/example\.com|token-/);
});

test('a later round does not open the consent screen', async () => {
  const signIn = jest.spyOn(drive.signinModule, 'signIn');
  await drive.signOut();
  await device.handleForeground();
  expect(signIn).not.toHaveBeenCalled();
});

test('cancelled consent is reported as unavailable', async () => {
  drive.signinModule.cancelConsent();
  expect((await createSyncedDevice(drive.syncStore)).getState().syncNotice).toBe('unavailable');
});

test('a snapshot on the last page of a listing is read', async () => {
  const [name] = listSnapshotNames(drive);
  const content = drive.entries.get(name);
  drive.entries.delete(name);
  for (let index = 0; index < 6; index += 1) drive.entries.set(`home-${index}`, '');
  drive.entries.set(name, content);
  expect(await listCloudBar()).toEqual(['mint']);
});

test.each(OPERATIONS)('a 401 on %s refreshes the token within the round', async (operation) => {
  const clearToken = jest.spyOn(drive.signinModule, 'clearCachedAccessToken');
  drive.expireTokenAt(operation);
  await device.syncNow();
  expect(clearToken.mock.calls).toEqual([['token-0']]);
  expect(device.getState().syncState).toBe('idle');
});

test('a persistent 401 is retried only once', async () => {
  const clearToken = jest.spyOn(drive.signinModule, 'clearCachedAccessToken');
  drive.failOperation('list', 401, 'authError');
  await device.syncNow();
  expect(clearToken).toHaveBeenCalledTimes(1);
  expect(device.getState().syncNotice).toBe('unavailable');
});

describe.each([
  [403, 'userRateLimitExceeded'],
  [429, 'rateLimitExceeded'],
  [503, 'backendError'],
])('status %i %s', (code, reason) => {
  test.each(OPERATIONS)('on %s fails one round and loses nothing', async (operation) => {
    drive.failOperation(operation, code, reason);
    await device.syncNow();
    expect(device.getState().syncNotice).toBe('unavailable');
    drive.clearFailures();
    await device.handleForeground();
    expect(await listCloudBar()).toEqual(['lime', 'mint']);
  });
});

test('a request without a response times out after 15 seconds', async () => {
  drive.stallOperation('list');
  const round = device.syncNow();
  await flushMicrotasks();
  await jest.advanceTimersByTimeAsync(14_999);
  expect(device.getState().syncState).toBe('syncing');
  await jest.advanceTimersByTimeAsync(1);
  await round;
  expect(device.getState().syncNotice).toBe('unavailable');
});

test('a full Drive is reported and nothing is deleted', async () => {
  drive.failOperation('upload', 403, 'storageQuotaExceeded');
  await device.syncNow();
  expect(device.getState().syncNotice).toBe('cloud-full');
  expect(await listCloudBar()).toEqual(['mint']);
});
