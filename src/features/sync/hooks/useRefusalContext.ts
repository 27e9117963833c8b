import { useLedger } from '@/shared/outbox';
import { useIsOwner } from '@/shared/session';

import type { RefusalContext } from '../model/refusalRules';

export function useRefusalContext(): RefusalContext {
  const { customersById, pendingCheques } = useLedger();
  return { customersById, pendingCheques, isOwner: useIsOwner() };
}
