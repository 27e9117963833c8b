import { useLedger, useLedgerPages, useLedgerQuery, type Cheque } from '@/shared/outbox';

import {
  readBankSamples,
  readChequeDetail,
  readChequesByNumber,
  readDuplicateIds,
  readSettledPage,
  type SettledCursor,
  type SettledStatus,
} from './chequeReads';
import type { BankSample } from '../model/matching';

const NO_IDS: ReadonlySet<string> = new Set();

export function useSettledCheques(status: SettledStatus, search: string) {
  const { customers } = useLedger();
  return useLedgerPages(
    ['settledCheques', status, search],
    (ledger, cursor: SettledCursor | null) =>
      readSettledPage(ledger, { status, search, customers }, cursor),
  );
}

export function useChequesByNumber(number: string): readonly Cheque[] {
  return (
    useLedgerQuery(['chequesByNumber', number], (ledger) => readChequesByNumber(ledger, number))
      .data ?? []
  );
}

export function useDuplicateIds(cheques: readonly Cheque[]): ReadonlySet<string> {
  const numbers = cheques.map(({ number }) => number);
  const { data } = useLedgerQuery(
    ['duplicateCheques', numbers],
    (ledger) => readDuplicateIds(ledger, numbers),
    { keepsPreviousData: true },
  );
  return data ?? NO_IDS;
}

export function useBankSamples(customerId: string): readonly BankSample[] {
  const { data } = useLedgerQuery(
    ['bankSamples', customerId],
    (ledger) => readBankSamples(ledger, customerId),
    { keepsPreviousData: true },
  );
  return data ?? [];
}

/** Its data is null if the cheque is not on this phone. */
export function useChequeDetail(chequeId: string) {
  return useLedgerQuery(['cheque', chequeId], (ledger) => readChequeDetail(ledger, chequeId));
}

/** Its data is null until the entry is downloaded. */
export function usePaymentEntry(chequeId: string) {
  return useLedgerQuery(['chequePayment', chequeId], (ledger) => ledger.findEntry(chequeId));
}
