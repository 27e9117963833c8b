import { useMemo, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findNamesakeIds, SimilarCustomers, useDescribeCustomer } from '@/features/customers';
import { CustomerPicker } from '@/features/drafts';
import { useLedger } from '@/shared/outbox';
import {
  Chip,
  ChipScrollView,
  FieldFrame,
  FormTextField,
  IconButton,
  useIsShortWindow,
} from '@/shared/ui';

import type { CardFieldProps } from './types';
import { NEW_CUSTOMER_ID } from '../../../model/cardForm';
import { hasOwnAmount } from '../../../model/cardTypes';
import { listSuggestedCustomerIds } from '../../../model/choices';
import { ChoiceRow } from '../ChoiceRow';

interface CustomerFieldProps extends CardFieldProps {
  /** Called after a tap on a customer's chip. */
  onSelected: () => void;
}

export function CustomerField({ form, draft, onSelected, ...frame }: CustomerFieldProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const { customers, customersById } = useLedger();
  const describeCustomer = useDescribeCustomer();
  const [newName, type] = useWatch({ control: form.control, name: ['customerName', 'type'] });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [shouldFocusName, setShouldFocusName] = useState(false);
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
  const isSelectionUnknown =
    selectedId !== null && selectedId !== NEW_CUSTOMER_ID && !customersById.has(selectedId);
  // Several lines of chips would push the card's other fields and its buttons off a short screen.
  const isScrollable = useIsShortWindow() && offeredCustomers.length > 1;
  const customerChips = offeredCustomers.map((customer) => (
    <Chip
      key={customer.id}
      label={customer.name}
      detail={
        customer.archived || findNamesakeIds(customers).has(customer.id)
          ? describeCustomer(customer)
          : undefined
      }
      isSelected={customer.id === selectedId}
      onPress={() => {
        selectCustomer(customer.id);
        onSelected();
      }}
    />
  ));

  function selectNewCustomer() {
    setShouldFocusName(!form.getValues('customerName'));
    selectCustomer(NEW_CUSTOMER_ID);
  }

  function createCustomer(name: string) {
    form.setValue('customerName', name, { shouldDirty: true });
    selectCustomer(NEW_CUSTOMER_ID);
    setIsPickerOpen(false);
  }

  return (
    <>
      <FieldFrame {...frame} warning={isSelectionUnknown ? t('missing.customerId') : frame.warning}>
        {isScrollable && <ChipScrollView>{customerChips}</ChipScrollView>}
        <ChoiceRow draft={draft} field="customer_id">
          {!isScrollable && customerChips}
          {hasOwnAmount(type) && (
            <Chip
              label={t('customer.create')}
              icon="person-add-outline"
              isSelected={selectedId === NEW_CUSTOMER_ID}
              onPress={selectNewCustomer}
            />
          )}
          {customers.length > 0 && (
            <IconButton
              icon="search-outline"
              variant="tinted"
              accessibilityLabel={t('common:search')}
              onPress={() => setIsPickerOpen(true)}
            />
          )}
        </ChoiceRow>
      </FieldFrame>
      {selectedId === NEW_CUSTOMER_ID && (
        <FormTextField
          control={form.control}
          name="customerName"
          label={t('customer.newName')}
          autoCapitalize="words"
          autoFocus={shouldFocusName}
        />
      )}
      {/* The chips are the customers who resemble the name in the message. */}
      {selectedId === NEW_CUSTOMER_ID && newName !== draft.parsed.customerName && (
        <SimilarCustomers name={newName} onSelect={({ id }) => selectCustomer(id)} />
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
