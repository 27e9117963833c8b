import { useTranslation } from 'react-i18next';

import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { usePendingCheques } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useFormatAmount, useWriteGuard } from '@/shared/session';
import { Button } from '@/shared/ui';

import { useCancelCheques } from '../../hooks/useCancelCheques';
import { sumCheques } from '../../model/totals';

export function UndoSeriesButton({ seriesId }: { seriesId: string }) {
  const { t } = useTranslation(['cheques', 'entries']);
  const { dialogs } = useServices();
  const cheques = usePendingCheques().filter((cheque) => cheque.seriesId === seriesId);
  const formatAmount = useFormatAmount();
  const guardWrite = useWriteGuard();
  const cancelCheques = useCancelCheques();

  const confirmUndo = useSingleFlight(async () => {
    const isConfirmed = await dialogs.confirm({
      title: t('series.undoTitle', { chequeCount: cheques.length }),
      message: t('series.undoEffect', { amount: formatAmount(sumCheques(cheques)) }),
      confirmLabel: t('series.undo'),
      cancelLabel: t('entries:undo.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await cancelCheques(cheques.map(({ id }) => id));
  });

  if (cheques.length < 2) return null;
  return (
    <Button
      variant="outlined"
      tone="error"
      icon="layers-outline"
      label={t('series.undo')}
      onPress={() => guardWrite(confirmUndo)}
    />
  );
}
