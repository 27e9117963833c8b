import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useEnqueue, type CustomerFields } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useDiscardGuard } from '@/shared/ui';

/** Returns a mutation that queues a sheet's changes to a customer, and closes the sheet. */
export function useSaveCustomerChanges(customerId: string, isFormDirty: boolean) {
  const navigation = useNavigation();
  const { createId } = useServices();
  const enqueue = useEnqueue();
  const disableDiscardGuard = useDiscardGuard(isFormDirty);

  return useMutation({
    async mutationFn(changes: Partial<CustomerFields>) {
      if (Object.keys(changes).length > 0) {
        await enqueue({ kind: 'updateCustomer', clientId: createId(), customerId, changes });
      }
      disableDiscardGuard();
      navigation.goBack();
    },
  });
}
