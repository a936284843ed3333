import {
  addPoints,
  applyBlur,
  applyClip,
  createSphereGradient,
  darkenColor,
  drawGrain,
  fillPath,
  lightenColor,
  mapRange,
  mixColors,
  traceLens,
  traceRoundedPolygon,
  WHITE,
} from '../graphics/index.js';

function drawCrystals(path, color) {
  return [
    drawGrain(path, { color: darkenColor(color, 0.16), frequency: 0.07, opacity: 0.32 }),
    drawGrain(path, { color: mixColors(color, WHITE, 0.75), frequency: 0.15, opacity: 0.5 }),
  ];
}

function drawPeak({ vessel, liquid, mound }, random) {
  const { top: color, radius, level } = liquid;
  const crest = mapRange(22, (progress) => {
    const across = 2 * progress - 1;
    const lump = random.nextOffset(10) * Math.sin(progress * Math.PI) ** 0.5;
    const tip = 20 * Math.exp(-(((across - 0.05) * 4.5) ** 2));
    return addPoints(mound.getPoint([across, 0]), [0, lump - tip]);
  });
  const outline = traceRoundedPolygon([
    ...crest,
    ...vessel.listArcPoints(level, [1, -1], vessel.getInnerRadius),
  ]);
  const highlight = mixColors(lightenColor(color, 0.3), WHITE, 0.3);
  const folds = [0.2, 0.5, 0.8].map((rise) => {
    const halfSpan = radius * (1 - rise * 0.7);
    const center = vessel.getAxisPoint(level + rise * mound.height);
    const [start, end] = [addPoints(center, [-halfSpan, 4]), addPoints(center, [halfSpan, -22])];
    return [
      fillPath(traceLens(start, end, 52, 30), darkenColor(color, 0.2), 0.42),
      fillPath(traceLens(start, end, 28, 8), highlight, 0.7),
    ];
  });
  return [
    fillPath(
      outline,
      createSphereGradient([highlight, lightenColor(color, 0.14), darkenColor(color, 0.1)]),
    ),
    applyClip(outline, applyBlur(3.5, folds)),
    drawCrystals(outline, color),
  ];
}

export function drawSlush(scene, random) {
  return {
    near: drawCrystals(scene.liquid.outline, scene.liquid.base),
    exposed: drawPeak(scene, random),
  };
}
