import { findLimitViolation } from '@/features/entries';
import type { Schemas } from '@/shared/api';
import { formatApiAmount } from '@/shared/lib/money';
import type { Customer } from '@/shared/outbox/model';

import type { ReviewLine } from './reviewLine';

/** Counts earlier lines of the same customer, as the server does. */
export function listLinesOverLimit(lines: ReviewLine[], mode: Customer['limitMode']): ReviewLine[] {
  const balances = new Map<string, number>();
  return lines.filter(({ customer, amount }) => {
    if (!customer || amount === null) return false;
    const balance = balances.get(customer.id) ?? customer.balance;
    balances.set(customer.id, balance + amount);
    return amount > 0 && findLimitViolation({ ...customer, balance }, amount)?.mode === mode;
  });
}

export function buildApprovedLine(line: ReviewLine): Schemas['LineEdits'] {
  // Choosing a new customer for a line that the server flagged also resolves its flag.
  const isBalanceConfirmed =
    line.customerWithBalance || (!line.customer && line.source.reviewReason === 'has_balance');
  return {
    id: line.id,
    name: line.name,
    amount: line.amount === null ? null : formatApiAmount(line.amount),
    checked: line.isChecked,
    matchedCustomerId: line.customer?.id ?? null,
    occurredOn: line.occurredOn,
    reviewReason: isBalanceConfirmed ? 'has_balance' : null,
  };
}
