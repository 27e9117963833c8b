import AsyncStorage from '@react-native-async-storage/async-storage';

import { createRecordStorage, type RecordStorage } from '@/shared/storage';

import { getKeyPrefix } from './memberships';
import { useSessionState } from './SessionContext';

const storage = createRecordStorage(AsyncStorage);

/** Records under `keyPrefix` are erased when the session or the membership ends. */
export function useMemberCache(name: string): { storage: RecordStorage; keyPrefix: string } {
  const memberPrefix = useSessionState((state) => getKeyPrefix(state.profile));
  if (!memberPrefix) {
    throw new Error('useMemberCache was called without a signed-in member');
  }
  return { storage, keyPrefix: `${memberPrefix}cache/${name}/` };
}
