import {
  addPoints,
  applyBlur,
  applyMask,
  applyOpacity,
  createHorizontalGradient,
  createVerticalGradient,
  fillEllipse,
  fillPath,
  interpolateValue,
  mapRange,
  mixColors,
  setAlpha,
  traceCanvas,
  traceRectangle,
  WHITE,
} from '../graphics/index.js';

// Displacement of the shadow on the table for each unit of height.
const SHADOW_DIRECTION = [0.6, -0.13];

function drawProjectedSections(vessel, [fromHeight, toHeight], getRadius, color) {
  return mapRange(40, (progress) => {
    const height = interpolateValue(fromHeight, toHeight, progress);
    const displacement = SHADOW_DIRECTION.map((component) => component * height);
    const center = addPoints(vessel.getAxisPoint(vessel.saucerRadius ? -25 : 0), displacement);
    return fillEllipse(center, [getRadius(height), getRadius(height) * vessel.tilt * 1.1], color);
  });
}

function drawCaustic({ vessel, liquid }) {
  const drawBeam = (heightRange, widthRatio, color) =>
    drawProjectedSections(
      vessel,
      heightRange,
      (height) => vessel.getInnerRadius(height) * widthRatio,
      color,
    );
  const focusRange = [0.2, 0.68].map((ratio) =>
    interpolateValue(vessel.floorHeight, liquid.level, ratio),
  );
  return applyOpacity(liquid.clarity === 'clear' ? 0.95 : 0.85, [
    drawBeam(
      [vessel.floorHeight + 30, liquid.level],
      0.56,
      mixColors(liquid.base, liquid.light, 0.3),
    ),
    drawBeam(focusRange, 0.24, liquid.light),
  ]);
}

export function drawCastShadow(scene) {
  const { vessel, backdrop, liquid } = scene;
  const { bottomHeight, rimHeight, getOuterRadius } = vessel;
  const transmitsLight = vessel.material === 'glass' && liquid.clarity !== 'opaque';
  const silhouette = [
    drawProjectedSections(vessel, [bottomHeight, rimHeight], getOuterRadius, backdrop.dark),
    vessel.foot && [
      drawProjectedSections(vessel, [0, bottomHeight], () => 18, backdrop.dark),
      fillPath(vessel.traceSection(-4, vessel.foot.radius), backdrop.dark, 0.5),
    ],
  ];
  const distanceFade = createHorizontalGradient({ 55: WHITE, 100: '#222222' });
  return applyMask(
    fillPath(traceCanvas(), distanceFade),
    applyBlur(9, [applyOpacity(0.62, silhouette), transmitsLight && drawCaustic(scene)], 0.25),
  );
}

function drawTableReflection({ vessel, liquid }) {
  const color = vessel.material === 'copper' ? '#a8502a' : liquid.bottom;
  const fade = createVerticalGradient({ 0: setAlpha(color, 0.45), 100: setAlpha(color, 0) });
  const { centerX, baseY, baseRadius } = vessel;
  return fillPath(traceRectangle(centerX - baseRadius, baseY, 2 * baseRadius, 125), fade);
}

export function drawContactShadow(scene) {
  const { vessel, backdrop } = scene;
  return [
    applyBlur(
      6,
      [
        !vessel.saucerRadius && drawTableReflection(scene),
        fillPath(vessel.traceSection(-6, vessel.baseRadius + 10), backdrop.shadow, 0.45),
      ],
      0.3,
    ),
    fillPath(vessel.traceSection(-3, vessel.baseRadius), backdrop.shadow, 0.5),
  ];
}
