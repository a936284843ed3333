import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../src/constants/vocabulary.js';
import { readJson } from './readCatalogue.js';

const IMAGE_DIRECTORY = 'assets/images';

/** Returns the size in bytes of each WebP file, keyed by its POSIX path under assets/images. */
export function readImageSizes() {
  return new Map(
    readdirSync(IMAGE_DIRECTORY, { recursive: true })
      .filter((imagePath) => imagePath.endsWith('.webp'))
      .map((imagePath) => [
        imagePath.replaceAll(path.sep, '/'),
        statSync(path.join(IMAGE_DIRECTORY, imagePath)).size,
      ]),
  );
}

export function readStringsByLanguage() {
  return Object.fromEntries(
    LANGUAGES.map((language) => [language, readJson(`src/i18n/${language}.json`)]),
  );
}
