import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, Chip, ChipGroup, IconButton, ModalSheet, Row, SearchField } from '@/shared/ui';

import { useLedgerNavigation } from '../../hooks/useLedgerNavigation';
import {
  CUSTOMER_FILTERS,
  CUSTOMER_SORT_ORDERS,
  DEFAULT_LIST_OPTIONS,
  type ListOptions,
} from '../../model/customerList';

export interface ListOptionsProps {
  options: ListOptions;
  onChangeOptions: (changes: Partial<ListOptions>) => void;
}

/** The search field, the filter and add buttons, and a removable chip for each option that is set. */
export const SearchBar = memo(function SearchBar({ options, onChangeOptions }: ListOptionsProps) {
  const { t } = useTranslation(['ledger', 'common']);
  const { openCustomerForm } = useLedgerNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const labels = {
    filter: t(`filters.${options.filter}`),
    sortOrder: t(`sortOrders.${options.sortOrder}`),
  };
  const changedKeys = (['filter', 'sortOrder'] as const).filter(
    (key) => options[key] !== DEFAULT_LIST_OPTIONS[key],
  );

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <Row>
        <SearchField
          label={t('search.label')}
          value={options.query}
          onChange={(query) => onChangeOptions({ query })}
          style={styles.searchField}
        />
        <IconButton
          icon="options-outline"
          accessibilityLabel={t('listOptions.title')}
          onPress={openSheet}
        />
        {options.query === '' && (
          <IconButton
            icon="add"
            variant="filled"
            accessibilityLabel={t('addCustomer')}
            onPress={openCustomerForm}
          />
        )}
      </Row>
      {changedKeys.length > 0 && (
        <Row isWrapping>
          {changedKeys.map((key) => (
            <Chip
              key={key}
              icon="close"
              label={labels[key]}
              accessibilityLabel={t('listOptions.remove', { option: labels[key] })}
              onPress={() => onChangeOptions({ [key]: DEFAULT_LIST_OPTIONS[key] })}
            />
          ))}
        </Row>
      )}
      <ModalSheet
        title={t('listOptions.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        footer={<Button label={t('common:done')} onPress={() => setIsSheetVisible(false)} />}
      >
        <ChipGroup
          label={t('listOptions.filter')}
          options={CUSTOMER_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={options.filter}
          onChange={(filter) => onChangeOptions({ filter })}
        />
        <ChipGroup
          label={t('listOptions.sortOrder')}
          options={CUSTOMER_SORT_ORDERS.map((value) => ({
            value,
            label: t(`sortOrders.${value}`),
          }))}
          value={options.sortOrder}
          onChange={(sortOrder) => onChangeOptions({ sortOrder })}
        />
      </ModalSheet>
    </>
  );
});

const styles = StyleSheet.create({
  searchField: { flex: 1 },
});
