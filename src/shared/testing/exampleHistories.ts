import { v5 as createUuid5, NIL as NIL_UUID } from 'uuid';

import { parseApiAmount } from '@/shared/lib/money';
import type { Ledger, Write } from '@/shared/outbox';

import { buildCustomerRow } from './builders';
import { openTestLedger } from './openTestLedger';
import examples from '../../../fixtures/ledger-histories.json';

interface ExampleWrite {
  kind: string;
  label?: string;
  target?: string;
  body: object;
}

/** The histories that the server's tests run too. */
export const EXAMPLE_HISTORIES = examples.histories;

/** Returns the id of a customer or a labelled write of an example. */
export function getExampleId(name: string): string {
  return createUuid5(name, NIL_UUID);
}

/** Converts an example's amounts to minor units, and its names to ids. */
export function parseExampleFields(fields: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => {
      if (name.endsWith('Id')) return [name, getExampleId(value)];
      return [name, /^-?\d+\.\d\d$/.test(value) ? parseApiAmount(value) : value];
    }),
  );
}

/** Opens a ledger with `writes` queued, so that its rows are the projection's alone. */
export async function openExampleLedger(writes: ExampleWrite[]): Promise<Ledger> {
  const customers = examples.customers.map((name) =>
    buildCustomerRow({ id: getExampleId(name), name }),
  );
  const ledger = await openTestLedger({ customers });

  for (const [index, { kind, label, target = '', body }] of writes.entries()) {
    const fields = parseExampleFields(body);
    const targetId = getExampleId(target);
    const targetFields = await ledger.read(async (reader) => {
      if (reader.getCustomer(targetId))
        return { customerId: targetId, duplicateName: target, changes: fields };
      const entry = await reader.findEntry(targetId);
      return entry && { entry, cheque: await reader.findCheque(entry.chequeId ?? '') };
    });
    const clientId = getExampleId(label ?? String(index));
    await ledger.enqueue({
      kind,
      clientId,
      note: '',
      alreadyDeducted: false,
      ...fields,
      ...targetFields,
    } as Write);
  }
  return ledger;
}
