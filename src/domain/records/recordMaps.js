// In memory, records are `{ [kind]: { [key]: record } }`. Serialised, they are `{ [kind]: record[] }`.

import * as v from 'valibot';

import { idSchema } from './fieldSchemas.js';
import { KIND_NAMES, RECORD_KINDS } from './kinds.js';
import { mergeRecordList } from './merge.js';

/** Returns `{ [kind]: getValue(kind) }` for every kind. */
export function mapKinds(getValue) {
  return Object.fromEntries(KIND_NAMES.map((kind) => [kind, getValue(kind)]));
}

export function createEmptyRecords() {
  return mapKinds(() => ({}));
}

export function countLiveRecords(recordsByKey) {
  return Object.values(recordsByKey).filter((record) => !record.deleted).length;
}

/** Whether `nextRecords` adds live records beyond the `maxCount` of a kind. */
export function exceedsMaxCount(records, nextRecords) {
  return KIND_NAMES.filter((kind) => nextRecords[kind] !== records[kind]).some((kind) => {
    const nextCount = countLiveRecords(nextRecords[kind]);
    return nextCount > RECORD_KINDS[kind].maxCount && nextCount > countLiveRecords(records[kind]);
  });
}

export function toRecordLists(records) {
  return mapKinds((kind) => Object.values(records[kind]));
}

const recordListsSchema = v.object(
  mapKinds((kind) => v.optional(v.array(RECORD_KINDS[kind].schema), [])),
);

/**
 * Validates serialised records. An unknown kind can only come from a later app version.
 * @returns `{ error: null, records }` or `{ error: 'invalid' | 'newer' }`.
 */
export function parseRecordLists(recordLists) {
  const result = v.safeParse(recordListsSchema, recordLists, { abortEarly: true });
  if (!result.success || Array.isArray(recordLists)) return { error: 'invalid' };

  const unknownKind = Object.keys(recordLists).find((kind) => !KIND_NAMES.includes(kind));
  if (unknownKind !== undefined)
    return { error: v.is(idSchema, unknownKind) ? 'newer' : 'invalid' };

  return {
    error: null,
    records: mapKinds((kind) => mergeRecordList(kind, {}, result.output[kind])),
  };
}
