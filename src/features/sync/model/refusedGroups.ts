import { getRecordIds, type RefusedWrite } from '@/shared/outbox/model';

/** A refused write, and the writes that cannot be sent without it. */
export interface RefusedGroup {
  write: RefusedWrite;
  dependents: RefusedWrite[];
}

/** The server already has the effect of a write refused with one of these codes. */
const FINAL_CODES = ['already_undone', 'client_id_reused'];

/** `writes` are in outbox order, in which a write follows those that it depends on. */
export function groupRefusedWrites(writes: RefusedWrite[]): RefusedGroup[] {
  const groupsByClientId = new Map<string, RefusedGroup>();
  for (const write of writes) {
    const group = getRecordIds(write)
      .map((id) => groupsByClientId.get(id))
      .find(Boolean);
    group?.dependents.push(write);
    groupsByClientId.set(write.clientId, group ?? { write, dependents: [] });
  }
  return [...new Set(groupsByClientId.values())];
}

export function canRetry({ write }: RefusedGroup): boolean {
  return !FINAL_CODES.includes(write.refusal.code);
}

export function canCorrect(group: RefusedGroup): boolean {
  const { write, dependents } = group;
  if (!canRetry(group)) return false;
  if (write.kind === 'createCustomer') return true;
  if (write.kind === 'updateCustomer') return write.changes.archived === undefined;
  // An undo or a bounce carries the amount, which a correction would make wrong.
  return (write.kind === 'createEntry' || write.kind === 'createCheque') && dependents.length === 0;
}
