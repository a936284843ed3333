import {
  addPoints,
  applyBlur,
  applyTransform,
  applyWarp,
  createFixedGradient,
  createRadialGradient,
  createVerticalGradient,
  darkenColor,
  drawGlow,
  fillPath,
  lightenColor,
  mixColors,
  setAlpha,
  strokePath,
  traceLens,
  traceRectangle,
  WHITE,
} from '../graphics/index.js';

/** Draws the tendrils where a sunk or floated layer bleeds into the rest of the drink. */
function drawLayerBleed({ vessel, liquid }, random, color, [solidRatio, fadedRatio]) {
  const [solidPoint, fadedPoint] = [solidRatio, fadedRatio].map((ratio) =>
    vessel.getAxisPoint(liquid.getHeightAt(ratio)),
  );
  const fade = createFixedGradient(
    { 0: setAlpha(color, 0), 40: setAlpha(color, 0.85), 100: setAlpha(color, 0.3) },
    solidPoint,
    fadedPoint,
  );
  const band = traceRectangle(
    vessel.centerX - 300,
    solidPoint[1],
    600,
    fadedPoint[1] - solidPoint[1],
  );
  const seed = Math.round(random.nextFloat(1, 99));
  return applyWarp(
    { frequency: [0.022, 0.005], strength: liquid.depth * 0.26, blurRadius: 5, seed, margin: 0.4 },
    fillPath(band, fade),
  );
}

function drawCoreGlow({ recipe, vessel, liquid }, opacity) {
  // An opaque drink is bright where the light strikes it, a clear one where the light leaves it.
  const offset = liquid.clarity === 'opaque' ? -0.3 : 0.18;
  const axisPoint = vessel.getAxisPoint(liquid.getHeightAt(recipe.look.bottomColor ? 0.66 : 0.3));
  const center = addPoints(axisPoint, [offset * vessel.maxRadius, 0]);
  const radii = [vessel.maxRadius * 0.95, liquid.depth * 0.52];
  return drawGlow(center, radii, liquid.light, opacity * (1 - liquid.transparency * 0.7));
}

export function drawLiquidBody(scene, random) {
  const { recipe, liquid } = scene;
  const { topColor, bottomColor } = recipe.look;
  return [
    fillPath(liquid.outline, liquid.paint),
    drawCoreGlow(scene, 0.65),
    bottomColor && drawLayerBleed(scene, random, bottomColor, [0, 0.32]),
    topColor && drawLayerBleed(scene, random, topColor, [0.95, 0.62]),
  ];
}

/** Draws the bands of light that a column of clear liquid focuses like a lens. */
function drawLensBands({ vessel, liquid }, edgeColor) {
  const heightRange = [0.06, 0.94].map(liquid.getHeightAt);
  return [
    fillPath(vessel.traceStreak(-0.3, 0.1, heightRange), edgeColor, 0.26),
    fillPath(vessel.traceStreak(0.56, 0.09, heightRange), edgeColor, 0.36),
    fillPath(
      vessel.traceStreak(0.28, 0.1, [0.06, 0.66].map(liquid.getHeightAt)),
      liquid.light,
      0.45,
    ),
    drawGlow(
      vessel.getAxisPoint(liquid.getHeightAt(0.08)),
      [vessel.maxRadius * 0.62, 38],
      liquid.light,
      0.7,
    ),
  ];
}

export function drawLiquidShading(scene) {
  const { recipe, vessel, liquid, backdrop } = scene;
  const isOpaque = liquid.clarity === 'opaque';
  const edgeColor = mixColors(liquid.dark, backdrop.dark, liquid.transparency * 1.6);
  const edgePaint = createVerticalGradient({
    15: recipe.look.topColor ? darkenColor(liquid.top, 0.25) : edgeColor,
    50: edgeColor,
    85: recipe.look.bottomColor ? darkenColor(liquid.bottom, 0.2) : edgeColor,
  });
  const edge = strokePath(vessel.interior, edgePaint, isOpaque ? 56 : 44, 0.7);
  const actsAsLens =
    liquid.clarity === 'clear' &&
    ['none', 'few'].includes(recipe.look.ice) &&
    liquid.depth > vessel.maxRadius * 1.6;
  const bounceColor = lightenColor(liquid.bottom, 0.4);
  return [
    drawCoreGlow(scene, 0.14),
    applyBlur(isOpaque ? 20 : 14, applyTransform({ position: [isOpaque ? -16 : 3, 0] }, edge)),
    applyBlur(4, [
      actsAsLens && drawLensBands(scene, edgeColor),
      fillPath(
        vessel.traceStreak(0.84, 0.035, [0.04, 0.98].map(liquid.getHeightAt)),
        liquid.light,
        isOpaque ? 0.35 : 0.65,
      ),
      strokePath(
        vessel.traceArc(vessel.floorHeight + 9, [-0.6, 0.8], vessel.getInnerRadius),
        bounceColor,
        6,
        0.7,
      ),
    ]),
  ];
}

/** A clear drink in porcelain is deepest in the middle, and pales where the wall shows through. */
function drawCupDepth({ vessel, liquid }) {
  const depth = createRadialGradient(
    { 0: darkenColor(liquid.base, 0.16), 55: liquid.base, 100: liquid.light },
    [0.44, 0.8],
    0.78,
  );
  const windowReflection = traceLens(
    [-liquid.radius * 0.8, -liquid.radius * 0.15],
    [0, -liquid.radius * 0.8],
    -72,
    -26,
  );
  return [
    fillPath(liquid.surface, depth),
    applyTransform(
      { position: vessel.getAxisPoint(liquid.level), scale: [1, vessel.tilt] },
      fillPath(windowReflection, WHITE, 0.4),
    ),
  ];
}

export function drawLiquidSurface(scene) {
  const { vessel, liquid } = scene;
  const { top, surface, radius, level } = liquid;
  const highlight = mixColors(lightenColor(top, 0.3), WHITE, 0.35);
  const sheen = createVerticalGradient({
    0: darkenColor(top, 0.12),
    55: lightenColor(top, 0.08),
    100: lightenColor(top, 0.2),
  });
  const glintCenter = addPoints(vessel.getAxisPoint(level), [
    -radius * 0.4,
    -radius * vessel.tilt * 0.15,
  ]);
  return [
    fillPath(surface, sheen, 0.96 - liquid.transparency * 0.8),
    vessel.material === 'porcelain' && liquid.clarity === 'clear' && drawCupDepth(scene),
    drawGlow(glintCenter, [radius * 0.48, radius * vessel.tilt * 0.5], WHITE, 0.36),
    strokePath(vessel.traceArc(level - 5, [-1, 1], vessel.getInnerRadius), liquid.dark, 4, 0.3),
    strokePath(surface, highlight, 2.4, 0.85),
  ];
}
