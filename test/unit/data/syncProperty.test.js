import * as fc from 'fast-check';

import { DAY_MS } from './support/devices.js';
import { createSimulation, DEVICE_COUNT, listVersions } from './support/syncSimulation.js';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 150);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = 120_000 + SCHEDULE_COUNT * 200;

function defineCommand(type, weight, fields = {}) {
  const deviceIndex = fc.nat(DEVICE_COUNT - 1);
  return { weight, arbitrary: fc.record({ type: fc.constant(type), deviceIndex, ...fields }) };
}

const recordFields = { kind: fc.constantFrom('bar', 'notes'), key: fc.constantFrom('a', 'b', 'c') };
const requestIndex = fc.nat(5);
const failure = fc.constantFrom('outage', 'torn-write', 'lost-response');

const scheduleArbitrary = fc.array(
  fc.oneof(
    defineCommand('completeRequest', 55, { requestIndex, outcome: fc.constant('success') }),
    defineCommand('completeRequest', 5, { requestIndex, outcome: failure }),
    defineCommand('save', 12, recordFields),
    defineCommand('delete', 6, recordFields),
    defineCommand('sync', 14),
    defineCommand('skewClock', 4, { offsetMs: fc.constantFrom(-DAY_MS, 0, 1, 2, 1000, DAY_MS) }),
    defineCommand('enableSync', 6),
    defineCommand('disableSync', 1),
    defineCommand('restart', 2),
    defineCommand('erase', 1),
  ),
  { minLength: 20, maxLength: 200, size: 'max' },
);

function expectNoErasedVersion(simulation, records) {
  const versions = listVersions(records);
  expect(versions.filter((version) => simulation.erasedVersions.has(version))).toEqual([]);
}

async function expectConvergence(simulation) {
  const cloudRecords = await simulation.pullCloudRecords();
  for (const device of simulation.devices) {
    expect(device.getState().syncState).toBe('idle');
    expect(device.getState().records).toEqual(cloudRecords);
  }
}

/** The conflict rule as one sortable string, independent of the merge code. */
function getSortKey(record) {
  return `${record.updatedAt} ${record.deleted ? 0 : 1} ${JSON.stringify(record)}`;
}

function expectNoLostEdit(simulation) {
  const { records } = simulation.devices[0].getState();
  const lostEdits = simulation.getRetainedEdits().filter(({ kind, key, record }) => {
    const finalRecord = records[kind][key];
    return !finalRecord || getSortKey(finalRecord) < getSortKey(record);
  });
  expect(lostEdits).toEqual([]);
  expect([...simulation.writtenVersions]).toEqual(expect.arrayContaining(listVersions(records)));
}

async function checkCommand(simulation, command) {
  const entryCount = simulation.entries.size;
  const previousStates = simulation.devices.map((device) => device.getState());
  await simulation.runCommand(command);

  if (simulation.entries.size !== entryCount) {
    expectNoErasedVersion(simulation, await simulation.pullCloudRecords());
  }
  if (command.type !== 'completeRequest') return;
  // A late response must not change a device whose sync is off, as it is after an erase.
  for (const [deviceIndex, { settings, records }] of previousStates.entries()) {
    if (settings.syncEnabled) continue;
    expect(simulation.devices[deviceIndex].getState().records).toBe(records);
  }
}

async function checkSchedule(schedule) {
  const simulation = await createSimulation();
  try {
    for (const command of schedule) await checkCommand(simulation, command);
    await simulation.releaseRequests();
    await simulation.runOnEveryDevice('sync');
    // The second pass confirms accounts; the third sees the erases that this completes.
    await simulation.runOnEveryDevice('sync');
    await simulation.runOnEveryDevice('sync');
    expectNoErasedVersion(simulation, await simulation.pullCloudRecords());

    await simulation.runOnEveryDevice('enableSync');
    await simulation.runOnEveryDevice('sync');
    await expectConvergence(simulation);
    expectNoLostEdit(simulation);
    expectNoErasedVersion(simulation, await simulation.pullCloudRecords());
  } finally {
    simulation.stopDevices();
  }
}

test(
  `three devices converge without losing edits or restoring erased data (${SCHEDULE_COUNT} schedules)`,
  () =>
    fc.assert(fc.asyncProperty(scheduleArbitrary, checkSchedule), {
      numRuns: SCHEDULE_COUNT,
      seed: SEED,
    }),
  TIMEOUT_MS,
);
