import { readFile } from 'node:fs/promises';

import { AppDriver, toBarRecords } from './support/AppDriver.js';
import { expect, test } from './support/test.js';

const createFile = (text) => ({
  name: 'backup.json',
  mimeType: 'application/json',
  buffer: Buffer.from(text),
});

test('ounces stay chosen after a restart', async ({ app, page }) => {
  await app.openPath('/settings');
  await app.tapControl('oz', 'radio');
  await page.goto('/recipe/virgin-mojito');
  await expect(app.getLine('Lime juice')).toContainText('1 oz');
});

test('two browser tabs keep each other’s ticks', async ({ app, page, context }) => {
  const otherApp = new AppDriver(await context.newPage());
  await app.openPath('/bar');
  await otherApp.openPath('/bar');

  await app.tapControl('Lemon', 'checkbox');
  await otherApp.tapControl('Sugar', 'checkbox');

  await expect(app.getControl('status', '2 ingredients owned')).toBeVisible();
  await page.reload();
  await expect(app.getControl('status', '2 ingredients owned')).toBeVisible();
});

test('a note that changes elsewhere during editing can be kept as well', async ({
  app,
  context,
}) => {
  const otherApp = new AppDriver(await context.newPage());
  await app.openPath('/recipe/ayran/note');
  await app.fillField('My note', 'More salt');
  await otherApp.openPath('/recipe/ayran/note');
  await otherApp.fillField('My note', 'Add mint');
  await otherApp.tapControl('Save');

  await app.tapControl('Keep both');

  await expect(app.getControl('textbox', 'My note')).toHaveValue('More salt\n\nAdd mint');
});

test('an unreadable value is reported and kept, and the rest opens', async ({ app, page }) => {
  await app.openPath('/metadata.json', { bar: toBarRecords(['lemon']) });
  await page.evaluate(() => localStorage.setItem('ferah/favourites', '{"half written'));
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('could not be read');

  await app.tapControl('Favourite: Affogato', 'checkbox');
  await app.openTab('My Bar');

  await expect(app.getControl('status', '1 ingredient owned')).toBeVisible();
  expect(await page.evaluate(() => Object.values(localStorage))).toContain('{"half written');
});

test('without a personal cloud, sync reports it and points to the backup file', async ({ app }) => {
  await app.openPath('/settings');
  await app.tapControl('Cloud sync', 'switch');

  await expect(
    app.getText('Cloud storage unavailable — your data is safe on this device'),
  ).toBeVisible();
  await expect(app.getText(/export a backup file/)).toBeVisible();
});

test('import offers to restore what was deleted since the backup', async ({ app }) => {
  await app.openPath('/settings', { favourites: [{ recipeId: 'affogato' }] });
  const backupPath = await app.exportBackup();
  await app.openTab('Discover');
  await app.tapControl('Favourite: Affogato', 'checkbox');
  await app.openTab('Settings');

  await app.chooseBackup(backupPath);
  await expect(app.getText(/deleted or changed 1 item/)).toBeVisible();
  await app.tapInDialog('Restore it too', 'switch');
  await app.tapInDialog('Import');

  await app.openTab('Discover');
  await expect(app.getControl('checkbox', 'Favourite: Affogato')).toBeChecked();
});

test('a backup re-saved with a BOM, CRLF and indentation reads the same', async ({ app }) => {
  await app.openPath('/settings', { bar: toBarRecords(['lemon']) });
  const backup = JSON.parse(await readFile(await app.exportBackup(), 'utf8'));

  await app.chooseBackup(
    createFile(`\uFEFF${JSON.stringify(backup, null, 4).replaceAll('\n', '\r\n')}`),
  );

  await expect(app.getText('It holds nothing newer than what is already here.')).toBeVisible();
});

test('a truncated backup gets a message that names the cause', async ({ app, page }) => {
  await app.openPath('/settings');
  await app.chooseBackup(createFile('{"app":"ferah","format":1,"records":{"bar":['));
  await expect(page.getByRole('alert')).toContainText('cut short');
});

test.describe(() => {
  test.use({ entry: 'dev' });

  test('a failed write is shown', async ({ app, page }) => {
    await app.openPath('/?storage=failing');
    await app.tapControl('Favourite: Affogato', 'checkbox');
    await expect(page.getByRole('alert')).toContainText('not saved yet');
  });

  test('a slow cloud blocks no screen and times out into the error', async ({ app, page }) => {
    await page.clock.install();
    await app.openPath('/settings?cloud=slow');
    await app.tapControl('Cloud sync', 'switch');
    await app.tapControl('oz', 'radio');
    await expect(app.getControl('radio', 'oz')).toBeChecked();

    await page.clock.fastForward('00:40');

    await expect(page.getByRole('alert')).toContainText('Cloud storage unavailable');
  });

  test('a working cloud shows the last sync time', async ({ app }) => {
    await app.openPath('/settings');
    await app.tapControl('Cloud sync', 'switch');
    await expect(app.getText(/^On · Last synced \d/)).toBeVisible();
  });
});
