import type { ApiClient } from '@/shared/api';
import { parseApiAmount } from '@/shared/lib/money';
import type { Write } from '@/shared/outbox';
import { getDefinition } from '@/shared/outbox/model/writes';

import { KIND_MODELS } from './kinds';
import type { Operation } from './kinds/kindModel';
import { RefusalError, type ReferenceLedger } from './referenceLedger';
import { matchesRoute, type FakeRequest } from '../fakeServer';

export function parseOperation(
  { route, body }: Pick<FakeRequest, 'route' | 'body'>,
  memberId: string,
): Operation {
  const kinds = Object.keys(KIND_MODELS) as Write['kind'][];
  const kind = kinds.find((candidate) => matchesRoute(KIND_MODELS[candidate].route, route));
  if (!kind) throw new Error(`KIND_MODELS has no route=${route}`);
  const { clientId, recordedAt, ...fields } = body;
  for (const name of Object.keys(fields)) {
    if (/amount$/i.test(name) && fields[name]) fields[name] = parseApiAmount(fields[name]);
  }
  return { kind, clientId, memberId, targetId: route.split('/')[2] ?? '', fields };
}

/** Returns the operation that the app will request for `write`. */
export function convertToOperation(write: Write, memberId: string): Operation {
  const request = { route: '', body: {} };
  const captureRequest =
    (method: string) =>
    (path: string, init: { params?: { path: { id: string } }; body: object }) => {
      request.route = `${method} ${path.replace('{id}', init.params?.path.id ?? '')}`;
      request.body = JSON.parse(JSON.stringify(init.body));
    };
  const api = { POST: captureRequest('POST'), PATCH: captureRequest('PATCH') };
  void getDefinition(write).send(api as unknown as ApiClient, write, { clientId: write.clientId });
  return parseOperation(request, memberId);
}

/** Returns `ledger` after `operation`, or throws `RefusalError`. */
export function applyOperation(ledger: ReferenceLedger, operation: Operation): ReferenceLedger {
  const result = ledger.clone();
  KIND_MODELS[operation.kind].applyOperation(result, operation);
  result.endSettledPromises();
  return result;
}

export function applyUnlessRefused(ledger: ReferenceLedger, operation: Operation): ReferenceLedger {
  try {
    return applyOperation(ledger, operation);
  } catch (error) {
    if (error instanceof RefusalError) return ledger;
    throw error;
  }
}
