// Adds the home screen icons and the service worker to a web export (default: dist).
import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import { generateSW } from 'workbox-build';

const exportDirectory = process.argv[2] ?? 'dist';

for (const iconName of ['web-192.png', 'web-512.png']) {
  await copyFile(
    path.join('assets/images/identity', iconName),
    path.join(exportDirectory, iconName),
  );
}

const { count, size, warnings } = await generateSW({
  globDirectory: exportDirectory,
  globPatterns: ['**/*'],
  // The default ignores node_modules, under which Expo exports the assets of libraries.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10_000_000,
  navigateFallback: '/index.html',
  swDest: path.join(exportDirectory, 'sw.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
});

if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker precaches ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
