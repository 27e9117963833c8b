import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { joinDetails, useLanguage } from '@/shared/i18n';
import { formatShortDate } from '@/shared/lib/dates';
import { useLedger } from '@/shared/outbox';
import { useFormatAmount, useToday } from '@/shared/session';
import { Chip, ChipScrollView, FieldFrame } from '@/shared/ui';

import type { CardFieldProps } from './types';
import { EDIT_OPTIONS } from '../../../hooks/useCardForm';

/** Chooses the pending cheque of the card's customer that has cleared or bounced. */
export function ChequeField({ form, ...frame }: Omit<CardFieldProps, 'draft'>) {
  const { t } = useTranslation('assistant');
  const language = useLanguage();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const [customerId, chequeId] = useWatch({
    control: form.control,
    name: ['customerId', 'chequeId'],
  });
  const cheques = useLedger().pendingCheques.filter((cheque) => cheque.customerId === customerId);
  if (customerId === null) return null;
  if (cheques.length === 0) return <FieldFrame {...frame} warning={t('card.noPendingCheque')} />;

  const hasSelection = cheques.some((cheque) => cheque.id === chequeId);
  return (
    <FieldFrame {...frame} warning={hasSelection ? undefined : t('missing.chequeId')}>
      <ChipScrollView>
        {cheques.map(({ id, amount, number, dueDate }) => (
          <Chip
            key={id}
            label={formatAmount(amount)}
            detail={joinDetails([
              t('card.chequeNumber', { number }),
              formatShortDate(dueDate, language, today),
            ])}
            isSelected={id === chequeId}
            onPress={() => form.setValue('chequeId', id, EDIT_OPTIONS)}
          />
        ))}
      </ChipScrollView>
    </FieldFrame>
  );
}
