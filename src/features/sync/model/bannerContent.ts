import type { TFunction } from 'i18next';

import type { SyncFailure } from '@/shared/outbox';
import type { Tone } from '@/shared/theme';
import type { IconName } from '@/shared/ui';

export const STATUS_APPEARANCES = {
  sending: { icon: 'cloud-upload-outline', tone: 'info' },
  downloading: { icon: 'cloud-download-outline', tone: 'info' },
  connection: { icon: 'cloud-offline-outline', tone: 'warning' },
  server: { icon: 'time-outline', tone: 'warning' },
  storage: { icon: 'alert-circle-outline', tone: 'error' },
} as const;

export interface SyncSummary {
  failure: SyncFailure | null;
  waitingWriteCount: number;
  waitingUploadCount: number;
  /** The uploads that wait for the daily quota. `waitingUploadCount` excludes them. */
  deferredUploadCount: number;
  /** Refused and unreadable writes, refused uploads and lost entries. */
  notSavedCount: number;
  /** From 0 to 1, or null when there is no download to report. */
  historyProgress: number | null;
}

interface BannerInput extends SyncSummary {
  /** Whether to report waiting changes when nothing has failed. */
  showsSending: boolean;
}

export interface BannerContent {
  message: string;
  icon: IconName;
  tone: Tone;
}

function getSendingContent(summary: BannerInput, t: TFunction<'sync'>): BannerContent | null {
  const { failure, showsSending } = summary;
  const sendingCount = summary.waitingWriteCount + summary.waitingUploadCount;
  const count = sendingCount + summary.deferredUploadCount;
  if (failure) {
    const cause = t(failure === 'connection' ? 'banner.offline' : `status.${failure}`);
    const message = count > 0 ? `${cause} · ${t('banner.waiting', { count })}` : cause;
    return { ...STATUS_APPEARANCES[failure], message };
  }
  if (!showsSending || count === 0) return null;
  const message =
    sendingCount > 0
      ? t('banner.sending', { count: sendingCount })
      : t('banner.waiting', { count });
  return { ...STATUS_APPEARANCES.sending, message };
}

function getHistoryContent(progress: number | null, t: TFunction<'sync'>): BannerContent | null {
  if (progress === null) return null;
  const message = t('banner.downloading', { percentage: Math.floor(progress * 100) });
  return { ...STATUS_APPEARANCES.downloading, message };
}

/** Returns what was not saved and what still waits, or null when there is nothing to report. */
export function getBannerContent(summary: BannerInput, t: TFunction<'sync'>): BannerContent | null {
  const sending = getSendingContent(summary, t);
  if (summary.notSavedCount === 0) return sending ?? getHistoryContent(summary.historyProgress, t);
  const notSaved = t('banner.notSaved', { count: summary.notSavedCount });
  const message = sending ? `${notSaved} · ${sending.message}` : notSaved;
  return { icon: 'alert-circle-outline', tone: 'error', message };
}
