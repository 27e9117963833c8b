import { createCustomer, fetchBalance } from './support/api';
import { getRow, tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { expireSubscription } from './support/subscription';

test('an expired owner subscribes and writes again', async ({ page, owner, openApp }) => {
  await createCustomer(owner, { name: 'Adam' });
  await openApp({ account: owner });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('radio', { name: 'expired' }).tap();
  await page.getByRole('tab', { name: 'Ledger' }).tap();
  await expect(page.getByText('The ledger is read-only')).toBeVisible();
  await getRow(page, 'Adam').tap();

  await tapButtons(page, 'Add debt', 'Subscribe');
  await tapButtons(page, 'Add debt', '4', '0', 'Save debt');

  await expect.poll(() => fetchBalance(owner)).toBe('40.00');
});

test('a write refused with 402 is sent after subscribing', async ({
  page,
  request,
  apiUrl,
  owner,
  openApp,
}) => {
  await createCustomer(owner, { name: 'Adam' });
  await openApp({ account: owner });
  await getRow(page, 'Adam').tap();
  await tapButtons(page, 'Add debt', '7', '0');
  await expireSubscription(request, apiUrl, owner);
  await Promise.all([page.waitForResponse(`${apiUrl}/me`), tapButtons(page, 'Save debt')]);
  await getRow(page, '1 not saved').tap();

  await tapButtons(page, 'Retry', 'Subscribe');

  await expect.poll(() => fetchBalance(owner)).toBe('70.00');
});
