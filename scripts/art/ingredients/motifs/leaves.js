import { LEAF_GREEN, STEM_BROWN, darkenColor, lightenColor } from '../color.js';
import { fillShaded } from '../shading.js';
import {
  clipShape,
  fillPath,
  mirrorShape,
  repeatShape,
  strokePath,
  transformShape,
} from '../svg.js';

// Leaves have their base at the origin and their tip 50 units above it.
const LEAF_PATHS = {
  broad: 'M0 0C-24 -8 -19 -36 0 -50C19 -36 24 -8 0 0Z',
  narrow: 'M0 0C-14 -12 -12 -42 0 -50C12 -42 14 -12 0 0Z',
  serrated: `M0 0Q-12 -1 -16 -10L-14 -11Q-19 -15 -18 -21L-15 -21Q-18 -27 -15 -32L-12 -31
    Q-13 -38 -9 -42L-6 -40Q-5 -47 0 -50Q5 -47 6 -40L9 -42Q13 -38 12 -31L15 -32Q18 -27 15 -21
    L18 -21Q19 -15 14 -11L16 -10Q12 -1 0 0Z`,
  lobed: `M0 0L-10 -9Q-24 -7 -21 -15Q-31 -20 -23 -24Q-26 -34 -10 -27Q-19 -42 -8 -41Q0 -56 8 -41
    Q19 -42 10 -27Q26 -34 23 -24Q31 -20 21 -15Q24 -7 10 -9Z`,
};

export function drawLeaf(leafType = 'broad', color = LEAF_GREEN) {
  const pathData = LEAF_PATHS[leafType];
  const veins = mirrorShape(
    strokePath('M0 -2V-39M0 -11L7 -18M0 -22L6 -29', lightenColor(color, 0.5), 1.3),
  );
  return [
    fillPath(pathData, color),
    clipShape(fillPath('M0 0V-55H35V0Z', darkenColor(color, 0.13)), pathData),
    veins,
  ];
}

/** Draws the small leaf on the stem of a fruit. */
export function drawFruitLeaf(offset, angle) {
  return transformShape(drawLeaf(), { offset, angle, scale: 0.42 });
}

export function drawMint() {
  return [
    strokePath('M-7 34Q-5 26 2 16M-5 28L-10 21', '#2B8A3E', 2.6),
    transformShape(drawLeaf('serrated', '#2B9348'), { offset: [-8, 23], angle: -36, scale: 0.92 }),
    transformShape(drawLeaf('serrated', '#45BD62'), { offset: [0, 19], angle: 26, scale: 1.16 }),
  ];
}

export function drawLeafSprig(leafType, color) {
  return [
    strokePath('M0 36V0', darkenColor(color, 0.1), 3),
    mirrorShape(
      transformShape(drawLeaf(leafType, darkenColor(color, 0.1)), {
        offset: [0, 24],
        angle: 58,
        scale: 0.86,
      }),
    ),
    transformShape(drawLeaf(leafType, lightenColor(color, 0.1)), { offset: [0, 11], scale: 0.96 }),
  ];
}

export function drawCoriander() {
  return [
    strokePath('M-2 37Q1 15 0 -8M-1 28Q-5 16 -13 10M-1 28Q5 16 13 10', '#5FB548', 2.4),
    repeatShape(
      drawLeaf('lobed', '#3FA53F'),
      [-12, 11, -58, 0.58],
      [12, 11, 58, 0.58],
      [0, -7, 0, 0.64],
    ),
  ];
}

/** Draws an upright stem with `leaf` in opposite pairs. */
function drawPairedSprig(leaf, stemColor, pairCount) {
  const nodes = Array.from({ length: pairCount }, (_, index) => [
    0,
    24 - (index * 48) / (pairCount - 1),
  ]);
  return [strokePath('M0 38V-26', stemColor, 2.2), repeatShape(mirrorShape(leaf), ...nodes)];
}

export function drawNeedleSprig(color) {
  const needles = [
    strokePath('M1 0Q9 -3 15 -11', color, 3.6),
    strokePath('M1 -3L5 -15', lightenColor(color, 0.25), 3.2),
  ];
  return transformShape(drawPairedSprig(needles, STEM_BROWN, 6), { angle: 35, scale: 1.05 });
}

export function drawThyme() {
  const sprig = drawPairedSprig(fillPath('M0 0Q1 -9 10 -8Q10 0 0 0Z', '#6BA14F'), '#9A7150', 5);
  return repeatShape(sprig, [-15, 5, -28, 0.88], [15, 5, 28, 0.88], [0, -2]);
}

export function drawDill() {
  const filaments = 'M0 0V-34M0 -8Q10 -12 13 -21M0 -13Q8 -18 10 -28M0 -19Q5 -24 5 -33';
  const drawFrond = (color) => mirrorShape(strokePath(filaments, color, 2));
  const sprig = [
    strokePath('M0 39V-5', '#3F9E45', 2.6),
    mirrorShape(transformShape(drawFrond('#3F9E45'), { offset: [0, 24], angle: 48 })),
    repeatShape(drawFrond('#62BD52'), [0, 9, 30], [0, 9, -30], [0, -5]),
  ];
  return transformShape(sprig, { angle: 24 });
}

export function drawAgave() {
  const drawBlade = (color) => fillShaded('M-4 0Q-12 -26 0 -58Q12 -26 4 0Z', color);
  return [
    mirrorShape(repeatShape(drawBlade('#3E9684'), [2, 28, 68, 0.68], [2, 28, 22, 0.95])),
    repeatShape(drawBlade('#63BBA4'), [0, 28, 0, 1.08], [2, 30, 44, 0.85], [-2, 30, -44, 0.85]),
  ];
}

export function drawMapleLeaf() {
  const halfPath = 'M-0.5 -36L8 -21L15 -24L12 -4L22 -13L25 -7L35 -9L31 4L35 8L17 19L18 25L-0.5 22Z';
  return [
    mirrorShape(fillPath(halfPath, '#E8502A')),
    strokePath('M0 36V-18M0 16L21 2M0 16L-21 2', '#A83415', 2.4),
  ];
}
