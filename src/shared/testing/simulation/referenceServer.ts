import { formatApiAmount } from '@/shared/lib/money';
import type { Write } from '@/shared/outbox';

import { KIND_MODELS } from './kinds';
import type { Operation } from './kinds/kindModel';
import { applyOperation, convertToOperation, parseOperation } from './operations';
import { getRow, ReferenceLedger, RefusalError, requireCondition } from './referenceLedger';
import { buildChequeRow, buildCustomerRow, buildEntryRow, buildProfile } from '../builders';
import { respondWithError, type FakeRequest } from '../fakeServer';

// Small, so that short histories have several pages and deltas without entries.
const PAGE_SIZE = 3;
const MAX_DELTA_ENTRY_COUNT = 4;

const CREATED_AT = '2027-01-08T10:00:00Z';
const STATUSES_BY_CODE: Record<string, number> = { not_found: 404, subscription_expired: 402 };

/** The server's data at one revision. */
interface Commit {
  checkpoint: string;
  previous: Commit | null;
  /** The accepted writes. The revision is their count. */
  log: Operation[];
  ledger: ReferenceLedger;
  rows: Record<'customers' | 'cheques' | 'entries', { id: string; revision: number }[]>;
}

/** Gives `revision` to each row that differs from the one at its index in `previousRows`. */
function stampRows<Row extends { revision: number }>(
  rows: Row[],
  previousRows: { revision: number }[],
  revision: number,
): Row[] {
  return rows.map((row, index) => {
    const unstamped = { ...row, revision: previousRows[index]?.revision ?? 0 };
    const isUnchanged = JSON.stringify(unstamped) === JSON.stringify(previousRows[index]);
    return isUnchanged ? unstamped : { ...row, revision };
  });
}

function buildRows(ledger: ReferenceLedger, previous: Commit): Commit['rows'] {
  const customers = ledger.listCustomers().map(({ limitAmount, balance = 0, ...customer }) =>
    buildCustomerRow({
      ...customer,
      limitAmount: typeof limitAmount === 'number' ? formatApiAmount(limitAmount) : null,
      balance: formatApiAmount(balance),
    }),
  );
  const cheques = [...ledger.cheques.values()].map((cheque) =>
    buildChequeRow({ ...cheque, amount: formatApiAmount(cheque.amount) }),
  );
  const entries = [...ledger.entries.values()].map((entry, sequence) =>
    buildEntryRow({
      ...entry,
      sequence,
      amount: formatApiAmount(entry.amount),
      createdAt: CREATED_AT,
      undoneAt: entry.undoneBy && CREATED_AT,
    }),
  );
  const revision = previous.log.length + 1;
  return {
    customers: stampRows(customers, previous.rows.customers, revision),
    cheques: stampRows(cheques, previous.rows.cheques, revision),
    entries: stampRows(entries, previous.rows.entries, revision),
  };
}

export function getMemberId(userId: string): string {
  return `member-of-${userId}`;
}

/** One business's API in memory, with the real one's order of checks. */
export class ReferenceServer {
  userIdsByToken = new Map<string, string>();
  removedUserIds = new Set<string>();
  isExpired = false;
  /** The writes that a restore has discarded. */
  lostClientIds = new Set<string>();
  private head: Commit = {
    checkpoint: 'checkpoint-0',
    previous: null,
    log: [],
    ledger: new ReferenceLedger(),
    rows: { customers: [], cheques: [], entries: [] },
  };
  private commitsByCheckpoint = new Map([[this.head.checkpoint, this.head]]);
  private tokenCount = 0;

  get log(): Operation[] {
    return this.head.log;
  }

  get ledger(): ReferenceLedger {
    return this.head.ledger;
  }

  get checkpoint(): string {
    return this.head.checkpoint;
  }

  /** Includes the discarded commits, newest first. */
  listCheckpoints(): string[] {
    return [...this.commitsByCheckpoint.keys()].reverse();
  }

  /** Also finds a commit that a restore has discarded. */
  getCommit(checkpoint: string): Pick<Commit, 'log' | 'ledger'> {
    return getRow(this.commitsByCheckpoint, checkpoint);
  }

  restoreBackup(revision: number): void {
    this.restoreCheckpoint(this.findCommitAt(revision).checkpoint);
  }

  /** Can also return to a commit that an earlier restore has discarded. */
  restoreCheckpoint(checkpoint: string): void {
    const previousLog = this.log;
    this.head = getRow(this.commitsByCheckpoint, checkpoint);
    for (const operation of previousLog) {
      if (!this.log.includes(operation)) this.lostClientIds.add(operation.clientId);
    }
  }

