import type { Page } from '@playwright/test';

/** Blocks only the API, so that the page can still reload, as an installed app would. */
export async function blockApi(page: Page, apiUrl: string): Promise<void> {
  await page.route(`${apiUrl}/**`, (route) => route.abort());
}

/** Lets the next matching request reach the server, and drops its response. */
export async function dropNextResponse(page: Page, urlPattern: string | RegExp): Promise<void> {
  await page.route(urlPattern, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
