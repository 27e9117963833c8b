import { EntryRow, formatEntryTitle, type EntryWithCheque } from '@/features/entries';
import { useLanguage } from '@/shared/i18n';
import { formatShortDate, type CalendarDate } from '@/shared/lib/dates';
import { useCustomer } from '@/shared/outbox';

import { HighlightedText } from './HighlightedText';

interface EntryResultProps {
  entry: EntryWithCheque;
  query: string;
  today: CalendarDate;
}

export function EntryResult({ entry, query, today }: EntryResultProps) {
  const language = useLanguage();
  const customer = useCustomer(entry.customerId);

  return (
    <EntryRow
      entry={entry}
      title={customer?.name ?? ''}
      subtitle={<HighlightedText text={formatEntryTitle(entry)} query={query} />}
      caption={formatShortDate(entry.occurredOn, language, today)}
    />
  );
}
