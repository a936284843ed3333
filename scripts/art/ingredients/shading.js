import { WHITE, computeLuma, darkenColor, lightenColor } from './color.js';
import {
  applyOpacity,
  buildEllipsePath,
  clipShape,
  fillPath,
  strokePath,
  transformShape,
} from './svg.js';

const PALE_LUMA = 0.76;
const DARK_LUMA = 0.38;
const DARK_OUTLINE_LIGHTEN_RATIO = 0.38;
const OUTLINE_WIDTH = 1.1;

/** Outlines only a `color` that would blend into the light or the dark theme. */
function drawContrastOutline(pathData, color) {
  const luma = computeLuma(color);
  if (luma > PALE_LUMA) return strokePath(pathData, darkenColor(color, 0.26), OUTLINE_WIDTH);
  if (luma < DARK_LUMA)
    return strokePath(pathData, lightenColor(color, DARK_OUTLINE_LIGHTEN_RATIO), OUTLINE_WIDTH);
  return [];
}

export function fillOutlined(pathData, color) {
  return [fillPath(pathData, color), drawContrastOutline(pathData, color)];
}

/** Fills a path with a shadow along its lower right edge and `texture` clipped to it. */
export function fillShaded(pathData, color, { texture = [], shadowWidth = 4 } = {}) {
  const litArea = transformShape(fillPath(pathData, color), {
    offset: [-shadowWidth, -shadowWidth * 0.6],
  });
  return [
    fillPath(pathData, darkenColor(color, 0.11)),
    clipShape([litArea, texture], pathData),
    drawContrastOutline(pathData, color),
  ];
}

export function drawHighlight(pathData, width = 3) {
  return applyOpacity(strokePath(pathData, WHITE, width), 0.5);
}

export function drawSphere(radius, color) {
  const highlight = fillPath(
    buildEllipsePath(radius * 0.26, radius * 0.14, [0, -radius * 0.62]),
    WHITE,
  );
  return [
    fillShaded(buildEllipsePath(radius), color, { shadowWidth: radius / 6 }),
    transformShape(applyOpacity(highlight, 0.5), { angle: -45 }),
  ];
}

/** Strokes a path as a cylinder: a stalk, a pod or a root. */
export function drawRod(pathData, color, width) {
  const edgeColor =
    computeLuma(color) < DARK_LUMA
      ? lightenColor(color, DARK_OUTLINE_LIGHTEN_RATIO)
      : darkenColor(color, 0.2);
  return [
    strokePath(pathData, edgeColor, width + 2 * OUTLINE_WIDTH),
    strokePath(pathData, color, width),
  ];
}
