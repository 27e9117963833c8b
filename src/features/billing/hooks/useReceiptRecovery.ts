import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ignoreError } from '@/shared/async';
import { useIsOnline } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useBusiness, useIsOwner } from '@/shared/session';

import { useSubmitReceipt } from '../api/useSubmitReceipt';

/** Submits a purchase that the store holds and the server lacks, as after a lost connection. */
export function useReceiptRecovery(): void {
  const { billing } = useServices();
  const { mutate: submitReceipt } = useSubmitReceipt();
  const { subscriptionStatus } = useBusiness();
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();
  const isEnabled = isOwner && isOnline && subscriptionStatus !== 'active';

  useEffect(() => {
    if (!isEnabled) return;
    async function recoverReceipt(): Promise<void> {
      const status = await billing.getStatus().catch(ignoreError);
      if (status?.state === 'active') submitReceipt(status.receipt);
    }
    void recoverReceipt();
    return focusManager.subscribe((isFocused) => isFocused && recoverReceipt());
  }, [billing, isEnabled, submitReceipt]);
}
