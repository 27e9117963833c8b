import { requireNativeModule } from 'expo';
// `Contact.presentPicker` of the main entry returns only an id, and reading that contact needs
// access to the whole address book. This picker returns the contact itself.
import { presentContactPickerAsync, type ExistingContact } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import type { Contacts, DeviceContact } from '@/shared/services';

/** Implemented in modules/phone-picker. */
interface PhonePickerModule {
  pickPhone(): Promise<{ name: string; number: string } | null>;
}

/** The iOS picker gives the parts of a name, but not `name`. */
function getName({ name, firstName, middleName, lastName, company }: ExistingContact): string {
  return name || [firstName, middleName, lastName].filter(Boolean).join(' ') || company || '';
}

async function pickIosContact(): Promise<DeviceContact | null> {
  const contact = await presentContactPickerAsync();
  if (!contact) return null;

  const { phoneNumbers = [] } = contact;
  return {
    name: getName(contact),
    phones: phoneNumbers.flatMap(({ number, label }) => (number ? [{ number, label }] : [])),
  };
}

/** expo-contacts needs READ_CONTACTS, which Google Play allows only where a picker cannot serve. */
async function pickAndroidContact(): Promise<DeviceContact | null> {
  const phone = await requireNativeModule<PhonePickerModule>('PhonePicker').pickPhone();
  return phone && { name: phone.name, phones: [{ number: phone.number, label: '' }] };
}

export const contacts: Contacts = {
  pickContact: () => (Platform.OS === 'android' ? pickAndroidContact() : pickIosContact()),
};
