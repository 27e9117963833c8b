import type { Page } from '@playwright/test';

import { createCheque, createDebtor, fetchBalance, fetchLedger, getDate } from './support/api';
import { answerDialog } from './support/app';
import { chooseChequeAction, openChequesTab } from './support/cheques';
import { getButton, getRow, tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { listClippedAmounts, setFontScale } from './support/fontScale';

async function openFilledForm(page: Page, dueDate: string) {
  await getRow(page, 'Adam').tap();
  await tapButtons(page, 'Add cheque');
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

test('a recorded cheque reduces the balance', async ({ page, owner, openApp }) => {
  await createDebtor(owner, 'Adam', '300');
  await openApp({ account: owner });
  await openFilledForm(page, getDate(30));

  await tapButtons(page, 'Save cheque');

  await expect.poll(() => fetchBalance(owner)).toBe('100.00');
});

test.describe('a bounce', () => {
  test.beforeEach(async ({ page, owner, openApp }) => {
    await createCheque(owner, await createDebtor(owner, 'Adam', '300'), '200');
    await openApp({ account: owner });
    await openChequesTab(page);
    await chooseChequeAction(page, '000417', 'Mark bounced');
    await page.getByRole('heading', { name: 'Mark as bounced' }).waitFor();
    await tapButtons(page, 'Mark bounced');
  });

  test('restores the balance', async ({ owner }) => {
    await expect.poll(() => fetchBalance(owner)).toBe('300.00');
  });

  test('moves the cheque to the Bounced tab', async ({ page }) => {
    await page.getByRole('radio', { name: 'Bounced' }).tap();

    await expect(getVisibleText(page, 'Hapoalim · 000417')).toBeVisible();
  });
});

test.describe('a series', () => {
  test.beforeEach(({ owner }) => createDebtor(owner, 'Adam', '1000'));

  async function reviewSeries(page: Page, chequeCount: string) {
    await page.getByRole('switch', { name: /Monthly series/ }).tap();
    await page.getByLabel('Number of cheques').fill(chequeCount);
    await tapButtons(page, 'Review cheques');
  }

  test('recorded offline syncs once after a restart', async ({ page, context, owner, openApp }) => {
    await openApp({ account: owner });
    await openFilledForm(page, '2027-01-31');
    await context.setOffline(true);
    await reviewSeries(page, '4');
    await tapButtons(page, 'Save 4 cheques');
    await answerDialog(page, 'Don’t allow');

    await context.setOffline(false);
    await page.reload();

    await expect
      .poll(async () => {
        const { cheques } = await fetchLedger(owner);
        return cheques.map(({ number, dueDate }) => `${number} ${dueDate}`).sort();
      })
      .toEqual([
        '000998 2027-01-31',
        '000999 2027-02-28',
        '001000 2027-03-31',
        '001001 2027-04-30',
      ]);
  });

  test('of 37 is refused where the message can be seen', async ({ page, owner, openApp }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp({ account: owner });
    await openFilledForm(page, getDate(30));

    await reviewSeries(page, '37');

    await expect(page.getByText('Enter a number from 2 to 36.')).toBeInViewport({ ratio: 1 });
  });

  test('cuts off no amount with large text', async ({ page, owner, openApp }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await setFontScale(page, 2);
    await openApp({ account: owner });
    await openFilledForm(page, getDate(30));
    await page.getByLabel('Amount', { exact: true }).fill('1234567.89');

    await reviewSeries(page, '12');

    await getButton(page, 'Save 12 cheques').waitFor();
    await expect.poll(() => listClippedAmounts(page)).toEqual([]);
  });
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
