import type { TFunction } from 'i18next';

import type { SyncFailure } from '@/shared/outbox';
import type { Tone } from '@/shared/theme';
import type { IconName } from '@/shared/ui';

export const STATUS_APPEARANCES = {
  sending: { icon: 'cloud-upload-outline', tone: 'info' },
  connection: { icon: 'cloud-offline-outline', tone: 'warning' },
  server: { icon: 'time-outline', tone: 'warning' },
  storage: { icon: 'alert-circle-outline', tone: 'error' },
} as const;

export interface SyncCounts {
  waitingWriteCount: number;
  waitingUploadCount: number;
  /** Refused and unreadable writes, and refused uploads. */
  notSavedCount: number;
}

interface SyncSummary extends SyncCounts {
  failure: SyncFailure | null;
  /** Whether to report waiting changes when nothing has failed. */
  showsSending: boolean;
}

export interface BannerContent {
  message: string;
  icon: IconName;
  tone: Tone;
}

function getSendingContent(summary: SyncSummary, t: TFunction<'sync'>): BannerContent | null {
  const { failure, showsSending } = summary;
  const count = summary.waitingWriteCount + summary.waitingUploadCount;
  if (failure) {
    const cause = t(failure === 'connection' ? 'banner.offline' : `status.${failure}`);
    const message = count > 0 ? `${cause} · ${t('banner.waiting', { count })}` : cause;
    return { ...STATUS_APPEARANCES[failure], message };
  }
  return showsSending && count > 0
    ? { ...STATUS_APPEARANCES.sending, message: t('banner.sending', { count }) }
    : null;
}

/** Returns what was not saved and what still waits, or null when there is nothing to report. */
export function getBannerContent(summary: SyncSummary, t: TFunction<'sync'>): BannerContent | null {
  const sending = getSendingContent(summary, t);
  if (summary.notSavedCount === 0) return sending;
  const notSaved = t('banner.notSaved', { count: summary.notSavedCount });
  const message = sending ? `${notSaved} · ${sending.message}` : notSaved;
  return { icon: 'alert-circle-outline', tone: 'error', message };
}
