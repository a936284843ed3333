import { randomUUID } from 'node:crypto';

import { createUserStore } from '../../../../src/store/user/createUserStore.js';
import { createMemoryStorage } from '../../../fakes/memoryStorage.js';
import { createMemorySyncStore } from '../../../fakes/memorySyncStore.js';
import { SAMPLE_FIELDS } from './sampleFields.js';

export const START_TIME_MS = Date.parse('2027-01-08T12:00:00.000Z');
export const DAY_MS = 86_400_000;

/** Returns a user store's actions, with `getState`, its storage and its manual clock. */
export async function createDevice({
  storage = createMemoryStorage(),
  syncStore = createMemorySyncStore(),
  deviceLanguage = 'en',
  createId = randomUUID,
  nowMs = START_TIME_MS,
} = {}) {
  const clock = { nowMs };
  const now = () => clock.nowMs;
  const { getState } = await createUserStore({ storage, syncStore, deviceLanguage, createId, now });
  const actions = Object.entries(getState()).filter(([, value]) => typeof value === 'function');
  return { ...Object.fromEntries(actions), getState, storage, syncStore, clock };
}

export async function createSyncedDevice(syncStore, options) {
  const device = await createDevice({ syncStore, ...options });
  await device.setSyncEnabled(true);
  return device;
}

export async function createSyncedPair(cloud = createMemorySyncStore()) {
  return { cloud, phone: await createSyncedDevice(cloud), tablet: await createSyncedDevice(cloud) };
}

/** Waits for the queued writes, then loads a new store from the same storage. */
export async function restartDevice({ retryWrites, storage, syncStore, clock }) {
  await retryWrites();
  return createDevice({ storage, syncStore, nowMs: clock.nowMs });
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.syncNow();
}

export function saveSampleRecords(device) {
  for (const [kind, fields] of Object.entries(SAMPLE_FIELDS)) device.saveRecords(kind, [fields]);
}

export function addToBar(device, ingredientId) {
  return device.saveRecords('bar', [{ ingredientId }]);
}

export function saveNote(device, text) {
  return device.saveRecords('notes', [{ recipeId: 'ayran', text }]);
}

export function getNoteText(device) {
  return device.getState().records.notes.ayran?.text;
}

export function listLiveKeys(device, kind) {
  const recordsByKey = device.getState().records[kind];
  return Object.keys(recordsByKey)
    .filter((key) => !recordsByKey[key].deleted)
    .sort();
}

export function listSnapshotNames(cloud) {
  return [...cloud.entries.keys()].filter((name) => name.startsWith('data-'));
}

/** Resolves after every pending promise callback has run. Needs real timers. */
export function flushMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}
