import { mergeRecords } from '../../domain/records/merge.js';
import { createEmptyRecords } from '../../domain/records/recordMaps.js';
import {
  classifyEntries,
  ERASE_PREFIX,
  HOME_PREFIX,
  MARKER_TEXT,
  parseSnapshot,
  serialiseSnapshot,
  SNAPSHOT_PREFIX,
} from './cloudEntries.js';
import { SyncError, throwIfAborted } from './SyncError.js';

const MAX_PULL_ATTEMPTS = 3;

function isSubset(names, otherNames) {
  return names.every((name) => otherNames.includes(name));
}

function assertSameAccount(listing, homes) {
  if (!homes.some((home) => listing.markers.homes.includes(home))) {
    throw new SyncError('account-changed', `The cloud lists none of the homes [${homes}]`);
  }
}

function assertKnownErasures(listing, erasures) {
  if (!isSubset(listing.markers.erasures, erasures)) {
    throw new SyncError('erased-elsewhere', `The cloud lists an erase marker not in [${erasures}]`);
  }
}

function assertSupportedFormat(listing) {
  if (listing.newerName) {
    throw new SyncError('update-required', `Entry ${listing.newerName} has a newer format`);
  }
}

/**
 * Builds the SyncStore interface on a cloud adapter. The store holds no state. Every method
 * rejects on failure and makes no further request once its `signal` is aborted.
 *
 * @param adapter Has `authorize()`, `list()`, `read(name)` (null if missing), `create(name, text)`,
 *   `delete(name)` (idempotent) and `subscribe(listener)`.
 */
export function createSyncStore({ adapter, createId }) {
  async function listEntries(signal) {
    throwIfAborted(signal);
    return classifyEntries(await adapter.list());
  }

  async function createEntry(name, text, signal) {
    throwIfAborted(signal);
    await adapter.create(name, text);
  }

  async function deleteEntries(names, signal) {
    for (const name of names) {
      throwIfAborted(signal);
      await adapter.delete(name);
    }
  }

  /** Returns the union of the valid snapshots, or null if a listed one has vanished. */
  async function readSnapshots(listing, signal) {
    const { erasures } = listing.markers;
    const snapshotNames = [];
    let records = createEmptyRecords();
    for (const name of listing.snapshotNames) {
      throwIfAborted(signal);
      const text = await adapter.read(name);
      if (text === null) return null;
      const snapshot = parseSnapshot(text);
      if (snapshot.error === 'newer') {
        throw new SyncError('update-required', `Snapshot ${name} has an unknown record kind`);
      }
      if (snapshot.error) continue;

      if (!isSubset(erasures, snapshot.erasures)) {
        await deleteEntries([name], signal);
        continue;
      }
      // iCloud can deliver a snapshot before the erase marker that it follows.
      if (!isSubset(snapshot.erasures, erasures)) continue;
      records = mergeRecords(records, snapshot.records);
      snapshotNames.push(name);
    }
    return { records, snapshotNames, markers: listing.markers };
  }

  return {
    hasPersonalCloud: true,

    /** Shows the platform's consent screen, if it has one. */
    authorize: () => adapter.authorize(),

    /** Calls `listener({ isCloudFull })` on external changes. Returns the unsubscribe function. */
    subscribe: (listener) => adapter.subscribe(listener),

    /** Resolves to the account's markers `{ homes, erasures }`, creating a home if none exists. */
    async connect({ signal } = {}) {
      const listing = await listEntries(signal);
      if (listing.markers.homes.length > 0) return listing.markers;
      assertSupportedFormat(listing);
      const home = HOME_PREFIX + createId();
      await createEntry(home, MARKER_TEXT, signal);
      return { ...listing.markers, homes: [home] };
    },

    /**
     * Resolves to `{ records, snapshotNames, markers }`. `records` holds all records whatever
     * `since` is, because filtering on `updatedAt` would drop offline edits that arrive late.
     * @param markers The result of `connect` or of the previous `pull`.
     */
    async pull(since, { markers, signal }) {
      for (let attempt = 0; attempt < MAX_PULL_ATTEMPTS; attempt += 1) {
        const listing = await listEntries(signal);
        assertSameAccount(listing, markers.homes);
        assertSupportedFormat(listing);
        const pulled = await readSnapshots(listing, signal);
        if (!pulled) continue;
        assertKnownErasures(listing, markers.erasures);
        return pulled;
      }
      throw new SyncError('unavailable', `Snapshots vanished in ${MAX_PULL_ATTEMPTS} attempts`);
    },

    /** Replaces the snapshots of a `pull` with one snapshot; `records` must include theirs. */
    async push(records, { markers, snapshotNames, signal }) {
      const name = SNAPSHOT_PREFIX + createId();
      await createEntry(name, serialiseSnapshot(records, markers.erasures), signal);

      // After an erase or an account switch since the pull, the new snapshot must not stay.
      const listing = await listEntries(signal);
      try {
        assertSameAccount(listing, markers.homes);
        assertKnownErasures(listing, markers.erasures);
      } catch (error) {
        await deleteEntries([name], signal);
        throw error;
      }
      await deleteEntries(snapshotNames, signal);
    },

    /** Creates the erase marker, then deletes the snapshots of every format. Safe to retry. */
    async erase({ markerId, homes, signal }) {
      const listing = await listEntries(signal);
      // A device that never connected has no home, and needs no confirmation for an empty cloud.
      if (homes.length === 0 && listing.dataNames.length === 0) return;
      assertSameAccount(listing, homes);
      const marker = ERASE_PREFIX + markerId;
      if (!listing.markers.erasures.includes(marker)) {
        await createEntry(marker, MARKER_TEXT, signal);
      }
      // Listed again to include a snapshot that was pushed just before the marker.
      await deleteEntries((await listEntries(signal)).dataNames, signal);
    },
  };
}
