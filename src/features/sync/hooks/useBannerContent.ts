import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/shared/outbox';

import { useSyncCounts } from './useSyncCounts';
import { getBannerContent, type BannerContent } from '../model/bannerContent';

// The banner moves the screen, so it stays hidden for as long as an ordinary send takes.
const WRITE_DELAY_MS = 1_500;
const UPLOAD_DELAY_MS = 8_000;

/** Returns true once `condition` has held for `delayMs` without a break. */
function useIsProlonged(condition: boolean, delayMs: number): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timeout = setTimeout(() => setHasDelayElapsed(true), delayMs);
    return () => {
      clearTimeout(timeout);
      setHasDelayElapsed(false);
    };
  }, [condition, delayMs]);
  return condition && hasDelayElapsed;
}

export function useBannerContent(): BannerContent | null {
  const { t } = useTranslation('sync');
  const { failure } = useSyncStatus();
  const counts = useSyncCounts();
  const areWritesSlow = useIsProlonged(counts.waitingWriteCount > 0, WRITE_DELAY_MS);
  const areUploadsSlow = useIsProlonged(counts.waitingUploadCount > 0, UPLOAD_DELAY_MS);
  return getBannerContent({ ...counts, failure, showsSending: areWritesSlow || areUploadsSlow }, t);
}
