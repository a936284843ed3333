import { searchByName, sortByName, suggestRecipes } from '../../../src/domain/search.js';
import { createGarnish, createLine, createRecipe, listIds } from '../../fixtures/builders.js';
import { ingredients } from '../../fixtures/ingredients.js';

function createNamedItems(names) {
  return names.map((name) => createRecipe(name, []));
}

describe.each(['en', 'tr'])('searchByName in %s', (language) => {
  const items = createNamedItems([
    'Piña Colada',
    'Gül Şerbeti',
    'İncir',
    'Ihlamur',
    'Horse’s Neck',
    'Gin and Tonic',
  ]);

  test.each([
    ['pina', 'Piña Colada'],
    ['serbet', 'Gül Şerbeti'],
    ['incir', 'İncir'],
    ['İNCİR', 'İncir'],
    ['INCIR', 'İncir'],
    ['ihlamur', 'Ihlamur'],
    ['ıhlamur', 'Ihlamur'],
    ['  colada   pina ', 'Piña Colada'],
    ["horse's", 'Horse’s Neck'],
    ['gin & tonic', 'Gin and Tonic'],
    // Two spaces on a phone keyboard type a full stop.
    ['pina. ', 'Piña Colada'],
  ])('"%s" finds %s', (query, expectedName) => {
    expect(listIds(searchByName(items, query, language))).toEqual([expectedName]);
  });

  test('a blank query keeps every item', () => {
    expect(searchByName(items, '  ', language)).toEqual(items);
  });
});

test.each([
  ['en', ['Çay', 'Cin', 'Şerbet', 'Soda']],
  ['tr', ['Cin', 'Çay', 'Soda', 'Şerbet']],
])('names sort by the %s alphabet', (language, expectedNames) => {
  const items = createNamedItems(['Soda', 'Şerbet', 'Çay', 'Cin']);
  expect(listIds(sortByName(items, language))).toEqual(expectedNames);
});

describe('suggestions', () => {
  const recipes = [
    createRecipe('mojito', [createLine('mint')]),
    createRecipe('tea', [createLine('linden'), createGarnish('mint')], {
      name: { en: 'Linden Tea', tr: 'Ihlamur' },
    }),
  ];

  test('the name in the other language is not a search result', () => {
    expect(searchByName(recipes, 'ihlamur', 'en')).toEqual([]);
  });

  test.each([
    ['a near spelling', 'mohito', { spelling: ['mojito'] }],
    ['the name in the other language', 'ihlamur', { otherLanguage: ['tea'] }],
    ['drinks that require the ingredient', 'fresh mint', { ingredient: ['mojito'] }],
    ['each drink once', 'linden', { ingredient: ['tea'] }],
    ['nothing for an unrelated word', 'xyzzy', {}],
    ['nothing for two letters', 'mi', {}],
  ])('offer %s', (_, query, expectedIdsByReason) => {
    const groups = suggestRecipes(recipes, ingredients, query, 'en');
    expect(
      Object.fromEntries(groups.map((group) => [group.reason, listIds(group.recipes)])),
    ).toEqual(expectedIdsByReason);
  });
});
