// Usage: npm run catalogue [-- <family> ...]
import { findContentProblems } from './checks/content.js';
import { findCoverageGaps } from './checks/coverage.js';
import { findImageProblems } from './checks/images.js';
import { validateShapes } from './checks/shapes.js';
import { findMisspellings } from './checks/spelling.js';
import { selectRecipes } from './families.js';
import { readImageSizes, readStringsByLanguage } from './readAssets.js';
import { readCatalogue, readRecipesByFamily } from './readCatalogue.js';

const families = process.argv.slice(2);
const recipesByFamily = readRecipesByFamily();
const selectedIds = new Set(selectRecipes(recipesByFamily, families).map((recipe) => recipe.id));

const { validCatalogue, shapeProblems } = validateShapes(readCatalogue());
const allProblems = [
  ...shapeProblems,
  ...findContentProblems(validCatalogue),
  ...findCoverageGaps(validCatalogue, recipesByFamily),
  ...(await findMisspellings(validCatalogue, readStringsByLanguage())),
  ...findImageProblems(validCatalogue, readImageSizes()),
];
const problems =
  families.length > 0
    ? allProblems.filter(({ kind, id }) => kind === 'recipe' && selectedIds.has(id))
    : allProblems;

for (const { kind, id, message } of problems) console.log(`${kind} ${id}: ${message}`);
console.log(`Recipes checked: ${selectedIds.size}. Problems: ${problems.length}.`);
process.exitCode = problems.length > 0 ? 1 : 0;
