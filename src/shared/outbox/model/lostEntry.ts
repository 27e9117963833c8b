import { i18n } from '@/shared/i18n';

import type { Entry } from './rows';
import { describeChequeFields } from '../writes/chequeFields';
import type { WriteDescription } from '../writes/defineWrite';
import { describeEntryFields } from '../writes/entryFields';

/** An entry, or its undo, that this phone had pulled and that a restored server lacks. */
export interface LostEntry extends Pick<
  Entry,
  'id' | 'type' | 'category' | 'paymentMethod' | 'amount' | 'note' | 'occurredOn' | 'source'
> {
  /** The server has the entry without its undo, to which `memberId` and `recordedAt` then refer. */
  isUndone: 0 | 1;
  alreadyDeducted: 0 | 1;
  memberId: string;
  recordedAt: string;
  customerName: string;
  chequeNumber: string | null;
  bank: string | null;
  dueDate: string | null;
}

/** Describes `entry` in the active language. */
export function describeLostEntry(entry: LostEntry, memberName?: string): WriteDescription {
  const { chequeNumber, source, isUndone } = entry;
  const description = describeEntryFields(entry);
  const details = [
    ...description.details,
    chequeNumber && i18n.t('entries:cheque', { number: chequeNumber }),
    ...describeChequeFields({ bank: entry.bank ?? undefined, dueDate: entry.dueDate ?? undefined }),
    entry.alreadyDeducted && i18n.t('ledger:history.alreadyDeducted'),
    source !== 'manual' && i18n.t(`ledger:entry.sources.${source}`),
    memberName,
  ].filter((detail): detail is string => Boolean(detail));

  if (!isUndone) return { ...description, details };
  const label = i18n.t('sync:lost.undo', { category: description.label });
  return { ...description, label, icon: 'arrow-undo-outline', tone: 'neutral', details };
}
