import { toBarRecords } from './support/AppDriver.js';
import { expect, test } from './support/test.js';

const MOJITO_IDS = ['mint', 'lime-juice', 'simple-syrup', 'soda-water'];

async function filterByEasyAndFiveMinutes(app, ...otherChipNames) {
  await app.tapControl('Filter');
  for (const name of ['Easy', ...otherChipNames]) await app.tapInDialog(name, 'checkbox');
  await app.getControl('slider', 'Maximum prep time').press('Home');
  await app.tapControl(/^Apply/);
}

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('1. a fresh install lists recipes with images and an empty bar, offline', async ({
    app,
    page,
    context,
  }) => {
    await app.openPath('/tips');
    await app.waitUntilCached();
    await context.setOffline(true);
    await page.goto('/');

    await expect(app.getCard('Affogato').locator('img')).toHaveJSProperty('naturalWidth', 720);
    await app.openTab('My Bar');
    await expect(app.getControl('status', '0 ingredients owned')).toBeVisible();
    await expect(app.getText('Add ingredients to see what you can make')).toBeVisible();
  });
});

test('2. ticking every required ingredient makes a recipe makeable', async ({ app }) => {
  await app.openPath('/bar');
  await app.toggleInBar('Fresh mint', 'Lime juice', 'Simple syrup', 'Soda water');

  await expect(app.getMakeableTile('Virgin Mojito')).toBeVisible();
  await app.openTab('Discover');
  await app.searchFor('Virgin Mojito');
  await expect(app.getCard('Virgin Mojito')).toContainText('Can make');
});

test('3. unticking a required ingredient removes the recipe from Makeable now', async ({ app }) => {
  await app.openPath('/bar', { bar: toBarRecords(MOJITO_IDS) });
  await expect(app.getMakeableTile('Virgin Mojito')).toBeVisible();

  await app.toggleInBar('Fresh mint');

  await expect(app.getMakeableTile('Virgin Mojito')).toBeHidden();
});

test('4. a substitute makes the recipe makeable and marks its line', async ({ app }) => {
  await app.openPath('/bar', {
    bar: toBarRecords(['mint', 'lime-juice', 'agave-syrup', 'soda-water']),
  });

  await app.getMakeableTile('Virgin Mojito').click();

  await expect(app.getText('Can make')).toBeVisible();
  await expect(app.getLine('Simple syrup')).toContainText('Substituted: using agave syrup');
});

test.describe(() => {
  test.use({ entry: 'dev' });

  test('5. filters that match nothing show the message, and Reset restores the list', async ({
    app,
  }) => {
    await app.openPath('/?catalogue=slow');
    const fullCountText = await app.getText(/^\d+ drinks$/).textContent();

    await filterByEasyAndFiveMinutes(app);
    await expect(app.getText('No drinks match these filters')).toBeVisible();

    await app.tapControl('Reset');
    await expect(app.getText(fullCountText)).toBeVisible();
  });

  test('11. with the cloud signed out, a favourite saves locally and Settings shows the error', async ({
    app,
    page,
  }) => {
    await app.openPath('/settings?cloud=signed-out');
    await app.tapControl('Cloud sync', 'switch');
    await app.openTab('Discover');

    await app.tapControl('Favourite: Affogato', 'checkbox');
    await page.reload();

    await expect(app.getControl('checkbox', 'Favourite: Affogato')).toBeChecked();
    await app.openTab('Settings');
    await expect(
      app.getText('Cloud storage unavailable — your data is safe on this device'),
    ).toBeVisible();
  });
});

test('the empty-filter message also appears on the real catalogue', async ({ app }) => {
  await app.openPath();

  await filterByEasyAndFiveMinutes(app, 'Hot', 'Flute');

  await expect(app.getText('No drinks match these filters')).toBeVisible();
  await expect(app.getControl('button', 'Filter, 4 active')).toBeVisible();
});

