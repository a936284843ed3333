import { toBarRecords } from './support/AppDriver.js';
import { expect, test } from './support/test.js';

const SALEP_WITH_ALMOND_MILK = toBarRecords(['salep', 'sugar', 'ground-cinnamon', 'almond-milk']);

test('pregnancy: the preset hides drinks, which can still be shown and opened with a notice', async ({
  app,
  page,
}) => {
  await app.openPath('/settings');
  await app.tapControl(/^What I avoid/);
  await app.tapControl('Pregnancy', 'switch');
  await app.tapControl('Go back');
  await app.openTab('Discover');

  await app.searchFor('espresso tonic');
  await expect(app.getText('1 drink is hidden by what you avoid')).toBeVisible();
  await expect(app.getCard('Espresso Tonic')).toBeHidden();

  await app.tapControl('Show');
  await app.tapControl('Surprise Me');
  await expect(app.getText('Nothing to pick from — loosen your filters')).toBeVisible();

  await app.getCard('Espresso Tonic').click();
  await expect(page.getByRole('alert')).toContainText('This needs something you avoid');
  await app.tapControl('Contains: caffeine, quinine, grapefruit');
  await expect(page.getByRole('dialog')).toContainText('at most 200 mg a day');
});

test('pregnancy: storage holds the flags of the preset but not the reason', async ({
  app,
  page,
}) => {
  await app.openPath('/settings/avoid');
  await app.tapControl('Pregnancy', 'switch');

  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('quinine');
  expect(await readStorage()).not.toMatch(/pregnan/i);
});

test('with nothing avoided, almond milk stands in for milk and says that it adds nuts', async ({
  app,
}) => {
  await app.openPath('/recipe/salep', { bar: SALEP_WITH_ALMOND_MILK });

  await expect(app.getLine('Milk')).toContainText('Substituted: using almond milk');
  await expect(app.getLine('Milk')).toContainText('Adds tree nuts');
  await expect(app.getControl('button', 'Contains: tree nuts')).toBeVisible();

  await app.tapControl('Start mixing');
  await app.tapControl('Next');
  await expect(app.getText('Adds tree nuts')).toBeVisible();
});

test('nut allergy: almond milk in the bar is no longer a substitute', async ({ app, page }) => {
  await app.openPath('/bar', { bar: SALEP_WITH_ALMOND_MILK });
  await expect(app.getMakeableTile('Salep')).toBeVisible();

  await app.openTab('Settings');
  await app.tapControl(/^What I avoid/);
  await app.tapControl('Tree nuts', 'checkbox');
  await app.tapControl('Go back');
  await app.openTab('My Bar');

  await expect(app.getText('Add ingredients to see what you can make')).toBeVisible();
  await page.goto('/recipe/salep');
  await expect(app.getLine('Milk')).toContainText('Not in your bar');
  await expect(app.getControl('button', 'Contains: milk')).toBeVisible();
});

test('a drink whose avoided ingredient has a substitute shows that swap', async ({ app }) => {
  await app.openPath('/recipe/salep', { avoidedFlags: [{ flag: 'milk' }, { flag: 'tree-nuts' }] });
  await expect(app.getLine('Milk')).toContainText(/You avoid this: use (oat|soya) milk/);
});

test('avoiding a fruit also hides the drinks that need its juice', async ({ app }) => {
  await app.openPath('/', { avoidedIngredients: [{ ingredientId: 'pineapple' }] });
  await app.searchFor('cinderella');
  await expect(app.getText('1 drink is hidden by what you avoid')).toBeVisible();
});

test('switching Pregnancy off keeps imitation spirits avoided', async ({ app }) => {
  await app.openPath('/settings/avoid', { avoidedFlags: [{ flag: 'trace-alcohol' }] });
  await app.tapControl('Pregnancy', 'switch');
  await app.tapControl('Pregnancy', 'switch');
  await app.tapInDialog('Stop avoiding');

  await expect(app.getControl('checkbox', 'Caffeine')).not.toBeChecked();
  await expect(app.getControl('switch', 'No imitation spirits')).toBeChecked();
});

test('Ingredient Detail lists no avoided substitute', async ({ app }) => {
  await app.openPath('/ingredient/milk', { avoidedFlags: [{ flag: 'tree-nuts' }] });
  await expect(app.getControl('button', 'Oat milk')).toBeVisible();
  await expect(app.getControl('button', 'Almond milk')).toBeHidden();
});

test('an avoided garnish says to leave it out', async ({ app }) => {
  await app.openPath('/recipe/virgin-mojito', {
    avoidedIngredients: [{ ingredientId: 'lime' }],
  });
  await expect(app.getLine('Lime')).toContainText('Leave out');
});
