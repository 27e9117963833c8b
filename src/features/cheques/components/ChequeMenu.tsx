import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails, useLanguage } from '@/shared/i18n';
import { addMonths, formatDate } from '@/shared/lib/dates';
import { useCustomer, type Cheque } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useFormatAmount, useWriteGuard } from '@/shared/session';
import { ActionMenu, type MenuAction } from '@/shared/ui';

import { useChequeNavigation } from '../hooks/useChequeNavigation';
import { useClearCheques } from '../hooks/useClearCheques';
import { useUpdateCheques } from '../hooks/useUpdateCheques';
import { EVENT_APPEARANCES } from '../model/appearances';

interface ChequeMenuProps {
  cheque: Cheque;
  isVisible: boolean;
  onClose: () => void;
  hasSettleActions?: boolean;
}

/** The steps that a pending cheque can take. */
export function ChequeMenu({ cheque, hasSettleActions, ...menuProps }: ChequeMenuProps) {
  const { t } = useTranslation('cheques');
  const language = useLanguage();
  const { DatePicker } = useServices();
  const customer = useCustomer(cheque.customerId);
  const formatAmount = useFormatAmount();
  const guardWrite = useWriteGuard();
  const clearCheques = useClearCheques();
  const { depositCheques, retrieveCheque, rescheduleCheque } = useUpdateCheques();
  const { openBounce, openEndorsement, openCorrection } = useChequeNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const postponedDate = addMonths(cheque.dueDate, 1);

  const settleActions: MenuAction[] = [
    {
      ...EVENT_APPEARANCES.cheque_cleared,
      label: t('clear.action'),
      onPress: () => clearCheques([cheque]),
    },
    {
      ...EVENT_APPEARANCES.cheque_bounced,
      label: t('bounce.action'),
      onPress: () => openBounce(cheque),
    },
  ];
  const inHandActions: MenuAction[] = [
    {
      ...EVENT_APPEARANCES.cheque_deposited,
      label: t('deposit.action'),
      onPress: () => depositCheques([cheque]),
    },
    {
      ...EVENT_APPEARANCES.cheque_endorsed,
      label: t('endorse.action'),
      onPress: () => openEndorsement(cheque),
    },
  ];
  const retrieveAction: MenuAction = {
    ...EVENT_APPEARANCES.cheque_retrieved,
    label: t('retrieve.action'),
    onPress: () => retrieveCheque(cheque),
  };
  const editActions: MenuAction[] = [
    {
      icon: 'time-outline',
      tone: 'warning',
      label: t('reschedule.byMonth'),
      description: t('reschedule.byMonthDate', { date: formatDate(postponedDate, language) }),
      onPress: () => rescheduleCheque(cheque, postponedDate),
    },
    {
      ...EVENT_APPEARANCES.cheque_rescheduled,
      label: t('reschedule.action'),
      onPress: () => guardWrite(() => setIsPickerOpen(true)),
    },
    {
      ...EVENT_APPEARANCES.cheque_corrected,
      label: t('correct.action'),
      onPress: () => openCorrection(cheque),
    },
  ];

  return (
    <>
      <ActionMenu
        {...menuProps}
        title={t('numberedCheque', { number: cheque.number })}
        subtitle={joinDetails([customer?.name, formatAmount(cheque.amount)])}
        actions={[
          ...(hasSettleActions ? settleActions : []),
          ...(cheque.location === 'in_hand' ? inHandActions : [retrieveAction]),
          ...editActions,
        ]}
      />
      {isPickerOpen && (
        <DatePicker
          title={t('reschedule.action')}
          value={cheque.dueDate}
          onSelect={(dueDate) => {
            setIsPickerOpen(false);
            rescheduleCheque(cheque, dueDate);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
