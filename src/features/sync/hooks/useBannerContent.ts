import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingPhotoCounts } from '@/features/attachments';
import {
  usePendingWrites,
  useRefusedWrites,
  useSyncStatus,
  useUnreadableWriteCount,
} from '@/shared/outbox';

import { getBannerContent, type BannerContent } from '../model/bannerContent';

/** The banner moves the screen, so it stays hidden during an ordinary, quick send. */
const SENDING_DELAY_MS = 1_500;

function useIsSendingSlowly(isSending: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!isSending) return;
    const timeout = setTimeout(() => setHasDelayElapsed(true), SENDING_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      setHasDelayElapsed(false);
    };
  }, [isSending]);
  return isSending && hasDelayElapsed;
}

export function useBannerContent(): BannerContent | null {
  const { t } = useTranslation('sync');
  const { failure } = useSyncStatus();
  const photoCounts = usePendingPhotoCounts();
  const pendingWriteCount = usePendingWrites().length;
  const pendingCount = pendingWriteCount + photoCounts.waitingCount;
  const notSavedCount =
    useRefusedWrites().length + useUnreadableWriteCount() + photoCounts.refusedCount;
  // An ordinary upload is slower than the delay, so a photo counts only once it is interrupted.
  const isSendingSlowly = useIsSendingSlowly(pendingWriteCount + photoCounts.interruptedCount > 0);
  return getBannerContent({ failure, pendingCount, notSavedCount, isSendingSlowly }, t);
}
