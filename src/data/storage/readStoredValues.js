import { PARTITIONS, SETTINGS_KEY } from './partitions.js';
import { getQuarantineGeneration, isQuarantineKey, parseValue } from './storedValue.js';

async function readValue(storage, key) {
  const text = await storage.getItem(key);
  if (isQuarantineKey(key)) return { key, text, generation: getQuarantineGeneration(key) };
  return { key, text, ...parseValue(key, text) };
}

/**
 * Reads every key of the app. Never rejects.
 * @returns `{ values, generation, hasReadFailure }`. `generation` is the highest one stored,
 *   or null if read failures leave it unknown.
 */
export async function readStoredValues(storage) {
  const allKeys = await storage.getAllKeys().catch(() => [...PARTITIONS.keys()]);
  const keys = allKeys.filter((key) => PARTITIONS.has(key) || isQuarantineKey(key));

  // One getItem per key, because on Android one unreadable row fails a whole multiGet.
  const results = await Promise.all(keys.map((key) => readValue(storage, key).catch(() => null)));
  const failedKeys = keys.filter((_, index) => results[index] === null);
  const values = results.filter((value) => value !== null);

  const generations = values.map((value) => value.generation).filter(Number.isInteger);
  const isGenerationUnknown = generations.length === 0 && failedKeys.includes(SETTINGS_KEY);
  return {
    values,
    generation: isGenerationUnknown ? null : Math.max(0, ...generations),
    hasReadFailure: failedKeys.length > 0,
  };
}
