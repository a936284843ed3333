import { createSyncStore } from '../../../src/data/sync/createSyncStore.js';
import { createPlatformSyncStore } from '../../../src/data/sync/platformSyncStore.js';
import { ROUND_TIMEOUT_MS, SYNC_DEBOUNCE_MS } from '../../../src/store/user/createSyncEngine.js';
import { createMemoryAdapter, createMemorySyncStore } from '../../fakes/memorySyncStore.js';
import {
  addToBar,
  createDevice,
  createSyncedDevice,
  listLiveKeys,
  listSnapshotNames,
} from './support/devices.js';

let cloud;
let device;
let pull;

async function startDevice() {
  const stop = device.start();
  await jest.advanceTimersByTimeAsync(0);
  return stop;
}

beforeEach(async () => {
  jest.useFakeTimers();
  cloud = createMemorySyncStore();
  device = await createSyncedDevice(cloud);
  pull = jest.spyOn(cloud, 'pull');
});

afterEach(() => jest.useRealTimers());

test('a round runs at launch', async () => {
  await startDevice();
  expect(pull).toHaveBeenCalledTimes(1);
});

test('a round runs five seconds after the last change', async () => {
  await startDevice();
  addToBar(device, 'mint');
  await jest.advanceTimersByTimeAsync(4_999);
  addToBar(device, 'lime');
  await jest.advanceTimersByTimeAsync(4_999);
  expect(listSnapshotNames(cloud)).toHaveLength(0);
  await jest.advanceTimersByTimeAsync(1);
  expect(listSnapshotNames(cloud)).toHaveLength(1);
});

test('syncState is syncing during a round and idle after it', async () => {
  const round = device.syncNow();
  expect(device.getState().syncState).toBe('syncing');
  await round;
  expect(device.getState().syncState).toBe('idle');
});

test('a successful round sets lastSyncAt', async () => {
  device.clock.nowMs += 1000;
  await device.syncNow();
  expect(device.getState().settings.lastSyncAt).toBe('2027-01-08T12:00:01.000Z');
});

test('requests during a round are combined into one further round', async () => {
  const rounds = [device.syncNow(), device.syncNow(), device.syncNow()];
  expect(pull).toHaveBeenCalledTimes(1);
  await Promise.all(rounds);
  expect(pull).toHaveBeenCalledTimes(2);
});

test('a signed-out cloud is reported as unavailable', async () => {
  cloud.setSignedOut(true);
  await device.syncNow();
  expect(device.getState()).toMatchObject({ syncState: 'error', syncNotice: 'unavailable' });
});

test('a failed round is retried on foreground', async () => {
  cloud.setSignedOut(true);
  await device.syncNow();
  cloud.setSignedOut(false);
  await device.handleForeground();
  expect(device.getState()).toMatchObject({ syncState: 'idle', syncNotice: null });
});

test('a slow cloud times out as unavailable', async () => {
  cloud.setDelayMs(ROUND_TIMEOUT_MS * 2);
  device.syncNow();
  await jest.advanceTimersByTimeAsync(ROUND_TIMEOUT_MS);
  expect(device.getState()).toMatchObject({ syncState: 'error', syncNotice: 'unavailable' });
});

test('a round that timed out uploads nothing later', async () => {
  addToBar(device, 'mint');
  cloud.setDelayMs(ROUND_TIMEOUT_MS * 2);
  device.syncNow();
  await jest.runAllTimersAsync();
  expect(listSnapshotNames(cloud)).toEqual([]);
});

test('disabling sync during a round uploads nothing', async () => {
  addToBar(device, 'mint');
  await Promise.all([device.syncNow(), device.setSyncEnabled(false)]);
  expect(listSnapshotNames(cloud)).toEqual([]);
});

test('disabling sync keeps the local data', async () => {
  addToBar(device, 'mint');
  await device.setSyncEnabled(false);
  expect(listLiveKeys(device, 'bar')).toEqual(['mint']);
});

test('with sync off, no action sends a request', async () => {
  const beforeRequest = jest.fn();
  const adapter = createMemoryAdapter(new Map(), beforeRequest);
  device = await createDevice({ syncStore: createSyncStore({ adapter, createId: () => 'id' }) });
  await startDevice();
  addToBar(device, 'mint');
  await jest.advanceTimersByTimeAsync(SYNC_DEBOUNCE_MS);
  await device.handleForeground();
  await device.eraseData();
  await device.syncNow();
  expect(beforeRequest).not.toHaveBeenCalled();
});

test('the stop function clears the timeout, debounce and retry timers', async () => {
  pull.mockReturnValue(new Promise(() => {}));
  const stop = await startDevice();
  device.storage.setWriteFailure(true);
  addToBar(device, 'mint');
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(3);
  stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});

describe('without a personal cloud', () => {
  beforeEach(async () => {
    device = await createSyncedDevice(createPlatformSyncStore());
  });

  test('sync is reported as unavailable', () => {
    expect(device.getState()).toMatchObject({ hasPersonalCloud: false, syncNotice: 'unavailable' });
  });

  test('an erase leaves nothing pending', async () => {
    await device.eraseData();
    expect(device.getState()).toMatchObject({ syncState: 'off', syncNotice: null });
  });
});
