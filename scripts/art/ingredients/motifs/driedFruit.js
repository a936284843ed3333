import { darkenColor, lightenColor } from '../color.js';
import { drawHighlight, fillShaded } from '../shading.js';
import {
  buildEllipsePath,
  fillCircle,
  fillPath,
  repeatShape,
  strokePath,
  transformShape,
} from '../svg.js';

function drawWrinkledFruit(color) {
  return [
    fillShaded(
      'M0 -27C12 -27 15 -14 14 -2C16 14 12 27 0 27S-16 14 -14 2C-16 -14 -12 -27 0 -27Z',
      color,
    ),
    strokePath(
      'M-7 -17Q-10 -8 -7 0T-7 16M1 -20Q4 -10 1 -3M6 2Q8 10 3 19',
      lightenColor(color, 0.28),
      1.8,
    ),
  ];
}

export function drawDates() {
  const date = [
    drawWrinkledFruit('#8A4220'),
    fillPath(buildEllipsePath(4, 2.4, [0, -27]), '#E2B262'),
  ];
  return repeatShape(date, [-15, -4, 14], [15, 6, 32]);
}

export function drawRaisins() {
  const drawRaisin = (color) => [
    fillShaded(
      'M-2 -12Q6 -14 8 -6Q12 -2 9 3Q10 12 1 12Q-8 14 -8 5Q-12 0 -9 -4Q-9 -11 -2 -12Z',
      color,
      { shadowWidth: 2 },
    ),
    strokePath('M-3 -8L-5 -3L-3 1L-4 7M3 -7L2 -2L5 2L2 8', lightenColor(color, 0.3), 1.2),
  ];
  return [
    repeatShape(drawRaisin('#66334A'), [0, -17, 70], [12, 0, -35], [-24, 19, 50], [25, 20, 70]),
    repeatShape(drawRaisin('#9A5730'), [-11, 1, -60], [1, 20, -70]),
  ];
}

export function drawDriedApricots() {
  const drawApricot = (color) => [
    fillShaded(
      'M0 -18C14 -20 23 -10 22 2C20 16 8 19 -2 18C-16 19 -24 8 -22 -3C-20 -14 -10 -18 0 -18Z',
      color,
    ),
    strokePath(
      'M-13 -4Q-7 -12 4 -10M-8 4Q0 -3 11 1M-3 11Q6 11 13 7',
      darkenColor(color, 0.22),
      1.7,
    ),
  ];
  return [
    repeatShape(drawApricot('#EE8413'), [2, -15, 10], [-14, 12, -30]),
    transformShape(drawApricot('#FCA42B'), { offset: [15, 14], angle: 20 }),
  ];
}

export function drawTamarind() {
  const podPath = `M-4 -35C6 -39 11 -30 9 -22C17 -16 16 -8 13 -3C19 5 15 13 10 16C11 28 0 38 -8 33
    C-15 28 -10 20 -6 15C-9 8 -6 3 -4 -2C-9 -8 -8 -14 -6 -19C-12 -25 -10 -32 -4 -35Z`;
  const drawPod = (color) => [
    fillShaded(podPath, color, { shadowWidth: 3 }),
    drawHighlight('M-3 -29V-26M0 -13V-9M1 5V8M-3 22L-4 25', 2.2),
  ];
  return [
    transformShape(drawPod('#96592F'), { offset: [-13, -6], angle: 26 }),
    transformShape(drawPod('#BC8048'), { offset: [10, 5], angle: 36 }),
  ];
}

export function drawCarobPods() {
  const pod = [
    fillShaded('M-2 -36C16 -20 16 16 -4 36C-12 32 -3 14 -4 0S-10 -30 -2 -36Z', '#63351F', {
      shadowWidth: 2,
    }),
    repeatShape(fillCircle(2.4, '#A06B45'), [1, -19], [3, -6], [3, 7], [0, 20]),
  ];
  return repeatShape(pod, [-13, -2, 14], [10, 3, 30]);
}
