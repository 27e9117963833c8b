import { formatMoney } from '@/shared/lib/money';
import { describeWrite, type OutboxWrite } from '@/shared/outbox/model';

/** Formats one line of plain text per write. */
export function formatWriteList(writes: OutboxWrite[], currency: string): string {
  const lines = writes.map((write) => {
    const { label, amount, details } = describeWrite(write, currency);
    const parts = [write.customerName, label, amount && formatMoney(amount, currency), ...details];
    return parts.filter(Boolean).join(' · ');
  });
  return lines.join('\n');
}
