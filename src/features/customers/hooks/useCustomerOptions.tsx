import { useMemo } from 'react';

import { useLedger, type Customer } from '@/shared/outbox';
import { Avatar, type SelectOption } from '@/shared/ui';

import { useDescribeCustomer } from './useDescribeCustomer';

function compareCustomers(first: Customer, second: Customer): number {
  return Number(first.archived) - Number(second.archived) || second.balance - first.balance;
}

/** Lists the largest balances first, as the Ledger does, and archived customers last. */
export function useCustomerOptions(): SelectOption[] {
  const { customers } = useLedger();
  const describeCustomer = useDescribeCustomer();

  return useMemo(
    () =>
      [...customers].sort(compareCustomers).map((customer) => ({
        value: customer.id,
        label: customer.name,
        description: describeCustomer(customer),
        keywords: customer.phoneE164 ?? undefined,
        leading: <Avatar name={customer.name} />,
      })),
    [customers, describeCustomer],
  );
}
