import { parseCheque, parseCustomer } from '@/shared/outbox/model';
import { buildChequeRow, buildCustomerRow } from '@/shared/testing/builders';

import { searchCheques, suggestBanks } from '../matching';

const CUSTOMER = parseCustomer(buildCustomerRow({ name: 'أُسامة' }));
const CHEQUE = parseCheque(
  buildChequeRow({ customerId: CUSTOMER.id, bank: 'Arab Bank', number: '000417' }),
);
const OTHER_CHEQUE = parseCheque(buildChequeRow({ bank: 'Leumi', number: '5200' }));
const CHEQUES = [OTHER_CHEQUE, CHEQUE];

test.each(['اسامه', 'ARAB', '0417', '٤١٧', 'arab اسامه'])('a search for %s matches', (query) => {
  expect(searchCheques(CHEQUES, new Map([[CUSTOMER.id, CUSTOMER]]), query)).toEqual([CHEQUE]);
});

describe('suggestBanks', () => {
  const input = {
    customerId: CUSTOMER.id,
    recentBanks: ['LEUMI', 'Discount'],
    knownCheques: CHEQUES,
  };

  test("lists each bank once, starting with the customer's own", () => {
    expect(suggestBanks({ ...input, typedText: '' })).toEqual(['Arab Bank', 'LEUMI', 'Discount']);
  });

  test('completes the typed text', () => {
    expect(suggestBanks({ ...input, typedText: 'dis' })).toEqual(['Discount']);
  });

  test('omits a bank that is fully typed', () => {
    expect(suggestBanks({ ...input, typedText: 'Discount' })).toEqual([]);
  });
});
