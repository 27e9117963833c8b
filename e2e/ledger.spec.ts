import type { Page } from '@playwright/test';

import {
  createCustomer,
  createDebtor,
  createEntry,
  createOwner,
  fetchLedger,
  getDate,
  type Account,
} from './support/api';
import { answerDialog, swipeHorizontally } from './support/app';
import { getRow, tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { blockApi } from './support/network';

const SWIPE_RIGHT = 140;
const SWIPE_LEFT = -140;

async function addCustomerWithDebt(page: Page, name: string, digits: string) {
  await tapButtons(page, 'Add customer');
  await page.getByLabel('Name', { exact: true }).fill(name);
  await tapButtons(page, 'Save', 'Add debt', ...digits, 'Save debt', 'Back');
}

async function fetchOnlyCustomer(owner: Account) {
  return (await fetchLedger(owner)).customers[0];
}

test('the larger debt is listed first, and the total is the sum', async ({
  page,
  owner,
  openApp,
}) => {
  await openApp({ account: owner });

  await addCustomerWithDebt(page, 'Adam', '100');
  await addCustomerWithDebt(page, 'Basma', '500');

  await expect(getRow(page, '(Adam|Basma)')).toHaveText([/Basma₪500\.00/, /Adam₪100\.00/]);
  await expect(page.getByTestId('total-receivable')).toContainText('₪600.00');
});

test('a swipe, the digits and one tap record a payment', async ({ page, owner, openApp }) => {
  await createDebtor(owner, 'Adam', '100.00');
  await openApp({ account: owner });

  await swipeHorizontally(getRow(page, 'Adam'), SWIPE_RIGHT);
  await tapButtons(page, ...'40', 'Save payment');

  await expect(getRow(page, 'Adam')).toContainText('₪60.00');
  await expect.poll(() => fetchOnlyCustomer(owner)).toMatchObject({ balance: '60.00' });
  await page.getByRole('tab', { name: 'Activity' }).tap();
  await expect(getRow(page, 'Adam Payment')).toHaveText(/₪40\.00.*Nabil/);
});

test('a swipe keeps its customer when a sync reorders the rows', async ({
  page,
  owner,
  openApp,
}) => {
  await createDebtor(owner, 'Adam', '100.00');
  await openApp({ account: owner });

  await swipeHorizontally(getRow(page, 'Adam'), SWIPE_RIGHT, async () => {
    await createDebtor(owner, 'Basma', '500.00');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(getRow(page, 'Basma')).toBeVisible();
  });

  await expect(page.getByText('Owes ₪100.00')).toBeVisible();
});

test('in Arabic the payment swipe is mirrored', async ({ page, owner, openApp }) => {
  await createDebtor(owner, 'سمير', '100.00');
  await openApp({ account: owner, language: 'ar' });

  await swipeHorizontally(getRow(page, 'سمير'), SWIPE_LEFT);
  await tapButtons(page, ...'40', 'حفظ الدفعة');

  await expect(getRow(page, 'سمير')).toContainText('₪60.00');
  await expect.poll(() => fetchOnlyCustomer(owner)).toMatchObject({ balance: '60.00' });
  await page.getByRole('tab', { name: 'النشاط' }).tap();
  await expect(getRow(page, 'سمير.*دفعة')).toHaveText(/₪40\.00.*Nabil/);
});

test('undoing a payment in Activity restores the balance', async ({ page, owner, openApp }) => {
  const customerId = await createDebtor(owner, 'Adam', '100.00');
  await createEntry(owner, customerId, '40.00', { type: 'payment' });
  await openApp({ account: owner });
  await page.getByRole('tab', { name: 'Activity' }).tap();
  const undoButton = page.getByRole('button', { name: 'Undo: Payment' });

  await undoButton.tap();
  await answerDialog(page, 'Yes, undo');

  await expect.poll(() => fetchOnlyCustomer(owner)).toMatchObject({ balance: '100.00' });
  await expect(getRow(page, 'Adam Payment undone')).toBeVisible();
  await expect(undoButton).toBeHidden();
  await page.getByRole('tab', { name: 'Ledger' }).tap();
  await expect(getRow(page, 'Adam')).toContainText('₪100.00');
});

test('a customer whose only debt is 61 days old is stale', async ({ page, owner, openApp }) => {
  const customerId = await createCustomer(owner, { name: 'Adam' });
  await createEntry(owner, customerId, '100.00', { occurredOn: getDate(-61) });

  await openApp({ account: owner });

  await expect(getRow(page, 'Adam')).toContainText('Stale');
});

test('a debt past a hard limit is refused', async ({ page, owner, openApp }) => {
  const customerId = await createCustomer(owner, {
    name: 'Adam',
    limitAmount: '1000.00',
    limitMode: 'block',
  });
  await createEntry(owner, customerId, '900.00');
  await openApp({ account: owner });

  await swipeHorizontally(getRow(page, 'Adam'), SWIPE_LEFT);
  await tapButtons(page, ...'200', 'Save debt');

  await expect(page.getByRole('alertdialog')).toContainText('Limit reached');
  await page.reload();
  await expect(getRow(page, 'Adam')).toContainText('₪900.00');
});

test('an over-limit debt shows its excess on a small phone', async ({ page, owner, openApp }) => {
  await createCustomer(owner, { name: 'Adam', limitAmount: '500.00' });
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ account: owner });
  await getRow(page, 'Adam').tap();

  await tapButtons(page, 'Add debt', ...'750');

  await expect(page.getByText('₪250.00 over the limit')).toBeInViewport({ ratio: 1 });
});

