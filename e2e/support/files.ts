import type { Locator } from '@playwright/test';

/** Presses `button`, and answers the preview's file chooser with a file of `fixtures/`. */
export async function chooseFixture(button: Locator, fixturePath: string) {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(`fixtures/${fixturePath}`);
}
