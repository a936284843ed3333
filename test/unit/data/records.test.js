import { KIND_NAMES, RECORD_KINDS } from '../../../src/domain/records/kinds.js';
import {
  addToBar,
  createDevice,
  DAY_MS,
  listLiveKeys,
  saveNote,
  saveSampleRecords,
} from './support/devices.js';
import { SAMPLE_FIELDS, SAMPLE_LINE } from './support/sampleFields.js';

let device;
const getRecords = () => device.getState().records;

beforeEach(async () => {
  device = await createDevice();
});

test.each(KIND_NAMES)('saveRecords adds a %s record synchronously', (kind) => {
  const fields = SAMPLE_FIELDS[kind];
  expect(device.saveRecords(kind, [fields])).toEqual({ error: null });
  expect(getRecords()[kind][fields[RECORD_KINDS[kind].keyField]]).toMatchObject({
    ...fields,
    updatedAt: '2027-01-08T12:00:00.000Z',
    deleted: false,
  });
});

test('an own recipe without an id receives one', () => {
  device.saveRecords('ownRecipes', [{ ...SAMPLE_FIELDS.ownRecipes, id: undefined }]);
  expect(listLiveKeys(device, 'ownRecipes')).toEqual([expect.stringMatching(/^[\da-f-]{36}$/)]);
});

test('an edit keeps the uuid', () => {
  saveNote(device, 'first');
  const { id } = getRecords().notes.ayran;
  saveNote(device, 'second');
  expect(getRecords().notes.ayran.id).toBe(id);
});

test('an edit keeps the creation time', () => {
  addToBar(device, 'mint');
  device.clock.nowMs += DAY_MS;
  addToBar(device, 'mint');
  expect(getRecords().bar.mint.addedAt).toBe('2027-01-08T12:00:00.000Z');
});

test('an edit is stamped after its predecessor when the clock moves back', () => {
  saveNote(device, 'first');
  device.clock.nowMs -= DAY_MS;
  saveNote(device, 'second');
  expect(getRecords().notes.ayran.updatedAt).toBe('2027-01-08T12:00:00.001Z');
});

test('a tombstone holds no content', () => {
  saveSampleRecords(device);
  device.deleteRecords('ownRecipes', ['own-serbet']);
  expect(getRecords().ownRecipes['own-serbet']).toEqual({
    id: 'own-serbet',
    updatedAt: '2027-01-08T12:00:00.001Z',
    deleted: true,
  });
});

test('saving a deleted record again restores it', () => {
  saveSampleRecords(device);
  const record = getRecords().ownRecipes['own-serbet'];
  device.deleteRecords('ownRecipes', ['own-serbet']);
  device.saveRecords('ownRecipes', [record]);
  expect(getRecords().ownRecipes['own-serbet']).toEqual({
    ...record,
    updatedAt: '2027-01-08T12:00:00.002Z',
  });
});

test('deleting a missing key creates no tombstone', () => {
  device.deleteRecords('bar', ['mint', 'constructor']);
  expect(getRecords().bar).toEqual({});
});

test('a save keeps the identity of other kinds and records', () => {
  saveSampleRecords(device);
  const previous = getRecords();
  addToBar(device, 'lime');
  expect(getRecords().notes).toBe(previous.notes);
  expect(getRecords().bar.mint).toBe(previous.bar.mint);
});

test('an avoided flag outside the known list is accepted', () => {
  expect(device.saveRecords('avoidedFlags', [{ flag: 'later-flag' }])).toEqual({ error: null });
});

test.each([
  ['bar', { ingredientId: '__proto__' }],
  ['favourites', { recipeId: 'constructor' }],
  ['ratings', { stars: 6 }],
  ['partyItems', { glasses: 201 }],
  ['ownIngredients', { category: 'unknown' }],
  ['ownRecipes', { glass: 'unknown' }],
  ['ownRecipes', { baseServings: 0 }],
  ['adaptations', { steps: [] }],
  ['adaptations', { ingredients: [] }],
])('saveRecords rejects %s with %j', (kind, overrides) => {
  const result = device.saveRecords(kind, [{ ...SAMPLE_FIELDS[kind], ...overrides }]);
  expect(result).toEqual({ error: 'invalid' });
  expect(getRecords()[kind]).toEqual({});
});

test.each([
  [{ amountMl: null }, null],
  [{ amountMl: 1000 }, null],
  [{ amountMl: 0 }, 'invalid'],
  [{ amountMl: 1001 }, 'invalid'],
  [{ amountMl: null, count: 2 }, 'invalid'],
  [{ amountMl: null, count: 2, unitLabel: 'unknown' }, 'invalid'],
  [{ amountMl: 10, count: 2, unitLabel: 'leaf' }, 'invalid'],
])('a line with %j gives error %s', (overrides, error) => {
  const fields = { ...SAMPLE_FIELDS.adaptations, ingredients: [{ ...SAMPLE_LINE, ...overrides }] };
  expect(device.saveRecords('adaptations', [fields])).toEqual({ error });
});

test('the note limit counts UTF-16 code units', () => {
  expect(saveNote(device, '🍋'.repeat(1000))).toEqual({ error: null });
  expect(saveNote(device, '🍋'.repeat(1001))).toEqual({ error: 'invalid' });
});
