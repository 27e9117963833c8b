import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import { useCustomer } from '@/shared/outbox';
import { useFormatAmount } from '@/shared/session';

import { useChequesByNumber } from '../api/chequeQueries';
import { findDuplicates, type ChequeIdentity } from '../model/duplicates';

interface DuplicateCheck extends ChequeIdentity {
  /** The id that a new cheque takes, or that of the cheque being corrected. */
  clientId: string;
  /** A second deposit is meant to repeat a bounced cheque. */
  isRedeposit?: boolean;
}

/** Describes a recorded cheque with the same bank and number, if there is one. */
export function useDuplicateWarning(check: DuplicateCheck): string | undefined {
  const { bank, number, clientId, isRedeposit } = check;
  const { t } = useTranslation(['cheques', 'common']);
  const language = useLanguage();
  const formatAmount = useFormatAmount();
  // The saved cheque is in the ledger while its form closes.
  const duplicate = findDuplicates(useChequesByNumber(number), { bank, number })
    .filter(({ id, correctsChequeId }) => id !== clientId && correctsChequeId !== clientId)
    .find(({ status }) => !(isRedeposit && status === 'bounced'));
  const customer = useCustomer(duplicate?.customerId);

  if (!duplicate || !customer) return undefined;
  return t('form.duplicate', {
    name: customer.name,
    amount: formatAmount(duplicate.amount),
    date: formatDate(duplicate.dueDate, language),
    status: t(`common:chequeStatuses.${duplicate.status}`),
  });
}
