// Moulded, cut and gilded patterns on the front wall of a glass.
import {
  clampValue,
  createHorizontalGradient,
  createVerticalGradient,
  fillPath,
  interpolateValue,
  mapRange,
  setAlpha,
  strokePath,
  traceRibbon,
  WHITE,
} from '../graphics/index.js';
import { GOLD } from './finishes.js';

/** Calls `drawColumn(offset, halfWidth, index)` for equal columns around the front wall. */
function mapColumns(columnCount, drawColumn) {
  const columnAngle = Math.PI / columnCount;
  return mapRange(columnCount, (_, index) => {
    const angle = (index + 0.5) * columnAngle - Math.PI / 2;
    return drawColumn(Math.sin(angle), (Math.cos(angle) * columnAngle) / 2, index);
  });
}

function drawRibs({ vessel, liquid }, ribCount) {
  const heightRange = [vessel.floorHeight, vessel.rimHeight - 56];
  return mapColumns(ribCount, (offset, halfWidth) => [
    fillPath(
      vessel.traceStreak(offset + halfWidth * 0.55, halfWidth * 0.45, heightRange, 0.2),
      liquid.dark,
      0.12,
    ),
    fillPath(
      vessel.traceStreak(offset + halfWidth * 0.85, halfWidth * 0.14, heightRange, 0.3),
      liquid.dark,
      0.16,
    ),
    fillPath(
      vessel.traceStreak(offset - halfWidth * 0.5, halfWidth * 0.42, heightRange, 0.2),
      WHITE,
      0.08,
    ),
    fillPath(
      vessel.traceStreak(offset - halfWidth * 0.7, halfWidth * 0.1, heightRange),
      WHITE,
      0.3,
    ),
  ]);
}

function drawPanels({ vessel, liquid }) {
  const heightRange = [14, vessel.rimHeight * 0.62];
  const facet = createHorizontalGradient({
    0: setAlpha(liquid.dark, 0.26),
    45: setAlpha(liquid.light, 0.02),
    100: setAlpha(WHITE, 0.24),
  });
  const edge = createVerticalGradient({ 0: setAlpha(WHITE, 0.6), 100: setAlpha(WHITE, 0.1) });
  return mapColumns(5, (offset, halfWidth) => {
    const panel = vessel.traceStreak(offset * 0.98, halfWidth * 0.95, heightRange, 0.16);
    return [fillPath(panel, facet), strokePath(panel, edge, 2)];
  });
}

function drawStarburst({ vessel, liquid }) {
  return mapColumns(15, (offset, halfWidth, index) => {
    const heightRange = [vessel.floorHeight - 20, vessel.floorHeight + (index % 2 ? 170 : 110)];
    return [
      fillPath(vessel.traceStreak(offset, halfWidth * 0.42, heightRange, 1), liquid.dark, 0.3),
      fillPath(
        vessel.traceStreak(offset + halfWidth * 0.2, halfWidth * 0.2, heightRange, 1),
        WHITE,
        0.55,
      ),
    ];
  });
}

function drawDiamondCuts({ vessel, liquid }) {
  return mapRange(13, (progress) =>
    [-1, 1].map((direction) => {
      const startAngle = interpolateValue(-2.1, 2.1, progress);
      const [center, left, right] = [0, -0.022, 0.022].map((spread) =>
        mapRange(12, (rise) => {
          const angle = startAngle + direction * rise * 0.7 + spread * Math.sin(rise * Math.PI);
          const offset = Math.sin(clampValue(angle, -Math.PI / 2, Math.PI / 2));
          return vessel.getWallPoint(vessel.floorHeight - 6 + rise * 160, offset);
        }),
      );
      return [
        fillPath(traceRibbon(left, center), liquid.dark, 0.35),
        fillPath(traceRibbon(center, right), WHITE, 0.5),
      ];
    }),
  );
}

function drawGilding({ vessel }) {
  const bandHeight = vessel.rimHeight - 104;
  return [
    strokePath(vessel.traceArc(vessel.rimHeight - 6), GOLD, 7),
    strokePath(vessel.traceArc(bandHeight + 10), GOLD, 2),
    strokePath(vessel.traceArc(bandHeight), GOLD, 6),
    fillPath(
      mapColumns(17, (offset, halfWidth, index) => {
        const length = index % 2 ? 22 : 48;
        return vessel.traceStreak(
          offset,
          (halfWidth * length) / 80,
          [bandHeight - length, bandHeight - 3],
          1.4,
        );
      }).join(''),
      GOLD,
    ),
  ];
}

const DECORATIONS = {
  plain: () => [],
  // Narrow ribs over a glass full of ice read as noise.
  reeded: (scene) => !['cubes', 'crushed'].includes(scene.recipe.look.ice) && drawRibs(scene, 15),
  fluted: (scene) => drawRibs(scene, 6),
  panelled: drawPanels,
  starburst: drawStarburst,
  diamond: drawDiamondCuts,
  gilded: drawGilding,
};

export function drawDecoration(scene, random) {
  return DECORATIONS[random.pickItem(scene.vessel.decorations)](scene);
}
