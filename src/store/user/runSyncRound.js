import { SyncError, throwIfAborted } from '../../data/sync/SyncError.js';
import { mergeRecords } from '../../domain/records/merge.js';

// Each step checks `signal` after a request, because an aborted round must not change local data.

async function adoptAccount({ localData, syncStore, signal }) {
  const markers = await syncStore.connect({ signal });
  throwIfAborted(signal);
  const { pendingErase } = localData.getUserData().cloud;
  await localData.updateDeviceState({
    cloud: pendingErase ? { pendingErase: { ...pendingErase, homes: markers.homes } } : { markers },
  });
}

async function finishErase({ localData, syncStore, signal }) {
  const { pendingErase } = localData.getUserData().cloud;
  await localData.flushWrites();
  await syncStore.erase({ ...pendingErase, signal });
  throwIfAborted(signal);
  await localData.updateDeviceState({ cloud: { pendingErase: null } });
}

async function exchangeRecords({ localData, syncStore, signal, now }) {
  const { settings, cloud } = localData.getUserData();
  const pulled = await syncStore.pull(settings.lastSyncAt, { markers: cloud.markers, signal });
  throwIfAborted(signal);

  // Read after the pull, so that edits made during it are kept.
  const records = mergeRecords(localData.getUserData().records, pulled.records);
  const { error } = localData.commitRecords(records);
  if (error) throw new SyncError('storage-full', `The pulled records were rejected: ${error}`);
  await localData.flushWrites();

  const { markers, snapshotNames } = pulled;
  const hasLocalChanges = mergeRecords(pulled.records, records) !== pulled.records;
  if (hasLocalChanges) await syncStore.push(records, { markers, snapshotNames, signal });
  throwIfAborted(signal);
  await localData.updateDeviceState({
    settings: { lastSyncAt: new Date(now()).toISOString() },
    cloud: { markers },
  });
}

/** @param round `{ localData, syncStore, signal, now, isAccountConfirmed }` */
export async function runSyncRound(round) {
  const { getUserData } = round.localData;
  if (round.isAccountConfirmed) await adoptAccount(round);
  if (getUserData().cloud.pendingErase) await finishErase(round);
  if (!getUserData().settings.syncEnabled) return;
  if (!getUserData().cloud.markers) await adoptAccount(round);
  await exchangeRecords(round);
}
