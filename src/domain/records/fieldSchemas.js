import * as v from 'valibot';

import {
  MAX_AMOUNT_ML,
  MAX_COUNT,
  MAX_LINE_COUNT,
  MAX_NAME_LENGTH,
  MAX_STEP_COUNT,
  MAX_STEP_LENGTH,
} from '../../constants/limits.js';
import { UNIT_LABELS } from '../../constants/units.js';

const MAX_ID_LENGTH = 200;

export function createIntegerSchema(minimum, maximum) {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

function createTextSchema(maxLength) {
  return v.pipe(v.string(), v.nonEmpty(), v.maxLength(maxLength));
}

function createAmountSchema(maximum) {
  return v.nullable(v.pipe(v.number(), v.gtValue(0), v.maxValue(maximum)));
}

/** An array of distinct members of `options`. */
export function createSubsetSchema(options) {
  return v.pipe(
    v.array(v.picklist(options)),
    v.check((values) => new Set(values).size === values.length),
  );
}

/** Ids index plain objects, so inherited property names such as `__proto__` are rejected. */
export const idSchema = v.pipe(
  v.string(),
  v.check((id) => id !== '' && id.length <= MAX_ID_LENGTH && !(id in Object.prototype)),
);

/** Accepts an ISO 8601 time with any UTC offset and outputs the `toISOString` format. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform((timestamp) => new Date(timestamp.replace(' ', 'T')).toJSON()),
  // toJSON returns null for an invalid date, and six year digits beyond 9999.
  v.string(),
  v.isoTimestamp(),
);

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);

function hasConsistentAmount({ amountMl, count, unitLabel }) {
  return count === null ? unitLabel === null : unitLabel !== null && amountMl === null;
}

const lineSchema = v.pipe(
  v.object({
    ingredientId: idSchema,
    amountMl: createAmountSchema(MAX_AMOUNT_ML),
    count: createAmountSchema(MAX_COUNT),
    unitLabel: v.nullable(v.picklist(UNIT_LABELS)),
    optional: v.boolean(),
    yieldRatio: v.optional(v.pipe(v.number(), v.finite(), v.minValue(0))),
  }),
  v.check(hasConsistentAmount),
);

export const linesSchema = v.pipe(v.array(lineSchema), v.nonEmpty(), v.maxLength(MAX_LINE_COUNT));

export const stepsSchema = v.pipe(
  v.array(createTextSchema(MAX_STEP_LENGTH)),
  v.nonEmpty(),
  v.maxLength(MAX_STEP_COUNT),
);
