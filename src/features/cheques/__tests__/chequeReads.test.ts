import { parseCustomer } from '@/shared/outbox/model';
import { buildChequeRow, buildCustomerRow } from '@/shared/testing/builders';
import { openTestLedger } from '@/shared/testing/openTestLedger';

import {
  readBankSamples,
  readDuplicateIds,
  readSettledPage,
  type SettledCursor,
} from '../api/chequeReads';

const CUSTOMER = buildCustomerRow({ name: 'أُسامة' });
const CLEARED = { status: 'cleared', settledOn: '2027-01-05' } as const;
const OLDEST = buildChequeRow({
  ...CLEARED,
  settledOn: '2020-01-05',
  customerId: CUSTOMER.id,
  bank: 'Mizrahi-Tefahot',
  number: '000998',
  drawerName: 'José',
});
const CHEQUES = [OLDEST, ...Array.from({ length: 60 }, () => buildChequeRow(CLEARED))];

async function readPage(search: string, cursor: SettledCursor | null = null) {
  const ledger = await openTestLedger({ customers: [CUSTOMER], cheques: CHEQUES });
  const filter = { status: 'cleared', search, customers: [parseCustomer(CUSTOMER)] } as const;
  return ledger.read((reader) => readSettledPage(reader, filter, cursor));
}

test('pages list each cheque once, although many were settled on one day', async () => {
  const firstPage = await readPage('');

  const secondPage = await readPage('', firstPage.nextCursor);

  const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(ids.sort()).toEqual(CHEQUES.map(({ id }) => id).sort());
});

test.each(['اسامه', 'MIZRAHI tef', '0099', '٩٩٨', 'jose', 'mizrahi اسامه'])(
  'a search for %s finds a cheque beyond the first page',
  async (search) => {
    expect((await readPage(search)).items).toMatchObject([{ id: OLDEST.id }]);
  },
);

test.each([
  [{ status: 'cleared' }, 2],
  [{ status: 'bounced' }, 0],
  [{ isCancelled: true }, 0],
  [{ bank: 'Leumi' }, 0],
] as const)('a cheque and a copy with %j make %i duplicates', async (overrides, expectedCount) => {
  const ledger = await openTestLedger({ cheques: [buildChequeRow(), buildChequeRow(overrides)] });

  const ids = await ledger.read((reader) => readDuplicateIds(reader, ['417']));

  expect(ids.size).toBe(expectedCount);
});

test('the banks of cleared cheques are suggested for a new customer', async () => {
  const ledger = await openTestLedger({ customers: [CUSTOMER], cheques: [OLDEST] });

  const samples = await ledger.read((reader) => readBankSamples(reader, 'new-customer'));

  expect(samples).toMatchObject([{ bank: 'Mizrahi-Tefahot' }]);
});
