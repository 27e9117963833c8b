import type { Page } from '@playwright/test';

import {
  createCheque,
  createCustomer,
  fetchLedger,
  unwrapResponse,
  type Account,
} from './support/api';
import { getRow, tapButtons } from './support/controls';
import { chooseFixture } from './support/files';
import { expect, test } from './support/fixtures';
import { blockApi, dropNextResponse } from './support/network';

async function attachPhoto(page: Page) {
  await getRow(page, 'Attach a photo').tap();
  await chooseFixture(getRow(page, 'Take a photo'), 'photos/cheque.jpg');
}

/** Returns the actions of the activity log, newest first. */
async function fetchActions({ api }: Account) {
  const { items } = await unwrapResponse(api.GET('/activity'));
  return items.map((item) => item.action);
}

test('a photo taken offline survives a restart and follows its entry', async ({
  page,
  owner,
  openApp,
  apiUrl,
}) => {
  await createCustomer(owner, { name: 'Adam' });
  await openApp({ account: owner });
  await getRow(page, 'Adam').tap();
  await blockApi(page, apiUrl);
  await tapButtons(page, 'Add debt', ...'250');
  await attachPhoto(page);
  await tapButtons(page, 'Save debt');
  await page.getByText('Offline · 2 changes waiting').waitFor();
  await page.reload();
  await page.getByText('Offline · 2 changes waiting').waitFor();

  await page.unrouteAll();

  await expect
    .poll(() => fetchActions(owner))
    .toEqual(['photo_attached', 'debt_recorded', 'customer_created']);
  await getRow(page, 'Adam').tap();
  await getRow(page, 'Debt').tap();
  await expect(page.getByText('Attached by Nabil')).toBeVisible();
});

test('a cheque photo whose response is lost is attached once', async ({
  page,
  owner,
  openApp,
  apiUrl,
}) => {
  await createCheque(owner, await createCustomer(owner, { name: 'Adam' }), '200');
  await openApp({ account: owner });
  await getRow(page, 'Adam').tap();
  await getRow(page, 'Cheque \\d').tap();
  await getRow(page, 'Attach a photo').waitFor();
  await dropNextResponse(page, `${apiUrl}/entries/*/photo`);
  await attachPhoto(page);

  await tapButtons(page, 'Retry');

  await expect(getRow(page, 'Replace the photo')).toBeVisible();
  expect(await fetchActions(owner)).toEqual([
    'photo_attached',
    'cheque_recorded',
    'customer_created',
  ]);
});

test('a customer is created from a contact with two numbers', async ({ page, owner, openApp }) => {
  await openApp({ account: owner });
  await tapButtons(page, 'Add customer', 'Choose from contacts');
  await page.getByText('Galil Aluminium').tap();
  await page.getByText('+972 54 555 0188').tap();

  await tapButtons(page, 'Save');

  await expect
    .poll(async () => (await fetchLedger(owner)).customers)
    .toMatchObject([{ name: 'Galil Aluminium', phoneE164: '+972545550188' }]);
});
