import { buildCustomerRow } from '@/shared/testing';

export const DEBTOR = buildCustomerRow({ balance: '100.00', phoneE164: '+972523456789' });
export const LANDLINE = '+97246550100';

export function buildMessage(text: string) {
  const whatsappUrl = `https://wa.me/972523456789?text=${encodeURIComponent(text)}`;
  return { text, phoneE164: DEBTOR.phoneE164, whatsappUrl, recentReminder: null };
}
