import { useMemo } from 'react';

import { useFormatBalance } from '@/features/entries';
import { useLedger, type Customer } from '@/shared/outbox';
import { Avatar, type SelectOption } from '@/shared/ui';

function compareCustomers(first: Customer, second: Customer): number {
  return Number(first.archived) - Number(second.archived) || second.balance - first.balance;
}

/** Lists the largest balances first, as the Ledger does, and archived customers last. */
export function useCustomerOptions(): SelectOption[] {
  const { customers } = useLedger();
  const formatBalance = useFormatBalance();

  return useMemo(
    () =>
      [...customers].sort(compareCustomers).map((customer) => ({
        value: customer.id,
        label: customer.name,
        description: formatBalance(customer.balance),
        keywords: customer.phoneE164 ?? undefined,
        leading: <Avatar name={customer.name} />,
      })),
    [customers, formatBalance],
  );
}
