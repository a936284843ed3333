// Placements inside the drink. The layers that they return are described in layouts.js.
import {
  addPoints,
  applyClip,
  applyOpacity,
  applyTransform,
  clampValue,
  drawGlow,
  getDistance,
  getPolarPoint,
  listDiscPoints,
  mapRange,
  strokePath,
  toDegrees,
  traceCanvas,
  traceEllipse,
  WHITE,
} from '../graphics/index.js';

const REFRACTION_SHIFT = [10, 0];
const SUBMERGED_OPACITY = { clear: 0.62, cloudy: 0.24, opaque: 0 };
const VEIL_OPACITY = { clear: 0.12, cloudy: 0.4, opaque: 0.95 };

/** Stands a long garnish on the floor, leaning towards `side` (-1 is left, 1 is right). */
function placeInLiquid({ vessel, liquid, mound }, random, garnish, side, overhang) {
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
    submerged: applyOpacity(
      SUBMERGED_OPACITY[liquid.clarity],
      applyTransform({ position: REFRACTION_SHIFT }, drawing),
    ),
    rear: [
      strokePath(traceEllipse(entry, [30, 30 * vessel.tilt + 3]), WHITE, 1.8, 0.4),
      applyClip([traceCanvas(0, liquid.surfaceY), traceEllipse(entry, [22, 7])], drawing),
    ],
  };
}

export function placeStraw(scene, random, garnish) {
  return placeInLiquid(scene, random, garnish, -1, 145);
}

export function placeStickInLiquid(scene, random, garnish) {
  const hasKind = (...kinds) => scene.garnishes.some(({ kind }) => kinds.includes(kind));
  const isRightTaken = hasKind('slice', 'twist') && !scene.vessel.handle;
  if (!isRightTaken) return placeInLiquid(scene, random, garnish, 1, 125);
  return placeInLiquid(scene, random, garnish, hasKind('straw') ? -0.2 : -1, 135);
}

export function placeSpiralInLiquid({ vessel, liquid }, random, garnish) {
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
    const distances = occupiedPoints.map((point) => getDistance(point, position));
    return { position, clearance: Math.min(radius * 2.6, ...distances) };
  });
  return candidates.sort((first, second) => second.clearance - first.clearance)[0].position;
}

/** Spreads all `inclusions` together, so that different ingredients avoid one another. */
export function placeInclusions(scene, random, inclusions) {
  const { vessel, liquid, mound } = scene;
  const occupiedPoints = [];
  const drawItem = (inclusion) =>
    applyTransform({ rotation: random.nextOffset(inclusion.maxRotation) }, inclusion.draw(random));

  const near = inclusions
    .toSorted((first, second) => second.radius - first.radius)
    .map((inclusion) =>
      mapRange(inclusion.count, () => {
        const position = findFreePosition(scene, random, inclusion, occupiedPoints);
        occupiedPoints.push(position);
        const veilCenter = addPoints(position, getPolarPoint(random.nextAngle(), inclusion.radius));
        const veilRadius = inclusion.radius * 1.7;
        return [
          applyTransform({ position, scale: random.nextFloat(0.88, 1.05) }, drawItem(inclusion)),
          // An item looks stuck on the glass unless one side of it recedes into the liquid.
          drawGlow(
            veilCenter,
            [veilRadius, veilRadius],
            liquid.getColorAt(vessel.baseY - veilCenter[1]),
            VEIL_OPACITY[liquid.clarity],
          ),
        ];
      }),
    );

  const afloat = inclusions
    .filter(({ zone }) => zone[1] > 0.9 || vessel.material !== 'glass')
    .flatMap((inclusion) =>
      mapRange(Math.min(inclusion.count * 0.6, 14), () => drawItem(inclusion)),
    );
  const top = listDiscPoints(random, afloat.length, 0.74).map((point, index) =>
    applyTransform({ position: mound.getPoint(point), scale: [0.85, 0.62] }, afloat[index]),
  );
  return { near: applyOpacity(0.88, near), top };
}
