import {
  CloudStorage,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import { compressText, decompressText } from './compression.js';
import { SyncError } from './SyncError.js';

const DRIVE_APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const REQUEST_TIMEOUT_MS = 15_000;

// The library throws its own error codes from a name lookup, and HTTP errors from other requests.
function isUnauthorized(error) {
  return error.status === 401 || error.code === CloudStorageErrorCode.AUTHENTICATION_FAILED;
}

function isNotFound(error) {
  return error.status === 404 || error.code === CloudStorageErrorCode.FILE_NOT_FOUND;
}

function isQuotaExceeded(error) {
  return error.json?.error?.errors?.some(({ reason }) => reason === 'storageQuotaExceeded');
}

/** Cloud adapter over Google Drive's app-data folder. */
export function createDriveAdapter(googleSignin) {
  const drive = new CloudStorage(CloudStorageProvider.GoogleDrive, {
    scope: CloudStorageScope.AppData,
    timeout: REQUEST_TIMEOUT_MS,
  });
  googleSignin.configure({ scopes: [DRIVE_APP_DATA_SCOPE] });

  // Only `type` is read. The email address and profile in the response are discarded.
  function assertSignedIn({ type }) {
    if (type !== 'success') throw new SyncError('unavailable', `Google sign-in returned ${type}`);
  }

  async function updateAccessToken() {
    const { accessToken } = await googleSignin.getTokens();
    drive.setProviderOptions({ accessToken });
  }

  async function runWithTokenRefresh(sendRequest) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      await googleSignin.clearCachedAccessToken(drive.getProviderOptions().accessToken);
      await updateAccessToken();
      return sendRequest();
    }
  }

  return {
    async authorize() {
      await googleSignin.hasPlayServices();
      assertSignedIn(await googleSignin.signIn());
    },

    // Every SyncStore operation follows a listing, so this is where the token is obtained.
    async list() {
      assertSignedIn(await googleSignin.signInSilently());
      await updateAccessToken();
      return runWithTokenRefresh(() => drive.readdir('/'));
    },

    async read(name) {
      try {
        return decompressText(await runWithTokenRefresh(() => drive.readFile(`/${name}`)));
      } catch (error) {
        if (!isNotFound(error)) throw error;
        return null;
      }
    },

    async create(name, text) {
      const content = compressText(text);
      try {
        await runWithTokenRefresh(() => drive.writeFile(`/${name}`, content));
      } catch (error) {
        if (!isQuotaExceeded(error)) throw error;
        throw new SyncError('cloud-full', `Entry ${name} exceeds the Drive storage quota`);
      }
    },

    async delete(name) {
      try {
        await runWithTokenRefresh(() => drive.unlink(`/${name}`));
      } catch (error) {
        if (!isNotFound(error)) throw error;
      }
    },

    // Drive sends change notifications only to a server.
    subscribe: () => () => {},
  };
}
