import { useTranslation } from 'react-i18next';

import type { MinorUnits } from '@/shared/lib/money';
import type { Customer } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useFormatAmount, useIsOwner } from '@/shared/session';

import { findLimitViolation } from '../model/debtLimit';

/**
 * Returns a function that resolves to whether a debt may be saved. Past the customer's limit it
 * asks first in warn mode, and explains the refusal in block mode.
 */
export function useLimitCheck(): (customer: Customer, debtAmount: MinorUnits) => Promise<boolean> {
  const { t } = useTranslation(['entries', 'common']);
  const { dialogs } = useServices();
  const formatAmount = useFormatAmount();
  const isOwner = useIsOwner();

  return async (customer, debtAmount) => {
    const violation = findLimitViolation(customer, debtAmount);
    if (!violation) return true;

    const message = t('limit.excess', {
      name: customer.name,
      excess: formatAmount(violation.excessAmount),
      limit: formatAmount(violation.limitAmount),
    });
    if (violation.mode === 'warn') {
      return dialogs.confirm({
        title: t('limit.warnTitle'),
        message,
        confirmLabel: t('limit.saveAnyway'),
        cancelLabel: t('common:cancel'),
      });
    }
    await dialogs.alert({
      title: t('limit.blockTitle'),
      message: `${message} ${t(isOwner ? 'limit.ownerAdvice' : 'limit.recorderAdvice')}`,
      confirmLabel: t('common:ok'),
    });
    return false;
  };
}
