import { LEAF_GREEN, darkenColor } from '../color.js';
import { drawHighlight, drawRod, drawSphere, fillShaded } from '../shading.js';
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

export function drawCucumber() {
  const slice = [
    fillCircle(17, '#2B8A3E'),
    fillCircle(14.5, '#DDF3BE'),
    repeatRadially(fillPath(buildEllipsePath(1.5, 3, [0, -7]), '#8FC765'), 6),
  ];
  return [
    drawRod('M-25 22Q-14 -12 22 -24', '#37A047', 19),
    strokePath('M-27 13Q-15 -16 14 -26M-19 17Q-9 -9 21 -20', '#7ACB6B', 1.8),
    transformShape(slice, { offset: [16, 17] }),
  ];
}

export function drawChilli(color = '#E92F2A') {
  return [
    strokePath('M18 -20Q18 -32 28 -34', LEAF_GREEN, 4),
    fillShaded('M6 -18C12 -26 28 -22 28 -10C28 20 -6 40 -34 28C-8 24 2 6 6 -18Z', color),
    fillPath('M4 -16C8 -29 29 -26 29 -11L22 -15L16 -12L12 -18Z', LEAF_GREEN),
    drawHighlight('M11 -7Q9 6 2 14'),
  ];
}

export function drawCelery() {
  const stalk = [
    transformShape(drawLeaf('lobed'), { offset: [0, -14], scale: 0.52 }),
    drawRod('M0 32V-12', '#B2DB6E', 7),
    strokePath('M0 31V-10', '#8DBF4A', 1.2),
  ];
  return transformShape(repeatShape(stalk, [-11, 3, -13], [11, 3, 13], [0, 1, 0, 1.06]), {
    angle: 25,
  });
}

export function drawLemongrass() {
  const stalk = [
    fillPath('M-3 -4L-8 -38L0 -20L6 -41L3 -4Z', '#6DB33F'),
    fillShaded('M-3 -10H3L6 28Q6 37 0 37T-6 28Z', '#E6EBA8', {
      shadowWidth: 2,
      texture: fillPath('M-7 -12H7V2L-7 16Z', '#AED062'),
    }),
  ];
  return transformShape(
    [repeatShape(stalk, [-6, 0, 10], [6, 0, -10], [0, 0]), strokePath('M-10 6H10', '#B9772F', 4)],
    { angle: 38, scale: 1.05 },
  );
}

export function drawCarrot() {
  const carrot = [
    repeatShape(drawLeaf('narrow'), [0, -18, -32, 0.48], [0, -18, 32, 0.48], [0, -18, 0, 0.54]),
    fillShaded('M0 -22C24 -22 10 16 3 39Q0 44 -3 39C-10 16 -24 -22 0 -22Z', '#FB7A14'),
    strokePath('M-12 -6H-3M10 5H3M-7 17H-1', '#C9540A', 2),
  ];
  return transformShape(carrot, { angle: 32 });
}

export function drawBeetroot() {
  return [
    repeatShape(drawLeaf(), [-5, -16, -35, 0.5], [5, -16, 35, 0.5], [0, -18, 0, 0.48]),
    strokePath('M0 -6L-10 -23M0 -6V-26M0 -6L10 -23', '#C2255C', 2.8),
    fillShaded('M0 -11C30 -11 32 20 8 29Q2 32 0 40Q-2 32 -8 29C-32 20 -30 -11 0 -11Z', '#B02468'),
    drawHighlight('M-17 10Q-17 1 -10 -3'),
  ];
}

export function drawCorn() {
  const kernels = strokePath(
    'M-5 -36V26M5 -36V26M-15 -26H15M-15 -18H15M-15 -10H15M-15 -2H15M-15 6H15M-15 14H15',
    '#DB9A0E',
    1.5,
  );
  return [
    fillShaded('M0 -36C18 -36 20 28 0 28S-18 -36 0 -36Z', '#FBC92B', { texture: kernels }),
    mirrorShape(fillShaded('M-2 36C0 14 10 0 27 -6C18 10 26 34 -2 36Z', '#5DB043')),
  ];
}

export function drawGinger(color = '#DDB070') {
  return [
    drawRod(
      'M-26 20Q-4 16 24 6M-10 15L-17 -6L-25 -12M2 11L5 -12L-1 -24M5 -10L20 -20M12 11L22 23',
      color,
      14,
    ),
    strokePath(
      'M-22 14L-20 25M-19 2L-10 -1M0 -2L9 -1M11 -19L15 -12M-3 11L-1 19M17 4L19 11',
      darkenColor(color, 0.25),
      1.5,
    ),
    fillPath(buildEllipsePath(4.5, 6.5, [27, 5.5]), '#FBE48A'),
  ];
}

export function drawSoyPod() {
  const pod = [
    fillShaded('M-40 0C-24 -20 24 -20 40 -4C26 20 -24 20 -40 0Z', '#5DA83A'),
    repeatShape(drawSphere(8.5, '#BFE07A'), [-18, 0], [0, 0], [18, -1]),
  ];
  return transformShape(pod, { angle: -42 });
}

export function drawSugarCane() {
  const cane = [
    drawRod('M0 32V-30', '#A9C44A', 10),
    strokePath('M-6 -18H6M-6 0H6M-6 18H6', '#6B7F26', 3),
  ];
  return [
    transformShape(drawLeaf('narrow'), { offset: [12, 2], angle: 48, scale: 0.7 }),
    repeatShape(cane, [-10, 0, 4], [7, 2, 16]),
  ];
}
