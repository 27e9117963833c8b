import { useTranslation } from 'react-i18next';

import { canUndoEntry, useConfirmUndo, type Entry } from '@/features/entries';
import type { Cheque } from '@/shared/outbox';
import { useMember } from '@/shared/session';
import { Button, Text } from '@/shared/ui';

interface UndoButtonsProps {
  cheque: Cheque;
  knownEntries: Entry[];
}

export function UndoButtons({ cheque, knownEntries }: UndoButtonsProps) {
  const { t } = useTranslation(['cheques', 'ledger']);
  const member = useMember();
  const confirmUndo = useConfirmUndo();
  const { bounceEntryId } = cheque;

  /** The owner's right does not depend on the entry's author, who can be unknown offline. */
  function canUndo(entryId: string): boolean {
    return (
      member.role === 'owner' ||
      knownEntries.some((entry) => entry.id === entryId && canUndoEntry(entry, member, new Date()))
    );
  }

  return (
    <>
      {bounceEntryId && canUndo(bounceEntryId) && (
        <Button
          variant="outlined"
          icon="arrow-undo-outline"
          label={t('detail.undoBounce')}
          onPress={() =>
            confirmUndo({ ...cheque, id: bounceEntryId, type: 'cheque_bounce', cheque })
          }
        />
      )}
      {canUndo(cheque.id) && (
        <Button
          variant="outlined"
          tone="error"
          icon="arrow-undo-outline"
          label={t('detail.undoCheque')}
          onPress={() => confirmUndo({ ...cheque, type: 'payment', cheque })}
        />
      )}
      {!canUndo(cheque.id) && knownEntries.some((entry) => entry.id === cheque.id) && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('ledger:entry.undoRestricted')}
        </Text>
      )}
    </>
  );
}
