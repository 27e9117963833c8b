import type { Draft } from '@/features/drafts';
import { getNameKey } from '@/shared/lib/customerSearch';
import { extractDigits } from '@/shared/lib/digits';
import type { MinorUnits } from '@/shared/lib/money';
import { normalizeSearchText } from '@/shared/lib/search';
import { buildCheque, type Cheque, type Customer } from '@/shared/outbox/model';

import type { CardOutput } from './cardForm';

/** Adds the customers who have the card's name now: the server's suggestions can be older. */
export function listSuggestedCustomerIds(draft: Draft, customers: readonly Customer[]): string[] {
  const nameKey = normalizeSearchText(draft.parsed.customerName ?? '');
  const exactMatches = customers.filter((customer) => getNameKey(customer) === nameKey);
  return [...exactMatches.map((customer) => customer.id), ...draft.suggestedCustomerIds];
}

/** Compares the number and the amount, since a bank's name is spelled in many ways. */
export function hasMatchingCheque(
  cheques: readonly Cheque[],
  number: string,
  amount: MinorUnits | null,
): boolean {
  const getNumberKey = (text: string) => extractDigits(text).replace(/^0+/, '');
  return cheques.some(
    (cheque) => cheque.amount === amount && getNumberKey(cheque.number) === getNumberKey(number),
  );
}

/** Returns the entry that the approval of `card` has recorded under `id`. */
export function buildRecordedEntry(card: CardOutput, id: string) {
  const { customerId, type, amount, bank, number, dueDate, occurredOn } = card;
  const chequeFields = { customerId, amount, bank, number, occurredOn, alreadyDeducted: false };
  const cheque =
    type === 'cheque' && dueDate
      ? buildCheque({ kind: 'createCheque', clientId: id, dueDate, ...chequeFields })
      : null;
  return { id, customerId, amount, cheque, type: type === 'debt' ? type : ('payment' as const) };
}
