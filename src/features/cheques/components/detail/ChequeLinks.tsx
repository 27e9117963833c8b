import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCustomer, type Cheque } from '@/shared/outbox';
import { sizes } from '@/shared/theme';
import { IconBadge, ListRow, SettingsGroup } from '@/shared/ui';

import { CustomerSummaryRow } from '../CustomerSummaryRow';

/** Rows that open the cheque's customer, and its entry with the note and the receipt. */
export function ChequeLinks({ cheque: { id, customerId } }: { cheque: Cheque }) {
  const { t } = useTranslation('cheques');
  const navigation = useNavigation();
  const customer = useCustomer(customerId);

  if (!customer) return null;
  return (
    <SettingsGroup>
      <CustomerSummaryRow
        customer={customer}
        onPress={() => navigation.navigate('CustomerDetail', { customerId }, { pop: true })}
      />
      <ListRow
        hasChevron
        leading={<IconBadge icon="receipt-outline" tone="neutral" size={sizes.avatar} />}
        title={t('detail.paymentEntry')}
        onPress={() => navigation.navigate('EntryDetail', { entryId: id }, { pop: true })}
      />
    </SettingsGroup>
  );
}
