import type { Entry } from '@/features/entries';
import type { Schemas } from '@/shared/api';
import type { MinorUnits } from '@/shared/lib/money';
import type { Cheque } from '@/shared/outbox/model';

export type ActivityAction = Schemas['ActivityAction'];

export interface Activity {
  id: string;
  action: ActivityAction;
  at: string;
  memberName: string;
  customerId: string | null;
  /** The name of the customer, member or business that was changed. */
  targetName: string | null;
  amount: MinorUnits | null;
  changedFields: string[];
  /** The entry that the action created, in its current state. Undo reverses this one. */
  entry: Entry | null;
  cheque: Cheque | null;
  isPendingSync: boolean;
}
