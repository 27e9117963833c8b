import { useTranslation } from 'react-i18next';

import { useErrorMessage, type Schemas } from '@/shared/api';
import { formatMoney } from '@/shared/lib/money';
import { useIsOnline } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useBusiness, useWriteGuard } from '@/shared/session';

import { useUpdateBusiness } from '../api/accountMutations';

const EXAMPLE_AMOUNT = 100_00;

/** Saves a setting as soon as it is picked. Settings bypass the outbox, so they need a connection. */
export function useBusinessChanges() {
  const { t } = useTranslation(['settings', 'common']);
  const { dialogs, toast } = useServices();
  const business = useBusiness();
  const isOnline = useIsOnline();
  const guardWrite = useWriteGuard();
  const getErrorMessage = useErrorMessage();
  const update = useUpdateBusiness();

  function guardChange(startChange: () => void): void {
    if (isOnline) guardWrite(startChange);
    else toast.show({ message: t('common:needsConnection') });
  }

  async function saveChange(change: Schemas['BusinessUpdate']): Promise<void> {
    await update.mutateAsync(change).catch((error: unknown) =>
      dialogs.alert({
        title: t('common:notSaved'),
        message: getErrorMessage(error),
        confirmLabel: t('common:ok'),
      }),
    );
  }

  async function changeCurrency(currency: string): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('currencyChange.title', { currency }),
      message: t('currencyChange.message', {
        before: formatMoney(EXAMPLE_AMOUNT, business.currency),
        after: formatMoney(EXAMPLE_AMOUNT, currency),
      }),
      confirmLabel: t('currencyChange.confirm'),
      cancelLabel: t('common:cancel'),
    });
    if (isConfirmed) await saveChange({ currency });
  }

  return { guardChange, saveChange, changeCurrency, isSaving: update.isPending };
}
