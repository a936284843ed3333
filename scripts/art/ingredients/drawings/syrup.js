import { drawCruet, drawSyrupBottle } from '../containers/bottles.js';
import { drawJar } from '../containers/packaging.js';
import { drawBrambleBerry, drawGrapes, drawRoundBerries } from '../motifs/berries.js';
import { drawCitrusWheel } from '../motifs/citrus.js';
import { drawCarobPods, drawDates } from '../motifs/driedFruit.js';
import { drawElderflower, drawLavender, drawRose, drawVanilla } from '../motifs/flowers.js';
import { drawAgave, drawMapleLeaf, drawMint } from '../motifs/leaves.js';
import { drawAlmonds } from '../motifs/nuts.js';
import { drawCherries, drawPomegranate } from '../motifs/orchardFruit.js';
import { drawCinnamonSticks } from '../motifs/spices.js';
import { drawChocolateBar, drawCubes, drawHoneycomb, drawToffee } from '../motifs/sweets.js';
import { drawGinger } from '../motifs/vegetables.js';
import { TINTS } from './tints.js';

export const SYRUP_DRAWINGS = {
  'simple-syrup': {
    tint: TINTS.amber,
    subject: drawSyrupBottle('#F0D595', '#A9733C'),
    accent: drawCubes('#F7F5F0'),
  },
  'honey-syrup': {
    tint: TINTS.yellow,
    subject: drawSyrupBottle('#F2B233'),
    accent: drawHoneycomb(),
  },
  'brown-sugar-syrup': {
    tint: TINTS.brown,
    subject: drawSyrupBottle('#8F5122'),
    accent: drawCubes('#CF9655'),
  },
  'ginger-syrup': { tint: TINTS.amber, subject: drawSyrupBottle('#D98F2B'), accent: drawGinger() },
  grenadine: { tint: TINTS.pink, subject: drawSyrupBottle('#E0234E'), accent: drawPomegranate() },
  orgeat: {
    tint: TINTS.brown,
    subject: drawSyrupBottle('#F7EBD3', '#A9733C'),
    accent: drawAlmonds(),
  },
  'vanilla-syrup': {
    tint: TINTS.yellow,
    subject: drawSyrupBottle('#DDAE62'),
    accent: drawVanilla(),
  },
  'cinnamon-syrup': {
    tint: TINTS.orange,
    subject: drawSyrupBottle('#D4803A'),
    accent: drawCinnamonSticks(),
  },
  'lavender-syrup': {
    tint: TINTS.purple,
    subject: drawSyrupBottle('#BBA0EE'),
    accent: drawLavender(),
  },
  'rose-syrup': { tint: TINTS.pink, subject: drawSyrupBottle('#F78FB3'), accent: drawRose() },
  'raspberry-syrup': {
    tint: TINTS.pink,
    subject: drawSyrupBottle('#C81E5B'),
    accent: drawBrambleBerry('#F0476F'),
  },
  'cherry-syrup': {
    tint: TINTS.red,
    subject: drawSyrupBottle('#A8173F'),
    accent: drawCherries('#DB2440'),
  },
  'chocolate-syrup': {
    tint: TINTS.brown,
    subject: drawSyrupBottle('#5E331F', '#B07A4A'),
    accent: drawChocolateBar(),
  },
  'caramel-syrup': { tint: TINTS.amber, subject: drawSyrupBottle('#BC6A1C'), accent: drawToffee() },
  'mint-syrup': { tint: TINTS.green, subject: drawSyrupBottle('#1FB584'), accent: drawMint() },
  'elderflower-cordial': {
    tint: TINTS.lime,
    subject: drawSyrupBottle('#E6DC7E', '#6FA83C'),
    accent: drawElderflower(),
  },
  'lime-cordial': {
    tint: TINTS.lime,
    subject: drawSyrupBottle('#B5D957', '#55A012'),
    accent: drawCitrusWheel('lime'),
  },
  'blackcurrant-cordial': {
    tint: TINTS.purple,
    subject: drawSyrupBottle('#82297A', '#A453A0'),
    accent: drawRoundBerries('#3B2850'),
  },
  'agave-syrup': { tint: TINTS.amber, subject: drawSyrupBottle('#E39A2B'), accent: drawAgave() },
  'maple-syrup': { tint: TINTS.orange, subject: drawCruet('#BF6A1B'), accent: drawMapleLeaf() },
  'date-syrup': { tint: TINTS.amber, subject: drawJar('#69331A', '#D9A03F', drawDates()) },
  'grape-molasses': {
    tint: TINTS.purple,
    subject: drawJar('#54222B', '#9350AE', drawGrapes('#8A3FA3')),
  },
  'carob-molasses': { tint: TINTS.brown, subject: drawJar('#472819', '#7F9C3E', drawCarobPods()) },
  'pomegranate-molasses': {
    tint: TINTS.red,
    subject: drawJar('#661628', '#D92B4B', drawPomegranate()),
  },
};
