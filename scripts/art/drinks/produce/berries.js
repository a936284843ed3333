// Small whole fruit, centred on the origin. Colours are [light, base, dark].
import {
  addPoints,
  applyClip,
  applyTransform,
  createRadialGradient,
  createSphereGradient,
  drawGlow,
  fillCircle,
  fillEllipse,
  fillPath,
  getPolarPoint,
  GOLDEN_ANGLE,
  listDiscPoints,
  mapAngles,
  mapRange,
  ORIGIN,
  strokePath,
  traceBlob,
  traceCurve,
  traceLens,
  tracePolygon,
  traceRoundedPolygon,
  WHITE,
} from '../graphics/index.js';

export const BERRY_COLORS = {
  'cocktail-cherry': ['#ff5450', '#d60f2a', '#74041a'],
  'sour-cherry': ['#e0344a', '#9c0a26', '#440212'],
  raspberry: ['#ff7482', '#d41f45', '#7c0a26'],
  blackberry: ['#7d4a86', '#30143c', '#0f0617'],
  'black-mulberry': ['#8e3a62', '#400f2c', '#170410'],
};

function drawGloss([radiusX, radiusY], bounceColor) {
  return applyTransform({ scale: [radiusX / 40, radiusY / 40] }, [
    drawGlow([15, 26], [18, 9], bounceColor, 0.7),
    drawGlow([-16, -13], [17, 17], WHITE, 0.28),
    fillPath(traceLens([-29, -4], [-12, -26], -14, -1), WHITE, 0.9),
    fillPath(traceLens([30, -18], [34, 10], -8, -4), WHITE, 0.45),
  ]);
}

export function drawGlossyFruit(radii, colors) {
  return [fillEllipse(ORIGIN, radii, createSphereGradient(colors)), drawGloss(radii, colors[0])];
}

export function drawCherry(random, colors) {
  const outline = traceRoundedPolygon(
    mapAngles(24, (angle) =>
      getPolarPoint(angle, 37 - 9 * Math.max(0, -Math.sin(angle)) ** 24, 0.95),
    ),
  );
  const tip = [random.nextFloat(10, 34), -100];
  const stalk = traceCurve([0, -24], [-3, -55], [2, -80], tip);
  return [
    fillPath(outline, createSphereGradient(colors)),
    drawGlow([0, -23], [14, 7], colors[2], 0.95),
    drawGloss([36, 34], colors[0]),
    strokePath(stalk, '#6d2a14', 4.5),
    strokePath(stalk, '#c9743e', 1.3),
    fillEllipse(tip, [4.6, 3.6], '#53220f'),
  ];
}

/** Draws a raspberry, blackberry or mulberry: drupelets spread evenly over an ellipsoid. */
export function drawAggregateBerry(colors, elongation = 1.1) {
  const radius = 29;
  const drupelets = mapRange(72, (progress, index) => {
    const latitude = 1 - 2 * progress;
    const ringRadius = Math.sqrt(1 - latitude ** 2) * (1 + latitude * 0.14);
    const [across, depth] = getPolarPoint(index * GOLDEN_ANGLE, ringRadius);
    return { center: [across * radius, latitude * radius * elongation], depth };
  });
  return [
    fillEllipse(ORIGIN, [radius, radius * elongation], colors[2]),
    drupelets
      .filter(({ depth }) => depth > -0.25)
      .sort((first, second) => first.depth - second.depth)
      .map(({ center }) => [
        fillCircle(center, 8.4, createSphereGradient(colors)),
        fillEllipse(
          addPoints(center, [-2.6, -3.2]),
          [1.9, 1.4],
          WHITE,
          center[0] + center[1] < 10 ? 0.9 : 0.4,
        ),
      ]),
  ];
}

function traceStar(pointCount, outerRadius, innerRadius) {
  return tracePolygon(
    mapAngles(pointCount * 2, (angle, index) =>
      getPolarPoint(angle, index % 2 ? innerRadius : outerRadius),
    ),
  );
}

export function drawBlueberry() {
  return [
    fillEllipse(ORIGIN, [28, 26], createSphereGradient(['#93a8dc', '#41539a', '#1a1f4a'])),
    applyTransform({ position: [3, -11], scale: [1, 0.65] }, [
      fillPath(traceStar(5, 11, 6), '#161a3c'),
      strokePath(traceStar(5, 11, 6), '#a3b4e2', 1.4, 0.8),
    ]),
  ];
}

