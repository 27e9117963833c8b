import { useMemo, useState, type ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerPicker, type Draft } from '@/features/drafts';
import { useLedger } from '@/shared/outbox';
import { Chip, FieldFrame, FormTextField, IconButton, Row } from '@/shared/ui';

import type { CardForm } from '../../hooks/useCardForm';
import { NEW_CUSTOMER_ID } from '../../model/cardForm';
import { listSuggestedCustomerIds } from '../../model/suggestedCustomers';

interface CustomerFieldProps extends ComponentProps<typeof FieldFrame> {
  form: CardForm;
  draft: Draft;
}

export function CustomerField({ form, draft, ...frame }: CustomerFieldProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const { customers, customersById } = useLedger();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { value: selectedId, onChange: selectCustomer } = useController({
    control: form.control,
    name: 'customerId',
  }).field;

  const suggestedIds = useMemo(
    () => listSuggestedCustomerIds(draft, customers),
    [draft, customers],
  );
  const offeredIds = new Set(selectedId ? [...suggestedIds, selectedId] : suggestedIds);
  const offeredCustomers = [...offeredIds].flatMap((id) => customersById.get(id) ?? []);

  function createCustomer(name: string) {
    form.setValue('customerName', name, { shouldDirty: true });
    selectCustomer(NEW_CUSTOMER_ID);
    setIsPickerOpen(false);
  }

  return (
    <>
      <FieldFrame {...frame}>
        <Row isWrapping>
          {offeredCustomers.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === selectedId}
              onPress={() => selectCustomer(id)}
            />
          ))}
          <Chip
            label={t('customer.create')}
            icon="person-add-outline"
            isSelected={selectedId === NEW_CUSTOMER_ID}
            onPress={() => selectCustomer(NEW_CUSTOMER_ID)}
          />
          {customers.length > 0 && (
            <IconButton
              icon="search-outline"
              variant="tinted"
              accessibilityLabel={t('common:search')}
              onPress={() => setIsPickerOpen(true)}
            />
          )}
        </Row>
      </FieldFrame>
      {selectedId === NEW_CUSTOMER_ID && (
        <FormTextField
          control={form.control}
          name="customerName"
          label={t('customer.newName')}
          autoCapitalize="words"
        />
      )}
      {isPickerOpen && (
        <CustomerPicker
          selectedId={selectedId}
          onSelect={selectCustomer}
          onCreate={createCustomer}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
