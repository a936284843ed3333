import { resolveLines } from '../../../src/domain/lines.js';
import {
  describeAddedFlags,
  describeContents,
  describeReplacement,
  getInlineName,
} from '../../../src/domain/lineText.js';
import { selectMatch } from '../../../src/store/selectors.js';
import {
  createGarnish,
  createLine,
  createOwnIngredient,
  createState,
} from '../../fixtures/builders.js';
import { createFormat } from '../../fixtures/format.js';
import { ingredients } from '../../fixtures/ingredients.js';

const format = createFormat();

function resolveWithRecords(lines, records) {
  return resolveLines(lines, selectMatch(createState({ ingredients, recipes: [] }, records)));
}

describe('the Contains line', () => {
  test.each([
    [
      'covers a garnish',
      [createLine('milk'), createGarnish('almonds')],
      {},
      'Contains: milk, tree nuts',
    ],
    [
      'follows the substitute in use',
      [createLine('milk')],
      { bar: ['almond-milk'] },
      'Contains: tree nuts',
    ],
    [
      'ignores an avoided substitute in the bar',
      [createLine('milk')],
      { bar: ['almond-milk'], avoidedFlags: ['tree-nuts'] },
      'Contains: milk',
    ],
    [
      'omits a garnish that is left out',
      [createLine('honey'), createGarnish('almonds')],
      { avoidedFlags: ['tree-nuts'] },
      'Contains: honey',
    ],
    [
      'keeps an avoided required ingredient',
      [createLine('yogurt')],
      { avoidedFlags: ['milk'] },
      'Contains: milk',
    ],
    [
      'names unknown contents',
      [createLine('Cordial')],
      { ownIngredients: [createOwnIngredient('Cordial')] },
      'Contents unknown: Cordial',
    ],
    ['says when nothing is listed', [createLine('water')], {}, format.t('contains.nothing')],
  ])('%s', (_, lines, records, expectedText) => {
    expect(describeContents(resolveWithRecords(lines, records), format)).toBe(expectedText);
  });
});

test.each([
  ['a line used as written', createLine('milk'), { bar: ['milk'] }, null],
  ['a substituted line', createLine('lemon-juice'), { bar: ['lemon'] }, 'Substituted: using lemon'],
  [
    'an avoided line with a substitute',
    createLine('milk'),
    { avoidedFlags: ['milk'] },
    'You avoid this: use oat milk',
  ],
  [
    'an avoided line without a substitute',
    createLine('yogurt'),
    { avoidedFlags: ['milk'] },
    'You avoid this',
  ],
  [
    'an avoided garnish',
    createGarnish('lemon'),
    { avoidedIngredients: ['lemon'] },
    'Leave out: you avoid this',
  ],
  [
    'an avoided garnish with a substitute in the bar',
    createGarnish('lemon'),
    { avoidedIngredients: ['lemon'], bar: ['lime'] },
    'You avoid this: use lime',
  ],
])('replacement text of %s', (_, line, records, expectedText) => {
  const [resolvedLine] = resolveWithRecords([line], records);
  expect(describeReplacement(resolvedLine, format)).toBe(expectedText);
});

test('a substitute names the allergen that it adds', () => {
  const [line] = resolveWithRecords([createLine('milk')], { bar: ['almond-milk'] });
  expect(describeAddedFlags(line, format)).toBe('Adds tree nuts');
});

test.each([
  ['Ihlamur', 'ıhlamur'],
  ['İncir', 'incir'],
  ['Türk kahvesi', 'Türk kahvesi'],
  ['Frenk üzümü şurubu', 'Frenk üzümü şurubu'],
])('inside a Turkish sentence, %s is written "%s"', (name, expectedText) => {
  expect(getInlineName({ name: { tr: name } }, 'tr')).toBe(expectedText);
});
