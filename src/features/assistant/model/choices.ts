import { findSimilarCustomers } from '@/features/customers';
import type { Draft } from '@/features/drafts';
import type { Customer } from '@/shared/outbox/model';

export type Choice = Draft['choices'][number];

const MAX_CUSTOMER_COUNT = 5;

export function listChoices(draft: Draft, field: Choice['field']): Choice[] {
  return draft.choices.filter((choice) => choice.field === field);
}

/** Adds the customers whose names resemble the card's now: the server's choices can be older. */
export function listSuggestedCustomerIds(draft: Draft, customers: readonly Customer[]): string[] {
  const matches = findSimilarCustomers(customers, { name: draft.parsed.customerName ?? '' });
  const namesakes = matches.filter(
    ({ customer, similarity }) => similarity === 'sameName' && !customer.archived,
  );
  const ids = new Set([
    ...namesakes.map(({ customer }) => customer.id),
    ...listChoices(draft, 'customer_id').map((choice) => choice.value),
    ...matches.map(({ customer }) => customer.id),
  ]);
  return [...ids].slice(0, MAX_CUSTOMER_COUNT);
}
