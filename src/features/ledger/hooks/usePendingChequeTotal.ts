import { sumAmounts, type MinorUnits } from '@/shared/lib/money';
import { usePendingCheques } from '@/shared/outbox';

/** Returns how much of what a customer has paid is in cheques that have not cleared. */
export function usePendingChequeTotal(customerId: string): MinorUnits {
  const cheques = usePendingCheques().filter((cheque) => cheque.customerId === customerId);
  return sumAmounts(cheques.map((cheque) => cheque.amount));
}
