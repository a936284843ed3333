import {
  addPoints,
  CANVAS_SIZE,
  clampValue,
  createSpline,
  getPolarPoint,
  interpolateValue,
  mapRange,
  traceCanvas,
  traceEllipse,
  traceLine,
  traceRibbon,
} from '../graphics/index.js';

const WALL_THICKNESS = 7;
const FLOOR_FILLET_HEIGHT = 22;

/**
 * Projects a shape from shapes.js onto the canvas. A point on the front wall is addressed by
 * `height` and `offset`, which runs from -1 at the left edge to 1 at the right edge.
 */
export function createVessel(shape) {
  const { profile, floorHeight, centerX, baseY, tilt, foot } = shape;
  const heights = Object.keys(profile).map(Number);
  const [bottomHeight, rimHeight] = [heights[0], heights.at(-1)];
  const getOuterRadius = createSpline(profile);

  function getInnerRadius(height) {
    const fillet = (1 - clampValue((height - floorHeight) / FLOOR_FILLET_HEIGHT)) ** 2.5;
    const radius = getOuterRadius(height) - WALL_THICKNESS;
    return Math.max(2, radius * (1 - fillet * (foot ? 0.6 : 0.16)));
  }

  function getAxisPoint(height) {
    return [centerX, baseY - height];
  }

  function getWallPoint(height, offset, getRadius = getOuterRadius) {
    const angle = Math.acos(clampValue(offset, -1, 1));
    return addPoints(getAxisPoint(height), getPolarPoint(angle, getRadius(height), tilt));
  }

  function listArcPoints(height, [left, right] = [-1, 1], getRadius = getOuterRadius) {
    return mapRange(36, (progress) => {
      const angle = interpolateValue(Math.asin(left), Math.asin(right), progress);
      return getWallPoint(height, Math.sin(angle), getRadius);
    });
  }

  function traceArc(height, offsetRange, getRadius) {
    return traceLine(listArcPoints(height, offsetRange, getRadius));
  }

  function traceSection(height, radius) {
    return traceEllipse(getAxisPoint(height), [radius, radius * tilt]);
  }

  /** Traces the silhouette between two heights: the envelope of the horizontal sections. */
  function traceBody(fromHeight, toHeight, getRadius = getOuterRadius) {
    const sections = mapRange(200, (progress) => {
      const height = interpolateValue(fromHeight, toHeight, progress);
      return { centerY: baseY - height, radius: getRadius(height) };
    });
    const top = Math.min(...sections.map(({ centerY, radius }) => centerY - radius * tilt));
    const bottom = Math.max(...sections.map(({ centerY, radius }) => centerY + radius * tilt));
    const rows = mapRange(140, (progress) => {
      // Cosine spacing adds rows at both ends, where the outline curves most.
      const rowY = interpolateValue(top, bottom, (1 - Math.cos(progress * Math.PI)) / 2);
      const squaredWidths = sections.map(
        ({ centerY, radius }) => radius ** 2 - ((rowY - centerY) / tilt) ** 2,
      );
      return { rowY, halfWidth: Math.sqrt(Math.max(0, ...squaredWidths)) };
    });
    return traceRibbon(
      rows.map(({ rowY, halfWidth }) => [centerX + halfWidth, rowY]),
      rows.map(({ rowY, halfWidth }) => [centerX - halfWidth, rowY]),
    );
  }

  /** Traces a vertical band on the wall. `taper` is 0 for square ends and 1 for pointed ones. */
  function traceStreak(offset, halfWidth, [fromHeight, toHeight], taper = 0.5) {
    const [leftEdge, rightEdge] = [-1, 1].map((side) =>
      mapRange(32, (step) => {
        const progress = (1 - Math.cos(step * Math.PI)) / 2;
        const spread = halfWidth * Math.sin(progress * Math.PI) ** taper;
        return getWallPoint(
          interpolateValue(fromHeight, toHeight, progress),
          offset + side * spread,
        );
      }),
    );
    return traceRibbon(leftEdge, rightEdge);
  }

  const rimRadius = getOuterRadius(rimHeight);
  const mouth = traceSection(rimHeight, rimRadius - 5);
  const interior =
    shape.material === 'glass' ? traceBody(floorHeight, rimHeight, getInnerRadius) : mouth;

  return {
    ...shape,
    bottomHeight,
    rimHeight,
    rimRadius,
    rimY: baseY - rimHeight,
    maxRadius: Math.max(...Object.values(profile)),
    baseRadius: foot?.radius ?? getOuterRadius(0),
    outline: traceBody(bottomHeight, rimHeight),
    mouth,
    interior,
    // The region in which contents can be seen: inside the vessel or above it.
    contentRegion: [traceCanvas(0, baseY - rimHeight), interior],
    // The region under the front half of the rim.
    frontRegion: traceRibbon(
      [[0, baseY - rimHeight], ...listArcPoints(rimHeight), [CANVAS_SIZE, baseY - rimHeight]],
      [0, CANVAS_SIZE].map((edgeX) => [edgeX, CANVAS_SIZE]),
    ),
    getOuterRadius,
    getInnerRadius,
    getAxisPoint,
    getWallPoint,
    listArcPoints,
    traceArc,
    traceSection,
    traceBody,
    traceStreak,
  };
}
