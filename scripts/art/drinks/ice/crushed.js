import {
  addPoints,
  applyOpacity,
  applyTransform,
  drawGlow,
  fillEllipse,
  listDiscPoints,
  mapRange,
  WHITE,
} from '../graphics/index.js';
import { createCubeCorners, drawCube } from './cube.js';
import { getExposedTint, getSubmergedTint } from './tints.js';

const CHUNK_SPACING = 50;

function drawChunk(random, position, tint, bodyOpacity) {
  const corners = createCubeCorners(random, {
    size: random.nextFloat(26, 46),
    maxRoll: 1,
    irregularity: 0.3,
  });
  return applyTransform({ position }, drawCube(random, corners, tint, bodyOpacity));
}

function drawSubmergedChunks(scene, random, density) {
  const { vessel, liquid } = scene;
  return mapRange(liquid.depth / CHUNK_SPACING, (progress) => {
    const height = liquid.getHeightAt(0.1 + progress * 0.86);
    const halfSpan = vessel.getInnerRadius(height) - 24;
    const tint = getSubmergedTint(scene, height);
    // Ice floats, so the rows thin out towards the floor.
    return mapRange(
      ((2 * halfSpan) / CHUNK_SPACING) * (0.75 + progress * 0.7) * density,
      (across) => {
        const displacement = [
          (2 * across - 1) * halfSpan + random.nextOffset(20),
          random.nextOffset(22),
        ];
        return drawChunk(random, addPoints(vessel.getAxisPoint(height), displacement), tint, 0.5);
      },
    );
  });
}

function drawHeap(scene, random) {
  const { vessel, liquid, mound } = scene;
  return mapRange(4, (descent) => {
    const rise = 1 - descent;
    const halfSpan = (liquid.radius - 22) * Math.sqrt(1 - rise * 0.82);
    const tint = getExposedTint(scene, 0.03 + descent ** 3 * 0.8);
    return mapRange(halfSpan / 13, (across) => {
      const anchor = vessel.getWallPoint(
        liquid.level + rise * (mound.height - 8),
        2 * across - 1,
        () => halfSpan,
      );
      return drawChunk(
        random,
        addPoints(anchor, [random.nextOffset(8), random.nextOffset(11) - 6]),
        tint,
        0.6,
      );
    });
  });
}

function drawSparkles({ mound }, random) {
  return [
    drawGlow(mound.getPoint([-0.3, 0.7]), [mound.radius * 0.7, mound.height * 0.6], WHITE, 0.34),
    listDiscPoints(random, 22, 0.9).map((point) => {
      const center = addPoints(mound.getPoint(point), [0, 22]);
      return [drawGlow(center, [11, 9], WHITE, 0.7), fillEllipse(center, [3.2, 1.8], WHITE)];
    }),
  ];
}

export function drawCrushedIce(scene, random) {
  return {
    submerged: drawSubmergedChunks(scene, random, 1),
    near: applyOpacity(0.45 * scene.liquid.visibility, drawSubmergedChunks(scene, random, 0.5)),
    exposed: [drawHeap(scene, random), drawSparkles(scene, random)],
  };
}
