import { useEffect } from 'react';

import type { StackScreenProps } from '@/shared/navigation';
import { useCustomer } from '@/shared/outbox';
import { useServices } from '@/shared/services';

import { MissingCustomer } from '../components/MissingCustomer';
import { QuickEntrySheet } from '../components/quickEntry/QuickEntrySheet';

export function QuickEntryScreen({ route }: StackScreenProps<'QuickEntry'>) {
  const { customerId, type, refusedClientId } = route.params;
  const customer = useCustomer(customerId);
  const { toast } = useServices();

  // The previous entry's toast would cover the keypad, with its Undo in the place of a key.
  useEffect(() => {
    toast.dismiss();
  }, [toast]);

  if (!customer) return <MissingCustomer />;
  return (
    <QuickEntrySheet customer={customer} initialType={type} refusedClientId={refusedClientId} />
  );
}
