import { randomUUID } from 'node:crypto';

import { createUserStore } from '../../../src/store/user/createUserStore.js';
import { createMemoryStorage } from '../../fakes/memoryStorage.js';
import { createMemorySyncStore } from '../../fakes/memorySyncStore.js';

/** Returns the storage entries that the real store writes for `recordsByKind`. */
async function createStorageEntries(recordsByKind) {
  const storage = createMemoryStorage();
  const store = await createUserStore({
    storage,
    syncStore: createMemorySyncStore(),
    deviceLanguage: 'en',
    createId: randomUUID,
  });
  for (const [kind, records] of Object.entries(recordsByKind)) {
    const { error } = store.getState().saveRecords(kind, records);
    if (error) throw new Error(`Saving the ${kind} records failed with "${error}"`);
  }
  await store.getState().retryWrites();
  const keys = await storage.getAllKeys();
  return Promise.all(keys.map(async (key) => [key, await storage.getItem(key)]));
}

export const toBarRecords = (ingredientIds) =>
  ingredientIds.map((ingredientId) => ({ ingredientId }));

/** Operates the app as a user does: by the role and the name of each control. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  /** Opens `path` on a device that already holds `recordsByKind`. */
  async openPath(path = '/', recordsByKind = null) {
    if (recordsByKind) {
      await this.page.goto('/metadata.json');
      const entries = await createStorageEntries(recordsByKind);
      await this.page.evaluate(
        (pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)),
        entries,
      );
    }
    await this.page.goto(path);
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getTitle() {
    return this.page.getByRole('heading', { level: 1 });
  }

  getCard(recipeName) {
    return this.page
      .getByRole('button', { name: `${recipeName}, ` })
      .filter({ has: this.page.getByText(recipeName, { exact: true }) });
  }

  /** Returns the row of `ingredientName` in the list of lines named `listName`. */
  getLine(ingredientName, listName = /^(Ingredients|Malzemeler)$/) {
    return this.getControl('group', listName)
      .getByRole('button')
      .filter({ has: this.page.getByText(ingredientName, { exact: true }) });
  }

  getMakeableTile(recipeName) {
    return this.getControl('group', 'Makeable now').getByRole('button', {
      name: recipeName,
      exact: true,
    });
  }

  async tapControl(name, role = 'button') {
    await this.getControl(role, name).click();
  }

  async tapInDialog(name, role = 'button') {
    await this.page.getByRole('dialog').last().getByRole(role, { name, exact: true }).click();
  }

  async openTab(name) {
    await this.tapControl(name, 'tab');
  }

  async fillField(name, text) {
    await this.getControl('textbox', name).last().fill(text);
  }

  async searchFor(text) {
    await this.page.getByRole('searchbox').last().fill(text);
  }

  /** Ticks or unticks each ingredient in the checklist of My Bar. */
  async toggleInBar(...ingredientNames) {
    for (const name of ingredientNames) {
      await this.searchFor(name);
      await this.getControl('checkbox', name).last().click();
    }
  }

  async pickIngredient(name) {
    await this.searchFor(name);
    await this.tapInDialog(name);
  }

  async applyFilters(...chipNames) {
    await this.tapControl(/^Filter/);
    for (const name of chipNames) await this.tapInDialog(name, 'checkbox');
    await this.tapControl(/^Apply/);
  }

  async exportBackup() {
    const downloadPromise = this.page.waitForEvent('download');
    await this.tapControl(/^(Export backup|Yedek al)/);
    return (await downloadPromise).path();
  }

  async chooseBackup(file) {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.tapControl(/^(Import backup|Yedekten yükle)/);
    await (await chooserPromise).setFiles(file);
  }

  async readSharedText() {
    await this.getText('Copied to the clipboard').waitFor();
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  async waitUntilCached() {
    await this.page.waitForFunction(
      () => navigator.serviceWorker.controller?.state === 'activated',
      null,
      { timeout: 60_000 },
    );
  }
}
