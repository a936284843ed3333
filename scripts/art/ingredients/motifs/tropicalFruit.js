import { CREAM, LEAF_GREEN, STEM_BROWN, WHITE, darkenColor } from '../color.js';
import { drawHighlight, drawSphere, fillShaded } from '../shading.js';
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

export function drawPineapple() {
  const lattice = mirrorShape(
    repeatShape(strokePath('M-30 -30L30 30', '#D9820B', 1.6), [0, -8], [0, 6], [0, 20], [0, 34]),
  );
  const blade = fillShaded('M-3 0Q-8 -14 0 -28Q8 -14 3 0Z', LEAF_GREEN, { shadowWidth: 2.5 });
  return [
    repeatShape(
      blade,
      [-2, -9, -55, 0.8],
      [2, -9, 55, 0.8],
      [-1, -10, -26],
      [1, -10, 26],
      [0, -10, 0, 1.05],
    ),
    fillShaded('M0 -13C28 -13 28 38 0 38S-28 -13 0 -13Z', '#FBB724', { texture: lattice }),
  ];
}

export function drawBanana() {
  return [
    strokePath('M21 -22L20 -32', '#8C8A2E', 6),
    fillShaded('M17 -24H25C42 8 14 40 -22 28Q-32 24 -35 16C-8 18 14 6 17 -24Z', '#FBCE2E'),
    strokePath('M22 -18C25 10 0 27 -28 20', '#DDA313', 1.7),
    fillCircle(2.8, STEM_BROWN, [-34, 17.5]),
  ];
}

export function drawMango() {
  const blush = [fillCircle(32, '#FB8C2B', [22, -16]), fillCircle(21, '#F2582F', [24, -20])];
  return [
    fillShaded(
      'M8 -26C34 -24 36 10 14 26C0 36 -22 37 -27 27C-30 19 -21 13 -19 0C-17 -16 -7 -27 8 -26Z',
      '#FDB927',
      { texture: blush },
    ),
    strokePath('M8 -25L10 -33', STEM_BROWN, 3),
    transformShape(drawLeaf('narrow'), { offset: [9, -29], angle: -104, scale: 0.78 }),
    drawHighlight('M-12 4Q-12 -4 -9 -9'),
  ];
}

export function drawKiwi() {
  const half = [
    fillCircle(26, '#80592F'),
    fillCircle(23.5, '#84C62F'),
    fillCircle(16, '#B3DF5C'),
    repeatRadially(fillPath(buildEllipsePath(1.2, 2.2, [0, -12.5]), '#2E2A1A'), 13),
    fillCircle(7, '#F6F9D4'),
  ];
  return [
    transformShape(fillShaded(buildEllipsePath(28, 22), '#A47742'), {
      offset: [-9, -11],
      angle: -30,
    }),
    transformShape(half, { offset: [9, 9] }),
  ];
}

export function drawWatermelon() {
  const seed = fillPath('M0 -3.5Q4.5 3 0 3T0 -3.5Z', '#3B2020');
  return [
    fillPath('M0 -35L35 22Q0 46 -35 22Z', '#2F9E44'),
    fillPath('M0 -35L32 17Q0 39 -32 17Z', '#E6F7CF'),
    fillPath('M0 -35L29.5 13Q0 33 -29.5 13Z', '#F8495A'),
    repeatShape(seed, [0, -12], [-8, 0, 15], [8, 0, -15], [-15, 11, 25], [0, 13], [15, 11, -25]),
  ];
}

export function drawMelon() {
  const ribs = mirrorShape(strokePath('M0 -26V26M0 -26C20 -18 20 18 0 26', '#8FA845', 1.8));
  const wedge = [
    fillPath('M-31 -4Q0 12 31 -4C27 30 -27 30 -31 -4Z', '#6FA83C'),
    fillPath('M-29 -3.5Q0 11 29 -3.5C23 25 -23 25 -29 -3.5Z', '#E6F2B5'),
    fillPath('M-27 -3.5Q0 7 27 -3.5C20 21 -20 21 -27 -3.5Z', '#FFA64D'),
  ];
  return [
    strokePath('M-6 -30L-3 -36', STEM_BROWN, 3),
    transformShape(fillShaded(buildEllipsePath(28, 26), '#D8CF6A', { texture: ribs }), {
      offset: [-6, -5],
    }),
    transformShape(wedge, { offset: [6, 14], angle: -16 }),
  ];
}

