// Slices, wedges and dice, centred on the origin. `flesh` and `skin` are [light, base, dark].
import {
  applyClip,
  applyTransform,
  createDiagonalGradient,
  createHorizontalGradient,
  createRadialGradient,
  createSphereGradient,
  createVerticalGradient,
  darkenColor,
  drawGlow,
  drawGrain,
  fillCircle,
  fillPath,
  FULL_TURN,
  getPolarPoint,
  interpolateValue,
  mapAngles,
  mapRange,
  mixColors,
  ORIGIN,
  strokePath,
  traceBlob,
  traceCurve,
  traceLens,
  traceRoundedPolygon,
  WHITE,
} from '../graphics/index.js';
import { drawFibres } from './citrus.js';

export const FRUITS = {
  apple: { flesh: ['#fffbe4', '#fbefc0', '#e8cb80'], skin: ['#f58a4c', '#d42a24', '#860c18'] },
  pear: {
    flesh: ['#fffce8', '#f8f1c8', '#e0d28e'],
    skin: ['#e4e67a', '#aebf3e', '#667a1e'],
    taper: 0.4,
    elongation: 1.28,
  },
  quince: {
    flesh: ['#fffbe0', '#faeeb4', '#e6cc78'],
    skin: ['#fff08a', '#efc62c', '#b0820e'],
    taper: 0.16,
    elongation: 1.08,
  },
  peach: {
    flesh: ['#ffd470', '#fdb23e', '#e2602c'],
    skin: ['#ffdc94', '#fa9a58', '#c03c38'],
    blush: '#dc3440',
  },
  plum: { flesh: ['#ffcf6c', '#f59a3c', '#cc4430'], skin: ['#c4608a', '#7c1c48', '#380a26'] },
  mango: {
    flesh: ['#ffd84e', '#fdb118', '#e6850a'],
    skin: ['#ffe04e', '#f2b22a', '#7c8c22'],
    blush: '#e0302c',
    taper: -0.1,
    elongation: 1.3,
  },
  pomegranate: { skin: ['#f8705e', '#c81e30', '#6c0818'] },
  fig: { skin: ['#b07aa4', '#64305e', '#2c1232'], taper: 0.46, elongation: 1 },
  papaya: { flesh: ['#ffa660', '#fb7e3a', '#e2541e'], skin: ['#e4d24e', '#9cae30', '#55741c'] },
  melon: { flesh: ['#f6fbd0', '#e6f0a4', '#f2d888'], skin: ['#ffe464', '#eec024', '#a88410'] },
  watermelon: { flesh: ['#ff8a84', '#f54552', '#d0223c'], skin: ['#e9f5c8', '#58a040', '#1c5a28'] },
  pineapple: { flesh: ['#fff5b4', '#ffdb46', '#efad10'], skin: ['#cc9c2c', '#80701e', '#44300e'] },
  cucumber: { flesh: ['#f4fbdc', '#d6ecaa', '#9ccb62'], skin: ['#62a840', '#2c7030', '#17481e'] },
  kiwi: { flesh: ['#eef6b4', '#a4cf38', '#62a01e'], skin: ['#b08c54', '#80602e', '#503818'] },
};

export function drawCrescent({ flesh, skin }) {
  const [top, bottom] = [-88, 88].map((tipY) => [0, tipY]);
  const traceBelly = (reach) => `${traceCurve(top, [reach, -84], [reach, 66], bottom)}Q16 0 0-88Z`;
  return applyTransform({ position: [-28, 0] }, [
    applyTransform({ position: [-4, 2] }, fillPath(traceBelly(88), skin[2], 0.25)),
    fillPath(
      traceBelly(90),
      createVerticalGradient({ 0: skin[0], 30: skin[1], 75: skin[2], 100: skin[1] }),
    ),
    fillPath(
      traceBelly(73),
      createHorizontalGradient({ 0: flesh[2], 36: flesh[1], 72: flesh[0], 100: flesh[1] }),
    ),
    fillPath(traceLens([8, -46], [8, 46], 36, 32), flesh[2], 0.5),
    fillPath(traceLens([38, -68], [60, -22], -12, -7), WHITE, 0.6),
  ]);
}

export function drawCrescentFan(fruit) {
  return [30, 4, -22].map((rotation) =>
    applyTransform(
      { position: [-24, 66], rotation },
      applyTransform({ position: [26, -84] }, drawCrescent(fruit)),
    ),
  );
}

export function drawDie(random, { flesh }) {
  const corners = mapAngles(6, (angle) =>
    getPolarPoint(angle + Math.PI / 6, random.nextFloat(31, 39)),
  );
  const fillFace = (indexes, color) =>
    fillPath(traceRoundedPolygon([ORIGIN, ...indexes.map((index) => corners[index])], 0.14), color);
  return [
    fillPath(traceRoundedPolygon(corners, 0.16), flesh[2]),
    fillFace([1, 2, 3], flesh[1]),
    fillFace([3, 4, 5], flesh[0]),
    fillPath(traceLens(ORIGIN, corners[3], 2), WHITE, 0.6),
  ];
}

