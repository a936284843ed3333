// Long items. Each points up from the origin and takes its length from the vessel.
import {
  addPoints,
  applyClip,
  applyTransform,
  createHorizontalGradient,
  darkenColor,
  fillEllipse,
  fillPath,
  getPolarPoint,
  mapRange,
  ORIGIN,
  strokePath,
  traceEllipse,
  traceLens,
  traceLine,
  traceRectangle,
  traceRibbon,
  WHITE,
} from '../graphics/index.js';
import { FRUITS } from './cutFruit.js';
import { drawLeaf } from './leaves.js';

const CELERY_LEAF = {
  widthRatio: 0.28,
  serration: 0.5,
  veinCount: 3,
  relief: 0.4,
  colors: ['#e0f49c', '#94cc50', '#54982e'],
};

function traceRod(halfWidth, length) {
  return (
    traceRectangle(-halfWidth, -length, halfWidth * 2, length) +
    traceEllipse(ORIGIN, [halfWidth, halfWidth / 2])
  );
}

function drawStriations(random, halfWidth, length, colors) {
  return mapRange(length / 4, () => {
    const start = [random.nextOffset(halfWidth - 2), -random.nextFloat(0, length - 70)];
    const end = addPoints(start, [0, -random.nextFloat(20, 70)]);
    return fillPath(
      traceLens(start, end, 1.4),
      random.pickItem(colors),
      random.nextFloat(0.2, 0.55),
    );
  });
}

export function drawCinnamonStick(random, length) {
  const halfWidth = 18;
  const bark = createHorizontalGradient({
    0: '#6b2f12',
    20: '#c47c42',
    47: '#8e451a',
    56: '#3d1607',
    65: '#b06632',
    100: '#56220b',
  });
  const scrolls = [-1, 1].map((side) => {
    const spiral = traceLine(
      mapRange(36, (progress) =>
        getPolarPoint(1.2 + progress * 10, halfWidth * (0.58 - progress * 0.48)),
      ),
    );
    return applyTransform(
      { position: [-side * halfWidth * 0.42, -length], scale: [side, 0.85] },
      strokePath(spiral, '#d08d52', 3),
    );
  });
  return [
    fillPath(traceRod(halfWidth, length), bark),
    drawStriations(random, halfWidth, length, ['#381305', '#e6ae74']),
    fillEllipse([0, -length], [halfWidth, halfWidth * 0.62], '#2c1005'),
    scrolls,
  ];
}

export function drawCeleryStalk(random, length) {
  const ribs = createHorizontalGradient({
    0: '#7fae44',
    22: '#dcf0a4',
    55: '#9cc95a',
    80: '#cbe68c',
    100: '#6a9a38',
  });
  return [
    fillPath(traceRod(21, length - 20), ribs),
    drawStriations(random, 21, length - 20, ['#5c8e2e', '#f0fac8']),
    [-74, 66, -36, 30, -4].map((rotation, index) =>
      applyTransform({ position: [rotation * 0.22, 28 - length], rotation }, [
        strokePath('M0 0V-44', '#b4d872', 8),
        applyTransform(
          { position: [0, -36] },
          drawLeaf(random, CELERY_LEAF, 52 + index * 11, 0.4 - index * 0.1),
        ),
      ]),
    ),
  ];
}

export function drawCucumberRibbon(random, length) {
  const { flesh, skin } = FRUITS.cucumber;
  const phase = random.nextAngle();
  const listEdgePoints = (across) =>
    mapRange(40, (progress) => [
      Math.sin(phase + progress * 9) * 16 + across * 28,
      -progress * (length - 40) + across * 12,
    ]);
  return [
    fillPath(traceRibbon(listEdgePoints(-1), listEdgePoints(1)), flesh[2]),
    fillPath(traceRibbon(listEdgePoints(-0.75), listEdgePoints(0.75)), flesh[0]),
    fillPath(traceRibbon(listEdgePoints(-0.32), listEdgePoints(0.32)), flesh[1]),
    listEdgePoints(0)
      .slice(1, -1)
      .map((center) =>
        fillEllipse(addPoints(center, [random.nextOffset(6), 0]), [1.8, 4], WHITE, 0.8),
      ),
    [-1, 1].map((side) => strokePath(traceLine(listEdgePoints(side)), skin[1], 4.5)),
  ];
}

const STRAW_COLORS = ['#d8342c', '#2c7a56', '#eda31c', '#2a62ad', '#e0628a', '#1f9aa0'];
const PAPER_COLOR = '#fbf5e8';

export function drawStraw(random, length) {
  const color = random.pickItem(STRAW_COLORS);
  const outline = traceRod(11, length);
  const shading = createHorizontalGradient({
    0: '#00000026',
    28: '#ffffff59',
    55: '#ffffff00',
    100: '#00000059',
  });
  const stripes = mapRange(length / 46 + 1, (_, index) =>
    traceLine([-16, 16].map((edgeX) => [edgeX, index * 46 - length - edgeX * 0.8])),
  );
  return [
    fillPath(outline, PAPER_COLOR),
    applyClip(outline, strokePath(stripes.join(''), color, 17)),
    fillPath(outline, shading),
    fillEllipse([0, -length], [11, 4.6], PAPER_COLOR),
    fillEllipse([0, -length], [8.6, 3.2], darkenColor(color, 0.5)),
  ];
}
