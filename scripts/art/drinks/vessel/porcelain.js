import {
  applyBlur,
  applyClip,
  createHorizontalGradient,
  drawGlow,
  fillEllipse,
  fillPath,
  interpolateValue,
  mapRange,
  setAlpha,
  strokePath,
  WHITE,
} from '../graphics/index.js';
import { createFadingHighlight, GOLD } from './finishes.js';
import { drawHandle } from './handle.js';

const BODY_COLOR = '#fbf6ec';
const SHADE_COLOR = '#40303a';

export function drawPorcelainBack({ vessel }) {
  const lining = createHorizontalGradient({ 0: '#bbad9c', 60: '#f3ebde', 100: '#fffaf0' });
  const rim = vessel.traceSection(vessel.rimHeight, vessel.rimRadius - 2);
  return [
    drawHandle(vessel, [WHITE, '#eee7dc', '#9c9088']),
    fillPath(rim, lining),
    strokePath(rim, BODY_COLOR, 8),
    strokePath(vessel.traceSection(vessel.rimHeight + 1, vessel.rimRadius), GOLD, 4),
  ];
}

function drawBorders(vessel, { primary, secondary }) {
  const bandHeight = vessel.rimHeight - 32;
  return [
    strokePath(vessel.traceArc(bandHeight), primary, 24),
    strokePath(vessel.traceArc(bandHeight - 21), secondary, 3),
    mapRange(29, (progress) => {
      const angle = interpolateValue(-1.45, 1.45, progress);
      return fillEllipse(
        vessel.getWallPoint(bandHeight, Math.sin(angle)),
        [4.5 * Math.cos(angle), 4.5],
        BODY_COLOR,
      );
    }),
    strokePath(vessel.traceArc(66), primary, 5),
    strokePath(vessel.traceArc(76), secondary, 2),
  ];
}

export function drawPorcelainFront({ vessel, porcelainStyle: { glaze, drawPattern } }) {
  const { outline, rimHeight, rimRadius } = vessel;
  const shading = createHorizontalGradient({
    0: setAlpha(SHADE_COLOR, 0.22),
    20: setAlpha(WHITE, 0.12),
    45: setAlpha(SHADE_COLOR, 0.02),
    85: setAlpha(SHADE_COLOR, 0.42),
    100: setAlpha(SHADE_COLOR, 0.22),
  });
  const wall = [
    fillPath(outline, BODY_COLOR),
    drawPattern(vessel, glaze),
    drawBorders(vessel, glaze),
    fillPath(outline, shading),
    drawGlow(vessel.getAxisPoint(-34), [rimRadius, 80], SHADE_COLOR, 0.5),
    applyBlur(
      3,
      fillPath(
        vessel.traceStreak(-0.65, 0.07, [110, rimHeight - 14], 0.05),
        createFadingHighlight(0.7),
      ),
    ),
  ];
  return [
    applyClip(vessel.frontRegion, applyClip(outline, wall)),
    strokePath(
      vessel.traceArc(rimHeight, [-1, 1], () => rimRadius - 3),
      BODY_COLOR,
      9,
    ),
    strokePath(vessel.traceArc(rimHeight + 1), GOLD, 4),
  ];
}
