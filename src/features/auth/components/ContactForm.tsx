import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ConnectionError, hasErrorCode } from '@/shared/api';
import { ignoreError } from '@/shared/async';
import { getBusinessCountry } from '@/shared/lib/phone';
import { getDeviceTimeZone } from '@/shared/lib/timeZones';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { Button, ErrorBanner, FormField, ScreenHeader, ScrollScreen } from '@/shared/ui';

import { ContactField } from './ContactField';
import { StepHeading } from './StepHeading';
import { useEnsureCode } from '../api/codeRequests';
import { CHANNEL_ICONS } from '../model/channelIcons';
import { contactField, type ContactChannel } from '../model/contact';

const formSchema = z.object({ contact: contactField });

interface ContactFormProps {
  channel: ContactChannel;
  onBack: () => void;
  onCodeSent: (contact: string) => void;
}

/** A whole screen that asks for an email address or a phone number, and sends it a code. */
export function ContactForm({ channel, onBack, onCodeSent }: ContactFormProps) {
  const { t } = useTranslation(['auth', 'common']);
  const sendCode = useEnsureCode('sign_in');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      contact: { channel, country: getBusinessCountry(getDeviceTimeZone()), text: '' },
    },
  });

  // A second request would invalidate the code that the first one sends.
  const submitForm = useSingleFlight(
    handleSubmit(async ({ contact }) => {
      const onSuccess = () => onCodeSent(contact);
      await sendCode.mutateAsync(contact, { onSuccess }).catch(ignoreError);
    }),
  );

  return (
    <ScrollScreen
      header={<ScreenHeader onBack={onBack} />}
      footer={
        <>
          {sendCode.isError && <ErrorBanner error={sendCode.error} />}
          {sendCode.isError && hasErrorCode(sendCode.error, 'rate_limited') && (
            <Button
              variant="tinted"
              label={t('code.enterEarlier')}
              onPress={() => onCodeSent(sendCode.variables)}
            />
          )}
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
