import { zodResolver } from '@hookform/resolvers/zod';
import { useIsMutating } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/shared/navigation';
import { useSession } from '@/shared/session';
import {
  Banner,
  Button,
  ErrorBanner,
  FormTextField,
  ScreenHeader,
  ScrollScreen,
} from '@/shared/ui';

import { useDeleteAccount } from '../api/accountMutations';
import { BusinessDeletionNotice } from '../components/BusinessDeletionNotice';
import { deletionSchema } from '../model/forms';

export function DeleteAccountScreen({ navigation }: StackScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('settings');
  const { profile } = useSession();
  const deletion = useDeleteAccount();
  // Deleting during the export would lose the last copy of the ledger.
  const hasPendingRequest = useIsMutating() > 0;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(deletionSchema),
    defaultValues: { confirmation: '' },
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('deletion.title')} onBack={navigation.goBack} />}
      footer={
        <>
          {deletion.isError && <ErrorBanner error={deletion.error} />}
          <Button
            tone="error"
            icon="trash-outline"
            label={t('deletion.action')}
            isLoading={deletion.isPending}
            isDisabled={!formState.isValid || hasPendingRequest}
            onPress={handleSubmit(() => deletion.mutate())}
          />
        </>
      }
    >
      {profile?.business ? (
        <BusinessDeletionNotice />
      ) : (
        <Banner tone="error" title={t('deletion.warning')} message={t('deletion.userEffects')} />
      )}
      <FormTextField
        control={control}
        name="confirmation"
        label={t('deletion.confirmation')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </ScrollScreen>
  );
}
