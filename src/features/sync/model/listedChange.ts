import { formatMoney } from '@/shared/lib/money';
import { describeWrite, type OutboxWrite, type WriteDescription } from '@/shared/outbox/model';

/** A write or a lost entry, as a list shows it. */
export interface ListedChange extends WriteDescription {
  id: string;
  customerName: string;
  createdAt: string;
}

export function convertWrite(write: OutboxWrite, currency: string): ListedChange {
  const { clientId, customerName, createdAt } = write;
  return { ...describeWrite(write, currency), id: clientId, customerName, createdAt };
}

/** Formats one line of plain text per change. */
export function formatChangeList(changes: ListedChange[], currency: string): string {
  const lines = changes.map(({ customerName, label, amount, details }) => {
    const parts = [customerName, label, amount && formatMoney(amount, currency), ...details];
    return parts.filter(Boolean).join(' · ');
  });
  return lines.join('\n');
}
