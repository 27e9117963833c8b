import { Modal, StyleSheet } from 'react-native';
import { create } from 'zustand';

import type { Contacts, DeviceContact } from '@/shared/services';
import { Avatar, Button, Card, ListRow } from '@/shared/ui';

const ADDRESS_BOOK: DeviceContact[] = [
  { name: 'Fadi Khoury', phones: [{ label: 'mobile', number: '052-555-0177' }] },
  {
    name: 'Galil Aluminium',
    phones: [
      { label: 'work', number: '(04) 655-0123' },
      { label: 'mobile', number: '+972 54 555 0188' },
    ],
  },
  { name: 'ليلى عودة', phones: [{ label: 'mobile', number: '00962 7 9555 0199' }] },
  { name: 'נועם ברק', phones: [] },
];

const usePicker = create<{ resolve?: (contact: DeviceContact | null) => void }>(() => ({}));

export const contacts: Contacts = {
  pickContact() {
    return new Promise((resolve) => usePicker.setState({ resolve }));
  },
};

/** Draws the contact picker that a phone's system draws. */
export function ContactPickerHost() {
  const { resolve } = usePicker();
  if (!resolve) return null;

  const closePicker = (contact: DeviceContact | null) => {
    usePicker.setState({ resolve: undefined });
    resolve(contact);
  };

  return (
    <Modal aria-label="Contacts" onRequestClose={() => closePicker(null)}>
      <Card isPadded={false} style={styles.page}>
        {ADDRESS_BOOK.map((contact) => (
          <ListRow
            key={contact.name}
            title={contact.name}
            leading={<Avatar name={contact.name} />}
            onPress={() => closePicker(contact)}
          />
        ))}
        <Button label="Cancel" variant="plain" onPress={() => closePicker(null)} />
      </Card>
    </Modal>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, borderRadius: 0 } });
