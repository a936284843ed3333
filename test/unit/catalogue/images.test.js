import { findImageProblems } from '../../../scripts/catalogue/checks/images.js';
import { createFixture, formatProblems } from './fixtures.js';

const IMAGE_PATHS = [
  'recipes/lemonade.webp',
  'ingredients/lemon.webp',
  'ingredients/water.webp',
  'ingredients/ice.webp',
];

function listImageProblems(imagePaths, bytesPerImage) {
  const imageSizes = new Map(imagePaths.map((imagePath) => [imagePath, bytesPerImage]));
  return formatProblems(findImageProblems(createFixture().catalogue, imageSizes));
}

test('accepts 12 MB of images', () => {
  expect(listImageProblems(IMAGE_PATHS, 3_000_000)).toEqual([]);
});

test('reports more than 12 MB of images', () => {
  expect(listImageProblems(IMAGE_PATHS, 3_000_001)).toEqual([
    'directory assets/images: expected at most 12000000 bytes, found 12000004',
  ]);
});

test.each([
  ['recipe lemonade', 'recipes/lemonade.webp'],
  ['ingredient lemon', 'ingredients/lemon.webp'],
])('reports the missing image of %s', (entry, missingPath) => {
  const imagePaths = IMAGE_PATHS.filter((imagePath) => imagePath !== missingPath);
  expect(listImageProblems(imagePaths, 1)).toEqual([
    `${entry}: missing image assets/images/${missingPath}`,
  ]);
});
