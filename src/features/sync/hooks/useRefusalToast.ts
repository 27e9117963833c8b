import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefusedWrites } from '@/shared/outbox';
import { useServices } from '@/shared/services';

import { useRefusalMessage } from './useRefusalMessage';

/** Reports a refusal as it happens. The toast replaces the one that confirmed the save. */
export function useRefusalToast(): void {
  const { t } = useTranslation('sync');
  const { toast } = useServices();
  const getRefusalMessage = useRefusalMessage();
  const refusedWrites = useRefusedWrites();
  const reportedWrites = useRef(refusedWrites);

  useEffect(() => {
    const reported = new Set(reportedWrites.current);
    const write = refusedWrites.find((refusedWrite) => !reported.has(refusedWrite));
    reportedWrites.current = refusedWrites;
    if (!write) return;
    const reason = getRefusalMessage(write.refusal);
    const name = write.customerName;
    toast.show({ message: name ? t('refused.toast', { name, reason }) : reason });
  });
}
