import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  usePendingWrites,
  useRejectedWrites,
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
  const pendingCount = usePendingWrites().length;
  const notSavedCount = useRejectedWrites().length + useUnreadableWriteCount();
  const isSendingSlowly = useIsSendingSlowly(pendingCount > 0);
  return getBannerContent({ failure, pendingCount, notSavedCount, isSendingSlowly }, t);
}
