import { drawSodaBottle } from '../containers/bottles.js';
import { drawCan } from '../containers/packaging.js';
import { drawCitrusWheel, drawLemonAndLime } from '../motifs/citrus.js';
import { drawGinger } from '../motifs/vegetables.js';
import {
  drawBubbles,
  drawDrop,
  drawFoamingMug,
  drawIceCubes,
  drawMountains,
} from '../motifs/water.js';
import { TINTS } from './tints.js';

export const MIXER_DRAWINGS = {
  water: { tint: TINTS.blue, subject: drawDrop('#4DABF7') },
  ice: { tint: TINTS.blue, subject: drawIceCubes() },
  'soda-water': { tint: TINTS.blue, subject: drawSodaBottle('#6DB9F5', '#1C74C4') },
  'sparkling-mineral-water': {
    tint: TINTS.teal,
    subject: drawSodaBottle('#3DB273', '#2B8A5A'),
    accent: drawMountains(),
  },
  'tonic-water': { tint: TINTS.blue, subject: drawCan('#FACB2E', drawBubbles('#2B7BC4')) },
  'bitter-lemon': {
    tint: TINTS.teal,
    subject: drawSodaBottle('#E3EDB0', '#1A9AA8'),
    accent: drawCitrusWheel('lemon'),
  },
  'ginger-ale': { tint: TINTS.amber, subject: drawCan('#2F9159', drawGinger()) },
  'ginger-beer': {
    tint: TINTS.brown,
    subject: drawSodaBottle('#F5E6B0', '#B9651E'),
    accent: drawGinger(),
  },
  cola: { tint: TINTS.red, subject: drawSodaBottle('#47241A', '#E03131') },
  'lemon-lime-soda': {
    tint: TINTS.lime,
    subject: drawSodaBottle('#CDEFD6', '#37A047'),
    accent: drawLemonAndLime(),
  },
  'root-beer': { tint: TINTS.brown, subject: drawCan('#8A4A26', drawFoamingMug('#69331A')) },
  'red-bitter-soda': {
    tint: TINTS.red,
    subject: drawSodaBottle('#EB2A35', '#B81A3A'),
    accent: drawCitrusWheel('orange'),
  },
};
