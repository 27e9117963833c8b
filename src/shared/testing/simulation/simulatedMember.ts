import { randomUUID } from 'node:crypto';

import { ignoreError } from '@/shared/async';
import { addDays } from '@/shared/lib/dates';
import type { LedgerState } from '@/shared/outbox/ledgerStore';
import {
  getRecordIds,
  isRefused,
  type Cheque,
  type Entry,
  type LostEntry,
  type Write,
} from '@/shared/outbox/model';
import { getDefinition } from '@/shared/outbox/model/writes';
import { listLostEntries } from '@/shared/outbox/replica/lostEntries';

import { buildCustomerWrite } from '../builders';
import { KIND_MODELS } from './kinds';
import type { ReferenceServer } from './referenceServer';
import { SteppedDevice } from './steppedDevice';

export const RESOLUTIONS = ['retry', 'correct', 'dismiss', 'skip'] as const;

interface HistoryRows {
  cheques: Cheque[];
  /** In write order. */
  entries: Entry[];
  lostEntries: LostEntry[];
}

export interface Observation {
  state: LedgerState;
  /** The writes that the app had confirmed by then. */
  confirmedIds: string[];
  /** What SQL returned in this state, if the member looked. */
  history?: HistoryRows;
}

function pickItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** Whether the outbox may drop one of the two, as a repeated command or a superseded edit. */
function isOverlapping(write: Write, other: Write): boolean {
  if (write.kind !== other.kind || write.clientId === other.clientId) return false;
  const { getDeduplicationKey, getEditedId } = getDefinition(write);
  const getKey = getDeduplicationKey ?? getEditedId;
  const listFields = (edit: Write) => Object.keys('changes' in edit ? edit.changes : { all: true });
  return (
    getKey !== undefined &&
    getKey(write) === getKey(other) &&
    listFields(write).some((name) => listFields(other).includes(name))
  );
}

/** A member who acts on what the screen shows, and remembers what the app said about each write. */
export class SimulatedMember {
  device: SteppedDevice;
  /** Every state that the app published. */
  observations: Observation[] = [];
  confirmedIds = new Set<string>();
  failedIds = new Set<string>();
  /** The acknowledged writes that a sign-out has erased from the phone. */
  erasedIds = new Set<string>();
  private writes: Write[] = [];
  private history: HistoryRows = { cheques: [], entries: [], lostEntries: [] };
  private readState: LedgerState | undefined;

  constructor(
    private server: ReferenceServer,
    readonly userId: string,
  ) {
    this.device = new SteppedDevice(server, {
      onLedgerState: (state) => this.addObservation(state),
      onSignOut: ({ outbox }) => {
        for (const { clientId, status } of outbox) {
          if (status === 'acknowledged') this.erasedIds.add(clientId);
        }
      },
    });
  }

  /** Whether a later edit, or an earlier identical command, has made the write unnecessary. */
  isRedundant(clientId: string): boolean {
    const index = this.writes.findIndex((write) => write.clientId === clientId);
    const write = this.writes[index];
    if (!write) return false;
    const others = 'changes' in write ? this.writes.slice(index) : this.writes.slice(0, index);
    return others.some((other) => isOverlapping(write, other));
  }

  signInIfSignedOut(): void {
    const { session } = this.device;
    const { isRestored, profile } = session.state.getState();
    if (isRestored && !profile)
      session.signIn(this.server.issueToken(this.userId)).catch(ignoreError);
  }

  /** Reads every entry and cheque, unless nothing has changed since the last time. */
  readHistory(): void {
    const { ledger } = this.device;
    if (!ledger || ledger.state.getState() === this.readState) return;
    this.readState = ledger.state.getState();
    ledger
      .read(async (reader) => {
        const cheques = await reader.selectCheques('');
        const entries = await reader.selectEntries('ORDER BY sequence');
        // Ids are random. In the order of their entries, a seed picks the same cheques every time.
        const getIndex = (cheque: Cheque) => entries.findIndex(({ id }) => id === cheque.id);
        cheques.sort((first, second) => getIndex(first) - getIndex(second));
        const hasLostEntries = Boolean(ledger.state.getState().snapshot?.lostEntryCount);
        const lostEntries = hasLostEntries ? await listLostEntries(reader) : [];
        this.history = { cheques, entries, lostEntries };
        this.addObservation(ledger.state.getState(), this.history);
      })
      .catch(ignoreError);
  }

  generateWrites(kind: Write['kind'], index: number, amount: number): Write[] {
    const customers = this.device.ledger?.state.getState().view.customers ?? [];
    const customer = pickItem(customers, index);
    return customer
      ? KIND_MODELS[kind].generateWrites({
          ...this.history,
          clientId: randomUUID(),
          amount,
          date: addDays('2027-01-01', index % 5),
          customer,
          customers,
          pickItem: (items) => pickItem(items, amount),
        })
      : [buildCustomerWrite()];
  }

  record(kind: Write['kind'], index: number, amount: number): void {
    const { ledger } = this.device;
    if (!ledger?.state.getState().view.isLoaded) return;
    const writes = this.generateWrites(kind, index, amount);
    this.writes.push(...writes);
    const addIds = (ids: Set<string>) => writes.forEach(({ clientId }) => ids.add(clientId));
    ledger.enqueue(...writes).then(
      () => addIds(this.confirmedIds),
      () => addIds(this.failedIds),
    );
  }

  resolve(resolution: (typeof RESOLUTIONS)[number], index: number): void {
    const { ledger } = this.device;
    if (resolution === 'skip') return void ledger?.skipBlockingWrite().catch(ignoreError);

    const refusedWrites = ledger?.state.getState().outbox.filter(isRefused) ?? [];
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
    } else if (resolution === 'correct' && write.kind === 'createEntry') {
      ledger.enqueue({ ...write, amount: Math.ceil(write.amount / 2) }).catch(ignoreError);
    } else {
      ledger.retry([write.clientId]).catch(ignoreError);
    }
  }

  private addObservation(state: LedgerState, history?: HistoryRows): void {
    this.observations.push({ state, confirmedIds: [...this.confirmedIds], history });
  }
}
