import {
  addPoints,
  applyBlur,
  applyClip,
  applyWarp,
  createColor,
  createHorizontalGradient,
  createRadialGradient,
  createSphereGradient,
  darkenColor,
  drawGrain,
  fillEllipse,
  fillPath,
  getHueDistance,
  getPolarPoint,
  interpolateValue,
  listDiscPoints,
  mapRange,
  measureColor,
  mixColors,
  strokePath,
  traceEllipse,
  traceRoundedPolygon,
  WHITE,
} from '../graphics/index.js';

const THICKNESS = { thin: 20, thick: 56, head: 100 };
export const HEAD_HEIGHT = 40;

function getFoamColors({ recipe, liquid }) {
  const { lightness, chroma, hue } = measureColor(liquid.top);
  const isBrown = getHueDistance(hue, 55) < 28 && chroma < 0.12;
  const isRoasted = isBrown && lightness < 0.56;
  // Coffee and cocoa froth to a tan crema; anything else to a pale tint of itself.
  const frothColor = isRoasted
    ? createColor(0.72, 0.08, 66)
    : createColor(interpolateValue(lightness, 1, 0.76), chroma * 0.42, isBrown ? 76 : hue);
  const base = recipe.look.topColor ?? frothColor;
  return { base, shade: darkenColor(mixColors(base, liquid.base, 0.2), 0.11) };
}

function drawFoamCell(center, radii, { base, shade }) {
  return [
    fillEllipse(center, radii, shade, 0.5),
    strokePath(traceEllipse(center, radii), mixColors(base, WHITE, 0.6), 0.8, 0.7),
  ];
}

function drawFoamBand({ recipe, vessel, liquid, hasHead }, random, colors) {
  const { base, shade } = colors;
  const thickness = Math.min(THICKNESS[hasHead ? 'head' : recipe.look.foam], liquid.depth * 0.21);
  const bottomHeight = liquid.level - thickness;
  const shading = createHorizontalGradient({
    0: shade,
    22: base,
    60: mixColors(base, shade, 0.35),
    100: darkenColor(shade, 0.08),
  });
  return applyClip(liquid.outline, [
    applyBlur(
      5,
      fillPath(
        vessel.traceBody(bottomHeight - 12, liquid.level),
        mixColors(shade, liquid.top, 0.45),
        0.8,
      ),
    ),
    applyWarp(
      { frequency: 0.1, strength: 6, blurRadius: 0.9 },
      fillPath(vessel.traceBody(bottomHeight, liquid.level), shading),
    ),
    mapRange(thickness * 6, () => {
      const rise = random.nextFloat() ** 1.8;
      const radius = random.nextFloat(0.8, 3.4 - rise * 2);
      return drawFoamCell(
        vessel.getWallPoint(bottomHeight + rise * thickness, random.nextOffset(1)),
        [radius, radius],
        colors,
      );
    }),
  ]);
}

export function drawFoam(scene, random) {
  const { vessel, liquid } = scene;
  const colors = getFoamColors(scene);
  const { base, shade } = colors;
  const shading = createRadialGradient(
    { 0: mixColors(base, WHITE, 0.25), 65: base, 100: shade },
    [0.44, 0.48],
    0.6,
  );
  return [
    vessel.material === 'glass' && drawFoamBand(scene, random, colors),
    fillPath(liquid.surface, shading),
    drawGrain(liquid.surface, { color: shade, frequency: [0.14, 0.28], opacity: 0.5 }),
    mapRange(220, () => {
      const distance = liquid.radius * (0.97 - random.nextFloat() ** 2.5 * 0.7);
      const radius = 0.9 + random.nextFloat() ** 4 * 4;
      const center = addPoints(
        vessel.getAxisPoint(liquid.level),
        getPolarPoint(random.nextAngle(), distance, vessel.tilt),
      );
      return drawFoamCell(center, [radius, radius * 0.7], colors);
    }),
    strokePath(
      vessel.traceArc(liquid.level, [-1, 1], vessel.getInnerRadius),
      mixColors(base, WHITE, 0.6),
      2.5,
      0.7,
    ),
  ];
}

/** Draws the dome of foam that rises above the rim. */
export function drawFoamHead(scene, random) {
  const { vessel, liquid } = scene;
  const colors = getFoamColors(scene);
  const { base, shade } = colors;
  const center = vessel.getAxisPoint(liquid.level);
  const domeScale = HEAD_HEIGHT / liquid.radius + vessel.tilt * 0.75;
  const crest = mapRange(26, (progress) =>
    addPoints(
      center,
      getPolarPoint(
        Math.PI * (1 + progress),
        liquid.radius + 2,
        domeScale * random.nextFloat(0.95, 1.05),
      ),
    ),
  );
  const outline = traceRoundedPolygon([
    ...crest,
    ...vessel.listArcPoints(liquid.level, [1, -1], vessel.getInnerRadius),
  ]);
  const cells = listDiscPoints(random, 260, liquid.radius).map(([across, depth]) => {
    const radius = 1 + random.nextFloat() ** 5 * 5.5;
    return drawFoamCell(
      addPoints(center, [across, depth * domeScale]),
      [radius, radius * 0.85],
      colors,
    );
  });
  return [
    fillPath(outline, createSphereGradient([mixColors(base, WHITE, 0.4), base, shade])),
    applyClip(outline, cells),
  ];
}
