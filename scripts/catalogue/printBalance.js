// Usage: npm run catalogue:balance [-- <family> ...]
import { indexById } from '../../src/domain/book.js';
import { computeBalance } from './balance.js';
import { hasKnownIngredients } from './entries.js';
import { selectRecipes } from './families.js';
import { readCatalogue, readRecipesByFamily } from './readCatalogue.js';

const COLUMNS = [
  { heading: 'sugar g/100 ml', field: 'sugarPer100Ml', decimals: 1 },
  { heading: 'acid g/100 ml', field: 'acidPer100Ml', decimals: 2 },
  { heading: 'sugar g', field: 'sugarG', decimals: 1 },
  { heading: 'caffeine mg', field: 'caffeineMg', decimals: 0 },
  { heading: 'volume ml', field: 'volumeMl', decimals: 0 },
];

const recipes = selectRecipes(readRecipesByFamily(), process.argv.slice(2));
const ingredientsById = indexById(readCatalogue().ingredients);
const idWidth = Math.max(...recipes.map((recipe) => recipe.id.length));

function printRow(label, cells) {
  console.log([label.padEnd(idWidth), ...cells].join('  '));
}

function formatCells(recipe) {
  if (!hasKnownIngredients(recipe, ingredientsById)) return ['! unknown ingredient'];
  const balance = computeBalance(recipe, ingredientsById);
  const cells = COLUMNS.map(({ heading, field, decimals }) =>
    balance[field].toFixed(decimals).padStart(heading.length),
  );
  return balance.outliers.length > 0 ? [...cells, `! ${balance.outliers.join(', ')}`] : cells;
}

printRow(
  'recipe',
  COLUMNS.map((column) => column.heading),
);
for (const recipe of recipes) printRow(recipe.id, formatCells(recipe));
