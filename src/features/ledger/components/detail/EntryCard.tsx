import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EntryAmount, EntryBadge } from '@/features/entries';
import { sizes, spacing } from '@/shared/theme';
import { Card, PendingSyncTag, Tag, Text } from '@/shared/ui';

import type { HistoryEntry } from '../../model/history';

export function EntryCard({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation('ledger');

  return (
    <Card style={styles.card}>
      <EntryBadge entry={entry} size={sizes.button} />
      <EntryAmount entry={entry} variant="total" align="center" />
      {entry.note !== '' && (
        <Text align="center" selectable style={styles.note}>
          {entry.note}
        </Text>
      )}
      {entry.undoneAt !== null && <Tag label={t('entry.undone')} />}
      {entry.isPendingSync && <PendingSyncTag />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  note: { alignSelf: 'stretch' },
});
