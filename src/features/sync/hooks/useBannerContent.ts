import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/shared/outbox';

import { useSyncSummary } from './useSyncSummary';
import { getBannerContent, type BannerContent } from '../model/bannerContent';

// The banner moves the screen, so it stays hidden for as long as an ordinary transfer takes.
const WRITE_DELAY_MS = 1_500;
const HISTORY_DELAY_MS = 3_000;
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
  const summary = useSyncSummary();
  const syncFailure = useSyncStatus().failure;
  const areWritesSlow = useIsProlonged(summary.waitingWriteCount > 0, WRITE_DELAY_MS);
  const areUploadsSlow = useIsProlonged(summary.waitingUploadCount > 0, UPLOAD_DELAY_MS);
  const isHistorySlow = useIsProlonged(summary.historyProgress !== null, HISTORY_DELAY_MS);
  const showsSending = areWritesSlow || areUploadsSlow;
  const failure = isHistorySlow ? summary.failure : syncFailure;
  // `HistoryProgressOverlay` shows the progress.
  return getBannerContent({ ...summary, failure, showsSending, historyProgress: null }, t);
}
