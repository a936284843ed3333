// Spelling is tested through the command, because Jest cannot load the ESM-only cspell-lib.
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFixture, createRecipe } from './fixtures.js';

let workingDirectory;

function writeFixtureFile(relativePath, content) {
  const filePath = path.join(workingDirectory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(content));
}

function runScript(fileName, ...args) {
  const scriptPath = path.resolve('scripts/catalogue', fileName);
  return spawnSync(process.execPath, [scriptPath, ...args], {
    cwd: workingDirectory,
    encoding: 'utf8',
  });
}

beforeAll(() => {
  workingDirectory = mkdtempSync(path.join(tmpdir(), 'catalogue-'));
  const { catalogue, lemon, tip } = createFixture();
  lemon.description.en = 'Very suor.';
  tip.body.tr = 'Önce karistirin.';
  const misspeltRecipe = createRecipe({
    id: 'cooler',
    name: { en: 'Lemon Cooler', tr: 'Buzlu Limon' },
    description: { en: 'A sharp flavor.', tr: 'Önce bardagi soğutun.' },
    imageAsset: 'cooler.webp',
    equipment: ['blender'],
  });
  writeFixtureFile('assets/catalogue/recipes/valid.json', catalogue.recipes);
  writeFixtureFile('assets/catalogue/recipes/broken.json', [misspeltRecipe]);
  writeFixtureFile('assets/catalogue/ingredients/pantry.json', catalogue.ingredients);
  writeFixtureFile('assets/catalogue/tips.json', catalogue.tips);
  writeFixtureFile('assets/images/recipes/lemonade.webp', 'image');
  writeFixtureFile('src/i18n/en.json', {
    bar: { title: 'My Shelff' },
    valid: 'Don’t lose the drink’s {{sugarG}} of flavour',
  });
  writeFixtureFile('src/i18n/tr.json', { valid: "İçecek, Ihlamur, {{name}}'ün ve İstanbul'dan" });
});

afterAll(() => rmSync(workingDirectory, { recursive: true }));

describe('catalogue', () => {
  let result;
  beforeAll(() => {
    result = runScript('index.js');
  });

  test('exits with status 1 if there are problems', () => {
    expect(result.status).toBe(1);
  });

  test.each([
    ['an American spelling', 'recipe cooler: unknown word (en) "flavor"'],
    ['missing Turkish diacritics', 'recipe cooler: unknown word (tr) "bardagi"'],
    ['a misspelt ingredient', 'ingredient lemon: unknown word (en) "suor"'],
    ['a misspelt tip', 'tip cold-glass: unknown word (tr) "karistirin"'],
    ['a misspelt interface string', 'string bar.title: unknown word (en) "Shelff"'],
    ['a missing image', 'recipe cooler: missing image assets/images/recipes/cooler.webp'],
    ['a broken link', 'recipe cooler: tip "cold-glass" does not link back'],
    ['a coverage gap', 'coverage recipes: expected at least 200, found 2'],
  ])('reports %s', (_description, expected) => {
    expect(result.stdout).toContain(expected);
  });

  test('accepts placeholders, apostrophes and the Turkish capitals İ and I', () => {
    expect(result.stdout).not.toContain('string valid:');
  });
});

describe('catalogue with a family argument', () => {
  test('ignores the problems of other entries', () => {
    expect(runScript('index.js', 'valid')).toMatchObject({
      status: 0,
      stdout: 'Recipes checked: 1. Problems: 0.\n',
    });
  });

  test('rejects an unknown family', () => {
    expect(runScript('index.js', 'absent')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Unknown family "absent"'),
    });
  });
});

test('catalogue:balance prints one row for each recipe of the family', () => {
  const [, ...rows] = runScript('printBalance.js', 'valid').stdout.trim().split('\n');
  expect(rows.map((row) => row.split(/\s+/))).toEqual([
    ['lemonade', '0.0', '0.00', '0.0', '0', '200'],
  ]);
});
