import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { BACKUP_MIME_TYPE, MAX_BACKUP_BYTES } from './backupFormat.js';

// Both operations pass through a file in the cache directory, and delete it afterwards.
export const backupFiles = {
  async share({ fileName, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    try {
      file.write(text);
      await shareAsync(file.uri, { mimeType: BACKUP_MIME_TYPE, UTI: 'public.json' });
    } finally {
      file.delete();
    }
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
