// Each function returns only the records that change, which the store persists in one batch.

import type { Customer, OutboxWrite, Refusal, Write } from './types';
import { dependsOn, getCustomerId, isQueued, isRefused } from './writes';

/** Recent acknowledged writes complete a cached history page, and deduplicate a late double tap. */
const RETAINED_WRITE_COUNT = 100;

type Outbox = readonly OutboxWrite[];

function markRefused(write: OutboxWrite, { status, code }: Refusal): OutboxWrite {
  // The server looks up the client id before any rule, so only these two leave a commit possible.
  const mayBeApplied = write.mayBeApplied || status >= 500 || code === 'client_id_reused';
  return { ...write, mayBeApplied, status: 'rejected', refusal: { status, code } };
}

/** Returns the refused writes with these ids, and those that depend on them, in outbox order. */
function findRefusedWithDependents(outbox: Outbox, clientIds: string[]): OutboxWrite[] {
  const refusedWrites = outbox.filter(isRefused);
  const targets = refusedWrites.filter((write) => clientIds.includes(write.clientId));
  return refusedWrites.filter(
    (write) => targets.includes(write) || targets.some((target) => dependsOn(write, target)),
  );
}

/** Puts `writes` at the end of the queue. One that depends on a refused write joins that write. */
function appendToQueue(outbox: Outbox, writes: OutboxWrite[]): OutboxWrite[] {
  const firstSequence = (outbox.at(-1)?.sequence ?? 0) + 1;
  const clientIds = new Set(writes.map((write) => write.clientId));
  const unappliedWrites = outbox
    .filter(isRefused)
    .filter((write) => !write.mayBeApplied && !clientIds.has(write.clientId));

  return writes.map((write, index) => {
    const sequence = firstSequence + index;
    const dependency = unappliedWrites.find((other) => dependsOn(write, other));
    return dependency
      ? markRefused({ ...write, sequence }, dependency.refusal)
      : { ...write, sequence, status: 'queued' };
  });
}

function isDuplicate(write: Write, existing: OutboxWrite): boolean {
  if (isRefused(existing)) return false;
  if (write.kind === 'undoEntry' && existing.kind === 'undoEntry') {
    return write.entry.id === existing.entry.id;
  }
  return write.clientId === existing.clientId;
}

/** The view lacks a customer whose creation is refused, or is being enqueued with `write`. */
function findCustomerName(
  write: Write,
  customersById: ReadonlyMap<string, Customer>,
  otherWrites: Write[],
): string {
  const customerId = getCustomerId(write);
  const creation = otherWrites.find(({ clientId }) => clientId === customerId);
  const createdName = creation?.kind === 'createCustomer' ? creation.fields.name : '';
  return customersById.get(customerId)?.name ?? createdName;
}

/** Ignores duplicates. A write with the id of a refused one replaces it and requeues its dependents. */
export function enqueueWrites(
  outbox: Outbox,
  writes: Write[],
  context: { createdAt: string; customersById: ReadonlyMap<string, Customer> },
): OutboxWrite[] {
  const newWrites = writes
    .filter((write) => !outbox.some((existing) => isDuplicate(write, existing)))
    .map((write): OutboxWrite => {
      const replaced = outbox.find(({ clientId }) => clientId === write.clientId);
      return {
        ...write,
        status: 'queued',
        sequence: 0,
        createdAt: context.createdAt,
        customerName: findCustomerName(write, context.customersById, [...writes, ...outbox]),
        mayBeApplied: replaced?.mayBeApplied ?? false,
      };
    });
  const clientIds = newWrites.map((write) => write.clientId);
  const dependents = findRefusedWithDependents(outbox, clientIds).filter(
    (write) => !clientIds.includes(write.clientId),
  );
  return appendToQueue(outbox, [...newWrites, ...dependents]);
}

export function retryWrites(outbox: Outbox, clientIds: string[]): OutboxWrite[] {
  return appendToQueue(outbox, findRefusedWithDependents(outbox, clientIds));
}

/** Takes `write` out of the queue, together with the queued writes that depend on it. */
export function refuseWrite(outbox: Outbox, write: OutboxWrite, refusal: Refusal): OutboxWrite[] {
  // The record exists, from an earlier request with this id, so its dependents can be sent.
  if (refusal.code === 'client_id_reused') return [markRefused(write, refusal)];

  const dependents = outbox.filter((other) => isQueued(other) && dependsOn(other, write));
  // Another member may have undone the entry by the time this undo is retried.
  const mayBeApplied = write.mayBeApplied || write.kind === 'undoEntry';
  return [{ ...write, mayBeApplied }, ...dependents].map((refusedWrite) =>
    markRefused(refusedWrite, refusal),
  );
}

/** Returns the writes that a stored snapshot at `revision` makes unnecessary. */
export function findObsoleteWrites(outbox: Outbox, revision: number): OutboxWrite[] {
  return outbox
    .filter((write) => write.status === 'acknowledged' && write.revision <= revision)
    .slice(0, -RETAINED_WRITE_COUNT);
}
