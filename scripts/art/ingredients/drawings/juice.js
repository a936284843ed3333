import { drawFlask, drawJuiceBottle } from '../containers/bottles.js';
import { drawGrapes, drawRoundBerries, drawTomato } from '../motifs/berries.js';
import { drawCitrusWheel } from '../motifs/citrus.js';
import {
  drawApple,
  drawCherries,
  drawPomegranate,
  drawStoneFruit,
} from '../motifs/orchardFruit.js';
import { drawCoconut, drawGuava, drawMango, drawPineapple } from '../motifs/tropicalFruit.js';
import { drawBeetroot, drawCarrot } from '../motifs/vegetables.js';
import { TINTS } from './tints.js';

export const JUICE_DRAWINGS = {
  'lemon-juice': {
    tint: TINTS.yellow,
    subject: drawJuiceBottle('#FBE467', '#EDB50E'),
    accent: drawCitrusWheel('lemon'),
  },
  'lime-juice': {
    tint: TINTS.lime,
    subject: drawJuiceBottle('#BCDF66', '#4C9410'),
    accent: drawCitrusWheel('lime'),
  },
  'orange-juice': {
    tint: TINTS.orange,
    subject: drawJuiceBottle('#FFA629', '#E8590C'),
    accent: drawCitrusWheel('orange'),
  },
  'grapefruit-juice': {
    tint: TINTS.red,
    subject: drawJuiceBottle('#FB9381', '#E8524A'),
    accent: drawCitrusWheel('grapefruit'),
  },
  'pineapple-juice': {
    tint: TINTS.yellow,
    subject: drawJuiceBottle('#FBD84E', '#3FA34D'),
    accent: drawPineapple(),
  },
  'apple-juice': {
    tint: TINTS.red,
    subject: drawJuiceBottle('#F0C24F', '#D13030'),
    accent: drawApple(),
  },
  'cranberry-juice': {
    tint: TINTS.pink,
    subject: drawJuiceBottle('#EB4F6B', '#B3173A'),
    accent: drawRoundBerries('#C4162F'),
  },
  'pomegranate-juice': {
    tint: TINTS.red,
    subject: drawJuiceBottle('#94173A', '#D92B4B'),
    accent: drawPomegranate(),
  },
  'sour-cherry-juice': {
    tint: TINTS.pink,
    subject: drawJuiceBottle('#7A1430', '#5C9A35'),
    accent: drawCherries('#D11F3F'),
  },
  'red-grape-juice': {
    tint: TINTS.purple,
    subject: drawJuiceBottle('#6E2459', '#9350AE'),
    accent: drawGrapes('#A352BD'),
  },
  'white-grape-juice': {
    tint: TINTS.yellow,
    subject: drawJuiceBottle('#F2E7A0', '#C2A83A'),
    accent: drawGrapes('#BFCF4C'),
  },
  'tomato-juice': {
    tint: TINTS.red,
    subject: drawJuiceBottle('#D1361F', '#3FA34D'),
    accent: drawTomato(),
  },
  'carrot-juice': {
    tint: TINTS.orange,
    subject: drawJuiceBottle('#FC9A3F', '#3FA34D'),
    accent: drawCarrot(),
  },
  'beetroot-juice': {
    tint: TINTS.pink,
    subject: drawJuiceBottle('#761446', '#C2357A'),
    accent: drawBeetroot(),
  },
  'peach-nectar': {
    tint: TINTS.orange,
    subject: drawJuiceBottle('#FDC288', '#F2705A'),
    accent: drawStoneFruit('#FDA769', '#F6705A'),
  },
  'apricot-nectar': {
    tint: TINTS.amber,
    subject: drawJuiceBottle('#F59A33', '#B9651E'),
    accent: drawStoneFruit('#FFC247', '#FDAE35'),
  },
  'mango-nectar': {
    tint: TINTS.yellow,
    subject: drawJuiceBottle('#FCAE17', '#E8502A'),
    accent: drawMango(),
  },
  'guava-nectar': {
    tint: TINTS.green,
    subject: drawJuiceBottle('#F99FA6', '#6BAE33'),
    accent: drawGuava(),
  },
  'coconut-water': {
    tint: TINTS.teal,
    subject: drawJuiceBottle('#F5F5E6', '#1FA591'),
    accent: drawCoconut('#6FAE3E'),
  },
  verjus: { tint: TINTS.lime, subject: drawFlask('#CFDD84'), accent: drawGrapes('#6DB83A') },
};
