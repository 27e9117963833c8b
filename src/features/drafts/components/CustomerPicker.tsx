import { useTranslation } from 'react-i18next';

import { useCustomerOptions } from '@/features/customers';
import { PickerSheet } from '@/shared/ui';

interface CustomerPickerProps {
  selectedId: string | null;
  onSelect: (customerId: string) => void;
  onCreate: (name: string) => void;
  onClose: () => void;
}

export function CustomerPicker({ selectedId, onSelect, onCreate, onClose }: CustomerPickerProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const options = useCustomerOptions();

  return (
    <PickerSheet
      isVisible
      title={t('common:customer')}
      options={options}
      value={selectedId}
      onSelect={onSelect}
      onClose={onClose}
      getEmptyAction={(name) => ({ label: t('customer.create'), onPress: () => onCreate(name) })}
    />
  );
}
