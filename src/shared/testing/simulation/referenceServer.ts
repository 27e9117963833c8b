import { formatApiAmount, parseApiAmount } from '@/shared/lib/money';

import { ReferenceLedger, type Operation } from './referenceLedger';
import { buildChequeRow, buildCustomerRow, buildProfile } from '../builders';
import { respondWithError, type FakeRequest } from '../fakeServer';

const KINDS_BY_ROUTE: Record<string, string> = {
  'POST customers': 'createCustomer',
  'PATCH customers': 'updateCustomer',
  'POST entries': 'createEntry',
  'POST undo': 'undoEntry',
  'POST cheques': 'createCheque',
  'POST clear': 'clearCheque',
  'POST bounce': 'bounceCheque',
};

function parseOperation({ route, body }: FakeRequest): Operation {
  const [method, collection, pathId, action] = route.split('/');
  const { clientId, customerId, ...fields } = body;
  for (const name of ['amount', 'limitAmount']) {
    if (fields[name]) fields[name] = parseApiAmount(fields[name]);
  }
  const kind = KINDS_BY_ROUTE[`${method}${action ?? collection}`] ?? '';
  return { kind, clientId, targetId: pathId ?? customerId, fields };
}

function listRows(ledger: ReferenceLedger) {
  return {
    customers: [...ledger.customers.values()].map((customer) => ({
      ...buildCustomerRow(),
      ...customer,
      limitAmount: customer.limitAmount ? formatApiAmount(customer.limitAmount) : null,
      balance: formatApiAmount(ledger.getBalance(customer.id)),
      bouncedChequeCount: ledger.countBounces(customer.id),
    })),
    cheques: [...ledger.cheques.values()].map((cheque) => ({
      ...buildChequeRow({ id: cheque.id }),
      ...cheque,
      amount: formatApiAmount(cheque.amount),
    })),
  };
}

function selectChangedRows(rows: object[], earlierRows: object[]): object[] {
  return rows.filter((row, index) => JSON.stringify(row) !== JSON.stringify(earlierRows[index]));
}

/** One business's API in memory, with the real one's order of checks. */
export class ReferenceServer {
  /** The accepted writes. The revision is their count. */
  log: Operation[] = [];
  ledger = new ReferenceLedger();
  userIdsByToken = new Map<string, string>();
  removedUserIds = new Set<string>();
  isExpired = false;
  private tokenCount = 0;

  issueToken(userId: string): string {
    const token = `token-${++this.tokenCount}`;
    this.userIdsByToken.set(token, userId);
    return token;
  }

  handleRequest(request: FakeRequest): unknown {
    const { route, query, token = '' } = request;
    const userId = this.userIdsByToken.get(token);
    if (!userId) return respondWithError(401, 'unauthenticated')();
    if (route === 'POST /auth/sign-out') return void this.userIdsByToken.delete(token);
    if (route === 'GET /me') return this.getProfile(userId);
    if (this.removedUserIds.has(userId)) return respondWithError(403, 'membership_required')();
    if (route === 'GET /ledger') return this.getChanges(query.since);
    return this.applyWrite(parseOperation(request));
  }

  private getProfile(userId: string): object {
    const profile = buildProfile({
      business: { subscriptionStatus: this.isExpired ? 'expired' : 'active' },
    });
    return this.removedUserIds.has(userId)
      ? { ...profile, userId, member: null, business: null }
      : { ...profile, userId, member: { ...profile.member, id: `member-of-${userId}` } };
  }

  private getChanges(sinceParameter: string | undefined): object {
    const since = Number(sinceParameter ?? 0);
    const undos = this.log.slice(since).filter(({ kind }) => kind === 'undoEntry');
    const rows = listRows(this.ledger);
    const earlierRows = listRows(new ReferenceLedger(this.log.slice(0, since)));
    return {
      revision: this.log.length,
      customers: selectChangedRows(rows.customers, earlierRows.customers),
      cheques: selectChangedRows(rows.cheques, earlierRows.cheques),
      undoneEntryIds: sinceParameter && undos.map(({ targetId }) => targetId),
    };
  }

  private applyWrite(operation: Operation): unknown {
    const id = operation.clientId;
    const index = this.log.findIndex(({ clientId }) => clientId === id);
    if (index >= 0) {
      const isReplay = JSON.stringify(this.log[index]) === JSON.stringify(operation);
      return isReplay ? { id, revision: index + 1 } : respondWithError(409, 'client_id_reused')();
    }
    if (this.isExpired) return respondWithError(402, 'subscription_expired')();
    const code = this.ledger.exceedsLimit(operation)
      ? 'limit_reached'
      : this.ledger.apply(operation);
    if (code) return respondWithError(code === 'not_found' ? 404 : 409, code)();
    return { id, revision: this.log.push(operation) };
  }
}
