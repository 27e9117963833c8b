import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useSyncNow } from '@/shared/outbox';
import { useServices } from '@/shared/services';

import type { CustomerMessage } from '../api/messages';

// A browser can open a wa.me link too, so only the app's own scheme shows that it is installed.
const WHATSAPP_SCHEME_URL = 'whatsapp://send';

/**
 * Returns a mutation that opens a message in WhatsApp or, failing that, in the share sheet.
 * It fetches the text at that moment, since another phone may have changed the balance.
 */
export function useSendMessage(
  fetchMessage: () => Promise<CustomerMessage>,
  onSent?: () => Promise<void>,
) {
  const { links, sharing } = useServices();
  const navigation = useNavigation();
  const syncNow = useSyncNow();

  async function openMessage({ text, whatsappUrl }: CustomerMessage): Promise<boolean> {
    if (whatsappUrl && (await links.canOpenUrl(WHATSAPP_SCHEME_URL))) {
      await links.openUrl(whatsappUrl);
      return true;
    }
    return (await sharing.shareText(text)) === 'shared';
  }

  return useMutation({
    async mutationFn() {
      const message = await fetchMessage();
      // A member who left the screen during a slow request may have recorded an entry since.
      const isSent = navigation.isFocused() && (await openMessage(message));
      if (isSent) await onSent?.();
      return isSent;
    },
    // A refusal means that this phone's ledger is out of date.
    onError: () => void syncNow(),
  });
}
