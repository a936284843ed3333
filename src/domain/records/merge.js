import { KIND_NAMES, RECORD_KINDS } from './kinds.js';

/**
 * The conflict rule: later `updatedAt`, then live over deleted, then the greater JSON.
 * Every record is the output of its schema, which fixes the key order, so its JSON is canonical.
 */
export function supersedesRecord(candidate, current) {
  if (!current) return true;
  if (candidate === current) return false;
  if (candidate.updatedAt !== current.updatedAt) {
    return Date.parse(candidate.updatedAt) > Date.parse(current.updatedAt);
  }
  if (candidate.deleted !== current.deleted) return current.deleted;
  return JSON.stringify(candidate) > JSON.stringify(current);
}

/** Returns `recordsByKey` itself if no record of `incomingList` wins. */
export function mergeRecordList(kind, recordsByKey, incomingList) {
  const { keyField } = RECORD_KINDS[kind];
  const merged = { ...recordsByKey };
  let hasChanged = false;
  for (const record of incomingList) {
    if (supersedesRecord(record, merged[record[keyField]])) {
      merged[record[keyField]] = record;
      hasChanged = true;
    }
  }
  return hasChanged ? merged : recordsByKey;
}

/** Unchanged records, unchanged kinds and an unchanged `records` keep their object identity. */
export function mergeRecords(records, incomingRecords) {
  let merged = records;
  for (const kind of KIND_NAMES) {
    const recordsByKey = mergeRecordList(kind, records[kind], Object.values(incomingRecords[kind]));
    if (recordsByKey !== records[kind]) merged = { ...merged, [kind]: recordsByKey };
  }
  return merged;
}

/** Returns `{ [recipeId]: text }` for the notes that a merge replaced with a concurrent edit. */
export function findLostNotes(notes, mergedNotes) {
  const lostNotes = Object.values(notes).filter((note) => {
    const winner = mergedNotes[note.recipeId];
    if (note.deleted || winner.text === note.text) return false;
    return !winner.revisions.includes(note.revisions.at(-1));
  });
  return Object.fromEntries(lostNotes.map((note) => [note.recipeId, note.text]));
}
