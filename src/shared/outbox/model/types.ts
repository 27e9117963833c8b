import type { Language } from '@/shared/i18n';
import type { CalendarDate } from '@/shared/lib/dates';
import type { MinorUnits } from '@/shared/lib/money';

export interface CustomerFields {
  name: string;
  phoneE164: string | null;
  language: Language;
  tone: 'friendly' | 'neutral' | 'formal';
  limitAmount: MinorUnits | null;
  limitMode: 'warn' | 'block';
  autoRemind: boolean;
}

export interface Customer extends CustomerFields {
  id: string;
  archived: boolean;
  createdAt: string;
  lastRemindedAt: string | null;
  balance: MinorUnits;
  lastPaymentOn: CalendarDate | null;
  firstDebtOn: CalendarDate | null;
  bouncedChequeCount: number;
}

export interface ChequeFields {
  customerId: string;
  amount: MinorUnits;
  bank: string;
  number: string;
  dueDate: CalendarDate;
  /** The balance left this cheque out already, so a matching debt offsets its payment entry. */
  alreadyDeducted: boolean;
}

export interface Cheque extends ChequeFields {
  /** Also the id of the cheque's payment entry. */
  id: string;
  status: 'pending' | 'cleared' | 'bounced';
  isCancelled: boolean;
  bounceEntryId: string | null;
}

export interface UndoneEntry {
  id: string;
  customerId: string;
  type: 'debt' | 'payment' | 'cheque_bounce';
  amount: MinorUnits;
}

/** The record that a write creates takes the write's `clientId` as its id. */
export type Write = { clientId: string } & (
  | { kind: 'createCustomer'; fields: CustomerFields }
  | {
      kind: 'updateCustomer';
      customerId: string;
      changes: Partial<CustomerFields & { archived: boolean }>;
    }
  | {
      kind: 'createEntry';
      customerId: string;
      type: 'debt' | 'payment';
      amount: MinorUnits;
      occurredOn: CalendarDate;
      note: string;
    }
  // The snapshot holds no entry and few settled cheques, so an undo carries what it reverses.
  | { kind: 'undoEntry'; entry: UndoneEntry; cheque: Cheque | null }
  | ({ kind: 'createCheque'; occurredOn: CalendarDate } & ChequeFields)
  | { kind: 'clearCheque'; cheque: Cheque; occurredOn: CalendarDate }
  | { kind: 'bounceCheque'; cheque: Cheque; occurredOn: CalendarDate }
);

export type WriteOfKind<Kind extends Write['kind']> = Extract<Write, { kind: Kind }>;

/** The HTTP status and error code with which the API refused a write. */
export interface Refusal {
  status: number;
  code: string;
}

type Delivery =
  | { status: 'queued' }
  | { status: 'acknowledged'; revision: number }
  | { status: 'rejected'; refusal: Refusal };

interface WriteMetadata {
  /** Writes are sent in ascending order of this. */
  sequence: number;
  createdAt: string;
  /** Names the write in a list after the snapshot is erased. */
  customerName: string;
  /**
   * It once left the queue, and a snapshot pulled since then may already contain its effect. When
   * it is retried, the view leaves it out until it is acknowledged.
   */
  mayBeApplied: boolean;
}

export type OutboxWrite = Write & WriteMetadata & Delivery;
export type RefusedWrite = Extract<OutboxWrite, { status: 'rejected' }>;

/** Every customer and pending cheque of the business, as of `revision`. */
export interface Snapshot {
  revision: number;
  customers: ReadonlyMap<string, Customer>;
  /** Includes the latest settled or cancelled ones. A cached list may show an earlier status. */
  cheques: ReadonlyMap<string, Cheque>;
  /** The latest undone entries, oldest first. A cached list may still offer to undo one. */
  undoneEntryIds: readonly string[];
}

/** What screens show: the snapshot with the pending writes applied. Lists are unsorted. */
export interface LedgerView {
  /** False until the first snapshot arrives: the balances are unknown, not zero. */
  isLoaded: boolean;
  customers: readonly Customer[];
  customersById: ReadonlyMap<string, Customer>;
  pendingCheques: readonly Cheque[];
  /** Every pending cheque, and the latest settled or cancelled ones. */
  chequesById: ReadonlyMap<string, Cheque>;
  /** The ids of the customers and cheques that a queued write changes. */
  unsyncedIds: ReadonlySet<string>;
}