function drawSeededSlice(random, { flesh, skin }, { seedColor, seedCount, seedLength }) {
  const radius = 74;
  return [
    fillCircle([6, 3], radius, skin[2]),
    fillPath(
      traceBlob(random, [radius + 1, radius + 1], 0.015, 30),
      createDiagonalGradient({ 0: skin[0], 70: skin[1] }),
    ),
    fillCircle(
      ORIGIN,
      radius - 5,
      createRadialGradient({
        14: flesh[0],
        42: flesh[1],
        72: mixColors(flesh[0], flesh[1], 0.6),
        100: flesh[2],
      }),
    ),
    drawFibres(random, {
      radius: radius - 14,
      angleRange: [0, FULL_TURN],
      colors: flesh,
      count: 70,
    }),
    mapAngles(seedCount, (angle) => {
      const distance = random.nextFloat(19, 29);
      const seed = traceLens(
        getPolarPoint(angle, distance),
        getPolarPoint(angle, distance + seedLength),
        3 + seedLength * 0.18,
      );
      return [strokePath(seed, flesh[2], 3, 0.7), fillPath(seed, seedColor)];
    }),
  ];
}

const SECTOR_RADIUS = 180;
const SECTOR_ANGLES = [-2.08, -1.06];

function getSectorPoint(progress, radius) {
  return getPolarPoint(interpolateValue(...SECTOR_ANGLES, progress), radius);
}

function traceSector(radius) {
  return traceRoundedPolygon(
    [[-10, -12], ...mapRange(12, (progress) => getSectorPoint(progress, radius)), [10, -12]],
    0.08,
  );
}

function centerSector(children) {
  return applyTransform({ position: [-42, 78], rotation: 22 }, children);
}

export function drawPineappleWedge(random) {
  const { flesh, skin } = FRUITS.pineapple;
  const outline = traceSector(SECTOR_RADIUS);
  const rindScales = mapRange(7, (progress) =>
    applyTransform(
      {
        position: getSectorPoint(0.08 + progress * 0.88, SECTOR_RADIUS + 3),
        rotation: (progress - 0.5) * 52,
      },
      [
        fillPath(
          traceBlob(random, [17, 15], 0.12, 7),
          createSphereGradient([skin[0], random.pickItem([skin[1], '#96661a']), skin[2]]),
        ),
        fillPath(traceLens([0, -7], [random.nextFloat(1, 7), -23], 3.5), '#d2b070'),
      ],
    ),
  );
  return centerSector([
    applyTransform({ position: [12, 5] }, fillPath(outline, darkenColor(flesh[2], 0.08))),
    rindScales,
    fillPath(outline, createVerticalGradient({ 0: flesh[2], 32: flesh[1], 100: flesh[0] })),
    applyClip(outline, [
      drawFibres(random, {
        radius: SECTOR_RADIUS,
        angleRange: SECTOR_ANGLES,
        colors: flesh,
        count: 200,
      }),
      mapRange(5, (progress) =>
        drawGlow(getSectorPoint(0.1 + progress * 0.8, SECTOR_RADIUS - 2), [9, 14], '#7a4a0c', 0.85),
      ),
    ]),
  ]);
}

export function drawWatermelonWedge() {
  const { flesh, skin } = FRUITS.watermelon;
  const fleshOutline = traceSector(SECTOR_RADIUS - 22);
  return centerSector([
    applyTransform({ position: [12, 5] }, [
      fillPath(traceSector(SECTOR_RADIUS + 6), skin[2]),
      fillPath(fleshOutline, flesh[2]),
    ]),
    fillPath(traceSector(SECTOR_RADIUS + 6), skin[1]),
    fillPath(traceSector(SECTOR_RADIUS - 5), skin[0]),
    fillPath(fleshOutline, createVerticalGradient({ 0: flesh[0], 30: flesh[1] })),
    drawGrain(fleshOutline, { color: '#ffc4b8', frequency: 0.14, opacity: 0.55 }),
    mapRange(5, (progress, index) => {
      const [start, end] = [0, 17].map((length) =>
        getSectorPoint(0.18 + progress * 0.64, (index % 2 ? 72 : 104) + length),
      );
      return fillPath(traceLens(start, end, 8), '#33140f');
    }),
  ]);
}

export function drawKiwiSlice(random) {
  return drawSeededSlice(random, FRUITS.kiwi, {
    seedColor: '#1e1a0e',
    seedCount: 24,
    seedLength: 9,
  });
}

export function drawCucumberSlice(random) {
  return drawSeededSlice(random, FRUITS.cucumber, {
    seedColor: '#fbfde8',
    seedCount: 11,
    seedLength: 18,
  });
}
