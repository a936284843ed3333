import {
  addPoints,
  createDiagonalGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  mapRange,
  setAlpha,
  WHITE,
} from '../graphics/index.js';

function drawDroplet(center, [radiusX, radiusY], shadeColor) {
  const refraction = createDiagonalGradient({
    0: setAlpha(shadeColor, 0.45),
    50: '#ffffff14',
    100: '#ffffffc0',
  });
  return [
    fillEllipse(
      addPoints(center, [radiusX * 0.15, radiusY * 0.28]),
      [radiusX, radiusY],
      shadeColor,
      0.2,
    ),
    fillEllipse(center, [radiusX, radiusY], refraction),
    fillCircle(addPoints(center, [-radiusX * 0.3, -radiusY * 0.42]), radiusX * 0.27, WHITE, 0.95),
  ];
}

export function drawCondensation({ recipe, vessel, liquid }, random) {
  const isIced = recipe.look.ice !== 'none';
  const density = (liquid.depth / 450) * (isIced ? 1 : 0.35);
  const shadeColor = vessel.material === 'copper' ? '#3a1408' : liquid.dark;
  const pickWallPoint = (angle) =>
    vessel.getWallPoint(liquid.getHeightAt(random.nextFloat(0.08, 0.94)), Math.sin(angle));

  const mist = mapRange(420 * density, () =>
    fillCircle(
      pickWallPoint(random.nextOffset(1.4)),
      random.nextFloat(0.5, 1.3),
      WHITE,
      random.nextFloat(0.08, 0.34),
    ),
  );
  const droplets = mapRange(80 * density, () => {
    const angle = random.nextOffset(1.3);
    const radius = 1.9 + random.nextFloat() ** 4 * 6;
    const radii = [radius * (0.45 + 0.55 * Math.cos(angle)), radius * random.nextFloat(1, 1.3)];
    return drawDroplet(pickWallPoint(angle), radii, shadeColor);
  });
  const trickles = [-0.32, 0.55].map((nominalOffset) => {
    const offset = nominalOffset + random.nextOffset(0.1);
    const endRatio = random.nextFloat(0.15, 0.5);
    const heightRange = [endRatio, endRatio + 0.35].map(liquid.getHeightAt);
    return [
      fillPath(vessel.traceStreak(offset, 0.022, heightRange), WHITE, 0.13),
      fillPath(vessel.traceStreak(offset - 0.02, 0.005, heightRange), WHITE, 0.4),
      drawDroplet(vessel.getWallPoint(heightRange[0], offset), [7, 11], shadeColor),
    ];
  });
  return [mist, droplets, isIced && trickles];
}
