const ERROR_CODES = { SIGN_IN_CANCELLED: '12501', SIGN_IN_REQUIRED: '4' };
const ACCOUNT = { user: { email: 'account@example.com' } };

function createNativeError(name) {
  return Object.assign(new Error(name), { code: ERROR_CODES[name] });
}

/** Stand-in for the native module RNGoogleSignin. Like Android, it caches the access token. */
export function createGoogleSigninModule() {
  let isSignedIn = false;
  let isConsentCancelled = false;
  let tokenIndex = 0;

  return {
    getConstants: () => ERROR_CODES,
    configure: async () => {},
    playServicesAvailable: async () => true,
    async signIn() {
      if (isConsentCancelled) throw createNativeError('SIGN_IN_CANCELLED');
      isSignedIn = true;
      return ACCOUNT;
    },
    async signInSilently() {
      if (!isSignedIn) throw createNativeError('SIGN_IN_REQUIRED');
      return ACCOUNT;
    },
    async signOut() {
      isSignedIn = false;
    },
    getTokens: async () => ({ accessToken: `token-${tokenIndex}` }),
    async clearCachedAccessToken(token) {
      if (token === `token-${tokenIndex}`) tokenIndex += 1;
    },

    cancelConsent() {
      isConsentCancelled = true;
    },
  };
}
