import {
  addPoints,
  applyClip,
  applyTransform,
  clampValue,
  createDiagonalGradient,
  createSphereGradient,
  drawGlow,
  drawGrain,
  fillEllipse,
  fillPath,
  getPolarPoint,
  interpolateValue,
  mapRange,
  mixColors,
  strokePath,
  traceBlob,
  traceLens,
  traceLine,
  traceRibbon,
  traceRoundedPolygon,
  WHITE,
} from '../graphics/index.js';

const CREAM_SHADE = '#dcc7a4';
const TIER_COUNT = 4;

function drawPipedTier(radius, tierHeight, topRadius) {
  function listRidgePoints(baseAngle) {
    return mapRange(14, (rise) => {
      const belly =
        interpolateValue(radius * 0.88, topRadius, rise ** 2) +
        Math.sin(rise * Math.PI) * radius * 0.18;
      const angle = clampValue(baseAngle - rise * 1.1, 0, Math.PI);
      return addPoints(getPolarPoint(angle, belly, 0.24), [0, -rise * tierHeight]);
    });
  }

  const ridgeAngle = 0.42;
  return mapRange(11, (progress, index) => {
    const lighting = clampValue(progress * 1.5);
    const paint = createDiagonalGradient({
      20: mixColors('#f6ecd8', WHITE, lighting),
      52: mixColors('#efe1c6', '#fffbf1', lighting),
      85: mixColors(CREAM_SHADE, '#ecdcbe', lighting),
    });
    const [rightEdge, leftEdge] = [index, index + 1].map((step) =>
      listRidgePoints(step * ridgeAngle),
    );
    return [
      fillPath(traceRibbon(rightEdge, leftEdge), paint),
      strokePath(traceLine(rightEdge), CREAM_SHADE, 1.8, 0.75),
    ];
  });
}

/** Draws a piped swirl that stands on the origin. */
export function drawWhippedCream(radius, height) {
  const tierHeight = height / (TIER_COUNT * 0.8);
  return mapRange(TIER_COUNT, (progress, index) => {
    const tierRadius = radius * (1 - progress * 0.7);
    const isTip = index === TIER_COUNT - 1;
    return applyTransform({ position: [0, -index * tierHeight * 0.74], rotation: -progress * 7 }, [
      drawGlow([4, 6], [tierRadius * 1.08, tierRadius * 0.34], '#a88a5c', 0.75),
      fillEllipse(
        [0, -tierHeight * 0.4],
        [tierRadius * 0.7, tierHeight * (isTip ? 0.3 : 0.6)],
        '#f3e7cf',
      ),
      drawPipedTier(tierRadius, tierHeight * (isTip ? 1.15 : 1), isTip ? 0 : tierRadius * 0.6),
    ]);
  });
}

/** Draws a scoop of ice cream or sorbet, with its ragged skirt around the origin. */
export function drawScoop(random, radius, colors) {
  const [light, , dark] = colors;
  const outline = traceRoundedPolygon([
    ...mapRange(18, (progress) =>
      getPolarPoint(Math.PI * (1 + progress), radius * random.nextFloat(0.97, 1.02), 1.15),
    ),
    ...mapRange(10, (progress) => getPolarPoint(Math.PI * progress, radius, 0.25)),
  ]);
  const scrapeMarks = mapRange(46, (_, index) => {
    const start = [random.nextFloat(-radius, radius * 0.8), -random.nextFloat(0, radius * 1.1)];
    const end = addPoints(start, [random.nextFloat(14, 44), random.nextOffset(4) + start[0] * 0.1]);
    return fillPath(traceLens(start, end, -7, -2), index % 2 ? dark : light, 0.5);
  });
  const skirt = mapRange(15, (progress) =>
    applyTransform(
      { position: getPolarPoint(Math.PI * progress, radius * 0.96, 0.24) },
      fillPath(
        traceBlob(random, [radius * 0.2, radius * 0.13], 0.3, 9),
        createSphereGradient(colors),
      ),
    ),
  );
  return [
    fillPath(outline, createSphereGradient(colors)),
    drawGrain(outline, { color: dark, frequency: [0.08, 0.16], opacity: 0.45 }),
    applyClip(outline, scrapeMarks),
    skirt,
  ];
}
