import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/shared/navigation';
import { ScreenHeader, ScrollScreen } from '@/shared/ui';

import { useCodeSignIn } from '../api/useCodeSignIn';
import { CodeForm } from '../components/CodeForm';
import { StepHeading } from '../components/StepHeading';
import { CHANNEL_ICONS } from '../model/channelIcons';
import { formatContact, getContactChannel } from '../model/contact';

export function CodeEntryScreen({ navigation, route }: StackScreenProps<'CodeEntry'>) {
  const { contact } = route.params;
  const channel = getContactChannel(contact);
  const { t } = useTranslation('auth');
  const signIn = useCodeSignIn(contact);

  return (
    <ScrollScreen header={<ScreenHeader onBack={navigation.goBack} />}>
      <StepHeading
        icon={CHANNEL_ICONS[channel]}
        title={t('code.title')}
        message={t(`${channel}.codeSent`, { contact: formatContact(contact) })}
      />
      <CodeForm contact={contact} purpose="sign_in" onSubmit={signIn} />
    </ScrollScreen>
  );
}
