import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services';
import { ActionTile } from '@/shared/ui';

export function CallTile({ phoneE164 }: { phoneE164: string }) {
  const { t } = useTranslation('ledger');
  const { links, toast } = useServices();

  async function startCall() {
    try {
      await links.openUrl(`tel:${phoneE164}`);
    } catch {
      // A tablet has no dialler, and iOS also rejects when its call prompt is cancelled.
      toast.show({ message: t('customer.callNotStarted') });
    }
  }

  return <ActionTile icon="call-outline" label={t('customer.call')} onPress={startCall} />;
}
