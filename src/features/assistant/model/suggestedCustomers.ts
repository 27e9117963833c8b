import type { Draft } from '@/features/drafts';
import { getNameKey } from '@/shared/lib/customerSearch';
import { normalizeSearchText } from '@/shared/lib/search';
import type { Customer } from '@/shared/outbox/model';

/** Adds the customers who have the card's name now: the server's suggestions can be older. */
export function listSuggestedCustomerIds(draft: Draft, customers: readonly Customer[]): string[] {
  const nameKey = normalizeSearchText(draft.parsed.customerName ?? '');
  const exactMatches = customers.filter((customer) => getNameKey(customer) === nameKey);
  return [...exactMatches.map((customer) => customer.id), ...draft.suggestedCustomerIds];
}
