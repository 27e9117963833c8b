import { useMemo } from 'react';

import { unwrapResponse, useApi } from '@/shared/api';
import { useLedgerList } from '@/shared/outbox';
import { useMember } from '@/shared/session';

import { buildActivityLog } from '../model/activity';

/** Reads the paged activity log, with this device's unsynced writes applied. */
export function useActivityLog() {
  const api = useApi();
  const member = useMember();
  const { items, localWrites, query } = useLedgerList(['activity'], (cursor) =>
    unwrapResponse(api.GET('/activity', { params: { query: { cursor } } })),
  );
  const activities = useMemo(
    () => buildActivityLog(items, localWrites, member),
    [items, localWrites, member],
  );

  return { activities, query };
}
