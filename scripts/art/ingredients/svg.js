// A shape is SVG markup or a nested array of shapes, painted in order.
import { createHash } from 'node:crypto';

export function serialiseShape(shape) {
  return [shape].flat(Infinity).join('');
}

export function fillPath(pathData, color) {
  return `<path d="${pathData}" fill="${color}"/>`;
}

export function strokePath(pathData, color, width) {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function buildEllipsePath(radiusX, radiusY = radiusX, [centerX, centerY] = [0, 0]) {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${centerX - radiusX} ${centerY}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function fillCircle(radius, color, center) {
  return fillPath(buildEllipsePath(radius, radius, center), color);
}

/** Fills a rounded rectangle that is centred on the vertical axis. */
export function fillCenteredRect({ top, width, height, radius = 2 }, color) {
  return `<rect x="${-width / 2}" y="${top}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
}

export function applyOpacity(shape, opacity) {
  return `<g opacity="${opacity}">${serialiseShape(shape)}</g>`;
}

export function clipShape(shape, pathData) {
  // A content hash keeps the markup deterministic, so unchanged thumbnails are not redrawn.
  const clipId = `clip-${createHash('sha1').update(pathData).digest('hex').slice(0, 8)}`;
  return `<clipPath id="${clipId}"><path d="${pathData}"/></clipPath>
    <g clip-path="url(#${clipId})">${serialiseShape(shape)}</g>`;
}

/** Scales `shape`, rotates it clockwise by `angle` degrees, then translates it by `offset`. */
export function transformShape(shape, { offset = [0, 0], angle = 0, scale = 1 }) {
  const transform = `translate(${offset.join(' ')}) rotate(${angle}) scale(${scale})`;
  return `<g transform="${transform}">${serialiseShape(shape)}</g>`;
}

/** Draws `shape` once for each transform, given as [offsetX, offsetY, angle?, scale?]. */
export function repeatShape(shape, ...transforms) {
  return transforms.map(([offsetX, offsetY, angle, scale]) =>
    transformShape(shape, { offset: [offsetX, offsetY], angle, scale }),
  );
}

export function repeatRadially(shape, count) {
  return Array.from({ length: count }, (_, index) =>
    transformShape(shape, { angle: (index * 360) / count }),
  );
}

/** Draws `shape` together with its reflection in the vertical axis. */
export function mirrorShape(shape) {
  return [shape, `<g transform="scale(-1 1)">${serialiseShape(shape)}</g>`];
}
