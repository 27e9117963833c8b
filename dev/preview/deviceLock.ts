import { i18n } from '@/shared/i18n';
import type { DeviceLock } from '@/shared/services';

import { dialogs } from './DialogHost';

/** A dialog in place of the phone's biometric prompt. */
export const deviceLock: DeviceLock = {
  async authenticate(promptMessage) {
    const isConfirmed = await dialogs.confirm({
      title: promptMessage,
      confirmLabel: i18n.t('continue'),
      cancelLabel: i18n.t('cancel'),
    });
    return isConfirmed ? 'authenticated' : 'refused';
  },
  setPreviewHidden: async () => undefined,
};
