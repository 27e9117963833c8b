import type { Locator, Page } from '@playwright/test';

import { createCustomer, createDebtor, fetchEntries } from './support/api';
import { swipeHorizontally } from './support/app';
import { getButton, getRow, tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';

const SECOND_TAP_DELAY_MS = 350;

/** The events carry their own times, so a busy machine cannot stretch the interval. */
async function doubleTap(control: Locator) {
  await control.tap({ trial: true });
  const page = control.page();
  const box = await control.boundingBox();
  const touchPoints = [{ x: box.x + box.width / 4, y: box.y + box.height / 2 }];
  const session = await page.context().newCDPSession(page);
  const startTimeMs = Date.now();
  for (const delayMs of [0, SECOND_TAP_DELAY_MS]) {
    await page.waitForTimeout(delayMs);
    const timestamp = (startTimeMs + delayMs) / 1000;
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  }
  // Leaves time for a second action, if there is one, to take effect.
  await page.waitForTimeout(1000);
}

async function sendMessages(page: Page, ...texts: string[]) {
  await page.getByRole('tab', { name: 'Assistant' }).tap();
  for (const [index, text] of texts.entries()) {
    await page.getByRole('textbox', { name: 'Message' }).fill(text);
    await getButton(page, 'Send').press('Enter');
    await expect(page.getByTestId('draft-card')).toHaveCount(index + 1);
  }
}

test("an approval's toast stays above Send", async ({ page, owner, openApp }) => {
  await createCustomer(owner, { name: 'Sam' });
  await openApp({ account: owner });
  await sendMessages(page, 'Sam took 250');

  await getButton(page, /^Approve/).tap();

  const toast = await page.getByTestId('toast').boundingBox();
  const input = await page.getByRole('textbox', { name: 'Message' }).boundingBox();
  expect(toast.y + toast.height).toBeLessThan(input.y);
});

test('a list ends above the toast', async ({ page, owner, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await createCustomer(owner, { name: 'Sam' });
  await openApp({ account: owner });
  await sendMessages(page, 'Sam took 250', 'Sam took 30', 'Sam took 12');

  await getButton(page, /^Approve/)
    .first()
    .tap();

  const toast = await page.getByTestId('toast').boundingBox();
  const lastButton = getButton(page, /^Approve/).last();
  await lastButton.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  const button = await lastButton.boundingBox();
  expect(button.y + button.height).toBeLessThan(toast.y);
});

test('a toast does not follow to another screen', async ({ page, owner, openApp }) => {
  await createDebtor(owner, 'Adam', '100.00');
  await openApp({ account: owner });
  await swipeHorizontally(getRow(page, 'Adam'), 140);
  await tapButtons(page, ...'40', 'Save payment');
  await page.getByTestId('toast').waitFor();

  await getRow(page, 'Adam').tap();

  await getButton(page, 'Add debt').waitFor();
  expect(await page.getByTestId('toast').count()).toBe(0);
});

test('a double tap on Approve approves one card', async ({ page, owner, openApp }) => {
  const customerId = await createCustomer(owner, { name: 'Sam' });
  await openApp({ account: owner });
  await sendMessages(page, 'Sam took 250', 'Sam took 30');

  await doubleTap(getButton(page, /^Approve/).first());

  await expect.poll(() => fetchEntries(owner, customerId)).toHaveLength(1);
});

test('a double tap on Save in Quick entry opens no other', async ({ page, owner, openApp }) => {
  await createDebtor(owner, 'Adam', '100.00');
  await openApp({ account: owner });
  await getRow(page, 'Adam').tap();
  await tapButtons(page, 'Add debt', '5');

  await doubleTap(getButton(page, 'Save debt'));

  await expect(getButton(page, /^Save (debt|payment)/)).toBeHidden();
});

test('a double tap on Export shares one workbook', async ({ page, owner, openApp }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await openApp({ account: owner });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getRow(page, 'Backup').tap();

  await doubleTap(getButton(page, 'Export now'));
  await getButton(page, 'Export now').waitFor();

  await expect.poll(() => downloads).toHaveLength(1);
});
