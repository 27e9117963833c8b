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

interface SyncSummary {
  failure: SyncFailure | null;
  pendingCount: number;
  /** Refused and unreadable writes, and refused photos. */
  notSavedCount: number;
  isSendingSlowly: boolean;
}

export interface BannerContent {
  message: string;
  icon: IconName;
  tone: Tone;
}

/** Returns the most urgent state, or null when there is nothing to report. */
export function getBannerContent(
  { failure, pendingCount: count, notSavedCount, isSendingSlowly }: SyncSummary,
  t: TFunction<'sync'>,
): BannerContent | null {
  if (notSavedCount > 0) {
    const message = t('banner.notSaved', { count: notSavedCount });
    return { icon: 'alert-circle-outline', tone: 'error', message };
  }
  if (failure === 'connection') {
    const message = count > 0 ? t('banner.offlinePending', { count }) : t('banner.offline');
    return { ...STATUS_APPEARANCES.connection, message };
  }
  if (failure) return { ...STATUS_APPEARANCES[failure], message: t(`status.${failure}`) };
  return isSendingSlowly
    ? { ...STATUS_APPEARANCES.sending, message: t('banner.sending', { count }) }
    : null;
}
