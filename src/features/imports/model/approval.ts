import { findLimitViolation } from '@/features/entries';
import type { Schemas } from '@/shared/api';
import { formatApiAmount } from '@/shared/lib/money';
import type { Customer } from '@/shared/outbox/model';

import type { ReviewLine } from './reviewLine';

/** Counts earlier lines of the same customer, as the server does. */
export function listLinesOverLimit(lines: ReviewLine[], mode: Customer['limitMode']): ReviewLine[] {
  const balances = new Map<string, number>();
  return lines.filter(({ customer, amount, cheque }) => {
    if (!customer || cheque || amount === null) return false;
    const balance = balances.get(customer.id) ?? customer.balance;
    balances.set(customer.id, balance + amount);
    return amount > 0 && findLimitViolation({ ...customer, balance }, amount)?.mode === mode;
  });
}

/** Returns the flag that the owner has seen and overruled by checking `line`. */
function getConfirmedReason({ source, customer, customerWithBalance }: ReviewLine) {
  if (source.importedOn) return 'already_imported';
  // Choosing a new customer for a line that the server flagged also resolves its flag.
  const isNewCustomer = !customer && source.reviewReason === 'has_balance';
  return customerWithBalance || isNewCustomer ? 'has_balance' : null;
}

export function buildApprovedLine(line: ReviewLine): Schemas['LineEdits'] {
  return {
    id: line.id,
    kind: line.source.kind,
    name: line.name,
    amount: line.amount === null ? null : formatApiAmount(line.amount),
    checked: line.isChecked,
    matchedCustomerId: line.customer?.id ?? null,
    occurredOn: line.occurredOn,
    note: line.note,
    ...line.cheque,
    reviewReason: getConfirmedReason(line),
  };
}
