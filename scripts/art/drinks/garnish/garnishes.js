/**
 * Maps a recipe line to { kind, draw(random) }. A key is an ingredient id, or "id/unitLabel" where
 * the unit changes the drawing. layouts.js decides where each kind goes on each glass.
 */
import {
  BERRY_COLORS,
  drawAggregateBerry,
  drawBlueberry,
  drawCherry,
  drawDriedFruit,
  drawOlive,
  drawStrawberry,
} from '../produce/berries.js';
import { CITRUS, drawCitrusTwist, drawCitrusWedge, drawCitrusWheel } from '../produce/citrus.js';
import {
  drawCrescentFan,
  drawCucumberSlice,
  drawKiwiSlice,
  drawPineappleWedge,
  drawWatermelonWedge,
  FRUITS,
} from '../produce/cutFruit.js';
import { drawLeafySprig, drawLooseLeaf, LEAVES } from '../produce/leaves.js';
import {
  drawAlmondFlake,
  drawClove,
  drawCoffeeBean,
  drawCrumb,
  drawKernel,
  drawPassionFruitHalf,
  drawPomegranateSeed,
  drawRosePetal,
  drawSaffronThread,
  drawStarAnise,
} from '../produce/spices.js';
import { drawCeleryStalk, drawCinnamonStick, drawCucumberRibbon } from '../produce/stalks.js';
import { drawWoodySprig, WOODY_HERBS } from '../produce/woodyHerbs.js';

/** Merges the tables that `createEntries(id, variety)` returns for each of `varieties`. */
export function expandVarieties(varieties, createEntries) {
  return Object.assign(
    {},
    ...Object.entries(varieties).map(([id, variety]) => createEntries(id, variety)),
  );
}

const defineSlice = (draw) => ({ kind: 'slice', draw });
const definePiece = (draw) => ({ kind: 'piece', draw });
const defineStick = (draw) => ({ kind: 'stick', draw });
const defineDust = (color) => ({ kind: 'dust', color });
const defineSprinkle = (count, draw) => ({ kind: 'sprinkle', count, draw });
const defineCrumbs = (count, radius, colors, flatness) =>
  defineSprinkle(count, (random) => drawCrumb(random, radius, colors, flatness));

export const GARNISHES = {
  ...expandVarieties(CITRUS, (id, citrus) => ({
    [`${id}/slice`]: defineSlice((random) => drawCitrusWheel(random, citrus)),
    [`${id}/wedge`]: defineSlice((random) => drawCitrusWedge(random, citrus)),
    [`${id}/strip`]: { kind: 'twist', draw: (random) => drawCitrusTwist(random, citrus) },
  })),
  ...expandVarieties(LEAVES, (id, species) => ({
    [`${id}/sprig`]: { kind: 'sprig', draw: (random) => drawLeafySprig(random, species) },
    [`${id}/leaf`]: { kind: 'leaf', draw: (random) => drawLooseLeaf(random, species) },
  })),
  ...expandVarieties(WOODY_HERBS, (id, herb) => ({
    [id]: { kind: 'branch', draw: (random, length) => drawWoodySprig(random, herb, length) },
  })),

  apple: defineSlice(() => drawCrescentFan(FRUITS.apple)),
  pear: defineSlice(() => drawCrescentFan(FRUITS.pear)),
  peach: defineSlice(() => drawCrescentFan(FRUITS.peach)),
  mango: defineSlice(() => drawCrescentFan(FRUITS.mango)),
  melon: defineSlice(() => drawCrescentFan(FRUITS.melon)),
  papaya: defineSlice(() => drawCrescentFan(FRUITS.papaya)),
  pineapple: defineSlice(drawPineappleWedge),
  watermelon: defineSlice(drawWatermelonWedge),
  kiwi: defineSlice(drawKiwiSlice),
  'cucumber/slice': defineSlice(drawCucumberSlice),

  'cucumber/strip': defineStick(drawCucumberRibbon),
  'cinnamon-stick': defineStick(drawCinnamonStick),
  celery: defineStick(drawCeleryStalk),

  'cocktail-cherry': definePiece((random) => drawCherry(random, BERRY_COLORS['cocktail-cherry'])),
  'sour-cherry': definePiece((random) => drawCherry(random, BERRY_COLORS['sour-cherry'])),
  raspberry: definePiece(() => drawAggregateBerry(BERRY_COLORS.raspberry)),
  blackberry: definePiece(() => drawAggregateBerry(BERRY_COLORS.blackberry)),
  'black-mulberry': definePiece(() => drawAggregateBerry(BERRY_COLORS['black-mulberry'], 1.35)),
  blueberry: definePiece(drawBlueberry),
  strawberry: definePiece(drawStrawberry),
  'green-olive': definePiece(drawOlive),
  'passion-fruit': definePiece(drawPassionFruitHalf),
  date: definePiece((random) =>
    drawDriedFruit(random, [52, 27], ['#b0602c', '#6c2c12', '#301008']),
  ),
  'dried-apricot': definePiece((random) =>
    drawDriedFruit(random, [44, 35], ['#ffbc4c', '#f08a18', '#b4500a']),
  ),

  'star-anise': { kind: 'flat', draw: drawStarAnise },
  'coffee-beans': { kind: 'flat', draw: drawCoffeeBean },
  clove: { kind: 'flat', draw: drawClove },

  almonds: defineSprinkle(9, drawAlmondFlake),
  'pine-nuts': defineSprinkle(13, () => drawKernel(30, ['#fffae4', '#f4e0ae', '#cca864'], 0.8)),
  pomegranate: defineSprinkle(10, drawPomegranateSeed),
  'dried-rose-petals': defineSprinkle(11, drawRosePetal),
  'dried-lavender': defineSprinkle(26, () =>
    drawKernel(17, ['#bca4e8', '#7e60bc', '#4a3682'], 0.8),
  ),
  saffron: defineSprinkle(9, drawSaffronThread),
  raisins: defineCrumbs(8, 15, ['#9a5a34', '#5a2618', '#2a0e0a']),
  pistachios: defineCrumbs(34, 10, ['#d6e682', '#8cb43c', '#5a6e24']),
  walnuts: defineCrumbs(26, 17, ['#f4dcaa', '#cc9a58', '#80501e']),
  'dark-chocolate': defineCrumbs(44, 10, ['#7c4a2c', '#482412', '#261008'], 0.4),
  'desiccated-coconut': defineCrumbs(110, 8, ['#ffffff', '#fffdf6', '#dccfb4'], 0.3),
  'dried-mint': defineCrumbs(120, 5, ['#86a04c', '#52702e', '#2e461c']),
  'black-pepper': defineCrumbs(60, 3, ['#6a5a4a', '#30261e', '#16100c']),

  'ground-cinnamon': defineDust('#a4561f'),
  'cocoa-powder': defineDust('#5e3018'),
  nutmeg: defineDust('#8c5a2c'),
  'chilli-powder': defineDust('#c42c14'),
  sumac: defineDust('#7e1c2c'),

  'whipped-cream': { kind: 'cream' },
  'vanilla-ice-cream': { kind: 'scoop', colors: ['#fffdf2', '#fbefcc', '#d9bd84'] },
  'lemon-sorbet': { kind: 'scoop', colors: ['#fffff4', '#fcf7c8', '#dcd084'] },
};

export function findByLine(table, { ingredientId, unitLabel }) {
  return table[`${ingredientId}/${unitLabel}`] ?? table[ingredientId];
}
