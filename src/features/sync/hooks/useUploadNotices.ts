import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services';
import { isAttachment, useUploadListener } from '@/shared/uploads';

/** Reports a failure as it happens, since the form that queued the upload may have closed. */
export function useUploadNotices(): void {
  const { t } = useTranslation(['media', 'attachments', 'common']);
  const navigation = useNavigation();
  const { dialogs, toast } = useServices();

  useUploadListener(({ type, upload }) => {
    if (type === 'storageFailed') {
      void dialogs.alert({
        title: t('notStored.title'),
        message: t('notStored.message'),
        confirmLabel: t('common:ok'),
      });
    } else if (type === 'refused' && isAttachment(upload)) {
      toast.show({
        message: t('attachments:refused.message'),
        action: {
          label: t('attachments:refused.action'),
          onPress: () => navigation.navigate('Sync'),
        },
      });
    }
  });
}