  /** Applies writes that are in no phone's outbox, like an approved card. It skips refused ones. */
  applyExternalWrites(...writes: Write[]): void {
    for (const write of writes) this.handleWrite(convertToOperation(write, getMemberId('owner')));
  }

  issueToken(userId: string): string {
    const token = `token-${++this.tokenCount}`;
    this.userIdsByToken.set(token, userId);
    return token;
  }

  handleRequest(request: FakeRequest): unknown {
    const { route, token = '' } = request;
    const userId = this.userIdsByToken.get(token);
    if (!userId) return respondWithError(401, 'unauthenticated')();
    if (route === 'POST /auth/sign-out') return void this.userIdsByToken.delete(token);
    if (route === 'GET /me') return this.getProfile(userId);
    if (this.removedUserIds.has(userId)) return respondWithError(403, 'membership_required')();
    if (route === 'GET /ledger') return this.getChanges(request);
    if (route === 'GET /entries') return this.getPage('entries', request);
    if (route === 'GET /cheques') return this.getPage('cheques', request);
    return this.handleWrite(parseOperation(request, getMemberId(userId)));
  }

  private handleWrite(operation: Operation): unknown {
    try {
      return { id: operation.clientId, revision: this.applyWrite(operation) };
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      return respondWithError(STATUSES_BY_CODE[error.message] ?? 409, error.message)();
    }
  }

  private findCommitAt(revision: number): Commit {
    let commit = this.head;
    while (commit.previous && commit.log.length > revision) commit = commit.previous;
    return commit;
  }

  private getProfile(userId: string): object {
    const profile = buildProfile({
      role: userId === 'owner' ? 'owner' : 'recorder',
      business: { subscriptionStatus: this.isExpired ? 'expired' : 'active' },
    });
    return this.removedUserIds.has(userId)
      ? { ...profile, userId, member: null, business: null }
      : { ...profile, userId, member: { ...profile.member, id: getMemberId(userId) } };
  }

  private getChanges({ query, searchParams }: FakeRequest): object {
    const { checkpoint, log, ledger, rows } = this.head;
    const since = Number(query.since ?? 0);
    const isApplied = (id: string) => log.some(({ clientId }) => clientId === id);
    const isRestored =
      (query.since !== undefined && query.checkpoint !== this.findCommitAt(since).checkpoint) ||
      !searchParams.getAll('writeIds').every(isApplied);
    const body = { revision: log.length, checkpoint, isRestored, members: [] };

    if (isRestored || query.since === undefined) {
      const cheques = rows.cheques.filter(({ id }) => {
        const { status, isCancelled } = getRow(ledger.cheques, id);
        return status === 'pending' && !isCancelled;
      });
      return { ...body, customers: rows.customers, cheques, entries: null };
    }
    const isChanged = (row: { revision: number }) => row.revision > since;
    const entries = rows.entries.filter(isChanged);
    return {
      ...body,
      customers: rows.customers.filter(isChanged),
      cheques: rows.cheques.filter(isChanged),
      entries: entries.length > MAX_DELTA_ENTRY_COUNT ? null : entries,
    };
  }

  private getPage(table: 'cheques' | 'entries', { query }: FakeRequest): object {
    if (query.checkpoint !== this.checkpoint) return respondWithError(409, 'checkpoint_mismatch')();
    const getSortKey = ({ revision, id }: { revision: number; id: string }) =>
      String(revision).padStart(6, '0') + id;
    const rows = this.head.rows[table]
      .filter(({ revision }) => revision > Number(query.since) && revision <= Number(query.until))
      .filter((row) => !query.cursor || getSortKey(row) < query.cursor)
      .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
    const lastRow = rows.length > PAGE_SIZE && rows[PAGE_SIZE - 1];
    return { items: rows.slice(0, PAGE_SIZE), nextCursor: lastRow ? getSortKey(lastRow) : null };
  }

  /** Returns the revision of `operation`, or throws `RefusalError`. */
  private applyWrite(operation: Operation): number {
    const previous = this.head;
    const index = previous.log.findIndex(({ clientId }) => clientId === operation.clientId);
    if (index >= 0) {
      const isReplay = JSON.stringify(previous.log[index]) === JSON.stringify(operation);
      requireCondition(isReplay, 'client_id_reused');
      return index + 1;
    }
    requireCondition(!this.isExpired, 'subscription_expired');
    const ledger = applyOperation(previous.ledger, operation);
    KIND_MODELS[operation.kind].checkResult?.(ledger, operation, previous.ledger);

    const checkpoint = `checkpoint-${this.commitsByCheckpoint.size}`;
    const log = [...previous.log, operation];
    this.head = { checkpoint, previous, log, ledger, rows: buildRows(ledger, previous) };
    this.commitsByCheckpoint.set(checkpoint, this.head);
    return log.length;
  }
}
