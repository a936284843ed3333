import { listGarnishes } from './garnish/listGarnishes.js';
import { createMound } from './garnish/mound.js';
import { createRandom } from './graphics/index.js';
import { createLiquid } from './liquid/createLiquid.js';
import { createVessel } from './vessel/geometry.js';
import { pickPorcelainStyle } from './vessel/porcelainPatterns.js';
import { getVesselShape } from './vessel/shapes.js';

const FROZEN_HEADROOM = 10;

/** Derives from `recipe` everything that the drawing functions read. */
export function createScene(recipe, backdrop, carbonatedIds) {
  const { look } = recipe;
  const vessel = createVessel(getVesselShape(recipe.glass));
  const liquid = createLiquid(
    look,
    vessel,
    look.ice === 'frozen' ? FROZEN_HEADROOM : vessel.headroom,
  );
  const garnishes = listGarnishes(recipe);
  return {
    recipe,
    backdrop,
    vessel,
    liquid,
    garnishes,
    mound: createMound({ recipe, vessel, liquid, garnishes }),
    isCarbonated: recipe.ingredients.some((line) => carbonatedIds.has(line.ingredientId)),
    porcelainStyle: pickPorcelainStyle(createRandom(`${recipe.id}/porcelain`)),
  };
}
