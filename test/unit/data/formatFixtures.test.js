// The fixtures are frozen samples of what format 1 wrote. Never regenerate them.

import { readFileSync } from 'node:fs';

import { createMemoryStorage } from '../../fakes/memoryStorage.js';
import { createDevice, createSyncedDevice } from './support/devices.js';
import { createICloud } from './support/platformClouds.js';

function readFixture(fileName) {
  return readFileSync(require.resolve(`../../fixtures/format-1/${fileName}`), 'utf8');
}

function expectFixtureRecords(device) {
  const expectedLists = Object.entries(JSON.parse(readFixture('backup.json')).records);
  expect(expectedLists).toHaveLength(11);
  for (const [kind, expectedList] of expectedLists) {
    const recordList = Object.values(device.getState().records[kind]);
    expect(new Set(recordList)).toEqual(new Set(expectedList));
  }
}

function loadStorageFixture() {
  return createDevice({ storage: createMemoryStorage(JSON.parse(readFixture('storage.json'))) });
}

test('stored records of format 1 load', async () => {
  expectFixtureRecords(await loadStorageFixture());
});

test('stored settings and lost notes of format 1 load', async () => {
  expect((await loadStorageFixture()).getState()).toMatchObject({
    settings: { appearance: 'dark', unit: 'oz', language: 'tr', syncEnabled: true },
    lostNotes: { ayran: 'Az tuzlu olsun' },
    storageProblem: null,
  });
});

test('a cloud snapshot of format 1 is pulled', async () => {
  const { entries, syncStore } = createICloud();
  for (const [name, content] of Object.entries(JSON.parse(readFixture('cloud.json')))) {
    entries.set(name, content);
  }
  expectFixtureRecords(await createSyncedDevice(syncStore));
});

test('a backup of format 1 is imported', async () => {
  const device = await createDevice();
  device.importBackup(device.previewBackup(readFixture('backup.json')));
  expectFixtureRecords(device);
});
