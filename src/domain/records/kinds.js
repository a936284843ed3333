import * as v from 'valibot';

import { CONTAINS_FLAGS } from '../../constants/flags.js';
import {
  MAX_NOTE_LENGTH,
  MAX_OWN_RECIPE_COUNT,
  MAX_PARTY_GLASSES,
  MAX_PREP_MINUTES,
  MAX_REST_MINUTES,
  MAX_SERVINGS,
  MAX_STARS,
} from '../../constants/limits.js';
import {
  DIFFICULTIES,
  GLASSES,
  INGREDIENT_CATEGORIES,
  STYLES,
  TEMPERATURES,
} from '../../constants/vocabulary.js';
import {
  createIntegerSchema,
  createSubsetSchema,
  idSchema,
  linesSchema,
  nameSchema,
  stepsSchema,
  timestampSchema,
} from './fieldSchemas.js';

/** Version of stored values, cloud snapshots and backup files. */
export const FORMAT_VERSION = 1;

const revisionsSchema = v.optional(v.pipe(v.array(idSchema), v.nonEmpty()), ['initial']);

/**
 * @param keyField Field that identifies a record within its kind.
 * @param content Schemas of the fields that the user edits. Tombstones omit them.
 * @param uuidField Field that receives a uuid when the record is created.
 * @param creationTimeField Field that receives the time when the record is created.
 * @param hasRevisions Whether a record lists the ids of its latest edits, oldest first.
 * @param shardCount Number of storage keys for the kind. Part of the storage format.
 * @param maxCount Maximum number of live records.
 */
function defineKind({
  keyField,
  content = {},
  uuidField = null,
  creationTimeField = null,
  hasRevisions = false,
  shardCount = 1,
  maxCount = Infinity,
}) {
  const commonFields = {
    [keyField]: idSchema,
    updatedAt: timestampSchema,
    ...(hasRevisions && { revisions: revisionsSchema }),
  };
  const liveSchema = v.object({
    ...commonFields,
    deleted: v.literal(false),
    ...(uuidField && { [uuidField]: idSchema }),
    ...(creationTimeField && { [creationTimeField]: timestampSchema }),
    ...content,
  });
  const tombstoneSchema = v.object({ ...commonFields, deleted: v.literal(true) });

  return {
    keyField,
    schema: v.variant('deleted', [liveSchema, tombstoneSchema]),
    contentFields: Object.keys(content),
    uuidField,
    creationTimeField,
    hasRevisions,
    shardCount,
    maxCount,
  };
}

/** Storage, sync, backup and erase all iterate over this table. */
export const RECORD_KINDS = {
  bar: defineKind({ keyField: 'ingredientId', creationTimeField: 'addedAt' }),
  favourites: defineKind({ keyField: 'recipeId', creationTimeField: 'createdAt' }),
  notes: defineKind({
    keyField: 'recipeId',
    uuidField: 'id',
    hasRevisions: true,
    content: { text: v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH)) },
  }),
  adaptations: defineKind({
    keyField: 'recipeId',
    uuidField: 'id',
    content: { ingredients: linesSchema, steps: stepsSchema },
  }),
  ratings: defineKind({
    keyField: 'recipeId',
    content: { stars: createIntegerSchema(1, MAX_STARS) },
  }),
  shopping: defineKind({ keyField: 'ingredientId' }),
  avoidedFlags: defineKind({ keyField: 'flag' }),
  avoidedIngredients: defineKind({ keyField: 'ingredientId' }),
  partyItems: defineKind({
    keyField: 'recipeId',
    content: { glasses: createIntegerSchema(1, MAX_PARTY_GLASSES) },
  }),
  ownIngredients: defineKind({
    keyField: 'id',
    uuidField: 'id',
    content: {
      name: nameSchema,
      category: v.picklist(INGREDIENT_CATEGORIES),
      contains: createSubsetSchema(CONTAINS_FLAGS),
      isContainsComplete: v.optional(v.boolean(), false),
    },
  }),
  ownRecipes: defineKind({
    keyField: 'id',
    uuidField: 'id',
    // 1,000 recipes exceed the 2 MB that Android can read from one key.
    shardCount: 16,
    maxCount: MAX_OWN_RECIPE_COUNT,
    content: {
      name: nameSchema,
      styles: createSubsetSchema(STYLES),
      glass: v.picklist(GLASSES),
      temperature: v.picklist(TEMPERATURES),
      prepMinutes: createIntegerSchema(1, MAX_PREP_MINUTES),
      restMinutes: createIntegerSchema(0, MAX_REST_MINUTES),
      difficulty: v.picklist(DIFFICULTIES),
      baseServings: createIntegerSchema(1, MAX_SERVINGS),
      imageAsset: idSchema,
      sourceRecipeId: v.nullable(idSchema),
      ingredients: linesSchema,
      steps: stepsSchema,
    },
  }),
};

export const KIND_NAMES = Object.keys(RECORD_KINDS);
