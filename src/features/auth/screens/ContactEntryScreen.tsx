import type { StackScreenProps } from '@/shared/navigation';

import { ContactForm } from '../components/ContactForm';

export function ContactEntryScreen({ navigation, route }: StackScreenProps<'ContactEntry'>) {
  return (
    <ContactForm
      channel={route.params.channel}
      onBack={navigation.goBack}
      onCodeSent={(contact) => navigation.navigate('CodeEntry', { contact })}
    />
  );
}
