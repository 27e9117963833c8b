import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { useEffect } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SignedInAs, StepHeading } from '@/features/auth';
import { useLanguage, useLanguagePreview } from '@/shared/i18n';
import { getDeviceTimeZone } from '@/shared/lib/timeZones';
import type { StackScreenProps } from '@/shared/navigation';
import { useSession } from '@/shared/session';
import {
  Button,
  ErrorBanner,
  FormTextField,
  ScreenHeader,
  ScrollScreen,
  useDiscardGuard,
  useIsFirstScreen,
} from '@/shared/ui';

import { useCreateBusiness } from '../api/useCreateBusiness';
import { BusinessFields } from '../components/BusinessFields';
import { businessSetupSchema, getDefaultCurrency } from '../model/businessForm';

export function BusinessSetupScreen({ navigation }: StackScreenProps<'BusinessSetup'>) {
  const { t } = useTranslation('business');
  const { profile } = useSession();
  const language = useLanguage();
  const createBusiness = useCreateBusiness();
  const timezone = getDeviceTimeZone();
  const form = useForm({
    resolver: zodResolver(businessSetupSchema),
    defaultValues: {
      displayName: profile?.userName ?? '',
      name: '',
      currency: getDefaultCurrency(timezone, getLocales()[0].currencyCode),
      timezone,
      language,
    },
  });
  useDiscardGuard(form.formState.isDirty);
  const isFirstScreen = useIsFirstScreen();
  const selectedLanguage = useWatch({ control: form.control, name: 'language' });

  useEffect(() => {
    useLanguagePreview.setState(selectedLanguage);
    return () => useLanguagePreview.setState(null);
  }, [selectedLanguage]);

  return (
    <ScrollScreen
      header={!isFirstScreen && <ScreenHeader onBack={navigation.goBack} />}
      footer={
        <>
          {createBusiness.isError && <ErrorBanner error={createBusiness.error} />}
          <Button
            label={t('setup.submit')}
            isLoading={createBusiness.isPending}
            onPress={form.handleSubmit((values) => createBusiness.mutate(values))}
          />
        </>
      }
    >
      <StepHeading
        icon="storefront-outline"
        title={t('setup.title')}
        message={t('setup.message')}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('displayName')}
        hint={t('displayNameHint')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <FormProvider {...form}>
        <BusinessFields />
      </FormProvider>
      <Button
        variant="plain"
        size="small"
        icon="people-outline"
        label={t('setup.join')}
        onPress={() => navigation.navigate('Join', undefined, { pop: true })}
      />
      <SignedInAs />
    </ScrollScreen>
  );
}
