import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { LEDGER_QUERY_KEY, unwrapResponse, useApi } from '@/shared/api';
import {
  getChequeId,
  parseCheque,
  useLedger,
  useLedgerList,
  usePendingCheques,
  usePendingWrites,
  type Cheque,
} from '@/shared/outbox';
import { useMember } from '@/shared/session';

import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { listEvents, listKnownEntries, resolveCheque } from '../model/chequeDetail';
import type { ChequeIdentity } from '../model/duplicates';
import { buildSettledList, type SettledStatus } from '../model/localCheques';
import { searchCheques } from '../model/matching';

function useChequePages(status: SettledStatus, search: string) {
  const api = useApi();
  return useLedgerList(['cheques', status, search], (cursor) => {
    const query = { status, cursor, search: search || undefined };
    return unwrapResponse(api.GET('/cheques', { params: { query } }));
  });
}

/**
 * Reads the Cleared or Bounced list, with this device's unsynced writes applied. A search filters
 * the loaded pages, which works offline, and asks the server only if there are more.
 */
export function useSettledCheques(status: SettledStatus, search = '') {
  const { customersById, pendingCheques } = useLedger();
  const debouncedSearch = useDebouncedValue(search);
  const fullList = useChequePages(status, '');
  const searchedList = useChequePages(status, fullList.query.hasNextPage ? debouncedSearch : '');
  const { items: rows, localWrites } = searchedList.query.data ? searchedList : fullList;

  const settledCheques = useMemo(
    () => buildSettledList({ status, rows, localWrites, pendingCheques }),
    [status, rows, localWrites, pendingCheques],
  );
  const cheques = useMemo(
    () => searchCheques(settledCheques, customersById, search),
    [settledCheques, customersById, search],
  );
  return { cheques, query: searchedList.query };
}

/** Returns every pending cheque and the recently settled ones, all of which are kept offline. */
export function useKnownCheques(): readonly Cheque[] {
  const pending = usePendingCheques();
  const cleared = useSettledCheques('cleared').cheques;
  const bounced = useSettledCheques('bounced').cheques;
  return useMemo(() => [...pending, ...cleared, ...bounced], [pending, cleared, bounced]);
}

/** Returns the server's cheques with this bank and number, of any age. Offline it has none. */
export function useServerDuplicates(identity: ChequeIdentity): Cheque[] {
  const api = useApi();
  const bank = useDebouncedValue(identity.bank.trim());
  const number = useDebouncedValue(identity.number.trim());
  const { data } = useQuery({
    queryKey: ['chequeDuplicates', bank, number],
    queryFn: () => unwrapResponse(api.GET('/cheques', { params: { query: { bank, number } } })),
    enabled: bank !== '' && number !== '',
    gcTime: 0,
  });
  return data?.items.map(parseCheque) ?? [];
}

export function useRecentBanks(): readonly string[] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [LEDGER_QUERY_KEY, 'banks'],
    queryFn: () => unwrapResponse(api.GET('/banks')),
  });
  return data?.items ?? [];
}

/** Reads a cheque with its history. `fallbackCheque` lets a settled one open offline. */
export function useChequeDetail(chequeId: string, fallbackCheque: Cheque | undefined) {
  const api = useApi();
  const member = useMember();
  const pendingCheque = usePendingCheques().find((cheque) => cheque.id === chequeId);
  const isCreationQueued = usePendingWrites().some((write) => write.clientId === chequeId);

  // A list of one, because a list also reports the local writes that its data may lack.
  const { items, localWrites, query } = useLedgerList(['cheque', chequeId], async () => {
    // The server would return 404 until the cheque's creation is sent.
    if (isCreationQueued) return { items: [], nextCursor: null };
    const params = { path: { id: chequeId } };
    return {
      items: [await unwrapResponse(api.GET('/cheques/{id}', { params }))],
      nextCursor: null,
    };
  });

  const [detail] = items;
  const writes = localWrites.filter((write) => getChequeId(write) === chequeId);
  return {
    cheque: pendingCheque ?? resolveCheque([detail && parseCheque(detail), fallbackCheque], writes),
    canSettle: pendingCheque !== undefined,
    events: listEvents({ detail, writes, member }),
    knownEntries: listKnownEntries({ detail, writes, member }),
    query,
  };
}
