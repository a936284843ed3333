import { createLine, createOwnRecipe } from '../fixtures/builders.js';
import { toBarRecords } from './support/AppDriver.js';
import { listClippedTexts } from './support/layoutChecks.js';
import { expect, test } from './support/test.js';

const HOUSE_COOLER = createOwnRecipe('own-1', [createLine('apple-juice', 100, 'ml')], {
  name: 'House Cooler',
});

test.describe(() => {
  test.use({ locale: 'tr-TR' });

  test('a family şerbet is found, makeable after a restart, and survives export, erase and import', async ({
    app,
    page,
  }) => {
    const name = 'Işıl Teyzemin Şerbeti';
    const stepText = 'Şekeri vişne suyunda eritip iyice soğutun.';
    await app.openPath('/', { bar: toBarRecords(['sour-cherry-juice', 'sugar']) });
    await app.tapControl('Yeni tarif');
    await app.fillField('Ad', name);
    for (const [ingredientName, amountText] of [
      ['Vişne suyu', '1.000'],
      ['Toz şeker', '2,5 yemek kaşığı'],
    ]) {
      await app.tapControl('Malzeme ekle');
      await app.pickIngredient(ingredientName);
      await app.fillField(`${ingredientName} miktarı`, amountText);
    }
    await app.fillField('1. adım', stepText);
    await app.tapControl('Su bardağı', 'radio');
    await app.tapControl('Kaydet');
    await expect(app.getTitle()).toHaveText(name);

    await page.goto('/');
    await app.searchFor('isil teyzemin serbeti');
    await expect(app.getCard(name)).toContainText('Yapılabilir');

    await app.openTab('Ayarlar');
    const backupPath = await app.exportBackup();
    await app.tapControl('Verilerimi sil');
    await app.tapInDialog('Sil');
    await app.openTab('Keşfet');
    await app.searchFor('IŞIL TEYZE');
    await expect(app.getText('Bu filtrelere uyan içecek yok')).toBeVisible();

    await app.openTab('Ayarlar');
    await app.chooseBackup(backupPath);
    await app.tapInDialog('Yükle');
    await app.openTab('Keşfet');
    await app.getCard(name).click();
    await expect(app.getText('Yapılabilir')).toBeVisible();
    await expect(app.getLine('Vişne suyu')).toContainText('1.000 ml');
    await expect(app.getLine('Toz şeker')).toContainText('2½ yemek kaşığı');
    await expect(app.getText(stepText)).toBeVisible();
  });
});

test('a copy can be renamed and reordered', async ({ app }) => {
  await app.openPath('/recipe/virgin-mojito');
  await app.tapControl('More actions');
  await app.tapControl('Copy as my own recipe');
  await app.fillField('Name', 'Garden Mojito');
  await app.tapControl('Lime juice, options');
  await app.tapControl('Move up');
  await app.tapControl('Save');

  await expect(app.getTitle()).toHaveText('Garden Mojito');
  await expect(app.getControl('group', 'Ingredients').getByRole('button').first()).toContainText(
    'Lime juice',
  );
});

test('Undo brings a deleted recipe back', async ({ app }) => {
  await app.openPath('/', { ownRecipes: [HOUSE_COOLER] });
  await app.searchFor('house');
  await app.getCard('House Cooler').click();
  await app.tapControl('More actions');
  await app.tapControl('Delete recipe');
  await expect(app.getText('No drinks match these filters')).toBeVisible();

  await app.tapControl('Undo');

  await expect(app.getCard('House Cooler')).toBeVisible();
});

test('an own ingredient adds its allergen and makes the nutrition incomplete', async ({ app }) => {
  await app.openPath('/recipe/ayran/adapt');
  await app.tapControl('Add ingredient');
  await app.searchFor('Menengiç paste');
  await app.tapControl('Add as my own ingredient');
  await app.tapInDialog('Tree nuts', 'checkbox');
  await app.tapInDialog('Save');
  await app.fillField('Amount of Menengiç paste', '10');
  await app.tapControl('Save');

  await expect(
    app.getControl('button', 'Contains: milk, tree nuts. Contents unknown: Menengiç paste'),
  ).toBeVisible();
  await expect(app.getText(/^Nutrition is incomplete/)).toBeVisible();
});

for (const [description, text] of [
  ['markup, braces and emoji', '<b>Tom & "Jerry"</b> {{name}} $t(common.save) 🍋'],
  ['one very long word', 'W'.repeat(80)],
]) {
  test(`a name and a note of ${description} show as typed and break no layout`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await app.openPath('/recipe/own-1/adapt', { ownRecipes: [HOUSE_COOLER] });
    await app.fillField('Name', text);
    await app.tapControl('Save');
    await app.tapControl('Edit note');
    await app.fillField('My note', text);
    await app.tapControl('Save');

    await expect(app.getTitle()).toHaveText(text);
    await expect(app.getControl('button', `My note ${text}`)).toBeVisible();
    expect(await listClippedTexts(page)).toEqual([]);

    await app.tapControl('Go back');
    await app.searchFor(text);
    await expect(app.getControl('checkbox', `Favourite: ${text}`)).toBeVisible();
    expect(await listClippedTexts(page)).toEqual([]);
  });
}

test('a name over 80 characters is refused and kept', async ({ app }) => {
  await app.openPath('/new-recipe?from=ayran');
  await app.fillField('Name', 'a'.repeat(81));
  await app.tapControl('Save');

  await expect(app.getText('A name can be at most 80 characters.')).toBeVisible();
  await expect(app.getControl('textbox', 'Name')).toHaveValue('a'.repeat(81));
});

test('a 31st line and a 31st step are refused', async ({ app }) => {
  const ingredients = Array(30).fill(createLine('apple-juice', 10, 'ml'));
  await app.openPath('/recipe/own-1/adapt', {
    ownRecipes: [{ ...HOUSE_COOLER, ingredients, steps: Array(30).fill('Stir.') }],
  });

  await app.tapControl('Add ingredient');
  await app.tapControl('Add step');

  await expect(app.getText('A recipe can have at most 30 ingredients.')).toBeVisible();
  await expect(app.getText('A recipe can have at most 30 steps.')).toBeVisible();
});

test('a 1,001st own recipe is refused and kept in the editor', async ({ app }) => {
  const ownRecipes = Array.from({ length: 1000 }, (_, index) => ({
    ...HOUSE_COOLER,
    id: `own-${index}`,
  }));
  await app.openPath('/new-recipe?from=ayran', { ownRecipes });
  await app.fillField('Name', 'One too many');
  await app.tapControl('Save');

  await expect(app.getText(/at most 1,000 own recipes/)).toBeVisible();
  await expect(app.getControl('textbox', 'Name')).toHaveValue('One too many');
});
