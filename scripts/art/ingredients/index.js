import { readCatalogue } from '../../catalogue/readCatalogue.js';
import { getDrawing } from './drawings/index.js';
import { THUMBNAIL_SIZE, renderThumbnail } from './thumbnail.js';

export function listArtJobs() {
  return readCatalogue().ingredients.map(({ id }) => ({
    outputPath: `assets/images/ingredients/${id}.webp`,
    svg: renderThumbnail(getDrawing(id)),
    size: THUMBNAIL_SIZE,
  }));
}
