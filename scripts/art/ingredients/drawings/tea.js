import { WHITE } from '../color.js';
import { drawJar, drawPouch } from '../containers/packaging.js';
import {
  drawCezve,
  drawCup,
  drawMatchaWhisk,
  drawPowderBowl,
  drawTeaBag,
  drawTeapot,
  drawTulipGlass,
} from '../containers/tableware.js';
import { drawCitrusWheel } from '../motifs/citrus.js';
import { drawChamomile, drawHibiscus, drawLeafyBlossom, drawLinden } from '../motifs/flowers.js';
import { drawLeafSprig, drawNeedleSprig } from '../motifs/leaves.js';
import { drawRosehips } from '../motifs/orchardFruit.js';
import { drawCerealEars, drawCoffeeBeans } from '../motifs/spices.js';
import { TINTS } from './tints.js';

export const TEA_DRAWINGS = {
  'black-tea': { tint: TINTS.orange, subject: drawTulipGlass() },
  'earl-grey': {
    tint: TINTS.blue,
    subject: drawTeaBag('#5C4638', '#5C7CDB'),
    accent: drawCitrusWheel('bergamot'),
  },
  'green-tea': {
    tint: TINTS.green,
    subject: drawCup('#B5CC52', WHITE),
    accent: drawLeafSprig('narrow', '#3FA535'),
  },
  'jasmine-tea': {
    tint: TINTS.teal,
    subject: drawCup('#E6C55C', '#5CBDB0'),
    accent: drawLeafyBlossom('#E9D557', 7),
  },
  'lapsang-souchong': { tint: TINTS.brown, subject: drawTeapot('#6F7F96') },
  rooibos: {
    tint: TINTS.red,
    subject: drawTeaBag('#BC4A24', '#E8702A'),
    accent: drawNeedleSprig('#C4552B'),
  },
  chamomile: { tint: TINTS.yellow, subject: drawChamomile() },
  hibiscus: { tint: TINTS.pink, subject: drawHibiscus() },
  linden: { tint: TINTS.lime, subject: drawLinden() },
  rosehip: { tint: TINTS.orange, subject: drawRosehips() },
  'roasted-barley': { tint: TINTS.amber, subject: drawCerealEars('#B0732F') },
  'ground-coffee': { tint: TINTS.brown, subject: drawPouch('#B98551', drawCoffeeBeans()) },
  'turkish-coffee': { tint: TINTS.teal, subject: drawCezve() },
  'instant-coffee': {
    tint: TINTS.orange,
    subject: drawJar('#69402A', '#D9A03F', drawCoffeeBeans()),
  },
  matcha: {
    tint: TINTS.lime,
    subject: drawPowderBowl('#7DBB36', '#6F7F96'),
    accent: drawMatchaWhisk(),
  },
  'coffee-beans': { tint: TINTS.brown, subject: drawCoffeeBeans() },
  espresso: { tint: TINTS.brown, subject: drawCup('#69381B', WHITE), accent: drawCoffeeBeans() },
};
