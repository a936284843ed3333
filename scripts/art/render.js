import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { resolveFromRoot } from './paths.js';

const ENCODER_OPTIONS = {
  webp: { quality: 90, smartSubsample: true },
  png: { compressionLevel: 9 },
};

/** Rasterises `svg` to a square of `size` px, in the format of `outputPath`'s extension. */
export async function renderJob({ outputPath, svg, size }) {
  const format = path.extname(outputPath).slice(1);
  const outputFile = resolveFromRoot(outputPath);
  await mkdir(path.dirname(outputFile), { recursive: true });
  await sharp(Buffer.from(svg))
    .resize(size, size)
    .toFormat(format, ENCODER_OPTIONS[format])
    .toFile(outputFile);
}
