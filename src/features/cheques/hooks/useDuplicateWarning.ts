import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import { useCustomer, type Cheque } from '@/shared/outbox';
import { useFormatAmount } from '@/shared/session';

import { useServerDuplicates } from '../api/chequeQueries';
import { findDuplicates, type ChequeIdentity } from '../model/duplicates';

interface DuplicateCheck extends ChequeIdentity {
  /** The id that the new cheque takes. It is in the ledger while the form closes. */
  clientId: string;
  knownCheques: readonly Cheque[];
  /** A second deposit is meant to repeat a bounced cheque. */
  isRedeposit?: boolean;
}

/** Describes a recorded cheque with the same bank and number, if there is one. */
export function useDuplicateWarning(check: DuplicateCheck): string | undefined {
  const { bank, number, clientId, knownCheques, isRedeposit } = check;
  const { t } = useTranslation(['cheques', 'common']);
  const language = useLanguage();
  const formatAmount = useFormatAmount();
  const localDuplicates = useMemo(
    () => findDuplicates(knownCheques, { bank, number }),
    [knownCheques, bank, number],
  );
  // The server's response can be for text that has changed since.
  const serverDuplicates = findDuplicates(useServerDuplicates(check), { bank, number });
  const duplicate = [...localDuplicates, ...serverDuplicates].find(
    ({ id, status }) => id !== clientId && !(isRedeposit && status === 'bounced'),
  );
  const customer = useCustomer(duplicate?.customerId);

  if (!duplicate || !customer) return undefined;
  return t('form.duplicate', {
    name: customer.name,
    amount: formatAmount(duplicate.amount),
    date: formatDate(duplicate.dueDate, language),
    status: t(`common:chequeStatuses.${duplicate.status}`),
  });
}
