import { expect, type Page } from '@playwright/test';

import { tapButtons } from './controls';

export async function requestEmailCode(page: Page, email: string): Promise<void> {
  await tapButtons(page, 'Continue with email');
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await tapButtons(page, 'Send code');
  await expect(page.getByRole('textbox', { name: 'Sign-in code' }).first()).toBeFocused();
}
