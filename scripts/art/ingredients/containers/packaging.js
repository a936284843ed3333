import { CREAM, STEEL, WHITE, darkenColor } from '../color.js';
import { drawHighlight, drawRod, fillOutlined, fillShaded } from '../shading.js';
import {
  applyOpacity,
  buildEllipsePath,
  fillCenteredRect,
  fillCircle,
  fillPath,
  mirrorShape,
  repeatShape,
  strokePath,
  transformShape,
} from '../svg.js';
import { drawFilledGlass } from './bottles.js';

const JAR_PATH =
  'M-19 -23H19V-19Q25 -16 25 -9V26Q25 34 17 34H-17Q-25 34 -25 26V-9Q-25 -16 -19 -19Z';

function drawRoundLabel(motif, centerY, radius) {
  return transformShape([fillCircle(42, CREAM), motif], {
    offset: [0, centerY],
    scale: radius / 42,
  });
}

export function drawJar(contentColor, lidColor, motif) {
  return [
    drawFilledGlass(JAR_PATH, contentColor, -15),
    fillCenteredRect({ top: -33, width: 45, height: 11, radius: 3 }, lidColor),
    drawHighlight('M-16 -30V-25M-10 -30V-25M-4 -30V-25', 1.5),
    motif ? drawRoundLabel(motif, 9, 18) : drawHighlight('M-18 -7V23'),
  ];
}

export function drawCan(color, motif) {
  const wave = applyOpacity(fillPath('M-20 22Q-8 15 2 22T20 20V40H-20Z', WHITE), 0.25);
  return [
    fillCenteredRect({ top: -36, width: 33, height: 72, radius: 3 }, STEEL),
    fillShaded('M-16 -31H16L20 -25V27L16 33H-16L-20 27V-25Z', color, { texture: wave }),
    drawHighlight('M-14 -23V-15', 2.5),
    drawRoundLabel(motif, 0, 15),
  ];
}

export function drawTin(color, motif) {
  return [
    fillShaded('M-26 -22H26V24C26 34 -26 34 -26 24Z', STEEL),
    fillShaded('M-26 -18C-26 -9 26 -9 26 -18V20C26 30 -26 30 -26 20Z', color),
    fillOutlined(buildEllipsePath(26, 7, [0, -23]), '#DFE6EC'),
    strokePath(buildEllipsePath(19, 4, [0, -23]), STEEL, 1.4),
    drawRoundLabel(motif, 8, 16),
  ];
}

export function drawCarton(color, motif) {
  return [
    fillOutlined('M-23 -15H13V37H-23Z', WHITE),
    fillOutlined('M13 -15L19 -30L25 -15V34L13 37Z', '#DCE4EC'),
    fillPath('M-16 -37H19V-29H-16Z', darkenColor(color, 0.18)),
    fillPath('M-16 -30H19L13 -14H-23.5ZM-23.5 29H13V37.5H-23.5Z', color),
    transformShape(motif, { offset: [-5, 8], scale: 0.43 }),
  ];
}

export function drawPouch(color, motif) {
  return [
    fillShaded('M-21 -28H21Q27 5 26 30Q26 35 21 35H-21Q-26 35 -26 30Q-27 5 -21 -28Z', color),
    fillCenteredRect({ top: -35, width: 46, height: 11 }, darkenColor(color, 0.22)),
    drawRoundLabel(motif, 7, 19),
  ];
}

export function drawShaker(contentColor) {
  return [
    drawFilledGlass('M-14 -18H14L21 28Q22 35 15 35H-15Q-22 35 -21 28Z', contentColor, -6),
    strokePath('M-6 0L-8 28M6 0L8 28', darkenColor(contentColor, 0.14), 1.5),
    fillShaded('M-16 -16V-22C-16 -40 16 -40 16 -22V-16Z', '#93A3B3'),
    repeatShape(fillCircle(1.7, '#46535F'), [-7, -26], [0, -30], [7, -26], [0, -23]),
  ];
}

export function drawYogurtTub() {
  const stripe = fillPath('M-30 4Q-15 -2 0 4T30 4V22Q15 28 0 22T-30 22Z', '#4DA3E8');
  return [
    drawRod('M8 -14L25 -33', STEEL, 4),
    fillShaded('M-24 -10Q-20 -22 -8 -22Q-2 -23 -1 -28Q16 -23 23 -10Z', WHITE),
    fillShaded('M-27 -8H27L21 30Q20 34 16 34H-16Q-20 34 -21 30Z', WHITE, { texture: stripe }),
    fillCenteredRect({ top: -12, width: 60, height: 6, radius: 3 }, '#2B7BC4'),
  ];
}

export function drawBarrel() {
  const texture = [
    mirrorShape(strokePath('M0 -32V32M11 -32Q19 0 11 32', '#74461F', 1.8)),
    strokePath('M-30 -17H30M-30 17H30', STEEL, 5),
  ];
  return fillShaded('M-20 -32H20Q34 0 20 32H-20Q-34 0 -20 -32Z', '#A56A3A', { texture });
}
