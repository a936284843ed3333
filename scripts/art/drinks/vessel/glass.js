import {
  applyBlur,
  applyClip,
  applyMask,
  BLACK,
  createDiagonalGradient,
  createHorizontalGradient,
  drawGlow,
  fillPath,
  interpolateValue,
  mapRange,
  mixColors,
  setAlpha,
  strokePath,
  traceCanvas,
  traceLens,
  WHITE,
} from '../graphics/index.js';
import { drawDecoration } from './decorations.js';
import { createEdgeReflection, createFadingHighlight } from './finishes.js';
import { drawHandle } from './handle.js';
import { drawStem } from './stem.js';

function drawThickBase({ vessel, backdrop, liquid }, random) {
  const { floorHeight, baseRadius } = vessel;
  const reflection = createEdgeReflection(backdrop);
  const body = createHorizontalGradient({
    0: setAlpha(backdrop.shadow, 0.55),
    10: setAlpha(WHITE, 0.55),
    26: setAlpha(backdrop.shadow, 0.3),
    50: setAlpha(backdrop.light, 0.4),
    80: setAlpha(WHITE, 0.5),
    92: setAlpha(backdrop.shadow, 0.5),
    100: setAlpha(WHITE, 0.4),
  });
  const refractions = mapRange(14, (_, index) => {
    const offset = random.nextFloat(0.45, 0.95) * (index % 2 ? 1 : -1);
    const heightRange = [random.nextFloat(3, 12), floorHeight - random.nextFloat(0, 16)];
    const streak = vessel.traceStreak(offset, random.nextFloat(0.01, 0.035), heightRange);
    const color = random.pickItem([WHITE, WHITE, backdrop.shadow, liquid.bottom]);
    return fillPath(streak, color, random.nextFloat(0.3, 0.75));
  });
  return applyBlur(1.3, [
    fillPath(vessel.traceBody(0, floorHeight), body),
    drawGlow(vessel.getAxisPoint(0), [baseRadius * 1.1, floorHeight * 0.75], liquid.bottom, 0.85),
    strokePath(vessel.traceSection(8, baseRadius * 0.8), reflection, 3, 0.7),
    strokePath(vessel.traceArc(floorHeight - 12, [-0.9, 0.9]), reflection, 4, 0.8),
    strokePath(vessel.traceArc(7, [-0.95, 0.95]), liquid.bottom, 6, 0.7),
    refractions,
    fillPath(
      traceLens(vessel.getWallPoint(14, 0.05), vessel.getWallPoint(14, 0.75), 14, 5),
      WHITE,
      0.9,
    ),
    strokePath(vessel.traceArc(1), backdrop.shadow, 3, 0.6),
  ]);
}

function drawGlassHandle({ vessel, backdrop, liquid }) {
  const core = mixColors(backdrop.base, liquid.base, 0.22);
  const edge = mixColors(backdrop.light, WHITE, 0.6);
  const outsideBody = [fillPath(traceCanvas(), WHITE, 0.85), fillPath(vessel.outline, BLACK)];
  return applyMask(outsideBody, drawHandle(vessel, [WHITE, core, edge]));
}

export function drawGlassBack(scene, random) {
  const { vessel, backdrop, liquid } = scene;
  const { outline, rimHeight, rimRadius, floorHeight } = vessel;
  return [
    vessel.foot && drawStem(scene),
    vessel.handle && drawGlassHandle(scene),
    fillPath(outline, mixColors(backdrop.base, backdrop.light, 0.6), 0.42),
    applyClip(outline, [
      [30, 20, 11].map((width) => strokePath(outline, backdrop.shadow, width, 0.07)),
      vessel.foot
        ? drawGlow(vessel.getAxisPoint(floorHeight - 6), [90, 34], liquid.bottom, 0.9)
        : drawThickBase(scene, random),
    ]),
    strokePath(vessel.traceSection(rimHeight, rimRadius - 3), backdrop.shadow, 5, 0.18),
    strokePath(vessel.traceSection(rimHeight + 1, rimRadius - 3), WHITE, 2.2, 0.7),
  ];
}

function drawWallHighlights({ vessel }) {
  const bottom = vessel.floorHeight + 12;
  const top = vessel.rimHeight - 16;
  return [
    applyBlur(9, fillPath(vessel.traceStreak(-0.62, 0.21, [bottom, top], 0.1), WHITE, 0.12), 0.5),
    fillPath(vessel.traceStreak(-0.68, 0.07, [bottom, top], 0.04), createFadingHighlight(0.7)),
    fillPath(
      vessel.traceStreak(-0.55, 0.016, [bottom + 30, top], 0.04),
      createFadingHighlight(0.5),
    ),
    fillPath(vessel.traceStreak(-0.9, 0.012, [bottom, top]), WHITE, 0.7),
    fillPath(
      vessel.traceStreak(0.77, 0.02, [interpolateValue(bottom, top, 0.3), top]),
      WHITE,
      0.45,
    ),
  ];
}

function drawWallEdges({ vessel, backdrop }) {
  const { bottomHeight, rimHeight, getOuterRadius } = vessel;
  const litEdge = createDiagonalGradient({
    0: setAlpha(WHITE, 0.95),
    25: setAlpha(WHITE, 0.8),
    44: setAlpha(WHITE, 0.15),
    60: setAlpha(WHITE, 0.2),
    80: setAlpha(WHITE, 0.8),
    100: setAlpha(WHITE, 0.2),
  });
  const inset = vessel.traceBody(
    bottomHeight + 3,
    rimHeight,
    (height) => getOuterRadius(height) - 3,
  );
  return applyClip(traceCanvas(vessel.rimY), [
    strokePath(inset, litEdge, 2.3),
    strokePath(vessel.outline, backdrop.shadow, 1.3, 0.4),
  ]);
}

export function drawGlassFront(scene, random) {
  const { vessel, backdrop } = scene;
  const { rimHeight, rimRadius } = vessel;
  return [
    applyClip(vessel.outline, [drawDecoration(scene, random), drawWallHighlights(scene)]),
    drawWallEdges(scene),
    strokePath(vessel.traceArc(rimHeight - 4), backdrop.shadow, 2.5, 0.18),
    strokePath(
      vessel.traceArc(rimHeight, [-1, 1], () => rimRadius - 2),
      createEdgeReflection(backdrop),
      4,
    ),
    strokePath(
      vessel.traceArc(rimHeight + 2, [-1, 1], () => rimRadius - 5),
      WHITE,
      1.2,
      0.7,
    ),
    drawGlow(vessel.getWallPoint(rimHeight, -0.68), [20, 9], WHITE),
    drawGlow(vessel.getWallPoint(rimHeight, 0.77), [11, 6], WHITE, 0.9),
  ];
}
