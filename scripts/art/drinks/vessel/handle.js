import {
  addPoints,
  applyBlur,
  applyMask,
  applyTransform,
  createDiagonalGradient,
  setAlpha,
  strokePath,
  traceCurve,
  WHITE,
} from '../graphics/index.js';

function traceHandle(vessel) {
  const { topHeight, bottomHeight, reach } = vessel.handle;
  const start = addPoints(vessel.getWallPoint(topHeight, 1), [-6, 0]);
  const end = addPoints(vessel.getWallPoint(bottomHeight, 1), [-6, 0]);
  const outerX = start[0] + reach;
  return traceCurve(start, [outerX, start[1] - 85], [outerX, end[1] - 35], end);
}

export function drawHandle(vessel, [light, base, dark]) {
  const path = traceHandle(vessel);
  const { thickness } = vessel.handle;
  const highlight = createDiagonalGradient({
    0: setAlpha(light, 0.3),
    35: light,
    100: setAlpha(light, 0.3),
  });
  return applyMask(strokePath(path, WHITE, thickness), [
    strokePath(path, dark, thickness + 2),
    applyBlur(
      3.5,
      applyTransform({ position: [-2, -3] }, strokePath(path, base, thickness * 0.68)),
      0.3,
    ),
    applyTransform({ position: [-2, -thickness * 0.2] }, strokePath(path, highlight, 5, 0.9)),
    applyTransform(
      { position: [thickness * 0.24, thickness * 0.3] },
      strokePath(path, light, 2.5, 0.45),
    ),
  ]);
}
