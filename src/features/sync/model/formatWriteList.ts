import type { TFunction } from 'i18next';

import { formatMoney } from '@/shared/lib/money';
import type { OutboxWrite } from '@/shared/outbox/model';

import { describeWrite } from './describeWrite';

/** Returns what someone needs, beyond the label and the amount, to record `write` again. */
function listDetails(write: OutboxWrite): (string | null)[] {
  if (write.kind === 'createEntry') return [write.occurredOn, write.note];
  if (write.kind === 'createCheque') return [write.bank, write.dueDate];
  return write.kind === 'createCustomer' ? [write.fields.phoneE164] : [];
}

/** Formats one line of plain text per write. */
export function formatWriteList(
  writes: OutboxWrite[],
  currency: string,
  t: TFunction<['sync', 'common']>,
): string {
  const lines = writes.map((write) => {
    const { label, amount } = describeWrite(write, t);
    const parts = [
      write.customerName,
      label,
      amount && formatMoney(amount, currency),
      ...listDetails(write),
    ];
    return parts.filter(Boolean).join(' · ');
  });
  return lines.join('\n');
}
