import {
  addPoints,
  applyClip,
  applyTransform,
  clampValue,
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
  FULL_TURN,
  getPolarPoint,
  mapAngles,
  mapRange,
  mixColors,
  ORIGIN,
  strokePath,
  traceLens,
  traceLine,
  tracePolygon,
  traceRibbon,
  traceRoundedPolygon,
  WHITE,
} from '../graphics/index.js';

// `peel` and `flesh` are [light, base, dark].
export const CITRUS = {
  lemon: {
    radius: 94,
    segmentCount: 9,
    elongation: 1.22,
    peel: ['#fff385', '#fbd21c', '#cf9408'],
    flesh: ['#fffbd0', '#fbe873', '#efc92e'],
    pith: '#fffbe2',
  },
  lime: {
    radius: 86,
    segmentCount: 9,
    elongation: 1.1,
    peel: ['#b2dc52', '#62a622', '#286412'],
    flesh: ['#f3fab9', '#d0e46b', '#93bd2c'],
    pith: '#f2f7cc',
  },
  orange: {
    radius: 106,
    segmentCount: 11,
    elongation: 1,
    peel: ['#ffc255', '#fc9114', '#d05504'],
    flesh: ['#ffe083', '#ffb02a', '#f4780a'],
    pith: '#fff1cb',
  },
  mandarin: {
    radius: 82,
    segmentCount: 10,
    elongation: 1,
    peel: ['#ffb44a', '#f98010', '#c84a04'],
    flesh: ['#ffd070', '#ffa01e', '#f06c08'],
    pith: '#ffe6b8',
  },
  grapefruit: {
    radius: 116,
    segmentCount: 12,
    elongation: 1,
    peel: ['#ffd57e', '#fba63c', '#dd6a22'],
    flesh: ['#ffbfa4', '#fa7a62', '#e2443c'],
    pith: '#fff0d8',
  },
};

/** Draws fine radial strokes: the vesicles of a citrus, or the fibres of a pineapple. */
export function drawFibres(random, { radius, angleRange, colors, count }) {
  return mapRange(count, () => {
    const angle = random.nextFloat(...angleRange);
    const distance = Math.sqrt(random.nextFloat(0.01, 0.7)) * radius;
    const tip = getPolarPoint(
      angle + random.nextOffset(0.04),
      distance + radius * random.nextFloat(0.1, 0.25),
    );
    const isGlint = random.nextFloat() < 0.07;
    const fibre = traceLens(
      getPolarPoint(angle, distance),
      tip,
      isGlint ? 1.6 : random.nextFloat(2, 4.4),
    );
    return isGlint
      ? fillPath(fibre, WHITE, 0.8)
      : fillPath(fibre, random.pickItem(colors), random.nextFloat(0.25, 0.6));
  });
}

function traceSegments(random, { radius, segmentCount }) {
  const boundaries = mapAngles(segmentCount, (angle) => angle + random.nextOffset(0.09));
  const segments = boundaries.map((boundary, index) => {
    const start = boundary + 0.024;
    const end = (boundaries[index + 1] ?? boundaries[0] + FULL_TURN) - 0.024;
    const middle = (start + end) / 2;
    const angles = [middle, start + 0.06, start, start, middle, end, end, end - 0.06];
    const distances = [0.06, 0.22, 0.7, 0.86, 0.89, 0.86, 0.7, 0.22];
    return traceRoundedPolygon(
      angles.map((angle, corner) => getPolarPoint(angle, distances[corner] * radius)),
      0.45,
    );
  });
  return segments.join('');
}

function drawCutFace(random, citrus) {
  const { radius, peel, flesh, pith } = citrus;
  const segments = traceSegments(random, citrus);
  return [
    fillCircle(ORIGIN, radius, createDiagonalGradient({ 20: peel[1], 100: peel[2] })),
    fillCircle(ORIGIN, radius * 0.96, createRadialGradient({ 90: pith, 100: peel[0] })),
    fillCircle(ORIGIN, radius * 0.84, flesh[1], 0.25),
    fillPath(segments, createRadialGradient({ 0: flesh[0], 38: flesh[1], 100: flesh[2] })),
    applyClip(segments, [
      drawFibres(random, { radius, angleRange: [0, FULL_TURN], colors: flesh, count: 380 }),
      drawGlow([-radius * 0.25, -radius * 0.3], [radius * 0.7, radius * 0.7], flesh[0], 0.35),
      drawGlow([radius * 0.5, radius * 0.55], [radius * 0.7, radius * 0.6], peel[2], 0.22),
    ]),
    drawGlow(ORIGIN, [radius * 0.14, radius * 0.14], pith),
  ];
}

