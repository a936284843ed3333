import { WHITE } from '../color.js';
import { drawCruet, drawFlask, drawSauceBottle } from '../containers/bottles.js';
import { drawJar, drawPouch, drawShaker, drawTin } from '../containers/packaging.js';
import { drawGrainBowl, drawPowderBowl } from '../containers/tableware.js';
import { drawAnchovy } from '../motifs/animals.js';
import { drawGrapes } from '../motifs/berries.js';
import { drawCitrusWheel } from '../motifs/citrus.js';
import { drawLeafyBlossom, drawOrchid, drawRose } from '../motifs/flowers.js';
import {
  drawAlmonds,
  drawChickpea,
  drawChickpeas,
  drawPeanut,
  drawPineCone,
  drawPineNut,
  drawPistachios,
  drawSesameSeeds,
  drawWalnut,
} from '../motifs/nuts.js';
import { drawApple, drawOlives } from '../motifs/orchardFruit.js';
import { drawCerealEars, drawChiaSeeds, drawRidgedSeed, drawSeed } from '../motifs/spices.js';
import { drawChocolateBar, drawCubes, drawHoneycomb, drawSorbetCup } from '../motifs/sweets.js';
import { drawCocoaPod, drawCoconut } from '../motifs/tropicalFruit.js';
import { drawChilli, drawCorn } from '../motifs/vegetables.js';
import { drawDrop } from '../motifs/water.js';
import { drawSphere } from '../shading.js';
import { TINTS } from './tints.js';

export const PANTRY_DRAWINGS = {
  sugar: { tint: TINTS.blue, subject: drawCubes('#F7F5F0') },
  'brown-sugar': { tint: TINTS.brown, subject: drawCubes('#C98C48') },
  salt: { tint: TINTS.blue, subject: drawShaker(WHITE) },
  'cocoa-powder': {
    tint: TINTS.brown,
    subject: drawPowderBowl('#74422A', WHITE),
    accent: drawCocoaPod(),
  },
  'desiccated-coconut': {
    tint: TINTS.teal,
    subject: drawGrainBowl(drawSeed(WHITE, 1.2, 5), '#FBF8F0', '#35A394'),
    accent: drawCoconut(),
  },
  almonds: { tint: TINTS.brown, subject: drawAlmonds() },
  pistachios: { tint: TINTS.lime, subject: drawPistachios() },
  walnuts: { tint: TINTS.amber, subject: drawWalnut() },
  'roasted-chickpeas': {
    tint: TINTS.amber,
    subject: drawGrainBowl(drawChickpea(), '#C99A3F', '#CF5B3A'),
  },
  'lemon-sorbet': {
    tint: TINTS.yellow,
    subject: drawSorbetCup(),
    accent: drawCitrusWheel('lemon'),
  },
  honey: { tint: TINTS.yellow, subject: drawJar('#F5A81C', '#A9682C'), accent: drawHoneycomb() },
  'dark-chocolate': { tint: TINTS.brown, subject: drawChocolateBar() },
  salep: {
    tint: TINTS.purple,
    subject: drawPowderBowl('#F2E6D0', '#3C7FD0'),
    accent: drawOrchid(),
  },
  cornflour: { tint: TINTS.yellow, subject: drawPowderBowl(WHITE, '#3C8DD4'), accent: drawCorn() },
  'masa-harina': { tint: TINTS.orange, subject: drawPouch('#E8803A', drawCorn()) },
  rice: { tint: TINTS.red, subject: drawGrainBowl(drawSeed(WHITE, 2.3, 5), '#F7F3EA', '#D6423F') },
  oats: {
    tint: TINTS.amber,
    subject: drawGrainBowl(drawRidgedSeed('#F2DDB0', 4.2, 6), '#D4B67C', '#3C8DD4'),
    accent: drawCerealEars('#DBA53A'),
  },
  'pine-nuts': {
    tint: TINTS.green,
    subject: drawGrainBowl(drawPineNut(), '#DDC088', '#44A06B'),
    accent: drawPineCone(),
  },
  tahini: { tint: TINTS.brown, subject: drawJar('#DDBF8C', '#35A394', drawSesameSeeds()) },
  'peanut-butter': { tint: TINTS.orange, subject: drawJar('#C7843C', '#D6423F', drawPeanut()) },
  'chia-seeds': { tint: TINTS.teal, subject: drawGrainBowl(drawChiaSeeds(), '#807A75', WHITE) },
  'tapioca-pearls': {
    tint: TINTS.brown,
    subject: drawGrainBowl(drawSphere(6.5, '#40281F'), '#2E1C16', '#F0B27A'),
  },
  aquafaba: {
    tint: TINTS.yellow,
    subject: drawTin('#D9A03F', drawChickpeas()),
    accent: drawDrop('#F2DFA0'),
  },
  'cider-vinegar': { tint: TINTS.amber, subject: drawCruet('#E3A23A'), accent: drawApple() },
  'balsamic-vinegar': {
    tint: TINTS.purple,
    subject: drawCruet('#45222A'),
    accent: drawGrapes('#8A3FA3'),
  },
  'olive-brine': { tint: TINTS.lime, subject: drawJar('#D4D98F', '#6F8A2A'), accent: drawOlives() },
  'rose-water': { tint: TINTS.pink, subject: drawFlask('#F9A8C6', '#E0A53C'), accent: drawRose() },
  'orange-blossom-water': {
    tint: TINTS.orange,
    subject: drawFlask('#FDD09A', '#F7830F'),
    accent: drawLeafyBlossom('#F7930F', 5),
  },
  'worcestershire-sauce': {
    tint: TINTS.brown,
    subject: drawSauceBottle('#4A2A1C', '#B9853A'),
    accent: drawAnchovy(),
  },
  'hot-sauce': {
    tint: TINTS.red,
    subject: drawSauceBottle('#EB4A1F', '#2F9159'),
    accent: drawChilli(),
  },
  'orange-marmalade': {
    tint: TINTS.orange,
    subject: drawJar('#EE7F14', '#3F9150', drawCitrusWheel('orange')),
  },
};
