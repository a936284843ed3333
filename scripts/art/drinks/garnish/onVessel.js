// Placements on the rim or the saucer. The layers that they return are described in layouts.js.
import {
  addPoints,
  applyClip,
  applyDropShadow,
  applyMask,
  applyTransform,
  BLACK,
  clampValue,
  createSphereGradient,
  createVerticalGradient,
  drawGlow,
  fillCircle,
  fillPath,
  FULL_TURN,
  getPolarPoint,
  mapRange,
  traceCanvas,
  traceRectangle,
  WHITE,
} from '../graphics/index.js';
import { drawCrumb } from '../produce/spices.js';

const BRASS = ['#fff4c8', '#d6a444', '#6c4414'];
const SKEWER_SPACING = 64;

/** The first garnish takes the right of the rim, or the left where a handle is on the right. */
function getRimSide(vessel, slotIndex) {
  return (vessel.handle ? -1 : 1) * (slotIndex % 2 ? -1 : 1);
}

export function placeSliceOnRim({ vessel, liquid }, random, garnish, slotIndex) {
  const side = getRimSide(vessel, slotIndex);
  const position = [vessel.centerX + side * vessel.rimRadius, vessel.rimY - 24];
  const scale = [side * 0.88 * vessel.garnishScale, vessel.garnishScale];
  const drawing = applyTransform(
    { position, rotation: side * random.nextFloat(8, 18), scale },
    garnish.draw(random),
  );
  const dimmedByLiquid = [
    fillPath(traceCanvas(), WHITE),
    applyClip(vessel.frontRegion, [
      fillPath(vessel.outline, BLACK, 0.14),
      fillPath(liquid.outline, BLACK, 1 - liquid.visibility * 0.5),
    ]),
  ];
  return { rim: applyMask(dimmedByLiquid, drawing) };
}

export function placeOverRim({ vessel, backdrop }, random, garnish, slotIndex) {
  const side = getRimSide(vessel, slotIndex);
  const position = addPoints(vessel.getWallPoint(vessel.rimHeight, side * 0.93), [0, -4]);
  const drawing = applyTransform(
    { position, rotation: -side * 20, scale: vessel.garnishScale },
    garnish.draw(random),
  );
  return { front: applyDropShadow(backdrop.shadow, drawing, 0.5) };
}

export function placePiecesOnSkewer({ vessel, liquid }, random, garnish, slotIndex) {
  const halfLength = clampValue(vessel.rimRadius + 40, 130, 185);
  const pieces = mapRange(garnish.count, (progress) =>
    applyTransform(
      { position: [(progress - 0.5) * (garnish.count - 1) * SKEWER_SPACING, 0], rotation: -12 },
      garnish.draw(random),
    ),
  );
  const skewer = [
    fillPath(
      traceRectangle(-halfLength, -3, halfLength * 2, 6),
      createVerticalGradient({ 0: BRASS[0], 45: BRASS[1], 100: BRASS[2] }),
    ),
    fillCircle([-halfLength, 0], 11, createSphereGradient(BRASS)),
    pieces,
  ];
  // A skewer bridges a narrow rim. In a wide glass it rests on the left and dips into the drink.
  const isBridging = halfLength > vessel.rimRadius;
  const transform = isBridging
    ? { position: [vessel.centerX, vessel.rimY - 6], rotation: 3 + slotIndex * 12 }
    : {
        position: [vessel.centerX - vessel.rimRadius + 110, vessel.rimY + 2],
        rotation: 9 + slotIndex * 12,
      };
  return {
    top: [
      drawGlow(
        [transform.position[0] + 14, liquid.surfaceY + 12],
        [34 * garnish.count + 16, 14],
        liquid.dark,
        0.6,
      ),
      applyTransform(transform, skewer),
    ],
  };
}

export function placeRimCoating({ vessel }, random, { grain: [radius, flatness], colors }) {
  function drawGrains(angleRange, count) {
    return mapRange(count, () => {
      const angle = random.nextFloat(...angleRange);
      const height =
        vessel.rimHeight + 3 - random.nextFloat() ** 1.7 * (27 + 4 * Math.sin(angle * 9));
      const position = addPoints(
        vessel.getAxisPoint(height),
        getPolarPoint(angle, vessel.getOuterRadius(height) + 1, vessel.tilt),
      );
      return applyTransform(
        { position, rotation: random.nextOffset(90) },
        drawCrumb(random, radius, colors, flatness),
      );
    });
  }

  return {
    backRim: drawGrains([Math.PI, FULL_TURN], vessel.rimRadius * 3),
    frontRim: drawGrains([0, Math.PI], vessel.rimRadius * 5),
  };
}

function placeOnSaucer({ vessel, backdrop }, slotIndex, drawing) {
  const angle = slotIndex % 2 ? 0.85 : 2.25;
  const position = addPoints(
    vessel.getAxisPoint(6),
    getPolarPoint(angle, vessel.saucerRadius * 0.8, vessel.tilt * 0.85),
  );
  return {
    front: applyDropShadow(
      backdrop.shadow,
      applyTransform({ position, scale: [slotIndex % 2 ? -1 : 1, 1] }, drawing),
    ),
  };
}

export function placeStickOnSaucer(scene, random, garnish, slotIndex) {
  return placeOnSaucer(
    scene,
    slotIndex,
    applyTransform({ position: [-100, -38], rotation: 109 }, garnish.draw(random, 230)),
  );
}

export function placePiecesOnSaucer(scene, random, garnish, slotIndex) {
  const pieces = mapRange(garnish.count, (_, index) =>
    applyTransform(
      {
        position: [index * 66 - 20, index * 20 - 20],
        rotation: random.nextFloat(0, 24),
        scale: 1.15,
      },
      garnish.draw(random),
    ),
  );
  return placeOnSaucer(scene, slotIndex, pieces);
}
