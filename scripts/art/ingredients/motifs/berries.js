import { LEAF_GREEN, STEM_BROWN, darkenColor } from '../color.js';
import { drawHighlight, drawSphere, fillShaded } from '../shading.js';
import {
  buildEllipsePath,
  fillPath,
  mirrorShape,
  repeatRadially,
  repeatShape,
  strokePath,
  transformShape,
} from '../svg.js';
import { drawLeaf } from './leaves.js';

// Painted from the tip up, so that each row overlaps the one below it.
const CLUSTER_OFFSETS = [
  [0, 26],
  [-8, 15],
  [8, 15],
  [-15, 2],
  [15, 2],
  [0, 3],
  [-21, -11],
  [21, -11],
  [-7, -11],
  [7, -11],
];
const DRUPELET_ROWS = [
  { centerY: 25, columns: [-6, 6] },
  { centerY: 15, columns: [-14, 14, 0] },
  { centerY: -15, columns: [-13, 13, 0] },
  { centerY: 5, columns: [-19, 19, -7, 7] },
  { centerY: -6, columns: [-20, 20, -7, 7] },
];

function drawCalyx() {
  return [
    strokePath('M0 -22Q0 -30 3 -35', LEAF_GREEN, 3),
    fillPath('M0 -27L-17 -30L-11 -23L-23 -16L-8 -17L0 -9L8 -17L23 -16L11 -23L17 -30Z', LEAF_GREEN),
  ];
}

function drawDrupelets(color, widthRatio) {
  const offsets = DRUPELET_ROWS.flatMap(({ centerY, columns }) =>
    columns.map((centerX) => [centerX * widthRatio, centerY]),
  );
  return [
    fillPath(buildEllipsePath(20 * widthRatio, 23, [0, 4]), darkenColor(color, 0.3)),
    repeatShape(drawSphere(8, color), ...offsets),
  ];
}

export function drawBrambleBerry(color) {
  return [drawDrupelets(color, 1), drawCalyx()];
}

export function drawMulberry() {
  const berry = [strokePath('M0 -20Q0 -30 5 -35', '#6FAE3E', 3), drawDrupelets('#55204F', 0.52)];
  return [
    transformShape(drawLeaf('serrated'), { offset: [0, -27], angle: 142, scale: 1 }),
    transformShape(berry, { offset: [-12, 3], angle: 16 }),
  ];
}

export function drawStrawberry() {
  const seed = fillPath(buildEllipsePath(1.3, 2.1), '#FFE8A3');
  return [
    fillShaded(
      'M0 -22C18 -27 31 -17 27 0C24 16 10 35 0 35S-24 16 -27 0C-31 -17 -18 -27 0 -22Z',
      '#F0353F',
    ),
    mirrorShape(repeatShape(seed, [18, -6], [6, -3], [13, 7], [0, 9], [7, 18], [0, 27])),
    drawCalyx(),
  ];
}

export function drawTomato() {
  return [
    fillShaded(buildEllipsePath(33, 28, [0, 5]), '#F0432B'),
    drawHighlight('M-25 6Q-25 -3 -20 -8', 3.5),
    transformShape(drawCalyx(), { offset: [0, 2], scale: 0.95 }),
  ];
}

export function drawRoundBerries(color) {
  const crown = repeatRadially(strokePath('M0 0V-3.4', darkenColor(color, 0.5), 2.2), 5);
  const berry = [drawSphere(16, color), transformShape(crown, { offset: [4, -3] })];
  return [
    transformShape(drawLeaf(), { offset: [6, -12], angle: 50, scale: 0.66 }),
    repeatShape(berry, [-4, -11], [-17, 16], [16, 15]),
  ];
}

export function drawGrapes(color) {
  return [
    strokePath('M0 -16Q0 -28 -6 -34', STEM_BROWN, 3.2),
    transformShape(drawLeaf('lobed'), { offset: [0, -22], angle: 66, scale: 0.52 }),
    repeatShape(drawSphere(9, color), ...CLUSTER_OFFSETS),
  ];
}
