import { i18n } from '@/shared/i18n';
import type { Sharing } from '@/shared/services';

import { dialogs } from './DialogHost';

/** Shows shared text in a dialog, and downloads a shared file. */
export const sharing: Sharing = {
  async shareText(text) {
    const isShared = await dialogs.confirm({
      title: i18n.t('common:share'),
      message: text,
      confirmLabel: i18n.t('common:share'),
      cancelLabel: i18n.t('common:cancel'),
    });
    return isShared ? 'shared' : 'dismissed';
  },

  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
