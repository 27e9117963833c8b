import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useRejectedWrites } from '@/shared/outbox';
import { useServices } from '@/shared/services';

import { useRefusalMessage } from './useRefusalMessage';

/** Reports a refusal as it happens. The toast replaces the one that confirmed the save. */
export function useRefusalToast(): void {
  const { t } = useTranslation('sync');
  const { toast } = useServices();
  const getRefusalMessage = useRefusalMessage();
  const rejectedWrites = useRejectedWrites();
  const reportedWrites = useRef(rejectedWrites);

  useEffect(() => {
    const reported = new Set(reportedWrites.current);
    const write = rejectedWrites.find((rejectedWrite) => !reported.has(rejectedWrite));
    reportedWrites.current = rejectedWrites;
    if (!write) return;
    const reason = getRefusalMessage(write.refusal);
    toast.show({ message: t('rejected.toast', { name: write.customerName, reason }) });
  });
}
