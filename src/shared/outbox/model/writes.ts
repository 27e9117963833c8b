import type { OutboxWrite, RefusedWrite, Write } from './types';

export function isQueued(write: OutboxWrite): boolean {
  return write.status === 'queued';
}

export function isRefused(write: OutboxWrite): write is RefusedWrite {
  return write.status === 'rejected';
}

/** Whether data read from the server at `revision` lacks `write`, which still has to be shown. */
export function isPendingAt(write: OutboxWrite, revision: number): boolean {
  if (write.status === 'acknowledged') return write.revision > revision;
  return write.status === 'queued' && !write.mayBeApplied;
}

export function getCustomerId(write: Write): string {
  switch (write.kind) {
    case 'createCustomer':
      return write.clientId;
    case 'undoEntry':
      return write.entry.customerId;
    case 'clearCheque':
    case 'bounceCheque':
      return write.cheque.customerId;
    default:
      return write.customerId;
  }
}

export function getChequeId(write: Write): string | undefined {
  if (write.kind === 'createCheque') return write.clientId;
  return 'cheque' in write ? write.cheque?.id : undefined;
}

/** Returns the ids of the customer, the cheque and the entry that `write` acts on. */
export function getRecordIds(write: Write): string[] {
  const entryId = write.kind === 'undoEntry' ? write.entry.id : undefined;
  return [getCustomerId(write), getChequeId(write), entryId].filter((id) => id !== undefined);
}

/**
 * Whether `write` acts on the record that `dependency` creates. A write names its customer and
 * cheque as well as its direct target, so this covers indirect dependencies too.
 */
export function dependsOn(write: Write, dependency: Write): boolean {
  return (
    write.clientId !== dependency.clientId && getRecordIds(write).includes(dependency.clientId)
  );
}
