import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/shared/lib/dates';
import { useLedger, type Cheque } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import type { Tone } from '@/shared/theme';
import { AmountRow, PendingSyncTag, Text } from '@/shared/ui';

import { useChequeNavigation } from '../../hooks/useChequeNavigation';
import { DateTile } from '../DateTile';

interface ChequeRowProps {
  cheque: Cheque;
  date: CalendarDate;
  tone: Tone;
}

export function ChequeRow({ cheque, date, tone }: ChequeRowProps) {
  const { t } = useTranslation(['cheques', 'common']);
  const { customersById, unsyncedIds } = useLedger();
  const { currency } = useBusiness();
  const { openCheque } = useChequeNavigation();

  return (
    <AmountRow
      leading={<DateTile date={date} tone={tone} />}
      title={customersById.get(cheque.customerId)?.name ?? t('common:cheque')}
      subtitle={
        <>
          <Text variant="secondary" color="textSecondary">
            {t('bankAndNumber', { bank: cheque.bank, number: cheque.number })}
          </Text>
          {unsyncedIds.has(cheque.id) && <PendingSyncTag />}
        </>
      }
      currency={currency}
      amount={cheque.amount}
      onPress={() => openCheque(cheque)}
    />
  );
}
