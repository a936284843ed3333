import { LANGUAGES } from '../../../src/constants/vocabulary.js';
import { collectProblems, getRequiredIngredientIds } from '../entries.js';

// Both entries of a pair are reported, so that a family filter hides neither.
function findDuplicateKeys(kind, entries, keyLabel, getKey) {
  const keysByEntry = new Map(entries.map((entry) => [entry, getKey(entry)]));
  return collectProblems(kind, entries, (entry) =>
    entries
      .filter((other) => other !== entry && keysByEntry.get(other) === keysByEntry.get(entry))
      .map((other) => `has the same ${keyLabel} as "${other.id}"`),
  );
}

function findDuplicateIdsAndNames(kind, entries, nameField) {
  return [
    ...findDuplicateKeys(kind, entries, 'id', (entry) => entry.id),
    ...LANGUAGES.flatMap((language) =>
      findDuplicateKeys(kind, entries, `${nameField}.${language}`, (entry) =>
        entry[nameField][language].toLocaleLowerCase(language),
      ),
    ),
  ];
}

function getRecipeSignature(recipe) {
  return JSON.stringify([getRequiredIngredientIds(recipe).toSorted(), recipe.equipment.toSorted()]);
}

export function findDuplicates({ recipes, ingredients, tips }) {
  return [
    ...findDuplicateIdsAndNames('recipe', recipes, 'name'),
    ...findDuplicateIdsAndNames('ingredient', ingredients, 'name'),
    ...findDuplicateIdsAndNames('tip', tips, 'title'),
    ...findDuplicateKeys(
      'recipe',
      recipes,
      'required ingredients and equipment',
      getRecipeSignature,
    ),
  ];
}
