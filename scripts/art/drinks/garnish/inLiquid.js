// Placements inside the drink. The layers that they return are described in layouts.js.
import {
  addPoints,
  applyClip,
  applyOpacity,
  applyTransform,
  clampValue,
  listDiscPoints,
  mapRange,
  strokePath,
  toDegrees,
  traceCanvas,
  traceEllipse,
  WHITE,
} from '../graphics/index.js';

const REFRACTION_SHIFT = [10, 0];

/** Stands a long garnish on the floor, leaning towards `side` (-1 is left, 1 is right). */
function standInLiquid({ vessel, liquid, mound }, random, garnish, side, overhang) {
  const footHeight = vessel.floorHeight + 22;
  const foot = addPoints(vessel.getAxisPoint(footHeight), [
    -side * vessel.getInnerRadius(footHeight) * 0.4,
    0,
  ]);
  const run = vessel.centerX + side * vessel.rimRadius * 0.6 - foot[0];
  const rise = vessel.rimHeight - footHeight;
  const length = Math.hypot(run, rise) + overhang + mound.height * 0.35;
  const drawing = applyTransform(
    { position: foot, rotation: toDegrees(Math.atan2(run, rise)) },
    garnish.draw(random, length),
  );
  const entry = [foot[0] + (run * (liquid.level - footHeight)) / rise, liquid.surfaceY];
  return {
    submerged:
      liquid.clarity !== 'opaque' &&
      applyOpacity(0.5, applyTransform({ position: REFRACTION_SHIFT }, drawing)),
    rear: [
      strokePath(traceEllipse(entry, [30, 30 * vessel.tilt + 3]), WHITE, 1.8, 0.4),
      applyClip([traceCanvas(0, liquid.surfaceY), traceEllipse(entry, [22, 7])], drawing),
    ],
  };
}

export function standStraw(scene, random, garnish) {
  return standInLiquid(scene, random, garnish, -1, 145);
}

export function standStick(scene, random, garnish) {
  return standInLiquid(scene, random, garnish, 1, 112);
}

export function coilInLiquid({ vessel, liquid }, random, garnish) {
  const topHeight = vessel.rimHeight + random.nextFloat(20, 30);
  const drawing = applyTransform(
    { position: vessel.getAxisPoint(topHeight) },
    garnish.draw(topHeight - vessel.floorHeight - 30, liquid.radius - 22),
  );
  return {
    near: drawing,
    rear: applyClip([traceCanvas(0, liquid.surfaceY), liquid.surface], drawing),
  };
}

/** Returns the best of several random positions: the one farthest from `occupiedPoints`. */
function findFreePosition({ vessel, liquid }, random, { radius, zone }, occupiedPoints) {
  const candidates = mapRange(14, () => {
    const height = clampValue(
      liquid.getHeightAt(random.nextFloat(...zone)),
      vessel.floorHeight + radius * 0.7,
      liquid.level - radius,
    );
    const halfSpan = Math.max(0, vessel.getInnerRadius(height) - radius);
    const position = vessel.getWallPoint(height, random.nextOffset(0.95), () => halfSpan);
    const distances = occupiedPoints.map((point) =>
      Math.hypot(point[0] - position[0], point[1] - position[1]),
    );
    return { position, clearance: Math.min(radius * 2.6, ...distances) };
  });
  return candidates.sort((first, second) => second.clearance - first.clearance)[0].position;
}

/** Spreads all `inclusions` together, so that different ingredients avoid one another. */
export function spreadInclusions(scene, random, inclusions) {
  const { vessel, mound } = scene;
  const occupiedPoints = [];
  const drawItem = (inclusion) =>
    applyTransform({ rotation: random.nextOffset(inclusion.maxRotation) }, inclusion.draw(random));

  const near = inclusions
    .toSorted((first, second) => second.radius - first.radius)
    .map((inclusion) =>
      mapRange(inclusion.count, () => {
        const position = findFreePosition(scene, random, inclusion, occupiedPoints);
        occupiedPoints.push(position);
        return applyTransform(
          { position, scale: random.nextFloat(0.88, 1.05) },
          drawItem(inclusion),
        );
      }),
    );

  const afloat = inclusions
    .filter(({ zone }) => zone[1] > 0.9 || vessel.material !== 'glass')
    .flatMap((inclusion) => mapRange(Math.min(inclusion.count * 0.6, 14), () => inclusion));
  const top = listDiscPoints(random, afloat.length, 0.74).map((point, index) =>
    // The stride of 7 interleaves the ingredients across the surface.
    applyTransform(
      { position: mound.getPoint(point), scale: [0.85, 0.62] },
      drawItem(afloat[(index * 7) % afloat.length]),
    ),
  );
  return { near, top };
}
