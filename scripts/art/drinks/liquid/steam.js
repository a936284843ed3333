import {
  applyWarp,
  createVerticalGradient,
  fillPath,
  mapRange,
  traceRibbon,
  WHITE,
} from '../graphics/index.js';

const STEAM_HEIGHT = 310;
const WISP_PAINT = createVerticalGradient({
  0: '#ffffff00',
  55: WHITE,
  80: '#ffffffcc',
  100: '#ffffff00',
});

export function drawSteam({ vessel, liquid }, random) {
  const basePhase = random.nextAngle();

  function drawWisp(plumeIndex, width, opacity) {
    const startX = vessel.centerX + plumeIndex * 52 + random.nextOffset(8);
    const phase = basePhase + plumeIndex * 0.9 + random.nextFloat(0, 0.5);
    const edges = [-1, 1].map((side) =>
      mapRange(36, (rise) => {
        const sway = Math.sin(rise * 7 + phase) * (12 + rise * 34);
        const spread = width * Math.sin(rise * Math.PI) * (1 + 0.7 * Math.sin(rise * 11 + phase));
        return [startX + sway + side * spread, liquid.surfaceY - 10 - rise * STEAM_HEIGHT];
      }),
    );
    return fillPath(traceRibbon(...edges), WISP_PAINT, opacity);
  }

  const plumes = [-1, 0, 1].map((plumeIndex) => [
    drawWisp(plumeIndex, 24, 0.15),
    mapRange(2, () => drawWisp(plumeIndex, random.nextFloat(2, 7), 0.25)),
  ]);
  return applyWarp({ frequency: 0.012, strength: 52, blurRadius: 3.4, margin: 0.3 }, plumes);
}
