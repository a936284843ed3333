import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { BACKUP_MIME_TYPE, MAX_BACKUP_BYTES } from './backupFormat.js';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

function clearCache() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export const backupFiles = {
  clearCache,

  // An Android app may read the file after the share sheet returns, so it stays until clearCache.
  async share({ fileName, text }) {
    clearCache();
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: BACKUP_MIME_TYPE, UTI: 'public.json' });
  },

  /** Resolves to `{ text }`, `{ error: 'too-large' }`, or null if the user cancels. */
  async pick() {
    // No type filter: some Android providers report JSON as application/octet-stream.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    if (result.canceled) return null;
    const file = new File(result.assets[0].uri);
    try {
      return file.size > MAX_BACKUP_BYTES ? { error: 'too-large' } : { text: await file.text() };
    } finally {
      file.delete();
    }
  },
};
