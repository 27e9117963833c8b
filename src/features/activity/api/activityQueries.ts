import { useMemo } from 'react';

import { attachCheques, IN_LIST } from '@/features/entries';
import { unwrapResponse, useApi } from '@/shared/api';
import { useLanguage } from '@/shared/i18n';
import { useLedgerList, useLedgerQuery } from '@/shared/outbox';
import { useBusiness, useMember } from '@/shared/session';

import { describeActivityItem, describeLocalWrite } from '../model/describeActivity';
import { matchesFilters, type ActivityFilters } from '../model/filters';

function useEntries(entryIds: string[]) {
  const idList = JSON.stringify(entryIds);
  return useLedgerQuery(
    ['entries', idList],
    async (ledger) =>
      attachCheques(ledger, await ledger.selectEntries(`WHERE id ${IN_LIST}`, idList)),
    { keepsPreviousData: true },
  ).data;
}

/** Reads the server's log, after a row for each of this phone's writes that it does not have yet. */
export function useActivityLog(filters: ActivityFilters) {
  const api = useApi();
  const member = useMember();
  const language = useLanguage();
  const { currency, timezone } = useBusiness();
  const { items, localWrites, query } = useLedgerList(['activity', filters], (cursor) =>
    unwrapResponse(api.GET('/activity', { params: { query: { ...filters, cursor } } })),
  );
  const entries = useEntries([
    ...localWrites.map((write) => write.clientId),
    ...items.flatMap((item) => item.entry?.id ?? []),
  ]);

  const activities = useMemo(() => {
    const entriesById = new Map(entries?.map((entry) => [entry.id, entry]));
    const context = { currency, timezone, language, entriesById };
    const loggedIds = new Set(items.map((item) => item.clientId));
    const localActivities = localWrites
      .filter((write) => !loggedIds.has(write.clientId))
      .filter((write) =>
        matchesFilters({ memberId: member.id, at: write.createdAt }, filters, timezone),
      )
      .reverse()
      .map((write) => describeLocalWrite(write, member.displayName, context));
    return [...localActivities, ...items.map((item) => describeActivityItem(item, context))];
  }, [items, localWrites, entries, filters, member, currency, timezone, language]);

  return { activities, query };
}
