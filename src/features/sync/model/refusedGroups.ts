import { getRecordIds, type RefusedWrite } from '@/shared/outbox/model';

/** A refused write, and the writes that cannot be sent without it. */
export interface RefusedGroup {
  write: RefusedWrite;
  dependents: RefusedWrite[];
}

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
