// `stops` maps an integer percentage to a colour: { 0: '#ffffff', 100: '#00000080' }.
import { createElement } from './svg.js';

function createStops(stops) {
  return Object.entries(stops).map(([percentage, stopColor]) =>
    createElement('stop', { offset: `${percentage}%`, stopColor }),
  );
}

function createLinearGradient(stops, [x1, y1], [x2, y2], gradientUnits = 'objectBoundingBox') {
  return createElement('linearGradient', { x1, y1, x2, y2, gradientUnits }, createStops(stops));
}

export function createHorizontalGradient(stops) {
  return createLinearGradient(stops, [0, 0], [1, 0]);
}

export function createVerticalGradient(stops) {
  return createLinearGradient(stops, [0, 0], [0, 1]);
}

/** Runs in the direction of the light, from the upper left to the lower right. */
export function createDiagonalGradient(stops) {
  return createLinearGradient(stops, [0.1, 0], [0.85, 1]);
}

/** Runs between two points in user space, whatever the bounds of the painted shape. */
export function createFixedGradient(stops, start, end) {
  return createLinearGradient(stops, start, end, 'userSpaceOnUse');
}

export function createRadialGradient(stops, [cx, cy] = [0.5, 0.5], radius = 0.5) {
  return createElement('radialGradient', { cx, cy, r: radius }, createStops(stops));
}

/** Shades a round body that is lit from the upper left. */
export function createSphereGradient([light, base, dark]) {
  return createRadialGradient({ 0: light, 48: base, 100: dark }, [0.36, 0.32], 0.74);
}
