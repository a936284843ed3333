import { STEEL, STEM_BROWN, WHITE, darkenColor, lightenColor } from '../color.js';
import { drawHighlight, drawRod, drawSphere, fillOutlined, fillShaded } from '../shading.js';
import {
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

const MOUND_PATH = 'M-29 3C-20 -8 -9 -25 0 -25S20 -8 29 3Z';
const PILE_TRANSFORMS = [
  [0, -20, 70],
  [-8, -14, -30],
  [8, -14, 30],
  [-16, -7, 50],
  [0, -9, -70],
  [16, -7, -50],
  [-23, 0, 20],
  [-8, -2, 10],
  [8, -2, 80],
  [23, 0, -20],
];

function drawBowl(color) {
  return [
    fillCenteredRect({ top: 25, width: 26, height: 7 }, darkenColor(color, 0.2)),
    fillShaded('M-34 1H34C34 19 20 29 0 29S-34 19 -34 1Z', color),
    drawHighlight('M-27 8Q-25 16 -17 20'),
  ];
}

export function drawPowderBowl(powderColor, bowlColor) {
  const speck = fillCircle(1.1, darkenColor(powderColor, 0.25));
  const texture = repeatShape(speck, [-2, -17], [6, -10], [-9, -8], [-1, -4], [14, -3], [-17, -2]);
  return [fillShaded(MOUND_PATH, powderColor, { texture, shadowWidth: 8 }), drawBowl(bowlColor)];
}

/** Draws a bowl piled with copies of the shape `grain` over a mound of `moundColor`. */
export function drawGrainBowl(grain, moundColor, bowlColor) {
  return [
    fillOutlined(MOUND_PATH, moundColor),
    repeatShape(grain, ...PILE_TRANSFORMS),
    drawBowl(bowlColor),
  ];
}

function drawSteam(offset) {
  const wisp = strokePath('M0 0C-5 -5 5 -8 0 -14', '#9AA7B4', 2.4);
  return transformShape(repeatShape(wisp, [-6, 0], [5, -2]), { offset });
}

export function drawCup(liquidColor, cupColor) {
  return [
    fillShaded(buildEllipsePath(32, 7, [0, 25]), cupColor),
    drawRod('M-23 -3C-38 -6 -36 14 -18 14', cupColor, 3),
    fillShaded('M-26 -9H26C26 14 16 25 0 25S-26 14 -26 -9Z', cupColor),
    fillOutlined(buildEllipsePath(26, 9, [0, -9]), WHITE),
    fillPath(buildEllipsePath(22.5, 6.8, [0, -8.6]), liquidColor),
    drawSteam([0, -22]),
  ];
}

export function drawTulipGlass() {
  const glassPath =
    'M-18 -32H18C17 -18 11 -12 11 -3S18 10 18 19Q18 30 9 31H-9Q-18 30 -18 19C-18 10 -11 6 -11 -3S-17 -18 -18 -32Z';
  return [
    fillOutlined(buildEllipsePath(32, 8, [0, 29]), WHITE),
    strokePath(buildEllipsePath(26, 5, [0, 29]), '#E03131', 2),
    drawFilledGlass(glassPath, '#B8380F', -22),
    drawHighlight('M-10 -17Q-8 -12 -7 -7M-11 14Q-13 20 -9 25', 2.5),
  ];
}

export function drawTeaBag(leafColor, tagColor) {
  const leaves = fillShaded('M-16 6Q0 -3 16 6V29H-16Z', leafColor);
  return [
    fillShaded('M-10 -22H10L21 -10V34H-21V-10Z', '#FFFBF0', { texture: leaves, shadowWidth: 2 }),
    strokePath('M0 -15C-2 -42 30 -42 33 -26', '#A39684', 1.8),
    transformShape(fillCenteredRect({ top: 0, width: 15, height: 16 }, tagColor), {
      offset: [33, -27],
      angle: -8,
    }),
  ];
}

export function drawTeapot(color) {
  const stud = fillCircle(1.6, lightenColor(color, 0.4));
  return [
    drawRod('M-21 -2C-25 -36 17 -36 13 -2', '#B98551', 3),
    fillOutlined('M18 6Q25 5 27 -4H35Q33 18 20 23Z', color),
    fillOutlined(buildEllipsePath(4, 4, [-4, -11]), color),
    fillShaded('M-17 32C-42 22 -36 -8 -4 -8S34 22 9 32Z', color),
    strokePath('M-18 -3Q-4 3 10 -3', lightenColor(color, 0.4), 1.5),
    repeatShape(stud, [-22, 10], [-10, 12], [2, 12], [14, 10], [-16, 20], [-4, 22], [8, 20]),
    drawSteam([30, -12]),
  ];
}

export function drawCezve() {
  const potPath = 'M-34 -14H9C3 -4 4 2 9 12Q17 31 4 31H-26Q-39 31 -31 12C-26 2 -25 -4 -34 -14Z';
  const engraving = strokePath('M-36 20l6 -5l6 5l6 -5l6 5l6 -5l6 5l6 -5l6 5', '#FBD0A0', 1.8);
  return [
    drawRod('M4 -3L18 -15', '#E0A53C', 3),
    drawRod('M18 -15L34 -29', STEM_BROWN, 5),
    fillShaded(potPath, '#D9793B', { texture: engraving }),
    fillPath(buildEllipsePath(22, 6.5, [-12.5, -14]), '#F0A66C'),
    fillPath(buildEllipsePath(18, 4.5, [-12, -14]), '#5C3318'),
  ];
}

export function drawMatchaWhisk() {
  const tines = 'M-4 8C-30 -14 -24 -34 -14 -32M-2 8C-16 -14 -14 -34 -6 -33M0 8V-33';
  return [mirrorShape(drawRod(tines, '#EDD49A', 2.5)), drawRod('M0 10V30', '#DDB96E', 12)];
}

export function drawCreamJug() {
  const stripes = strokePath('M-30 12H30M-30 20H30', '#4DA3E8', 3.5);
  return [
    drawRod('M14 -15C38 -20 36 14 19 16', WHITE, 4),
    fillShaded(
      'M-31 -26H17C10 -10 23 2 23 18Q23 33 10 33H-14Q-27 33 -27 18C-27 2 -14 -10 -31 -26Z',
      WHITE,
      { texture: stripes },
    ),
    fillOutlined(buildEllipsePath(23.5, 5, [-7, -26]), '#FFF0C2'),
  ];
}

export function drawPepperMill() {
  return [
    fillCircle(3.5, STEEL, [0, -35]),
    fillShaded('M-11 -12H11C4 6 16 18 16 36H-16C-16 18 -4 6 -11 -12Z', '#7A4A2B'),
    transformShape(drawSphere(12, '#7A4A2B'), { offset: [0, -22] }),
    fillCenteredRect({ top: -13, width: 25, height: 4 }, STEEL),
    fillCenteredRect({ top: 32, width: 35, height: 5 }, STEEL),
    drawHighlight('M-4 0Q-5 12 -9 24', 2.5),
  ];
}
