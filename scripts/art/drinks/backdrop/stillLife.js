// The ingredient that defines a drink lies on the table beside it, to tell similar drinks apart.
import { applyTransform, CANVAS_SIZE } from '../graphics/index.js';
import { PROPS } from './props.js';

// Millilitres or grams a serving from which an ingredient is the body of a drink, not a seasoning.
const MAIN_AMOUNT = 60;
// The app crops the sides of a picture in its portrait frame.
const MAX_DISTANCE_FROM_CENTER = 272;
const FOREGROUND_Y = 922;

/** Prefers the ingredient that the name mentions first, then the most plentiful one. */
function findProp({ recipe, garnishes }) {
  const name = recipe.name.en.toLowerCase();
  const candidates = recipe.ingredients
    .filter((line) => !line.optional)
    .flatMap(({ ingredientId, amountMl, count, unitLabel }) => {
      const word = Object.keys(PROPS).find((key) => PROPS[key].ids.test(ingredientId));
      const amount = (amountMl ?? (unitLabel === 'g' ? count : 0)) / recipe.baseServings;
      return word ? { ...PROPS[word], nameIndex: name.indexOf(word), amount } : [];
    });

  const [named] = candidates
    .filter(({ nameIndex }) => nameIndex >= 0)
    .sort((first, second) => first.nameIndex - second.nameIndex);
  if (named) return named;

  const isUngarnished = garnishes.every(({ kind }) =>
    ['straw', 'crust', 'dust', 'sprinkle'].includes(kind),
  );
  const minAmount = isUngarnished ? 0 : MAIN_AMOUNT;
  return candidates
    .sort((first, second) => second.amount - first.amount)
    .find(({ amount }) => amount >= minAmount);
}

/** Returns the prop as { behind } or { inFront } of the vessel, or {} if the recipe has none. */
export function drawStillLife(scene, random) {
  const { vessel, zoom } = scene;
  const prop = findProp(scene);
  if (!prop) return {};

  const leftmostX = CANVAS_SIZE / 2 - MAX_DISTANCE_FROM_CENTER / zoom;
  if (prop.isTall) {
    const position = [leftmostX, vessel.baseY - 70];
    return { behind: applyTransform({ position, scale: 1.25 / zoom }, prop.draw(random)) };
  }
  if (vessel.saucerRadius) {
    const position = [leftmostX - 18, FOREGROUND_Y];
    return { inFront: applyTransform({ position, scale: 0.88 / zoom }, prop.draw(random)) };
  }
  const position = [
    Math.max(leftmostX, vessel.centerX - vessel.baseRadius - 100),
    vessel.baseY + 32,
  ];
  return { inFront: applyTransform({ position, scale: 1.04 / zoom }, prop.draw(random)) };
}
