import { clampValue } from '../graphics/index.js';
import { drawStraw } from '../produce/stalks.js';
import { findByLine, GARNISHES } from './garnishes.js';
import { findInclusion } from './inclusions.js';

const MAX_PIECE_COUNT = 3;

// Grain [radius, flatness] and [light, base, dark] colours of each `look.rim`.
const CRUSTS = {
  salt: { grain: [3.6, 0.9], colors: ['#ffffff', '#f6f8fa', '#c8d2da'] },
  sugar: { grain: [2.8, 0.9], colors: ['#ffffff', '#fdf9f0', '#dcd4c4'] },
  'chilli-powder': { grain: [3, 0.9], colors: ['#f0642c', '#c42c14', '#7c160a'] },
  sumac: { grain: [3, 0.9], colors: ['#b04450', '#7e1c2c', '#480e1a'] },
  'desiccated-coconut': { grain: [7, 0.35], colors: ['#ffffff', '#fffcf2', '#dccfb4'] },
};

/** Lists all that is on or in the drink. Throws if a line that must be shown has no drawing. */
export function listGarnishes(recipe, vessel) {
  const { look, ingredients: lines } = recipe;

  function createGarnish(line, definition, role) {
    const id = `${role} "${line.ingredientId}"`;
    if (!definition) {
      throw new Error(`Recipe "${recipe.id}": no drawing for ${id} (unitLabel ${line.unitLabel}).`);
    }
    const countPerServing = Math.round((line.count ?? 1) / recipe.baseServings);
    return { id, count: clampValue(countPerServing, 1, MAX_PIECE_COUNT), ...definition };
  }

  const garnishes = lines.flatMap((line) => {
    const { ingredientId, optional } = line;
    if (ingredientId === look.rim) {
      return { kind: 'crust', ...createGarnish(line, CRUSTS[ingredientId], 'rim') };
    }
    const isFloating = look.floating?.includes(ingredientId);
    const floating =
      isFloating && createGarnish(line, findInclusion(line, recipe, vessel), 'floating ingredient');
    const isTopping = optional || ingredientId === 'whipped-cream';
    const topping = isTopping && createGarnish(line, findByLine(GARNISHES, line), 'garnish');
    return floating && floating.kind === topping.kind
      ? [floating]
      : [floating, topping].filter(Boolean);
  });
  return look.straw ? [{ id: 'straw', kind: 'straw', draw: drawStraw }, ...garnishes] : garnishes;
}
