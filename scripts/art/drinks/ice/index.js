import { drawCrushedIce } from './crushed.js';
import { drawCubes } from './cubes.js';
import { drawSlush } from './slush.js';

const ICE_RENDERERS = {
  none: () => ({}),
  few: drawCubes,
  cubes: drawCubes,
  large: drawCubes,
  crushed: drawCrushedIce,
  frozen: drawSlush,
};

/** Returns the optional layers { submerged, near, exposed } for the recipe's `look.ice`. */
export function drawIce(scene, random) {
  return ICE_RENDERERS[scene.recipe.look.ice](scene, random);
}
