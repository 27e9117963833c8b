import { useTranslation } from 'react-i18next';

import { ModalSheet, Text } from '@/shared/ui';

import { CodeForm, type CodeFormProps } from './CodeForm';
import { formatContact, getContactChannel } from '../model/contact';

interface CodeSheetProps extends CodeFormProps {
  title: string;
  onClose: () => void;
}

/** Asks a signed-in user for a code. It is open for as long as it is mounted. */
export function CodeSheet({ title, onClose, ...formProps }: CodeSheetProps) {
  const { t } = useTranslation('auth');
  const { contact } = formProps;

  return (
    <ModalSheet isVisible title={title} onClose={onClose}>
      <Text color="textSecondary">
        {t(`${getContactChannel(contact)}.codeSent`, { contact: formatContact(contact) })}
      </Text>
      <CodeForm {...formProps} />
    </ModalSheet>
  );
}
