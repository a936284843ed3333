import { expect, test } from './support/test.js';

for (const [path, tabName] of [
  ['/', 'Discover'],
  ['/bar', 'My Bar'],
  ['/ingredients', 'Ingredients'],
  ['/tips', 'Tips'],
  ['/settings', 'Settings'],
]) {
  test(`${path} opens the ${tabName} tab`, async ({ app, page }) => {
    await app.openPath(path);
    await expect(page.getByRole('tab', { selected: true })).toHaveText(tabName);
    await expect(page).toHaveTitle(`${tabName} · Ferah`);
  });
}

for (const [path, title, exitName] of [
  ['/ingredient/lime', 'Lime', 'Go back'],
  ['/recipe/ayran', 'Ayran', 'Go back'],
  ['/recipe/ayran/adapt', 'Ayran', 'Close'],
  ['/recipe/ayran/mix', 'Ayran', 'Close'],
  ['/recipe/unknown', 'Not found', 'Back to Discover'],
  ['/recipe/unknown/mix', 'Not found', 'Back to Discover'],
  ['/ingredient/unknown', 'Not found', 'Back to Discover'],
  ['/unknown/page', 'Not found', 'Back to Discover'],
]) {
  test(`${path} opened cold has a way back to the tabs`, async ({ app, page }) => {
    await app.openPath(path);
    await expect(page).toHaveTitle(`${title} · Ferah`);

    await app.tapControl(exitName);

    await expect(app.getControl('tab', 'Discover')).toBeVisible();
  });
}

test.describe(() => {
  test.use({ entry: 'dev' });

  test('a crash in a screen shows a way back', async ({ app }) => {
    await app.openPath('/recipe/ayran?catalogue=broken');
    await expect(app.getText('Something went wrong')).toBeVisible();

    await app.tapControl('Back to Discover');

    await expect(app.getCard('Affogato')).toBeVisible();
  });
});
