import { execFile } from 'node:child_process';
import { appendFile, cp } from 'node:fs/promises';
import { promisify } from 'node:util';

import { startStaticServer } from '../../scripts/staticServer.js';
import { expect, test } from './support/test.js';

test.use({ serviceWorkers: 'allow' });

test('after one visit, a link opens with its picture while the network is off', async ({
  app,
  page,
  context,
}) => {
  await app.openPath('/tips');
  await app.waitUntilCached();
  await context.setOffline(true);

  const response = await page.goto('/recipe/salep');

  expect(response.fromServiceWorker()).toBe(true);
  await expect(app.getControl('img', 'Salep')).toHaveJSProperty('naturalWidth', 720);
});

test.describe(() => {
  test.use({ serviceWorkers: 'block' });

  test('the manifest makes the app installable', async ({ request }) => {
    const manifest = await (await request.get('/manifest.json')).json();

    expect(manifest).toMatchObject({ name: 'Ferah', display: 'standalone', start_url: '/' });
    expect(manifest.icons.map((icon) => icon.sizes)).toEqual(
      expect.arrayContaining(['192x192', '512x512']),
    );
    for (const icon of manifest.icons) {
      expect((await request.get(icon.src)).headers()['content-type']).toBe('image/png');
    }
  });

  test('the app asks for persistent storage', async ({ app, page }) => {
    await page.addInitScript(() => {
      navigator.storage.persist = async () => (window.wasPersistenceRequested = true);
    });
    await app.openPath();
    await expect.poll(() => page.evaluate(() => window.wasPersistenceRequested)).toBe(true);
  });
});

test.describe(() => {
  // This test publishes a new version, so it serves a copy of the export.
  test.use({
    baseURL: async ({ entry }, provide, testInfo) => {
      await cp('dist', testInfo.outputPath(entry), { recursive: true });
      const server = await startStaticServer(testInfo.outputPath(entry));
      await provide(server.url);
      server.close();
    },
  });

  test('a new version replaces the old one and keeps the data', async ({
    app,
    page,
    entry,
  }, testInfo) => {
    await app.openPath();
    await app.tapControl('Favourite: Affogato', 'checkbox');
    await app.waitUntilCached();

    await appendFile(testInfo.outputPath(entry, 'index.html'), '<meta name="version" content="2">');
    await promisify(execFile)('node', [
      'scripts/build/addOfflineFiles.js',
      testInfo.outputPath(entry),
    ]);
    await page.evaluate(async () => {
      const controllerChange = new Promise((resolve) =>
        navigator.serviceWorker.addEventListener('controllerchange', resolve),
      );
      await (await navigator.serviceWorker.ready).update();
      await controllerChange;
    });
    await page.reload();

    await expect(page.locator('meta[name="version"]')).toHaveAttribute('content', '2');
    await expect(app.getControl('checkbox', 'Favourite: Affogato')).toBeChecked();
  });
});
