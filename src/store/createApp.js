import { createI18n } from '../i18n/createI18n.js';
import { createActions } from './createActions.js';
import { createViewStore } from './createViewStore.js';
import { createUserStore } from './user/createUserStore.js';

/** Loads the stored data and creates the stores of one running app. */
export async function createApp({
  storage,
  syncStore,
  backupFiles,
  catalogue,
  deviceLanguage,
  createId,
}) {
  const userStore = await createUserStore({ storage, syncStore, deviceLanguage, createId });
  const viewStore = createViewStore(() => Date.now());
  return {
    userStore,
    viewStore,
    backupFiles,
    i18n: createI18n(),
    actions: createActions({ userStore, viewStore, backupFiles, createId }),

    /** Returns the state that the functions of selectors.js take. */
    getState: () => ({ ...userStore.getState(), catalogue }),
  };
}
