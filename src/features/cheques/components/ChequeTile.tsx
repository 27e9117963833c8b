import { useTranslation } from 'react-i18next';

import type { Customer } from '@/shared/outbox';
import { ActionTile } from '@/shared/ui';

import { useChequeNavigation } from '../hooks/useChequeNavigation';

export function ChequeTile({ customer }: { customer: Customer }) {
  const { t } = useTranslation(['cheques', 'common']);
  const { openChequeForm } = useChequeNavigation();

  return (
    <ActionTile
      icon="card-outline"
      label={t('common:cheque')}
      accessibilityLabel={t('add')}
      onPress={() => openChequeForm({ customerId: customer.id })}
    />
  );
}
