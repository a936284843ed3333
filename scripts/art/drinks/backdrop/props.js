// Ingredients that can lie on the table. Each drawing function stands its prop on the line y = 0.
import { GARNISHES } from '../garnish/garnishes.js';
import { applyTransform, BLACK, drawGlow, listDiscPoints } from '../graphics/index.js';
import { drawGlossyFruit, drawLychee, drawStrawberry, drawTomato } from '../produce/berries.js';
import { CITRUS, drawCitrusPair } from '../produce/citrus.js';
import {
  drawCrescent,
  drawCucumberSlice,
  drawKiwiSlice,
  drawWatermelonWedge,
  FRUITS,
} from '../produce/cutFruit.js';
import {
  drawChocolateSquare,
  drawGingerSlice,
  drawKernel,
  drawPassionFruitHalf,
  drawPeanut,
} from '../produce/spices.js';
import { drawCinnamonStick } from '../produce/stalks.js';
import {
  drawAvocadoHalf,
  drawBanana,
  drawCarrot,
  drawCoconutHalf,
  drawFig,
  drawMango,
  drawOrchardFruit,
  drawPeach,
  drawPineapple,
  drawPomegranate,
} from '../produce/wholeFruit.js';

function defineHeap(count, radius, drawItem, scale = 1) {
  return (random) =>
    listDiscPoints(random, count, radius * Math.sqrt(count) * 1.12).map(([across, depth]) =>
      applyTransform({ position: [across, depth * 0.42] }, [
        drawGlow([radius * 0.35, -2], [radius * 1.4, radius * 0.42], BLACK, 0.4),
        applyTransform(
          { position: [0, -radius * 0.75], rotation: random.nextOffset(26), scale },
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

const defineGarnishHeap = (key, count, radius, scale) =>
  defineHeap(count, radius, GARNISHES[key].draw, scale);
const defineGlossyHeap = (count, radii, colors) =>
  defineHeap(count, radii[0], () => drawGlossyFruit(radii, colors));
const defineKernelHeap = (count, length, colors) =>
  defineHeap(count, length * 0.44, () => drawKernel(length, colors, 0.9));
const defineOrchardFruit = (fruit) => defineSingle(() => drawOrchardFruit(fruit));
const defineCitrus = (citrus) => defineSingle((random) => drawCitrusPair(random, citrus));
const defineCrescent = (fruit) =>
  defineSingle(() => drawCrescent(fruit), { position: [0, -56], rotation: 94, scale: [1.4, 1.2] });

function drawCinnamonPair(random) {
  return [78, 98].map((rotation) =>
    applyTransform({ position: [-95, 60 - rotation], rotation }, drawCinnamonStick(random, 195)),
  );
}

const RED_DRUPES = defineGlossyHeap(6, [29, 20], ['#ff5a4c', '#c8142a', '#660616']);

// Keyed by the word for the ingredient in an English recipe name. `ids` matches ingredient ids.
export const PROPS = {
  almond: {
    ids: /^(almonds|orgeat)$/,
    draw: defineKernelHeap(5, 68, ['#dca060', '#b06c30', '#6e3a14']),
  },
  apple: { ids: /^apple/, draw: defineOrchardFruit(FRUITS.apple) },
  apricot: { ids: /apricot/, draw: defineGarnishHeap('dried-apricot', 3, 42) },
  avocado: { ids: /^avocado$/, draw: defineSingle(drawAvocadoHalf) },
  banana: { ids: /^banana$/, draw: defineSingle(drawBanana) },
  barley: { ids: /barley$/, draw: defineKernelHeap(26, 32, ['#c08a4c', '#82501f', '#44240c']) },
  blackberry: { ids: /^blackberry$/, draw: defineGarnishHeap('blackberry', 3, 38) },
  blueberry: { ids: /^blueberry$/, draw: defineGarnishHeap('blueberry', 6, 28) },
  cardamom: { ids: /^cardamom$/, draw: defineKernelHeap(6, 54, ['#cfdc94', '#94ac58', '#566c2c']) },
  carrot: { ids: /^carrot/, draw: defineSingle(drawCarrot) },
  cherry: { ids: /^sour-cherry/, draw: defineGarnishHeap('sour-cherry', 3, 37) },
  chocolate: { ids: /chocolate/, draw: defineHeap(3, 42, drawChocolateSquare, 1.1) },
  cinnamon: { ids: /^cinnamon-stick$/, draw: defineSingle(drawCinnamonPair) },
  coconut: { ids: /coconut/, draw: defineSingle(drawCoconutHalf) },
  coffee: { ids: /coffee|espresso/, draw: defineGarnishHeap('coffee-beans', 9, 24) },
  cornelian: { ids: /^cornelian/, draw: RED_DRUPES },
  cucumber: { ids: /^cucumber$/, draw: defineHeap(2, 52, drawCucumberSlice, [0.76, 0.62]) },
  date: { ids: /^date/, draw: defineGarnishHeap('date', 3, 36) },
  fig: { ids: /^fig$/, draw: defineSingle(drawFig) },
  ginger: { ids: /^ginger$/, draw: defineHeap(3, 40, drawGingerSlice) },
  grape: {
    ids: /^(red-grape|grape-molasses)/,
    draw: defineGlossyHeap(6, [28, 25], ['#b0629c', '#66204f', '#2c0a26']),
  },
  grapefruit: { ids: /^grapefruit/, draw: defineCitrus(CITRUS.grapefruit) },
  kiwi: { ids: /^kiwi$/, draw: defineHeap(2, 52, drawKiwiSlice, [0.76, 0.62]) },
  lemon: { ids: /^lemon(-juice|-sorbet)?$/, draw: defineCitrus(CITRUS.lemon) },
  lime: { ids: /^lime(-juice)?$/, draw: defineCitrus(CITRUS.lime) },
  lychee: { ids: /^lychee$/, draw: defineHeap(3, 40, drawLychee) },
  mandarin: { ids: /^mandarin$/, draw: defineCitrus(CITRUS.mandarin) },
  mango: { ids: /^mango/, draw: defineSingle(drawMango) },
  melon: { ids: /^melon$/, draw: defineCrescent(FRUITS.melon) },
  mulberry: { ids: /mulberry$/, draw: defineGarnishHeap('black-mulberry', 3, 40) },
  orange: { ids: /^orange(-juice)?$/, draw: defineCitrus(CITRUS.orange) },
  papaya: { ids: /^papaya$/, draw: defineCrescent(FRUITS.papaya) },
  passion: {
    ids: /^passion-fruit$/,
    draw: defineSingle(drawPassionFruitHalf, { position: [0, -76], scale: 1.15 }),
  },
  peach: { ids: /^peach/, draw: defineSingle(drawPeach) },
  peanut: { ids: /^peanut/, draw: defineHeap(3, 36, drawPeanut, 1.1) },
  pear: { ids: /^pear$/, draw: defineOrchardFruit(FRUITS.pear) },
  pineapple: { ids: /^pineapple/, draw: defineSingle(drawPineapple), isTall: true },
  plum: { ids: /^plum$/, draw: defineGlossyHeap(2, [50, 47], FRUITS.plum.skin) },
  pomegranate: { ids: /^pomegranate(-juice)?$/, draw: defineSingle(drawPomegranate) },
  quince: { ids: /^quince$/, draw: defineOrchardFruit(FRUITS.quince) },
  raspberry: { ids: /^raspberry$/, draw: defineGarnishHeap('raspberry', 3, 38) },
  rose: {
    ids: /^(dried-rose-petals|rose-syrup)$/,
    draw: defineGarnishHeap('dried-rose-petals', 7, 28, 1.3),
  },
  rosehip: { ids: /^rosehip$/, draw: RED_DRUPES },
  strawberry: {
    ids: /^strawberry$/,
    draw: defineHeap(2, 50, (random) => applyTransform({ rotation: -58 }, drawStrawberry(random))),
  },
  tomato: { ids: /^tomato/, draw: defineHeap(2, 52, drawTomato) },
  verjus: {
    ids: /^verjus$/,
    draw: defineGlossyHeap(6, [28, 25], ['#e8f2a0', '#abc84e', '#5e8424']),
  },
  watermelon: {
    ids: /^watermelon$/,
    draw: defineSingle(drawWatermelonWedge, { position: [-10, -98], rotation: 158 }),
  },
};
