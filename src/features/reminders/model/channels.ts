import { isLandline } from '@/shared/lib/phone';

/** `share` is the system's share sheet. */
export type Channel = 'whatsapp' | 'sms' | 'share';

export const CHANNEL_ICONS = {
  whatsapp: 'logo-whatsapp',
  sms: 'chatbubble-outline',
  share: 'share-outline',
} as const;

export function getDefaultChannel(phoneE164: string | null): Channel {
  return phoneE164 === null || isLandline(phoneE164) ? 'share' : 'whatsapp';
}
