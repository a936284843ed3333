import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  ANIMAL_FLAG,
  AVOID_PRESETS,
  CAUTION_FLAGS,
  CONTAINS_FLAGS,
} from '../../src/constants/flags.js';
import { DISPLAY_UNITS, UNIT_LABELS } from '../../src/constants/units.js';
import * as vocabulary from '../../src/constants/vocabulary.js';
import { SORT_ORDERS } from '../../src/domain/discover.js';
import { UNMEASURED_UNIT } from '../../src/domain/draftLine.js';
import { CONDITIONS } from '../../src/domain/filters.js';
import { NUTRIENTS } from '../../src/domain/nutrition.js';
import { parseAmount } from '../../src/domain/parseAmount.js';
import { KIND_NAMES } from '../../src/domain/records/kinds.js';
import { TASTES } from '../../src/domain/taste.js';
import en from '../../src/i18n/en.json';
import tr from '../../src/i18n/tr.json';
import { createFormat } from '../fixtures/format.js';

const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;
const DISPLAYED_UNITS = [...DISPLAY_UNITS, ...UNIT_LABELS, 'litre', 'qt', 'kg'];

const CLOSED_LISTS = {
  avoidPresets: Object.keys(AVOID_PRESETS),
  categories: vocabulary.INGREDIENT_CATEGORIES,
  conditions: CONDITIONS,
  difficulties: vocabulary.DIFFICULTIES,
  equipment: vocabulary.EQUIPMENT,
  flagReasons: ['allergen', ...CAUTION_FLAGS, ANIMAL_FLAG],
  flags: CONTAINS_FLAGS,
  flavourTags: vocabulary.FLAVOUR_TAGS,
  glasses: vocabulary.GLASSES,
  moods: vocabulary.MOODS,
  nutrients: NUTRIENTS,
  occasions: vocabulary.OCCASIONS,
  recordKinds: KIND_NAMES,
  seasons: vocabulary.SEASONS,
  settingValues: [...vocabulary.APPEARANCES, ...vocabulary.LANGUAGES],
  sortOrders: SORT_ORDERS,
  styles: vocabulary.STYLES,
  'taste.less': TASTES,
  'taste.more': TASTES,
  temperatures: vocabulary.TEMPERATURES,
  tipCategories: vocabulary.TIP_CATEGORIES,
  units: [...DISPLAYED_UNITS, UNMEASURED_UNIT],
};

/** Returns `[dottedKey, text]` for every text in `resource`. */
function flattenTexts(resource, prefix = '') {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function listCaptures(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map(([, capture]) => capture))].sort();
}

const englishTexts = new Map(flattenTexts(en));
const turkishTexts = new Map(flattenTexts(tr));

/** The keys as the source passes them to `t`: without a plural or context suffix. */
const baseKeys = [...new Set([...englishTexts.keys()].map((key) => key.split('_')[0]))];

const sourceText = readdirSync('src', { recursive: true })
  .filter((filePath) => filePath.endsWith('.js'))
  .map((filePath) => readFileSync(path.join('src', filePath), 'utf8'))
  .join('\n');

describe('English and Turkish', () => {
  test('have the same keys, Turkish without plural suffixes', () => {
    const englishKeys = [...englishTexts.keys()].map((key) =>
      key.replace(PLURAL_SUFFIX_PATTERN, ''),
    );
    expect([...turkishTexts.keys()].sort()).toEqual([...new Set(englishKeys)].sort());
  });

  test('have the same placeholders', () => {
    const listPlaceholders = (text) => listCaptures(text, /{{(.*?)}}/g);
    for (const [key, englishText] of englishTexts) {
      const turkishText = turkishTexts.get(key.replace(PLURAL_SUFFIX_PATTERN, ''));
      expect({ [key]: listPlaceholders(turkishText) }).toEqual({
        [key]: listPlaceholders(englishText),
      });
    }
  });

  test('every English plural has both forms', () => {
    const keyLines = [...englishTexts.keys()].join('\n');
    expect(listCaptures(keyLines, /^(.*)_one$/gm)).toEqual(
      listCaptures(keyLines, /^(.*)_other$/gm),
    );
  });
});

describe('keys in the source', () => {
  const sectionKeyPattern = new RegExp(
    `['"]((?:${Object.keys(en).join('|')})\\.[\\w.-]+)['"]`,
    'g',
  );
  const literalKeys = [
    ...listCaptures(sourceText, sectionKeyPattern),
    ...listCaptures(sourceText, /\bt\(\s*'([^']+)'/g),
  ];
  const templateSections = [
    ...listCaptures(sourceText, /`([\w.]+)\.\$\{/g),
    ...Object.keys(CLOSED_LISTS),
  ];

  /** A key built in a template counts as used if the source also holds its last segment. */
  function isKeyUsed(key) {
    const [, section, name] = /^(.*)\.(.*)$/.exec(key);
    return (
      literalKeys.includes(key) ||
      (templateSections.includes(section) && new RegExp(`\\b${name}\\b`).test(sourceText))
    );
  }

  test('every literal key has a text', () => {
    expect(literalKeys.filter((key) => !baseKeys.includes(key))).toEqual([]);
  });

  test('every text is used', () => {
    expect(baseKeys.filter((key) => !isKeyUsed(key))).toEqual([]);
  });

  test.each(Object.entries(CLOSED_LISTS))('%s has exactly one text a value', (section, values) => {
    const sectionKeys = baseKeys.filter((key) => key.startsWith(`${section}.`));
    expect(sectionKeys.sort()).toEqual(values.map((value) => `${section}.${value}`).sort());
  });
});

describe.each(vocabulary.LANGUAGES)('in %s', (language) => {
  const { t } = createFormat({ language });

  test.each(DISPLAYED_UNITS)('the singular and plural labels of %s can be typed back', (unit) => {
    const { amount } = parseAmount('1', unit, language);
    for (const count of [1, 2]) {
      expect(parseAmount(`1 ${t(`units.${unit}`, { count })}`, unit, language)).toEqual({ amount });
    }
  });

  test.each(['{{name}}', '{{count}} {{', '$t(common.save)', '<b>"A" & B</b>', "$& $1 $$ $'", '🍋'])(
    'the user text %s interpolates as typed',
    (name) => {
      const [prefix, suffix] = t('common.deleted', { name: '|' }).split('|');
      expect(t('common.deleted', { name })).toBe(prefix + name + suffix);
    },
  );
});
