import { useTranslation } from 'react-i18next';

import { canUndoEntry, useConfirmUndo, type Entry } from '@/features/entries';
import { useMember } from '@/shared/session';
import { Button, Text } from '@/shared/ui';

/** Undo, or for a recorder who may not use it, the reason. */
export function UndoEntryButton({ entry }: { entry: Entry }) {
  const { t } = useTranslation(['ledger', 'common']);
  const member = useMember();
  const confirmUndo = useConfirmUndo();

  if (entry.undoneAt !== null) return null;
  if (!canUndoEntry(entry, member, new Date())) {
    return (
      <Text variant="secondary" color="textSecondary" align="center">
        {t('entry.undoRestricted')}
      </Text>
    );
  }
  return (
    <Button
      variant="outlined"
      tone="error"
      icon="arrow-undo-outline"
      label={t('common:undo')}
      onPress={() => confirmUndo(entry)}
    />
  );
}
