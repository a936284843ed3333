import { WHITE } from '../color.js';
import { drawShaker } from '../containers/packaging.js';
import { drawGrainBowl, drawPepperMill, drawPowderBowl } from '../containers/tableware.js';
import { drawSaffron, drawVanilla } from '../motifs/flowers.js';
import {
  drawCardamom,
  drawCinnamonSticks,
  drawCloves,
  drawDriedBerries,
  drawLiquoriceRoots,
  drawMastic,
  drawNutmeg,
  drawRidgedSeed,
  drawSpindleSeeds,
  drawStarAnise,
  drawSumacCluster,
} from '../motifs/spices.js';
import { drawCubes } from '../motifs/sweets.js';
import { drawChilli, drawGinger } from '../motifs/vegetables.js';
import { TINTS } from './tints.js';

export const SPICE_DRAWINGS = {
  ginger: { tint: TINTS.amber, subject: drawGinger() },
  'cinnamon-stick': { tint: TINTS.orange, subject: drawCinnamonSticks() },
  'liquorice-root': { tint: TINTS.yellow, subject: drawLiquoriceRoots() },
  clove: { tint: TINTS.brown, subject: drawCloves() },
  'star-anise': { tint: TINTS.orange, subject: drawStarAnise() },
  allspice: { tint: TINTS.amber, subject: drawDriedBerries('#8A5232') },
  mastic: { tint: TINTS.teal, subject: drawMastic() },
  cardamom: { tint: TINTS.lime, subject: drawCardamom() },
  'vanilla-pod': { tint: TINTS.amber, subject: drawVanilla() },
  'ground-cinnamon': {
    tint: TINTS.orange,
    subject: drawPowderBowl('#BC6F35', WHITE),
    accent: drawCinnamonSticks(),
  },
  nutmeg: { tint: TINTS.brown, subject: drawNutmeg() },
  'black-pepper': {
    tint: TINTS.brown,
    subject: drawPepperMill(),
    accent: drawDriedBerries('#38322F'),
  },
  'ground-turmeric': {
    tint: TINTS.yellow,
    subject: drawPowderBowl('#FBAE0C', '#3C8DD4'),
    accent: drawGinger('#EE8A1C'),
  },
  'ground-ginger': {
    tint: TINTS.amber,
    subject: drawPowderBowl('#E3C182', '#35A394'),
    accent: drawGinger(),
  },
  saffron: { tint: TINTS.purple, subject: drawSaffron() },
  cumin: {
    tint: TINTS.brown,
    subject: drawGrainBowl(drawRidgedSeed('#C4975A', 2, 6), '#8F6635', WHITE),
    accent: drawSpindleSeeds('#9C6B33'),
  },
  sumac: {
    tint: TINTS.pink,
    subject: drawPowderBowl('#8E2440', WHITE),
    accent: drawSumacCluster(),
  },
  'chilli-powder': {
    tint: TINTS.red,
    subject: drawPowderBowl('#DB3E1F', WHITE),
    accent: drawChilli(),
  },
  'fennel-seed': {
    tint: TINTS.lime,
    subject: drawGrainBowl(drawRidgedSeed('#BFCC76', 2.6, 6), '#8A9C48', WHITE),
    accent: drawSpindleSeeds('#86A33F'),
  },
  'black-salt': {
    tint: TINTS.purple,
    subject: drawShaker('#B98F9B'),
    accent: drawCubes('#66495E'),
  },
};
