import type { Page } from '@playwright/test';

import { tapButtons } from './controls';

export function openChequesTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Cheques' }).tap();
}

export async function chooseChequeAction(page: Page, number: string, actionName: string) {
  await tapButtons(page, `More actions, cheque ${number}`);
  await page.getByRole('dialog').getByRole('button', { name: actionName }).tap();
}
