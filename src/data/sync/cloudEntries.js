// Names and contents of cloud entries. An entry is written once and never modified.

import * as v from 'valibot';

import { FORMAT_VERSION } from '../../domain/records/kinds.js';
import { parseRecordLists, toRecordLists } from '../../domain/records/recordMaps.js';

export const HOME_PREFIX = 'home-';
export const ERASE_PREFIX = 'erase-';
export const SNAPSHOT_PREFIX = `data-v${FORMAT_VERSION}-`;
export const MARKER_TEXT = '{}';

const ANY_SNAPSHOT_PATTERN = /^data-v(\d+)-/;

const snapshotSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ erasures: v.array(v.string()), records: v.unknown() }),
);

export function classifyEntries(names) {
  const filterNames = (prefix) => names.filter((name) => name.startsWith(prefix)).sort();
  return {
    markers: { homes: filterNames(HOME_PREFIX), erasures: filterNames(ERASE_PREFIX) },
    snapshotNames: filterNames(SNAPSHOT_PREFIX),
    dataNames: filterNames('data-'),
    newerName: names.find((name) => Number(ANY_SNAPSHOT_PATTERN.exec(name)?.[1]) > FORMAT_VERSION),
  };
}

export function serialiseSnapshot(records, erasures) {
  return JSON.stringify({ erasures, records: toRecordLists(records) });
}

/** @returns `{ error: null, erasures, records }` or `{ error: 'invalid' | 'newer' }`. */
export function parseSnapshot(text) {
  const result = v.safeParse(snapshotSchema, text);
  if (!result.success) return { error: 'invalid' };
  return { erasures: result.output.erasures, ...parseRecordLists(result.output.records) };
}
