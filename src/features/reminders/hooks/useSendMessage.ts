import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { useSyncNow } from '@/shared/outbox';
import { useServices } from '@/shared/services';

import type { CustomerMessage } from '../api/messages';
import { getDefaultChannel, type Channel } from '../model/channels';

// A browser can open a wa.me link too, so only the app's own scheme shows that it is installed.
const WHATSAPP_SCHEME_URL = 'whatsapp://send';

function buildSmsUrl(phoneE164: string, text: string): string {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:${phoneE164}${separator}body=${encodeURIComponent(text)}`;
}

/**
 * Returns a mutation that opens a message in a channel or, failing that, in the share sheet.
 * It fetches the text at that moment, since another phone may have changed the balance.
 * `fetchMessage` resolves to null to send nothing.
 */
export function useSendMessage(
  fetchMessage: () => Promise<CustomerMessage | null>,
  onSent?: () => Promise<void>,
) {
  const { links, sharing } = useServices();
  const navigation = useNavigation();
  const syncNow = useSyncNow();

  async function findUrl(message: CustomerMessage, channel: Channel): Promise<string | null> {
    if (message.phoneE164 === null || channel === 'share') return null;
    if (channel === 'sms') return buildSmsUrl(message.phoneE164, message.text);
    return (await links.canOpenUrl(WHATSAPP_SCHEME_URL)) ? message.whatsappUrl : null;
  }

  async function openMessage(message: CustomerMessage, channel: Channel): Promise<boolean> {
    const url = await findUrl(message, channel);
    const shareText = async () => (await sharing.shareText(message.text)) === 'shared';
    // A tablet may have no app for SMS.
    return url ? links.openUrl(url).then(() => true, shareText) : shareText();
  }

  return useMutation({
    async mutationFn(channel: Channel | undefined) {
      const message = await fetchMessage();
      // A member who left the screen during a slow request may have recorded an entry since.
      if (message === null || !navigation.isFocused()) return false;
      const isSent = await openMessage(message, channel ?? getDefaultChannel(message.phoneE164));
      if (isSent) await onSent?.();
      return isSent;
    },
    // A refusal means that this phone's ledger is out of date.
    onError: () => void syncNow(),
  });
}
