import type { Locator, Page } from '@playwright/test';

import type { Account } from './api';

const SWIPE_STEP_COUNT = 10;
/** A finger lifted in motion starts a fling, and Chromium drops the tap that stops a fling. */
const SWIPE_HOLD_MS = 150;

export interface LaunchOptions {
  /** Signed out when omitted. */
  account?: Pick<Account, 'token'>;
  /** The device's language preference. */
  language?: 'en' | 'ar' | 'he';
}

/** The app fetches the profile again when the stored one is unreadable. */
function buildSessionItems(token: string) {
  return { 'preview.secure.sessionToken': token, 'session/profile': '{}' };
}

/** Opens the app against `apiUrl`. A later `page.reload()` restarts it with what it has stored. */
export async function launchApp(page: Page, apiUrl: string, options: LaunchOptions = {}) {
  const { account, language } = options;
  const storedItems = {
    'preview.apiUrl': apiUrl,
    ...(language && { preferences: JSON.stringify({ state: { language }, version: 1 }) }),
    ...(account && buildSessionItems(account.token)),
  };
  await page.addInitScript((items) => {
    if (!localStorage.getItem('preview.apiUrl')) Object.assign(localStorage, items);
  }, storedItems);
  await page.goto('/');
}

/** Restarts the app with a new session, and with everything else that it has stored. */
export async function restartSignedIn(page: Page, token: string) {
  await page.evaluate((items) => void Object.assign(localStorage, items), buildSessionItems(token));
  await page.reload();
}

/** Drags a finger across the centre of `target`. A positive `distance` moves it to the right. */
export async function swipeHorizontally(
  target: Locator,
  distance: number,
  beforeRelease?: () => Promise<void>,
) {
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const startX = box.x + box.width / 2 - distance / 2;
  const y = box.y + box.height / 2;
  const cdpSession = await target.page().context().newCDPSession(target.page());

  await cdpSession.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: startX, y }],
  });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    const x = startX + (distance * step) / SWIPE_STEP_COUNT;
    await cdpSession.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  await target.page().waitForTimeout(SWIPE_HOLD_MS);
  await beforeRelease?.();
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await cdpSession.detach();
}

export async function answerDialog(page: Page, buttonName: string | RegExp) {
  await page.getByRole('alertdialog').getByRole('button', { name: buttonName }).click();
}
