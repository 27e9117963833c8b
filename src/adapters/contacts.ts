// `Contact.presentPicker` of the main entry returns only an id, and reading that contact needs
// access to the whole address book. This picker returns the contact itself.
import {
  presentContactPickerAsync,
  requestPermissionsAsync,
  type ExistingContact,
} from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import { PermissionDeniedError, type Contacts } from '@/shared/services';

/** The iOS picker gives the parts of a name, but not `name`. */
function getName({ name, firstName, middleName, lastName, company }: ExistingContact): string {
  return name || [firstName, middleName, lastName].filter(Boolean).join(' ') || company || '';
}

export const contacts: Contacts = {
  async pickContact() {
    // On iOS the picker needs no permission. On Android the library then queries the address book.
    if (Platform.OS === 'android') {
      const { granted } = await requestPermissionsAsync();
      if (!granted) throw new PermissionDeniedError('contacts');
    }
    const contact = await presentContactPickerAsync();
    if (!contact) return null;

    const { phoneNumbers = [] } = contact;
    return {
      name: getName(contact),
      phones: phoneNumbers.flatMap(({ number, label }) => (number ? [{ number, label }] : [])),
    };
  },
};
