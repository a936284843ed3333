import { LANGUAGES } from '../../../../src/constants/vocabulary.js';
import { clampValue, createRandom, getHueDistance, measureColor } from '../graphics/index.js';
import { BACKDROPS } from './palettes.js';

// In a grid of up to five columns, a card touches those up to five indexes away.
const MAX_COLUMN_COUNT = 5;
const MIN_CONTRAST = 0.8;
const WATER_HUE = 235;
const SIMILAR_HUE_DISTANCE = 40;
const SIMILAR_LIGHTNESS_DISTANCE = 0.12;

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
    : getHueDistance(hue, backdrop.hue) / 45;
  return clampValue(Math.min(lightnessContrast, hueContrast));
}

function findNeighbourIds(recipes) {
  const neighbourIds = new Map(recipes.map(({ id }) => [id, new Set()]));
  for (const language of LANGUAGES) {
    const { compare } = new Intl.Collator(language);
    const sorted = recipes.toSorted((first, second) =>
      compare(first.name[language], second.name[language]),
    );
    sorted.forEach(({ id }, index) => {
      for (const follower of sorted.slice(index + 1, index + 1 + MAX_COLUMN_COUNT)) {
        neighbourIds.get(id).add(follower.id);
        neighbourIds.get(follower.id).add(id);
      }
    });
  }
  return neighbourIds;
}

function measureClash(recipe, backdrop, neighbour) {
  if (backdrop === neighbour.backdrop) return 3;
  const isSimilar =
    getHueDistance(backdrop.hue, neighbour.backdrop.hue) < SIMILAR_HUE_DISTANCE &&
    Math.abs(backdrop.lightness - neighbour.backdrop.lightness) < SIMILAR_LIGHTNESS_DISTANCE;
  return isSimilar && recipe.glass === neighbour.glass ? 1 : 0;
}

function chooseBackdrop(recipe, neighbours) {
  const candidates = BACKDROPS.map((backdrop) => {
    const contrast = measureContrast(recipe.look, backdrop);
    const contrastCost = contrast < MIN_CONTRAST ? 1 + 3 * (MIN_CONTRAST - contrast) : 0;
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
  const neighbourIds = findNeighbourIds(recipes);
  const getPriority = ({ id }) => createRandom(id).nextFloat();
  const assignments = new Map();
  for (const recipe of recipes.toSorted(
    (first, second) => getPriority(first) - getPriority(second),
  )) {
    const neighbours = [...neighbourIds.get(recipe.id)].flatMap((id) => assignments.get(id) ?? []);
    assignments.set(recipe.id, {
      glass: recipe.glass,
      backdrop: chooseBackdrop(recipe, neighbours),
    });
  }
  return new Map([...assignments].map(([id, { backdrop }]) => [id, backdrop]));
}
