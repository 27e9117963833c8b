import { useTranslation } from 'react-i18next';

import { canUndoEntry, useConfirmUndo, type EntryWithCheque } from '@/features/entries';
import { SendReceiptButton } from '@/features/reminders';
import { useMember } from '@/shared/session';
import { Button, ButtonRow, Text } from '@/shared/ui';

import { useLedgerNavigation } from '../../hooks/useLedgerNavigation';

/** The receipt, Correct and Undo. A recorder who may not use the last two gets the reason. */
export function EntryActions({ entry }: { entry: EntryWithCheque }) {
  const { t } = useTranslation(['ledger', 'common']);
  const member = useMember();
  const confirmUndo = useConfirmUndo();
  const { openCorrection } = useLedgerNavigation();

  if (entry.undoneAt !== null) return null;
  return (
    <>
      {entry.category !== 'write_off' && (
        <SendReceiptButton customerId={entry.customerId} entryId={entry.id} />
      )}
      {canUndoEntry(entry, member, new Date()) ? (
        <ButtonRow>
          {entry.chequeId === null && (
            <Button
              variant="outlined"
              icon="create-outline"
              label={t('entry.correct')}
              onPress={() => openCorrection(entry)}
            />
          )}
          <Button
            variant="outlined"
            tone="error"
            icon="arrow-undo-outline"
            label={t('common:undo')}
            onPress={() => confirmUndo(entry)}
          />
        </ButtonRow>
      ) : (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('entry.undoRestricted')}
        </Text>
      )}
    </>
  );
}
