import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getBusinessCountry } from '@/shared/lib/phone';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { useServices } from '@/shared/services';
import { useBusiness } from '@/shared/session';
import type { PhoneValue } from '@/shared/ui';

import { listPhoneOptions, type PhoneOption } from '../model/phoneOptions';

export interface PickedContact {
  name: string;
  /** Null if the contact has no number, or several from which the user has yet to choose. */
  phone: PhoneValue | null;
}

type Notice = 'failed' | 'noPhone';

export function useContactPicker(onPick: (contact: PickedContact) => void) {
  const { contacts } = useServices();
  const { timezone } = useBusiness();
  const [notice, setNotice] = useState<Notice | null>(null);
  const [phoneOptions, setPhoneOptions] = useState<PhoneOption[]>([]);

  async function pickContact() {
    Keyboard.dismiss();
    setNotice(null);
    const contact = await contacts.pickContact().catch(() => setNotice('failed'));
    if (!contact) return;

    const options = listPhoneOptions(contact, getBusinessCountry(timezone));
    const onlyOption = options.length === 1 ? options[0] : undefined;
    if (options.length === 0) setNotice('noPhone');
    setPhoneOptions(onlyOption ? [] : options);
    onPick({ name: contact.name, phone: onlyOption?.value ?? null });
  }

  return {
    pickContact: useSingleFlight(pickContact),
    notice,
    dismissNotice: () => setNotice(null),
    phoneOptions,
    dismissPhoneOptions: () => setPhoneOptions([]),
  };
}
