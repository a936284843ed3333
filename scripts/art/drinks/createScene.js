import { calculateZoom } from './framing.js';
import { listGarnishes } from './garnish/listGarnishes.js';
import { createMound } from './garnish/mound.js';
import { createRandom } from './graphics/index.js';
import { createLiquid } from './liquid/createLiquid.js';
import { createVessel } from './vessel/geometry.js';
import { pickPorcelainStyle } from './vessel/porcelainPatterns.js';
import { getVesselShape } from './vessel/shapes.js';

// Slush and a head of foam are heaped to the brim.
const BRIM_HEADROOM = 6;

/** Derives from `recipe` everything that the drawing functions read. */
export function createScene(recipe, backdrop, carbonatedIds) {
  const { look } = recipe;
  const vessel = createVessel(getVesselShape(recipe.glass));
  const garnishes = listGarnishes(recipe, vessel);
  const hasHead = look.foam === 'thick' && vessel.canHoldHead;
  const liquid = createLiquid(
    look,
    vessel,
    look.ice === 'frozen' || hasHead ? BRIM_HEADROOM : vessel.headroom,
  );
  const drink = { recipe, vessel, liquid, garnishes, hasHead };
  const mound = createMound(drink);
  return {
    ...drink,
    backdrop,
    mound,
    zoom: calculateZoom({ ...drink, mound }),
    isCarbonated: recipe.ingredients.some((line) => carbonatedIds.has(line.ingredientId)),
    porcelainStyle: pickPorcelainStyle(createRandom(`${recipe.id}/porcelain`)),
  };
}
