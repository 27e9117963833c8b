import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/shared/navigation';
import { useCustomer } from '@/shared/outbox';
import {
  Avatar,
  Banner,
  Button,
  Card,
  ListRow,
  ScreenHeader,
  ScrollScreen,
  SettingsGroup,
  Text,
  useRowLayout,
} from '@/shared/ui';

import { SeriesRow } from '../components/form/SeriesRow';
import { SeriesTotals } from '../components/form/SeriesTotals';
import { useSeriesForm } from '../hooks/useSeriesForm';
import { findDuplicates } from '../model/duplicates';

export function ChequeSeriesScreen(screenProps: StackScreenProps<'ChequeSeries'>) {
  const { firstCheque, chequeCount } = screenProps.route.params;
  const { t } = useTranslation('cheques');
  const customer = useCustomer(firstCheque.customerId);
  const { form, saveError, submitForm } = useSeriesForm(screenProps);
  const cheques = useWatch({ control: form.control, name: 'cheques' });
  // With very large text, pinned totals would leave no room for the cheques.
  const areTotalsPinned = useRowLayout() !== 'stacked';
  const totals = <SeriesTotals firstCheque={firstCheque} cheques={cheques} />;

  return (
    <FormProvider {...form}>
      <ScrollScreen
        header={<ScreenHeader title={t('series.title')} onBack={screenProps.navigation.goBack} />}
        footer={
          <>
            {saveError && <Banner tone="error" message={saveError} />}
            {areTotalsPinned && totals}
            <Button label={t('series.save', { count: chequeCount })} onPress={submitForm} />
          </>
        }
      >
        {customer && (
          <Card isPadded={false}>
            <ListRow
              leading={<Avatar name={customer.name} />}
              title={customer.name}
              subtitle={firstCheque.bank}
            />
          </Card>
        )}
        <Text variant="secondary" color="textSecondary" align="center">
          {t('series.hint')}
        </Text>
        <SettingsGroup>
          {cheques.map((cheque, index) => (
            <SeriesRow
              key={cheque.clientId}
              index={index}
              chequeCount={chequeCount}
              isNumberRepeated={findDuplicates(cheques, cheque).length > 1}
            />
          ))}
        </SettingsGroup>
        {!areTotalsPinned && <Card>{totals}</Card>}
      </ScrollScreen>
    </FormProvider>
  );
}
