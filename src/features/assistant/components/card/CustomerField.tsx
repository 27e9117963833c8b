import { useMemo, useState, type ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerPicker, type Draft } from '@/features/drafts';
import { useLedger } from '@/shared/outbox';
import {
  Chip,
  ChipScrollView,
  FieldFrame,
  FormTextField,
  IconButton,
  Row,
  useIsShortWindow,
} from '@/shared/ui';

import type { CardForm } from '../../hooks/useCardForm';
import { NEW_CUSTOMER_ID } from '../../model/cardForm';
import { listSuggestedCustomerIds } from '../../model/suggestedCustomers';

interface CustomerFieldProps extends ComponentProps<typeof FieldFrame> {
  form: CardForm;
  draft: Draft;
  /** Called after a tap on a customer's chip. */
  onSelected: () => void;
}

export function CustomerField({ form, draft, onSelected, ...frame }: CustomerFieldProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const { customers, customersById } = useLedger();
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
  const customerChips = offeredCustomers.map(({ id, name }) => (
    <Chip
      key={id}
      label={name}
      isSelected={id === selectedId}
      onPress={() => {
        selectCustomer(id);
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
        <Row isWrapping>
          {!isScrollable && customerChips}
          <Chip
            label={t('customer.create')}
            icon="person-add-outline"
            isSelected={selectedId === NEW_CUSTOMER_ID}
            onPress={selectNewCustomer}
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
          autoFocus={shouldFocusName}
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
