import { addPoints, clampValue } from '../graphics/index.js';
import { HEAD_HEIGHT } from '../liquid/foam.js';

function measureMound({ recipe, vessel, liquid, garnishes, hasHead }) {
  const hasKind = (kind) => garnishes.some((garnish) => garnish.kind === kind);
  const headroom = vessel.rimHeight - liquid.level;
  if (hasKind('cream')) return { height: 165, radius: Math.min(liquid.radius, 165), exponent: 1.2 };
  if (hasKind('scoop'))
    return { height: 138, radius: Math.min(liquid.radius * 0.82, 128), exponent: 3 };
  const heights = { none: 0, few: 26, cubes: 54, large: 66, crushed: headroom + 48, frozen: 84 };
  return {
    height: hasHead ? HEAD_HEIGHT : heights[recipe.look.ice],
    radius: Math.min(liquid.radius, vessel.rimRadius - 10),
    exponent: 2.2,
  };
}

/** Describes whatever rises from the liquid (ice, slush, cream), on which toppings rest. */
export function createMound(scene) {
  const { vessel, liquid } = scene;
  const { height, radius, exponent } = measureMound(scene);

  /** Maps a point of the unit disc, seen from above, onto the mound. */
  function getPoint([across, depth]) {
    const elevation = height * (1 - clampValue(Math.hypot(across, depth)) ** exponent);
    return addPoints(vessel.getAxisPoint(liquid.level + elevation), [
      across * radius,
      depth * radius * vessel.tilt,
    ]);
  }

  return { height, radius, getPoint };
}
