import { randomUUID } from 'node:crypto';

import { catalogue } from '../../../src/data/catalogue.js';
import { createApp } from '../../../src/store/createApp.js';
import {
  selectBarIds,
  selectBook,
  selectLiveRecord,
  selectRecipe,
  selectShoppingIds,
} from '../../../src/store/selectors.js';
import { createMockBackupFiles } from '../../fakes/backupFiles.js';
import { createMemoryStorage } from '../../fakes/memoryStorage.js';
import { createMemorySyncStore } from '../../fakes/memorySyncStore.js';
import { createAdaptation, createLine, createOwnRecipe } from '../../fixtures/builders.js';
import { smallCatalogue } from '../../fixtures/smallCatalogue.js';

const OWN_RECIPE = createOwnRecipe('own', [createLine('milk', 100, 'ml')]);

let storage;
let app;

function startApp(options) {
  const syncStore = createMemorySyncStore();
  return createApp({
    storage,
    syncStore,
    backupFiles: createMockBackupFiles(),
    catalogue,
    deviceLanguage: 'en',
    createId: randomUUID,
    ...options,
  });
}

async function restartApp(options) {
  await app.getState().retryWrites();
  app = await startApp(options);
}

function getLists() {
  return {
    bar: [...selectBarIds(app.getState())],
    shopping: [...selectShoppingIds(app.getState())],
  };
}

function pressUndo() {
  app.viewStore.getState().message.action.onPress();
}

beforeEach(async () => {
  storage = createMemoryStorage();
  app = await startApp();
});

test('two apps share no state', async () => {
  const otherApp = await startApp({ storage: createMemoryStorage() });
  otherApp.actions.setInBar(['mint'], true);
  expect(selectBarIds(otherApp.getState()).size).toBe(1);
  expect(getLists().bar).toEqual([]);
});

test('a tick does not rebuild the book', () => {
  const book = selectBook(app.getState());
  app.actions.setInBar(['mint'], true);
  expect(selectBook(app.getState())).toBe(book);
});

describe('a shopping list with mint', () => {
  beforeEach(() => {
    app.actions.setOnShoppingList(['mint'], true);
  });

  test('takes no duplicate', () => {
    app.actions.setOnShoppingList(['mint', 'lime'], true);
    expect(getLists().shopping).toEqual(['mint', 'lime']);
  });

  test('loses it when it is ticked in the bar', () => {
    app.actions.setInBar(['mint'], true);
    expect(getLists()).toEqual({ bar: ['mint'], shopping: [] });
  });

  test('regains it when a move to the bar is undone', () => {
    app.actions.moveToBar('mint', 'Mint');
    pressUndo();
    expect(getLists()).toEqual({ bar: [], shopping: ['mint'] });
  });
});

test('undoing a move keeps an ingredient that was already in the bar', () => {
  app.actions.setInBar(['mint'], true);
  app.actions.setOnShoppingList(['mint'], true);
  app.actions.moveToBar('mint', 'Mint');
  pressUndo();
  expect(getLists()).toEqual({ bar: ['mint'], shopping: ['mint'] });
});

test('undo restores a deleted own recipe', () => {
  app.actions.saveOwnRecipe(OWN_RECIPE);
  app.actions.deleteOwnRecipe('own');
  expect(selectRecipe(app.getState(), 'own')).toBeUndefined();

  pressUndo();
  expect(selectLiveRecord(app.getState(), 'ownRecipes', 'own')).toMatchObject(OWN_RECIPE);
});

test('saving an empty note leaves a tombstone', () => {
  app.actions.saveNote('ayran', 'More salt');
  app.actions.saveNote('ayran', '');
  expect(app.getState().records.notes.ayran.deleted).toBe(true);
});

test('a rating of 0 removes the rating', () => {
  app.actions.setRating('ayran', 4);
  app.actions.setRating('ayran', 0);
  expect(selectLiveRecord(app.getState(), 'ratings', 'ayran')).toBeNull();
});

test('adding a drink to the party again keeps its glass count', () => {
  app.actions.setPartyGlasses('ayran', 30);
  app.actions.addToParty('ayran');
  expect(selectLiveRecord(app.getState(), 'partyItems', 'ayran').glasses).toBe(30);
});

test('a refused edit is reported in a message', () => {
  app.actions.setPartyGlasses('ayran', 201);
  expect(app.viewStore.getState().message.textKey).toBe('saveErrors.invalid');
});

test('erasing also clears the search, the timers and a pending undo', () => {
  app.viewStore.getState().updateView({ query: 'tea' });
  app.viewStore.getState().startTimer('ayran', 0, 30);
  app.actions.moveToBar('mint', 'Mint');
  app.actions.eraseData();
  expect(app.viewStore.getState()).toMatchObject({ query: '', timers: [], message: null });
});

describe('records whose ids a catalogue update removes', () => {
  beforeEach(async () => {
    app.actions.setInBar(['banana'], true);
    app.actions.setOnShoppingList(['honey'], true);
    app.actions.saveAdaptation('salep', createAdaptation('salep', [createLine('mint')]));
    await restartApp({ catalogue: smallCatalogue });
  });

  test('are hidden', () => {
    expect(getLists()).toEqual({ bar: [], shopping: [] });
    expect(selectRecipe(app.getState(), 'salep')).toBeUndefined();
  });

  test('survive later writes and return with their ids', async () => {
    app.actions.setInBar(['salt'], true);
    await restartApp();
    expect(getLists()).toEqual({ bar: ['banana', 'salt'], shopping: ['honey'] });
    expect(selectRecipe(app.getState(), 'salep').ingredients).toEqual([createLine('mint')]);
  });
});
