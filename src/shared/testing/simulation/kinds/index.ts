import type { Write } from '@/shared/outbox';

import * as chequeKinds from './chequeKinds';
import * as customerKinds from './customerKinds';
import * as entryKinds from './entryKinds';
import type { KindModel } from './kindModel';
import * as reminderKinds from './reminderKinds';

export const KIND_MODELS: Record<Write['kind'], KindModel> = {
  ...customerKinds,
  ...entryKinds,
  ...chequeKinds,
  ...reminderKinds,
};
