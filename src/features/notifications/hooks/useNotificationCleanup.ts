import { useEffect } from 'react';

import { ignoreError } from '@/shared/async';
import { useServices } from '@/shared/services';
import { useSession } from '@/shared/session';

import { clearLocalSchedule } from '../localScheduler';

/** Removes a business's notifications from the device once the session or the membership ends. */
export function useNotificationCleanup(): void {
  const { push } = useServices();
  const isMember = Boolean(useSession().profile?.member);

  useEffect(() => {
    // The next launch repeats a cleanup that failed.
    if (!isMember) clearLocalSchedule(push).catch(ignoreError);
  }, [isMember, push]);
}
