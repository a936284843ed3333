import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { backupFiles } from '../../../src/data/backup/backupFiles';
import { MAX_BACKUP_BYTES } from '../../../src/data/backup/backupFormat.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP = { fileName: 'backup.json', text: '{"text":"Gül şerbeti"}' };

function getCachedFile() {
  return new File(Paths.cache, BACKUP.fileName);
}

function mockPickedFile(text) {
  const file = getCachedFile();
  file.create();
  file.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
}

test('share passes a file with the backup text to the share sheet', async () => {
  let sharedText;
  shareAsync.mockImplementation(async (uri) => {
    sharedText = await new File(uri).text();
  });
  await backupFiles.share(BACKUP);
  expect(sharedText).toBe(BACKUP.text);
});

test('the shared file outlives the share sheet, until the cache is cleared', async () => {
  await backupFiles.share(BACKUP);
  const [sharedUri] = shareAsync.mock.lastCall;
  expect(new File(sharedUri).exists).toBe(true);

  backupFiles.clearCache();
  expect(new File(sharedUri).exists).toBe(false);
});

test('pick returns the text of the picked file', async () => {
  mockPickedFile(BACKUP.text);
  expect(await backupFiles.pick()).toEqual({ text: BACKUP.text });
});

test('pick deletes the cached copy', async () => {
  mockPickedFile(BACKUP.text);
  await backupFiles.pick();
  expect(getCachedFile().exists).toBe(false);
});

test('pick refuses a file above the size limit', async () => {
  mockPickedFile(new Uint8Array(MAX_BACKUP_BYTES + 1));
  expect(await backupFiles.pick()).toEqual({ error: 'too-large' });
});

test('pick returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await backupFiles.pick()).toBeNull();
});
