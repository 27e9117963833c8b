import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getBusinessCountry, splitPhone } from '@/shared/lib/phone';
import type { StackScreenProps } from '@/shared/navigation';
import { useBusiness } from '@/shared/session';
import {
  Button,
  Card,
  ErrorBanner,
  FormField,
  FormTextField,
  PhoneField,
  ScreenHeader,
  ScrollScreen,
  useDiscardGuard,
} from '@/shared/ui';

import { useUpdateBusiness } from '../api/accountMutations';
import { paymentInstructionsSchema } from '../model/forms';

export function PaymentInstructionsScreen({ navigation }: StackScreenProps<'PaymentInstructions'>) {
  const { t } = useTranslation(['settings', 'common']);
  const { paymentInstructions, phoneE164, timezone } = useBusiness();
  const [defaultValues] = useState(() => ({
    paymentInstructions: paymentInstructions ?? '',
    phoneE164: phoneE164
      ? splitPhone(phoneE164)
      : { country: getBusinessCountry(timezone), text: '' },
  }));
  const form = useForm({ resolver: zodResolver(paymentInstructionsSchema), defaultValues });
  const update = useUpdateBusiness();
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  const saveChanges = form.handleSubmit((values) =>
    update.mutate(values, {
      onSuccess() {
        disableDiscardGuard();
        navigation.goBack();
      },
    }),
  );

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('howToPay.title')}
          subtitle={t('howToPay.description')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {update.error && <ErrorBanner error={update.error} />}
          <Button label={t('common:save')} isLoading={update.isPending} onPress={saveChanges} />
        </>
      }
    >
      <Card>
        <FormTextField
          multiline
          control={form.control}
          name="paymentInstructions"
          label={t('howToPay.instructions')}
          hint={t('howToPay.instructionsHint')}
          autoCorrect={false}
        />
        <FormField
          control={form.control}
          name="phoneE164"
          render={(field) => (
            <PhoneField {...field} label={t('howToPay.phone')} hint={t('howToPay.phoneHint')} />
          )}
        />
      </Card>
    </ScrollScreen>
  );
}
