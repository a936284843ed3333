import { toBarRecords } from './support/AppDriver.js';
import { expect, test } from './support/test.js';

const getCards = (page) => page.getByRole('button', { name: / min · / });

test('a card names up to two missing ingredients', async ({ app }) => {
  await app.openPath('/', { bar: toBarRecords(['simple-syrup', 'soda-water']) });
  await app.searchFor('virgin mojito');
  await expect(app.getCard('Virgin Mojito')).toContainText('Missing: fresh mint, lime juice');
});

test('a card counts more than two missing ingredients', async ({ app }) => {
  await app.openPath();
  await app.searchFor('virgin mojito');
  await expect(app.getCard('Virgin Mojito')).toContainText('Missing: 4 ingredients');
});

test('empty Favourites links back to All', async ({ app }) => {
  await app.openPath();
  await app.tapControl('Favourites', 'radio');
  await expect(app.getText('No favourites yet')).toBeVisible();

  await app.tapControl('Show all drinks');
  await expect(app.getControl('radio', 'All')).toBeChecked();
});

test('a heart puts the drink in Favourites', async ({ app, page }) => {
  await app.openPath();
  await app.tapControl('Favourite: Affogato', 'checkbox');
  await app.tapControl('Favourites', 'radio');
  await expect(getCards(page)).toHaveText([/^Affogato/]);
});

test('Surprise Me says so when there is nothing to pick', async ({ app }) => {
  await app.openPath();
  await app.searchFor('zzzzzz');
  await app.tapControl('Surprise Me');
  await expect(app.getText('Nothing to pick from — loosen your filters')).toBeVisible();
});

for (const [query, groupName, recipeName] of [
  ['mohito', 'Did you mean…', 'Virgin Mojito'],
  ['gul serbeti', 'By their Turkish names', 'Rose Sherbet'],
  ['worcestershire', 'Drinks with that ingredient', 'Virgin Mary'],
]) {
  test(`"${query}" suggests ${recipeName} under "${groupName}"`, async ({ app }) => {
    await app.openPath();
    await app.searchFor(query);
    await expect(app.getText('No drinks match these filters')).toBeVisible();
    await expect(app.getControl('group', groupName)).toContainText(recipeName);
  });
}

test('"with these ingredients" keeps the drinks that use all of them', async ({ app, page }) => {
  await app.openPath();
  await app.tapControl('Filter');
  for (const name of ['Yogurt', 'Mango']) {
    await app.tapControl('Add ingredient');
    await app.pickIngredient(name);
  }
  await app.tapControl(/^Apply/);
  await expect(getCards(page)).toHaveText([/^Mango Lassi/]);
});

test('a rated drink sorts first by rating', async ({ app, page }) => {
  await app.openPath('/recipe/virgin-mojito');
  await app.tapControl('4 stars', 'radio');
  await app.tapControl('Go back');

  await app.tapControl('Sort by: Name');
  await app.tapControl('My rating', 'radio');

  await expect(getCards(page).first()).toHaveAccessibleName(/^Virgin Mojito.*4 stars/);
});

test('dragging the Filter Sheet down closes it without applying', async ({ app, page }) => {
  await app.openPath();
  await app.tapControl('Filter');
  await app.tapInDialog('Hot', 'checkbox');

  await app.getControl('heading', 'Filters').hover();
  await page.mouse.down();
  await page.mouse.move(200, 400, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.getControl('button', 'Filter')).toBeVisible();
});

test('a covered grid keeps only its visible cards mounted', async ({ app, page }) => {
  await app.openPath();
  await app.getCard('Affogato').click();
  await app.tapControl('Start mixing');
  await expect(app.getControl('button', 'Next')).toBeVisible();

  expect(await page.getByLabel(/^Favourite: /).count()).toBeLessThan(30);
});

test('a tablet shows five cards in a row', async ({ app, page }) => {
  await page.setViewportSize({ width: 1080, height: 810 });
  await app.openPath();
  await expect(getCards(page).nth(5)).toBeVisible();

  const cardTops = await getCards(page).evaluateAll((cards) =>
    cards.map((card) => card.getBoundingClientRect().top),
  );
  expect(cardTops.filter((top) => top === cardTops[0])).toHaveLength(5);
});
