import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ContactField, formatContact, type ContactChannel } from '@/features/auth';
import { hasErrorCode, useErrorMessage, useHasCapability } from '@/shared/api';
import { getBusinessCountry } from '@/shared/lib/phone';
import type { StackScreenProps } from '@/shared/navigation';
import { useBusiness } from '@/shared/session';
import {
  Banner,
  Button,
  EmptyState,
  FieldFrame,
  FormField,
  FormTextField,
  ScreenHeader,
  ScrollScreen,
  SegmentedControl,
  useDiscardGuard,
} from '@/shared/ui';

import { useInviteMember } from '../api/memberQueries';
import { RecorderPermissions } from '../components/RecorderPermissions';
import { useShareInvitation } from '../hooks/useShareInvitation';
import {
  invitationSchema,
  type InvitationInput,
  type InvitationOutput,
} from '../model/invitationForm';

const CHANNELS: ContactChannel[] = ['email', 'phone'];

export function InvitationFormScreen({ navigation }: StackScreenProps<'InvitationForm'>) {
  const { t } = useTranslation(['team', 'common']);
  const { timezone } = useBusiness();
  const getErrorMessage = useErrorMessage();
  const shareInvitation = useShareInvitation();
  const inviteMember = useInviteMember();
  const hasPhoneSignIn = useHasCapability('phone_sign_in');
  const { control, formState, handleSubmit } = useForm<InvitationInput, unknown, InvitationOutput>({
    resolver: zodResolver(invitationSchema),
    defaultValues: {
      displayName: '',
      contact: {
        channel: 'email',
        country: getBusinessCountry(timezone),
        text: '',
      },
    },
  });
  useDiscardGuard(formState.isDirty && !inviteMember.isSuccess);
  const header = <ScreenHeader title={t('invite')} onBack={navigation.goBack} />;

  if (inviteMember.isSuccess) {
    const { displayName, contact } = inviteMember.variables;
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="checkmark"
          title={t('created.title', { name: displayName })}
          message={t('created.message', { contact: formatContact(contact) })}
          action={{
            icon: 'share-outline',
            label: t('share'),
            onPress: () => shareInvitation(displayName, contact),
          }}
          secondaryAction={{ label: t('common:done'), onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }

  const { error } = inviteMember;
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          {error && (
            <Banner
              tone="error"
              message={
                hasErrorCode(error, 'already_member')
                  ? t('form.alreadyMember')
                  : getErrorMessage(error)
              }
            />
          )}
          <Button
            label={t('form.submit')}
            isLoading={inviteMember.isPending}
            onPress={handleSubmit((values) => inviteMember.mutate(values))}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('common:name')}
        hint={t('form.nameHint')}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="contact"
        render={(field) => (
          <>
            {hasPhoneSignIn && (
              <FieldFrame label={t('form.channel')}>
                <SegmentedControl
                  accessibilityLabel={t('form.channel')}
                  options={CHANNELS.map((value) => ({ value, label: t(`form.channels.${value}`) }))}
                  value={field.value.channel}
                  onChange={(channel) => field.onChange({ ...field.value, channel })}
                />
              </FieldFrame>
            )}
            <ContactField {...field} autoComplete="off" />
          </>
        )}
      />
      <RecorderPermissions />
    </ScrollScreen>
  );
}
