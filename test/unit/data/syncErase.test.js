import {
  addToBar,
  createSyncedDevice,
  createSyncedPair,
  listLiveKeys,
  listSnapshotNames,
  restartDevice,
  syncInOrder,
} from './support/devices.js';

let cloud;
let phone;
let tablet;

async function eraseAndSync(device) {
  await device.eraseData();
  await device.syncNow();
}

/** Replaces the cloud's contents with those of another account, whose bar holds basil. */
async function switchAccount() {
  cloud.entries.clear();
  const otherDevice = await createSyncedDevice(cloud);
  addToBar(otherDevice, 'basil');
  await otherDevice.syncNow();
  return new Map(cloud.entries);
}

beforeEach(async () => {
  ({ cloud, phone, tablet } = await createSyncedPair());
  addToBar(phone, 'mint');
  await syncInOrder(phone, tablet);
});

afterEach(() => jest.useRealTimers());

test('an erase with sync on deletes the snapshots of every format', async () => {
  cloud.entries.set('data-v2-id', 'newer');
  await eraseAndSync(phone);
  expect(listSnapshotNames(cloud)).toEqual([]);
});

test('an erase with sync off leaves the cloud unchanged', async () => {
  const expectedEntries = new Map(cloud.entries);
  await phone.setSyncEnabled(false);
  await eraseAndSync(phone);
  expect(cloud.entries).toEqual(expectedEntries);
});

test.each([
  ['download', 150],
  ['upload', 250],
])('an erase during the %s of a round leaves no data', async (_, elapsedMs) => {
  jest.useFakeTimers();
  cloud.setDelayMs(100);
  addToBar(phone, 'lime');
  phone.syncNow();
  await jest.advanceTimersByTimeAsync(elapsedMs);
  cloud.setDelayMs(0);
  phone.eraseData();
  await jest.runAllTimersAsync();
  expect(phone.getState().records.bar).toEqual({});
  expect(listSnapshotNames(cloud)).toEqual([]);
});

describe('after an erase on another device', () => {
  beforeEach(async () => {
    await eraseAndSync(phone);
    await tablet.syncNow();
  });

  test('sync is off, with a notice that survives a restart', async () => {
    const state = (await restartDevice(tablet)).getState();
    expect(state).toMatchObject({ syncState: 'off', syncNotice: 'erased-elsewhere' });
  });

  test('the local copy is kept and not uploaded', () => {
    expect(listLiveKeys(tablet, 'bar')).toEqual(['mint']);
    expect(listSnapshotNames(cloud)).toEqual([]);
  });

  test('enabling sync uploads the local copy', async () => {
    await tablet.setSyncEnabled(true);
    expect(listLiveKeys(await createSyncedDevice(cloud), 'bar')).toEqual(['mint']);
  });
});

describe('an erase while the cloud is unreachable', () => {
  beforeEach(async () => {
    cloud.setSignedOut(true);
    await eraseAndSync(phone);
    phone = await restartDevice(phone);
  });

  test('clears the device and is reported as pending', () => {
    expect(phone.getState().records.bar).toEqual({});
    expect(phone.getState()).toMatchObject({ syncState: 'off', syncNotice: 'erase-pending' });
  });

  test('finishes on foreground, although sync is off', async () => {
    cloud.setSignedOut(false);
    await phone.handleForeground();
    expect(listSnapshotNames(cloud)).toEqual([]);
    expect(phone.getState().syncNotice).toBeNull();
  });

  test('keeps later edits when it finishes', async () => {
    addToBar(phone, 'lime');
    cloud.setSignedOut(false);
    await phone.setSyncEnabled(true);
    expect(listLiveKeys(await createSyncedDevice(cloud), 'bar')).toEqual(['lime']);
  });

  test('stays pending after a second erase', async () => {
    await eraseAndSync(phone);
    expect(phone.getState().syncNotice).toBe('erase-pending');
  });

  test('deletes from another account only after confirmation', async () => {
    cloud.setSignedOut(false);
    const expectedEntries = await switchAccount();
    await phone.handleForeground();
    expect(phone.getState().syncNotice).toBe('account-changed');
    expect(cloud.entries).toEqual(expectedEntries);
    await phone.confirmCloudAccount();
    expect(listSnapshotNames(cloud)).toEqual([]);
  });
});

test('an erase on a device that never connected asks to confirm the account', async () => {
  cloud.setSignedOut(true);
  const device = await createSyncedDevice(cloud);
  await eraseAndSync(device);
  cloud.setSignedOut(false);
  await device.handleForeground();
  expect(device.getState().syncNotice).toBe('account-changed');
});

describe('account changes', () => {
  test('another account pauses sync in both directions', async () => {
    const expectedEntries = await switchAccount();
    await phone.syncNow();
    expect(phone.getState()).toMatchObject({ syncState: 'error', syncNotice: 'account-changed' });
    expect(cloud.entries).toEqual(expectedEntries);
    expect(listLiveKeys(phone, 'bar')).toEqual(['mint']);
  });

  test('a cleared cloud pauses sync', async () => {
    cloud.entries.clear();
    await phone.syncNow();
    expect(phone.getState().syncNotice).toBe('account-changed');
  });

  test('confirmCloudAccount resumes sync', async () => {
    await switchAccount();
    await phone.syncNow();
    await phone.confirmCloudAccount();
    expect(listLiveKeys(phone, 'bar')).toEqual(['basil', 'mint']);
  });
});
