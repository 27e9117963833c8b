import { addMonths } from '@/shared/lib/dates';
import type { ChequeFields } from '@/shared/outbox/model';

export const MIN_SERIES_LENGTH = 2;
export const MAX_SERIES_LENGTH = 36;

const LAST_DIGITS = /\d+(?=\D*$)/;

/** Adds `offset` to the last run of digits, and keeps its leading zeros and any other text. */
function incrementNumber(number: string, offset: number): string {
  return number.replace(LAST_DIGITS, (digits) =>
    String(BigInt(digits) + BigInt(offset)).padStart(digits.length, '0'),
  );
}

/** Each date counts from the first, so a series from the 31st returns to it after February. */
export function buildSeries(firstCheque: ChequeFields, chequeCount: number): ChequeFields[] {
  return Array.from({ length: chequeCount }, (_, index) => ({
    ...firstCheque,
    number: incrementNumber(firstCheque.number, index),
    dueDate: addMonths(firstCheque.dueDate, index),
  }));
}
