// Three real user stores on one cloud. Every cloud request waits until a command completes it,
// so a list of commands determines the interleaving exactly.

import { createSyncStore } from '../../../../src/data/sync/createSyncStore.js';
import { createMemoryStorage } from '../../../fakes/memoryStorage.js';
import { createMemoryAdapter } from '../../../fakes/memorySyncStore.js';
import { createDevice, flushMicrotasks, START_TIME_MS } from './devices.js';

export const DEVICE_COUNT = 3;

function serialiseVersion(kind, record) {
  return `${kind} ${JSON.stringify(record)}`;
}

/** Returns one string for each record. Accepts record maps and record lists. */
export function listVersions(records) {
  return Object.entries(records).flatMap(([kind, kindRecords]) =>
    Object.values(kindRecords).map((record) => serialiseVersion(kind, record)),
  );
}

export async function createSimulation() {
  const entries = new Map();
  const pendingRequests = [];
  const devices = [];
  const stopFunctions = [];
  const writtenVersions = new Set();
  /** `{ deviceIndex, kind, key, record }` of each edit whose device has not been erased since. */
  let retainedEdits = [];
  /** The versions that existed at an erase, by its marker name. */
  const versionsByMarker = new Map();
  /** Erased versions that no user has since asked to upload. */
  const erasedVersions = new Set();
  let idCount = 0;
  let isHoldingRequests = false;

  const createId = () => `id-${(idCount += 1)}`;

  function allowUpload(device) {
    listVersions(device.getState().records).forEach((version) => erasedVersions.delete(version));
  }

  function storeEntry(name, text) {
    if (versionsByMarker.has(name) && !entries.has(name)) {
      versionsByMarker.get(name).forEach((version) => erasedVersions.add(version));
      // Enabling sync is a request to upload that takes effect at the first contact.
      for (const device of devices) {
        const { settings, cloud } = device.getState();
        if (settings.syncEnabled && cloud.markers === null) allowUpload(device);
      }
    }
    entries.set(name, text);
  }

  async function waitForOutcome() {
    if (!isHoldingRequests) return 'success';
    return new Promise((resolve) => pendingRequests.push(resolve));
  }

  function assertSuccess(outcome) {
    if (outcome !== 'success') throw new Error(`Simulated request outcome: ${outcome}`);
  }

  const adapter = {
    ...createMemoryAdapter(entries, async () => assertSuccess(await waitForOutcome())),
    async create(name, text) {
      const outcome = await waitForOutcome();
      if (outcome === 'torn-write') storeEntry(name, text.slice(0, text.length / 2));
      else if (outcome !== 'outage') storeEntry(name, text);
      assertSuccess(outcome);
    },
  };
  const syncStore = createSyncStore({ adapter, createId });

  async function launchDevice(deviceIndex, options) {
    devices[deviceIndex] = await createDevice({ syncStore, createId, ...options });
    stopFunctions[deviceIndex] = devices[deviceIndex].start();
  }

  function trackEdit({ deviceIndex, kind, key }, applyEdit) {
    const getRecord = () => devices[deviceIndex].getState().records[kind][key];
    const previous = getRecord();
    expect(applyEdit().error).toBeNull();
    const record = getRecord();
    if (record === previous) return;
    retainedEdits.push({ deviceIndex, kind, key, record });

    // With skewed clocks, a new edit can equal an erased version.
    const version = serialiseVersion(kind, record);
    writtenVersions.add(version);
    [erasedVersions, ...versionsByMarker.values()].forEach((versions) => versions.delete(version));
  }

  const commandHandlers = {
    save(device, command) {
      // Each schema keeps only the fields of its kind.
      const { kind, key } = command;
      const fields = { ingredientId: key, recipeId: key, text: createId() };
      trackEdit(command, () => device.saveRecords(kind, [fields]));
    },
    delete(device, command) {
      trackEdit(command, () => device.deleteRecords(command.kind, [command.key]));
    },
    skewClock(device, { offsetMs }) {
      device.clock.nowMs = START_TIME_MS + offsetMs;
    },
    sync(device) {
      if (device.getState().syncNotice === 'account-changed') device.confirmCloudAccount();
      else device.syncNow();
    },
    enableSync(device) {
      if (!device.getState().settings.syncEnabled) allowUpload(device);
      device.setSyncEnabled(true);
    },
    disableSync(device) {
      device.setSyncEnabled(false);
    },
    erase(device, { deviceIndex }) {
      const { syncEnabled } = device.getState().settings;
      device.eraseData();
      retainedEdits = retainedEdits.filter((edit) => edit.deviceIndex !== deviceIndex);
      if (!syncEnabled) return;
      const { markerId } = device.getState().cloud.pendingErase;
      versionsByMarker.set(`erase-${markerId}`, new Set(writtenVersions));
    },
    // A request of the stopped store stays pending, so it can complete after the restart.
    async restart({ storage, clock }, { deviceIndex }) {
      stopFunctions[deviceIndex]();
      const storageCopy = createMemoryStorage(storage.getEntries());
      await launchDevice(deviceIndex, { storage: storageCopy, nowMs: clock.nowMs });
    },
    completeRequest(device, { requestIndex, outcome }) {
      if (pendingRequests.length === 0) return;
      const [resolveRequest] = pendingRequests.splice(requestIndex % pendingRequests.length, 1);
      resolveRequest(outcome);
    },
  };

  async function runCommand(command) {
    await commandHandlers[command.type](devices[command.deviceIndex], command);
    await flushMicrotasks();
  }

  async function runOnEveryDevice(type) {
    for (const deviceIndex of devices.keys()) await runCommand({ type, deviceIndex });
  }

  for (let deviceIndex = 0; deviceIndex < DEVICE_COUNT; deviceIndex += 1) {
    await launchDevice(deviceIndex);
  }
  await runOnEveryDevice('enableSync');
  isHoldingRequests = true;

  return {
    devices,
    entries,
    writtenVersions,
    erasedVersions,
    getRetainedEdits: () => retainedEdits,
    runCommand,
    runOnEveryDevice,

    /** Lets every pending and future request succeed. */
    async releaseRequests() {
      while (pendingRequests.length > 0) {
        await runCommand({ type: 'completeRequest', requestIndex: 0, outcome: 'success' });
      }
      isHoldingRequests = false;
    },

    /** Resolves to the records that a new device would pull. Works on a copy of the cloud. */
    async pullCloudRecords() {
      const copyAdapter = createMemoryAdapter(new Map(entries), () => {});
      const observer = createSyncStore({ adapter: copyAdapter, createId });
      return (await observer.pull(null, { markers: await observer.connect() })).records;
    },

    stopDevices: () => stopFunctions.forEach((stopDevice) => stopDevice()),
  };
}
