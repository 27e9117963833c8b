import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EntryAmount, EntryBadge } from '@/features/entries';
import { useIsUnsynced, type Entry } from '@/shared/outbox';
import { sizes, spacing } from '@/shared/theme';
import { Card, PendingSyncTag, Tag, Text } from '@/shared/ui';

export function EntryCard({ entry }: { entry: Entry }) {
  const { t } = useTranslation(['ledger', 'entries']);
  const isUnsynced = useIsUnsynced(entry.id);

  return (
    <Card style={styles.card}>
      <EntryBadge entry={entry} size={sizes.button} />
      <EntryAmount entry={entry} variant="total" align="center" />
      {entry.note !== '' && (
        <Text align="center" selectable style={styles.note}>
          {entry.note}
        </Text>
      )}
      {entry.correctsEntryId !== null && <Tag label={t('entries:corrected')} />}
      {entry.undoneAt !== null && <Tag label={t('entry.undone')} />}
      {isUnsynced && <PendingSyncTag />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  note: { alignSelf: 'stretch' },
});
