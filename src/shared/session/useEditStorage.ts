import type { RecordStorage } from '@/shared/storage';

import { useMemberKeyPrefix } from './sessionHooks';
import { deviceStorage } from './sharedSession';
import { EDITS_SEGMENT } from './unsentData';

/** Like unsent writes, records under `keyPrefix` outlive the session and count at a sign-out. */
export function useEditStorage(name: string): { storage: RecordStorage; keyPrefix: string } {
  const memberPrefix = useMemberKeyPrefix();
  return { storage: deviceStorage, keyPrefix: `${memberPrefix}${EDITS_SEGMENT}${name}/` };
}
