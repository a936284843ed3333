import { drawCarton, drawJar, drawTin, drawYogurtTub } from '../containers/packaging.js';
import { drawCreamJug } from '../containers/tableware.js';
import { drawCow } from '../motifs/animals.js';
import { drawAlmonds } from '../motifs/nuts.js';
import { drawCerealEars } from '../motifs/spices.js';
import { drawButter, drawCubes, drawIceCreamCone, drawWhippedCream } from '../motifs/sweets.js';
import { drawCoconut } from '../motifs/tropicalFruit.js';
import { drawSoyPod } from '../motifs/vegetables.js';
import { drawDrop } from '../motifs/water.js';
import { TINTS } from './tints.js';

export const DAIRY_DRAWINGS = {
  milk: { tint: TINTS.blue, subject: drawCarton('#3C96E6', drawCow()) },
  'double-cream': { tint: TINTS.amber, subject: drawCreamJug() },
  'whipped-cream': { tint: TINTS.pink, subject: drawWhippedCream() },
  yogurt: { tint: TINTS.blue, subject: drawYogurtTub() },
  'condensed-milk': {
    tint: TINTS.amber,
    subject: drawTin('#3579C9', drawDrop('#F0C96B')),
    accent: drawCubes('#F7F5F0'),
  },
  'evaporated-milk': { tint: TINTS.red, subject: drawTin('#DE4343', drawCow()) },
  butter: { tint: TINTS.yellow, subject: drawButter() },
  'almond-milk': { tint: TINTS.brown, subject: drawCarton('#C47D3E', drawAlmonds()) },
  'oat-milk': { tint: TINTS.amber, subject: drawCarton('#E3B04B', drawCerealEars('#D19A32')) },
  'soy-milk': { tint: TINTS.lime, subject: drawCarton('#5DA83A', drawSoyPod()) },
  'coconut-milk': { tint: TINTS.teal, subject: drawTin('#22A592', drawCoconut()) },
  'cream-of-coconut': {
    tint: TINTS.blue,
    subject: drawJar('#FFFBF0', '#3579C9'),
    accent: drawCoconut(),
  },
  'vanilla-ice-cream': { tint: TINTS.pink, subject: drawIceCreamCone() },
};
