import {
  applyBlur,
  applyClip,
  applyTransform,
  createHorizontalGradient,
  createVerticalGradient,
  darkenColor,
  drawGlow,
  fillCircle,
  fillEllipse,
  fillPath,
  getPolarPoint,
  mapAngles,
  ORIGIN,
  strokePath,
  toDegrees,
  traceEllipse,
  traceLens,
  traceRoundedPolygon,
  WHITE,
} from '../graphics/index.js';
import { GOLD } from './finishes.js';

// The red and gold saucer of a Turkish tea house.
function drawTeaHousePattern(radius, color) {
  const panel = traceRoundedPolygon(
    [
      getPolarPoint(-0.18, radius * 0.57),
      ...[-0.22, 0, 0.22].map((angle) => getPolarPoint(angle, radius * 0.95)),
      getPolarPoint(0.18, radius * 0.57),
    ],
    0.3,
  );
  const enamel = createHorizontalGradient({ 0: darkenColor(color, 0.3), 100: color });
  const sprig = [-19, 0, 19].map((lean) =>
    fillPath(traceLens([radius * 0.64, 0], [radius * 0.92 - Math.abs(lean), lean], 8), '#c9993c'),
  );
  return mapAngles(16, (angle, index) =>
    applyTransform({ rotation: toDegrees(angle) }, index % 2 ? fillPath(panel, enamel) : sprig),
  );
}

function drawLeafBorder(radius, { primary, secondary, accent }) {
  const motif = [
    fillPath(traceLens([radius * 0.7, 0], [radius * 0.89, 0], 17), primary),
    [-1, 1].map((side) =>
      fillPath(traceLens([radius * 0.72, side * 3], [radius * 0.84, side * 30], 8), secondary),
    ),
    fillCircle([radius * 0.86, radius * 0.125], 5, accent),
  ];
  return [
    strokePath(traceEllipse(ORIGIN, [radius * 0.95, radius * 0.95]), primary, 12),
    mapAngles(22, (angle) => applyTransform({ rotation: toDegrees(angle) }, motif)),
  ];
}

export function drawSaucer({ vessel, backdrop, liquid, porcelainStyle }, random) {
  const { saucerRadius: radius, tilt } = vessel;
  const getRadii = (ratio) => [radius * ratio, radius * ratio * tilt];
  const isUnderGlass = vessel.material === 'glass';
  const pattern = isUnderGlass
    ? drawTeaHousePattern(radius, random.pickItem(['#14857f', '#cc2429', '#2455a8', '#cc2429']))
    : drawLeafBorder(radius, porcelainStyle.glaze);
  const vesselShadow = isUnderGlass
    ? [drawGlow([145, 4], [130, 42], liquid.base, 0.85), drawGlow([140, 8], [60, 15], liquid.light)]
    : drawGlow([40, 16], [240, 80], backdrop.shadow, 0.65);
  return applyTransform({ position: vessel.getAxisPoint(6) }, [
    applyBlur(
      12,
      [
        fillEllipse([34, 42], getRadii(0.98), backdrop.shadow, 0.45),
        fillEllipse([4, 44], getRadii(0.78), backdrop.shadow, 0.6),
      ],
      0.25,
    ),
    fillEllipse(
      [0, 20],
      getRadii(0.94),
      createHorizontalGradient({ 0: '#d9d0c4', 100: '#8c8078' }),
    ),
    fillEllipse([0, 7], getRadii(1), createHorizontalGradient({ 0: '#f4ede2', 100: '#b5aaa0' })),
    fillEllipse(
      ORIGIN,
      getRadii(1),
      createHorizontalGradient({ 0: '#e4dcd2', 40: '#fffcf5', 100: '#f6efe4' }),
    ),
    applyTransform({ scale: [1, tilt] }, pattern),
    strokePath(traceEllipse(ORIGIN, getRadii(0.994)), GOLD, 4),
    fillEllipse([0, 6], getRadii(0.54), createVerticalGradient({ 0: '#ddd3c6', 100: '#f3ebdf' })),
    strokePath(traceEllipse([0, 6], getRadii(0.54)), WHITE, 2, 0.7),
    applyClip(traceEllipse(ORIGIN, getRadii(1)), [
      drawGlow([150, -8], [250, 80], backdrop.shadow, isUnderGlass ? 0.3 : 0.6),
      vesselShadow,
    ]),
  ]);
}
