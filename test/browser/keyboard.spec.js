import { readCatalogue } from '../../scripts/catalogue/readCatalogue.js';
import { expect, test } from './support/test.js';

const MAX_TAB_PRESS_COUNT = 80;

/** Moves the focus to `control` with the Tab key alone. */
async function focusByKeyboard(control, key = 'Tab') {
  await control.waitFor();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press(key);
  }
  throw new Error(`${control} was not focused after ${MAX_TAB_PRESS_COUNT} presses of ${key}`);
}

async function activateByKey(control, key = 'Enter') {
  await focusByKeyboard(control);
  await control.page().keyboard.press(key);
}

test('ticking a bar and mixing a drink work by keyboard', async ({ app, page }) => {
  await app.openPath('/bar');
  await activateByKey(app.getControl('checkbox', 'Sugar'), 'Space');
  await activateByKey(app.getControl('checkbox', 'Lemon'), 'Space');
  await focusByKeyboard(app.getMakeableTile('Lemonade'), 'Shift+Tab');
  await page.keyboard.press('Enter');
  await activateByKey(app.getControl('button', 'Start mixing'));
  await activateByKey(app.getControl('button', 'Next'));

  await expect(page.getByRole('progressbar')).toHaveAccessibleName(/^Step 2 of/);
});

test('the tab bar is reachable by keyboard without passing the whole grid', async ({
  app,
  page,
}) => {
  await app.openPath();
  await focusByKeyboard(app.getControl('tab', 'Tips'), 'Shift+Tab');
  await page.keyboard.press('Space');
  await expect(app.getTitle()).toHaveText('Tips');
});

test('Tab visits the cards of a recycled grid in order', async ({ app, page }) => {
  const expectedNames = readCatalogue()
    .recipes.map((recipe) => recipe.name.en)
    .sort(new Intl.Collator('en').compare)
    .slice(0, 30);
  await app.openPath();
  await focusByKeyboard(app.getCard(expectedNames[0]));

  for (const name of expectedNames.slice(1)) {
    await app.getCard(name).waitFor();
    // The first press moves to the heart of the current card.
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(app.getCard(name)).toBeFocused();
  }
});

test('filtering works by keyboard, and the focus returns to the Filter button', async ({ app }) => {
  await app.openPath();
  await activateByKey(app.getControl('button', 'Filter'));
  await activateByKey(app.getControl('checkbox', 'Hot'), 'Space');
  await activateByKey(app.getControl('slider', 'Maximum prep time'), 'ArrowLeft');
  await expect(app.getControl('slider', 'Maximum prep time')).toHaveAttribute(
    'aria-valuetext',
    'Up to 55 min',
  );
  await activateByKey(app.getControl('button', /^Apply/));

  await expect(app.getControl('button', 'Filter, 2 active')).toBeFocused();
});

test('adapting a recipe works by keyboard', async ({ app, page }) => {
  await app.openPath('/recipe/ayran');
  await activateByKey(app.getControl('button', 'Adapt'));
  await activateByKey(app.getControl('button', 'Add ingredient'));
  await focusByKeyboard(page.getByRole('searchbox'));
  await page.keyboard.type('lemon juice');
  await activateByKey(app.getControl('button', 'Lemon juice'));
  await focusByKeyboard(app.getControl('textbox', 'Amount of Lemon juice'), 'Shift+Tab');
  await page.keyboard.type('15');
  await activateByKey(app.getControl('button', 'Save'));

  await expect(app.getLine('Lemon juice')).toContainText('15 ml');
});

for (const [path, openerName] of [
  ['/', 'Filter'],
  ['/settings', 'Erase my data'],
]) {
  test(`Escape closes what "${openerName}" opens and returns the focus`, async ({ app, page }) => {
    await app.openPath(path);
    await activateByKey(app.getControl('button', openerName));
    await expect(page.getByRole('dialog')).toBeVisible();

    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(app.getControl('button', openerName)).toBeFocused();
  });
}
