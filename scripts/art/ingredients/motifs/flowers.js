import { LEAF_GREEN, WHITE } from '../color.js';
import { drawRod, drawSphere, fillOutlined, fillShaded } from '../shading.js';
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
import { drawFruitLeaf, drawLeaf } from './leaves.js';

function drawBlossom(petalColor, centerColor, petalCount = 5) {
  return [
    repeatRadially(
      fillOutlined('M0 0C-17 -12 -12 -28 0 -34C12 -28 17 -12 0 0Z', petalColor),
      petalCount,
    ),
    fillCircle(7.5, centerColor),
  ];
}

export function drawLeafyBlossom(centerColor, petalCount) {
  return [
    repeatShape(drawLeaf(), [0, 0, 40, 0.86], [0, 0, -110, 0.8]),
    drawBlossom(WHITE, centerColor, petalCount),
  ];
}

export function drawChamomile() {
  const daisy = [
    repeatRadially(fillOutlined(buildEllipsePath(4, 9, [0, -15]), WHITE), 12),
    drawSphere(8.5, '#FAB818'),
  ];
  return [
    strokePath('M-10 -8Q-8 20 -2 36M20 14Q6 22 -2 36', LEAF_GREEN, 2.6),
    repeatShape(daisy, [-10, -11, 0, 1.05], [20, 15, 10, 0.7]),
  ];
}

export function drawHibiscus() {
  const petalPath = 'M0 0C-19 -17 -20 -34 -6 -34Q0 -38 6 -34C20 -34 19 -17 0 0Z';
  const petal = [
    fillPath(petalPath, '#F04468'),
    strokePath(petalPath, '#BE1E48', 1.2),
    fillPath('M0 2L-6 -12L-2 -11L0 -21L2 -11L6 -12Z', '#8F1238'),
  ];
  return [
    repeatShape(drawLeaf('serrated'), [0, 0, -38, 0.9], [0, 0, 110, 0.82]),
    repeatRadially(petal, 5),
    strokePath('M0 0Q10 -6 20 -22', '#FFD9DF', 2.8),
    repeatShape(fillCircle(2.6, '#FFC61F'), [21, -27], [16, -23], [25, -22], [22, -17]),
  ];
}

export function drawRose() {
  return [
    repeatShape(drawLeaf(), [0, 0, 125, 0.86], [0, 0, -125, 0.86]),
    repeatRadially(fillCircle(16, '#E64980', [0, -16]), 5),
    repeatRadially(fillCircle(12, '#F783AC', [0, 10]), 5),
    strokePath('M0 0C5 -3 6 6 -1 7C-11 7 -10 -8 0 -9C14 -10 17 10 4 15', '#C2255C', 2.6),
  ];
}

export function drawRosePetal() {
  const petalPath = 'M0 8C-13 0 -8 -11 0 -7C8 -11 13 0 0 8Z';
  return [fillPath(petalPath, '#F783AC'), strokePath(petalPath, '#C2255C', 1)];
}

export function drawLavender() {
  const whorl = [
    mirrorShape(strokePath('M2 0L5.5 -4', '#8462DB', 5.5)),
    strokePath('M0 -2V-7', '#B197FC', 5),
  ];
  const spike = [
    strokePath('M0 37V-10', '#5E9E6A', 2.2),
    repeatShape(whorl, [0, -28, 0, 0.7], [0, -20, 0, 0.9], [0, -11], [0, -2], [0, 7, 0, 0.85]),
  ];
  return repeatShape(spike, [-13, 4, -27, 0.92], [13, 4, 27, 0.92], [0, -2]);
}

export function drawElderflower() {
  return [
    strokePath('M0 36V-15M0 24L-22 0M0 24L22 0', LEAF_GREEN, 3),
    drawFruitLeaf([0, 32], 70),
    repeatShape(
      drawBlossom(WHITE, '#E9C537'),
      [-13, -20, 0, 0.42],
      [13, -20, 20, 0.42],
      [-24, 1, 30, 0.42],
      [24, 1, 0, 0.42],
      [0, -1, 10, 0.45],
    ),
  ];
}

export function drawLinden() {
  const heartLeaf = [
    fillShaded('M0 16C-26 34 -38 -8 0 -30C38 -8 26 34 0 16Z', '#55A846'),
    mirrorShape(strokePath('M0 16V-20M0 10L15 2M0 -2L10 -10', '#B5E0A0', 1.4)),
  ];
  return [
    transformShape(heartLeaf, { offset: [-12, -9], angle: -30 }),
    transformShape(drawLeaf('narrow', '#BCD264'), { offset: [10, 2], angle: 28, scale: 0.82 }),
    strokePath('M14 -5L10 26M12 4L-10 23M12 4L26 16', '#8DAA3A', 2),
    repeatShape(
      drawBlossom('#FFE680', '#E8A317'),
      [-11, 24, 0, 0.34],
      [27, 14, 20, 0.34],
      [10, 27, 40, 0.36],
    ),
  ];
}

export function drawSaffron() {
  const petalPath = 'M0 0C-20 -12 -15 -38 0 -46C15 -38 20 -12 0 0Z';
  return [
    strokePath('M0 37V20', LEAF_GREEN, 4),
    transformShape(fillShaded(petalPath, '#8662D6'), { offset: [0, 24] }),
    strokePath('M0 18Q-4 -16 -19 -28M0 18Q2 -14 0 -34M0 18Q6 -16 20 -28', '#F03E1E', 3),
    strokePath('M-16 -25L-20 -29M0 -29V-34M17 -25L21 -29', '#F03E1E', 5.5),
    mirrorShape(
      transformShape(fillShaded(petalPath, '#AE8FF2'), { offset: [0, 25], angle: 42, scale: 0.95 }),
    ),
  ];
}

export function drawVanilla() {
  return [
    drawRod('M-32 26Q2 12 22 -33', '#4E2F1E', 4.5),
    drawRod('M-27 33Q12 22 33 -22', '#4E2F1E', 4.5),
    transformShape(drawBlossom('#FFF3C4', '#F2B824'), {
      offset: [-9, -5],
      angle: -12,
      scale: 0.76,
    }),
  ];
}

export function drawOrchid() {
  return [
    repeatRadially(fillPath('M0 0C-15 -12 -11 -28 0 -36C11 -28 15 -12 0 0Z', '#B455C9'), 3),
    mirrorShape(fillPath('M0 0C10 -26 36 -22 35 -6C34 10 12 10 0 0Z', '#DD93EB')),
    fillPath('M0 -4C16 2 9 20 0 23C-9 20 -16 2 0 -4Z', '#8F2487'),
    fillCircle(4.5, '#FFD43B'),
  ];
}
