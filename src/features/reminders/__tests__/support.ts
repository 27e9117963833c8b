import { buildCustomerRow } from '@/shared/testing';

export const DEBTOR = buildCustomerRow({ balance: '100.00', phoneE164: '+972523456789' });

export function buildMessage(text: string) {
  return { text, whatsappUrl: `https://wa.me/972523456789?text=${encodeURIComponent(text)}` };
}
