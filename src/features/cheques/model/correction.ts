import type { Cheque, ChequeChanges, ChequeFields, WriteOfKind } from '@/shared/outbox/model';

/** Changing one of these changes the cheque's entries. */
const ENTRY_FIELDS = ['customerId', 'amount', 'occurredOn', 'note', 'alreadyDeducted'] as const;
const UPDATE_FIELDS = ['dueDate', 'bank', 'number', 'drawerName'] as const;

interface Correction {
  clientId: string;
  cheque: Cheque;
  original: Required<ChequeFields>;
  values: Required<ChequeFields>;
}

/** Returns an update where that suffices, else a correction, or null if nothing would change. */
export function buildCorrectionWrite({
  clientId,
  cheque,
  original,
  values,
}: Correction): WriteOfKind<'updateCheque' | 'correctCheque'> | null {
  const isChanged = (name: keyof ChequeFields) => values[name] !== original[name];
  if (cheque.status === 'cleared' || ENTRY_FIELDS.some(isChanged)) {
    return { kind: 'correctCheque', clientId, cheque, ...values };
  }
  const changedNames = UPDATE_FIELDS.filter(isChanged);
  if (changedNames.length === 0) return null;
  const changes: ChequeChanges = Object.fromEntries(
    changedNames.map((name) => [name, values[name]]),
  );
  return { kind: 'updateCheque', clientId, cheque, changes };
}
