import { AxeBuilder } from '@axe-core/playwright';

import {
  createCheque,
  createCustomer,
  createEntry,
  fetchStatementUrl,
  type Account,
  type Schemas,
} from './support/api';
import { expect, test } from './support/fixtures';

/** Returns the link of a customer with debts of 100 in January and 200 in February, and a cheque. */
async function createStatement(owner: Account, language: Schemas['Language'] = 'en') {
  const id = await createCustomer(owner, { name: 'Samir', language });
  await createEntry(owner, id, '100.00', { occurredOn: '2025-01-15', note: 'Cement' });
  await createEntry(owner, id, '200.00', { occurredOn: '2025-02-15' });
  await createCheque(owner, id, '50.00');
  return fetchStatementUrl(owner, id);
}

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['ar', 'light'],
  ['he', 'dark'],
] as const) {
  test(`the statement has no axe violation (${language}, ${colorScheme})`, async ({
    page,
    owner,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto(`${await createStatement(owner, language)}?from=2025-01-01`);
    await page.locator('summary').tap();

    const { violations } = await new AxeBuilder({ page }).analyze();

    expect(violations).toEqual([]);
  });
}

test('the statement is styled with one request, within its content security policy', async ({
  page,
  owner,
}) => {
  const url = await createStatement(owner);
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await page.goto(url);

  expect(requestedUrls).toEqual([url]);
  await expect(page.getByText('₪250.00')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('a 12-digit amount fits a screen of 320 points', async ({ page, owner }) => {
  const customerId = await createCustomer(owner, { name: 'Samir' });
  await createEntry(owner, customerId, '999999999999.99', { note: 'x'.repeat(500) });
  await page.setViewportSize({ width: 320, height: 640 });

  await page.goto(await fetchStatementUrl(owner, customerId));

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

test('choosing a first date brings the earlier balance forward', async ({ page, owner }) => {
  await page.goto(await createStatement(owner));
  await page.getByText('Choose dates').tap();
  await page.getByLabel('From').fill('2025-02-01');

  await page.getByRole('button', { name: 'Show' }).tap();

  await expect(page.getByRole('row', { name: 'Balance brought forward 100.00' })).toBeVisible();
});

test('customer detail shares the statement link', async ({ page, owner, openApp }) => {
  const url = await createStatement(owner);
  await openApp({ account: owner });
  await page.getByRole('button', { name: /^Samir/ }).tap();
  await page.getByRole('button', { name: 'Statement' }).tap();

  await page.getByRole('button', { name: 'Share statement link' }).tap();

  await expect(page.getByRole('alertdialog')).toContainText(url);
});

test('the page downloads its period as a PDF', async ({ page, owner }) => {
  await page.goto(`${await createStatement(owner)}?from=2025-01-01&to=2025-12-31`);
  const download = page.waitForEvent('download');

  await page.getByRole('link', { name: 'Download PDF' }).tap();

  expect((await download).suggestedFilename()).toBe('Statement-2025-01-01_2025-12-31.pdf');
});

test('customer detail shares this year’s statement as a PDF', async ({ page, owner, openApp }) => {
  await createStatement(owner);
  await openApp({ account: owner });
  await page.getByRole('button', { name: /^Samir/ }).tap();
  await page.getByRole('button', { name: 'Statement' }).tap();
  await page.getByRole('button', { name: 'Statement as PDF' }).tap();
  await page.getByRole('radio', { name: 'This year' }).tap();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Share PDF' }).tap();

  expect((await download).suggestedFilename()).toMatch(/^Samir_\d+-01-01_\d+-12-31\.pdf$/);
});

test('a narrow phone shows each 12-digit number on one line', async ({ page, owner }) => {
  const id = await createCustomer(owner, { name: 'Samir' });
  await createEntry(owner, id, '888888888888.88');
  await createCheque(owner, id, '234567890123.45', { number: '300008710042' });
  await page.setViewportSize({ width: 320, height: 568 });

  await page.goto(await fetchStatementUrl(owner, id));

  const lineCounts = await page.getByText(/[\d,.]{12,}/).evaluateAll((elements) =>
    elements.map(({ lastChild }) => {
      const match = /[\d,.]{12,}/.exec(lastChild.textContent);
      const range = new Range();
      range.setStart(lastChild, match.index);
      range.setEnd(lastChild, match.index + match[0].length);
      return range.getClientRects().length;
    }),
  );
  expect(new Set(lineCounts)).toEqual(new Set([1]));
});
