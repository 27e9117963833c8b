import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useEnqueueWithToast } from '@/features/entries';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import type { Cheque } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useWriteGuard } from '@/shared/session';
import { Button } from '@/shared/ui';

/** Corrects a cleared cheque to the same values, and opens the pending cheque that results. */
export function UndoClearButton({ cheque, note }: { cheque: Cheque; note: string }) {
  const { t } = useTranslation(['cheques', 'common']);
  const navigation = useNavigation();
  const { createId, dialogs } = useServices();
  const guardWrite = useWriteGuard();
  const enqueueWithToast = useEnqueueWithToast();
  const { number } = cheque;

  const confirmUndo = useSingleFlight(async () => {
    const isConfirmed = await dialogs.confirm({
      title: t('detail.undoClearTitle', { number }),
      message: t('detail.undoClearEffect'),
      confirmLabel: t('detail.undoClear'),
      cancelLabel: t('common:cancel'),
    });
    if (!isConfirmed) return;
    const clientId = createId();
    await enqueueWithToast(
      { ...cheque, kind: 'correctCheque', clientId, cheque, note },
      t('detail.undoClearDone', { number }),
      {
        onQueued: () =>
          navigation.dispatch(StackActions.replace('ChequeDetail', { chequeId: clientId })),
      },
    );
  });

  return (
    <Button
      variant="outlined"
      icon="arrow-undo-outline"
      label={t('detail.undoClear')}
      onPress={() => guardWrite(confirmUndo)}
    />
  );
}
