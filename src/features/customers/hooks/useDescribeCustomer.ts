import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatBalance } from '@/features/entries';
import { joinDetails } from '@/shared/i18n';
import { useLedger, type Customer } from '@/shared/outbox';

import { useFormatIdentity } from './useFormatIdentity';
import { findNamesakeIds } from '../model/namesakes';

/** Returns the line under a name wherever a customer is chosen. It differs between namesakes. */
export function useDescribeCustomer(): (customer: Customer) => string {
  const { t } = useTranslation('ledger');
  const { customers } = useLedger();
  const formatBalance = useFormatBalance();
  const formatIdentity = useFormatIdentity();

  return useCallback(
    (customer) =>
      joinDetails([
        formatBalance(customer.balance),
        findNamesakeIds(customers).has(customer.id) && formatIdentity(customer),
        customer.archived && t('tags.archived'),
      ]),
    [t, customers, formatBalance, formatIdentity],
  );
}
