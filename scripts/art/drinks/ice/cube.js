import {
  addPoints,
  createDiagonalGradient,
  drawGlow,
  fillCircle,
  fillPath,
  getDistance,
  getPolarPoint,
  interpolatePoint,
  mapAngles,
  mapRange,
  mixColors,
  ORIGIN,
  rotatePoint,
  setAlpha,
  strokePath,
  traceLens,
  traceRoundedPolygon,
  WHITE,
} from '../graphics/index.js';

// Corners 0 to 3 run around the top face (near, right, far, left); 4 to 7 lie beneath them.
const SILHOUETTE = [2, 1, 5, 4, 7, 3];
const FACES = { top: [0, 1, 2, 3], left: [0, 3, 7, 4], right: [0, 4, 5, 1] };
const HIDDEN_CORNER = 6;

/** Returns the eight projected corners of a cube; `irregularity` is 0 for a perfect one. */
export function createCubeCorners(random, { size, maxRoll, irregularity = 0.05, maxPitch = 0.7 }) {
  const yaw = random.pickItem([-1, 1]) * random.nextFloat(0.14, 0.46);
  const pitch = random.nextFloat(0.26, maxPitch);
  const roll = random.nextOffset(maxRoll);
  return [-1, 1].flatMap((verticalSide) =>
    mapAngles(4, (angle) => {
      const [across, depth] = getPolarPoint(Math.PI / 2 - angle + yaw, size / Math.SQRT2);
      const down = ((verticalSide * size) / 2) * Math.cos(pitch) + depth * Math.sin(pitch);
      const dent = getPolarPoint(random.nextAngle(), random.nextFloat(0, size * irregularity));
      return rotatePoint(addPoints([across, down], dent), roll);
    }),
  );
}

function createFacePaints({ light, dark }) {
  return {
    top: createDiagonalGradient({
      0: setAlpha(mixColors(light, WHITE, 0.7), 0.75),
      50: setAlpha(light, 0.4),
      100: setAlpha(light, 0.22),
    }),
    left: createDiagonalGradient({
      0: setAlpha(light, 0.62),
      50: setAlpha(light, 0.06),
      100: setAlpha(dark, 0.35),
    }),
    right: createDiagonalGradient({
      0: setAlpha(dark, 0.58),
      55: setAlpha(dark, 0.1),
      100: setAlpha(light, 0.65),
    }),
  };
}

function drawFace(random, corners, paint, { light, dark }) {
  const center = interpolatePoint(corners[0], corners[2], 0.5);
  const inset = corners.map((corner) => interpolatePoint(corner, center, 0.09));
  const edges = inset.map((start, index) => {
    const end = inset[(index + 1) % inset.length];
    const length = getDistance(start, end);
    const [refractionStart, refractionEnd] = [start, end].map((point) =>
      interpolatePoint(point, center, 0.17),
    );
    const [glintStart, glintEnd] = [random.nextFloat(0.05, 0.3), random.nextFloat(0.6, 0.95)].map(
      (ratio) => interpolatePoint(start, end, ratio),
    );
    return [
      fillPath(
        traceLens(refractionStart, refractionEnd, length * random.nextFloat(0.03, 0.1)),
        dark,
        random.nextFloat(0.06, 0.38),
      ),
      fillPath(
        traceLens(glintStart, glintEnd, Math.sqrt(length) * random.nextFloat(0.18, 0.55)),
        random.pickItem([WHITE, WHITE, light]),
        random.nextFloat(0.25, 0.95),
      ),
    ];
  });
  return [fillPath(traceRoundedPolygon(inset, 0.2), paint), edges];
}

export function traceCube(corners) {
  return traceRoundedPolygon(
    SILHOUETTE.map((index) => corners[index]),
    0.2,
  );
}

/** `tint` is { light, base, dark }. At a high `bodyOpacity` the cube hides those behind it. */
export function drawCube(random, corners, tint, bodyOpacity) {
  const { light, base, dark } = tint;
  const outline = traceCube(corners);
  const body = createDiagonalGradient({
    0: mixColors(base, dark, 0.45),
    50: base,
    100: mixColors(base, light, 0.5),
  });
  const contour = createDiagonalGradient({
    0: setAlpha(WHITE, 0.9),
    50: setAlpha(light, 0.35),
    75: setAlpha(dark, 0.55),
    100: setAlpha(light, 0.9),
  });
  const edgeLength = getDistance(corners[0], corners[4]);
  const facePaints = createFacePaints(tint);
  return [
    strokePath(outline, dark, Math.max(5, edgeLength / 15), 0.2),
    fillPath(outline, body, bodyOpacity),
    [2, 5, 7].map((index) =>
      fillPath(
        traceLens(corners[HIDDEN_CORNER], interpolatePoint(corners[index], ORIGIN, 0.12), 4),
        light,
        0.3,
      ),
    ),
    Object.entries(FACES).map(([name, indexes]) =>
      drawFace(
        random,
        indexes.map((index) => corners[index]),
        facePaints[name],
        tint,
      ),
    ),
    strokePath(outline, contour, Math.max(2, edgeLength / 55)),
  ];
}

/** Draws the swirls of refracted light inside a cube, and the air trapped at its centre. */
export function drawCubeInterior(random, size, { light, dark }) {
  const swirls = mapRange(9, (_, index) => {
    const angle = random.nextAngle();
    const [start, end] = [0, random.nextFloat(1, 2.2)].map((sweep) =>
      getPolarPoint(angle + sweep, size * random.nextFloat(0.3, 0.52)),
    );
    const bulge = size * random.nextOffset(0.22);
    const swirl = traceLens(start, end, bulge, bulge + size * random.nextFloat(0.03, 0.15));
    return fillPath(swirl, index % 3 ? light : dark, random.nextFloat(0.14, 0.36));
  });
  return [
    swirls,
    drawGlow(ORIGIN, [size * 0.32, size * 0.28], WHITE, 0.2),
    mapRange(14, () =>
      fillCircle(
        getPolarPoint(random.nextAngle(), random.nextFloat(0, size * 0.3)),
        random.nextFloat(0.7, 1.9),
        WHITE,
        0.55,
      ),
    ),
  ];
}
