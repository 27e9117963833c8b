import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/shared/navigation';
import { useIsOwner } from '@/shared/session';
import { Banner, Button, Card, ScreenHeader, ScrollScreen } from '@/shared/ui';

import { ContactFields } from '../components/customerForm/ContactFields';
import { LimitFields } from '../components/customerForm/LimitFields';
import { OpeningDebtField } from '../components/customerForm/OpeningDebtField';
import { ReminderFields } from '../components/customerForm/ReminderFields';
import { TermsFields } from '../components/customerForm/TermsFields';
import { MissingCustomer } from '../components/MissingCustomer';
import { useCustomerForm } from '../hooks/useCustomerForm';

export function CustomerFormScreen(screenProps: StackScreenProps<'CustomerForm'>) {
  const { customerId, refusedClientId } = screenProps.route.params;
  const { t } = useTranslation(['ledger', 'common']);
  const isOwner = useIsOwner();
  const { form, clientId, isCustomerMissing, submitForm } = useCustomerForm(screenProps);
  const saveError = form.formState.errors.root?.message;
  // A refused customer's opening debt is a write of its own, which is retried with it.
  const hasOpeningDebt = customerId === undefined && refusedClientId === undefined;

  if (isCustomerMissing) return <MissingCustomer />;

  return (
    <FormProvider {...form}>
      <ScrollScreen
        header={
          <ScreenHeader
            title={t(customerId ? 'customerForm.editTitle' : 'customerForm.newTitle')}
            onBack={screenProps.navigation.goBack}
          />
        }
        footer={
          <>
            {saveError && <Banner tone="error" message={saveError} />}
            <Button label={t('common:save')} onPress={submitForm} />
          </>
        }
      >
        <ContactFields
          customerId={customerId ?? clientId}
          isNew={customerId === undefined}
          onOpenCustomer={(id) => screenProps.navigation.push('CustomerDetail', { customerId: id })}
        />
        {(hasOpeningDebt || isOwner) && (
          <Card>
            {hasOpeningDebt && <OpeningDebtField />}
            {isOwner && <LimitFields />}
            {isOwner && <TermsFields />}
          </Card>
        )}
        <ReminderFields />
      </ScrollScreen>
    </FormProvider>
  );
}
