import { useMutation } from '@tanstack/react-query';

import { hasErrorCode } from '@/shared/api';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { useServices } from '@/shared/services';
import { useBusiness } from '@/shared/session';

import { useSubmitReceipt } from '../api/useSubmitReceipt';

type CheckoutAction = 'purchase' | 'restore';

/** `unconfirmed` means that the store issued a receipt and no response came from the server. */
type CheckoutFailure = 'cancelled' | 'nothingToRestore' | 'storeFailed' | 'refused' | 'unconfirmed';

export interface Checkout {
  startAction(action: CheckoutAction): Promise<void>;
  pendingAction: CheckoutAction | null;
  failure: CheckoutFailure | null;
}

export function useCheckout(onActivated: () => void): Checkout {
  const { billing } = useServices();
  const business = useBusiness();
  const submission = useSubmitReceipt();

  async function activateSubscription(receipt: string): Promise<CheckoutFailure | null> {
    try {
      const { subscriptionStatus } = await submission.mutateAsync(receipt);
      return subscriptionStatus === 'active' ? null : 'nothingToRestore';
    } catch (error) {
      return hasErrorCode(error, 'validation_failed') ? 'refused' : 'unconfirmed';
    }
  }

  async function runAction(action: CheckoutAction): Promise<CheckoutFailure | null> {
    try {
      const isPurchase = action === 'purchase';
      const receipt = await (isPurchase ? billing.purchase(business.id) : billing.restore());
      if (receipt === null) return isPurchase ? 'cancelled' : 'nothingToRestore';
      return await activateSubscription(receipt);
    } catch {
      return 'storeFailed';
    }
  }

  const { mutateAsync, isPending, variables, data } = useMutation({ mutationFn: runAction });
  const startAction = useSingleFlight(async (action: CheckoutAction) => {
    // A callback that is passed here does not run once the screen has closed.
    await mutateAsync(action, { onSuccess: (failure) => failure === null && onActivated() });
  });

  return { startAction, pendingAction: isPending ? variables : null, failure: data ?? null };
}
