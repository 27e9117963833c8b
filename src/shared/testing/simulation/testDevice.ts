import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import { createQueryClient } from '@/shared/api';
import type { Ledger, OutboxWrite, Write } from '@/shared/outbox';
import type { LedgerState } from '@/shared/outbox/ledgerStore';
import type { Session } from '@/shared/session/session';

import { ReferenceServer } from './referenceServer';
import { buildCustomerWrite } from '../builders';
import { createTestServices } from '../createTestServices';
import { createTestSession } from '../createTestSession';
import { createFakeServer, respondWithError } from '../fakeServer';
import { createMemoryStore } from '../memoryStore';

/** Decides what a device receives. `forward` hands the request to the server. */
type NetworkFault = (forward: () => unknown) => unknown;

function throwNetworkError(): never {
  throw new TypeError('Network request failed');
}

export const NETWORK_FAULTS = {
  none: (forward) => forward(),
  lostRequest: throwNetworkError,
  lostResponse(forward) {
    forward();
    throwNetworkError();
  },
  serverError: respondWithError(500, 'internal_error'),
  serverErrorAfterCommit(forward) {
    forward();
    return respondWithError(500, 'internal_error')();
  },
  gatewayTimeout(forward) {
    forward();
    return new Response('Gateway Timeout', { status: 504 });
  },
  requestTimeout: respondWithError(408, 'request_timeout'),
  rateLimit: respondWithError(429, 'rate_limited'),
  captivePortalPage: () => new Response('<html>Accept the terms</html>'),
  captivePortalJson: () => new Response('{"login": "required"}'),
  proxyRefusal: () => new Response('<html>Unauthorized</html>', { status: 401 }),
} satisfies Record<string, NetworkFault>;

/** A phone that runs the real session, outbox and sync loop against a `ReferenceServer`. */
export class TestDevice {
  store = createMemoryStore();
  fault: NetworkFault = NETWORK_FAULTS.none;
  network = createFakeServer({
    '*': (request) => this.fault(() => this.server.handleRequest(request)),
  });
  services = createTestServices({ fetch: this.network.fetch });
  timeouts = new Set<{ callback: () => void; delayMs: number }>();
  isForeground = true;
  now = new Date();
  queryClient = createQueryClient();
  session: Session = this.createSession();

  constructor(readonly server: ReferenceServer) {}

  get ledger(): Ledger {
    const { ledger } = this.session.state.getState();
    if (!ledger) throw new Error('The device has no open ledger');
    return ledger;
  }

  get state(): LedgerState {
    return this.ledger.state.getState();
  }

  getBalance(customerId: string): number | undefined {
    return this.state.view.customersById.get(customerId)?.balance;
  }

  listWriteIds(status: OutboxWrite['status']): string[] {
    return this.state.outbox
      .filter((write) => write.status === status)
      .map((write) => write.clientId);
  }

  /** Runs the loop, and waits for any change of session that its answers cause. */
  async sync(): Promise<void> {
    await this.session.state.getState().ledger?.syncNow();
    await waitForMicrotasks();
  }

  async signIn(userId = 'owner'): Promise<void> {
    await this.session.signIn(this.server.issueToken(userId));
    await waitForMicrotasks();
  }

  /** Enqueues `writes` and waits for the run of the loop that this starts. */
  async record(...writes: Write[]): Promise<void> {
    await this.ledger.enqueue(...writes);
    await waitForMicrotasks();
  }

  async fireTimeouts(): Promise<void> {
    const dueTimeouts = [...this.timeouts];
    this.timeouts.clear();
    dueTimeouts.forEach(({ callback }) => callback());
    await waitForMicrotasks();
  }

  async restart(): Promise<void> {
    await this.session.close();
    this.queryClient = createQueryClient();
    this.session = this.createSession();
    await this.session.restore();
    await waitForMicrotasks();
  }

  private createSession(): Session {
    return createTestSession(this.services, this.store, {
      queryClient: this.queryClient,
      now: () => this.now,
      isForeground: () => this.isForeground,
      scheduleTimeout: (callback, delayMs) => {
        const timeout = { callback, delayMs };
        this.timeouts.add(timeout);
        return () => this.timeouts.delete(timeout);
      },
    });
  }
}

/** Returns a signed-in device whose ledger has one synced customer with no entries. */
export async function startDevice() {
  const server = new ReferenceServer();
  const device = new TestDevice(server);
  const customer = buildCustomerWrite('Samir Mansour');
  await device.signIn();
  await device.record(customer);
  return { server, device, customerId: customer.clientId };
}
