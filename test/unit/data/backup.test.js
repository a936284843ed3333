import { MAX_BACKUP_BYTES } from '../../../src/data/backup/backupFormat.js';
import {
  addToBar,
  createDevice,
  createSyncedDevice,
  DAY_MS,
  getNoteText,
  listLiveKeys,
  saveNote,
  saveSampleRecords,
  START_TIME_MS,
  syncInOrder,
} from './support/devices.js';
import { TURKISH_TEXT } from './support/sampleFields.js';

let source;
let target;
let backupText;

function importText(device, text, options) {
  return device.importBackup(device.previewBackup(text), options);
}

function reverseKeys(key, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

beforeEach(async () => {
  source = await createDevice();
  target = await createDevice({ nowMs: START_TIME_MS - DAY_MS });
  saveSampleRecords(source);
  backupText = source.exportBackup().text;
});

test('the file name holds the local date', () => {
  source.clock.nowMs = new Date(2027, 2, 5, 0, 30).getTime();
  expect(source.exportBackup().fileName).toBe('ferah-backup-2027-03-05.json');
});

test('every kind is restored after an erase', async () => {
  const { records } = source.getState();
  await source.eraseData();
  expect(importText(source, backupText)).toEqual({ error: null });
  expect(source.getState().records).toEqual(records);
});

test('the preview counts live records only', () => {
  source.deleteRecords('bar', ['mint']);
  expect(target.previewBackup(source.exportBackup().text)).toMatchObject({
    countsByKind: { bar: 0, notes: 1, ownRecipes: 1 },
    changeCount: 10,
    skippedCount: 0,
  });
});

test('the preview counts the local records that an import deletes', () => {
  importText(target, backupText);
  source.deleteRecords('bar', ['mint']);
  const preview = target.previewBackup(source.exportBackup().text);
  expect(preview).toMatchObject({ changeCount: 1, deletionCount: 1 });
});

test('a preview changes nothing', () => {
  const state = target.getState();
  target.previewBackup(backupText);
  expect(target.getState()).toBe(state);
});

test('an import keeps an edit made after its preview', () => {
  const preview = target.previewBackup(backupText);
  addToBar(target, 'lime');
  target.importBackup(preview);
  expect(listLiveKeys(target, 'bar')).toEqual(['lime', 'mint']);
});

test('a second import changes nothing', () => {
  importText(target, backupText);
  const { records } = target.getState();
  importText(target, backupText);
  expect(target.getState().records).toBe(records);
});

test('a local note that loses to the file is kept as a lost note', () => {
  saveNote(target, 'local');
  importText(target, backupText);
  expect(target.getState().lostNotes).toEqual({ ayran: 'local' });
});

describe('records deleted or changed since the export', () => {
  beforeEach(() => {
    source.deleteRecords('bar', ['mint']);
    saveNote(source, 'changed');
  });

  test('are counted as skipped', () => {
    expect(source.previewBackup(backupText)).toMatchObject({ changeCount: 0, skippedCount: 2 });
  });

  test('are not counted once their content is equal again', () => {
    addToBar(source, 'mint');
    expect(source.previewBackup(backupText).skippedCount).toBe(1);
  });

  test('are unchanged by a plain import', () => {
    const { records } = source.getState();
    importText(source, backupText, { restoreSkipped: false });
    expect(source.getState().records).toBe(records);
  });

  test('are restored as new edits that the next sync keeps', async () => {
    await source.setSyncEnabled(true);
    const tablet = await createSyncedDevice(source.syncStore);
    importText(source, backupText, { restoreSkipped: true });
    await syncInOrder(source, tablet);
    expect(listLiveKeys(tablet, 'bar')).toEqual(['mint']);
    expect(getNoteText(tablet)).toBe(TURKISH_TEXT);
  });

  test('are restored only once', () => {
    importText(source, backupText, { restoreSkipped: true });
    const { records } = source.getState();
    importText(source, backupText, { restoreSkipped: true });
    expect(source.getState().records).toBe(records);
  });
});

test.each([
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['CRLF line ends', (text) => JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')],
  ['another UTC offset', (text) => text.replaceAll('T12:00:00.000Z', ' 15:00:00+03:00')],
  ['tab indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  ['another key order', (text) => JSON.stringify(JSON.parse(text, reverseKeys))],
])('a file re-saved with %s reads the same', (_, transformText) => {
  importText(target, transformText(backupText));
  expect(JSON.stringify(target.getState().records)).toBe(JSON.stringify(source.getState().records));
});

test.each([
  ['', 'empty'],
  ['\uFEFF \r\n', 'empty'],
  ['name,amount\nmint,2', 'foreign'],
  ['{"cocktails":[]}', 'foreign'],
  ['[]', 'foreign'],
  ['null', 'foreign'],
  ['{"app":"ferah","format":2}', 'newer'],
  ['{"app":"ferah","format":1,"records":{"menus":[]}}', 'newer'],
  ['{"app":"ferah","format":1}', 'invalid'],
  ['{"app":"ferah","records":{}}', 'invalid'],
  ['{"app":"ferah","format":1,"records":[]}', 'invalid'],
  ['{"app":"ferah","format":1,"records":{},}', 'invalid'],
  ['{"app":"ferah","format":1,"records":{"__proto__":[]}}', 'invalid'],
])('file %j is rejected as %s', (text, error) => {
  expect(target.previewBackup(text)).toEqual({ error });
});

test.each([
  ['"mint"', '"__proto__"'],
  ['"ayran"', '"constructor"'],
  ['"stars":4', '"stars":"4"'],
  ['"updatedAt":"2027-01-08', '"updatedAt":"2027-13-08'],
])('a file with %s replaced by %s is invalid', (original, replacement) => {
  const text = backupText.replace(original, replacement);
  expect(target.previewBackup(text)).toEqual({ error: 'invalid' });
});

test('a file cut at any index is reported as truncated', () => {
  const errors = new Set();
  for (let length = 1; length < backupText.length; length += 1) {
    errors.add(target.previewBackup(backupText.slice(0, length)).error);
  }
  expect([...errors]).toEqual(['truncated']);
});

test('the size limit counts bytes', () => {
  const text = 'ş'.repeat(MAX_BACKUP_BYTES / 2 + 1);
  expect(target.previewBackup(text)).toEqual({ error: 'too-large' });
});
