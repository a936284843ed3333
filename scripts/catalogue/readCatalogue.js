import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Relative to the working directory, because Jest does not support import.meta.
const CATALOGUE_DIRECTORY = 'assets/catalogue';

export function readJson(filePath) {
  try {
    return JSON.parse(readFileSync(filePath, 'utf8'));
  } catch (cause) {
    throw new Error(`Cannot read ${filePath}: ${cause.message}`, { cause });
  }
}

function readJsonDirectory(directoryName) {
  const directory = path.join(CATALOGUE_DIRECTORY, directoryName);
  return Object.fromEntries(
    readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.json'))
      .sort()
      .map((fileName) => [
        path.basename(fileName, '.json'),
        readJson(path.join(directory, fileName)),
      ]),
  );
}

/** Returns the recipe arrays keyed by family, which is the file name without its extension. */
export function readRecipesByFamily() {
  return readJsonDirectory('recipes');
}

export function readCatalogue() {
  return {
    recipes: Object.values(readRecipesByFamily()).flat(),
    ingredients: Object.values(readJsonDirectory('ingredients')).flat(),
    tips: readJson(path.join(CATALOGUE_DIRECTORY, 'tips.json')),
  };
}
