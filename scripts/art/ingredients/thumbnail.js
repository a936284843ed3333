import { serialiseShape, transformShape } from './svg.js';

export const THUMBNAIL_SIZE = 240;
const BACKGROUND_OPACITY = 0.22;

function arrangeShapes(subject, accent) {
  if (!accent) return subject;
  return [
    transformShape(subject, { offset: [-9, -1], scale: 0.96 }),
    transformShape(accent, { offset: [18, 17], scale: 0.6 }),
  ];
}

/**
 * Renders `subject` on a translucent `tint`, with an optional smaller `accent` at its lower right.
 * Both shapes are centred on the origin and extend about 38 units from it.
 */
export function renderThumbnail({ tint, subject, accent }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${THUMBNAIL_SIZE}" height="${THUMBNAIL_SIZE}" viewBox="-50 -50 100 100">
    <rect x="-50" y="-50" width="100" height="100" fill="${tint}" opacity="${BACKGROUND_OPACITY}"/>
    ${serialiseShape(arrangeShapes(subject, accent))}
  </svg>`;
}
