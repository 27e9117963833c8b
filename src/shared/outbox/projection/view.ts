import type { Projection } from './projection';
import type { LedgerView, OutboxWrite } from '../model';
import { isPendingCheque } from '../model/rows';
import { getCustomerId, isQueued } from '../model/writes';

export const UNLOADED_VIEW: LedgerView = {
  isLoaded: false,
  customers: [],
  customersById: new Map(),
  pendingCheques: [],
  memberNamesById: new Map(),
  unsyncedIds: new Set(),
};

function haveSameFields<Row>(row: Row, other: Row | undefined): boolean {
  if (row === other) return true;
  for (const field in row) {
    if (row[field] !== other?.[field]) return false;
  }
  return true;
}

function haveSameRows<Row>(rows: readonly Row[], others: readonly Row[]): boolean {
  return (
    rows.length === others.length && rows.every((row, index) => haveSameFields(row, others[index]))
  );
}

function buildCustomers(
  { snapshot, changedCustomers }: Projection,
  previous: LedgerView,
): Pick<LedgerView, 'customers' | 'customersById'> {
  const customersById = new Map(snapshot.customers);
  for (const [id, customer] of changedCustomers) {
    const previousCustomer = previous.customersById.get(id);
    const isUnchanged = previousCustomer && haveSameFields(customer, previousCustomer);
    customersById.set(id, isUnchanged ? previousCustomer : customer);
  }
  const customers = [...customersById.values()].filter((customer) => !customer.mergedIntoId);
  const isUnchanged =
    customersById.size === previous.customersById.size &&
    haveSameRows(customers, previous.customers);
  return isUnchanged ? previous : { customers, customersById };
}

/** A row or list that equals the one in `previous` keeps its identity, and is not rendered again. */
export function updateRows(previous: LedgerView, projection: Projection): LedgerView {
  const { snapshot, changedCheques } = projection;
  const { customers, customersById } = buildCustomers(projection, previous);
  const chequesById = new Map([...snapshot.pendingCheques, ...changedCheques]);
  const pendingCheques = [...chequesById.values()].filter(isPendingCheque);
  const view: LedgerView = {
    ...previous,
    isLoaded: true,
    customers,
    customersById,
    pendingCheques: haveSameRows(pendingCheques, previous.pendingCheques)
      ? previous.pendingCheques
      : pendingCheques,
    memberNamesById: snapshot.memberNamesById,
  };
  return haveSameFields(view, previous) ? previous : view;
}

export function updateUnsyncedIds(
  previous: LedgerView,
  { changedIdsByClientId }: Projection,
  outbox: readonly OutboxWrite[],
): LedgerView {
  const ids = new Set<string>();
  for (const write of outbox.filter(isQueued)) {
    const customerId = getCustomerId(write);
    if (customerId) ids.add(customerId);
    changedIdsByClientId.get(write.clientId)?.forEach((id) => ids.add(id));
  }
  const isUnchanged =
    ids.size === previous.unsyncedIds.size && [...ids].every((id) => previous.unsyncedIds.has(id));
  return isUnchanged ? previous : { ...previous, unsyncedIds: ids };
}