export function drawCitrusWheel(random, citrus) {
  const { radius, peel } = citrus;
  return [
    fillCircle([7, 3], radius, createVerticalGradient({ 0: peel[1], 80: peel[2] })),
    drawCutFace(random, citrus),
  ];
}

export function drawCitrusWedge(random, citrus) {
  const { radius, peel, pith } = citrus;
  const upperHalf = tracePolygon([
    [-radius - 4, 0],
    [0, 10],
    [radius + 4, 0],
    [radius * 2, -radius * 2],
    [-radius * 2, -radius * 2],
  ]);
  return applyTransform({ position: [-12, radius * 0.56], rotation: 12, scale: [1.12, 0.92] }, [
    applyClip(upperHalf, [
      fillEllipse(
        [1, 0],
        [radius + 2, radius * 1.2],
        createHorizontalGradient({ 0: peel[1], 30: peel[0], 60: peel[1], 100: peel[2] }),
      ),
      drawCutFace(random, citrus),
    ]),
    strokePath(
      traceLine([
        [-radius * 0.95, 0],
        [0, 9],
        [radius * 0.95, 0],
      ]),
      pith,
      4,
      0.9,
    ),
  ]);
}

/** Draws a helix of peel that hangs down from the origin. */
export function drawPeelSpiral({ peel, pith }, { length, radius, turnCount, width }) {
  const outerSide = createHorizontalGradient({
    0: peel[2],
    14: peel[1],
    36: peel[0],
    66: peel[1],
    100: peel[2],
  });
  const innerSide = createHorizontalGradient({
    0: peel[1],
    45: pith,
    100: mixColors(pith, peel[2], 0.6),
  });
  const halfTurnCount = turnCount * 2;

  function drawHalfTurn(index, paint) {
    const edges = [-0.5, 0.5].map((side) =>
      mapRange(16, (step) => {
        const progress = (index + step) / halfTurnCount;
        const taper = clampValue(Math.min(progress, 1 - progress) * 9, 0.08) ** 0.6;
        return addPoints(getPolarPoint((index + step) * Math.PI, radius, 0.3), [
          0,
          progress * length + side * width * taper,
        ]);
      }),
    );
    return [
      fillPath(traceRibbon(...edges), paint),
      strokePath(traceLine(edges[0]), pith, 2.2, 0.9),
      strokePath(traceLine(edges[1]), peel[2], 2, 0.8),
    ];
  }

  return [
    mapRange(halfTurnCount, (_, index) => index % 2 === 1 && drawHalfTurn(index, innerSide)),
    mapRange(halfTurnCount, (_, index) => index % 2 === 0 && drawHalfTurn(index, outerSide)),
  ];
}

export function drawCitrusTwist(random, citrus) {
  const length = random.nextFloat(175, 195);
  return applyTransform(
    { position: [0, -length / 2] },
    drawPeelSpiral(citrus, { length, radius: 28, turnCount: 2.5, width: 34 }),
  );
}

/** Draws a whole fruit behind a cut half. Both stand on the line y = 0. */
export function drawCitrusPair(random, citrus) {
  const { peel, elongation } = citrus;
  const radius = citrus.radius * 0.72;
  const outline = traceRoundedPolygon(
    mapAngles(32, (angle) => {
      const tip = (elongation - 1) * 0.7 * Math.cos(angle) ** 40;
      return getPolarPoint(angle, radius * (elongation + tip), 1 / elongation);
    }),
  );
  return [
    applyTransform({ position: [-22, -radius - 20], rotation: -14 }, [
      fillPath(outline, createSphereGradient(peel)),
      drawGrain(outline, { color: peel[2], frequency: 0.3, opacity: 0.4 }),
      drawGlow([-radius * 0.3, -radius * 0.48], [radius * 0.42, radius * 0.24], WHITE, 0.55),
    ]),
    applyTransform({ position: [26, -radius * 0.62], rotation: -24 }, [
      fillEllipse([0, 7], [radius * 0.86, radius * 0.78], createSphereGradient(peel)),
      applyTransform({ position: [0, -6], scale: [0.62, 0.48] }, drawCutFace(random, citrus)),
    ]),
  ];
}
