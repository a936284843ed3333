// Every filter and mask costs an off-screen surface, so apply them to groups, not to single shapes.
import { BLACK } from './color.js';
import { ORIGIN } from './math.js';
import { fillPath } from './shapes.js';
import { createElement, formatNumber } from './svg.js';

/** `rotation` is in degrees, clockwise. `scale` is a number or [horizontal, vertical]. */
export function applyTransform({ position = ORIGIN, rotation = 0, scale = 1 }, children) {
  const [translation, angle, factors] = [position, rotation, scale].map((value) =>
    [value].flat().map(formatNumber).join(' '),
  );
  const transform = `translate(${translation}) rotate(${angle}) scale(${factors})`;
  return createElement('g', { transform }, children);
}

export function applyOpacity(opacity, children) {
  return createElement('g', { opacity }, children);
}

/** Clips to one path, or to the union of an array of paths. */
export function applyClip(paths, children) {
  const shapes = [paths].flat().map((path) => createElement('path', { d: path }));
  return createElement('g', { clipPath: createElement('clipPath', {}, shapes) }, children);
}

export function applyMask(luminanceShapes, children) {
  const region = { maskUnits: 'userSpaceOnUse' };
  return createElement('g', { mask: createElement('mask', region, luminanceShapes) }, children);
}

function applyFilter(primitives, children, margin) {
  const size = 1 + 2 * margin;
  const region = { x: -margin, y: -margin, width: size, height: size };
  const attributes = { ...region, colorInterpolationFilters: 'sRGB' };
  return createElement('g', { filter: createElement('filter', attributes, primitives) }, children);
}

function createBlur(stdDeviation) {
  return createElement('feGaussianBlur', { stdDeviation });
}

function createNoise(frequency, seed = 1) {
  const baseFrequency = [frequency].flat().join(' ');
  const attributes = { type: 'fractalNoise', baseFrequency, numOctaves: 2, seed, result: 'noise' };
  return createElement('feTurbulence', attributes);
}

/** `margin` extends the filter region on each side, as a ratio of the children's bounds. */
export function applyBlur(radius, children, margin = 0.15) {
  return applyFilter(createBlur(radius), children, margin);
}

/** Displaces by noise of `frequency` (a number or [horizontal, vertical]), then blurs. */
export function applyWarp({ frequency, strength, blurRadius, seed, margin = 0.15 }, children) {
  const displacement = createElement('feDisplacementMap', {
    in: 'SourceGraphic',
    in2: 'noise',
    scale: strength,
    xChannelSelector: 'R',
    yChannelSelector: 'G',
  });
  const blur = blurRadius && createBlur(blurRadius);
  return applyFilter([createNoise(frequency, seed), displacement, blur], children, margin);
}

export function applyDropShadow(floodColor, children, elevation = 1) {
  const [dx, dy, stdDeviation] = [5, 7, 4].map((distance) => distance * elevation);
  const shadow = { dx, dy, stdDeviation, floodColor, floodOpacity: 0.42 };
  return applyFilter(createElement('feDropShadow', shadow), children, 0.4);
}

/** Fills `path` with irregular specks of `color`. */
export function drawGrain(path, { color, frequency, opacity }) {
  const threshold = `0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  ${4 * opacity} 0 0 0 ${-2 * opacity}`;
  const primitives = [
    createNoise(frequency),
    createElement('feColorMatrix', { values: threshold, result: 'specks' }),
    createElement('feFlood', { floodColor: color }),
    createElement('feComposite', { in2: 'specks', operator: 'in' }),
    createElement('feComposite', { in2: 'SourceAlpha', operator: 'in' }),
  ];
  return applyFilter(primitives, fillPath(path, BLACK), 0.01);
}
