import { useTranslation } from 'react-i18next';

import { extractDigits } from '@/shared/lib/digits';
import { useServices } from '@/shared/services';

/** Returns a function that opens the WhatsApp chat with `phoneE164`, with `text` ready to send. */
export function useOpenChat(phoneE164: string): (text?: string) => void {
  const { t } = useTranslation('assistant');
  const { links, toast } = useServices();

  return (text) => {
    const query = text ? `?text=${encodeURIComponent(text)}` : '';
    links
      .openUrl(`https://wa.me/${extractDigits(phoneE164)}${query}`)
      .catch(() => toast.show({ message: t('whatsapp.notOpened') }));
  };
}