test('amounts that add up to a hard limit are accepted and settle to exactly zero', async ({
  page,
  owner,
  openApp,
}) => {
  await createCustomer(owner, { name: 'Adam', limitAmount: '30.20', limitMode: 'block' });
  await openApp({ account: owner });
  await getRow(page, 'Adam').tap();

  await tapButtons(page, 'Add debt', ...'10', 'Decimal point', ...'10', 'Save debt');
  await tapButtons(page, 'Add debt', ...'20', 'Decimal point', ...'10', 'Save debt');
  await tapButtons(page, 'Add payment', ...'30', 'Decimal point', ...'20', 'Save payment');

  await expect(page.getByTestId('customer-card')).toContainText('Nothing owed');
  await expect
    .poll(() => fetchOnlyCustomer(owner))
    .toMatchObject({ balance: '0.00', lastPaymentOn: getDate() });
});

test("an entry made offline keeps the business's date when it syncs two days later", async ({
  page,
  apiUrl,
  openApp,
  runJobsAt,
}) => {
  await runJobsAt('2027-06-02T21:30:00Z');
  const owner = await createOwner(apiUrl, { timezone: 'Asia/Amman' });
  await createCustomer(owner, { name: 'Adam' });
  await page.clock.install({ time: '2027-05-31T21:30:00Z' });
  await openApp({ account: owner });
  await getRow(page, 'Adam').tap();
  await blockApi(page, apiUrl);
  await tapButtons(page, 'Add debt', '5', 'Save debt', 'Back');

  await page.clock.setSystemTime('2027-06-02T21:30:00Z');
  await page.unrouteAll();
  await page.reload();

  await expect.poll(() => fetchOnlyCustomer(owner)).toMatchObject({ firstDebtOn: '2027-06-01' });
});

test('a phone number reads left to right on an Arabic screen', async ({ page, owner, openApp }) => {
  await createCustomer(owner, { name: 'سمير', phoneE164: '+962791234567' });
  await openApp({ account: owner, language: 'ar' });

  await getRow(page, 'سمير').tap();

  const characterOffsets = await page.getByText('+962').evaluate((element) =>
    [...element.textContent.matchAll(/[+\d]/g)].map(({ index }) => {
      const range = new Range();
      range.setStart(element.firstChild!, index);
      range.setEnd(element.firstChild!, index + 1);
      return range.getBoundingClientRect().x;
    }),
  );
  expect(characterOffsets).toEqual([...characterOffsets].sort((first, second) => first - second));
});
