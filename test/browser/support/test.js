import { test as baseTest, expect } from '@playwright/test';

import { startStaticServer } from '../../../scripts/staticServer.js';
import { AppDriver } from './AppDriver.js';

const EXPORT_DIRECTORIES = { production: 'dist', dev: 'dev/dist' };

/** Every test fails on an uncaught error or on a request that leaves the origin. */
export const test = baseTest.extend({
  entry: ['production', { option: true }],

  baseURL: async ({ entry }, provide) => {
    const server = await startStaticServer(EXPORT_DIRECTORIES[entry]);
    await provide(server.url);
    server.close();
  },

  app: async ({ page, context, baseURL }, provide) => {
    const problems = [];
    context.on('weberror', (webError) => problems.push(webError.error().message));
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) problems.push(`Request to ${request.url()}`);
    });
    await provide(new AppDriver(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
