import { collectProblems } from '../entries.js';

const MAX_TOTAL_BYTES = 12_000_000;

/** `imageSizes` maps a path relative to assets/images to its size in bytes. */
export function findImageProblems({ recipes, ingredients }, imageSizes) {
  const checkImage = (imagePath) =>
    imageSizes.get(imagePath) > 0 ? [] : [`missing image assets/images/${imagePath}`];
  const problems = [
    ...collectProblems('recipe', recipes, ({ imageAsset }) => checkImage(`recipes/${imageAsset}`)),
    ...collectProblems('ingredient', ingredients, ({ id }) => checkImage(`ingredients/${id}.webp`)),
  ];

  const totalBytes = [...imageSizes.values()].reduce((sum, size) => sum + size, 0);
  if (totalBytes > MAX_TOTAL_BYTES) {
    problems.push({
      kind: 'directory',
      id: 'assets/images',
      message: `expected at most ${MAX_TOTAL_BYTES} bytes, found ${totalBytes}`,
    });
  }
  return problems;
}
