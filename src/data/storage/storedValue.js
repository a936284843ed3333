// A stored value is the JSON of `{ format, generation, data }`. Erasing raises the generation,
// which invalidates every older value with one write.

import * as v from 'valibot';

import { FORMAT_VERSION } from '../../domain/records/kinds.js';
import { KEY_PREFIX, PARTITIONS } from './partitions.js';

const QUARANTINE_PREFIX = `${KEY_PREFIX}quarantine/`;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    format: v.pipe(v.number(), v.minValue(1)),
    generation: v.optional(v.pipe(v.number(), v.safeInteger()), 0),
    data: v.optional(v.unknown()),
  }),
);

/** Returns null for null `data`. */
export function serialiseValue(data, generation) {
  return data === null ? null : JSON.stringify({ format: FORMAT_VERSION, generation, data });
}

/**
 * @returns `{ generation, data, isIntact }`; `generation` and `data` are null where unknown.
 * @throws If a later app version wrote `text`, which must then stay under its key.
 */
export function parseValue(key, text) {
  if (text === null) return { generation: null, data: null, isIntact: true };
  const result = v.safeParse(envelopeSchema, text);
  if (!result.success) return { generation: null, data: null, isIntact: false };
  const { format, generation, data } = result.output;
  if (format > FORMAT_VERSION) {
    throw new Error(`Storage key ${key} has format ${format}; expected ${FORMAT_VERSION}`);
  }
  return { generation, ...PARTITIONS.get(key).parseData(data) };
}

/** The key that preserves a corrupt value of `key`. */
export function createQuarantineKey(key, generation, uuid) {
  return `${QUARANTINE_PREFIX}${generation}/${uuid}/${key.slice(KEY_PREFIX.length)}`;
}

export function isQuarantineKey(key) {
  return key.startsWith(QUARANTINE_PREFIX);
}

export function getQuarantineGeneration(key) {
  return Number.parseInt(key.slice(QUARANTINE_PREFIX.length), 10);
}
