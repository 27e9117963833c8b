import { fireEvent, screen } from '@testing-library/react-native';

import { buildCustomerRow, flushUpdates } from '@/shared/testing';

export const DEBTOR = buildCustomerRow({ balance: '100.00', phoneE164: '+972523456789' });

export function buildMessage(text: string) {
  return { text, whatsappUrl: `https://wa.me/972523456789?text=${encodeURIComponent(text)}` };
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}
