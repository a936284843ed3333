import { getDocumentAsync } from 'expo-document-picker';

import { BACKUP_MIME_TYPE, MAX_BACKUP_BYTES } from './backupFormat.js';

// Safari reads the object URL only after its download prompt.
const REVOKE_DELAY_MS = 60_000;

export const backupFiles = {
  // A download leaves no copy behind.
  clearCache() {},

  async share({ fileName, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: BACKUP_MIME_TYPE }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
  },

  async pick() {
    const result = await getDocumentAsync({ base64: false });
    if (result.canceled) return null;
    const { file, uri } = result.assets[0];
    URL.revokeObjectURL(uri);
    return file.size > MAX_BACKUP_BYTES ? { error: 'too-large' } : { text: await file.text() };
  },
};
