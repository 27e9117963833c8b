import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLedger } from '@/shared/outbox';
import { useFormatAmount } from '@/shared/session';
import { Avatar, PickerSheet } from '@/shared/ui';

interface CustomerPickerProps {
  selectedId: string | null;
  onSelect: (customerId: string) => void;
  onCreate: (name: string) => void;
  onClose: () => void;
}

export function CustomerPicker({ selectedId, onSelect, onCreate, onClose }: CustomerPickerProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const { customers } = useLedger();
  const formatAmount = useFormatAmount();
  const options = useMemo(
    () =>
      [...customers]
        .sort((first, second) => second.balance - first.balance)
        .map(({ id, name, balance }) => ({
          value: id,
          label: name,
          description: formatAmount(balance),
          leading: <Avatar name={name} />,
        })),
    [customers, formatAmount],
  );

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