export function drawOlive() {
  return [
    drawGlossyFruit([37, 29], ['#cdd562', '#8c9c2a', '#465612']),
    fillEllipse([29, 0], [5, 10], '#3d4710', 0.85),
  ];
}

export function drawDriedFruit(random, radii, colors) {
  const [radiusX, radiusY] = radii;
  const outline = traceBlob(random, radii, 0.07);
  const wrinkles = mapRange(16, (_, index) => {
    const start = [random.nextFloat(-radiusX, radiusX * 0.3), random.nextOffset(radiusY * 0.85)];
    const end = addPoints(start, [radiusX * random.nextFloat(0.5, 1), random.nextOffset(7)]);
    const bulge = start[1] * 0.4;
    return fillPath(
      traceLens(start, end, bulge + 2.5, bulge - 2.5),
      index % 2 ? colors[2] : colors[0],
      0.55,
    );
  });
  return [
    fillPath(outline, createSphereGradient(colors)),
    applyClip(outline, wrinkles),
    fillPath(
      traceLens([-radiusX * 0.65, -radiusY * 0.3], [0, -radiusY * 0.62], -9, -4),
      WHITE,
      0.55,
    ),
  ];
}

const STRAWBERRY_OUTLINE =
  'M0-38C22-52 48-36 43-8C39 18 12 56 0 56C-12 56-39 18-43-8C-48-36-22-52 0-38Z';

export function drawStrawberry(random) {
  const seeds = mapRange(6, (descent, rowIndex) =>
    mapRange(6 - Math.floor(rowIndex * 0.8), (across) => {
      const center = [
        (across - 0.5) * (68 - descent ** 2 * 54) + random.nextOffset(2),
        -25 + descent * 62 + random.nextOffset(2),
      ];
      return [
        fillEllipse(center, [3, 4.2], '#8c0a18', 0.45),
        fillEllipse(center, [1.3, 2.3], '#ffdf8a'),
      ];
    }),
  );
  return [
    fillPath(STRAWBERRY_OUTLINE, createSphereGradient(['#ff6a58', '#e01c2a', '#8e0818'])),
    drawGlow([-17, -14], [14, 20], WHITE, 0.4),
    seeds,
    mapAngles(8, (angle, index) =>
      fillPath(
        traceLens(
          [0, -42],
          addPoints([0, -44], getPolarPoint(angle + random.nextOffset(0.2), 38, 0.55)),
          11,
        ),
        index % 2 ? '#2f7d2a' : '#5cab3a',
      ),
    ),
  ];
}

export function drawStrawberrySlice() {
  return [
    fillPath(
      STRAWBERRY_OUTLINE,
      createRadialGradient({ 0: '#ffe6dc', 30: '#ff9584', 66: '#ec2a34' }),
    ),
    mapAngles(14, (angle) =>
      fillPath(
        traceLens(getPolarPoint(angle, 10, 1.8), getPolarPoint(angle, 33, 1.15), 2.2),
        '#fff0e8',
        0.7,
      ),
    ),
    fillPath(traceLens([0, -34], [0, 26], 11), '#ffb4a4'),
    strokePath(STRAWBERRY_OUTLINE, '#c81224', 3.5),
  ];
}

export function drawLychee(random) {
  return [
    fillPath(
      traceBlob(random, [38, 40], 0.04, 40),
      createSphereGradient(['#ff9a8c', '#dc4452', '#8c1c30']),
    ),
    listDiscPoints(random, 60, 36).map((center) => [
      fillCircle(addPoints(center, [1, 1.4]), 2.8, '#7c1428', 0.4),
      fillCircle(center, 1.7, '#ffc4b0', 0.6),
    ]),
  ];
}

export function drawTomato() {
  return [
    drawGlossyFruit([50, 45], ['#ff7c54', '#e42c1c', '#8e100c']),
    applyTransform(
      { position: [2, -35], scale: [1, 0.5] },
      fillPath(traceStar(5, 30, 8), '#3c8a2c'),
    ),
    strokePath('M2-36L6-52', '#4c9a34', 5),
  ];
}
