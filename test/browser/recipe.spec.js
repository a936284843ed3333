import { expect, test } from './support/test.js';

test('Cook Mode shows each step with its scaled amounts, and Finish returns to the recipe', async ({
  app,
}) => {
  await app.openPath('/recipe/virgin-mojito');
  await app.tapControl('More servings');
  await app.tapControl('Start mixing');
  await expect(app.getText('16 leaves')).toBeVisible();
  await expect(app.getControl('button', 'Back')).toBeDisabled();

  for (const counterText of ['2 / 4', '3 / 4', '4 / 4']) {
    await app.tapControl('Next');
    await expect(app.getText(counterText)).toBeVisible();
  }
  await app.tapControl('Finish');

  await expect(app.getControl('button', 'Start mixing')).toBeVisible();
});

test('a timer keeps running on another step and ends with a visible signal', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.openPath('/recipe/masala-chai/mix');
  await app.tapControl('Next');
  await app.tapControl(/^Start timer/);
  await app.tapControl('Back');

  await page.clock.fastForward('30:00');

  await expect(page.getByRole('timer')).toContainText('Time’s up');
});

test('a shared recipe is in the unit and servings shown', async ({ app }) => {
  await app.openPath('/recipe/virgin-mojito');
  await app.tapControl('oz', 'radio');
  await app.tapControl('More servings');

  await app.tapControl('More actions');
  await app.tapControl('Share recipe');

  expect(await app.readSharedText()).toContain(
    'Virgin Mojito\n2 servings\n\nIngredients\n• Fresh mint: 16 leaves\n• Lime juice: 2 oz\n',
  );
});

test('"Less sweet" lowers the syrup and the sugar beside the original', async ({ app }) => {
  await app.openPath('/recipe/virgin-mojito/adapt');

  await app.tapControl('Less sweet');
  await app.tapControl('Less sweet');

  await expect(app.getControl('textbox', 'Amount of Simple syrup')).toHaveValue('10');
  await expect(app.getControl('textbox', 'Amount of Lime juice')).toHaveValue('30');
  await expect(app.getText('Sugar 6.7 g')).toBeVisible();
  await expect(app.getText('Original: 13 g')).toBeVisible();
});

test('leaving unsaved edits asks first and can keep them', async ({ app }) => {
  await app.openPath('/recipe/virgin-mojito');
  await app.tapControl('Adapt');
  await app.fillField('Amount of Lime juice', '45');

  await app.tapControl('Close');
  await app.tapInDialog('Keep editing');
  await expect(app.getControl('textbox', 'Amount of Lime juice')).toHaveValue('45');

  await app.tapControl('Close');
  await app.tapInDialog('Leave');
  await expect(app.getLine('Lime juice')).toContainText('30 ml');
});

test("the browser's Back button also asks about an unsaved note", async ({ app, page }) => {
  await app.openPath('/recipe/virgin-mojito');
  await app.tapControl('Edit note');
  await app.fillField('My note', 'Half written');

  await page.evaluate(() => history.back());
  await app.tapInDialog('Keep editing');

  await expect(app.getControl('textbox', 'My note')).toHaveValue('Half written');
});

test('Discard asks, then deletes the adaptation', async ({ app }) => {
  await app.openPath('/recipe/virgin-mojito/adapt');
  await app.fillField('Amount of Lime juice', '1,5 oz');
  await app.tapControl('Save');
  await expect(app.getLine('Lime juice')).toContainText('45 ml');

  await app.tapControl('Adapt');
  await app.tapControl('Discard');
  await app.tapInDialog('Discard');

  await expect(app.getLine('Lime juice')).toContainText('30 ml');
});

test('a step that still names a removed ingredient says so, also in Cook Mode', async ({ app }) => {
  await app.openPath('/recipe/virgin-mojito/adapt');
  await app.tapControl('Remove Simple syrup');
  await app.tapControl('Save');
  await expect(app.getText('Not in your version: simple syrup')).toBeVisible();

  await app.tapControl('Start mixing');
  await app.getControl('button', 'Next').waitFor();
  await expect(app.getText('Not in your version: simple syrup')).toBeVisible();
});

test.describe('with 30 ml of espresso added', () => {
  test.beforeEach(async ({ app }) => {
    await app.openPath('/recipe/virgin-mojito/adapt');
    await app.tapControl('Add ingredient');
    await app.pickIngredient('Espresso');
    await app.fillField('Amount of Espresso', '30');
  });

  test('Cook Mode shows the line although no step uses it', async ({ app }) => {
    await app.tapControl('Save');
    await app.tapControl('Start mixing');
    await expect(app.getText('Also in your recipe')).toBeVisible();
    await expect(app.getText('Espresso')).toBeVisible();
  });

  test('its caffeine is stated even if the line is optional', async ({ app }) => {
    await app.tapControl('Espresso, options');
    await app.tapInDialog('Optional', 'checkbox');
    await app.tapControl('Save');
    await expect(app.getText('Optional ingredients add 64 mg of caffeine.')).toBeVisible();
  });
});

test('choosing another volume unit converts an untouched amount', async ({ app }) => {
  await app.openPath('/recipe/virgin-mojito/adapt');
  await app.tapControl('ml, unit of Lime juice');
  await app.tapInDialog('tbsp', 'radio');
  await expect(app.getControl('textbox', 'Amount of Lime juice')).toHaveValue('2');
});

test('a note over the limit is kept in the field but not saved', async ({ app }) => {
  await app.openPath('/recipe/virgin-mojito/note');
  await app.fillField('My note', 'a'.repeat(2001));

  await expect(app.getText(/at most 2,000 characters/)).toBeVisible();
  await expect(app.getControl('button', 'Save')).toBeDisabled();
  await expect(app.getControl('textbox', 'My note')).toHaveValue('a'.repeat(2001));
});

test('a tip expands and links to its recipes', async ({ app }) => {
  await app.openPath('/tips');
  await app.tapControl(/^Press mint/);
  await app.tapControl('Virgin Mojito');
  await expect(app.getControl('button', /^Related tip.*Press mint/)).toBeVisible();
});

test('a tablet shows the ingredients beside the picture', async ({ app, page }) => {
  await page.setViewportSize({ width: 810, height: 1080 });
  await app.openPath('/recipe/virgin-mojito');

  const pictureBox = await app.getControl('img', 'Virgin Mojito').boundingBox();
  const lineBox = await app.getLine('Fresh mint').boundingBox();

  expect(pictureBox.width).toBeGreaterThan(280);
  expect(lineBox.x).toBeGreaterThan(pictureBox.x + pictureBox.width);
});
