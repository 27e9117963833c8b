import type { Draft } from '@/features/drafts';
import { getNameKey } from '@/shared/lib/customerSearch';
import { normalizeSearchText } from '@/shared/lib/search';
import { buildCheque, type Customer } from '@/shared/outbox/model';

import type { CardOutput } from './cardForm';

/** Adds the customers who have the card's name now: the server's suggestions can be older. */
export function listSuggestedCustomerIds(draft: Draft, customers: readonly Customer[]): string[] {
  const nameKey = normalizeSearchText(draft.parsed.customerName ?? '');
  const exactMatches = customers.filter((customer) => getNameKey(customer) === nameKey);
  return [...exactMatches.map((customer) => customer.id), ...draft.suggestedCustomerIds];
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
