import { CREAM, STEM_BROWN } from '../color.js';
import { drawHighlight, drawRod, drawSphere, fillShaded } from '../shading.js';
import {
  buildEllipsePath,
  fillCircle,
  fillPath,
  repeatRadially,
  repeatShape,
  strokePath,
  transformShape,
} from '../svg.js';
import { drawFruitLeaf, drawLeaf } from './leaves.js';

function drawLeafyStem(offset) {
  return transformShape(
    [strokePath('M0 0Q0 -7 -3 -12', STEM_BROWN, 3), drawFruitLeaf([0, -5], 66)],
    { offset },
  );
}

export function drawApple() {
  return [
    drawLeafyStem([0, -19]),
    fillShaded(
      'M0 -18C16 -28 32 -17 30 4C28 24 14 37 0 31C-14 37 -28 24 -30 4C-32 -17 -16 -28 0 -18Z',
      '#E53535',
    ),
    drawHighlight('M-22 2Q-23 -10 -14 -13', 3.5),
  ];
}

export function drawPear() {
  return [
    drawLeafyStem([0, -24]),
    fillShaded(
      'M0 -26C13 -26 11 -10 19 0C32 17 22 36 0 36S-32 17 -19 0C-11 -10 -13 -26 0 -26Z',
      '#AECB3B',
    ),
    drawHighlight('M-17 18Q-18 9 -12 3', 3.5),
  ];
}

export function drawQuince() {
  return [
    drawLeafyStem([0, -22]),
    fillShaded(
      'M0 -22C14 -29 17 -17 23 -10C36 3 30 26 17 30Q8 36 0 32Q-9 36 -18 29C-32 22 -34 2 -23 -10C-17 -17 -14 -29 0 -22Z',
      '#F5C72E',
    ),
    strokePath('M-6 -18Q0 -14 6 -18M8 28Q14 22 15 13M-8 28Q-13 24 -14 18', '#D39E17', 1.8),
    drawHighlight('M-22 6Q-21 -2 -15 -7', 3.5),
  ];
}

export function drawStoneFruit(skinColor, blushColor) {
  const fruitPath =
    'M0 -20C18 -30 34 -14 31 6C28 24 10 30 0 34C-10 30 -28 24 -31 6C-34 -14 -18 -30 0 -20Z';
  const blush = fillPath('M0 -20C14 -6 13 18 0 34H40V-30H0Z', blushColor);
  return [
    fillShaded(fruitPath, skinColor, { texture: blush }),
    repeatShape(drawLeaf('narrow'), [0, -21, 62, 0.56], [0, -21, -50, 0.42]),
    drawHighlight('M-23 3Q-24 -8 -16 -13', 3.5),
  ];
}

export function drawPlum() {
  return [
    drawLeafyStem([-7, -23]),
    fillShaded(buildEllipsePath(25, 28, [-7, 3]), '#7E3A96'),
    drawHighlight('M-25 0Q-24 -11 -17 -16', 3.5),
    fillPath(buildEllipsePath(17, 19, [17, 16]), '#9B3F93'),
    fillPath(buildEllipsePath(14, 16, [17, 16]), '#FBC254'),
    fillPath('M17 7Q27 16 17 25Q7 16 17 7Z', '#A85A2A'),
  ];
}

export function drawFig() {
  const figPath = 'M-3 -32H4C5 -16 26 -10 26 10C26 36 -26 36 -26 10C-26 -10 -5 -16 -3 -32Z';
  const half = [
    fillPath(figPath, '#8A4A9B'),
    transformShape(fillPath(figPath, CREAM), { offset: [0, 2], scale: 0.85 }),
    transformShape(fillPath(figPath, '#DE4560'), { offset: [0, 5], scale: 0.64 }),
    transformShape(repeatRadially(strokePath('M0 -5V-9', '#FFD9A0', 1.8), 9), { offset: [0, 11] }),
  ];
  return [
    transformShape([fillShaded(figPath, '#703A86'), drawHighlight('M-18 8Q-17 -2 -9 -8')], {
      offset: [-11, -4],
      scale: 0.95,
    }),
    transformShape(half, { offset: [13, 8], angle: 12, scale: 0.9 }),
  ];
}

export function drawPomegranate() {
  const seed = fillPath(buildEllipsePath(3, 3.8, [0, -9.5]), '#C9184A');
  const half = [
    fillCircle(18, '#A9153A'),
    fillCircle(15, CREAM),
    repeatRadially(seed, 8),
    fillCircle(4, '#C9184A'),
  ];
  return [
    fillPath('M-12 -20L-16 -34L-9 -30L-5 -37L-1 -30L6 -34L2 -20Z', '#C01F42'),
    transformShape(drawSphere(28, '#D92B4B'), { offset: [-5, 3] }),
    transformShape(half, { offset: [18, 17] }),
  ];
}

export function drawCherries(color) {
  return [
    strokePath('M-17 6Q-12 -16 4 -30Q6 -8 17 8', '#5C9A35', 2.8),
    transformShape(drawLeaf(), { offset: [4, -29], angle: 98, scale: 0.55 }),
    repeatShape(drawSphere(16, color), [-17, 15], [17, 19]),
  ];
}

export function drawCocktailCherry() {
  return [
    drawRod('M-33 30L31 -4', '#DDB96E', 2),
    fillCircle(4.5, '#4DA3E8', [31, -4]),
    transformShape(drawSphere(20, '#F52A3F'), { offset: [-2, 13] }),
    strokePath('M-2 -3Q-2 -22 12 -33', '#C2182B', 3),
  ];
}

export function drawCornelianCherries() {
  const drupe = [
    fillShaded(buildEllipsePath(10, 15), '#D91E36', { shadowWidth: 3 }),
    drawHighlight('M-5 -1Q-5 -7 -2 -9', 2.4),
  ];
  return [
    strokePath('M0 -20Q-14 -12 -19 2M0 -20V8M0 -20Q14 -12 19 2', '#5C9A35', 2.2),
    repeatShape(drawLeaf(), [0, -20, 68, 0.6], [0, -20, -68, 0.6]),
    repeatShape(drupe, [-22, 12, 14], [22, 12, -14], [0, 20]),
  ];
}

export function drawRosehips() {
  const hip = [
    strokePath('M0 16L-6 24M0 16V26M0 16L6 24', '#7C6A2E', 2.4),
    fillShaded(buildEllipsePath(13, 17), '#EE4B23'),
    drawHighlight('M-7 0Q-7 -7 -3 -10', 2.6),
  ];
  return [
    strokePath('M-14 -6Q-10 -20 2 -28Q10 -16 14 -4', STEM_BROWN, 2.6),
    repeatShape(drawLeaf('serrated'), [2, -27, 90, 0.56], [0, -26, -80, 0.5]),
    repeatShape(hip, [-16, 7, 14], [17, 10, -14]),
  ];
}

export function drawOlives() {
  const olive = [
    fillShaded(buildEllipsePath(20, 14.5), '#8FA72E'),
    fillPath(buildEllipsePath(4, 5.5, [13, 0]), '#E5452F'),
    drawHighlight('M-13 -4Q-9 -9 -2 -9', 2.6),
  ];
  return [
    drawRod('M-28 33L28 -33', '#DDB96E', 2),
    repeatShape(olive, [-10, 12, 40], [10, -11, 40]),
  ];
}
