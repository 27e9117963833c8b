import { ConnectionError, unwrapResponse, type ApiClient } from '@/shared/api';

import { parseCheque, parseCustomer } from '../model';
import type { LedgerChanges } from '../model/snapshot';

/** Long enough for a whole ledger, or the changes of a large import, on a slow connection. */
const TIMEOUT_MS = 60_000;

/** Fetches the rows changed after revision `since`, or the whole ledger without it. */
export async function fetchChanges(api: ApiClient, since?: number): Promise<LedgerChanges> {
  const body = await unwrapResponse(
    api.withTimeout(TIMEOUT_MS).GET('/ledger', { params: { query: { since } } }),
  );
  if (!Number.isInteger(body?.revision)) {
    throw new ConnectionError('The response to GET /ledger had no revision');
  }
  return {
    revision: body.revision,
    customers: body.customers.map(parseCustomer),
    cheques: body.cheques.map(parseCheque),
    undoneEntryIds: body.undoneEntryIds,
  };
}
