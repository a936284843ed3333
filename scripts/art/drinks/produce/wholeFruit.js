// Large produce for the table. Each drawing stands on the line y = 0.
import {
  addPoints,
  applyClip,
  applyTransform,
  createDiagonalGradient,
  createHorizontalGradient,
  createRadialGradient,
  createSphereGradient,
  createVerticalGradient,
  drawGlow,
  drawGrain,
  fillCircle,
  fillEllipse,
  fillPath,
  getPolarPoint,
  mapAngles,
  mapRange,
  mixColors,
  ORIGIN,
  strokePath,
  traceBlob,
  traceLens,
  traceRoundedPolygon,
  WHITE,
} from '../graphics/index.js';
import { drawGlossyFruit } from './berries.js';
import { FRUITS } from './cutFruit.js';

const FRUIT_RADIUS = 80;

function drawRoundFruit({ skin, blush, taper = -0.06, elongation = 0.94 }, crown) {
  const halfHeight = FRUIT_RADIUS * elongation;
  const outline = traceRoundedPolygon(
    mapAngles(28, (angle) => {
      const [across, down] = getPolarPoint(angle, 1);
      const dimple = 0.08 * Math.max(0, -down) ** 30;
      const girth = 1 - taper * 0.45 + taper * 0.62 * Math.tanh(down * 3);
      return [across * FRUIT_RADIUS * girth, down * halfHeight * (1 - dimple)];
    }),
  );
  return applyTransform({ position: [0, -halfHeight], rotation: -8 }, [
    fillPath(outline, createSphereGradient(skin)),
    blush && applyClip(outline, drawGlow([30, -halfHeight * 0.4], [95, 100], blush, 0.85)),
    drawGrain(outline, { color: skin[0], frequency: [0.22, 0.09], opacity: 0.22 }),
    drawGlow([-24, -18], [22, 28], WHITE, 0.48),
    drawGlow([22, halfHeight * 0.76], [32, 11], skin[0], 0.45),
    applyTransform({ position: [0, 14 - halfHeight] }, [
      drawGlow(ORIGIN, [22, 9], skin[2], 0.9),
      crown,
    ]),
  ]);
}

function drawStalkAndLeaf() {
  const blade = createVerticalGradient({ 0: '#7cbb48', 100: '#2f7428' });
  return [
    strokePath('M0 0Q-1-22 8-36', '#5c3a1a', 5.5),
    fillPath(traceLens([2, -18], [-62, -42], 26), blade),
    fillPath(traceLens([2, -18], [-60, -41], 1.6), '#c6e696'),
  ];
}

export function drawOrchardFruit(fruit) {
  return drawRoundFruit(fruit, drawStalkAndLeaf());
}

export function drawPeach() {
  const cleft = fillPath(traceLens(ORIGIN, [8, 132], -52, -42), FRUITS.peach.skin[2], 0.6);
  return drawRoundFruit(FRUITS.peach, [cleft, drawStalkAndLeaf()]);
}

export function drawMango() {
  return applyTransform(
    { position: [-78, -38], rotation: 68, scale: 0.9 },
    drawOrchardFruit(FRUITS.mango),
  );
}

export function drawFig() {
  const neck = fillPath(
    'M-24 10Q-8-8-4-32L8-34Q8-8 24 10Z',
    createVerticalGradient({ 0: '#8ca84a', 80: FRUITS.fig.skin[1] }),
  );
  return applyTransform({ scale: 0.8 }, drawRoundFruit(FRUITS.fig, neck));
}

export function drawPomegranate() {
  const calyx = 'M-12 2L-11-14-21-32-8-26 0-38 8-26 21-32 11-14 12 2Z';
  return drawRoundFruit(
    FRUITS.pomegranate,
    fillPath(calyx, createSphereGradient(FRUITS.pomegranate.skin)),
  );
}

