import type { Dialogs, Services } from '@/shared/services';

import { createSignInSheets } from './signInSheets';
import { TestLogins } from './TestLogins';

/** What the dev entry replaces on a phone and in the browser alike. */
export function createDevServices(apiUrl: string, dialogs: Dialogs) {
  return {
    apiUrl,
    ...createSignInSheets(apiUrl, dialogs),
    SignInAccessory: TestLogins,
  } satisfies Partial<Services>;
}
