import { toBarRecords } from './support/AppDriver.js';
import { expect, test } from './support/test.js';

const IFTAR_ITEMS = ['rose-sherbet', 'ayran', 'lemonade'].map((recipeId) => ({
  recipeId,
  glasses: 12,
}));

// Worked out separately. Rose Sherbet and Lemonade serve 4, so each is tripled; Ayran serves 1.
const EXPECTED_TOTALS = {
  'Dried rose petals': '36 g', // 3 × 12
  Sugar: '495 g', // 3 × 80 + 3 × 85
  Water: '6.03 litres', // 3 × 800 + 12 × 120 + 3 × 730
  'Lemon juice': '570 ml', // 3 × 40 + 3 × 150
  Yogurt: '1.2 kg', // 12 × 100
  Lemon: '12 slices', // 3 × 4
};

const getTotal = (app, ingredientName) => app.getLine(ingredientName, 'Everything you need');

test('an iftar for twelve with three drinks has the expected totals', async ({ app, page }) => {
  await app.openPath('/bar');
  await app.tapControl('Party plan');
  for (const name of ['Rose Sherbet', 'Ayran', 'Lemonade']) {
    await app.tapControl('Add a drink');
    await app.searchFor(name);
    await page.getByRole('dialog').getByText(name, { exact: true }).click();
    await app.fillField(`Glasses of ${name}`, '12');
  }

  await expect(app.getText('36 glasses')).toBeVisible();
  for (const [ingredientName, amountText] of Object.entries(EXPECTED_TOTALS)) {
    await expect(
      getTotal(app, ingredientName).getByText(amountText, { exact: true }),
    ).toBeVisible();
  }
});

test('large totals show in quarts when ounces are chosen', async ({ app }) => {
  await app.openPath('/bar/party', { partyItems: IFTAR_ITEMS });
  await app.tapControl('oz', 'radio');
  await expect(getTotal(app, 'Water')).toContainText('6 quarts 12 oz');
});

test('one tap puts what is missing on the shopping list', async ({ app, page }) => {
  await app.openPath('/bar/party', {
    partyItems: IFTAR_ITEMS,
    bar: toBarRecords(['sugar', 'salt', 'lemon']),
  });
  await app.tapControl('Add missing to shopping list');
  await app.tapControl('Open shopping list');
  await expect(page.getByRole('checkbox')).toHaveText([/^Dried rose petals/, /^Yogurt/]);
});

test('the shared menu has a Contains line for each drink', async ({ app }) => {
  await app.openPath('/bar/party', { partyItems: IFTAR_ITEMS });
  await app.tapControl('Share menu');
  expect(await app.readSharedText()).toContain(
    'Ayran\nContains: milk\n\nLemonade\nContains: no listed',
  );
});

test('fizz and ice go in last', async ({ app }) => {
  await app.openPath('/recipe/virgin-mojito');
  await app.tapControl('More actions');
  await app.tapControl('Add to party plan');
  await expect(app.getControl('group', 'Add last').getByRole('button')).toHaveText([
    /^Soda water/,
    /^Ice/,
    /^Lime/,
  ]);
});

test('a drink that cannot wait has nothing to make ahead', async ({ app }) => {
  await app.openPath('/bar/party', { partyItems: [{ recipeId: 'affogato', glasses: 8 }] });
  await expect(app.getLine('Espresso', 'Make to order')).toBeVisible();
});

test('many spoons of a dry ingredient are shown by weight', async ({ app }) => {
  await app.openPath('/bar/party', { partyItems: [{ recipeId: 'masala-chai', glasses: 200 }] });
  await expect(getTotal(app, 'Sugar')).toContainText(/\d kg/);
});

test('more than 200 glasses is refused inline', async ({ app }) => {
  await app.openPath('/bar/party', { partyItems: IFTAR_ITEMS });
  await app.fillField('Glasses of Ayran', '201');
  await expect(app.getText('Type a whole number from 1 to 200.')).toBeVisible();
  await expect(app.getText('36 glasses')).toBeVisible();
});
