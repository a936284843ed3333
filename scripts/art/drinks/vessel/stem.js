import {
  applyMask,
  applyTransform,
  BLACK,
  createFixedGradient,
  createHorizontalGradient,
  createVerticalGradient,
  fillPath,
  interpolateValue,
  mapRange,
  setAlpha,
  strokePath,
  traceCanvas,
  traceLens,
  traceRibbon,
  WHITE,
} from '../graphics/index.js';
import { createEdgeReflection } from './finishes.js';

function drawFoot({ vessel, backdrop, liquid }) {
  const { radius } = vessel.foot;
  const depth = radius * vessel.tilt;
  const reflection = createEdgeReflection(backdrop);
  const sheen = createHorizontalGradient({
    0: setAlpha(WHITE, 0.48),
    45: setAlpha(WHITE, 0.12),
    75: setAlpha(backdrop.shadow, 0.14),
    100: setAlpha(WHITE, 0.32),
  });
  const glints = [
    fillPath(traceLens([-radius * 0.88, 0], [-radius * 0.15, depth * 0.6], 14, 5), WHITE, 0.8),
    fillPath(traceLens([radius * 0.2, depth * 0.55], [radius * 0.85, -2], 13, 3), liquid.base, 0.6),
    fillPath(traceLens([radius * 0.3, -depth * 0.85], [radius * 0.85, -10], -7, -1), WHITE, 0.6),
    fillPath(traceLens([-radius * 0.55, -6], [radius * 0.55, -6], 30, 22), backdrop.shadow, 0.28),
  ];
  return [
    strokePath(
      vessel.traceArc(-5, [-1, 1], () => radius - 2),
      backdrop.shadow,
      4,
      0.45,
    ),
    strokePath(vessel.traceSection(-2, radius), reflection, 2.5),
    fillPath(vessel.traceSection(4, radius), sheen),
    strokePath(vessel.traceSection(4, radius), reflection, 1.8),
    applyTransform({ position: vessel.getAxisPoint(0) }, glints),
  ];
}

export function drawStem(scene) {
  const { vessel, backdrop, liquid } = scene;
  const topHeight = vessel.bottomHeight + 8;

  function getStemRadius(height) {
    const footFlare = 60 * Math.exp((6 - height) / 11) + 10 * Math.exp(-height / 45);
    const bowlFlare = 22 * Math.exp((height - topHeight) / 17);
    const radius = vessel.foot.stemRadius + footFlare;
    return Math.min(radius + bowlFlare, Math.max(radius, vessel.getOuterRadius(topHeight)));
  }

  function traceReflection(...offsets) {
    const edges = offsets.map((offset) =>
      mapRange(48, (progress) =>
        vessel.getWallPoint(interpolateValue(9, topHeight - 4, progress), offset, getStemRadius),
      ),
    );
    return traceRibbon(...edges);
  }

  const outline = vessel.traceBody(9, topHeight, getStemRadius);
  const liquidReflection = createVerticalGradient({
    0: liquid.bottom,
    40: setAlpha(liquid.base, 0.12),
    80: setAlpha(liquid.base, 0.12),
    100: setAlpha(liquid.base, 0.7),
  });
  const fadeIntoFoot = createFixedGradient(
    { 0: WHITE, 100: BLACK },
    vessel.getAxisPoint(20),
    vessel.getAxisPoint(-2),
  );
  return [
    drawFoot(scene),
    applyMask(fillPath(traceCanvas(), fadeIntoFoot), [
      fillPath(outline, backdrop.light, 0.38),
      strokePath(outline, backdrop.shadow, 1.5, 0.5),
      fillPath(traceReflection(0.15, 0.7), backdrop.shadow, 0.45),
      fillPath(traceReflection(-0.2, 0.35), liquidReflection),
      fillPath(traceReflection(-0.72, -0.32), WHITE, 0.9),
      fillPath(traceReflection(0.72, 0.9), WHITE, 0.7),
    ]),
  ];
}
