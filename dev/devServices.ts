import type { Services } from '@/shared/services';

import { TestLogins } from './TestLogins';

/** What the dev entry replaces on a phone and in the browser alike. */
export function createDevServices(apiUrl: string) {
  return { apiUrl, SignInAccessory: TestLogins } satisfies Partial<Services>;
}
