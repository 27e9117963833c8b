import { EntryRow, formatEntryTitle, type EntryWithCheque } from '@/features/entries';
import { useCustomer } from '@/shared/outbox';
import { Text } from '@/shared/ui';

interface DaybookEntryRowProps {
  entry: EntryWithCheque;
  authorText: string;
  caption?: string;
}

export function DaybookEntryRow({ entry, authorText, caption }: DaybookEntryRowProps) {
  const customer = useCustomer(entry.customerId);

  return (
    <EntryRow
      entry={entry}
      title={customer?.name ?? ''}
      caption={caption}
      subtitle={
        <>
          <Text variant="secondary" numberOfLines={2}>
            {formatEntryTitle(entry)}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {authorText}
          </Text>
        </>
      }
    />
  );
}
