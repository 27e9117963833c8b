import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ConnectionError } from '@/shared/api';
import { ignoreError } from '@/shared/async';
import { getBusinessCountry } from '@/shared/lib/phone';
import { getDeviceTimeZone } from '@/shared/lib/timeZones';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import type { StackScreenProps } from '@/shared/navigation';
import { Button, ErrorBanner, FormField, ScreenHeader, ScrollScreen } from '@/shared/ui';

import { useSendCode } from '../api/signInMutations';
import { ContactField } from '../components/ContactField';
import { StepHeading } from '../components/StepHeading';
import { CHANNEL_ICONS } from '../model/channelIcons';
import { contactField } from '../model/contact';

const formSchema = z.object({ contact: contactField });

export function ContactEntryScreen({ navigation, route }: StackScreenProps<'ContactEntry'>) {
  const { channel } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const sendCode = useSendCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      contact: { channel, country: getBusinessCountry(getDeviceTimeZone()), text: '' },
    },
  });

  // A second request would invalidate the code that the first one sends.
  const submitForm = useSingleFlight(
    handleSubmit(async ({ contact }) => {
      const onSuccess = () => navigation.navigate('CodeEntry', { contact });
      await sendCode.mutateAsync(contact, { onSuccess }).catch(ignoreError);
    }),
  );

  return (
    <ScrollScreen
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={
        <>
          {sendCode.isError && <ErrorBanner error={sendCode.error} />}
          <Button
            label={t(sendCode.error instanceof ConnectionError ? 'common:retry' : 'sendCode')}
            isLoading={sendCode.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <StepHeading
        icon={CHANNEL_ICONS[channel]}
        title={t(`${channel}.title`)}
        message={t(`${channel}.message`)}
      />
      <FormField
        control={control}
        name="contact"
        render={(field) => (
          <ContactField
            {...field}
            autoFocus
            autoComplete={channel === 'email' ? 'email' : 'tel'}
            enterKeyHint="send"
            submitBehavior="submit"
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
    </ScrollScreen>
  );
}
