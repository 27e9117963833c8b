import type { Page } from '@playwright/test';

import {
  createCheque,
  createDebtor,
  createOwner,
  fetchBalance,
  fetchLedger,
  getDate,
} from './support/api';
import { answerDialog } from './support/app';
import { getRow, pickOption, tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { fetchDevMessages } from '../dev/devMessages';

async function fillChequeForm(page: Page, dueDate: string) {
  await page.getByLabel('Amount', { exact: true }).fill('200');
  await page.getByLabel('Bank', { exact: true }).fill('Leumi');
  await page.getByLabel('Cheque number').fill('000998');
  await tapButtons(page, 'Due date');
  await page.locator('input[type=date]').fill(dueDate);
  await tapButtons(page, 'Done');
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test('a cheque reduces the balance, and its bounce restores it', async ({
  page,
  owner,
  openApp,
}) => {
  await createDebtor(owner, 'Adam', '300');
  await openApp({ account: owner });

  await getRow(page, 'Adam').tap();
  await tapButtons(page, 'Add cheque');
  await fillChequeForm(page, getDate(30));
  await tapButtons(page, 'Save cheque');
  await answerDialog(page, /^Allow$/);
  await tapButtons(page, 'Back');
  await expect(getRow(page, 'Adam')).toContainText('₪100.00');
  await expect.poll(() => fetchBalance(owner)).toBe('100.00');

  await page.getByRole('tab', { name: 'Cheques' }).tap();
  await getRow(page, 'Mark bounced').tap();
  await answerDialog(page, 'Mark bounced');
  await page.getByRole('radio', { name: 'Bounced' }).tap();
  await getVisibleText(page, 'Leumi · 000998').tap();

  await expect(getVisibleText(page, 'Bounced')).toBeVisible();
  await expect(getVisibleText(page, 'Balance ₪300.00')).toBeVisible();
  await expect.poll(() => fetchBalance(owner)).toBe('300.00');
});

test('one push arrives at 09:00 the day before, and opens the cheque', async ({
  page,
  apiUrl,
  openApp,
  runJobsAt,
}) => {
  // Amman is at +03:00 all year.
  const owner = await createOwner(apiUrl, { timezone: 'Asia/Amman' });
  await createCheque(owner, await createDebtor(owner, 'Adam', '300'), '200', {
    dueDate: getDate(4),
  });
  await openApp({ account: owner });
  const registration = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('tab', { name: 'Cheques' }).tap();
  await tapButtons(page, 'Turn on notifications');
  await answerDialog(page, /^Allow$/);
  const { token } = (await registration).request().postDataJSON();

  await runJobsAt(`${getDate(3)}T08:59:00+03:00`);
  expect(await fetchDevMessages(apiUrl, token)).toEqual([]);

  await runJobsAt(`${getDate(3)}T09:00:00+03:00`);
  await page.getByTestId('notification').getByText('Cheque due tomorrow').tap();
  await expect(page.getByRole('heading', { name: 'Cheque 000417' })).toBeVisible();

  await runJobsAt(`${getDate(3)}T09:01:00+03:00`);
  await runJobsAt(`${getDate(4)}T09:00:00+03:00`);
  expect(await fetchDevMessages(apiUrl, token)).toHaveLength(1);
});

test('without a gateway, the phone notifies by itself', async ({
  page,
  apiUrl,
  owner,
  openApp,
}) => {
  await page.route(`${apiUrl}/capabilities`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { services: [] } }),
  );
  await createCheque(owner, await createDebtor(owner, 'Adam', '300'), '200', {
    dueDate: getDate(),
  });
  await openApp({ account: owner });

  await page.getByRole('tab', { name: 'Cheques' }).tap();
  await tapButtons(page, 'Turn on notifications');
  await answerDialog(page, /^Allow$/);

  await expect(page.getByTestId('notification')).toContainText('Cheque due today');
});

test('a series recorded offline is listed at once and syncs once', async ({
  page,
  context,
  owner,
  openApp,
}) => {
  await createDebtor(owner, 'Adam', '1000');
  await openApp({ account: owner });
  await expect(getRow(page, 'Adam')).toBeVisible();
  await context.setOffline(true);

  await page.getByRole('tab', { name: 'Cheques' }).tap();
  await getRow(page, 'Add cheque').first().tap();
  await tapButtons(page, 'Customer');
  await pickOption(page, /Adam/);
  await fillChequeForm(page, '2027-01-31');
  await page.getByRole('switch', { name: /Monthly series/ }).tap();
  await page.getByLabel('Number of cheques').fill('4');
  await tapButtons(page, 'Review cheques', 'Save 4 cheques');
  await answerDialog(page, 'Don’t allow');
  await expect(page.getByRole('radio', { name: 'Pending · 4' })).toBeVisible();
  await context.setOffline(false);
  await page.reload();

  await expect.poll(() => fetchBalance(owner)).toBe('200.00');
  const { cheques } = await fetchLedger(owner);
  expect(cheques.map(({ number, dueDate }) => `${number} ${dueDate}`).sort()).toEqual([
    '000998 2027-01-31',
    '000999 2027-02-28',
    '001000 2027-03-31',
    '001001 2027-04-30',
  ]);
});

test.describe('on a phone in Chicago', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('a due date entered in Jerusalem is the same day', async ({ page, owner, openApp }) => {
    await createCheque(owner, await createDebtor(owner, 'Adam', '300'), '200', {
      dueDate: '2027-03-05',
    });
    await openApp({ account: owner });

    await getRow(page, 'Adam').tap();
    await getRow(page, 'Cheque 000417').tap();

    await expect(getVisibleText(page, '5 Mar 2027')).toBeVisible();
  });
});
