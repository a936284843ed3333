import { findCoverageGaps } from '../../../scripts/catalogue/checks/coverage.js';
import { createFixture, formatProblems } from './fixtures.js';

function listGaps(catalogue) {
  return formatProblems(findCoverageGaps(catalogue, { turkish: catalogue.recipes }));
}

test.each([
  ['recipes', 200, 1],
  ['recipes.turkish', 30, 1],
  ['recipes.low-sugar', 30, 1],
  ['recipes.kitchen-basics', 15, 0],
  ['styles.classic', 25, 1],
  ['styles.fizzy', 25, 0],
  ['moods.refreshing', 8, 1],
  ['seasons.summer', 8, 1],
  ['occasions.iftar', 8, 0],
  ['difficulty.easy', 8, 1],
  ['glass.tulip', 1, 0],
  ['ingredients', 120, 3],
  ['tips.technique', 10, 1],
])('reports %s below %i', (id, min, count) => {
  expect(listGaps(createFixture().catalogue)).toContain(
    `coverage ${id}: expected at least ${min}, found ${count}`,
  );
});

test('accepts a count equal to its minimum', () => {
  expect(listGaps(createFixture().catalogue)).not.toContainEqual(
    expect.stringContaining('glass.highball'),
  );
});

test('counts a recipe of basics, water and ice towards kitchen-basics', () => {
  const { catalogue, lemon } = createFixture();
  lemon.basic = true;
  expect(listGaps(catalogue)).toContain(
    'coverage recipes.kitchen-basics: expected at least 15, found 1',
  );
});

test('does not count a sweet recipe towards low-sugar', () => {
  const { catalogue, lemon } = createFixture();
  lemon.nutrition.sugarG = 11;
  expect(listGaps(catalogue)).toContain(
    'coverage recipes.low-sugar: expected at least 30, found 0',
  );
});

test('reports imitation spirits in more than one recipe in ten', () => {
  const { catalogue, lemon } = createFixture();
  lemon.category = 'non-alcoholic-spirit';
  expect(listGaps(catalogue)).toContain(
    'coverage recipes.imitation-spirit: expected at most 0, found 1',
  );
});
