// Lays out and draws whole cubes: a full glass, a few afloat, or one large block.
import {
  addPoints,
  applyClip,
  applyTransform,
  applyWarp,
  createFixedGradient,
  fillPath,
  mapRange,
  setAlpha,
  traceCanvas,
  traceLens,
  WHITE,
} from '../graphics/index.js';
import { createCubeCorners, drawCube, drawCubeInterior, traceCube } from './cube.js';
import { getExposedTint, getSubmergedTint } from './tints.js';

const CUBE_SIZE = 108;
const ROW_SPACING = 102;
const MELT_WARP = { frequency: 0.018, strength: 9, blurRadius: 0.45 };

function listRowOffsets(halfSpan, rowIndex) {
  if (halfSpan < 25) return [0];
  const isWide = halfSpan > 95;
  if (rowIndex === 0) return isWide ? [-0.9, 0.9, 0.05] : [0.8, -0.82];
  const side = rowIndex % 2 ? 1 : -1;
  return isWide ? [side * 0.85, side * -0.35] : [side * -0.9, side * 0.65];
}

function listCubes({ recipe, vessel, liquid }, random) {
  if (recipe.look.ice === 'large') {
    const size = liquid.radius * 1.1;
    const corners = createCubeCorners(random, {
      size,
      maxRoll: 0.14,
      irregularity: 0.02,
      maxPitch: 0.3,
    });
    return [{ size, corners, height: liquid.level - size * 0.22, shift: 0, isExposed: true }];
  }
  const isFull = recipe.look.ice === 'cubes';
  const iceDepth = isFull ? liquid.depth + 40 : liquid.depth / 2;
  const rowCount = Math.max(1, Math.floor(iceDepth / ROW_SPACING));
  const rows = mapRange(rowCount, (_, rowIndex) => {
    const rowHeight = liquid.level - 14 - rowIndex * ROW_SPACING;
    const halfSpan = vessel.getInnerRadius(rowHeight - 25) - CUBE_SIZE * 0.66;
    const isExposed = rowIndex === 0;
    const pose = isExposed ? { maxRoll: 0.26, maxPitch: 0.42 } : { maxRoll: 0.65 };
    const offsets =
      isFull || isExposed ? listRowOffsets(halfSpan, rowIndex) : [random.nextOffset(0.4)];
    return offsets.map((offset) => {
      const size = CUBE_SIZE * random.nextFloat(0.9, 1.05);
      const height =
        rowHeight +
        (isExposed ? random.nextFloat(-8, 10) + (isFull ? 32 : 0) : random.nextOffset(24));
      return {
        size,
        corners: createCubeCorners(random, { size, ...pose }),
        height,
        shift: offset * halfSpan,
        isExposed,
      };
    });
  });
  return rows.reverse().flat();
}

function getCubePosition(vessel, { height, shift }) {
  return addPoints(vessel.getAxisPoint(height), [shift, 0]);
}

function drawExposedPart(scene, random, cube) {
  const { vessel, liquid } = scene;
  const position = getCubePosition(vessel, cube);
  const tint = getExposedTint(scene, 0.14);
  const halfWidth = cube.size * 0.66;
  const waterline = [position[0], liquid.surfaceY];
  const localWaterlineY = liquid.surfaceY - position[1];
  const refractedLiquid = createFixedGradient(
    { 0: setAlpha(liquid.top, 0), 100: setAlpha(liquid.top, 0.82 * (1 - liquid.transparency)) },
    [0, localWaterlineY - 45],
    [0, localWaterlineY + halfWidth * vessel.tilt],
  );
  const [left, right] = [-halfWidth, halfWidth].map((distance) =>
    addPoints(waterline, [distance, 0]),
  );
  const bulge = 2 * halfWidth * vessel.tilt;
  return [
    applyClip(
      [traceCanvas(0, liquid.surfaceY), traceLens(left, right, bulge)],
      applyTransform({ position }, [
        drawCube(random, cube.corners, tint, 0.55),
        drawCubeInterior(random, cube.size, tint),
        fillPath(traceCube(cube.corners), refractedLiquid),
      ]),
    ),
    fillPath(traceLens(left, right, bulge + 2, bulge - 3), WHITE, 0.55),
  ];
}

export function drawCubes(scene, random) {
  const cubes = listCubes(scene, random);
  const { isLayered } = scene.liquid;
  const submerged = cubes.map((cube) => {
    const tint = getSubmergedTint(scene, cube.height);
    return applyTransform({ position: getCubePosition(scene.vessel, cube) }, [
      drawCube(random, cube.corners, tint, isLayered ? 0.2 : 0.55),
      drawCubeInterior(random, cube.size, tint),
    ]);
  });
  return {
    submerged: applyWarp(MELT_WARP, submerged),
    exposed: applyWarp(
      MELT_WARP,
      cubes.filter((cube) => cube.isExposed).map((cube) => drawExposedPart(scene, random, cube)),
    ),
  };
}
