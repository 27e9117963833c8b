import { useState } from 'react';

import { attachCheques, buildSearchCondition, IS_LISTED, NEWEST_FIRST } from '@/features/entries';
import { useDebouncedValue } from '@/shared/lib/useDebouncedValue';
import {
  getChequeNumberKey,
  useLedgerQuery,
  type Cheque,
  type LedgerReader,
} from '@/shared/outbox';
import { useBusiness } from '@/shared/session';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 20;

interface SearchRequest {
  query: string;
  currency: string;
  maxRowCount: number;
}

async function searchCheques(
  ledger: LedgerReader,
  query: string,
  limit: number,
): Promise<Cheque[]> {
  const numberKey = getChequeNumberKey(query);
  if (!/\d/.test(numberKey)) return [];
  return ledger.selectCheques(
    'WHERE instr(numberKey, ?) AND NOT isCancelled ORDER BY numberKey = ? DESC, dueDate DESC LIMIT ?',
    numberKey,
    numberKey,
    limit,
  );
}

async function searchRecords(
  ledger: LedgerReader,
  { query, currency, maxRowCount }: SearchRequest,
) {
  // One more row than is shown tells whether there are further matches.
  const limit = query === '' ? 0 : maxRowCount + 1;
  const { sql, parameters } = buildSearchCondition(query, currency);
  const entries = await ledger.selectEntries(
    `WHERE ${sql} AND ${IS_LISTED} ${NEWEST_FIRST} LIMIT ?`,
    ...parameters,
    limit,
  );
  const cheques = await searchCheques(ledger, query, limit);
  return {
    query,
    entries: await attachCheques(ledger, entries.slice(0, maxRowCount)),
    cheques: cheques.slice(0, maxRowCount),
    hasMoreEntries: entries.length > maxRowCount,
    hasMoreCheques: cheques.length > maxRowCount,
  };
}

/** Finds entries by note or amount, and cheques by number, once the typing pauses. */
export function useRecordSearch(typedQuery: string) {
  const { currency } = useBusiness();
  const query = useDebouncedValue(typedQuery, '');
  const [expansion, setExpansion] = useState({ query, maxRowCount: INITIAL_ROW_COUNT });
  const maxRowCount = expansion.query === query ? expansion.maxRowCount : INITIAL_ROW_COUNT;
  const request = { query, currency, maxRowCount };

  return {
    search: useLedgerQuery(['search', request], (ledger) => searchRecords(ledger, request), {
      keepsPreviousData: true,
    }),
    showMore: () => setExpansion({ query, maxRowCount: maxRowCount + ROW_COUNT_INCREMENT }),
  };
}
