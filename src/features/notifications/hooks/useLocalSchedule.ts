import { useEffect } from 'react';

import { ignoreError } from '@/shared/async';
import { useLanguage } from '@/shared/i18n';
import { useLedger } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useBusiness, useToday } from '@/shared/session';

import { useNotificationMode } from './useNotificationMode';
import { updateLocalSchedule } from '../localScheduler';

/** Synchronises local notifications with the pending cheques. Any other mode cancels them. */
export function useLocalSchedule(): void {
  const { push } = useServices();
  const { timezone, currency } = useBusiness();
  const { isLoaded, pendingCheques, customersById } = useLedger();
  const language = useLanguage();
  const mode = useNotificationMode();
  // A new day frees capacity for later cheques.
  const today = useToday();

  useEffect(() => {
    if (!isLoaded || mode === 'unknown') return;
    // The next change or launch repeats an update that failed.
    updateLocalSchedule(push, {
      pendingCheques: mode === 'local' ? pendingCheques : [],
      customersById,
      timezone,
      currency,
      language,
    }).catch(ignoreError);
  }, [push, isLoaded, mode, pendingCheques, customersById, timezone, currency, language, today]);
}
