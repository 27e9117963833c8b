import type { Schemas } from '@/shared/api';
import { parseApiAmount, type MinorUnits } from '@/shared/lib/money';
import { normalizeSearchText } from '@/shared/lib/search';

export type CustomerRow = Schemas['CustomerRead'];
export type ChequeRow = Schemas['ChequeRead'];
export type EntryRow = Schemas['EntryRead'];

export type FieldType = 'text' | 'integer' | 'money' | 'boolean' | 'json';
type FieldTypes<Row> = { [Name in keyof Row]?: FieldType };

// These tables list the API's fields that the phone keeps. The row types, the parsers and the
// replica's columns all follow from them.

export const CUSTOMER_FIELDS = {
  id: 'text',
  name: 'text',
  phoneE164: 'text',
  language: 'text',
  tone: 'text',
  limitAmount: 'money',
  limitMode: 'text',
  autoRemind: 'boolean',
  privateNote: 'text',
  promisedPaymentDate: 'text',
  termDays: 'integer',
  termStart: 'text',
  archived: 'boolean',
  mergedIntoId: 'text',
  createdAt: 'text',
  lastRemindedAt: 'text',
  balance: 'money',
  lastPaymentOn: 'text',
  lastPaymentBouncedOn: 'text',
  firstDebtOn: 'text',
  bouncedChequeCount: 'integer',
} as const satisfies FieldTypes<CustomerRow>;

export const CHEQUE_FIELDS = {
  /** Also the id of the cheque's payment entry. */
  id: 'text',
  revision: 'integer',
  customerId: 'text',
  amount: 'money',
  bank: 'text',
  number: 'text',
  drawerName: 'text',
  dueDate: 'text',
  occurredOn: 'text',
  /** The balance left this cheque out already, so a matching debt offsets its payment entry. */
  alreadyDeducted: 'boolean',
  status: 'text',
  settledOn: 'text',
  isCancelled: 'boolean',
  bounceEntryId: 'text',
  bounceReason: 'text',
  location: 'text',
  endorseeName: 'text',
  replacesChequeId: 'text',
  /** The cheques that replace this one and are not cancelled. */
  replacementCount: 'integer',
  correctsChequeId: 'text',
  seriesId: 'text',
  events: 'json',
  createdBy: 'text',
  createdAt: 'text',
} as const satisfies FieldTypes<ChequeRow>;

export const ENTRY_FIELDS = {
  id: 'text',
  revision: 'integer',
  sequence: 'integer',
  customerId: 'text',
  type: 'text',
  category: 'text',
  paymentMethod: 'text',
  amount: 'money',
  note: 'text',
  occurredOn: 'text',
  chequeId: 'text',
  alreadyDeducted: 'boolean',
  correctsEntryId: 'text',
  source: 'text',
  createdBy: 'text',
  createdAt: 'text',
  recordedAt: 'text',
  firstCreatedBy: 'text',
  firstCreatedAt: 'text',
  undoneBy: 'text',
  undoneAt: 'text',
  undoRecordedAt: 'text',
} as const satisfies FieldTypes<EntryRow>;

type ParsedRow<Row, Fields> = {
  [Name in keyof Fields & keyof Row]: Fields[Name] extends 'money'
    ? MinorUnits | Extract<Row[Name], null>
    : Row[Name];
};

export type Customer = ParsedRow<CustomerRow, typeof CUSTOMER_FIELDS>;
export type Cheque = ParsedRow<ChequeRow, typeof CHEQUE_FIELDS>;
export type Entry = ParsedRow<EntryRow, typeof ENTRY_FIELDS>;

export type ChequeEvent = Schemas['ChequeEvent'];
export type ChequeLocation = Cheque['location'];

export const CHEQUE_LOCATIONS = ['in_hand', 'deposited', 'endorsed'] as const;

/** The values of a new customer that its write does not set. */
export const CUSTOMER_DEFAULTS = {
  privateNote: null,
  promisedPaymentDate: null,
  termDays: null,
  termStart: 'entry_date',
  archived: false,
  mergedIntoId: null,
  lastRemindedAt: null,
  balance: 0,
  lastPaymentOn: null,
  lastPaymentBouncedOn: null,
  firstDebtOn: null,
  bouncedChequeCount: 0,
} satisfies Partial<Customer>;

/** The values of a new cheque that its write does not set. */
export const CHEQUE_DEFAULTS = {
  revision: 0,
  status: 'pending',
  settledOn: null,
  isCancelled: false,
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
} satisfies Partial<Cheque>;

function createRowParser<Row, Parsed>(fields: Record<keyof Parsed & keyof Row, FieldType>) {
  const names = Object.keys(fields) as (keyof Parsed & keyof Row)[];
  return (row: Row): Parsed => {
    const parsed: Partial<Record<keyof Parsed, unknown>> = {};
    for (const name of names) {
      const value = row[name] ?? null;
      const isAmount = fields[name] === 'money' && typeof value === 'string';
      parsed[name] = isAmount ? parseApiAmount(value) : value;
    }
    return parsed as Parsed;
  };
}

export const parseCustomer = createRowParser<CustomerRow, Customer>(CUSTOMER_FIELDS);
export const parseCheque = createRowParser<ChequeRow, Cheque>(CHEQUE_FIELDS);
export const parseEntry = createRowParser<EntryRow, Entry>(ENTRY_FIELDS);

export function isPendingCheque(cheque: Pick<Cheque, 'status' | 'isCancelled'>): boolean {
  return cheque.status === 'pending' && !cheque.isCancelled;
}

/** Reduces the ways of writing a cheque's number to one key. */
export function getChequeNumberKey(number: string): string {
  return normalizeSearchText(number).replace(/^0+/, '');
}

export function getChequeSearchKey({ bank, number, drawerName, endorseeName }: Cheque): string {
  return [bank, number, drawerName, endorseeName]
    .map((text) => text && normalizeSearchText(text))
    .join(' ');
}
