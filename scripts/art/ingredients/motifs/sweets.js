import { WHITE, darkenColor, lightenColor } from '../color.js';
import { drawHighlight, fillOutlined, fillShaded } from '../shading.js';
import {
  buildEllipsePath,
  fillCenteredRect,
  fillPath,
  mirrorShape,
  repeatRadially,
  repeatShape,
  strokePath,
  transformShape,
} from '../svg.js';

export function drawCubes(color) {
  const cubePath = 'M0 -18L17 -10V10L0 18L-17 10V-10Z';
  const cube = [
    fillPath(cubePath, color),
    fillPath('M0 -18L17 -10L0 -2L-17 -10Z', lightenColor(color, 0.45)),
    fillPath('M0 -2L17 -10V10L0 18Z', darkenColor(color, 0.12)),
    strokePath(cubePath, darkenColor(color, 0.28), 1.2),
  ];
  return repeatShape(cube, [-18, 14], [18, 14], [0, -14]);
}

export function drawHoneycomb() {
  const cellPath = 'M0 -13L11.3 -6.5V6.5L0 13L-11.3 6.5V-6.5Z';
  const cell = [fillPath(cellPath, '#FFC933'), strokePath(cellPath, '#D9860B', 3)];
  return [repeatRadially(transformShape(cell, { offset: [22.6, 0] }), 6), cell];
}

export function drawChocolateBar() {
  const square = fillCenteredRect({ top: 0, width: 14, height: 12, radius: 1.5 }, '#80492E');
  const bar = [
    fillOutlined('M-19 -34H19V20H-19Z', '#522B19'),
    repeatShape(square, [-8.5, -31], [8.5, -31], [-8.5, -16], [8.5, -16], [-8.5, -1], [8.5, -1]),
    fillShaded('M-21 10L21 2V35H-21Z', '#D6334A'),
    fillPath('M-22 6L22 -3V6L-22 15Z', '#EDC65A'),
  ];
  return transformShape(bar, { angle: 18, scale: 0.95 });
}

export function drawToffee() {
  const toffee = [
    mirrorShape(fillPath('M14 0L36 -15L33 0L36 15Z', '#E8A21C')),
    fillShaded(buildEllipsePath(22, 17), '#B5601A', {
      texture: strokePath('M-4 -18L-12 18M10 -18L2 18', '#FBDD9A', 4),
    }),
  ];
  return transformShape(toffee, { offset: [4, 0], angle: -58 });
}

function drawScoop(color) {
  return [
    fillShaded(
      'M-21 0C-26 -34 26 -34 21 0C28 7 18 13 12 8Q6 14 0 9Q-6 14 -12 8C-18 13 -28 7 -21 0Z',
      color,
    ),
    drawHighlight('M-14 -8Q-13 -16 -6 -19'),
  ];
}

export function drawIceCreamCone() {
  const waffle = mirrorShape(strokePath('M-18 -4L12 26M-6 -4L16 18M-18 8L8 34', '#B0722C', 1.4));
  return [
    fillShaded('M-18 -4H18L2 37Q0 40 -2 37Z', '#E2A556', { texture: waffle }),
    transformShape(drawScoop('#FFF3CF'), { offset: [0, -11] }),
  ];
}

export function drawSorbetCup() {
  return [
    transformShape(drawScoop('#FFEE8A'), { offset: [0, -6], scale: 1.08 }),
    fillShaded('M-28 1H28Q25 20 4 22V30L14 35H-14L-4 30V22Q-25 20 -28 1Z', '#74C0FC'),
  ];
}

export function drawWhippedCream() {
  const swirlPath =
    'M-25 14C-34 4 -24 -4 -19 -5C-23 -15 -12 -19 -7 -21Q1 -26 -1 -36C12 -32 16 -24 14 -18C22 -15 23 -9 21 -4C31 0 31 10 25 14Z';
  return [
    fillShaded(swirlPath, WHITE, { shadowWidth: 3 }),
    strokePath('M14 -18Q4 -9 -12 -9M21 -4Q6 6 -18 5', '#CFC6C0', 1.6),
    fillShaded('M-29 13H29Q27 35 10 35H-10Q-27 35 -29 13Z', '#F28FB1'),
  ];
}

export function drawButter() {
  return [
    fillShaded(buildEllipsePath(38, 15, [0, 14]), '#74B6EE'),
    fillPath('M-27 -6L8 -20L27 -12V6L-8 21L-27 12Z', '#F7D354'),
    fillPath('M-8 2L27 -12V6L-8 21Z', '#E9B935'),
    fillOutlined('M-27 -6L8 -20L27 -12L-8 2Z', '#FFEC99'),
    strokePath('M-18 -9.5L1 -1.5V17', '#CF9F25', 1.3),
  ];
}
