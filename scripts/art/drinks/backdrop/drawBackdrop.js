import {
  addPoints,
  applyBlur,
  applyTransform,
  createFixedGradient,
  createVerticalGradient,
  drawGlow,
  fillPath,
  getPolarPoint,
  mapRange,
  mixColors,
  ORIGIN,
  setAlpha,
  traceCanvas,
  traceLens,
  tracePolygon,
} from '../graphics/index.js';

const TABLE_DEPTH = 230;
const SUNLIGHT = '#fff4dc';

function drawSunbeams(backdrop, random) {
  const getTint = (alpha) => setAlpha(mixColors(backdrop.light, SUNLIGHT, 0.5), alpha);
  const shift = random.nextOffset(90);
  const stops = {
    8: getTint(0),
    16: getTint(0.13),
    33: getTint(0.14),
    41: getTint(0.02),
    48: getTint(0.17),
    80: getTint(0.18),
    92: getTint(0),
  };
  return fillPath(traceCanvas(), createFixedGradient(stops, [shift, 640], [510 + shift, 200]));
}

function drawWindowPanes(backdrop, random) {
  const left = random.nextFloat(30, 130);
  const getSkewedPoint = (across, down) => [left + across, across * 0.34 + down - 150];
  const panes = [0, 290].flatMap((across) =>
    [0, 320].map((down) =>
      tracePolygon([
        getSkewedPoint(across, down),
        getSkewedPoint(across + 255, down),
        getSkewedPoint(across + 255, down + 285),
        getSkewedPoint(across, down + 285),
      ]),
    ),
  );
  return applyBlur(13, fillPath(panes.join(''), mixColors(backdrop.light, SUNLIGHT, 0.5), 0.2));
}

function drawPalmShadow(backdrop, random) {
  const traceFrond = () =>
    mapRange(26, (progress, index) => {
      const root = [progress * 520, progress ** 2 * 110];
      const angle =
        progress * 0.4 + (index % 2 ? 1 : -1) * (1 - progress * 0.75) + random.nextOffset(0.08);
      return traceLens(root, addPoints(root, getPolarPoint(angle, 270 - progress * 90)), 26);
    }).join('');
  return [
    drawSunbeams(backdrop, random),
    applyBlur(
      7,
      applyTransform(
        { position: [-130, -10], rotation: random.nextFloat(14, 34) },
        fillPath(traceFrond(), backdrop.dark, 0.24),
      ),
    ),
  ];
}

export function drawBackdrop({ recipe, vessel, backdrop }, random) {
  const { base, light, dark } = backdrop;
  const tableY = vessel.baseY - TABLE_DEPTH;
  const wall = createFixedGradient(
    { 0: mixColors(base, light, 0.1), 100: mixColors(base, dark, 0.52) },
    ORIGIN,
    [1000, 400],
  );
  const tableColor = mixColors(base, light, 0.32);
  const table = createVerticalGradient({
    0: setAlpha(tableColor, 0),
    4: setAlpha(tableColor, 0.2),
    11: setAlpha(tableColor, 0.85),
    16: tableColor,
    100: mixColors(base, light, 0.48),
  });
  const drawWallLight = recipe.styles.includes('tropical')
    ? drawPalmShadow
    : random.pickItem([drawSunbeams, drawWindowPanes]);
  return [
    fillPath(traceCanvas(), wall),
    drawGlow([400, 440], [620, 600], light, 0.3),
    drawWallLight(backdrop, random),
    fillPath(traceCanvas(tableY), table),
    drawGlow([380, vessel.baseY], [620, 170], light, 0.68),
    drawGlow([1050, tableY + 70], [500, 260], dark, 0.22),
  ];
}
