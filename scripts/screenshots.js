// Remakes the pictures in docs/images from the web export in dist/.
import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { AppDriver, toBarRecords } from '../test/browser/support/AppDriver.js';
import { getChromiumLaunchOptions } from './chromium.js';
import { startStaticServer } from './staticServer.js';

const PHONE = { width: 390, height: 800 };
const TABLET = { width: 1080, height: 800 };
const SCALE = 1.5;
const MARGIN = 30;
const CORNER_RADIUS = 36;

const RECORDS = {
  bar: toBarRecords([
    'mint',
    'lime',
    'lime-juice',
    'agave-syrup',
    'soda-water',
    'lemon',
    'sugar',
    'milk',
    'yogurt',
    'salt',
    'black-tea',
    'orange',
    'grenadine',
    'apple-juice',
  ]),
  favourites: ['virgin-mojito', 'pina-colada', 'pomegranate-sour', 'sunrise'].map((recipeId) => ({
    recipeId,
  })),
};

const SHEETS = {
  'phone-light': {
    viewport: PHONE,
    colorScheme: 'light',
    locale: 'en-GB',
    paths: ['/', '/recipe/virgin-mojito', '/recipe/virgin-mojito/mix', '/bar'],
  },
  'phone-dark': {
    viewport: PHONE,
    colorScheme: 'dark',
    locale: 'tr-TR',
    paths: ['/filters', '/recipe/sunrise/adapt', '/bar/buy-next', '/settings/avoid'],
  },
  tablet: {
    viewport: TABLET,
    colorScheme: 'light',
    locale: 'en-GB',
    paths: ['/recipe/virgin-mojito'],
  },
};

async function captureScreen(app, path) {
  await app.openPath(path, RECORDS);
  await app.page.getByRole('button').first().waitFor();
  await app.page.waitForLoadState('networkidle');
  return app.page.screenshot();
}

async function writeSheet(name, screenshots, viewport) {
  const width = viewport.width * SCALE;
  const height = viewport.height * SCALE;
  const cornerMask = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`,
  );
  const layers = await Promise.all(
    screenshots.map(async (screenshot, index) => ({
      input: await sharp(screenshot)
        .composite([{ input: cornerMask, blend: 'dest-in' }])
        .toBuffer(),
      left: MARGIN + index * (width + MARGIN),
      top: MARGIN,
    })),
  );
  const canvas = {
    width: MARGIN + layers.length * (width + MARGIN),
    height: height + 2 * MARGIN,
    channels: 3,
    background: '#DDE6EF',
  };
  await sharp({ create: canvas })
    .composite(layers)
    .webp({ quality: 88 })
    .toFile(`docs/images/${name}.webp`);
}

const server = await startStaticServer('dist');
const browser = await chromium.launch(getChromiumLaunchOptions());
for (const [name, { paths, ...contextOptions }] of Object.entries(SHEETS)) {
  const page = await browser.newPage({
    ...contextOptions,
    baseURL: server.url,
    deviceScaleFactor: SCALE,
    serviceWorkers: 'block',
  });
  const screenshots = [];
  for (const path of paths) screenshots.push(await captureScreen(new AppDriver(page), path));
  await writeSheet(name, screenshots, contextOptions.viewport);
}
await browser.close();
server.close();
