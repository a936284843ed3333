import { darkenColor, lightenColor } from '../color.js';
import { drawSphere, fillShaded } from '../shading.js';
import {
  buildEllipsePath,
  fillCircle,
  fillPath,
  mirrorShape,
  repeatRadially,
  repeatShape,
  strokePath,
  transformShape,
} from '../svg.js';
import { drawLeaf } from './leaves.js';

export function drawCinnamonSticks() {
  const quill = [
    fillShaded('M-8 -32Q0 -37 8 -32V30H-8Z', '#B5652B', { shadowWidth: 3 }),
    strokePath('M0 -33V26', '#7C3E17', 1.6),
    fillPath(buildEllipsePath(8, 6, [0, 30]), '#DB9556'),
    strokePath('M0 30C3 27 6 32 1 33.5C-7 34 -6 26 0 26', '#7C3E17', 1.6),
  ];
  return repeatShape(quill, [-8, -5, 32], [7, 5, 52]);
}

export function drawLiquoriceRoots() {
  const root = [
    fillShaded('M-5 -35H4Q7 0 5 32H-5Q-2 0 -5 -35Z', '#8E6B48', { shadowWidth: 2 }),
    strokePath('M-1 -28L0 -12M2 -4V10M-1 14V24', '#5F432A', 1.2),
    fillPath(buildEllipsePath(5.2, 4, [0, 32]), '#F2D264'),
  ];
  return transformShape(
    [
      repeatShape(root, [-10, 0, 5], [10, 2, -5], [0, -2]),
      strokePath('M-14 -2H15M-14 2H15', '#E6D2A8', 2.4),
    ],
    { angle: 42 },
  );
}

export function drawCloves() {
  const clove = [
    transformShape(drawSphere(7, '#BC7C45'), { offset: [0, -17] }),
    fillShaded('M-11 -17L-4 -13L0 -17L4 -13L11 -17L5 -4L3 22Q0 26 -3 22L-5 -4Z', '#83482A', {
      shadowWidth: 2,
    }),
  ];
  return repeatShape(clove, [-21, 2, -18], [2, -10, 12], [18, 16, 48]);
}

export function drawStarAnise() {
  const carpel = [
    fillPath('M0 0C-12 -14 -9 -26 0 -37C9 -26 12 -14 0 0Z', '#9B5429'),
    fillPath('M0 -7C-6 -15 -5 -23 0 -30C5 -23 6 -15 0 -7Z', '#5F2E14'),
    fillPath(buildEllipsePath(2.6, 4.6, [0, -18]), '#E8AE62'),
  ];
  return [repeatRadially(carpel, 8), fillCircle(4, '#5F2E14')];
}

export function drawDriedBerries(color) {
  const berry = [drawSphere(11, color), fillCircle(2, lightenColor(color, 0.35), [3, 1])];
  return repeatShape(berry, [0, -19], [-12, 1], [12, 1], [-24, 21], [0, 21], [24, 21]);
}

export function drawMastic() {
  const resinChunk = [
    fillShaded('M-8 -12L4 -14Q12 -11 14 -2L11 10Q2 15 -8 12Q-15 7 -14 -2Z', '#FAE9A6', {
      shadowWidth: 3,
    }),
    fillPath('M-7 -9L3 -11L6 -3L-3 2L-11 -2Z', '#FFFBE6'),
  ];
  return [
    repeatShape(drawLeaf('narrow'), [10, 2, 22, 0.74], [12, 2, 54, 0.6]),
    repeatShape(
      resinChunk,
      [-7, -10, -10, 1.15],
      [-22, 17, -30, 0.95],
      [5, 19, 20],
      [27, 20, 0, 0.6],
    ),
  ];
}

