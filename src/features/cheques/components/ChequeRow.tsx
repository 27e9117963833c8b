import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/shared/i18n';
import { getChequeState, useLedger, type Cheque } from '@/shared/outbox';
import { useBusiness, useToday } from '@/shared/session';
import {
  Amount,
  ListRow,
  PendingSyncTag,
  Tag,
  Text,
  useIsAmountBelow,
  useRowLayout,
} from '@/shared/ui';

import { ChequeTag } from './ChequeTag';
import { DateTile } from './DateTile';
import { STATE_APPEARANCES } from '../model/appearances';
import { getDueTone } from '../model/dueDates';

interface ChequeRowProps extends Pick<ComponentProps<typeof ListRow>, 'accessory' | 'onPress'> {
  cheque: Cheque;
  isDuplicate?: boolean;
}

/** A cheque, with its due date or the date on which it cleared or bounced. */
export function ChequeRow({ cheque, isDuplicate, accessory, onPress }: ChequeRowProps) {
  const { t } = useTranslation(['cheques', 'common']);
  const { customersById, unsyncedIds } = useLedger();
  const { currency } = useBusiness();
  const today = useToday();
  const isNarrow = useRowLayout() !== 'regular';
  const isAmountBelow = useIsAmountBelow(cheque.amount, currency) || isNarrow;
  const state = getChequeState(cheque);
  const tone =
    state === 'pending' ? getDueTone(cheque.dueDate, today) : STATE_APPEARANCES[state].tone;

  return (
    <ListRow
      leading={<DateTile date={cheque.settledOn ?? cheque.dueDate} tone={tone} />}
      title={customersById.get(cheque.customerId)?.name ?? t('common:cheque')}
      titleLineCount={2}
      subtitle={
        <>
          <Text variant="secondary" color="textSecondary">
            {joinDetails([cheque.bank, cheque.number])}
          </Text>
          {isDuplicate && <Tag tone="warning" icon="copy-outline" label={t('tags.duplicate')} />}
          {unsyncedIds.has(cheque.id) && <PendingSyncTag />}
        </>
      }
      isTrailingBelow={isAmountBelow}
      trailing={
        <>
          <Amount
            amount={cheque.amount}
            currency={currency}
            align={isAmountBelow ? 'start' : 'end'}
            isStruckThrough={cheque.isCancelled}
          />
          <ChequeTag cheque={cheque} />
        </>
      }
      accessory={accessory}
      onPress={onPress}
    />
  );
}
