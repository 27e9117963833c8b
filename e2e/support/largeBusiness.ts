import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Client } from 'pg';

import { signIn, unwrapResponse, type Account } from './api';

/** Creates a business with the three years of history that the server's benchmarks use. */
export async function createLargeBusiness(
  { url, databaseUrl }: { url: string; databaseUrl: string },
  { customerCount, entryCount }: { customerCount: number; entryCount: number },
): Promise<Account> {
  const owner = await signIn(url);
  const { userId } = await unwrapResponse(owner.api.GET('/me'));
  const name = `Shop ${randomUUID().slice(0, 8)}`;
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    await client.query(
      'CREATE TEMPORARY TABLE sizes (name text, customer_count int, entry_count int, now timestamptz)',
    );
    await client.query('INSERT INTO sizes VALUES ($1, $2, $3, now())', [
      name,
      customerCount,
      entryCount,
    ]);
    await client.query(await readFile('server/benchmarks/seed.sql', 'utf8'));
    await client.query('UPDATE members SET user_id = $1 WHERE id = md5($2)::uuid', [userId, name]);
    await client.query('ANALYZE');
  } finally {
    await client.end();
  }
  return owner;
}

/** Holds back the pages of entries. The returned function resolves once the last has arrived. */
export async function pauseHistory(page: Page, apiUrl: string): Promise<() => Promise<void>> {
  const isPageUrl = (url: string) => url.startsWith(`${apiUrl}/entries?`);
  let releasePages: () => void;
  const release = new Promise<void>((resolve) => (releasePages = resolve));
  await page.route(
    ({ href }) => isPageUrl(href),
    (route) => release.then(() => route.continue()),
  );

  return async () => {
    const lastPage = page.waitForResponse(
      async (response) =>
        isPageUrl(response.url()) && (await response.text()).endsWith('"nextCursor":null}'),
      { timeout: 0 },
    );
    releasePages();
    await lastPage;
  };
}
