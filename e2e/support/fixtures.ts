import { test as base, expect } from '@playwright/test';

import { createOwner, type Account } from './api';
import { launchApp, type LaunchOptions } from './app';
import { startDevServer, type DevServer } from './devServer';

interface Fixtures {
  apiUrl: string;
  /** The owner of a new, empty business. */
  owner: Account;
  openApp: (options?: LaunchOptions) => Promise<void>;
  /** Freezes the server's clock at `now` until the test ends, and runs the jobs that are due. */
  runJobsAt: (now: string) => Promise<void>;
}

export const test = base.extend<Fixtures, { devServer: DevServer }>({
  // A server per worker, so that a frozen clock affects one test at a time.
  devServer: [
    async ({}, provide) => {
      const devServer = await startDevServer();
      await provide(devServer);
      await devServer.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  apiUrl: ({ devServer }, provide) => provide(devServer.url),

  owner: async ({ apiUrl }, provide) => provide(await createOwner(apiUrl)),

  async openApp({ page, apiUrl }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide((options) => launchApp(page, apiUrl, options));
    expect(uncaughtErrors).toEqual([]);
  },

  async runJobsAt({ request, apiUrl }, provide) {
    await provide(async (now) => {
      await request.put(`${apiUrl}/dev/clock`, { data: { now }, failOnStatusCode: true });
      await request.post(`${apiUrl}/dev/jobs/run`, { failOnStatusCode: true });
    });
    await request.delete(`${apiUrl}/dev/clock`);
  },
});

export { expect };
