import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import type { Ledger } from '@/shared/outbox';
import type { LedgerState } from '@/shared/outbox/ledgerStore';
import type { Database } from '@/shared/services';
import type { Session } from '@/shared/session/session';
import type { KeyValueStore } from '@/shared/storage';

import { createTestServices } from '../createTestServices';
import { createTestSession } from '../createTestSession';
import { createFakeServer } from '../fakeServer';
import { createMemoryDatabase } from '../memoryDatabase';
import { createMemoryStore } from '../memoryStore';
import type { ReferenceServer } from './referenceServer';
import { NETWORK_FAULTS } from './testDevice';

export type Fault = keyof typeof NETWORK_FAULTS | 'fullStorage';

const SQLITE_PAGE_SIZE = 4096;

interface DeviceListener {
  onLedgerState(state: LedgerState): void;
  /** Receives the last state of the session's ledger. */
  onSignOut(state: LedgerState): void;
}

/**
 * A phone on which each storage write, commit, request and response is a step that waits for
 * `advance`. A test can therefore act, or kill the process, between any two of them.
 */
export class SteppedDevice {
  session: Session;
  reportedErrors: unknown[] = [];
  private database = createMemoryDatabase();
  private store = createMemoryStore();
  private services = createTestServices();
  private waitingSteps: ((fault: Fault) => void)[] = [];

  constructor(
    private server: ReferenceServer,
    private listener: DeviceListener,
  ) {
    this.session = this.launch();
  }

  get ledger(): Ledger | null {
    return this.session.state.getState().ledger;
  }

  /** Runs up to `stepCount` steps. `fault` affects those that it applies to. */
  async advance(stepCount = Infinity, fault: Fault = 'none'): Promise<void> {
    await waitForMicrotasks();
    for (let index = 0; index < stepCount && this.waitingSteps.length > 0; index += 1) {
      this.waitingSteps.shift()?.(fault);
      await waitForMicrotasks();
    }
  }

  /** Starts the app again. The waiting steps of the killed process never resume. */
  crash(editDatabaseFile?: (content: Uint8Array) => void): void {
    this.waitingSteps = [];
    this.database.reopen(editDatabaseFile);
    this.session = this.launch();
  }

  /** Crashes, and overwrites one page of the replica's file. */
  corruptReplica(pageIndex: number): void {
    this.crash((content) => {
      const start = (pageIndex * SQLITE_PAGE_SIZE) % content.length;
      content.fill(0xff, start, start + SQLITE_PAGE_SIZE);
    });
  }

  /** Frees SQLite's memory, which the garbage collector does not. */
  dispose(): Promise<void> {
    return this.database.erase();
  }

  private launch(): Session {
    const { store, database, waitingSteps } = this;
    const waitForStep = () => new Promise<Fault>((resolve) => waitingSteps.push(resolve));

    const steppedStore: KeyValueStore = {
      ...store,
      async multiSet(pairs) {
        if ((await waitForStep()) === 'fullStorage') throw new Error('disk is full');
        await store.multiSet(pairs);
        await waitForStep();
      },
      async multiRemove(keys) {
        await waitForStep();
        await store.multiRemove(keys);
      },
    };

    const steppedDatabase: Database = {
      ...database,
      async execute(script) {
        if (script !== 'COMMIT') return database.execute(script);
        if ((await waitForStep()) === 'fullStorage') throw new Error('database or disk is full');
        await database.execute(script);
        await waitForStep();
      },
    };

    const { fetch } = createFakeServer({
      '*': async (request) => {
        const fault = await waitForStep();
        try {
          const applyFault = NETWORK_FAULTS[fault === 'fullStorage' ? 'none' : fault];
          return applyFault(() => this.server.handleRequest(request));
        } finally {
          await waitForStep();
        }
      },
    });

    const session = createTestSession({ ...this.services, fetch }, steppedStore, {
      database: steppedDatabase,
      reportError: (error) => this.reportedErrors.push(error),
    });
    session.state.subscribe(({ ledger, hasExpired }, previous) => {
      if (!ledger && previous.ledger && !hasExpired) {
        this.listener.onSignOut(previous.ledger.state.getState());
      }
      if (!ledger || ledger === previous.ledger) return;
      this.listener.onLedgerState(ledger.state.getState());
      ledger.state.subscribe(this.listener.onLedgerState);
    });
    void session.restore();
    return session;
  }
}
