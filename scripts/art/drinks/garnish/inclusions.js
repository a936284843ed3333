/**
 * Maps a line named in `look.floating` to { count, radius, zone, draw(random) }. `zone` is the
 * range of the liquid that the items occupy, from 0 at the floor to 1 at the surface.
 */
import { applyTransform, ORIGIN, strokePath, traceEllipse } from '../graphics/index.js';
import { BERRY_COLORS, drawGlossyFruit, drawStrawberrySlice } from '../produce/berries.js';
import { CITRUS, drawPeelSpiral } from '../produce/citrus.js';
import { drawCrescent, drawDie, FRUITS } from '../produce/cutFruit.js';
import { LEAVES } from '../produce/leaves.js';
import { drawCoatedSeed, drawCrumb, drawGingerSlice } from '../produce/spices.js';
import { WOODY_HERBS } from '../produce/woodyHerbs.js';
import { expandVarieties, findByLine, GARNISHES } from './garnishes.js';

const SUSPENDED = [0.08, 0.86];
const SUNK = [0.02, 0.36];
const BUOYANT = [0.45, 0.95];

function defineInclusion(draw, { count, radius, scale = 1, zone = SUSPENDED, maxRotation = 180 }) {
  return {
    kind: 'inclusion',
    count,
    radius,
    zone,
    maxRotation,
    draw: (random) => applyTransform({ scale }, draw(random)),
  };
}

const reuseGarnish = (key, options) => defineInclusion(GARNISHES[key].draw, options);
const defineDice = (fruit) =>
  defineInclusion((random) => drawDie(random, fruit), {
    count: 7,
    radius: 36,
    zone: BUOYANT,
    maxRotation: 30,
  });
const defineSunkFruit = (count, radii, colors) =>
  defineInclusion(
    () => [
      drawGlossyFruit(radii, colors),
      strokePath(traceEllipse(ORIGIN, radii), colors[2], 2.5, 0.7),
    ],
    {
      count,
      radius: radii[0],
      zone: SUNK,
      maxRotation: 30,
    },
  );

const INCLUSIONS = {
  ...expandVarieties(CITRUS, (id) => ({
    [id]: reuseGarnish(`${id}/slice`, { count: 2, radius: 78, scale: 0.84 }),
    [`${id}/wedge`]: reuseGarnish(`${id}/wedge`, { count: 2, radius: 72, scale: 0.84 }),
    [`${id}/strip`]: reuseGarnish(`${id}/strip`, { count: 1, radius: 70, maxRotation: 50 }),
  })),
  ...expandVarieties(LEAVES, (id) => ({
    [id]: reuseGarnish(`${id}/leaf`, { count: 6, radius: 46, scale: 0.95 }),
  })),
  ...expandVarieties(WOODY_HERBS, (id) => ({
    [id]: defineInclusion(
      (random) => applyTransform({ position: [0, 110] }, GARNISHES[id].draw(random)),
      { count: 2, radius: 80, scale: 0.7, maxRotation: 40 },
    ),
  })),
  'coriander-leaf': reuseGarnish('coriander-leaf/leaf', {
    count: 22,
    radius: 14,
    scale: 0.26,
    zone: BUOYANT,
  }),

  apple: defineInclusion(() => drawCrescent(FRUITS.apple), { count: 3, radius: 60, scale: 0.8 }),
  peach: defineInclusion(() => drawCrescent(FRUITS.peach), { count: 3, radius: 60, scale: 0.8 }),
  plum: defineInclusion(() => drawCrescent(FRUITS.plum), {
    count: 5,
    radius: 48,
    scale: [0.9, 0.6],
    zone: [0.02, 0.5],
  }),
  cucumber: reuseGarnish('cucumber/slice', { count: 3, radius: 58, scale: 0.78 }),
  'cucumber/grated': defineInclusion(
    (random) => drawCrumb(random, 26, ['#e4f4b8', '#94c858', '#357a2c'], 0.2),
    { count: 46, radius: 20, zone: [0.2, 0.95] },
  ),
  kiwi: reuseGarnish('kiwi', { count: 3, radius: 54, scale: 0.72 }),
  strawberry: defineInclusion(drawStrawberrySlice, { count: 5, radius: 48 }),
  raspberry: reuseGarnish('raspberry', { count: 5, radius: 36, zone: BUOYANT }),
  blackberry: reuseGarnish('blackberry', { count: 5, radius: 36, zone: BUOYANT }),
  blueberry: reuseGarnish('blueberry', { count: 7, radius: 28, zone: BUOYANT }),
  mango: defineDice(FRUITS.mango),
  melon: defineDice(FRUITS.melon),
  pineapple: defineDice(FRUITS.pineapple),
  watermelon: defineDice(FRUITS.watermelon),

  'sour-cherry': defineSunkFruit(7, [31, 29], BERRY_COLORS['sour-cherry']),
  'cornelian-cherry': defineSunkFruit(10, [28, 19], ['#f0404a', '#b00e24', '#560414']),
  'tapioca-pearls': defineSunkFruit(22, [21, 21], ['#6c4026', '#2e160c', '#140804']),
  'dried-apricot': reuseGarnish('dried-apricot', {
    count: 5,
    radius: 42,
    zone: SUNK,
    maxRotation: 40,
  }),

  pomegranate: reuseGarnish('pomegranate', { count: 18, radius: 16 }),
  ginger: defineInclusion(drawGingerSlice, { count: 4, radius: 44 }),
  clove: reuseGarnish('clove', { count: 3, radius: 24, zone: BUOYANT }),
  saffron: reuseGarnish('saffron', { count: 12, radius: 22 }),
  'dried-rose-petals': reuseGarnish('dried-rose-petals', {
    count: 12,
    radius: 22,
    scale: 1.1,
    zone: BUOYANT,
  }),
  'chia-seeds': defineInclusion(() => drawCoatedSeed(3.2, '#e8e8dc'), { count: 130, radius: 8 }),
  'passion-fruit': defineInclusion(() => drawCoatedSeed(6, '#ffc828'), {
    count: 30,
    radius: 12,
    zone: [0.3, 0.98],
  }),

  // These stand in the drink or ride on it, exactly as they do when used as a garnish.
  walnuts: GARNISHES.walnuts,
  'cinnamon-stick': GARNISHES['cinnamon-stick'],
  'vanilla-ice-cream': GARNISHES['vanilla-ice-cream'],
  'lemon-sorbet': GARNISHES['lemon-sorbet'],
};

export function findInclusion(line, recipe, vessel) {
  // An opaque vessel shows only the part of a sprig that stands above the drink.
  if (vessel.material !== 'glass' && line.unitLabel === 'sprig') return findByLine(GARNISHES, line);
  if (line.ingredientId === 'cucumber' && recipe.equipment.includes('grater')) {
    return INCLUSIONS['cucumber/grated'];
  }

  const citrus = CITRUS[line.ingredientId];
  const isWholePeel = citrus && line.unitLabel === 'piece' && line.yieldRatio === 0;
  if (!isWholePeel) return findByLine(INCLUSIONS, line);
  return {
    kind: 'spiral',
    draw: (length, radius) => drawPeelSpiral(citrus, { length, radius, turnCount: 3.5, width: 46 }),
  };
}
