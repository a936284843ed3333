// `context` is `{ nowMs, createId }` throughout this module.

import * as v from 'valibot';

import { RECORD_KINDS } from './kinds.js';

const MAX_REVISION_COUNT = 16;

/** An edit is stamped after the version it replaces, even if the device clock is behind. */
function createVersionFields(kind, previous, { nowMs, createId }) {
  const updatedAtMs = previous ? Math.max(nowMs, Date.parse(previous.updatedAt) + 1) : nowMs;
  const versionFields = { updatedAt: new Date(updatedAtMs).toJSON() };
  if (RECORD_KINDS[kind].hasRevisions) {
    const revisions = [...(previous?.revisions ?? []), createId()];
    versionFields.revisions = revisions.slice(-MAX_REVISION_COUNT);
  }
  return versionFields;
}

function createLiveRecord(kind, fields, previous, context) {
  const { uuidField, creationTimeField } = RECORD_KINDS[kind];
  const record = { ...fields, ...createVersionFields(kind, previous, context), deleted: false };
  if (uuidField) {
    record[uuidField] = previous?.[uuidField] ?? fields[uuidField] ?? context.createId();
  }
  if (creationTimeField) {
    record[creationTimeField] = previous?.[creationTimeField] ?? new Date(context.nowMs).toJSON();
  }
  return record;
}

function replaceRecords(records, kind, editedList) {
  if (editedList.length === 0) return records;
  const { keyField, schema } = RECORD_KINDS[kind];
  const result = v.safeParse(v.array(schema), editedList);
  if (!result.success) return null;
  const editedByKey = Object.fromEntries(result.output.map((record) => [record[keyField], record]));
  return { ...records, [kind]: { ...records[kind], ...editedByKey } };
}

/** Returns `records` with one live record per item of `fieldsList`, or null if one is invalid. */
export function applySaves(records, kind, fieldsList, context) {
  const { keyField } = RECORD_KINDS[kind];
  const liveRecords = fieldsList.map((fields) =>
    createLiveRecord(kind, fields, records[kind][fields[keyField]], context),
  );
  return replaceRecords(records, kind, liveRecords);
}

/** Returns `records` with a tombstone for each live record in `keys`, or null if one is invalid. */
export function applyDeletions(records, kind, keys, context) {
  const tombstones = keys
    .filter((key) => records[kind][key]?.deleted === false)
    .map((key) => ({
      [RECORD_KINDS[kind].keyField]: key,
      ...createVersionFields(kind, records[kind][key], context),
      deleted: true,
    }));
  return replaceRecords(records, kind, tombstones);
}
