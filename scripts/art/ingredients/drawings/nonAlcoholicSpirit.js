import { drawSparklingWineBottle, drawSpiritBottle } from '../containers/bottles.js';
import { drawBarrel } from '../containers/packaging.js';
import { drawRoundBerries } from '../motifs/berries.js';
import { drawCitrusWheel } from '../motifs/citrus.js';
import { drawAgave, drawLeafSprig } from '../motifs/leaves.js';
import { drawSugarCane } from '../motifs/vegetables.js';
import { drawBubbles } from '../motifs/water.js';
import { TINTS } from './tints.js';

export const NON_ALCOHOLIC_SPIRIT_DRAWINGS = {
  'non-alcoholic-gin': {
    tint: TINTS.teal,
    subject: drawSpiritBottle('#84D2D6', '#1B8793'),
    accent: drawRoundBerries('#5468B0'),
  },
  'non-alcoholic-rum': {
    tint: TINTS.brown,
    subject: drawSpiritBottle('#96481C', '#C7362F'),
    accent: drawSugarCane(),
  },
  'non-alcoholic-whisky': {
    tint: TINTS.amber,
    subject: drawSpiritBottle('#DE9426', '#7A4A2B'),
    accent: drawBarrel(),
  },
  'non-alcoholic-tequila': {
    tint: TINTS.yellow,
    subject: drawSpiritBottle('#F2DC8A', '#2E9684'),
    accent: drawAgave(),
  },
  'non-alcoholic-aperitif': {
    tint: TINTS.orange,
    subject: drawSpiritBottle('#F04A1F', '#2B6CB8'),
    accent: drawCitrusWheel('orange'),
  },
  'non-alcoholic-vermouth': {
    tint: TINTS.red,
    subject: drawSpiritBottle('#85233A', '#C9992E'),
    accent: drawLeafSprig('narrow', '#83B07A'),
  },
  'non-alcoholic-sparkling-wine': {
    tint: TINTS.yellow,
    subject: drawSparklingWineBottle(),
    accent: drawBubbles('#E0A820'),
  },
};
