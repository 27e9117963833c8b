import { useTranslation } from 'react-i18next';

import { canUndoEntry, useConfirmUndo } from '@/features/entries';
import { canTakeStep } from '@/shared/outbox';
import { useMember } from '@/shared/session';
import { Button, Text } from '@/shared/ui';

import { UndoClearButton } from './UndoClearButton';
import { UndoSeriesButton } from './UndoSeriesButton';
import type { ChequeDetail } from '../../api/chequeReads';
import { useChequeNavigation } from '../../hooks/useChequeNavigation';

export function UndoButtons({ cheque, entries }: ChequeDetail) {
  const { t } = useTranslation(['cheques', 'ledger']);
  const member = useMember();
  const confirmUndo = useConfirmUndo();
  const { openCorrection } = useChequeNavigation();
  const undoableEntries = entries.filter((entry) => canUndoEntry(entry, member, new Date()));
  const bounce = undoableEntries.find(({ id }) => id === cheque.bounceEntryId);
  const payment = undoableEntries.find(({ id }) => id === cheque.id);

  function renderHint(hint: string) {
    return (
      <Text variant="secondary" color="textSecondary" align="center">
        {hint}
      </Text>
    );
  }

  if (cheque.isCancelled || entries.length === 0) return null;
  if (!canTakeStep(cheque, 'cancel')) return renderHint(t('detail.replacedHint'));
  return (
    <>
      {bounce && (
        <Button
          variant="outlined"
          icon="arrow-undo-outline"
          label={t('detail.undoBounce')}
          onPress={() => confirmUndo({ ...bounce, cheque })}
        />
      )}
      {payment && cheque.status === 'cleared' && (
        <UndoClearButton cheque={cheque} note={payment.note} />
      )}
      {payment && canTakeStep(cheque, 'correct') && (
        <Button
          variant="outlined"
          icon="create-outline"
          label={t('correct.action')}
          onPress={() => openCorrection(cheque)}
        />
      )}
      {payment && (
        <Button
          variant="outlined"
          tone="error"
          icon="arrow-undo-outline"
          label={t('detail.undoCheque')}
          onPress={() => confirmUndo({ ...payment, cheque })}
        />
      )}
      {payment && cheque.seriesId && <UndoSeriesButton seriesId={cheque.seriesId} />}
      {!payment && renderHint(t('ledger:entry.undoRestricted'))}
    </>
  );
}
