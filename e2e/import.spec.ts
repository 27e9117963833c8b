import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { fetchEntries, fetchLedger, type Account } from './support/api';
import { getButton, getRow, pickOption, tapButtons } from './support/controls';
import { chooseCsv, chooseFixture, RECOGNITION_TIMEOUT } from './support/files';
import { expect, test } from './support/fixtures';

const LABELS = {
  en: { open: 'Import a notebook or spreadsheet', camera: 'Take a photo', save: 'Import checked' },
  ar: { open: 'استيراد دفتر ورقي أو جدول بيانات', camera: 'التقاط صورة', save: 'استيراد المحدّد' },
  he: { open: 'ייבוא מחברת או גיליון', camera: 'צילום תמונה', save: 'ייבוא המסומנות' },
};

const expectedPages = JSON.parse(readFileSync('fixtures/photos/expected.json', 'utf8'));

async function uploadFixture(page: Page, buttonName: string, fixturePath: string) {
  await chooseFixture(page.getByRole('button', { name: buttonName }), fixturePath);
  await expect(page.getByRole('checkbox').first()).toBeVisible(RECOGNITION_TIMEOUT);
}

async function fetchEntriesByName(owner: Account) {
  const { customers } = await fetchLedger(owner);
  const pairs = customers.map(async ({ id, name }) => [name, await fetchEntries(owner, id)]);
  return Object.fromEntries(await Promise.all(pairs));
}

for (const language of ['en', 'ar', 'he'] as const) {
  test(`only the checked lines of a page in ${language} are imported`, async ({
    page,
    owner,
    openApp,
  }) => {
    const labels = LABELS[language];
    const [first, , third] = expectedPages[`notebook-${language}.jpg`];
    await openApp({ account: owner, language });
    await tapButtons(page, labels.open);
    await uploadFixture(page, labels.camera, `photos/notebook-${language}.jpg`);
    const [allLines, , secondLine] = await page.getByRole('checkbox').all();
    await allLines!.check();

    await secondLine!.uncheck();
    await tapButtons(page, labels.save);

    await expect(page.getByTestId('toast')).toBeVisible();
    expect(await fetchEntriesByName(owner)).toEqual({
      [first.name]: [expect.objectContaining({ amount: first.amount, source: 'import' })],
      [third.name]: [expect.objectContaining({ amount: third.amount, source: 'import' })],
    });
  });
}

test('the second photo of a page has nothing to import', async ({ page, owner, openApp }) => {
  await openApp({ account: owner });
  await tapButtons(page, LABELS.en.open);
  await uploadFixture(page, 'Take a photo', 'photos/notebook-en.jpg');
  await tapButtons(page, 'Back');
  await uploadFixture(page, 'Take a photo', 'photos/notebook-en.jpg');
  await tapButtons(page, 'Import checked');

  await getRow(page, '3 lines found').tap();

  await expect(page.getByText(/^Imported on/)).toHaveCount(3);
  await expect(page.getByRole('button', { name: 'Import checked' })).toBeDisabled();
});

test('a spreadsheet is imported with the edits made before a restart', async ({
  page,
  owner,
  openApp,
}) => {
  await openApp({ account: owner });
  await tapButtons(page, LABELS.en.open);
  await uploadFixture(page, 'Choose a file', 'spreadsheets/balances.csv');
  await page.getByRole('textbox', { name: 'Amount for Daniel Foster' }).fill('275');

  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await tapButtons(page, LABELS.en.open);
  await getRow(page, '4 lines found').tap();
  await tapButtons(page, 'Import checked');

  await expect(page.getByTestId('toast')).toContainText('4 lines imported');
  expect(await fetchEntriesByName(owner)).toMatchObject({
    'Daniel Foster': [{ type: 'debt', amount: '275.00', occurredOn: '2024-11-05' }],
    'سامي خليل': [{ type: 'debt', amount: '1340.50', occurredOn: '2024-10-20' }],
    'מרים גולן': [{ type: 'payment', amount: '35.00' }],
    'Henry Brooks': [],
  });
});

test('the owner says which value means credit', async ({ page, owner, openApp }) => {
  await openApp({ account: owner });
  await tapButtons(page, LABELS.en.open);
  await chooseCsv(getButton(page, 'Choose a file'), 'Name,Balance,SH\nSam,90,Soll\nDana,20,Haben');

  await getRow(page, 'Haben').tap(RECOGNITION_TIMEOUT);
  await pickOption(page, 'Credit or payment');
  await expect(page.getByText('In credit')).toBeVisible();
  await tapButtons(page, 'Review 2 lines');
  await getButton(page, 'Import checked').press('Enter');

  await expect(page.getByTestId('toast')).toBeVisible();
  expect(await fetchEntriesByName(owner)).toMatchObject({
    Sam: [{ type: 'debt', amount: '90.00' }],
    Dana: [{ type: 'payment', amount: '20.00' }],
  });
});

test('a whole import is undone in one action', async ({ page, owner, openApp }) => {
  await openApp({ account: owner });
  await tapButtons(page, LABELS.en.open);
  await uploadFixture(page, 'Choose a file', 'spreadsheets/balances.csv');
  await tapButtons(page, 'Import checked');

  await getRow(page, 'Undo the import').tap();
  await tapButtons(page, 'Undo import');

  await expect(page.getByTestId('toast')).toContainText('Import undone');
  const { customers } = await fetchLedger(owner);
  expect(customers.map(({ balance }) => balance)).toEqual(['0.00', '0.00', '0.00', '0.00']);
});
