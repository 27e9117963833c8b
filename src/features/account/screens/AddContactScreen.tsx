import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeSheet, ContactForm, formatContact } from '@/features/auth';
import type { StackScreenProps } from '@/shared/navigation';
import { useServices } from '@/shared/services';

import { useAddContact } from '../api/contactQueries';

export function AddContactScreen({ navigation, route }: StackScreenProps<'AddContact'>) {
  const { t } = useTranslation(['account', 'auth']);
  const { toast } = useServices();
  const addition = useAddContact();
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);

  async function addContact(contact: string, code: string) {
    await addition.mutateAsync({ contact, code });
    setCodeRecipient(null);
    navigation.goBack();
    toast.show({ message: t('changes.added', { method: formatContact(contact) }) });
  }

  return (
    <>
      <ContactForm
        channel={route.params.channel}
        onBack={navigation.goBack}
        onCodeSent={setCodeRecipient}
      />
      {codeRecipient && (
        <CodeSheet
          title={t('auth:code.title')}
          contact={codeRecipient}
          purpose="sign_in"
          onSubmit={(code) => addContact(codeRecipient, code)}
          onClose={() => setCodeRecipient(null)}
        />
      )}
    </>
  );
}
