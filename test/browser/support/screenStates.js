import { readFileSync } from 'node:fs';

import { createLine, createOwnRecipe } from '../../fixtures/builders.js';
import { toBarRecords } from './AppDriver.js';

const FULL_RECORDS = {
  bar: toBarRecords(['lemon', 'sugar', 'mint', 'soda-water', 'almond-milk', 'black-tea']),
  favourites: [{ recipeId: 'ayran' }],
  notes: [{ recipeId: 'virgin-mojito', text: 'Best with extra lime.' }],
  ratings: [{ recipeId: 'affogato', stars: 4 }],
  adaptations: [
    {
      recipeId: 'virgin-mojito',
      ingredients: [createLine('lime-juice', 40, 'ml'), createLine('simple-syrup', 10, 'ml')],
      steps: ['Stir.'],
    },
  ],
  shopping: [{ ingredientId: 'sparkling-mineral-water' }, { ingredientId: 'lime' }],
  avoidedFlags: [{ flag: 'quinine' }],
  partyItems: [{ recipeId: 'masala-chai', glasses: 200 }],
  ownIngredients: [{ id: 'own-paste', name: 'Menengiç', category: 'pantry', contains: [] }],
  ownRecipes: [createOwnRecipe('own-1', [createLine('apple-juice', 100, 'ml')])],
};

const BACKUP_FILE = 'test/fixtures/format-1/backup.json';

/**
 * Every screen and dialog. Each of `steps` is `[role, textKey]` to tap that control, or a function
 * of the AppDriver. `isEmpty` opens the state on a fresh install.
 */
export const SCREEN_STATES = {
  'Discover on a fresh install': { path: '/', isEmpty: true },
  Discover: { path: '/' },
  'empty Favourites with a message': {
    path: '/',
    isEmpty: true,
    steps: [
      ['radio', 'segments.favourites'],
      ['button', 'discover.surprise'],
    ],
  },
  'search suggestions': {
    path: '/',
    steps: [
      (app) => app.searchFor('mohito'),
      (app) => app.getControl('button', /Mojito$/).waitFor(),
    ],
  },
  'the sort menu': { path: '/', steps: [['button', 'discover.sortBy']] },
  'the Filter Sheet': { path: '/filters' },
  'Recipe Detail': { path: '/recipe/masala-chai' },
  'an adapted recipe': { path: '/recipe/virgin-mojito' },
  'an avoided recipe': { path: '/recipe/espresso-tonic' },
  'the Contains dialog': { path: '/recipe/masala-chai', steps: [['button', 'contains.list']] },
  'the recipe menu': { path: '/recipe/own-1', steps: [['button', 'recipe.moreActions']] },
  'the note editor': { path: '/recipe/virgin-mojito/note' },
  'Cook Mode with a timer': {
    path: '/recipe/masala-chai/mix',
    steps: [
      ['button', 'cook.next'],
      ['button', 'timer.start'],
    ],
  },
  'all ingredients in Cook Mode': {
    path: '/recipe/masala-chai/mix',
    steps: [['button', 'cook.allIngredients']],
  },
  'the Adapt Editor': { path: '/recipe/masala-chai/adapt' },
  'a new recipe with errors': { path: '/new-recipe', steps: [['button', 'common.save']] },
  'the ingredient picker': { path: '/new-recipe', steps: [['button', 'editor.addIngredient']] },
  'the own ingredient dialog': {
    path: '/ingredient/own-paste',
    steps: [['button', 'common.edit']],
  },
  'an empty bar': { path: '/bar', isEmpty: true },
  'My Bar': { path: '/bar' },
  'Buy next': { path: '/bar/buy-next' },
  'With a little prep': { path: '/bar/prep' },
  'the shopping list': { path: '/bar/shopping' },
  'an empty party plan': { path: '/bar/party', isEmpty: true },
  'the party plan': { path: '/bar/party' },
  'the drink picker': { path: '/bar/party', steps: [['button', 'party.addDrink']] },
  Ingredients: { path: '/ingredients' },
  'Ingredient Detail': { path: '/ingredient/simple-syrup' },
  'a syrup method': { path: '/ingredient/simple-syrup/make' },
  Tips: {
    path: '/tips',
    steps: [(app) => app.page.getByRole('button', { expanded: false }).first().click()],
  },
  'Settings with a sync error': { path: '/settings', steps: [['switch', 'sync.switch']] },
  'a confirmation dialog': { path: '/settings', steps: [['button', 'erase.action']] },
  'the import dialog': {
    path: '/settings',
    steps: [
      (app) => app.chooseBackup(BACKUP_FILE),
      (app) => app.page.getByRole('dialog').waitFor(),
    ],
  },
  'What I avoid': { path: '/settings/avoid' },
  'Not found': { path: '/unknown' },
};

/** Returns the text of `textKey` up to its first placeholder. */
function getTextPrefix(textKey, language) {
  const texts = JSON.parse(readFileSync(`src/i18n/${language}.json`, 'utf8'));
  const [groupKey, entryKey] = textKey.split('.');
  return texts[groupKey][entryKey].split('{{')[0];
}

export async function openScreenState(app, { path, isEmpty, steps = [] }, language, search = '') {
  await app.openPath(path + search, isEmpty ? null : FULL_RECORDS);
  await app.page.getByRole('button').first().waitFor();
  for (const step of steps) {
    if (typeof step === 'function') await step(app);
    else await app.page.getByRole(step[0], { name: getTextPrefix(step[1], language) }).click();
  }
}
