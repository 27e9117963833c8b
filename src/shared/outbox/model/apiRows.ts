import type { ResponseBody } from '@/shared/api';
import { parseApiAmount } from '@/shared/lib/money';

import type { Cheque, Customer } from './types';

export type CustomerRow = ResponseBody<'/ledger'>['customers'][number];
export type ChequeRow = ResponseBody<'/ledger'>['cheques'][number];

// Both functions name each field, so that one which the API adds does not enlarge the snapshot.

export function parseCustomer(row: CustomerRow): Customer {
  return {
    id: row.id,
    name: row.name,
    phoneE164: row.phoneE164,
    language: row.language,
    tone: row.tone,
    limitAmount: row.limitAmount === null ? null : parseApiAmount(row.limitAmount),
    limitMode: row.limitMode,
    autoRemind: row.autoRemind,
    archived: row.archived,
    createdAt: row.createdAt,
    lastRemindedAt: row.lastRemindedAt,
    balance: parseApiAmount(row.balance),
    lastPaymentOn: row.lastPaymentOn,
    firstDebtOn: row.firstDebtOn,
    bouncedChequeCount: row.bouncedChequeCount,
  };
}

export function parseCheque(row: Pick<ChequeRow, keyof Cheque>): Cheque {
  return {
    id: row.id,
    customerId: row.customerId,
    amount: parseApiAmount(row.amount),
    bank: row.bank,
    number: row.number,
    dueDate: row.dueDate,
    alreadyDeducted: row.alreadyDeducted,
    status: row.status,
    isCancelled: row.isCancelled,
    bounceEntryId: row.bounceEntryId,
  };
}
