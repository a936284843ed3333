// A partition is the part of the user data that one storage key holds. It has three functions:
// - selectData(userData) returns the data to store, or null if the key is to be removed. The
//   data is sorted, or two browser tabs would keep rewriting each other's equal values.
// - parseData(json) returns `{ data, isIntact }`; `data` is the valid part, or null.
// - mergeData(userData, data, baseData) returns `userData` with stored data merged in;
//   `baseData` is what the key held at its previous read or write.

import * as v from 'valibot';

import { KIND_NAMES, RECORD_KINDS } from '../../domain/records/kinds.js';
import { mergeRecordList } from '../../domain/records/merge.js';
import { cloudSchema, lostNotesSchema, settingsSchema } from '../../domain/records/userData.js';

export const KEY_PREFIX = 'ferah/';
export const SETTINGS_KEY = `${KEY_PREFIX}settings`;
const LOST_NOTES_KEY = `${KEY_PREFIX}lostNotes`;

function getShardKey(kind, shardIndex) {
  return KEY_PREFIX + (RECORD_KINDS[kind].shardCount === 1 ? kind : `${kind}/${shardIndex}`);
}

function getShardIndex(kind, record) {
  const { keyField, shardCount } = RECORD_KINDS[kind];
  const recordKey = record[keyField];
  let checksum = 0;
  for (let index = 0; index < recordKey.length; index += 1) checksum += recordKey.charCodeAt(index);
  return checksum % shardCount;
}

/** Three-way merge: applies to `current` the fields that differ between `base` and `incoming`. */
function mergeFields(current, incoming, base) {
  const changedFields = Object.keys({ ...base, ...incoming }).filter(
    (field) => JSON.stringify(incoming[field]) !== JSON.stringify(base[field]),
  );
  if (changedFields.length === 0) return current;
  const merged = { ...current };
  for (const field of changedFields) {
    if (field in incoming) merged[field] = incoming[field];
    else delete merged[field];
  }
  return merged;
}

function parseWithSchema(schema, json) {
  const result = v.safeParse(schema, json);
  return { data: result.success ? result.output : null, isIntact: result.success };
}

// Settings and cloud state share a key, so enabling sync or erasing is one atomic write.
const settingsPartition = {
  selectData: ({ settings, cloud }) => ({ settings, cloud }),
  parseData: (json) =>
    parseWithSchema(v.object({ settings: settingsSchema, cloud: cloudSchema }), json),
  mergeData(userData, data, baseData) {
    if (!data) return userData;
    return {
      ...userData,
      settings: mergeFields(userData.settings, data.settings, baseData.settings),
      cloud: mergeFields(userData.cloud, data.cloud, baseData.cloud),
    };
  },
};

const lostNotesPartition = {
  selectData({ lostNotes }) {
    const entries = Object.entries(lostNotes).sort();
    return entries.length > 0 ? Object.fromEntries(entries) : null;
  },
  parseData: (json) => parseWithSchema(lostNotesSchema, json),
  mergeData: (userData, data, baseData) => ({
    ...userData,
    lostNotes: mergeFields(userData.lostNotes, data ?? {}, baseData ?? {}),
  }),
};

function createRecordPartition(kind, shardIndex) {
  const { keyField, schema } = RECORD_KINDS[kind];
  return {
    selectData({ records }) {
      const recordList = Object.values(records[kind])
        .filter((record) => getShardIndex(kind, record) === shardIndex)
        .sort((first, second) => (first[keyField] < second[keyField] ? -1 : 1));
      return recordList.length > 0 ? recordList : null;
    },
    parseData(json) {
      if (!Array.isArray(json)) return { data: null, isIntact: false };
      const data = json.map((record) => parseWithSchema(schema, record).data).filter(Boolean);
      return { data, isIntact: data.length === json.length };
    },
    mergeData(userData, data) {
      const recordsByKey = mergeRecordList(kind, userData.records[kind], data ?? []);
      if (recordsByKey === userData.records[kind]) return userData;
      return { ...userData, records: { ...userData.records, [kind]: recordsByKey } };
    },
  };
}

/** Partitions by storage key, in write order: a lost note is stored before its replacement. */
export const PARTITIONS = new Map([
  [SETTINGS_KEY, settingsPartition],
  [LOST_NOTES_KEY, lostNotesPartition],
  ...KIND_NAMES.flatMap((kind) =>
    Array.from({ length: RECORD_KINDS[kind].shardCount }, (_, shardIndex) => [
      getShardKey(kind, shardIndex),
      createRecordPartition(kind, shardIndex),
    ]),
  ),
]);

/** Compares by object identity, so it serialises nothing. */
export function findChangedKeys(userData, nextUserData) {
  const keys = new Set();
  if (nextUserData.settings !== userData.settings || nextUserData.cloud !== userData.cloud) {
    keys.add(SETTINGS_KEY);
  }
  if (nextUserData.lostNotes !== userData.lostNotes) keys.add(LOST_NOTES_KEY);
  for (const kind of KIND_NAMES) {
    const recordsByKey = userData.records[kind];
    if (nextUserData.records[kind] === recordsByKey) continue;
    for (const [recordKey, record] of Object.entries(nextUserData.records[kind])) {
      if (record === recordsByKey[recordKey]) continue;
      keys.add(getShardKey(kind, getShardIndex(kind, record)));
    }
  }
  return [...keys];
}
