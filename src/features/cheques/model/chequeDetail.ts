import { applyWriteToCheque, buildEntries, parseEntry, type Entry } from '@/features/entries';
import type { Schemas } from '@/shared/api';
import { buildCheque, type Cheque, type OutboxWrite } from '@/shared/outbox/model';
import type { Member } from '@/shared/session';

import { getChequeState } from './localCheques';

export const EVENT_APPEARANCES = {
  cheque_recorded: { icon: 'card-outline', tone: 'cheque' },
  cheque_cleared: { icon: 'checkmark', tone: 'payment' },
  cheque_bounced: { icon: 'close', tone: 'debt' },
  cheque_bounce_undone: { icon: 'arrow-undo-outline', tone: 'neutral' },
  cheque_cancelled: { icon: 'arrow-undo-outline', tone: 'neutral' },
} as const;

type ChequeAction = keyof typeof EVENT_APPEARANCES;

export interface ChequeEvent {
  action: ChequeAction;
  memberName: string;
  at: string;
  isPendingSync: boolean;
}

/** What the device knows about one cheque. */
export interface ChequeSources {
  /** Absent until it is fetched, and possibly out of date while offline. */
  detail: Schemas['ChequeDetail'] | undefined;
  /** This device's writes to the cheque that `detail` may lack, oldest first. */
  writes: readonly OutboxWrite[];
  member: Member;
}

function getWrittenCheque(write: OutboxWrite): Cheque | null {
  if (write.kind === 'createCheque') return buildCheque(write);
  return 'cheque' in write ? write.cheque : null;
}

/**
 * Returns the state of a cheque that the ledger does not list as pending, from `copies` in order of
 * trust. A copy that is still pending is probably out of date, so a settled one takes precedence.
 */
export function resolveCheque(
  copies: readonly (Cheque | undefined)[],
  writes: readonly OutboxWrite[],
): Cheque | undefined {
  const candidates = [...copies, ...writes.map(getWrittenCheque)].flatMap((copy) =>
    copy ? [writes.reduce<Cheque>(applyWriteToCheque, copy)] : [],
  );
  return candidates.find((cheque) => getChequeState(cheque) !== 'pending') ?? candidates[0];
}

function isChequeAction(action: string): action is ChequeAction {
  return action in EVENT_APPEARANCES;
}

function getWriteAction(write: OutboxWrite): ChequeAction {
  switch (write.kind) {
    case 'clearCheque':
      return 'cheque_cleared';
    case 'bounceCheque':
      return 'cheque_bounced';
    case 'undoEntry':
      return write.entry.type === 'cheque_bounce' ? 'cheque_bounce_undone' : 'cheque_cancelled';
    default:
      return 'cheque_recorded';
  }
}

/** Returns who did what and when, oldest first. */
export function listEvents({ detail, writes, member }: ChequeSources): ChequeEvent[] {
  const rows = detail?.events ?? [];
  const loadedEvents = rows.flatMap(({ action, memberName, at }) =>
    isChequeAction(action) ? [{ action, memberName, at, isPendingSync: false }] : [],
  );
  const localEvents = writes
    .filter((write) => !rows.some((row) => row.clientId === write.clientId))
    .map((write) => ({
      action: getWriteAction(write),
      memberName: member.displayName,
      at: write.createdAt,
      isPendingSync: write.status === 'queued',
    }));
  return [...loadedEvents, ...localEvents];
}

/** Returns the cheque's entries whose author and time the device knows. */
export function listKnownEntries({ detail, writes, member }: ChequeSources): Entry[] {
  const loadedEntries = [detail?.paymentEntry, detail?.bounceEntry].flatMap((row) =>
    row ? [parseEntry(row, row.cheque)] : [],
  );
  return [...loadedEntries, ...writes.flatMap((write) => buildEntries(write, member.id))];
}
