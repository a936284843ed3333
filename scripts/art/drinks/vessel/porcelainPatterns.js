// Patterns are laid out on the unrolled wall: x is the distance from the front, y the height.
import {
  addPoints,
  clampValue,
  darkenColor,
  fillCircle,
  fillPath,
  FULL_TURN,
  getPolarPoint,
  interpolatePoint,
  interpolateValue,
  mapAngles,
  mapRange,
  strokePath,
  traceLine,
  traceRibbon,
} from '../graphics/index.js';
import { GOLD } from './finishes.js';

const GLAZES = [
  { primary: '#1d4796', secondary: '#2a9aa4', accent: '#c93a28' },
  { primary: '#1b3f8f', secondary: '#6f97d6', accent: '#2f5fb8' },
  { primary: '#0f6f73', secondary: '#62b3a2', accent: '#e08a2c' },
  { primary: '#8e1c30', secondary: '#4f8f5c', accent: '#d9566a' },
];

function createPainter(vessel) {
  function wrapPoint([distance, height]) {
    const angle = clampValue(distance / vessel.rimRadius, -Math.PI / 2, Math.PI / 2);
    return vessel.getWallPoint(height, Math.sin(angle));
  }

  function drawLine(points, color, width) {
    return strokePath(traceLine(points.map(wrapPoint)), color, width);
  }

  function drawPetal(root, reach, { width, color, bend = 0 }) {
    const normalAngle = Math.atan2(reach[1], reach[0]) - Math.PI / 2;
    const edges = [-1, 1].map((side) =>
      mapRange(14, (progress) => {
        const spread = side * width * Math.sin(Math.PI * progress ** 0.65) * (1 - progress * 0.3);
        const spine = interpolatePoint(root, addPoints(root, reach), progress);
        const distance = spread + bend * Math.sin(Math.PI * progress);
        return wrapPoint(addPoints(spine, getPolarPoint(normalAngle, distance)));
      }),
    );
    const outline = traceRibbon(...edges);
    return [fillPath(outline, color, 0.95), strokePath(outline, darkenColor(color, 0.4), 1.1, 0.8)];
  }

  function drawRosette(center, radius, color) {
    return [
      mapAngles(8, (angle) =>
        drawPetal(addPoints(center, getPolarPoint(angle, radius)), getPolarPoint(angle, -radius), {
          width: radius * 0.3,
          color,
        }),
      ),
      fillCircle(wrapPoint(center), radius * 0.19, '#e9b03c'),
    ];
  }

  function repeatMotif(spacing, drawMotif) {
    const sideCount = Math.floor((vessel.rimRadius * 1.55) / spacing);
    return mapRange(2 * sideCount + 1, (_, index) =>
      drawMotif((index - sideCount) * spacing, index),
    );
  }

  return { drawLine, drawPetal, drawRosette, repeatMotif, bottom: 82, top: vessel.rimHeight - 68 };
}

function drawTulips(vessel, { primary, secondary, accent }) {
  const { drawLine, drawPetal, drawRosette, repeatMotif, bottom, top } = createPainter(vessel);
  const flowerHeight = top - 92;
  return repeatMotif(150, (distance) => [
    drawLine(
      mapRange(12, (progress) => [
        distance + Math.sin(progress * FULL_TURN) * 6,
        interpolateValue(bottom, flowerHeight, progress),
      ]),
      primary,
      3,
    ),
    drawPetal([distance, bottom + 6], [-52, 96], { width: 12, color: primary, bend: -12 }),
    drawPetal([distance, bottom + 14], [50, 84], { width: 11, color: secondary, bend: 12 }),
    drawPetal([distance, flowerHeight], [0, 90], { width: 17, color: darkenColor(accent, 0.15) }),
    [-1, 1].map((side) =>
      drawPetal([distance + side * 3, flowerHeight], [side * 28, 82], {
        width: 15,
        color: accent,
        bend: -side * 5,
      }),
    ),
    drawRosette([distance + 75, top - 50], 24, primary),
  ]);
}

function drawVine(vessel, { primary, secondary, accent }) {
  const { drawLine, drawPetal, drawRosette, repeatMotif, bottom, top } = createPainter(vessel);
  const middle = (bottom + top) / 2;
  return repeatMotif(108, (distance, index) => {
    const side = index % 2 ? 1 : -1;
    const stem = mapRange(14, (progress) => [
      distance + (progress - 0.5) * 108,
      middle + side * 44 * Math.sin(progress * Math.PI),
    ]);
    return [
      drawLine(stem, primary, 3),
      [-40, 0, 40].map((lean) =>
        drawPetal([distance, middle + side * 44], [lean, side * (48 - Math.abs(lean) * 0.4)], {
          width: 9,
          color: secondary,
        }),
      ),
      drawRosette([distance, middle - side * 26], 38, side > 0 ? accent : primary),
    ];
  });
}

function drawLattice(vessel, { primary, secondary, accent }) {
  const { drawLine, drawPetal, drawRosette, repeatMotif, bottom, top } = createPainter(vessel);
  return repeatMotif(104, (distance) => [
    [-1, 1].map((side) =>
      drawLine(
        mapRange(24, (progress) => [
          distance + side * 52 * Math.sin(progress * Math.PI) ** 2,
          interpolateValue(bottom - 4, top + 10, progress),
        ]),
        primary,
        4.5,
      ),
    ),
    drawRosette([distance, (bottom + top) / 2 + 3], 30, accent),
    drawPetal([distance + 52, top + 6], [0, -52], { width: 15, color: secondary }),
    drawPetal([distance + 52, bottom], [0, 52], { width: 15, color: secondary }),
  ]);
}

function drawSolidGlaze(vessel, { primary }) {
  const { drawLine, drawPetal, drawRosette, repeatMotif, bottom, top } = createPainter(vessel);
  const gilt = '#eccb78';
  return [
    fillPath(vessel.traceBody(bottom - 14, vessel.rimHeight), primary),
    strokePath(vessel.traceArc(top + 8), GOLD, 4),
    repeatMotif(96, (distance) => [
      drawLine(
        mapRange(16, (progress) =>
          addPoints([distance, top + 6], getPolarPoint(-progress * Math.PI, 48, 1.3)),
        ),
        gilt,
        3,
      ),
      drawRosette([distance, top - 22], 19, gilt),
      drawPetal([distance + 48, top - 118], [0, 74], { width: 12, color: gilt }),
      drawRosette([distance, bottom + 34], 11, '#fbf6ec'),
    ]),
  ];
}

/** Returns the glaze colours and the wall pattern, which a cup shares with its saucer. */
export function pickPorcelainStyle(random) {
  return {
    glaze: random.pickItem(GLAZES),
    drawPattern: random.pickItem([drawTulips, drawVine, drawLattice, drawSolidGlaze]),
  };
}
