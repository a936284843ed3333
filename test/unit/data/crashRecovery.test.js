// Records the storage contents after every write of one scenario, then launches the app from
// each recording, as if it had been killed there.

import { KIND_NAMES } from '../../../src/domain/records/kinds.js';
import { createMemoryStorage } from '../../fakes/memoryStorage.js';
import {
  addToBar,
  createDevice,
  createSyncedDevice,
  DAY_MS,
  flushMicrotasks,
  saveNote,
  saveSampleRecords,
  START_TIME_MS,
} from './support/devices.js';
import { createRecipeFieldsList, TURKISH_TEXT } from './support/sampleFields.js';

const SCENARIO = {
  save: (device) => saveSampleRecords(device),
  updateSettings: (device) => device.updateSettings({ unit: 'oz' }),
  saveShards: (device) => device.saveRecords('ownRecipes', createRecipeFieldsList(8)),
  delete: (device) => device.deleteRecords('bar', ['mint']),
  sync: (device) => device.setSyncEnabled(true),
  erase(device) {
    device.syncStore.setSignedOut(true);
    device.eraseData();
  },
  saveAfterErase: (device) => addToBar(device, 'lime'),
};

/** Items of `{ stepName, before, after, recovered, recoveredEntries, isLastWrite }`. */
const crashes = [];

function selectUserData(device) {
  const { records, lostNotes, settings, cloud, storageProblem } = device.getState();
  return { records, lostNotes, settings, cloud, storageProblem };
}

function listCrashes(stepName) {
  const stepCrashes = crashes.filter((crash) => crash.stepName === stepName);
  expect(stepCrashes.length).toBeGreaterThan(1);
  return stepCrashes;
}

beforeAll(async () => {
  const storage = createMemoryStorage({ 'ferah/quarantine/0/id/notes': TURKISH_TEXT });
  const device = await createDevice({ storage });
  const tablet = await createSyncedDevice(device.syncStore, { nowMs: START_TIME_MS + DAY_MS });
  saveNote(tablet, 'from tablet');
  await tablet.syncNow();

  const recordings = [];
  storage.subscribe(() => recordings.push(storage.getEntries()));
  for (const [stepName, runStep] of Object.entries(SCENARIO)) {
    const before = selectUserData(device);
    runStep(device);
    await flushMicrotasks();
    while (recordings.length > 0) {
      const relaunched = await createDevice({ storage: createMemoryStorage(recordings.shift()) });
      await relaunched.retryWrites();
      crashes.push({
        stepName,
        before,
        after: selectUserData(device),
        recovered: selectUserData(relaunched),
        recoveredEntries: relaunched.storage.getEntries(),
        isLastWrite: recordings.length === 0,
      });
    }
  }
});

test('the data always opens without a storage problem', () => {
  expect(crashes.filter(({ recovered }) => recovered.storageProblem !== null)).toEqual([]);
});

test('every finished step is recovered completely', () => {
  const finished = crashes.filter((crash) => crash.isLastWrite);
  expect(finished.map((crash) => crash.stepName)).toEqual(Object.keys(SCENARIO));
  for (const { recovered, after } of finished) expect(recovered).toEqual(after);
});

test('an unfinished step leaves each record at its old or its new version', () => {
  for (const { before, after, recovered } of crashes) {
    for (const kind of KIND_NAMES) {
      for (const key of Object.keys({ ...before.records[kind], ...recovered.records[kind] })) {
        const versions = [before.records[kind][key], after.records[kind][key]];
        expect(versions).toContainEqual(recovered.records[kind][key]);
      }
    }
  }
});

test('a note that loses a conflict is always recoverable', () => {
  for (const { recovered } of listCrashes('sync')) {
    expect([recovered.records.notes.ayran.text, recovered.lostNotes.ayran]).toContain(TURKISH_TEXT);
  }
});

test('an erase takes full effect with its first write', () => {
  for (const { recovered, after } of listCrashes('erase')) expect(recovered).toEqual(after);
});

test('the next launch removes the keys that an interrupted erase left', () => {
  for (const { recoveredEntries } of listCrashes('erase')) {
    expect(Object.keys(recoveredEntries)).toEqual(['ferah/settings']);
  }
});