export function drawPapaya() {
  const halfPath =
    'M0 -37C14 -37 14 -18 20 -2C28 22 16 37 0 37S-28 22 -20 -2C-14 -18 -14 -37 0 -37Z';
  const half = [
    fillPath(halfPath, '#FB8438'),
    strokePath(halfPath, '#8DB234', 3),
    fillPath('M0 -18C6 -18 19 26 0 26S-6 -18 0 -18Z', '#FDB777'),
    repeatShape(
      fillCircle(2.6, '#3B2A22'),
      [0, -10],
      [-2, -4],
      [3, 0],
      [-3, 3],
      [2, 6],
      [-5, 9],
      [6, 11],
      [0, 13],
      [-5, 17],
      [4, 18],
      [-1, 21],
    ),
  ];
  return transformShape(half, { angle: 32 });
}

/** Draws a whole round fruit behind its cut half. */
function drawHalvedFruit({ skinColor, pithColor, fleshColor, seedColor }) {
  const half = [
    fillCircle(24, darkenColor(skinColor, 0.08)),
    fillCircle(20.5, pithColor),
    fillCircle(17.5, fleshColor),
    repeatRadially(fillPath(buildEllipsePath(1.7, 2.4, [0, -11]), seedColor), 9),
    repeatRadially(fillCircle(1.8, seedColor, [1, -4]), 3),
  ];
  return [
    transformShape(drawSphere(24, skinColor), { offset: [-11, -10] }),
    transformShape(half, { offset: [11, 11] }),
  ];
}

export function drawPassionFruit() {
  return drawHalvedFruit({
    skinColor: '#82305F',
    pithColor: CREAM,
    fleshColor: '#FBB917',
    seedColor: '#3B2A22',
  });
}

export function drawGuava() {
  return drawHalvedFruit({
    skinColor: '#7FBF3F',
    pithColor: '#EEF7CF',
    fleshColor: '#F9788A',
    seedColor: CREAM,
  });
}

export function drawLychee() {
  const bump = strokePath('M-2 0L0 2L2 0', '#AC2340', 1.4);
  const texture = [
    repeatRadially(transformShape(bump, { offset: [0, 17] }), 12),
    repeatRadially(transformShape(bump, { offset: [0, 8] }), 6),
  ];
  const peeled = [
    drawSphere(19, '#FBF7F0'),
    fillShaded('M-20 0L-13 6L-7 1L0 8L7 1L13 6L20 0C21 28 -21 28 -20 0Z', '#E5475F'),
  ];
  return [
    strokePath('M-11 -24L-8 -33', STEM_BROWN, 2.6),
    transformShape(drawLeaf('narrow'), { offset: [-8, -31], angle: 100, scale: 0.68 }),
    transformShape(fillShaded(buildEllipsePath(23), '#E5475F', { texture }), { offset: [-12, -4] }),
    transformShape(peeled, { offset: [15, 13] }),
  ];
}

export function drawCoconut(huskColor = '#8B5A35') {
  const half = [
    fillShaded('M-26 0C-26 32 26 32 26 0Z', huskColor),
    fillPath(buildEllipsePath(26, 13), darkenColor(huskColor, 0.25)),
    fillPath(buildEllipsePath(23, 10.5), WHITE),
    fillPath(buildEllipsePath(16, 6), '#E6E2D8'),
  ];
  return [
    fillShaded(buildEllipsePath(24, 24, [-11, -9]), huskColor),
    repeatShape(fillCircle(2.8, darkenColor(huskColor, 0.5)), [-20, -20], [-11, -22], [-15, -13]),
    transformShape(half, { offset: [10, 10], angle: -18 }),
  ];
}

export function drawAvocado() {
  const halfPath =
    'M0 -35C14 -35 14 -18 21 -4C33 20 18 35 0 35S-33 20 -21 -4C-14 -18 -14 -35 0 -35Z';
  const half = [
    fillPath(halfPath, '#B5D957'),
    strokePath(halfPath, '#3B7F2E', 3.5),
    transformShape(fillPath(halfPath, '#E9F0A0'), { offset: [0, 2], scale: 0.76 }),
    transformShape(drawSphere(12.5, '#9A5B2E'), { offset: [0, 11] }),
  ];
  return transformShape(half, { angle: 16 });
}

export function drawCocoaPod() {
  const ridges = mirrorShape(strokePath('M0 -36V36M0 -36Q22 0 0 36', '#A8480F', 2));
  return transformShape(
    fillShaded('M0 -38C28 -24 26 20 0 38C-26 20 -28 -24 0 -38Z', '#E07F26', { texture: ridges }),
    { angle: 35 },
  );
}
