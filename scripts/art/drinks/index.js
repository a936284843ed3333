import { readCatalogue } from '../../catalogue/readCatalogue.js';
import { assignBackdrops } from './backdrop/assignBackdrops.js';
import { createScene } from './createScene.js';
import { drawDrink } from './drawDrink.js';

const IMAGE_SIZE = 720;

/** Returns one job for each recipe, in the order of the English grid. */
export function listArtJobs() {
  const { recipes, ingredients } = readCatalogue();
  const backdrops = assignBackdrops(recipes);
  const carbonatedIds = new Set(
    ingredients.filter(({ carbonated }) => carbonated).map(({ id }) => id),
  );
  return recipes
    .toSorted((first, second) => first.name.en.localeCompare(second.name.en, 'en'))
    .map((recipe) => ({
      outputPath: `assets/images/recipes/${recipe.imageAsset}`,
      svg: drawDrink(createScene(recipe, backdrops.get(recipe.id), carbonatedIds)),
      size: IMAGE_SIZE,
    }));
}
