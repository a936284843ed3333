import { CREAM } from '../color.js';
import { drawHighlight, drawSphere, fillShaded } from '../shading.js';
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

const CITRUS_COLORS = {
  lemon: { peel: '#FAC91E', flesh: '#FFDE4D' },
  lime: { peel: '#55A012', flesh: '#A5D94A' },
  orange: { peel: '#F7830F', flesh: '#FFA733' },
  grapefruit: { peel: '#F9A03F', flesh: '#F6605A' },
  bergamot: { peel: '#9DB52B', flesh: '#E3E060' },
};

export function drawCitrusWheel(variety) {
  const { peel, flesh } = CITRUS_COLORS[variety];
  return [
    fillCircle(32, peel),
    fillCircle(28, CREAM),
    fillCircle(25, flesh),
    repeatRadially(strokePath('M0 0V-26', CREAM, 2.4), 9),
    fillCircle(3.5, CREAM),
  ];
}

export function drawOvalCitrus(variety) {
  const fruitPath =
    'M-34 -3Q-29 -6 -27 -10C-16 -28 16 -28 27 -10Q29 -6 34 -3Q36 0 34 3Q29 6 27 10C16 28 -16 28 -27 10Q-29 6 -34 3Q-36 0 -34 -3Z';
  const fruit = [
    fillShaded(fruitPath, CITRUS_COLORS[variety].peel),
    drawHighlight('M-17 -10Q-10 -17 0 -17'),
  ];
  return [
    transformShape(fruit, { offset: [-4, -7], angle: -30 }),
    transformShape(drawCitrusWheel(variety), { offset: [16, 16], scale: 0.6 }),
  ];
}

export function drawRoundCitrus(variety) {
  return [
    transformShape(drawSphere(27, CITRUS_COLORS[variety].peel), { offset: [-8, -3] }),
    drawFruitLeaf([-6, -27], 72),
    transformShape(drawCitrusWheel(variety), { offset: [15, 14], scale: 0.68 }),
  ];
}

export function drawMandarin() {
  const segmentPath = 'M-18 0Q0 4 18 0C17 22 -17 22 -18 0Z';
  const segment = [
    fillPath(segmentPath, '#FFAE3D'),
    strokePath(`${segmentPath}M0 5V12M-5 5L-10 10M5 5L10 10`, '#FFE8BF', 1.6),
  ];
  return [
    fillShaded(buildEllipsePath(29, 23, [-5, 1]), '#F76F14'),
    drawHighlight('M-26 -3Q-24 -11 -16 -14'),
    repeatShape(drawLeaf('narrow'), [-5, -19, 62, 0.58], [-5, -19, -45, 0.42]),
    transformShape(segment, { offset: [15, 14], angle: -25, scale: 1.1 }),
  ];
}

export function drawLemonAndLime() {
  return [
    transformShape(drawCitrusWheel('lemon'), { offset: [8, -18], scale: 0.8 }),
    transformShape(drawCitrusWheel('lime'), { offset: [-2, 10], scale: 0.8 }),
  ];
}
