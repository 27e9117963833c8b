import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DateTile } from '@/features/cheques';
import { joinDetails } from '@/shared/i18n';
import { getChequeNumberKey, useCustomer, type Cheque } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import { AmountRow, Tag } from '@/shared/ui';

import { HighlightedText } from './HighlightedText';

const STATUS_TONES = { pending: 'cheque', cleared: 'payment', bounced: 'debt' } as const;

export function ChequeResult({ cheque, query }: { cheque: Cheque; query: string }) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const { currency } = useBusiness();
  const customer = useCustomer(cheque.customerId);
  const tone = STATUS_TONES[cheque.status];

  return (
    <AmountRow
      leading={<DateTile date={cheque.dueDate} tone={tone} />}
      title={customer?.name ?? t('cheque')}
      subtitle={
        <HighlightedText
          text={joinDetails([cheque.bank, cheque.number])}
          query={getChequeNumberKey(query)}
        />
      }
      amount={cheque.amount}
      currency={currency}
      trailing={<Tag tone={tone} label={t(`chequeStatuses.${cheque.status}`)} />}
      onPress={() => navigation.navigate('ChequeDetail', { chequeId: cheque.id })}
    />
  );
}
