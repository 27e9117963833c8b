import type { OutboxWrite, RefusedWrite, Write } from './types';
import { WRITE_KINDS } from '../writes';
import type { WriteDefinition, WriteDescription } from '../writes/defineWrite';

export function getDefinition({ kind }: Pick<Write, 'kind'>): WriteDefinition<unknown> {
  return WRITE_KINDS[kind];
}

export function isQueued(write: OutboxWrite): boolean {
  return write.status === 'queued';
}

export function isAcknowledged(write: OutboxWrite): boolean {
  return write.status === 'acknowledged';
}

export function isRefused(write: OutboxWrite): write is RefusedWrite {
  return write.status === 'refused';
}

export function isPulledAt(write: OutboxWrite, revision: number): boolean {
  return write.status === 'acknowledged' && write.revision <= revision;
}

/** Whether `write` is on its way to the server, or was applied there after `revision`. */
export function isUnpulledAt(write: OutboxWrite, revision: number): boolean {
  return write.status === 'acknowledged' ? write.revision > revision : isQueued(write);
}

/** Whether rows at `revision` certainly lack `write`, which therefore has to be projected. */
export function isPendingAt(write: OutboxWrite, revision: number): boolean {
  return !write.mayBeApplied && isUnpulledAt(write, revision);
}

/** Returns null for a write that concerns no single customer. */
export function getCustomerId(write: Write): string | null {
  return getDefinition(write).getCustomerId(write);
}

/** Returns the ids of what `write` needs. It depends on any write that has one as its `clientId`. */
export function getRecordIds(write: Write): string[] {
  const recordIds = getDefinition(write).listRecordIds?.(write) ?? [];
  return [getCustomerId(write), ...recordIds].filter((id) => typeof id === 'string');
}

/** Describes `write` in the active language. */
export function describeWrite(write: Write, currency: string): WriteDescription {
  const { details = [], ...description } = getDefinition(write).describe(write, currency);
  return { ...description, details: details.filter((detail): detail is string => Boolean(detail)) };
}
