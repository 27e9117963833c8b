import AsyncStorage from '@react-native-async-storage/async-storage';

import { createRecordStorage, type RecordStorage } from '@/shared/storage';

import { useMemberKeyPrefix } from './sessionHooks';

const storage = createRecordStorage(AsyncStorage);

/** Records under `keyPrefix` are erased when the session or the membership ends. */
export function useMemberCache(name: string): { storage: RecordStorage; keyPrefix: string } {
  const memberPrefix = useMemberKeyPrefix();
  return { storage, keyPrefix: `${memberPrefix}cache/${name}/` };
}
