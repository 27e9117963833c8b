import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import {
  createCustomer,
  createEntry,
  createOwner,
  fetchLedger,
  getDate,
  type Account,
  type Schemas,
} from './support/api';
import { getButton } from './support/controls';
import { RECOGNITION_TIMEOUT } from './support/files';
import { expect, test } from './support/fixtures';

// The preview opens a link in a new window, which would request wa.me.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.open = (url) => {
      sessionStorage.setItem('openedUrl', String(url));
      return null;
    };
  }),
);

async function waitForWhatsApp(page: Page) {
  const openedUrl = await page.waitForFunction(() => sessionStorage.getItem('openedUrl'));
  const { origin, pathname, searchParams } = new URL(String(await openedUrl.jsonValue()));
  return { chatUrl: origin + pathname, text: searchParams.get('text') ?? '' };
}

async function createReminderRecipient(
  owner: Account,
  fields: Partial<Schemas['CustomerCreate']> = {},
) {
  const customerId = await createCustomer(owner, {
    name: 'Samir',
    phoneE164: '+972523456789',
    ...fields,
  });
  await createEntry(owner, customerId, '1250.00', { occurredOn: '2025-01-15' });
  return customerId;
}

test('a formal Arabic reminder opens in WhatsApp with the balance and a working link', async ({
  page,
  request,
  owner,
  openApp,
}) => {
  await createReminderRecipient(owner, { language: 'ar', tone: 'formal' });
  await openApp({ account: owner });
  await getButton(page, /^Samir/).tap();
  await getButton(page, 'Remind').tap();

  await getButton(page, 'Send').tap();

  const { chatUrl, text } = await waitForWhatsApp(page);
  const statement = await request.get(String(text.match(/^http.*$/m)));
  expect(chatUrl).toBe('https://wa.me/972523456789');
  expect(text).toMatch(/^حضرة .*\n.*1,250\.00/);
  expect(await statement.text()).toContain('كشف الحساب');
});

test('a reminder includes a payment that another phone made after the preview', async ({
  page,
  owner,
  openApp,
}) => {
  const customerId = await createReminderRecipient(owner);
  await openApp({ account: owner });
  await getButton(page, /^Samir/).tap();
  await getButton(page, 'Remind').tap();
  await page.getByText(/reminder .*₪1,250\.00/).waitFor();
  await createEntry(owner, customerId, '250.00', { type: 'payment' });

  await getButton(page, 'Send').tap();

  expect((await waitForWhatsApp(page)).text).toContain('₪1,000.00');
});

test('one tap sends a queued reminder and takes it off the list', async ({
  page,
  apiUrl,
  openApp,
  runJobsAt,
}) => {
  await runJobsAt('2027-03-31T08:00:00Z');
  const owner = await createOwner(apiUrl);
  await createReminderRecipient(owner, { autoRemind: true });
  await runJobsAt('2027-04-01T08:00:00Z');
  await openApp({ account: owner });
  await getButton(page, 'To collect, 1').tap();

  await getButton(page, 'Send reminder to Samir').tap();

  expect((await waitForWhatsApp(page)).text).toContain('₪1,250.00');
  await expect(page.getByText('All done for today')).toBeVisible();
});

test('after an import of 400 customers, the first reminder is three taps from the Ledger', async ({
  page,
  owner,
  openApp,
}) => {
  const rows = Array.from({ length: 400 }, (_, index) => 100 + index).map(
    (number) => `Shop ${number},${number},052-345-6${number}`,
  );
  const buffer = Buffer.from(['Name,Balance,Phone', ...rows].join('\n'));
  page.on('filechooser', (chooser) =>
    chooser.setFiles({ name: 'balances.csv', mimeType: 'text/csv', buffer }),
  );
  await openApp({ account: owner });
  await getButton(page, 'Import a notebook or spreadsheet').tap();
  await getButton(page, /Choose a file/).tap();
  await getButton(page, /^Import checked/).tap(RECOGNITION_TIMEOUT);
  await page.getByTestId('toast').getByText('400 lines imported').waitFor();
  await getButton(page, 'Back').tap();

  await getButton(page, 'To collect').tap();
  await getButton(page, 'Remind everyone who owes').tap();
  await getButton(page, 'Send reminder to Shop 499').tap();

  expect((await waitForWhatsApp(page)).chatUrl).toBe('https://wa.me/972523456499');
  await expect(page.getByText('399 customers left')).toBeVisible();
});

test('a reminder that could not be recorded is recorded after a restart', async ({
  page,
  owner,
  openApp,
}) => {
  await createReminderRecipient(owner, { promisedPaymentDate: getDate() });
  await page.route('**/customers/*/reminders', (route) => route.abort());
  await openApp({ account: owner });
  await getButton(page, 'To collect, 1').tap();
  await getButton(page, 'Send reminder to Samir').tap();
  await page.getByText('All done for today').waitFor();

  await page.reload();
  await page.unrouteAll();

  await expect
    .poll(async () => (await fetchLedger(owner)).customers[0]?.lastRemindedAt)
    .toBeTruthy();
});

test('the second phone to tap a row is told of the first reminder', async ({
  page,
  owner,
  openApp,
}) => {
  const id = await createReminderRecipient(owner, { promisedPaymentDate: getDate() });
  await openApp({ account: owner });
  await getButton(page, 'To collect, 1').tap();
  await owner.api.POST('/customers/{id}/reminders', {
    params: { path: { id } },
    body: { clientId: randomUUID() },
  });

  await getButton(page, 'Send reminder to Samir').tap();

  await expect(page.getByRole('alertdialog')).toContainText('already reminded Samir');
});

test('a receipt has the amount and the new balance', async ({ page, owner, openApp }) => {
  await createEntry(owner, await createReminderRecipient(owner), '250.00', { type: 'payment' });
  await openApp({ account: owner });
  await getButton(page, /^Samir/).tap();
  // The running balance appears when the download ends, which also moves the rows.
  await getButton(page, /^Payment.*₪1,000\.00/).tap();

  await getButton(page, 'Send receipt').tap();

  expect((await waitForWhatsApp(page)).text).toMatch(/₪250\.00.*\nBalance now due: ₪1,000\.00/);
});
