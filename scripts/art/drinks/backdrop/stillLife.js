// The ingredient that defines a drink lies on the table beside it, which tells similar drinks apart.
import { GARNISHES } from '../garnish/garnishes.js';
import { applyTransform, BLACK, drawGlow, listDiscPoints } from '../graphics/index.js';
import { drawGlossyFruit } from '../produce/berries.js';
import { CITRUS, drawCitrusPair } from '../produce/citrus.js';
import {
  drawCrescent,
  drawFruitStalk,
  drawPomegranateCalyx,
  drawWholeFruit,
  FRUITS,
} from '../produce/cutFruit.js';
import { drawKernel } from '../produce/spices.js';

/** Returns a drawing function for `count` items of about `radius` that lie on the line y = 0. */
function defineHeap(count, radius, drawItem) {
  return (random) =>
    listDiscPoints(random, count, radius * Math.sqrt(count) * 1.15).map(([across, depth]) =>
      applyTransform({ position: [across, depth * 0.42] }, [
        drawGlow([radius * 0.35, -2], [radius * 1.4, radius * 0.42], BLACK, 0.4),
        applyTransform(
          { position: [0, -radius * 0.72], rotation: random.nextOffset(32) },
          drawItem(random),
        ),
      ]),
    );
}

function defineSingle(drawItem, transform = {}) {
  return (random) => [
    drawGlow([26, -8], [128, 28], BLACK, 0.42),
    applyTransform(transform, drawItem(random)),
  ];
}

const defineGarnishHeap = (key, count, radius) => defineHeap(count, radius, GARNISHES[key].draw);
const defineGlossyHeap = (count, radii, colors) =>
  defineHeap(count, radii[0], () => drawGlossyFruit(radii, colors));
const defineOrchardFruit = (fruit) => defineSingle(() => drawWholeFruit(fruit, drawFruitStalk()));
const defineCitrus = (citrus) => defineSingle((random) => drawCitrusPair(random, citrus));
const defineCrescent = (fruit) =>
  defineSingle(() => drawCrescent(fruit), { position: [0, -52], rotation: 94, scale: 1.2 });

// In order of precedence. `pattern` is matched against the ids of the required lines.
const PROPS = [
  {
    pattern: /^pomegranate(-juice)?$/,
    draw: defineSingle(() => drawWholeFruit(FRUITS.pomegranate, drawPomegranateCalyx())),
  },
  { pattern: /^strawberry$/, draw: defineGarnishHeap('strawberry', 2, 48) },
  { pattern: /^sour-cherry/, draw: defineGarnishHeap('sour-cherry', 3, 37) },
  {
    pattern: /^(cornelian-cherry|rosehip)$/,
    draw: defineGlossyHeap(6, [27, 19], ['#ff5a4c', '#c8142a', '#660616']),
  },
  { pattern: /^black-mulberry$/, draw: defineGarnishHeap('black-mulberry', 3, 40) },
  { pattern: /^blackberry$/, draw: defineGarnishHeap('blackberry', 3, 38) },
  { pattern: /^raspberry$/, draw: defineGarnishHeap('raspberry', 3, 38) },
  { pattern: /^watermelon$/, draw: defineCrescent(FRUITS.watermelon) },
  { pattern: /^melon$/, draw: defineCrescent(FRUITS.melon) },
  { pattern: /^papaya$/, draw: defineCrescent(FRUITS.papaya) },
  {
    pattern: /^passion-fruit$/,
    draw: defineSingle(GARNISHES['passion-fruit'].draw, { position: [0, -74], scale: 1.1 }),
  },
  { pattern: /^mango/, draw: defineOrchardFruit(FRUITS.mango) },
  { pattern: /^peach/, draw: defineOrchardFruit(FRUITS.peach) },
  { pattern: /^pear$/, draw: defineOrchardFruit(FRUITS.pear) },
  { pattern: /^quince$/, draw: defineOrchardFruit(FRUITS.quince) },
  { pattern: /^plum$/, draw: defineGlossyHeap(2, [46, 43], FRUITS.plum.skin) },
  { pattern: /^dried-apricot$/, draw: defineGarnishHeap('dried-apricot', 3, 40) },
  { pattern: /^date/, draw: defineGarnishHeap('date', 3, 36) },
  {
    pattern: /^(red-grape-juice|grape-molasses)$/,
    draw: defineGlossyHeap(6, [28, 25], ['#b0629c', '#66204f', '#2c0a26']),
  },
  {
    pattern: /^(white-grape-juice|verjus)$/,
    draw: defineGlossyHeap(6, [28, 25], ['#e8f2a0', '#abc84e', '#5e8424']),
  },
  { pattern: /coffee|espresso/, draw: defineGarnishHeap('coffee-beans', 7, 23) },
  {
    pattern: /^almonds$/,
    draw: defineHeap(5, 27, () => drawKernel(62, ['#dca060', '#b06c30', '#6e3a14'])),
  },
  { pattern: /^apple/, draw: defineOrchardFruit(FRUITS.apple) },
  {
    pattern: /^(dried-rose-petals|rose-syrup)$/,
    draw: defineGarnishHeap('dried-rose-petals', 8, 21),
  },
  {
    pattern: /^cardamom$/,
    draw: defineHeap(5, 23, () => drawKernel(50, ['#cfdc94', '#94ac58', '#566c2c'], 0.85)),
  },
  { pattern: /^grapefruit/, draw: defineCitrus(CITRUS.grapefruit) },
  { pattern: /^mandarin/, draw: defineCitrus(CITRUS.mandarin) },
  // These season most drinks, so they count only where the picture has no garnish at all.
  { pattern: /^orange(-juice)?$/, draw: defineCitrus(CITRUS.orange), isFallback: true },
  { pattern: /^lemon(-juice)?$/, draw: defineCitrus(CITRUS.lemon), isFallback: true },
  { pattern: /^lime(-juice)?$/, draw: defineCitrus(CITRUS.lime), isFallback: true },
];

/** Returns the prop as { behind } or { inFront } of the vessel, or {} if the recipe has none. */
export function drawStillLife({ recipe, vessel, garnishes }, random) {
  const isBare = garnishes.every(({ kind }) => kind === 'straw' || kind === 'crust');
  const requiredIds = recipe.ingredients
    .filter((line) => !line.optional)
    .map((line) => line.ingredientId);
  const prop = PROPS.find(
    ({ pattern, isFallback }) =>
      (isBare || !isFallback) && requiredIds.some((id) => pattern.test(id)),
  );
  if (!prop) return {};

  if (vessel.saucerRadius) {
    const position = [205, vessel.baseY - vessel.saucerRadius * vessel.tilt - 4];
    return { behind: applyTransform({ position, scale: 0.88 }, prop.draw(random)) };
  }
  const position = [Math.max(225, vessel.centerX - vessel.baseRadius - 100), vessel.baseY + 32];
  return { inFront: applyTransform({ position }, prop.draw(random)) };
}
