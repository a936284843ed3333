import {
  applyClip,
  applyTransform,
  clampValue,
  createVerticalGradient,
  darkenColor,
  drawGlow,
  fillPath,
  mapRange,
  mixColors,
  ORIGIN,
  strokePath,
  traceCurve,
  traceLine,
  traceRibbon,
  traceRoundedPolygon,
  WHITE,
} from '../graphics/index.js';

// `colors` is [light, base, dark]. `serration` is the tooth depth as a ratio of the half width.
export const LEAVES = {
  mint: {
    widthRatio: 0.35,
    serration: 0.13,
    veinCount: 6,
    relief: 1,
    colors: ['#d2f086', '#6fbd3a', '#348424'],
  },
  basil: {
    widthRatio: 0.35,
    serration: 0,
    veinCount: 4,
    relief: 0.6,
    colors: ['#b4e37a', '#4ca838', '#23722a'],
  },
  'purple-basil': {
    widthRatio: 0.34,
    serration: 0.06,
    veinCount: 4,
    relief: 0.7,
    colors: ['#c08cc0', '#73366f', '#41193f'],
  },
  sage: {
    widthRatio: 0.22,
    serration: 0,
    veinCount: 7,
    relief: 0.6,
    colors: ['#dbe7cb', '#97b28a', '#5c7d5c'],
  },
  'coriander-leaf': {
    widthRatio: 0.44,
    serration: 0.42,
    veinCount: 3,
    relief: 0.4,
    colors: ['#b4e37a', '#58b040', '#2a7a2a'],
  },
};

const TOOTH_COUNT = 10;

/** Draws a leaf that points up from the origin. `shade` darkens it, from 0 to 1. */
export function drawLeaf(random, species, length, shade = 0.2) {
  const [light, base, dark] = species.colors.map((color) =>
    mixColors(color, darkenColor(species.colors[2], 0.45), shade * 0.55),
  );
  const bend = random.nextOffset(0.18) * length;

  function getBladePoint(progress, across) {
    const halfWidth =
      length * species.widthRatio * Math.sin(Math.PI * clampValue(progress) ** 0.7) ** 0.85;
    return [bend * progress ** 2 + across * halfWidth, -length * progress];
  }

  const [leftEdge, rightEdge] = [-1, 1].map((side) => [
    getBladePoint(0.03, side),
    ...mapRange(TOOTH_COUNT, (step) => {
      const progress = 0.1 + step * 0.78;
      return [
        getBladePoint(progress, side * (1 - species.serration / 2)),
        getBladePoint(progress + 0.075, side * (1 + species.serration * (0.5 + step))),
      ];
    }).flat(),
  ]);
  const outline = traceRoundedPolygon(
    [ORIGIN, ...leftEdge, getBladePoint(1.03, 0), ...rightEdge.toReversed()],
    0.3,
  );
  const midrib = mapRange(10, (progress) => getBladePoint(progress * 0.97, 0));
  const sideVeins = [-1, 1].flatMap((side) =>
    mapRange(species.veinCount, (step) => {
      const start = 0.04 + step * 0.66 + random.nextOffset(0.015);
      return traceLine(
        mapRange(6, (across) =>
          getBladePoint(start + (0.09 + 0.11 * across) * across, side * across * 0.9),
        ),
      );
    }),
  );
  const veins = [traceLine(midrib), ...sideVeins].join('');
  return [
    applyTransform({ position: [2, 4] }, fillPath(outline, darkenColor(dark, 0.5), 0.3)),
    fillPath(
      outline,
      createVerticalGradient({ 0: mixColors(base, light, 0.45), 55: base, 100: dark }),
    ),
    applyClip(outline, [
      fillPath(traceRibbon(rightEdge, midrib), dark, 0.3),
      [0.06, 0.032].map((width) => [
        strokePath(veins, dark, length * width, 0.28 * species.relief),
        applyTransform(
          { position: [-1, -length * 0.055] },
          strokePath(veins, light, length * width * 0.8, 0.2 * species.relief),
        ),
      ]),
      drawGlow([-length * 0.13, -length * 0.5], [length * 0.17, length * 0.3], WHITE, 0.22),
    ]),
    strokePath(veins, light, length * 0.008, 0.65),
    strokePath(outline, light, 0.9, 0.5),
  ];
}

export function drawLooseLeaf(random, species) {
  return applyTransform(
    { position: [0, 52] },
    drawLeaf(random, species, random.nextFloat(94, 114), random.nextFloat(0.1, 0.5)),
  );
}

// Opposite pairs of leaves from back to front. `spread` is in degrees from the vertical.
const LEAF_PAIRS = [
  { height: 44, spread: 42, length: 128, shade: 1 },
  { height: 16, spread: 86, length: 126, shade: 0.65 },
  { height: 92, spread: 58, length: 108, shade: 0.4 },
  { height: 52, spread: 128, length: 94, shade: 0.28 },
  { height: 128, spread: 29, length: 72, shade: 0.14 },
  { height: 124, spread: 108, length: 48, shade: 0 },
];

export function drawLeafySprig(random, species) {
  const stem = traceCurve([0, 70], [-5, 0], [-3, -60], [1, -130]);
  return [
    strokePath(stem, species.colors[2], 7),
    strokePath(stem, species.colors[0], 2.2, 0.7),
    LEAF_PAIRS.map(({ height, spread, length, shade }) =>
      [-1, 1].map((side) =>
        applyTransform(
          {
            position: [0, -height],
            rotation: side * spread + random.nextOffset(12),
            scale: [random.nextFloat(0.75, 1), 1],
          },
          drawLeaf(random, species, length * random.nextFloat(0.88, 1.08), shade),
        ),
      ),
    ),
    applyTransform({ position: [0, -126] }, drawLeaf(random, species, 34, 0)),
  ];
}
