import type { EntryWithCheque } from '@/features/entries';
import type { Schemas } from '@/shared/api';
import type { MinorUnits } from '@/shared/lib/money';
import type { Tone } from '@/shared/theme';
import type { IconName } from '@/shared/ui';

export type ActivityAction = Schemas['ActivityAction'];

/** A row of the log, in the reader's language. */
export interface Activity {
  id: string;
  at: string;
  memberName: string;
  /** The name of the customer, member or business that was changed. */
  targetName: string | null;
  label: string;
  icon: IconName;
  tone: Tone;
  amount?: MinorUnits;
  details: string[];
  customerId: string | null;
  /** The entry that the row opens, in its current state. */
  entry: EntryWithCheque | null;
  /** Whether the action created `entry`, which Undo then reverses. */
  isEntryCreation: boolean;
  isPendingSync: boolean;
}
