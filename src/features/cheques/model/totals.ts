import { sumAmounts, type MinorUnits } from '@/shared/lib/money';
import type { Cheque } from '@/shared/outbox/model';

export function sumCheques(cheques: readonly Pick<Cheque, 'amount'>[]): MinorUnits {
  return sumAmounts(cheques.map((cheque) => cheque.amount));
}
