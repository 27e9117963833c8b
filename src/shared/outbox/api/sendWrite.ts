import { z } from 'zod';

import { ConnectionError, unwrapResponse, type ApiClient } from '@/shared/api';
import { formatApiAmount, type MinorUnits } from '@/shared/lib/money';

import type { Write } from '../model';

const acknowledgementSchema = z.object({ id: z.string(), revision: z.int() });

function formatLimit(limitAmount: MinorUnits | null | undefined): string | null | undefined {
  return typeof limitAmount === 'number' ? formatApiAmount(limitAmount) : limitAmount;
}

/** The server compares a replay with the first request, so a body must depend on `write` alone. */
function requestWrite(
  api: ApiClient,
  write: Write,
): Promise<{ data?: unknown; response: Response }> {
  const { clientId } = write;
  switch (write.kind) {
    case 'createCustomer':
      return api.POST('/customers', {
        body: { clientId, ...write.fields, limitAmount: formatLimit(write.fields.limitAmount) },
      });
    case 'updateCustomer':
      return api.PATCH('/customers/{id}', {
        params: { path: { id: write.customerId } },
        body: { clientId, ...write.changes, limitAmount: formatLimit(write.changes.limitAmount) },
      });
    case 'createEntry': {
      const { customerId, type, occurredOn, note } = write;
      const amount = formatApiAmount(write.amount);
      return api.POST('/entries', {
        body: { clientId, customerId, type, amount, occurredOn, note },
      });
    }
    case 'undoEntry':
      return api.POST('/entries/{id}/undo', {
        params: { path: { id: write.entry.id } },
        body: { clientId },
      });
    case 'createCheque': {
      const { customerId, bank, number, dueDate, occurredOn, alreadyDeducted } = write;
      const amount = formatApiAmount(write.amount);
      return api.POST('/cheques', {
        body: { clientId, customerId, amount, bank, number, dueDate, occurredOn, alreadyDeducted },
      });
    }
    case 'clearCheque':
    case 'bounceCheque': {
      const path = write.kind === 'clearCheque' ? '/cheques/{id}/clear' : '/cheques/{id}/bounce';
      return api.POST(path, {
        params: { path: { id: write.cheque.id } },
        body: { clientId, occurredOn: write.occurredOn },
      });
    }
  }
}

/** Resolves to the revision at which the server applied `write`. */
export async function sendWrite(api: ApiClient, write: Write): Promise<number> {
  const body = acknowledgementSchema.safeParse(await unwrapResponse(requestWrite(api, write)));
  if (!body.success) {
    throw new ConnectionError(`The response to kind=${write.kind} was not {id, revision}`);
  }
  return body.data.revision;
}
