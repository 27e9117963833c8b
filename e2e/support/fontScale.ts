import type { Page } from '@playwright/test';

/**
 * Emulates the system's text size from the next page load. react-native-web always reports a
 * `fontScale` of 1, so enlarging the text alone would test layouts that no phone shows.
 */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.context().route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
  await page.addInitScript((percentage) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(`
      body { text-size-adjust: ${percentage}% }
      [style*='ionicons'] { text-size-adjust: 100% }
    `);
    document.adoptedStyleSheets.push(styleSheet);
  }, fontScale * 100);
}

/** Returns the visible amounts that are truncated or reach outside the window. */
export function listClippedAmounts(page: Page): Promise<(string | null)[]> {
  return page
    .getByText(/\d\.\d\d/)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return element.scrollWidth > element.clientWidth || left < 0 || right > innerWidth;
        })
        .map((element) => element.textContent),
    );
}
