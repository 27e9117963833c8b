import { randomUUID } from 'node:crypto';

import type { ResponseBody } from '@/shared/api';
import { DEFAULT_CATEGORIES } from '@/shared/lib/entryCategories';
import type { ChequeRow, CustomerRow, EntryRow, WriteOfKind } from '@/shared/outbox';
import type { Business, Member, Profile } from '@/shared/session';

const CREATED_AT = '2027-01-01T08:00:00Z';

let entryCount = 0;

export function buildCustomerRow(overrides: Partial<CustomerRow> = {}): CustomerRow {
  return {
    id: randomUUID(),
    businessId: 'business-1',
    name: 'Samir Mansour',
    phoneE164: null,
    language: 'en',
    tone: 'neutral',
    limitAmount: null,
    limitMode: 'warn',
    autoRemind: false,
    archived: false,
    createdAt: CREATED_AT,
    lastRemindedAt: null,
    balance: '0.00',
    lastPaymentOn: null,
    firstDebtOn: null,
    bouncedChequeCount: 0,
    lastPaymentBouncedOn: null,
    mergedIntoId: null,
    privateNote: null,
    promisedPaymentDate: null,
    termDays: null,
    termStart: 'entry_date',
    revision: 1,
    ...overrides,
  };
}

export function buildChequeRow(overrides: Partial<ChequeRow> = {}): ChequeRow {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    customerId: randomUUID(),
    amount: '500.00',
    bank: 'Arab Bank',
    number: '000417',
    dueDate: '2027-03-05',
    alreadyDeducted: false,
    status: 'pending',
    isCancelled: false,
    paymentEntryId: id,
    bounceEntryId: null,
    bounceReason: null,
    drawerName: null,
    location: 'in_hand',
    endorseeName: null,
    replacesChequeId: null,
    replacementCount: 0,
    correctsChequeId: null,
    seriesId: null,
    events: [],
    createdBy: 'member-1',
    createdAt: CREATED_AT,
    occurredOn: '2027-01-01',
    settledOn: null,
    notifiedAt: null,
    revision: 1,
    ...overrides,
  };
}

/** A debt of 100.00, recorded just now by another member, unless overridden. */
export function buildEntryRow(overrides: Partial<EntryRow> = {}): EntryRow {
  const { type = 'debt', createdBy = 'member-2', createdAt = new Date().toISOString() } = overrides;
  return {
    id: randomUUID(),
    revision: 1,
    sequence: ++entryCount,
    customerId: 'customer-1',
    type,
    category: type === 'cheque_bounce' ? null : DEFAULT_CATEGORIES[type],
    paymentMethod: null,
    amount: '100.00',
    note: '',
    occurredOn: '2027-01-07',
    chequeId: null,
    alreadyDeducted: false,
    correctsEntryId: null,
    source: 'manual',
    createdBy,
    createdAt,
    recordedAt: createdAt,
    firstCreatedBy: createdBy,
    firstCreatedAt: createdAt,
    undoneBy: null,
    undoneAt: null,
    undoRecordedAt: overrides.undoneAt ?? null,
    ...overrides,
  };
}

type LedgerBody = ResponseBody<'/ledger'>;

export interface LedgerRows extends Partial<
  Pick<LedgerBody, 'revision' | 'customers' | 'cheques' | 'members'>
> {
  entries?: EntryRow[];
  /** The entries have to be downloaded in pages, which fails unless the test has their routes. */
  isHistoryPending?: boolean;
}

/** Returns a body of `GET /ledger`. */
export function buildLedgerBody(rows: LedgerRows = {}): LedgerBody {
  const { revision = 1, customers = [], cheques = [], entries = [] } = rows;
  return {
    revision,
    checkpoint: `checkpoint-${revision}`,
    isRestored: false,
    customers,
    cheques,
    entries: rows.isHistoryPending ? null : entries,
    members: rows.members ?? [
      { id: 'member-1', displayName: 'Rami' },
      { id: 'member-2', displayName: 'Rana' },
    ],
  };
}

export function buildProfile({
  role = 'owner',
  business,
}: { role?: Member['role']; business?: Partial<Business> } = {}): Profile {
  return {
    userId: 'user-1',
    userName: null,
    contact: 'rami@dueleaf.example',
    contactChanges: [],
    member: { id: 'member-1', role, displayName: 'Rami' },
    business: {
      id: 'business-1',
      name: 'Haddad Supplies',
      currency: 'ILS',
      timezone: 'Asia/Jerusalem',
      language: 'en',
      backupFrequency: 'off',
      backupEmail: null,
      paymentInstructions: null,
      phoneE164: null,
      subscriptionStatus: 'active',
      setupEndsAt: '2027-01-15T08:00:00Z',
      paidUntil: null,
      createdAt: CREATED_AT,
      ...business,
    },
    invitations: [],
  };
}

export function buildCustomerWrite(name = 'Nour Auto'): WriteOfKind<'createCustomer'> {
  return {
    kind: 'createCustomer',
    clientId: randomUUID(),
    fields: {
      name,
      phoneE164: null,
      language: 'en',
      tone: 'neutral',
      limitAmount: null,
      limitMode: 'warn',
      autoRemind: false,
    },
  };
}

/** A debt of 100.00 unless overridden. */
export function buildEntryWrite(
  customerId: string,
  overrides: Partial<WriteOfKind<'createEntry'>> = {},
): WriteOfKind<'createEntry'> {
  return {
    kind: 'createEntry',
    clientId: randomUUID(),
    customerId,
    type: 'debt',
    amount: 100_00,
    occurredOn: '2027-01-08',
    note: '',
    ...overrides,
  };
}

/** A cheque of 500.00 unless overridden. */
export function buildChequeWrite(
  customerId: string,
  overrides: Partial<WriteOfKind<'createCheque'>> = {},
): WriteOfKind<'createCheque'> {
  return {
    kind: 'createCheque',
    clientId: randomUUID(),
    customerId,
    amount: 500_00,
    bank: 'Arab Bank',
    number: '000417',
    dueDate: '2027-03-05',
    occurredOn: '2027-01-08',
    alreadyDeducted: false,
    ...overrides,
  };
}

export function buildUndoWrite({
  clientId: id,
  customerId,
  type,
  amount,
}: WriteOfKind<'createEntry'>): WriteOfKind<'undoEntry'> {
  return {
    kind: 'undoEntry',
    clientId: randomUUID(),
    entry: { id, customerId, type, amount },
    cheque: null,
  };
}

export function buildCustomerUpdate(
  customerId: string,
  changes: WriteOfKind<'updateCustomer'>['changes'],
): WriteOfKind<'updateCustomer'> {
  return { kind: 'updateCustomer', clientId: randomUUID(), customerId, changes };
}
