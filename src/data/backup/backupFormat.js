import * as v from 'valibot';

import { FORMAT_VERSION } from '../../domain/records/kinds.js';
import { parseRecordLists, toRecordLists } from '../../domain/records/recordMaps.js';
import { countUtf8Bytes } from '../storage/capacity.js';

export const MAX_BACKUP_BYTES = 10_000_000;
export const BACKUP_MIME_TYPE = 'application/json';

const APP_NAME = 'ferah';
const JSON_STRING_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"?/g;

const jsonSchema = v.pipe(v.string(), v.parseJson());

function formatLocalDate(date) {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

export function serialiseBackup(records, nowMs) {
  const exportedAt = new Date(nowMs);
  const backup = {
    app: APP_NAME,
    format: FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    records: toRecordLists(records),
  };
  return {
    fileName: `${APP_NAME}-backup-${formatLocalDate(exportedAt)}.json`,
    text: JSON.stringify(backup),
  };
}

function classifySyntaxError(json) {
  const structure = json.replace(JSON_STRING_PATTERN, '');
  const hasUnclosedBrace = structure.split('{').length > structure.split('}').length;
  if (json.startsWith('{') && hasUnclosedBrace) return 'truncated';
  return json.includes(`"${APP_NAME}"`) ? 'invalid' : 'foreign';
}

/**
 * @returns `{ error: null, records }` or
 *   `{ error: 'empty' | 'truncated' | 'foreign' | 'newer' | 'too-large' | 'invalid' }`.
 */
export function parseBackup(text) {
  if (countUtf8Bytes(text) > MAX_BACKUP_BYTES) return { error: 'too-large' };
  // trim() also removes a byte order mark.
  const json = text.trim();
  if (json === '') return { error: 'empty' };

  const result = v.safeParse(jsonSchema, json);
  if (!result.success) return { error: classifySyntaxError(json) };
  const backup = result.output;
  if (backup?.app !== APP_NAME) return { error: 'foreign' };
  if (backup.format > FORMAT_VERSION) return { error: 'newer' };
  if (backup.format !== FORMAT_VERSION) return { error: 'invalid' };
  return parseRecordLists(backup.records);
}
