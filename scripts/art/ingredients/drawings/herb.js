import { WHITE } from '../color.js';
import { drawGrainBowl, drawPowderBowl } from '../containers/tableware.js';
import { drawLavender, drawRose, drawRosePetal } from '../motifs/flowers.js';
import {
  drawCoriander,
  drawDill,
  drawLeafSprig,
  drawMint,
  drawNeedleSprig,
  drawThyme,
} from '../motifs/leaves.js';
import { drawLemongrass } from '../motifs/vegetables.js';
import { TINTS } from './tints.js';

export const HERB_DRAWINGS = {
  mint: { tint: TINTS.green, subject: drawMint() },
  basil: { tint: TINTS.lime, subject: drawLeafSprig('broad', '#3FA535') },
  'purple-basil': { tint: TINTS.purple, subject: drawLeafSprig('broad', '#86449E') },
  sage: { tint: TINTS.teal, subject: drawLeafSprig('narrow', '#83A88A') },
  'coriander-leaf': { tint: TINTS.green, subject: drawCoriander() },
  rosemary: { tint: TINTS.teal, subject: drawNeedleSprig('#43A068') },
  thyme: { tint: TINTS.lime, subject: drawThyme() },
  dill: { tint: TINTS.green, subject: drawDill() },
  lemongrass: { tint: TINTS.lime, subject: drawLemongrass() },
  'dried-mint': {
    tint: TINTS.green,
    subject: drawPowderBowl('#6E8A3D', WHITE),
    accent: drawMint(),
  },
  'dried-lavender': { tint: TINTS.purple, subject: drawLavender() },
  'dried-rose-petals': {
    tint: TINTS.pink,
    subject: drawGrainBowl(drawRosePetal(), '#B02458', WHITE),
    accent: drawRose(),
  },
};
