// Enlarges each drink until it fills the picture, whatever its glass and garnish.
import { SPRIG_HEIGHT } from './garnish/onSurface.js';
import { applyTransform, clampValue } from './graphics/index.js';

const ANCHOR = [500, 915];
const TOP_MARGIN = 96;
const STEAM_HEIGHT = 190;
// How far each garnish kind reaches above the rim or the mound.
const GARNISH_HEIGHTS = {
  sprig: SPRIG_HEIGHT,
  branch: 190,
  stick: 170,
  straw: 140,
  slice: 140,
  twist: 120,
  piece: 125,
};

export function calculateZoom({ recipe, vessel, liquid, mound, garnishes }) {
  const crestY = Math.min(vessel.rimY, liquid.surfaceY - mound.height);
  const garnishTops = garnishes.map(({ kind }) => {
    const restsOnMound = kind === 'sprig' || kind === 'piece';
    return (restsOnMound ? crestY : vessel.rimY) - (GARNISH_HEIGHTS[kind] ?? 0);
  });
  const topY = Math.min(
    crestY - (recipe.temperature === 'hot' ? STEAM_HEIGHT : 70),
    ...garnishTops,
  );
  return clampValue((ANCHOR[1] - TOP_MARGIN) / (ANCHOR[1] - topY), 1, vessel.maxZoom);
}

export function applyZoom(zoom, children) {
  const position = ANCHOR.map((coordinate) => coordinate * (1 - zoom));
  return applyTransform({ position, scale: zoom }, children);
}
