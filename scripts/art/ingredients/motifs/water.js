import { CREAM, GLASS, WHITE } from '../color.js';
import { drawHighlight, drawRod, fillOutlined, fillShaded } from '../shading.js';
import { buildEllipsePath, fillCenteredRect, fillPath, repeatShape, strokePath } from '../svg.js';

export function drawDrop(color) {
  return [
    fillShaded('M0 -35C10 -19 25 -5 25 10A25 25 0 0 1 -25 10C-25 -5 -10 -19 0 -35Z', color),
    drawHighlight('M-16 9Q-16 20 -7 25', 4),
  ];
}

export function drawBubbles(color) {
  return repeatShape(
    strokePath(buildEllipsePath(13), color, 6),
    [-13, 13],
    [15, -5, 0, 0.75],
    [-7, -22, 0, 0.55],
    [17, 22, 0, 0.45],
  );
}

export function drawIceCubes() {
  const cubePath =
    'M-11 -17H11Q17 -17 17 -11V11Q17 17 11 17H-11Q-17 17 -17 11V-11Q-17 -17 -11 -17Z';
  const cube = [
    fillPath(cubePath, '#A5D8FF'),
    fillCenteredRect({ top: -14, width: 27, height: 25, radius: 5 }, '#D7EEFF'),
    strokePath(cubePath, '#57A9EB', 1.5),
    strokePath('M-10 0V-7Q-10 -10 -7 -10H0', WHITE, 3),
  ];
  return repeatShape(cube, [-18, 16, -6, 0.95], [18, 16, 8, 0.95], [0, -16, 16, 0.95]);
}

export function drawMountains() {
  return [
    fillPath('M-2 30L18 -12L38 30Z', '#7FB5E3'),
    fillShaded('M-36 30L-6 -30L24 30Z', '#4A8FD1'),
    fillOutlined('M-6 -30L5 -8L-2 -12L-7 -5L-11 -12L-17 -8Z', WHITE),
  ];
}

export function drawFoamingMug(liquidColor) {
  return [
    drawRod('M16 -6C38 -10 38 24 16 20', GLASS, 5),
    fillShaded('M-24 -16H18V28Q18 34 12 34H-18Q-24 34 -24 28Z', liquidColor),
    drawHighlight('M-14 -2V24M-3 -2V24M8 -2V24'),
    fillOutlined(
      'M-24 -10C-35 -16 -27 -30 -17 -27C-12 -37 2 -36 6 -28C20 -33 28 -16 18 -10Z',
      CREAM,
    ),
  ];
}
