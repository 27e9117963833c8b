import type { QueryClient } from '@tanstack/react-query';

import { getCachedCapabilities } from '@/shared/api';
import { getLanguage } from '@/shared/i18n';
import type { Push } from '@/shared/services';
import type { Session } from '@/shared/session';

import { updateLocalSchedule } from './localScheduler';
import { getNotificationMode } from './model/mode';

/**
 * Does the work of `useLocalSchedule` with no React tree. It also records that a notification was
 * shown before a reboot makes that unknown, and shows one that the system dropped.
 */
export async function updateScheduleInBackground(
  push: Push,
  session: Session,
  queryClient: QueryClient,
): Promise<void> {
  const mode = getNotificationMode(await push.getPermission(), getCachedCapabilities(queryClient));
  const { profile, ledger } = session.state.getState();
  const view = ledger?.state.getState().view;
  if (mode !== 'local' || !profile?.business || !view?.isLoaded) return;

  await updateLocalSchedule(push, {
    pendingCheques: view.pendingCheques,
    customersById: view.customersById,
    timezone: profile.business.timezone,
    currency: profile.business.currency,
    language: getLanguage(),
  });
}
