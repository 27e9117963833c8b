import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryRule } from '@/shared/lib/entryCategories';
import { isPendingAt, useLedgerContext, type LedgerState } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useFormatAmount } from '@/shared/session';

import { findLimitViolation } from '../model/debtLimit';

/** Returns the customers whom a pull put past a warn limit while this phone had a debt pending. */
function findPassedLimits(state: LedgerState, { snapshot, outbox, view }: LedgerState) {
  if (!snapshot || state.snapshot?.revision === snapshot.revision) return [];
  const customerIds = outbox
    .filter((write) => isPendingAt(write, snapshot.revision))
    .flatMap((write) =>
      'type' in write && getCategoryRule(write).isLimited ? write.customerId : [],
    );

  return [...new Set(customerIds)].flatMap((id) => {
    const previous = view.customersById.get(id);
    const customer = state.view.customersById.get(id);
    if (!previous || !customer || findLimitViolation(previous, 0)) return [];
    const violation = findLimitViolation(customer, 0);
    return violation?.mode === 'warn' ? [{ name: customer.name, ...violation }] : [];
  });
}

/** Tells the member when a debt that was within the limit on this phone turns out not to be. */
export function useLimitNotice(): void {
  const { t } = useTranslation(['entries', 'common']);
  const { dialogs } = useServices();
  const ledger = useLedgerContext();
  const formatAmount = useFormatAmount();

  useEffect(
    () =>
      ledger.state.subscribe((state, previousState) => {
        const messages = findPassedLimits(state, previousState).map(
          ({ name, excessAmount, limitAmount }) =>
            t('limit.passedAfterSync', {
              name,
              excess: formatAmount(excessAmount),
              limit: formatAmount(limitAmount),
            }),
        );
        if (messages.length === 0) return;
        void dialogs.alert({
          title: t('limit.warnTitle'),
          message: messages.join('\n'),
          confirmLabel: t('common:ok'),
        });
      }),
    [ledger, dialogs, formatAmount, t],
  );
}
