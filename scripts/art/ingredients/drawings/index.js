import { DAIRY_DRAWINGS } from './dairy.js';
import { FRUIT_DRAWINGS } from './fruit.js';
import { HERB_DRAWINGS } from './herb.js';
import { JUICE_DRAWINGS } from './juice.js';
import { MIXER_DRAWINGS } from './mixer.js';
import { NON_ALCOHOLIC_SPIRIT_DRAWINGS } from './nonAlcoholicSpirit.js';
import { PANTRY_DRAWINGS } from './pantry.js';
import { SPICE_DRAWINGS } from './spice.js';
import { SYRUP_DRAWINGS } from './syrup.js';
import { TEA_DRAWINGS } from './tea.js';

const DRAWINGS_BY_ID = {
  ...SYRUP_DRAWINGS,
  ...JUICE_DRAWINGS,
  ...FRUIT_DRAWINGS,
  ...HERB_DRAWINGS,
  ...TEA_DRAWINGS,
  ...SPICE_DRAWINGS,
  ...NON_ALCOHOLIC_SPIRIT_DRAWINGS,
  ...MIXER_DRAWINGS,
  ...DAIRY_DRAWINGS,
  ...PANTRY_DRAWINGS,
};

/** Returns the { tint, subject, accent? } entry of `ingredientId`. */
export function getDrawing(ingredientId) {
  const drawing = DRAWINGS_BY_ID[ingredientId];
  if (!drawing) {
    throw new Error(
      `Ingredient "${ingredientId}" has no entry in scripts/art/ingredients/drawings/.`,
    );
  }
  return drawing;
}
