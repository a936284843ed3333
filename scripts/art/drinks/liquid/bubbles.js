import {
  addPoints,
  createRadialGradient,
  fillCircle,
  getPolarPoint,
  mapRange,
  WHITE,
} from '../graphics/index.js';

const BUBBLE_PAINT = createRadialGradient({ 0: '#ffffff0d', 62: '#ffffff26', 100: '#ffffffe0' });

function drawBubble(center, radius, opacity = 1) {
  return [
    fillCircle(center, radius, BUBBLE_PAINT, opacity),
    fillCircle(addPoints(center, [-radius * 0.3, -radius * 0.35]), radius * 0.28, WHITE, opacity),
  ];
}

export function drawRisingBubbles({ vessel, liquid }, random) {
  const getPoint = (ratio, offset) =>
    vessel.getWallPoint(liquid.getHeightAt(ratio), offset, vessel.getInnerRadius);
  const clinging = mapRange(190 * liquid.visibility, () =>
    drawBubble(
      getPoint(random.nextFloat(), random.nextOffset(0.97)),
      1.5 + random.nextFloat() ** 4 * 5,
      random.nextFloat(0.5, 1),
    ),
  );
  const trails = mapRange(9 * liquid.visibility, () => {
    const offset = random.nextOffset(0.7);
    const startRatio = random.nextFloat(0.03, 0.5);
    return mapRange(13, (progress) =>
      drawBubble(
        getPoint(startRatio + progress ** 1.4 * 0.5, offset + random.nextOffset(0.02)),
        1.3 + progress * 2.8,
        0.85,
      ),
    );
  });
  return [clinging, trails];
}

export function drawSurfaceFizz({ vessel, liquid }, random) {
  const ring = mapRange(liquid.radius * 0.7, () => {
    const displacement = getPolarPoint(
      random.nextAngle(),
      liquid.radius * random.nextFloat(0.84, 0.98),
      vessel.tilt,
    );
    return drawBubble(
      addPoints(vessel.getAxisPoint(liquid.level + 1), displacement),
      random.nextFloat(1.5, 4.6),
    );
  });
  const spray = mapRange(26, () => {
    const center = addPoints(vessel.getAxisPoint(liquid.level), [
      random.nextOffset(liquid.radius * 0.7),
      -random.nextFloat(20, 160),
    ]);
    return fillCircle(center, random.nextFloat(1, 2), WHITE, random.nextFloat(0.3, 0.8));
  });
  return [ring, spray];
}
