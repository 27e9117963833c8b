// Each function returns only the records that change, which the store persists in one batch.

import { ApiError } from '@/shared/api';

import type { Customer } from './rows';
import type { OutboxWrite, Refusal, Write } from './types';
import {
  getCustomerId,
  getDefinition,
  getRecordIds,
  isAcknowledged,
  isPulledAt,
  isQueued,
  isRefused,
} from './writes';

/** Pulled writes are kept to be sent again after a restore, and to detect a late double tap. */
const RETAINED_WRITE_COUNT = 500;

type Outbox = readonly OutboxWrite[];

function markRefused(write: OutboxWrite, { status, code }: Refusal): OutboxWrite {
  // The server looks up the client id before any rule, so only these two leave a commit possible.
  const mayBeCommitted = status >= 500 || code === 'client_id_reused';
  // A requeued write keeps its `revision`. A second restore can bring that commit back.
  const mayBeApplied = write.mayBeApplied || mayBeCommitted || 'revision' in write;
  return { ...write, mayBeApplied, status: 'refused', refusal: { status, code } };
}

/** Returns the `writes` that have one of `clientIds` or depend on one, directly or not. */
function selectWithDependents(writes: Outbox, clientIds: string[]): OutboxWrite[] {
  const selectedIds = new Set(clientIds);
  for (const write of writes) {
    if (getRecordIds(write).some((id) => selectedIds.has(id))) selectedIds.add(write.clientId);
  }
  return writes.filter((write) => selectedIds.has(write.clientId));
}

/** Puts `writes` at the end of the queue. One that depends on a refused write is refused too. */
function appendToQueue(outbox: Outbox, writes: OutboxWrite[]): OutboxWrite[] {
  const firstSequence = (outbox.at(-1)?.sequence ?? 0) + 1;
  const refusalsById = new Map(
    outbox
      .filter(isRefused)
      .filter((write) => !write.mayBeApplied)
      .map((write) => [write.clientId, write.refusal]),
  );
  for (const { clientId } of writes) refusalsById.delete(clientId);

  return writes.map((write, index) => {
    const sequence = firstSequence + index;
    const refusal = getRecordIds(write)
      .map((id) => refusalsById.get(id))
      .find(Boolean);
    if (!refusal) return { ...write, sequence, status: 'queued' };
    refusalsById.set(write.clientId, refusal);
    return markRefused({ ...write, sequence }, refusal);
  });
}

/** Returns the fields that the kind's schema names, in its order. It throws if one is invalid. */
function parsePayload(write: Write): Write {
  const payload = getDefinition(write).schema.parse(write) as Write;
  // As in storage, undefined values are dropped. They would otherwise overwrite a row's fields.
  return JSON.parse(JSON.stringify({ ...payload, clientId: write.clientId }));
}

function isSameCommand(write: Write, other: Write): boolean {
  const { getDeduplicationKey } = getDefinition(write);
  return getDeduplicationKey && write.kind === other.kind
    ? getDeduplicationKey(write) === getDeduplicationKey(other)
    : write.clientId === other.clientId;
}

/** Whether `write` is saved already. Like the server, it throws if its id has other values. */
function checkDuplicate(outbox: Outbox, write: Write): boolean {
  const saved = outbox.find((other) => !isRefused(other) && isSameCommand(write, other));
  if (
    saved?.clientId === write.clientId &&
    JSON.stringify(parsePayload(saved)) !== JSON.stringify(write)
  ) {
    throw new ApiError(409, 'client_id_reused');
  }
  return saved !== undefined;
}

/** The view lacks a customer whose creation is refused, or is being enqueued with `write`. */
function findCustomerName(
  write: Write,
  customersById: ReadonlyMap<string, Customer>,
  otherWrites: Write[],
): string {
  const customerId = getCustomerId(write);
  const customer = customerId && customersById.get(customerId);
  if (customer) return customer.name;
  const creation = otherWrites.find(({ clientId }) => clientId === customerId);
  return creation?.kind === 'createCustomer' ? creation.fields.name : '';
}

/** Ignores duplicates. A write with the id of a refused one replaces it and requeues its dependents. */
export function enqueueWrites(
  outbox: Outbox,
  writes: Write[],
  context: { createdAt: string; customersById: ReadonlyMap<string, Customer> },
): OutboxWrite[] {
  const refusedWrites = outbox.filter(isRefused);
  const newWrites = writes
    .map(parsePayload)
    .filter((write) => !checkDuplicate(outbox, write))
    .map((write): OutboxWrite => {
      const replaced = refusedWrites.find(({ clientId }) => clientId === write.clientId);
      return {
        ...write,
        status: 'queued',
        sequence: 0,
        createdAt: context.createdAt,
        recordedAt: replaced ? replaced.recordedAt : context.createdAt,
        customerName: findCustomerName(write, context.customersById, [...writes, ...refusedWrites]),
        mayBeApplied: replaced?.mayBeApplied ?? false,
      };
    });
  const clientIds = newWrites.map((write) => write.clientId);
  const otherRefusedWrites = refusedWrites.filter((write) => !clientIds.includes(write.clientId));
  const dependents = selectWithDependents(otherRefusedWrites, clientIds);
  return appendToQueue(outbox, [...newWrites, ...dependents]);
}

export function retryWrites(outbox: Outbox, clientIds: string[]): OutboxWrite[] {
  return appendToQueue(outbox, selectWithDependents(outbox.filter(isRefused), clientIds));
}

/** Takes `write` out of the queue, together with the queued writes that depend on it. */
export function refuseWrite(outbox: Outbox, write: OutboxWrite, refusal: Refusal): OutboxWrite[] {
  // The record exists, from an earlier request with this id, so its dependents can be sent.
  if (refusal.code === 'client_id_reused') return [markRefused(write, refusal)];
  return selectWithDependents(outbox.filter(isQueued), [write.clientId]).map((refusedWrite) =>
    markRefused(refusedWrite, refusal),
  );
}

/**
 * Queues every acknowledged write again in its original position, for a server that was restored
 * from a backup. A write that it refused for lack of one of their records goes with them. Those
 * that a replica at `pulledRevision` contains are not projected again.
 */
export function requeueAcknowledgedWrites(outbox: Outbox, pulledRevision: number): OutboxWrite[] {
  const acknowledgedWrites = outbox.filter(isAcknowledged);
  const dependents = selectWithDependents(
    outbox.filter((write) => isRefused(write) && write.refusal.code === 'not_found'),
    acknowledgedWrites.map((write) => write.clientId),
  );
  return [...acknowledgedWrites, ...dependents].map((write) => ({
    ...write,
    status: 'queued',
    mayBeApplied: write.mayBeApplied || isPulledAt(write, pulledRevision),
  }));
}

/** Returns the writes that a stored replica at `revision` makes unnecessary. */
export function findObsoleteWrites(outbox: Outbox, revision: number): OutboxWrite[] {
  return outbox.filter((write) => isPulledAt(write, revision)).slice(0, -RETAINED_WRITE_COUNT);
}
