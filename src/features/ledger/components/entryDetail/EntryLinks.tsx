import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ENTRY_APPEARANCES, type EntryWithCheque } from '@/features/entries';
import { useLanguage } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import { useCustomer } from '@/shared/outbox';
import { sizes } from '@/shared/theme';
import { Avatar, IconBadge, ListRow, SettingsGroup } from '@/shared/ui';

import { useBalanceDescription } from '../../hooks/useBalanceDescription';

/** Rows that open the entry's customer and cheque. */
export function EntryLinks({ entry: { cheque, customerId } }: { entry: EntryWithCheque }) {
  const { t } = useTranslation(['ledger', 'entries']);
  const language = useLanguage();
  const navigation = useNavigation();
  const customer = useCustomer(customerId);
  const balanceDescription = useBalanceDescription(customer?.balance ?? 0);

  if (!customer) return null;
  return (
    <SettingsGroup>
      <ListRow
        hasChevron
        title={customer.name}
        subtitle={balanceDescription}
        leading={<Avatar name={customer.name} />}
        onPress={() =>
          navigation.navigate('CustomerDetail', { customerId: customer.id }, { pop: true })
        }
      />
      {cheque && (
        <ListRow
          hasChevron
          title={t('entries:cheque', { number: cheque.number })}
          subtitle={t('entry.chequeDue', {
            bank: cheque.bank,
            dueDate: formatDate(cheque.dueDate, language),
          })}
          leading={<IconBadge {...ENTRY_APPEARANCES.cheque} size={sizes.avatar} />}
          onPress={() =>
            navigation.navigate('ChequeDetail', { chequeId: cheque.id }, { pop: true })
          }
        />
      )}
    </SettingsGroup>
  );
}
