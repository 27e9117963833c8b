import type { Dialogs, Services } from '@/shared/services';

import { fakeBilling } from './fakeBilling';
import { FakeStoreControls } from './FakeStoreControls';
import { createSignInSheets } from './signInSheets';
import { TestLogins } from './TestLogins';

/** What the dev entry replaces on a phone and in the browser alike. */
export function createDevServices(apiUrl: string, dialogs: Dialogs) {
  return {
    apiUrl,
    ...createSignInSheets(apiUrl, dialogs),
    billing: fakeBilling,
    SignInAccessory: TestLogins,
    SettingsAccessory: FakeStoreControls,
  } satisfies Partial<Services>;
}
