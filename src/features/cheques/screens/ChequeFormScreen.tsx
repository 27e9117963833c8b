import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StackParamList, StackScreenProps } from '@/shared/navigation';
import { useCustomer, useLedger } from '@/shared/outbox';
import { Card, EmptyState, ScreenHeader, ScrollScreen, useRowLayout } from '@/shared/ui';

import { CustomerSummaryRow } from '../components/CustomerSummaryRow';
import { ChequeDetailsCard } from '../components/form/ChequeDetailsCard';
import { ChequeFieldsCard } from '../components/form/ChequeFieldsCard';
import { ChequeFormFooter } from '../components/form/ChequeFormFooter';
import { ChequeOptions } from '../components/form/ChequeOptions';
import { ChequePhotoField } from '../components/form/ChequePhotoField';
import { CustomerField } from '../components/form/CustomerField';
import { useChequeForm } from '../hooks/useChequeForm';

function getFormMode({ refusedClientId, bouncedCheque }: StackParamList['ChequeForm']) {
  if (refusedClientId) return 'correction';
  return bouncedCheque ? 'redeposit' : 'new';
}

export function ChequeFormScreen(screenProps: StackScreenProps<'ChequeForm'>) {
  const { navigation, route } = screenProps;
  const { t } = useTranslation(['cheques', 'ledger']);
  const { isLoaded, customers } = useLedger();
  const preselectedCustomer = useCustomer(route.params.customerId);
  const { form, photoField, clientId, saveError, submitForm, submitAndAdd } =
    useChequeForm(screenProps);
  const mode = getFormMode(route.params);
  // With very large text, a pinned footer would leave no room for the fields.
  const isFooterPinned = useRowLayout() !== 'stacked';
  const footer = (
    <ChequeFormFooter
      clientId={clientId}
      saveError={saveError}
      onSubmit={submitForm}
      onSubmitAndAdd={mode === 'new' ? submitAndAdd : undefined}
    />
  );
  const header = <ScreenHeader title={t(`form.titles.${mode}`)} onBack={navigation.goBack} />;

  if (isLoaded && customers.length === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="person-add-outline"
          title={t('form.noCustomersTitle')}
          message={t('form.noCustomersMessage')}
          action={{
            label: t('ledger:addCustomer'),
            icon: 'add',
            onPress: () => navigation.replace('CustomerForm', {}),
          }}
        />
      </ScrollScreen>
    );
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen header={header} footer={isFooterPinned && footer}>
        {preselectedCustomer ? (
          <Card isPadded={false}>
            <CustomerSummaryRow customer={preselectedCustomer} />
          </Card>
        ) : (
          <Card>
            <CustomerField />
          </Card>
        )}
        <ChequeFieldsCard clientId={clientId} isRedeposit={mode === 'redeposit'} />
        <ChequePhotoField field={photoField} />
        <ChequeOptions canBeSeries={mode !== 'correction'} canBeDeducted={mode !== 'redeposit'} />
        <ChequeDetailsCard />
        {!isFooterPinned && footer}
      </ScrollScreen>
    </FormProvider>
  );
}
