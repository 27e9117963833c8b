import { randomUUID } from 'node:crypto';

import { formatApiAmount, parseApiAmount } from '@/shared/lib/money';
import { buildChequeWrite, buildCustomerRow, buildEntryWrite } from '@/shared/testing/builders';
import { openTestLedger } from '@/shared/testing/openTestLedger';

import { amounts, examples } from '../../../../fixtures/cheque-examples.json';
import { getChequeState, type Cheque, type Entry, type Write } from '../model';
import { deriveId } from '../projection/entryRules';
import type { LedgerReader } from '../projection/types';

const CUSTOMER = buildCustomerRow({ balance: '0.00' });
const DEBT = buildEntryWrite(CUSTOMER.id, { type: 'debt', amount: parseApiAmount(amounts.debt) });
const CHEQUE = buildChequeWrite(CUSTOMER.id, { amount: parseApiAmount(amounts.cheque) });
const CHEQUE_ID = CHEQUE.clientId;

/** `clientIds` has the id of the last write of each earlier step. */
async function buildWrite(
  ledger: LedgerReader,
  step: string,
  clientIds: Record<string, string>,
): Promise<Write> {
  const {
    bounce: bounceId = '',
    replace = '',
    correct_replacement: replacementId = replace,
  } = clientIds;
  const getCheque = async (id: string) => (await ledger.findCheque(id)) as Cheque;
  const fields = {
    clientId: randomUUID(),
    cheque: await getCheque(CHEQUE_ID),
    occurredOn: '2027-01-09',
  };

  async function buildUndo(entryId: string): Promise<Write> {
    const entry = (await ledger.findEntry(entryId)) as Entry;
    return { ...fields, kind: 'undoEntry', entry, cheque: await getCheque(entry.chequeId ?? '') };
  }

  async function buildCorrection(chequeId: string): Promise<Write> {
    const amount = parseApiAmount(amounts.correction);
    return {
      ...CHEQUE,
      ...fields,
      kind: 'correctCheque',
      cheque: await getCheque(chequeId),
      amount,
    };
  }

  const builders: Record<string, () => Write | Promise<Write>> = {
    update: () => ({ ...fields, kind: 'updateCheque', changes: { location: 'deposited' } }),
    clear: () => ({ ...fields, kind: 'clearCheque' }),
    bounce: () => ({ ...fields, kind: 'bounceCheque', feeAmount: parseApiAmount(amounts.fee) }),
    undo_bounce: () => buildUndo(bounceId),
    undo_fee: () => buildUndo(deriveId(bounceId, 'fee')),
    replace: () =>
      buildChequeWrite(CUSTOMER.id, {
        amount: parseApiAmount(amounts.replacement),
        replacesChequeId: CHEQUE_ID,
      }),
    correct: () => buildCorrection(CHEQUE_ID),
    correct_replacement: () => buildCorrection(replacementId),
    cancel: () => buildUndo(CHEQUE_ID),
    cancel_replacement: () => buildUndo(replacementId),
  };
  return builders[step]!();
}

test.each(examples)('$steps leaves a cheque $state, as on the server', async (example) => {
  const ledger = await openTestLedger({ customers: [CUSTOMER], writes: [DEBT, CHEQUE] });
  const clientIds: Record<string, string> = {};

  for (const step of example.steps) {
    const write = await ledger.read((reader) => buildWrite(reader, step, clientIds));
    clientIds[step] = write.clientId;
    await ledger.enqueue(write);
  }

  const cheque = (await ledger.read((reader) => reader.findCheque(CHEQUE_ID))) as Cheque;
  const customer = ledger.state.getState().view.customersById.get(CUSTOMER.id)!;
  expect(example).toMatchObject({
    state: getChequeState(cheque),
    lastEvent: cheque.events.at(-1)?.action,
    balance: formatApiAmount(customer.balance),
  });
});
