// Points are [x, y] pairs in canvas units, with y increasing downwards. Angles are in radians.

export const FULL_TURN = 2 * Math.PI;
export const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
export const ORIGIN = [0, 0];

export function clampValue(value, min = 0, max = 1) {
  return Math.min(max, Math.max(min, value));
}

export function interpolateValue(from, to, ratio) {
  return from + (to - from) * ratio;
}

export function interpolatePoint(from, to, ratio) {
  return [interpolateValue(from[0], to[0], ratio), interpolateValue(from[1], to[1], ratio)];
}

export function addPoints(first, second) {
  return [first[0] + second[0], first[1] + second[1]];
}

export function getDistance(first, second) {
  return Math.hypot(second[0] - first[0], second[1] - first[1]);
}

export function getPolarPoint(angle, radius, verticalScale = 1) {
  return [Math.cos(angle) * radius, Math.sin(angle) * radius * verticalScale];
}

export function rotatePoint([pointX, pointY], angle) {
  return [
    pointX * Math.cos(angle) - pointY * Math.sin(angle),
    pointX * Math.sin(angle) + pointY * Math.cos(angle),
  ];
}

export function toDegrees(angle) {
  return (angle * 180) / Math.PI;
}

/** Calls `createItem(progress, index)` `count` times, with progress running from 0 to 1. */
export function mapRange(count, createItem) {
  const length = Math.round(count);
  return Array.from({ length }, (_, index) =>
    createItem(length === 1 ? 0.5 : index / (length - 1), index),
  );
}

/** Calls `createItem(angle, index)` at `count` equal steps around a circle. */
export function mapAngles(count, createItem) {
  return Array.from({ length: count }, (_, index) =>
    createItem((index / count) * FULL_TURN, index),
  );
}

/** Returns a Catmull-Rom interpolant through `table`, an object of { integer input: output }. */
export function createSpline(table) {
  const inputs = Object.keys(table).map(Number);
  const outputs = Object.values(table);
  const slopes = inputs.map((_, index) => {
    const previous = Math.max(0, index - 1);
    const next = Math.min(inputs.length - 1, index + 1);
    return (outputs[next] - outputs[previous]) / (inputs[next] - inputs[previous]);
  });
  return (rawInput) => {
    const input = clampValue(rawInput, inputs[0], inputs.at(-1));
    const end = inputs.findIndex((knot, index) => index > 0 && knot >= input);
    const start = end - 1;
    const span = inputs[end] - inputs[start];
    const rise = outputs[end] - outputs[start];
    const ratio = (input - inputs[start]) / span;
    const bulge = interpolateValue(slopes[start] * span - rise, rise - slopes[end] * span, ratio);
    return outputs[start] + rise * ratio + ratio * (1 - ratio) * bulge;
  };
}

/** Returns `count` evenly spread points of a disc around the origin, from back to front. */
export function listDiscPoints(random, count, radius) {
  const startAngle = random.nextAngle();
  return mapRange(count, (_, index) =>
    getPolarPoint(
      startAngle + index * GOLDEN_ANGLE + random.nextOffset(0.35),
      radius * Math.sqrt((index + 0.5) / count),
    ),
  ).sort((first, second) => first[1] - second[1]);
}
