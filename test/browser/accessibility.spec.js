import { AxeBuilder } from '@axe-core/playwright';

import { doubleTextSize, listClippedTexts, listSmallTargets } from './support/layoutChecks.js';
import { openScreenState, SCREEN_STATES } from './support/screenStates.js';
import { expect, test } from './support/test.js';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page) {
  // The app has no frames, so the legacy mode loses nothing, and it needs no second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
  test.describe(stateName, () => {
    test('meets WCAG 2.2 AA in both themes, with 44 px targets', async ({ app, page }) => {
      await openScreenState(app, state, 'en');
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
        expect(await listViolations(page)).toEqual([]);
      }
      expect(await listSmallTargets(page)).toEqual([]);
    });

    test.describe(() => {
      test.use({ locale: 'tr-TR', entry: 'dev' });

      test('clips no Turkish text at 320 px', async ({ app, page }) => {
        await page.setViewportSize({ width: 320, height: 640 });
        await openScreenState(app, state, 'tr');
        await expect.poll(() => listClippedTexts(page)).toEqual([]);
      });

      test('clips no text at 200%', async ({ app, page }) => {
        await openScreenState(app, state, 'tr', '?fontScale=2');
        await doubleTextSize(page);
        await expect.poll(() => listClippedTexts(page)).toEqual([]);
      });
    });
  });
}
