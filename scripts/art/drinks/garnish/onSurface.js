// Placements on top of the drink. The layers that they return are described in layouts.js.
import {
  addPoints,
  applyClip,
  applyDropShadow,
  applyTransform,
  darkenColor,
  drawGlow,
  fillCircle,
  getPolarPoint,
  listDiscPoints,
  mapRange,
  traceCanvas,
} from '../graphics/index.js';
import { drawScoop, drawWhippedCream } from '../produce/cream.js';

// The app crops the top of a picture in its landscape frame.
const TOP_MARGIN = 48;
const SLICE_HALF_WIDTH = 90;
export const SPRIG_HEIGHT = 215;

function getShadowColor({ liquid }) {
  return darkenColor(liquid.top, 0.55);
}

export function placeUprightSprig({ vessel, liquid, mound, garnishes }, random, garnish) {
  const scale = Math.min(vessel.garnishScale, 1.05);
  const sharesRim = garnishes.some(({ kind }) => kind === 'slice' || kind === 'twist');
  // A sprig with no ice to hold it up sits lower and leans on the rim.
  const isSupported = mound.height > 0;
  const restingY = Math.min(liquid.surfaceY - mound.height, vessel.rimY + (isSupported ? -22 : 24));
  const position = [
    vessel.centerX - (sharesRim ? 0.2 : 0) * liquid.radius,
    Math.max(restingY, TOP_MARGIN + SPRIG_HEIGHT * scale),
  ];
  const rotation = (sharesRim ? -1 : 1) * (isSupported ? random.nextFloat(5, 14) : 22);
  const drawing = applyTransform({ position, rotation, scale }, garnish.draw(random));
  return { foliage: applyClip(traceCanvas(0, liquid.surfaceY + 8), drawing) };
}

export function placeFlatSprig(scene, random, garnish) {
  const position = scene.mound.getPoint([0.08, 0.1]);
  const drawing = applyTransform({ rotation: 58, scale: 0.92 }, garnish.draw(random));
  return {
    front: applyDropShadow(
      getShadowColor(scene),
      applyTransform({ position, scale: [1, 0.82] }, drawing),
    ),
  };
}

export function arrangeLeaves(scene, random, garnish) {
  const rotations = [62, -58, 4].slice(0, garnish.count).reverse();
  const leaves = rotations.map((rotation) =>
    applyTransform({ rotation }, applyTransform({ position: [0, -52] }, garnish.draw(random))),
  );
  const position = scene.mound.getPoint([garnish.count === 1 ? -0.25 : 0, 0.3]);
  const scale = [1.35, 1.1].map((factor) => factor * scene.vessel.garnishScale);
  return {
    top: applyDropShadow(getShadowColor(scene), applyTransform({ position, scale }, leaves)),
  };
}

export function placeSliceInsideRim({ vessel, liquid, mound }, random, garnish, slotIndex) {
  const side = slotIndex % 2 ? -1 : 1;
  const position = [
    vessel.centerX + side * (vessel.rimRadius - SLICE_HALF_WIDTH),
    Math.min(liquid.surfaceY - 30 - mound.height, vessel.rimY - 14),
  ];
  const drawing = applyTransform(
    { position, rotation: side * 18, scale: [0.9, 1] },
    garnish.draw(random),
  );
  return { rear: applyClip(traceCanvas(0, liquid.surfaceY + 4), drawing), submerged: drawing };
}

export function placeSliceOnSurface(scene, random, garnish) {
  const drawing = applyTransform({ rotation: 70 }, garnish.draw(random));
  const transform = {
    position: scene.mound.getPoint([0.16, 0]),
    scale: [1.15, scene.vessel.tilt * 1.35],
  };
  return { top: applyDropShadow(getShadowColor(scene), applyTransform(transform, drawing)) };
}

export function placeFlatItemsOnSurface(scene, random, garnish) {
  const items = listDiscPoints(random, garnish.count, 0.26).map(([across, depth]) =>
    applyTransform(
      { position: scene.mound.getPoint([across, depth * 1.6]), scale: [1.15, 0.75] },
      applyTransform({ rotation: random.nextOffset(50) }, garnish.draw(random)),
    ),
  );
  return { top: applyDropShadow(getShadowColor(scene), items) };
}

export function placePiecesOnSurface(scene, random, garnish, slotIndex) {
  const { mound, vessel } = scene;
  const pieces = mapRange(garnish.count, (progress, index) => {
    const across = ((progress - 0.5) * (garnish.count - 1) * 60 - slotIndex * 70) / mound.radius;
    const seat = mound.getPoint([across, index % 2 ? 0.35 : 0.1]);
    return [
      drawGlow(addPoints(seat, [8, 10]), [42, 14], getShadowColor(scene), 0.45),
      applyTransform(
        {
          position: addPoints(seat, [0, -20]),
          rotation: random.nextFloat(-28, 8),
          scale: vessel.garnishScale,
        },
        garnish.draw(random),
      ),
    ];
  });
  return { top: pieces };
}

export function placeSprinkles(scene, random, garnish) {
  const items = listDiscPoints(random, garnish.count, Math.min(0.64, 115 / scene.mound.radius)).map(
    (point) => {
      const position = scene.mound.getPoint(
        addPoints(point, getPolarPoint(random.nextAngle(), 0.06)),
      );
      return applyTransform(
        { position, scale: [1.12, 0.88] },
        applyTransform({ rotation: random.nextOffset(180) }, garnish.draw(random)),
      );
    },
  );
  return { top: applyDropShadow(getShadowColor(scene), items, 0.4) };
}

export function placePowder({ vessel, mound }, random, { color }) {
  const startAngle = random.nextAngle();
  const spiralAngle = random.pickItem([5, 9.5, 11]);
  const trail = mapRange(44, (progress) => {
    const center = getPolarPoint(startAngle + progress * spiralAngle, 0.05 + progress * 0.55);
    const grains = mapRange(34, () => {
      const scatter = getPolarPoint(
        random.nextAngle(),
        -0.055 * Math.log(random.nextFloat(0.02, 1)),
      );
      return fillCircle(
        mound.getPoint(addPoints(center, scatter)),
        random.nextFloat(0.6, 1.6),
        color,
        random.nextFloat(0.45, 0.95),
      );
    });
    const haze = [1, vessel.tilt * 1.2].map((ratio) => ratio * mound.radius * 0.15);
    return [
      mound.height === 0 && drawGlow(mound.getPoint(center), haze, color, 0.5 - progress * 0.25),
      grains,
    ];
  });
  return { dust: trail };
}

export function placeCream({ vessel, liquid, mound }) {
  return {
    mound: applyTransform(
      { position: vessel.getAxisPoint(liquid.level) },
      drawWhippedCream(mound.radius, mound.height),
    ),
  };
}

export function placeScoop({ vessel, liquid, mound }, random, { colors }) {
  return {
    mound: applyTransform({ position: vessel.getAxisPoint(liquid.level + 4) }, [
      drawGlow([10, 14], [mound.radius * 1.3, mound.radius * 0.4], liquid.dark, 0.6),
      drawScoop(random, mound.radius, colors),
    ]),
  };
}
