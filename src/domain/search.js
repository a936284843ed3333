import { distance } from 'fastest-levenshtein';

import { LANGUAGES } from '../constants/vocabulary.js';

const MAX_SUGGESTION_COUNT = 6;
const MAX_NAME_SUGGESTION_COUNT = 3;
const MIN_SUGGESTION_QUERY_LENGTH = 3;

/** i, ı, İ and I all become i. */
export function removeCaseAndAccents(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i');
}

/** Removes case, accents and apostrophes, and separates words with single spaces. */
export function normaliseSearchText(text) {
  return removeCaseAndAccents(text)
    .replace(/['‘’]/g, '')
    .replace(/[\s.,&-]+/g, ' ')
    .trim();
}

const searchKeyCaches = { en: new WeakMap(), tr: new WeakMap() };

function getSearchKey({ name }, language) {
  const cache = searchKeyCaches[language];
  if (!cache.has(name)) cache.set(name, normaliseSearchText(name[language]));
  return cache.get(name);
}

/** Keeps the recipes or ingredients whose name in `language` holds every word of `query`. */
export function searchByName(items, query, language) {
  const normalisedQuery = normaliseSearchText(query);
  if (normalisedQuery === '') return items;
  const words = normalisedQuery.split(' ');
  return items.filter((item) => {
    const searchKey = getSearchKey(item, language);
    return words.every((word) => searchKey.includes(word));
  });
}

export function sortByName(items, language) {
  const { compare } = new Intl.Collator(language);
  return [...items].sort((first, second) => compare(first.name[language], second.name[language]));
}

/** Returns the least edit distance from `query` to a part of `searchKey` that starts at a word. */
function getSpellingDistance(query, searchKey) {
  let leastDistance = Infinity;
  let wordStart = 0;
  for (const word of searchKey.split(' ')) {
    const sameLengthPart = searchKey.slice(wordStart, wordStart + query.length);
    leastDistance = Math.min(leastDistance, distance(query, sameLengthPart), distance(query, word));
    wordStart += word.length + 1;
  }
  return leastDistance;
}

function findNearSpellings(items, query, language) {
  const maxDistance = Math.floor(query.length / 3);
  return items
    .map((item) => ({
      item,
      editCount: getSpellingDistance(query, getSearchKey(item, language)),
    }))
    .filter(({ editCount }) => editCount <= maxDistance)
    .sort((first, second) => first.editCount - second.editCount)
    .map(({ item }) => item);
}

function getOtherLanguage(language) {
  return LANGUAGES.find((candidate) => candidate !== language);
}

function findByIngredientName(recipes, ingredients, query, language) {
  const ingredientIds = new Set(searchByName(ingredients, query, language).map(({ id }) => id));
  return recipes.filter((recipe) =>
    recipe.ingredients.some((line) => !line.optional && ingredientIds.has(line.ingredientId)),
  );
}

/** Suggests recipes for a `query` that matches no name, as non-empty `{ reason, recipes }` groups. */
export function suggestRecipes(recipes, ingredients, query, language) {
  const normalisedQuery = normaliseSearchText(query);
  if (normalisedQuery.length < MIN_SUGGESTION_QUERY_LENGTH) return [];

  const candidatesByReason = {
    otherLanguage: searchByName(recipes, query, getOtherLanguage(language)),
    ingredient: findByIngredientName(recipes, ingredients, query, language),
    spelling: findNearSpellings(recipes, normalisedQuery, language),
  };

  const groups = [];
  for (const [reason, candidates] of Object.entries(candidatesByReason)) {
    const newRecipes = candidates
      .filter((recipe) => !groups.some((group) => group.recipes.includes(recipe)))
      .slice(0, MAX_SUGGESTION_COUNT);
    if (newRecipes.length > 0) groups.push({ reason, recipes: newRecipes });
  }
  return groups;
}

/** Suggests a few of `items` for a `query` that matches no name. */
export function suggestByName(items, query, language) {
  const normalisedQuery = normaliseSearchText(query);
  if (normalisedQuery.length < MIN_SUGGESTION_QUERY_LENGTH) return [];
  const candidates = [
    ...searchByName(items, query, getOtherLanguage(language)),
    ...findNearSpellings(items, normalisedQuery, language),
  ];
  return [...new Set(candidates)].slice(0, MAX_NAME_SUGGESTION_COUNT);
}
