import {
  getRecordIds,
  isPendingCheque,
  isRefused,
  type LedgerView,
  type Snapshot,
  type Write,
} from '@/shared/outbox/model';

import { KIND_MODELS } from './kinds';
import { applyUnlessRefused, convertToOperation } from './operations';
import type { ReferenceLedger } from './referenceLedger';
import { getMemberId, type ReferenceServer } from './referenceServer';
import type { Observation, SimulatedMember } from './simulatedMember';

type Row = { id: string } & Record<string, unknown>;

function listClientIds(writes: readonly { clientId: string }[]): string[] {
  return writes.map(({ clientId }) => clientId);
}

/** A write that names nothing but its customer needs no entry or cheque. */
function readsHistory(write: Write): boolean {
  return Boolean(KIND_MODELS[write.kind].readsHistory) && getRecordIds(write).length > 1;
}

function sortById(rows: Iterable<Row>): Row[] {
  return [...rows].sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** Like `toMatchObject`, which is too slow to run on every state. */
function checkRows(rows: Row[], expectedRows: Row[]): void {
  if (rows.length !== expectedRows.length) expect(rows).toMatchObject(expectedRows);
  expectedRows.forEach((expected, index) => {
    const row = rows[index];
    const isMatch = Object.entries(expected).every(([name, value]) => row?.[name] === value);
    if (!isMatch) expect(row).toMatchObject(expected);
  });
}

function checkLedger(
  view: LedgerView,
  history: Observation['history'],
  expected: ReferenceLedger,
): void {
  const cheques = [...expected.cheques.values()];
  const pendingCheques = cheques.filter(({ status = 'pending', isCancelled = false }) =>
    isPendingCheque({ status, isCancelled }),
  );
  checkRows(sortById(view.customersById.values()), sortById(expected.listCustomers()));
  checkRows(sortById(view.pendingCheques), sortById(pendingCheques));
  if (!history) return;
  checkRows(sortById(history.cheques), sortById(cheques));
  checkRows(history.entries, [...expected.entries.values()]);
}

/** Each of `confirmedIds` is in `knownIds`, unless the phone was entitled to drop it. */
function checkNothingLost(
  server: ReferenceServer,
  member: SimulatedMember,
  confirmedIds: Iterable<string>,
  knownIds: string[],
): void {
  const lostIds = [...confirmedIds]
    .filter((id) => !knownIds.includes(id) && !member.isRedundant(id))
    .filter((id) => !(server.lostClientIds.has(id) && member.erasedIds.has(id)));
  expect(lostIds).toEqual([]);
}

/** Every state that a screen could have shown is the server's log, then each own write once. */
export function checkObservations(server: ReferenceServer, member: SimulatedMember): void {
  let checkpoint = '';
  const refusedIds = new Set<string>();
  for (const { state, confirmedIds, history } of member.observations) {
    const { snapshot, outbox, view } = state;
    outbox.filter(isRefused).forEach(({ clientId }) => refusedIds.add(clientId));
    if (!snapshot) continue;
    // A replica that waits for its reload has the rows of its last checkpoint.
    checkpoint = snapshot.checkpoint ?? checkpoint;
    const { log, ledger } = server.getCommit(checkpoint);
    const pulledIds = listClientIds(log);
    checkNothingLost(server, member, confirmedIds, [...pulledIds, ...listClientIds(outbox)]);

    const pendingWrites = outbox
      .filter((write) => !isRefused(write) && !pulledIds.includes(write.clientId))
      .filter((write) => !(write.mayBeApplied && refusedIds.has(write.clientId)));
    const isHistoryComplete = snapshot.downloads.length === 0;
    if (!isHistoryComplete && pendingWrites.some(readsHistory)) continue;
    const expected = pendingWrites
      .map((write) => convertToOperation(write, getMemberId(member.userId)))
      .reduce(applyUnlessRefused, ledger);
    checkLedger(view, isHistoryComplete ? history : undefined, expected);
  }
}

/** A live entry that the present replica has held is on the server or listed, and never both. */
export function checkLostEntries(server: ReferenceServer, member: SimulatedMember): void {
  const { observations } = member;
  const snapshots = observations
    .slice(observations.findLastIndex(({ state }) => !state.snapshot) + 1)
    .map(({ state }) => state.snapshot);
  const listEntries = (snapshot: Snapshot | null) =>
    snapshot?.checkpoint ? [...server.getCommit(snapshot.checkpoint).ledger.entries.values()] : [];
  const heldEntries = snapshots
    .filter((snapshot) => !snapshot?.downloads.length)
    .flatMap(listEntries);
  const undoneIds = new Set(
    snapshots.flatMap(listEntries).flatMap(({ id, undoneBy }) => (undoneBy ? id : [])),
  );
  const serverEntries = server.ledger.entries;
  const listedEntries = observations.at(-1)?.history?.lostEntries ?? [];

  const unlistedEntries = heldEntries
    .filter(({ type, alreadyDeducted }) => !(alreadyDeducted && type === 'debt'))
    .filter(({ id }) => !undoneIds.has(id) && !serverEntries.has(id))
    .filter(({ id }) => !listedEntries.some((entry) => entry.id === id));
  expect(unlistedEntries).toEqual([]);
  for (const { id, isUndone } of listedEntries) {
    if (isUndone) expect(serverEntries.get(id)).toMatchObject({ undoneBy: null });
    else expect(serverEntries.get(id)).toBeUndefined();
  }
}

/** In the end each write is applied or listed as refused, and the phone's rows are the server's. */
export function checkOutcome(server: ReferenceServer, member: SimulatedMember): void {
  const { state, history } = member.observations.at(-1) as Observation;
  const appliedIds = listClientIds(server.log);
  const refusedWrites = state.outbox.filter(isRefused);
  const unsavedIds = [
    ...member.failedIds,
    // A second restore can bring back a write that was refused after the first had discarded it.
    ...listClientIds(refusedWrites.filter((write) => !write.mayBeApplied)).filter(
      (id) => !server.lostClientIds.has(id),
    ),
  ];

  expect(member.device.reportedErrors).toEqual([]);
  checkNothingLost(server, member, member.confirmedIds, [
    ...appliedIds,
    ...listClientIds(refusedWrites),
  ]);
  expect(unsavedIds.filter((id) => appliedIds.includes(id))).toEqual([]);
  expect(refusedWrites.filter(({ refusal }) => [401, 408, 429].includes(refusal.status))).toEqual(
    [],
  );
  expect(state.snapshot?.downloads).toEqual([]);
  expect(history).toBeDefined();
  checkLedger(state.view, history, server.ledger);
}
