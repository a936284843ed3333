import { LANGUAGES } from '../../../../src/constants/vocabulary.js';
import {
  clampValue,
  createRandom,
  getHueDistance,
  interpolateValue,
  measureColor,
} from '../graphics/index.js';
import { BACKDROPS } from './palettes.js';

// In a grid of up to five columns, a card touches those up to five indexes away.
const MAX_COLUMN_COUNT = 5;
const PHONE_COLUMN_COUNT = 2;
const MIN_CONTRAST = 0.85;
const WATER_HUE = 235;
// The copper mug hides its drink, so the metal is what must stand out.
const COPPER_LOOK = { color: '#b6603a', clarity: 'opaque' };
const SIMILAR_HUE_DISTANCE = 36;

/** Scores from 0 to 1 how well a liquid stands out from `backdrop`. */
function measureContrast({ color, clarity }, backdrop) {
  const { lightness, chroma, hue } = measureColor(color);
  const lightnessContrast = clampValue(
    Math.abs(lightness - backdrop.lightness) / (chroma > 0.12 ? 0.13 : 0.25),
  );
  // A colourless drink takes on the wall's colour, and reads as water only against a blue one.
  const isColorless = chroma < 0.055 && lightness > 0.8 && clarity === 'clear';
  const hueContrast = isColorless
    ? 2 - getHueDistance(WATER_HUE, backdrop.hue) / 42
    : getHueDistance(hue, backdrop.hue) / 50;
  // A mid-tone liquid is close in lightness to every backdrop, so hue has the greater range.
  return clampValue(Math.min(interpolateValue(0.45, 1, lightnessContrast), hueContrast));
}

/** Returns a Map from each recipe id to a Map from its neighbours' ids to their index distance. */
function findNeighbours(recipes) {
  const neighbours = new Map(recipes.map(({ id }) => [id, new Map()]));
  const addNeighbour = (id, neighbourId, distance) => {
    const distances = neighbours.get(id);
    distances.set(neighbourId, Math.min(distance, distances.get(neighbourId) ?? Infinity));
  };
  for (const language of LANGUAGES) {
    const { compare } = new Intl.Collator(language);
    const sorted = recipes.toSorted((first, second) =>
      compare(first.name[language], second.name[language]),
    );
    sorted.forEach(({ id }, index) => {
      sorted.slice(index + 1, index + 1 + MAX_COLUMN_COUNT).forEach((follower, offset) => {
        addNeighbour(id, follower.id, offset + 1);
        addNeighbour(follower.id, id, offset + 1);
      });
    });
  }
  return neighbours;
}

function measureClash(recipe, backdrop, neighbour) {
  const isClose = neighbour.distance <= PHONE_COLUMN_COUNT;
  if (backdrop === neighbour.backdrop) return isClose || recipe.glass === neighbour.glass ? 6 : 2;
  return isClose && getHueDistance(backdrop.hue, neighbour.backdrop.hue) < SIMILAR_HUE_DISTANCE
    ? 1
    : 0;
}

function chooseBackdrop(recipe, neighbours) {
  const candidates = BACKDROPS.map((backdrop) => {
    const contrast = measureContrast(
      recipe.glass === 'copper-mug' ? COPPER_LOOK : recipe.look,
      backdrop,
    );
    const contrastCost = contrast < MIN_CONTRAST ? 0.5 + 7 * (MIN_CONTRAST - contrast) : 0;
    const clashCost = neighbours.reduce(
      (sum, neighbour) => sum + measureClash(recipe, backdrop, neighbour),
      0,
    );
    const tieBreaker = createRandom(`${recipe.id}/${backdrop.id}`).nextFloat(0, 0.1);
    return { backdrop, cost: contrastCost + clashCost + tieBreaker };
  });
  return candidates.sort((first, second) => first.cost - second.cost)[0].backdrop;
}

/**
 * Returns a Map from recipe id to backdrop, by greedy graph colouring. The visiting order and the
 * tie-breakers depend only on ids, so adding a recipe changes few other assignments.
 */
export function assignBackdrops(recipes) {
  const neighbourDistances = findNeighbours(recipes);
  const getPriority = ({ id }) => createRandom(id).nextFloat();
  const assignments = new Map();
  for (const recipe of recipes.toSorted(
    (first, second) => getPriority(first) - getPriority(second),
  )) {
    const neighbours = [...neighbourDistances.get(recipe.id)]
      .filter(([id]) => assignments.has(id))
      .map(([id, distance]) => ({ ...assignments.get(id), distance }));
    assignments.set(recipe.id, {
      glass: recipe.glass,
      backdrop: chooseBackdrop(recipe, neighbours),
    });
  }
  return new Map([...assignments].map(([id, { backdrop }]) => [id, backdrop]));
}
