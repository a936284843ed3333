import { applySaves } from './edit.js';
import { KIND_NAMES, RECORD_KINDS } from './kinds.js';
import { mergeRecords, supersedesRecord } from './merge.js';
import { countLiveRecords, mapKinds } from './recordMaps.js';

/** A missing record and a tombstone both have null content. */
function serialiseContent(kind, record) {
  if (!record || record.deleted) return null;
  return JSON.stringify(RECORD_KINDS[kind].contentFields.map((field) => record[field]));
}

/** Partitions the imported records whose content differs from the local record's. */
function compareKind(kind, records, importedRecords) {
  const changed = [];
  const skipped = [];
  for (const [key, imported] of Object.entries(importedRecords[kind])) {
    const local = records[kind][key];
    if (serialiseContent(kind, imported) === serialiseContent(kind, local)) continue;
    if (supersedesRecord(imported, local)) changed.push(imported);
    else if (!imported.deleted) skipped.push(imported);
  }
  return { changed, skipped };
}

/** `changeCount` includes `deletionCount`, the live local records that the import deletes. */
export function summariseImport(records, importedRecords) {
  const comparisons = KIND_NAMES.map((kind) => compareKind(kind, records, importedRecords));
  const changed = comparisons.flatMap((comparison) => comparison.changed);
  return {
    countsByKind: mapKinds((kind) => countLiveRecords(importedRecords[kind])),
    changeCount: changed.length,
    deletionCount: changed.filter((record) => record.deleted).length,
    skippedCount: comparisons.flatMap((comparison) => comparison.skipped).length,
  };
}

/** Merges `importedRecords`, then saves those that lost as new edits. Null as in `applySaves`. */
export function restoreRecords(records, importedRecords, context) {
  let restored = mergeRecords(records, importedRecords);
  for (const kind of KIND_NAMES) {
    const { skipped } = compareKind(kind, records, importedRecords);
    restored = applySaves(restored, kind, skipped, context);
    if (!restored) return null;
  }
  return restored;
}
