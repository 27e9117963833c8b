import { useTranslation } from 'react-i18next';

import { extractDigits } from '@/shared/lib/digits';
import type { ButtonAction } from '@/shared/ui';

import { useLedgerNavigation } from './useLedgerNavigation';

const MIN_PHONE_DIGIT_COUNT = 8;

/** Offers to add `query` as a customer, unless it is a number too short to be a phone number. */
export function useAddCustomerAction(query: string): ButtonAction | undefined {
  const { t } = useTranslation('ledger');
  const { openCustomerForm } = useLedgerNavigation();

  if (!/\p{L}/u.test(query) && extractDigits(query).length < MIN_PHONE_DIGIT_COUNT)
    return undefined;
  return {
    label: t('search.addCustomer'),
    icon: 'add',
    onPress: () => openCustomerForm({ initialName: query }),
  };
}
