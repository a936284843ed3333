import { CREAM, GLASS, WHITE, darkenColor } from '../color.js';
import { drawBubbles, drawDrop } from '../motifs/water.js';
import { drawHighlight, drawRod, fillOutlined, fillShaded } from '../shading.js';
import {
  buildEllipsePath,
  clipShape,
  fillCenteredRect,
  fillCircle,
  fillPath,
  strokePath,
  transformShape,
} from '../svg.js';

const SYRUP_BOTTLE_PATH =
  'M-5 -31H5V-20C5 -15 15 -15 15 -5V33Q15 38 10 38H-10Q-15 38 -15 33V-5C-15 -15 -5 -15 -5 -20Z';
const JUICE_BOTTLE_PATH =
  'M-10 -28H10V-22C10 -18 19 -16 19 -8V30Q19 36 13 36H-13Q-19 36 -19 30V-8C-19 -16 -10 -18 -10 -22Z';
const SODA_BOTTLE_PATH =
  'M-5 -34H5C5 -16 14 -13 14 0V33Q14 38 9 38H-9Q-14 38 -14 33V0C-14 -13 -5 -16 -5 -34Z';
const SPIRIT_BOTTLE_PATH =
  'M-6 -31H6V-19L16 -16Q21 -14 21 -9L19 34Q19 38 15 38H-15Q-19 38 -19 34L-21 -9Q-21 -14 -16 -16L-6 -19Z';
const FLASK_PATH =
  'M-7 -28H7L5 -23V-10C15 -5 22 5 22 17Q22 31 12 37H-12Q-22 31 -22 17C-22 5 -15 -5 -5 -10V-23Z';

/** Draws a glass container whose liquid surface is at the vertical coordinate `surfaceY`. */
export function drawFilledGlass(pathData, liquidColor, surfaceY) {
  const liquidArea = `M-50 ${surfaceY}H50V50H-50Z`;
  return [fillOutlined(pathData, GLASS), clipShape(fillShaded(pathData, liquidColor), liquidArea)];
}

function drawLabel(width, motif) {
  return [
    fillCenteredRect({ top: 5, width, height: 22 }, WHITE),
    transformShape(motif, { offset: [0, 16], scale: 0.24 }),
  ];
}

export function drawSyrupBottle(liquidColor, capColor = darkenColor(liquidColor, 0.3)) {
  return [
    drawFilledGlass(SYRUP_BOTTLE_PATH, liquidColor, -23),
    fillCenteredRect({ top: -38, width: 13, height: 9 }, capColor),
    drawHighlight('M-10 0V-4Q-10 -8 -7 -10', 2.5),
    drawLabel(24, drawDrop(darkenColor(liquidColor, 0.1))),
  ];
}

export function drawJuiceBottle(liquidColor, capColor) {
  return [
    drawFilledGlass(JUICE_BOTTLE_PATH, liquidColor, -13),
    fillCenteredRect({ top: -36, width: 25, height: 10, radius: 3 }, capColor),
    drawHighlight('M-13 -5V26'),
  ];
}

export function drawSodaBottle(liquidColor, capColor) {
  return [
    drawFilledGlass(SODA_BOTTLE_PATH, liquidColor, -22),
    fillPath('M-6 -39H6L8 -33H-8Z', capColor),
    drawHighlight('M-9 0Q-9 -6 -5 -12', 2.5),
    drawLabel(23, drawBubbles(capColor)),
  ];
}

export function drawSauceBottle(liquidColor, labelColor) {
  return [
    fillShaded(SODA_BOTTLE_PATH, liquidColor),
    fillCenteredRect({ top: -39, width: 13, height: 17 }, labelColor),
    drawHighlight('M-9 0Q-9 -6 -5 -12', 2.5),
    fillCenteredRect({ top: 4, width: 28, height: 25, radius: 0 }, labelColor),
    transformShape(drawDrop(CREAM), { offset: [0, 16], scale: 0.25 }),
  ];
}

export function drawSpiritBottle(liquidColor, labelColor) {
  return [
    drawFilledGlass(SPIRIT_BOTTLE_PATH, liquidColor, -20),
    fillCenteredRect({ top: -38, width: 17, height: 9 }, labelColor),
    drawHighlight('M-16 -9L-15.5 -1', 2.5),
    fillPath(buildEllipsePath(13, 15, [0, 10]), CREAM),
    strokePath(buildEllipsePath(10, 12, [0, 10]), labelColor, 1.4),
    fillPath('M0 2Q1 9 6 10Q1 11 0 18Q-1 11 -6 10Q-1 9 0 2Z', labelColor),
  ];
}

export function drawSparklingWineBottle() {
  const foilColor = '#EDBE45';
  const foil = fillPath('M-15 -40H15V-19L0 -8L-15 -19Z', foilColor);
  return [
    fillShaded(SODA_BOTTLE_PATH, '#2F7D4F', { texture: foil }),
    fillCenteredRect({ top: -40, width: 14, height: 9, radius: 4 }, foilColor),
    fillPath('M-10 5H10V21Q10 27 0 30Q-10 27 -10 21Z', CREAM),
    fillCircle(4.5, foilColor, [0, 16]),
  ];
}

export function drawFlask(liquidColor, stopperColor = '#B98551') {
  return [
    fillCenteredRect({ top: -38, width: 10, height: 13, radius: 3 }, stopperColor),
    drawFilledGlass(FLASK_PATH, liquidColor, -6),
    drawHighlight('M-15 20Q-17 9 -9 2'),
  ];
}

export function drawCruet(liquidColor) {
  return [drawRod('M-5 -18C-26 -25 -32 -4 -19 8', GLASS, 3), drawFlask(liquidColor)];
}
