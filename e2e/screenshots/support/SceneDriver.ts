import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import type { Language } from '@/shared/i18n/languages';
import type navigation from '@/shared/i18n/locales/en/navigation';

import { ROUTE_HANDLERS, type NetworkState } from './network';
import { createTextPattern, type TranslationKey } from './translations';

/** A translation key, or a pattern for text that users typed. */
type Label = TranslationKey | RegExp;

interface SceneDriverOptions {
  apiUrl: string;
  language: Language;
  hasAxeScan: boolean;
  outputDirectory: string;
}

/** Lets `onLayout` handlers and lists render again after a resize or a scroll. */
const LAYOUT_DELAY_MS = 250;
const SCROLL_DISTANCE = 2000;

/** Operates the app in any language, and captures what it shows. */
export class SceneDriver {
  /** The current viewport is first. */
  private readonly viewports = [
    { width: 390, height: 844 },
    { width: 320, height: 568 },
  ];

  constructor(
    private readonly page: Page,
    private readonly options: SceneDriverOptions,
  ) {}

  /** Looks in the topmost dialog, or in the whole page when none is open. */
  getControl(role: Parameters<Page['getByRole']>[0], label: Label): Locator {
    const topLayer = this.page.locator('body, [role=dialog], [role=alertdialog]').last();
    return topLayer.getByRole(role, { name: this.getPattern(label) }).first();
  }

  async tapButtons(...labels: Label[]) {
    for (const label of labels) await this.getControl('button', label).tap();
  }

  tapDigits(digits: string) {
    return this.tapButtons(...[...digits].map((digit) => new RegExp(`^${digit}$`)));
  }

  openTab(name: keyof typeof navigation) {
    return this.getControl('tab', `navigation:${name}`).tap();
  }

  selectOption(label: Label) {
    return this.getControl('radio', label).tap();
  }

  toggleSwitch(label: Label) {
    return this.getControl('switch', label).tap();
  }

  fillField(label: Label, text: string) {
    return this.getControl('textbox', label).or(this.getControl('searchbox', label)).fill(text);
  }

  async pickDate(label: Label, date: string) {
    await this.tapButtons(label);
    await this.page.locator('input[type=date]').fill(date);
    await this.tapButtons('common:done');
  }

  waitForText(label: Label) {
    return this.page.getByText(this.getPattern(label)).filter({ visible: true }).first().waitFor();
  }

  async waitForHistory() {
    await this.waitForText('ledger:swipeHint');
    await this.getControl('progressbar', 'sync:status.downloading').waitFor({ state: 'hidden' });
  }

  async setNetworkState(state: NetworkState | 'online') {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    if (state === 'online') return;
    await this.page.route(`${this.options.apiUrl}/**`, ROUTE_HANDLERS[state]);
  }

  /** Saves a screenshot per viewport, once the skeletons are gone unless `isLoading` is set. */
  async captureScene(name: string, { isLoading = false, isScrolled = false } = {}) {
    if (!isLoading) await expect(this.getControl('progressbar', 'ui:loading')).toBeHidden();
    for (const viewport of this.viewports) {
      await this.page.setViewportSize(viewport);
      if (isScrolled) await this.scrollDown();
      await this.saveScreenshot(`${this.options.outputDirectory}/${name}-${viewport.width}.png`);
    }
    // The next scene starts at the last viewport, which saves a resize.
    this.viewports.reverse();
    if (this.options.hasAxeScan) await this.expectNoSeriousViolation(name);
  }

  async saveScreenshot(path: string) {
    await this.page.waitForTimeout(LAYOUT_DELAY_MS);
    await this.page.screenshot({ path, animations: 'disabled' });
  }

  private async scrollDown() {
    await this.page.waitForTimeout(LAYOUT_DELAY_MS);
    await this.page.locator('body').hover();
    await this.page.mouse.wheel(0, SCROLL_DISTANCE);
  }

  private getPattern(label: Label): RegExp {
    return label instanceof RegExp ? label : createTextPattern(this.options.language, label);
  }

  private async expectNoSeriousViolation(sceneName: string) {
    // Legacy mode skips a second page that only cross-origin frames need.
    const { violations } = await new AxeBuilder({ page: this.page })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode()
      .analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(findings, `axe findings in scene=${sceneName}`).toEqual([]);
  }
}
