// Each function returns SVG path data.
import { addPoints, getPolarPoint, interpolatePoint, mapAngles } from './math.js';
import { CANVAS_SIZE, formatNumber } from './svg.js';

function formatPoint(point) {
  return point.map(formatNumber).join(' ');
}

export function traceLine(points) {
  return `M${points.map(formatPoint).join('L')}`;
}

export function tracePolygon(points) {
  return `${traceLine(points)}Z`;
}

/** Traces the area between two polylines that run in the same direction. */
export function traceRibbon(firstEdge, secondEdge) {
  return tracePolygon([...firstEdge, ...secondEdge.toReversed()]);
}

/** `rounding` is the share of each side that a corner takes; 0.5 leaves no straight part. */
export function traceRoundedPolygon(points, rounding = 0.5) {
  const corners = points.map((corner, index) => {
    const entry = interpolatePoint(corner, points.at(index - 1), rounding);
    const exit = interpolatePoint(corner, points[(index + 1) % points.length], rounding);
    return `${formatPoint(entry)}Q${formatPoint(corner)} ${formatPoint(exit)}`;
  });
  return `M${corners.join('L')}Z`;
}

/** Traces two arcs between `start` and `end`. Bulges of the same sign give a crescent. */
export function traceLens(start, end, bulge, oppositeBulge = -bulge) {
  const normalAngle = Math.atan2(end[1] - start[1], end[0] - start[0]) + Math.PI / 2;
  const midpoint = interpolatePoint(start, end, 0.5);
  const [control, oppositeControl] = [bulge, oppositeBulge].map((distance) =>
    formatPoint(addPoints(midpoint, getPolarPoint(normalAngle, distance))),
  );
  return `M${formatPoint(start)}Q${control} ${formatPoint(end)}Q${oppositeControl} ${formatPoint(start)}Z`;
}

export function traceEllipse(center, radii) {
  const left = formatPoint(addPoints(center, [-radii[0], 0]));
  const right = formatPoint(addPoints(center, [radii[0], 0]));
  return `M${left}A${formatPoint(radii)} 0 0 1 ${right}A${formatPoint(radii)} 0 0 1 ${left}Z`;
}

/** Traces an ellipse around the origin whose radius varies by up to the ratio `roughness`. */
export function traceBlob(random, [radiusX, radiusY], roughness, vertexCount = 16) {
  return traceRoundedPolygon(
    mapAngles(vertexCount, (angle) =>
      getPolarPoint(angle, radiusX * (1 + random.nextOffset(roughness)), radiusY / radiusX),
    ),
  );
}

export function traceRectangle(left, top, width, height) {
  const [right, bottom] = [left + width, top + height].map(formatNumber);
  return `M${formatPoint([left, top])}H${right}V${bottom}H${formatNumber(left)}Z`;
}

/** Traces the full canvas width between `top` and `bottom`. */
export function traceCanvas(top = 0, bottom = CANVAS_SIZE) {
  return traceRectangle(0, top, CANVAS_SIZE, bottom - top);
}

export function traceCurve(start, firstControl, secondControl, end) {
  return `M${formatPoint(start)}C${[firstControl, secondControl, end].map(formatPoint).join(' ')}`;
}
