// Fails if an exported phone bundle holds a module of dev/ or test/, or lacks a picture.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readCatalogue } from '../catalogue/readCatalogue.js';

const EXPORT_DIRECTORY = 'build/phones';

const readExportedJson = (fileName) =>
  JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8'));

// Expo names an exported asset after the MD5 hash of its content.
const hashFile = (filePath) => createHash('md5').update(readFileSync(filePath)).digest('hex');

const { recipes, ingredients } = readCatalogue();
const picturePaths = [
  ...recipes.map((recipe) => `assets/images/recipes/${recipe.imageAsset}`),
  ...ingredients.map((ingredient) => `assets/images/ingredients/${ingredient.id}.webp`),
];

function listProblems({ bundle, assets }) {
  const { sources } = readExportedJson(`${bundle}.map`);
  const assetHashes = new Set(assets.map((asset) => path.basename(asset.path)));
  return [
    // This proves that `sources` has the form that the next check expects.
    ...(sources.includes('/App.js') ? [] : ['the source map does not list /App.js']),
    ...sources
      .filter((source) => /^\/(dev|test)\//.test(source))
      .map((source) => `holds ${source}`),
    ...picturePaths
      .filter((picturePath) => !assetHashes.has(hashFile(picturePath)))
      .map((picturePath) => `lacks ${picturePath}`),
  ];
}

const { fileMetadata } = readExportedJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const problems = listProblems(fileMetadata[platform]);
  problems.forEach((problem) => console.error(`${platform} bundle: ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
  else
    console.log(`${platform} bundle: ${picturePaths.length} pictures, nothing from dev/ or test/.`);
}
