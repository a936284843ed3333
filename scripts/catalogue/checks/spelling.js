import path from 'node:path';
import { getDictionary, readSettings } from 'cspell-lib';
import { LANGUAGES } from '../../../src/constants/vocabulary.js';
import { collectProblems } from '../entries.js';

const SETTINGS_PATH = path.join(import.meta.dirname, '../spelling/cspell.json');
const DICTIONARY_NAMES = { en: ['en-gb', 'words-en', 'names'], tr: ['tr-tr', 'words-tr', 'names'] };

const PLACEHOLDER = /\{\{.*?\}\}/g;
const WORD = {
  en: /\p{L}+('(?!s\b)\p{L}+)?/gu,
  // Turkish attaches suffixes to names and numbers with an apostrophe; only the stem is checked.
  tr: /(?<!\S'|\p{L})\p{L}+/gu,
};

function findUnknownWords(text, language, dictionary) {
  const words = text.replace(PLACEHOLDER, '0').replaceAll('’', "'").match(WORD[language]) ?? [];
  // ignoreCase would also ignore diacritics, and so accept "bardagi" for "bardağı".
  const isKnown = (word) => dictionary.has(word, { ignoreCase: false });
  // cspell lowercases without a locale, which is wrong for the Turkish İ and I.
  return [...new Set(words)].filter(
    (word) => word.length > 1 && !isKnown(word) && !isKnown(word.toLocaleLowerCase(language)),
  );
}

/** Flattens nested interface strings to `{ id, text }`, where `id` is the dotted key. */
function flattenStrings(value, keys = []) {
  if (typeof value === 'string') return [{ id: keys.join('.'), text: value }];
  return Object.entries(value).flatMap(([key, child]) => flattenStrings(child, [...keys, key]));
}

export async function findMisspellings({ recipes, ingredients, tips }, stringsByLanguage) {
  const settings = await readSettings(SETTINGS_PATH);
  const problems = [];
  for (const language of LANGUAGES) {
    const dictionary = await getDictionary({
      ...settings,
      dictionaries: DICTIONARY_NAMES[language],
    });
    const checkText = (text) =>
      findUnknownWords(text, language, dictionary).map(
        (word) => `unknown word (${language}) "${word}"`,
      );
    const checkTranslations = (translations) =>
      checkText(translations.map((translation) => translation[language]).join('\n'));
    problems.push(
      ...collectProblems('recipe', recipes, ({ name, description, steps }) =>
        checkTranslations([name, description, ...steps]),
      ),
      ...collectProblems('ingredient', ingredients, ({ name, description, homemade }) =>
        checkTranslations([name, description, ...(homemade?.steps ?? [])]),
      ),
      ...collectProblems('tip', tips, ({ title, body }) => checkTranslations([title, body])),
      ...collectProblems('string', flattenStrings(stringsByLanguage[language]), ({ text }) =>
        checkText(text),
      ),
    );
  }
  return problems;
}
