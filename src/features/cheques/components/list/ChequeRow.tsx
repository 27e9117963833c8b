import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/shared/lib/dates';
import { useLedger, type Cheque } from '@/shared/outbox';
import type { Tone } from '@/shared/theme';
import { Tag, Text } from '@/shared/ui';

import { useChequeNavigation } from '../../hooks/useChequeNavigation';
import { AmountRow } from '../AmountRow';
import { DateTile } from '../DateTile';

interface ChequeRowProps {
  cheque: Cheque;
  date: CalendarDate;
  tone: Tone;
}

export function ChequeRow({ cheque, date, tone }: ChequeRowProps) {
  const { t } = useTranslation(['cheques', 'common']);
  const { customersById, unsyncedIds } = useLedger();
  const { openCheque } = useChequeNavigation();

  return (
    <AmountRow
      leading={<DateTile date={date} tone={tone} />}
      title={customersById.get(cheque.customerId)?.name ?? t('common:cheque')}
      titleLineCount={2}
      subtitle={
        <>
          <Text variant="secondary" color="textSecondary">
            {t('bankAndNumber', { bank: cheque.bank, number: cheque.number })}
          </Text>
          {unsyncedIds.has(cheque.id) && (
            <Tag icon="time-outline" label={t('common:pendingSync')} />
          )}
        </>
      }
      amount={cheque.amount}
      onPress={() => openCheque(cheque)}
    />
  );
}
