import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/shared/api';
import { useFrozenValue } from '@/shared/lib/useFrozenValue';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import type { StackScreenProps } from '@/shared/navigation';
import { useCustomer, useEnqueue } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { Banner, Button, Card, ScreenHeader, ScrollScreen } from '@/shared/ui';

import { CustomerSelect } from '../components/CustomerSelect';
import { KeptCustomerChoice } from '../components/KeptCustomerChoice';
import { MergePreview } from '../components/MergePreview';
import { SimilarCustomers } from '../components/SimilarCustomers';

export function MergeCustomersScreen({
  navigation,
  route: { params },
}: StackScreenProps<'MergeCustomers'>) {
  const { t } = useTranslation('ledger');
  const { createId, toast } = useServices();
  const enqueue = useEnqueue();
  const getErrorMessage = useErrorMessage();
  const [otherId, setOtherId] = useState(params.otherCustomerId);
  const [keptId, setKeptId] = useState(params.customerId);
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string>();
  // While the screen closes, both ids already resolve to the merged customer.
  const customer = useFrozenValue(useCustomer(params.customerId), isSaving);
  const other = useFrozenValue(useCustomer(otherId), isSaving);
  const [kept, duplicate] = keptId === other?.id ? [other, customer] : [customer, other];
  const pair = kept && duplicate && kept.id !== duplicate.id ? { kept, duplicate } : null;

  const mergeCustomers = useSingleFlight(async () => {
    if (!pair) return;
    setIsSaving(true);
    try {
      await enqueue({
        kind: 'mergeCustomers',
        clientId: createId(),
        customerId: pair.duplicate.id,
        duplicateName: pair.duplicate.name,
        targetId: pair.kept.id,
      });
    } catch (error) {
      setIsSaving(false);
      setSaveError(getErrorMessage(error));
      return;
    }
    navigation.goBack();
    toast.show({ message: t('merge.done') });
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('merge.title')} onBack={navigation.goBack} />}
      footer={
        <>
          {saveError && <Banner tone="error" message={saveError} />}
          <Button
            label={t('merge.confirm')}
            isDisabled={!pair || isSaving}
            onPress={mergeCustomers}
          />
        </>
      }
    >
      {customer && (
        <Card>
          <CustomerSelect
            label={t('merge.mergeWith', { name: customer.name })}
            excludedId={customer.id}
            value={other?.id ?? null}
            onChange={setOtherId}
          />
          {!pair && (
            <SimilarCustomers
              name={customer.name}
              phoneE164={customer.phoneE164}
              excludedId={customer.id}
              onSelect={({ id }) => setOtherId(id)}
            />
          )}
        </Card>
      )}
      {pair && customer && other && (
        <>
          <KeptCustomerChoice
            customers={[customer, other]}
            keptId={pair.kept.id}
            onChange={setKeptId}
          />
          <MergePreview {...pair} />
        </>
      )}
    </ScrollScreen>
  );
}
