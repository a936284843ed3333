import * as v from 'valibot';

import { DISPLAY_UNITS } from '../../constants/units.js';
import { APPEARANCES, LANGUAGES } from '../../constants/vocabulary.js';
import { idSchema, timestampSchema } from './fieldSchemas.js';
import { createEmptyRecords } from './recordMaps.js';

export const settingsSchema = v.object({
  appearance: v.picklist(APPEARANCES),
  unit: v.picklist(DISPLAY_UNITS),
  language: v.picklist(LANGUAGES),
  syncEnabled: v.boolean(),
  lastSyncAt: v.nullable(timestampSchema),
});

const preferencesSchema = v.partial(v.pick(settingsSchema, ['appearance', 'unit', 'language']));

/** Returns the settings that the user sets directly. Throws on a value outside its list. */
export function parsePreferences(preferences) {
  return v.parse(preferencesSchema, preferences);
}

const markerNamesSchema = v.array(v.string());

export const cloudSchema = v.object({
  // The cloud markers known to this device. Null until the first contact after enabling sync.
  markers: v.nullable(v.object({ homes: markerNamesSchema, erasures: markerNamesSchema })),
  pendingErase: v.nullable(v.object({ markerId: v.string(), homes: markerNamesSchema })),
  wasErasedElsewhere: v.boolean(),
});

export const lostNotesSchema = v.record(idSchema, v.string());

/** Everything that the device persists, as on a fresh install. */
export function createDefaultUserData(deviceLanguage) {
  return {
    records: createEmptyRecords(),
    lostNotes: {},
    settings: {
      appearance: 'system',
      unit: 'ml',
      language: deviceLanguage === 'tr' ? 'tr' : 'en',
      syncEnabled: false,
      lastSyncAt: null,
    },
    cloud: { markers: null, pendingErase: null, wasErasedElsewhere: false },
  };
}
