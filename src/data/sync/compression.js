// Cloud entries are deflated and Base64-encoded. iCloud allows 1 MB in total, and the Drive
// client sets Content-Length to the character count, which is correct only for ASCII.

import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

const AS_LATIN1 = true;

export function compressText(text) {
  return btoa(strFromU8(deflateSync(strToU8(text)), AS_LATIN1));
}

/** Returns '' for corrupt input, so that it is skipped as an invalid snapshot, not retried. */
export function decompressText(base64) {
  try {
    return strFromU8(inflateSync(strToU8(atob(base64), AS_LATIN1)));
  } catch {
    return '';
  }
}