export function drawPineapple(random) {
  const outline = traceRoundedPolygon([
    [-70, 0],
    [70, 0],
    [78, -90],
    [62, -180],
    [-62, -180],
    [-78, -90],
  ]);
  const leaves = [-62, 60, -42, 40, -24, 22, -9, 6].map((rotation, index) => {
    const blade = createHorizontalGradient({
      0: mixColors('#3f8446', '#9cc860', index / 7),
      100: '#1b4c2e',
    });
    const leaf = traceLens(
      ORIGIN,
      [0, Math.abs(rotation) - random.nextFloat(132, 150)],
      20 - rotation * 0.4,
      -20 - rotation * 0.4,
    );
    return applyTransform({ position: [0, -164], rotation }, fillPath(leaf, blade));
  });
  const scales = mapRange(9, (rise, rowIndex) =>
    mapRange(6, (across) => {
      const angle = (across - 0.55 + (rowIndex % 2) * 0.1) * 2.6;
      const position = [Math.sin(angle) * 74, Math.cos(angle) * 12 - rise * 178 - 8];
      return applyTransform({ position, scale: [Math.cos(angle), 1] }, [
        fillPath(
          'M0-20Q12-12 18 0Q12 12 0 20Q-12 12-18 0Q-12-12 0-20Z',
          createSphereGradient(['#ffdc62', '#e8a428', mixColors('#a8641a', '#5c7422', rise)]),
        ),
        fillPath('M-5 6L0-7L5 6Z', '#7a4614'),
      ]);
    }),
  );
  const shading = createHorizontalGradient({ 0: '#44300e40', 30: '#44300e00', 100: '#44300e90' });
  return [
    leaves,
    fillPath(outline, '#70481a'),
    applyClip(outline, scales),
    fillPath(outline, shading),
  ];
}

export function drawBanana() {
  const [tip, neck] = [
    [-118, -62],
    [96, -96],
  ];
  return [
    strokePath('M88-80Q104-98 106-124', '#a8a83c', 15),
    fillPath(
      traceLens(tip, neck, 156, 38),
      createVerticalGradient({ 20: '#fff088', 70: '#f8d030', 100: '#cc9410' }),
    ),
    fillPath(traceLens(tip, neck, 156, 112), '#b88010', 0.32),
    fillPath(traceLens(tip, neck, 72, 62), WHITE, 0.5),
    fillCircle(tip, 6, '#4c3014'),
    fillEllipse([106, -128], [8, 5], '#4c3014'),
  ];
}

export function drawCoconutHalf(random) {
  const shell = traceBlob(random, [84, 70], 0.02, 40);
  return applyTransform({ position: [0, -68], rotation: -18 }, [
    fillPath(shell, createSphereGradient(['#b07c4c', '#74461f', '#381c0c'])),
    drawGrain(shell, { color: '#d8ac78', frequency: [0.35, 0.04], opacity: 0.6 }),
    fillEllipse([0, -24], [80, 49], '#4a2810'),
    applyTransform({ position: [0, -24] }, fillPath(traceBlob(random, [74, 44], 0.025), '#fffdf6')),
    fillEllipse([0, -23], [56, 31], createDiagonalGradient({ 0: '#c8bea8', 100: '#faf5e8' })),
  ]);
}

export function drawAvocadoHalf() {
  const outline = 'M0-92C30-92 32-52 48-24C72 20 46 62 0 62S-72 20-48-24C-32-52-30-92 0-92Z';
  return applyTransform({ position: [0, -68], rotation: -28 }, [
    applyTransform({ position: [10, 8] }, fillPath(outline, '#22381a')),
    fillPath(
      outline,
      createRadialGradient({ 45: '#f4f0a0', 82: '#c4dc68', 100: '#84b43c' }, [0.5, 0.55], 0.56),
    ),
    strokePath(outline, '#2e5420', 4),
    applyTransform(
      { position: [0, 12] },
      drawGlossyFruit([28, 32], ['#c88850', '#8c4c24', '#4c240e']),
    ),
  ]);
}

export function drawCarrot(random) {
  const creases = mapRange(7, (progress) => {
    const start = [progress * 130 - 70, random.nextFloat(-14, 0)];
    return fillPath(traceLens(start, addPoints(start, [0, 18]), 7, 3), '#b04c08', 0.6);
  });
  return applyTransform({ position: [10, -34], rotation: 12 }, [
    [-52, -28, -4].map((tipY) =>
      fillPath(
        traceLens([-80, 0], [-138, tipY], 13),
        createVerticalGradient({ 0: '#7cbb48', 100: '#2f7428' }),
      ),
    ),
    fillPath(
      'M-70-30Q20-26 116 2Q20 28-70 30C-100 28-100-28-70-30Z',
      createVerticalGradient({ 0: '#ffb050', 45: '#f57c14', 100: '#b84c06' }),
    ),
    creases,
  ]);
}
