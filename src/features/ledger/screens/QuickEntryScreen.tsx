import type { StackScreenProps } from '@/shared/navigation';
import { useCustomer } from '@/shared/outbox';

import { MissingCustomer } from '../components/MissingCustomer';
import { QuickEntrySheet } from '../components/quickEntry/QuickEntrySheet';

export function QuickEntryScreen({ route }: StackScreenProps<'QuickEntry'>) {
  const { customerId, type, refusedClientId } = route.params;
  const customer = useCustomer(customerId);

  if (!customer) return <MissingCustomer />;
  return (
    <QuickEntrySheet customer={customer} initialType={type} refusedClientId={refusedClientId} />
  );
}