export function drawCardamom() {
  const podPath = 'M0 -24C3 -18 13 -16 13 1C13 16 5 21 0 21S-13 16 -13 1C-13 -16 -3 -18 0 -24Z';
  const closedPod = [
    fillShaded(podPath, '#A3BF62', { shadowWidth: 3 }),
    mirrorShape(strokePath('M0 -20V19M2 -17Q12 0 4 18', '#75963F', 1.2)),
  ];
  const openPod = [
    closedPod,
    fillPath('M0 -18Q16 2 0 18Q-16 2 0 -18Z', '#F0EFC9'),
    repeatShape(fillCircle(3, '#46302A'), [0, -8], [-3, -2], [3, -1], [-2, 5], [1, 10], [3, 4]),
  ];
  return [
    repeatShape(closedPod, [-20, -8, -22], [19, -11, 30]),
    transformShape(openPod, { offset: [1, 15], angle: 14 }),
  ];
}

export function drawNutmeg() {
  const grooves = strokePath(
    'M-6 -24Q-18 0 -6 24M4 -24Q-2 0 4 24M12 -20Q14 0 12 20',
    '#764523',
    1.5,
  );
  const half = [
    fillCircle(19, '#7F4A26'),
    fillCircle(16.5, '#E2B67E'),
    repeatRadially(strokePath('M0 -15L2 -10L-1 -7L0 -4', '#8C532B', 1.8), 9),
  ];
  return [
    transformShape(fillShaded(buildEllipsePath(21, 26), '#A56A3A', { texture: grooves }), {
      offset: [-11, -7],
      angle: 25,
    }),
    transformShape(half, { offset: [15, 14] }),
  ];
}

export function drawSeed(color, radiusX, radiusY) {
  const pathData = buildEllipsePath(radiusX, radiusY);
  return [fillPath(pathData, color), strokePath(pathData, darkenColor(color, 0.3), 0.9)];
}

export function drawRidgedSeed(color, radiusX, radiusY) {
  return [
    drawSeed(color, radiusX, radiusY),
    strokePath(`M0 ${-radiusY * 0.6}V${radiusY * 0.6}`, darkenColor(color, 0.3), 0.9),
  ];
}

export function drawSpindleSeeds(color) {
  const seed = [
    fillShaded('M0 -24Q15 0 0 24Q-9 0 0 -24Z', color, { shadowWidth: 2 }),
    strokePath('M0 -19Q0 0 0 19M1 -19Q7 0 1 19', lightenColor(color, 0.5), 1.2),
  ];
  return repeatShape(seed, [-20, 4, -18, 1.2], [2, -4, 8, 1.2], [21, 10, 36, 1.2]);
}

export function drawChiaSeeds() {
  return [
    repeatShape(drawSeed('#35312F', 1.3, 2), [-3, -1, 30], [2, 3, -40]),
    transformShape(drawSeed('#E8E2D8', 1.3, 2), { offset: [2, -2] }),
  ];
}

export function drawSumacCluster() {
  return [
    repeatShape(drawLeaf('narrow'), [0, 32, 68, 0.72], [0, 32, -68, 0.72]),
    repeatShape(
      drawSphere(7.5, '#C42B43'),
      [0, -28],
      [-6, -16],
      [6, -16],
      [-11, -4],
      [11, -4],
      [0, -4],
      [-14, 9],
      [14, 9],
      [0, 9],
      [-7, 21],
      [7, 21],
    ),
  ];
}

export function drawCoffeeBeans() {
  const bean = [
    fillShaded(buildEllipsePath(14, 19), '#80492A', { shadowWidth: 3 }),
    strokePath('M1 -17C-7 -5 7 5 -1 17', '#DDB088', 2.2),
  ];
  return repeatShape(bean, [0, -17, 70], [-18, 14, -24], [17, 15, 28]);
}

export function drawCerealEars(color) {
  const kernels = mirrorShape([
    strokePath('M7 -9L12 -21', color, 1),
    fillShaded('M0 0Q-1 -10 9 -12Q11 -2 0 0Z', color, { shadowWidth: 1.5 }),
  ]);
  const ear = [
    strokePath('M0 37V-30', darkenColor(color, 0.15), 2),
    repeatShape(kernels, [0, -17], [0, -7], [0, 3], [0, 13]),
  ];
  return repeatShape(ear, [-12, 1, -18], [12, 1, 18]);
}
