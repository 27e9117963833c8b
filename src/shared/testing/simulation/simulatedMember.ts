import { randomUUID } from 'node:crypto';

import { ignoreError } from '@/shared/async';
import { getRecordIds, type Cheque, type UndoneEntry, type Write } from '@/shared/outbox';
import type { LedgerState } from '@/shared/outbox/ledgerStore';

import {
  buildChequeWrite,
  buildCustomerUpdate,
  buildCustomerWrite,
  buildEntryWrite,
} from '../builders';
import { ReferenceLedger, type Operation } from './referenceLedger';
import type { ReferenceServer } from './referenceServer';
import { SteppedDevice } from './steppedDevice';

export const INTENTS = [
  'customer',
  'limit',
  'debt',
  'payment',
  'cheque',
  'deductedCheque',
  'chequeSeries',
  'clearCheque',
  'bounceCheque',
  'undo',
  'repeatedUndo',
  'outdatedCancellation',
] as const;

export const RESOLUTIONS = ['retry', 'correct', 'dismiss', 'skip'] as const;

function convertToOperation(write: Write): Operation {
  const { kind, clientId } = write;
  const targetId = 'customerId' in write ? write.customerId : (getRecordIds(write).at(-1) ?? '');
  return { kind, clientId, targetId, fields: { ...write } };
}

function pickItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** A member who acts on what the screen shows, and remembers what the app said about each write. */
export class SimulatedMember {
  device: SteppedDevice;
  /** Every state that the app published, with the writes that it had confirmed by then. */
  observations: { state: LedgerState; confirmedIds: string[] }[] = [];
  confirmedIds = new Set<string>();
  failedIds = new Set<string>();
  /** The entries for which this member has asked for an undo. */
  private undoTargetIds = new Set<string>();
  /** The revision of the last whole ledger that the device fetched. No cached list is older. */
  private initialRevision: number | undefined;

  constructor(
    private server: ReferenceServer,
    private userId: string,
  ) {
    this.device = new SteppedDevice(server, (state) => {
      this.observations.push({ state, confirmedIds: [...this.confirmedIds] });
      this.initialRevision = state.snapshot
        ? (this.initialRevision ?? state.snapshot.revision)
        : undefined;
    });
  }

  /** Returns what `state` must show: the server's log up to its snapshot, then its own writes once. */
  getExpectedLedger({ snapshot, outbox }: LedgerState): ReferenceLedger {
    const pulled = this.server.log.slice(0, snapshot?.revision ?? 0);
    const localWrites = outbox
      .filter(
        (write) =>
          write.status === 'acknowledged' || (write.status === 'queued' && !write.mayBeApplied),
      )
      .filter((write) => !pulled.some(({ clientId }) => clientId === write.clientId));
    return new ReferenceLedger([...pulled, ...localWrites.map(convertToOperation)]);
  }

  signInIfSignedOut(): void {
    const { session } = this.device;
    const { isRestored, profile } = session.state.getState();
    if (isRestored && !profile)
      session.signIn(this.server.issueToken(this.userId)).catch(ignoreError);
  }

  record(intent: (typeof INTENTS)[number], index: number, amount: number): void {
    const { ledger } = this.device;
    if (!ledger?.state.getState().view.isLoaded) return;
    const writes = this.buildWrites(ledger.state.getState(), intent, index, amount);
    const addIds = (ids: Set<string>) => writes.forEach(({ clientId }) => ids.add(clientId));
    ledger.enqueue(...writes).then(
      () => addIds(this.confirmedIds),
      () => addIds(this.failedIds),
    );
  }

