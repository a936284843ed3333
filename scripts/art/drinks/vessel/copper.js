import {
  applyBlur,
  applyClip,
  clampValue,
  createHorizontalGradient,
  createVerticalGradient,
  fillPath,
  getPolarPoint,
  interpolateValue,
  mapAngles,
  mapRange,
  sampleStops,
  setAlpha,
  strokePath,
  traceRoundedPolygon,
  WHITE,
} from '../graphics/index.js';
import { drawHandle } from './handle.js';

const REFLECTION_STOPS = {
  0: '#582311',
  6: '#b6603a',
  15: '#efa577',
  23: '#ffefdb',
  31: '#f3a979',
  43: '#be5f2e',
  56: '#702b13',
  66: '#3e160b',
  77: '#96441f',
  87: '#ea9967',
  100: '#4c1d0e',
};
const BRASS = ['#fff2bd', '#c68e36', '#5e3611'];
const GROOVE_COLOR = '#341106';
const DIMPLE_ROW_COUNT = 14;
const DIMPLES_PER_ROW = 19;

// A dimple is concave, so it shows the body's reflection gradient reversed.
function drawDimple(vessel, random, height, angle) {
  const corners = mapAngles(6, (cornerAngle) => {
    const [across, up] = getPolarPoint(cornerAngle + 0.5, random.nextFloat(0.85, 1.25));
    const wallAngle = clampValue(angle + across * 0.1, -Math.PI / 2, Math.PI / 2);
    return vessel.getWallPoint(height + up * 19, Math.sin(wallAngle));
  });
  const position = 50 + Math.sin(angle) * 50 + random.nextOffset(2);
  const spread = 7.5 * Math.cos(angle) + 1.5;
  const reflection = createHorizontalGradient({
    0: sampleStops(REFLECTION_STOPS, position + spread),
    50: sampleStops(REFLECTION_STOPS, position),
    100: sampleStops(REFLECTION_STOPS, position - spread),
  });
  const relief = createVerticalGradient({ 0: '#2a0c0426', 50: '#a04c2600', 100: '#ffd8b430' });
  const outline = traceRoundedPolygon(corners, 0.45);
  return [fillPath(outline, reflection, 0.8), fillPath(outline, relief)];
}

function drawDimples(vessel, random) {
  return mapRange(DIMPLE_ROW_COUNT, (rowProgress, rowIndex) =>
    mapRange(DIMPLES_PER_ROW, (progress) => {
      const height =
        interpolateValue(56, vessel.rimHeight - 62, rowProgress) + random.nextOffset(6);
      const angle = interpolateValue(-1.55, 1.47, progress) + (rowIndex % 2) * 0.085;
      return drawDimple(vessel, random, height, angle + random.nextOffset(0.035));
    }),
  );
}

export function drawCopperBack({ vessel }) {
  const lining = createHorizontalGradient({
    0: '#3c160a',
    50: '#a2522a',
    80: '#f3b184',
    100: '#7a3416',
  });
  return [
    drawHandle(vessel, BRASS),
    fillPath(vessel.traceSection(vessel.rimHeight, vessel.rimRadius), lining),
  ];
}

export function drawCopperFront({ vessel }, random) {
  const { outline, rimHeight } = vessel;
  const reflection = createHorizontalGradient(REFLECTION_STOPS);
  const falloff = createVerticalGradient({
    65: setAlpha(GROOVE_COLOR, 0),
    100: setAlpha(GROOVE_COLOR, 0.45),
  });
  const wall = [
    fillPath(outline, reflection),
    drawDimples(vessel, random),
    applyBlur(7, fillPath(vessel.traceStreak(-0.54, 0.05, [40, rimHeight - 30]), WHITE, 0.5), 1),
    fillPath(outline, falloff),
    [rimHeight - 36, 28].map((height) => [
      strokePath(vessel.traceArc(height), GROOVE_COLOR, 4, 0.7),
      strokePath(vessel.traceArc(height - 4), '#ffd9bb', 2.5, 0.5),
    ]),
  ];
  return [
    applyClip(vessel.frontRegion, applyClip(outline, wall)),
    strokePath(vessel.traceArc(rimHeight - 6), GROOVE_COLOR, 9, 0.45),
    strokePath(vessel.traceArc(rimHeight), reflection, 12),
    strokePath(vessel.traceArc(rimHeight + 3), '#ffe6d0', 2.2, 0.85),
  ];
}
