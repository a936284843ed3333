import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { resolveFromRoot } from './paths.js';

export const SHEET_DIRECTORY = 'build/contact-sheets';

const COLUMN_COUNT = 6;
const TILES_PER_SHEET = 24;
const TILE_SIZE = 320;
const LABEL_HEIGHT = 26;
const ROW_HEIGHT = TILE_SIZE + LABEL_HEIGHT;

async function createTileLayers(outputPath, index) {
  const left = (index % COLUMN_COUNT) * TILE_SIZE;
  const top = Math.floor(index / COLUMN_COUNT) * ROW_HEIGHT;
  const tile = await sharp(resolveFromRoot(outputPath)).resize(TILE_SIZE).png().toBuffer();
  const label = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${LABEL_HEIGHT}">
    <text x="6" y="18" font-family="sans-serif" font-size="17">${path.parse(outputPath).name}</text>
  </svg>`;
  return [
    { input: tile, left, top },
    { input: Buffer.from(label), left, top: top + TILE_SIZE },
  ];
}

/** Writes labelled grids of the rendered `outputPaths` to SHEET_DIRECTORY, for visual review. */
export async function writeContactSheets(listName, outputPaths) {
  await mkdir(resolveFromRoot(SHEET_DIRECTORY), { recursive: true });
  for (let offset = 0; offset < outputPaths.length; offset += TILES_PER_SHEET) {
    const sheetPaths = outputPaths.slice(offset, offset + TILES_PER_SHEET);
    const layers = await Promise.all(sheetPaths.map(createTileLayers));
    const width = COLUMN_COUNT * TILE_SIZE;
    const height = Math.ceil(sheetPaths.length / COLUMN_COUNT) * ROW_HEIGHT;
    const sheetNumber = offset / TILES_PER_SHEET + 1;
    await sharp({ create: { width, height, channels: 3, background: '#ffffff' } })
      .composite(layers.flat())
      .toFile(resolveFromRoot(`${SHEET_DIRECTORY}/${listName}-${sheetNumber}.png`));
  }
}