  resolve(resolution: (typeof RESOLUTIONS)[number], index: number): void {
    const { ledger } = this.device;
    if (resolution === 'skip') return void ledger?.skipBlockingWrite().catch(ignoreError);

    const outbox = ledger?.state.getState().outbox ?? [];
    const refusedWrites = outbox.filter(({ status }) => status === 'rejected');
    const isDependent = (write: Write, { clientId }: Write) =>
      write.clientId !== clientId && getRecordIds(write).includes(clientId);
    const write = pickItem(
      refusedWrites.filter(
        (candidate) => !refusedWrites.some((other) => isDependent(candidate, other)),
      ),
      index,
    );
    if (!ledger || !write) return;

    const dependents = refusedWrites.filter((other) => isDependent(other, write));
    if (resolution === 'dismiss') {
      const clientIds = [write, ...dependents].map(({ clientId }) => clientId);
      clientIds.forEach((clientId) => this.confirmedIds.delete(clientId));
      ledger.dismiss(clientIds).catch(ignoreError);
    } else if (
      resolution === 'correct' &&
      write.kind === 'createEntry' &&
      dependents.length === 0
    ) {
      ledger.enqueue({ ...write, amount: Math.ceil(write.amount / 2) }).catch(ignoreError);
    } else {
      ledger.retry([write.clientId]).catch(ignoreError);
    }
  }

  private buildWrites(
    state: LedgerState,
    intent: (typeof INTENTS)[number],
    index: number,
    amount: number,
  ): Write[] {
    const customerId = pickItem(state.view.customers, index)?.id;
    if (!customerId || intent === 'customer') return [buildCustomerWrite()];

    switch (intent) {
      case 'limit':
        return [buildCustomerUpdate(customerId, { limitAmount: amount, limitMode: 'block' })];
      case 'debt':
      case 'payment':
        return [buildEntryWrite(customerId, { type: intent, amount })];
      case 'cheque':
      case 'deductedCheque':
        return [buildChequeWrite(customerId, { amount, alreadyDeducted: intent !== 'cheque' })];
      case 'chequeSeries':
        return [1, 2, 3].map(() => buildChequeWrite(customerId, { amount }));
      case 'clearCheque':
      case 'bounceCheque': {
        const cheque = pickItem(state.view.pendingCheques, index);
        return cheque
          ? [{ kind: intent, clientId: randomUUID(), cheque, occurredOn: '2027-03-05' }]
          : [];
      }
      case 'undo':
        return this.buildUndo(this.getExpectedLedger(state), index);
      case 'repeatedUndo':
        return this.buildOutdatedUndo(state, ['undoEntry'], index);
      case 'outdatedCancellation':
        return this.buildOutdatedUndo(state, ['clearCheque', 'bounceCheque'], index);
    }
  }

  /** Undoes any member's entry, as an up-to-date history would offer it. */
  private buildUndo(ledger: ReferenceLedger, index: number): Write[] {
    // The app undoes a matching debt through its cheque's payment.
    const entries = [...ledger.entries.values()].filter(
      ({ type, chequeId, isUndone }) => !isUndone && !(type === 'debt' && chequeId),
    );
    return this.buildUndoOfEntry(ledger, pickItem(entries, index)?.id);
  }

  /** Undoes the target of a pulled operation of `kinds`, from a list that was cached before it. */
  private buildOutdatedUndo({ snapshot }: LedgerState, kinds: string[], index: number): Write[] {
    const { log } = this.server;
    const pulled = log.slice(this.initialRevision, snapshot?.revision);
    const operations = pulled.filter(({ kind }) => kinds.includes(kind));
    const operation = pickItem(operations, index);
    if (!operation) return [];
    const cachedLedger = new ReferenceLedger(log.slice(0, log.indexOf(operation)));
    return this.buildUndoOfEntry(cachedLedger, operation.targetId);
  }

  private buildUndoOfEntry({ entries, cheques }: ReferenceLedger, entryId = ''): Write[] {
    const entry = entries.get(entryId);
    if (!entry || this.undoTargetIds.has(entryId)) return [];

    this.undoTargetIds.add(entryId);
    const cheque = (cheques.get(entry.chequeId ?? '') ?? null) as Cheque | null;
    return [{ kind: 'undoEntry', clientId: randomUUID(), entry: entry as UndoneEntry, cheque }];
  }
}
