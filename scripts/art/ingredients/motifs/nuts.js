import { fillOutlined, fillShaded } from '../shading.js';
import {
  buildEllipsePath,
  fillCircle,
  fillPath,
  mirrorShape,
  repeatShape,
  strokePath,
  transformShape,
} from '../svg.js';

export function drawAlmonds() {
  const almond = [
    fillShaded('M0 -28C14 -16 20 4 15 16C10 28 -10 28 -15 16C-20 4 -14 -16 0 -28Z', '#C47D3E'),
    strokePath('M0 -17V18M-6 -10Q-11 4 -8 15M6 -10Q11 4 8 15', '#96562A', 1.4),
  ];
  return repeatShape(almond, [-16, -3, -18], [16, 6, 26]);
}

export function drawPistachios() {
  const pistachio = [
    fillShaded(buildEllipsePath(12, 21, [0, -3]), '#8DBF3F', {
      texture: fillCircle(8, '#A2587A', [7, -19]),
    }),
    mirrorShape(fillOutlined('M0 24C22 22 22 -10 12 -22Q9 0 0 13Z', '#F0DAB0')),
  ];
  return repeatShape(pistachio, [-16, -5, -20], [16, 8, 24]);
}

export function drawWalnut() {
  const kernelHalf = [
    fillPath(
      'M2 -21C10 -28 18 -20 16 -14C25 -12 24 -2 20 1C27 8 20 16 16 16C14 26 4 26 2 18Z',
      '#E6B673',
    ),
    strokePath('M9 -16Q6 -9 13 -6M8 1H15M13 8Q6 10 9 17', '#A86E35', 2),
  ];
  return [
    fillShaded('M0 -36C40 -28 42 30 0 35C-42 30 -40 -28 0 -36Z', '#B57C45'),
    fillPath(buildEllipsePath(26, 29), '#74461F'),
    mirrorShape(kernelHalf),
    strokePath('M0 -6V8', '#E6B673', 6),
  ];
}

export function drawPeanut() {
  const dimples = repeatShape(
    strokePath('M-6 0H-4M4 0H6', '#A87438', 2.4),
    [0, -24],
    [0, -15],
    [0, 14],
    [0, 23],
  );
  const shellPath =
    'M0 -36C18 -36 20 -16 13 -5Q10 0 14 6C22 20 16 36 0 36S-22 20 -14 6Q-10 0 -13 -5C-20 -16 -18 -36 0 -36Z';
  return transformShape(fillShaded(shellPath, '#DBA760', { texture: dimples }), { angle: 38 });
}

export function drawPineNut() {
  return fillOutlined('M0 -8C4 -5 6 7 0 7S-4 -5 0 -8Z', '#FBEBC0');
}

export function drawPineCone() {
  const scalePath = 'M-9 -6Q-9 5 0 9Q9 5 9 -6Q0 -12 -9 -6Z';
  const coneScale = [fillPath(scalePath, '#94592E'), strokePath(scalePath, '#D9A56C', 1.6)];
  return repeatShape(
    coneScale,
    [0, 26],
    [-8, 15],
    [8, 15],
    [-15, 3],
    [15, 3],
    [0, 4],
    [-17, -10],
    [17, -10],
    [0, -8],
    [-8, -21],
    [8, -21],
  );
}

export function drawChickpea() {
  const chickpeaPath = 'M0 -8Q1 -6 3 -5.5C9 -2 7 6.5 0 6.5S-9 -2 -3 -5.5Z';
  return [
    fillPath(chickpeaPath, '#F2CC6B'),
    strokePath(`${chickpeaPath}M0 -6Q3 -2 1 2`, '#B98A35', 0.9),
  ];
}

export function drawChickpeas() {
  return repeatShape(drawChickpea(), [0, -15, 0, 2.2], [-16, 12, 90, 2.2], [16, 12, 200, 2.2]);
}

export function drawSesameSeeds() {
  const seed = fillPath('M0 -11C7 -4 9 9 0 9S-7 -4 0 -11Z', '#C99A55');
  return repeatShape(
    seed,
    [0, 0, 20],
    [-20, -12, -30],
    [4, -24, 70],
    [22, -5, 10],
    [13, 21, 130],
    [-16, 16, -70],
  );
}