test('6. two Surprise Me picks meet the filters and differ', async ({ app }) => {
  await app.openPath();
  await app.applyFilters('Easy', 'Tulip glass');

  const pickedNames = [];
  for (let pickIndex = 0; pickIndex < 2; pickIndex += 1) {
    await app.tapControl('Surprise Me');
    await expect(app.getText('Easy')).toBeVisible();
    await expect(app.getText('Tulip glass')).toBeVisible();
    pickedNames.push(await app.getTitle().textContent());
    await app.tapControl('Go back');
  }

  expect(pickedNames[0]).not.toBe(pickedNames[1]);
});

test('7. 60 ml shows as 2 oz, and as 4 oz for two servings', async ({ app }) => {
  await app.openPath('/recipe/cinderella');
  const getAmount = (text) => app.getLine('Orange juice').getByText(text, { exact: true });
  await expect(getAmount('60 ml')).toBeVisible();

  await app.tapControl('oz', 'radio');
  await expect(getAmount('2 oz')).toBeVisible();

  await app.tapControl('More servings');
  await expect(getAmount('4 oz')).toBeVisible();
});

test('8. a note and an adaptation survive a restart, and makeable uses the adaptation', async ({
  app,
  page,
}) => {
  await app.openPath('/recipe/virgin-mojito', {
    bar: toBarRecords(['mint', 'lime-juice', 'soda-water']),
  });
  await app.tapControl('Edit note');
  await app.fillField('My note', 'Chill the glass first.');
  await app.tapControl('Save');
  await expect(app.getText('Can make')).toBeHidden();
  await app.tapControl('Adapt');
  await app.tapControl('Remove Simple syrup');
  await app.tapControl('Save');
  await page.waitForURL('/recipe/virgin-mojito');

  await page.reload();

  await expect(app.getText('Chill the glass first.')).toBeVisible();
  await expect(app.getControl('radio', 'My version')).toBeChecked();
  await expect(app.getLine('Simple syrup')).toBeHidden();
  await expect(app.getText('Can make')).toBeVisible();
  await app.tapControl('Original', 'radio');
  await expect(app.getLine('Simple syrup')).toBeVisible();
});

test('9. an amount of 0 blocks saving with an inline error', async ({ app }) => {
  await app.openPath('/recipe/virgin-mojito/adapt');

  await app.fillField('Amount of Lime juice', '0');
  await app.tapControl('Save');

  await expect(app.getText('The amount must be more than 0 and at most 1,000 ml.')).toBeVisible();
  await expect(app.getTitle()).toHaveText('Adapt recipe');
});

test('10. switching to Turkish translates names, steps and tips without a restart', async ({
  app,
  page,
}) => {
  await app.openPath();
  await app.searchFor('mojito');
  await app.openTab('Tips');
  await app.openTab('Settings');

  await app.tapControl('Türkçe', 'radio');

  await app.openTab('İpuçları');
  await expect(page.getByRole('button', { name: /^Naneyi/ }).first()).toBeVisible();
  await app.openTab('Keşfet');
  await app.getCard('Alkolsüz Mojito').click();
  await expect(app.getText(/pipetle servis edin/)).toBeVisible();
});

test('12. Erase my data empties the records and resets the settings', async ({ app, page }) => {
  const recipeId = 'virgin-mojito';
  const mintLine = {
    ingredientId: 'mint',
    amountMl: null,
    count: 3,
    unitLabel: 'leaf',
    optional: false,
  };
  await app.openPath('/settings', {
    bar: toBarRecords(MOJITO_IDS),
    favourites: [{ recipeId }],
    notes: [{ recipeId, text: 'Extra lime' }],
    adaptations: [{ recipeId, ingredients: [mintLine], steps: ['Chew.'] }],
  });
  await app.tapControl('Dark', 'radio');
  await app.tapControl('oz', 'radio');

  await app.tapControl('Erase my data');
  await app.tapInDialog('Erase');
  await expect(app.getControl('radio', 'System')).toBeChecked();
  await page.reload();

  await expect(app.getControl('radio', 'ml')).toBeChecked();
  await app.openTab('My Bar');
  await expect(app.getControl('status', '0 ingredients owned')).toBeVisible();
  await page.goto('/recipe/virgin-mojito');
  await expect(app.getControl('checkbox', 'Favourite')).not.toBeChecked();
  await expect(app.getText('Tap to add a note.')).toBeVisible();
  await expect(app.getControl('radio', 'My version')).toBeHidden();
});
