import type { Language } from '@/shared/i18n/languages';

import { SceneDriver } from './SceneDriver';
import type { Account } from '../../support/api';
import { test as base } from '../../support/fixtures';

export interface SceneOptions {
  language: Language;
  hasAxeScan: boolean;
}

interface SceneFixtures {
  /** Opens the app in the project's language, signed out when `account` is omitted. */
  startApp: (account?: Pick<Account, 'token'>) => Promise<SceneDriver>;
}

export const DEMO_OWNER = { token: String(process.env.SCENE_OWNER_TOKEN) };
export const DEMO_RECORDER = { token: String(process.env.SCENE_RECORDER_TOKEN) };
export const DEMO_CUSTOMER_NAME = /^Mansour Contracting/;

export const test = base.extend<SceneOptions & SceneFixtures>({
  language: ['en', { option: true }],
  hasAxeScan: [false, { option: true }],

  apiUrl: String(process.env.SCENE_API_URL),

  startApp: ({ page, apiUrl, openApp, language, hasAxeScan }, provide, { project }) =>
    provide(async (account) => {
      await openApp({ account, language });
      const outputDirectory = `screenshots/${project.name}`;
      return new SceneDriver(page, { apiUrl, language, hasAxeScan, outputDirectory });
    }),
});
