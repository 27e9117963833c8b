import {
  createCustomer,
  createDebtor,
  createEntry,
  fetchBalance,
  fetchEntries,
  fetchLedger,
  getDate,
} from './support/api';
import { swipeHorizontally } from './support/app';
import { getButton, getRow, tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { blockApi } from './support/network';
import { createRecorder } from './support/team';

const SWIPE_RIGHT = 140;

test('a return leaves a stale customer stale', async ({ page, owner, openApp }) => {
  const customerId = await createCustomer(owner, { name: 'Adam' });
  await createEntry(owner, customerId, '14900.00', { occurredOn: getDate(-83) });
  await openApp({ account: owner });

  await getRow(page, 'Adam').tap();
  await tapButtons(page, 'Add payment', ...'120');
  await page.getByRole('radio', { name: 'Other' }).tap();
  await getRow(page, 'Return').tap();
  await tapButtons(page, 'Save return', 'Back');

  await expect.poll(() => fetchBalance(owner)).toBe('14780.00');
  await expect(getRow(page, 'Adam')).toHaveText(/No payment yet.*Stale/);
});

test('on a small phone, the amount and the payment methods need no scrolling', async ({
  page,
  owner,
  openApp,
}) => {
  await createDebtor(owner, 'Adam', '100.00');
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ account: owner });

  await swipeHorizontally(getRow(page, 'Adam'), SWIPE_RIGHT);

  await expect(page.getByTestId('entry-amount')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radio', { name: 'Other' })).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Save payment')).toBeInViewport({ ratio: 1 });
});

test('offline after a restart, an invoice is found by its number and corrected', async ({
  page,
  apiUrl,
  owner,
  openApp,
}) => {
  const customerId = await createCustomer(owner, { name: 'Adam' });
  const entryId = await createEntry(owner, customerId, '400.00', { note: 'Invoice 20431' });
  await openApp({ account: owner });
  await page.getByRole('searchbox').fill('999');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await blockApi(page, apiUrl);
  await page.reload();

  await page.getByRole('searchbox').fill('20431');
  await getRow(page, 'Adam Invoice').tap();
  await tapButtons(page, 'Correct', ...'40', 'Save correction');
  await expect(page.getByText('Earlier values')).toBeVisible();
  await page.unrouteAll();
  await page.reload();

  await expect
    .poll(() => fetchEntries(owner, customerId))
    .toContainEqual(expect.objectContaining({ amount: '40.00', correctsEntryId: entryId }));
});

test('a customer whom two phones added is merged, and the debt keeps its age', async ({
  page,
  apiUrl,
  owner,
  openApp,
}) => {
  const recorder = await createRecorder(apiUrl, owner);
  const keptId = await createDebtor(owner, 'Adam', '100.00');
  const duplicateId = await createCustomer(recorder, { name: 'adam' });
  await createEntry(recorder, duplicateId, '250.00', { occurredOn: getDate(-83) });
  await openApp({ account: owner });

  await tapButtons(page, 'Review', 'Merge');

  await expect(getRow(page, '[Aa]dam')).toHaveText([/₪350\.00.*Stale/]);
  await expect
    .poll(async () => (await fetchLedger(owner)).customers)
    .toContainEqual(expect.objectContaining({ id: keptId, balance: '350.00' }));
});

test("the Daybook's cash opens its entries", async ({ page, owner, openApp }) => {
  const customerId = await createDebtor(owner, 'Adam', '900.00');
  await createEntry(owner, customerId, '300.00', { type: 'payment', paymentMethod: 'cash' });
  await createEntry(owner, customerId, '120.00', { type: 'payment', category: 'return' });
  await openApp({ account: owner });
  await page.getByRole('tab', { name: 'Activity' }).tap();
  await page.getByRole('radio', { name: 'Daybook' }).tap();

  await getRow(page, 'Cash taken ₪300.00').tap();

  await expect(getRow(page, 'Adam')).toHaveText([/Cash.*₪300\.00/]);
});

test("a debt that passes a warn limit only with another phone's gets a notice", async ({
  page,
  owner,
  openApp,
}) => {
  const customerId = await createCustomer(owner, { name: 'Adam', limitAmount: '1000.00' });
  await openApp({ account: owner });
  await getRow(page, 'Adam').tap();
  await page.route('**/entries', async (route) => {
    await createEntry(owner, customerId, '600.00');
    await route.continue();
  });

  await tapButtons(page, 'Add debt', ...'500', 'Save debt');

  await expect(page.getByRole('alertdialog')).toContainText('₪100.00 over the limit');
});
