import { parseCheque, parseCustomer } from '@/shared/outbox/model';
import { buildChequeRow, buildCustomerRow } from '@/shared/testing/builders';

import { rankBanks, searchCheques, suggestBanks } from '../matching';

const CUSTOMER = parseCustomer(buildCustomerRow({ name: 'أُسامة' }));
const CHEQUE = parseCheque(
  buildChequeRow({ customerId: CUSTOMER.id, bank: 'Arab Bank', number: '000417' }),
);
const OTHER_CHEQUE = parseCheque(buildChequeRow({ bank: 'Leumi', number: '5200' }));
const CHEQUES = [OTHER_CHEQUE, CHEQUE];

test.each(['اسامه', 'ARAB', '0417', '٤١٧', 'arab اسامه'])('a search for %s matches', (query) => {
  expect(searchCheques(CHEQUES, new Map([[CUSTOMER.id, CUSTOMER]]), query)).toEqual([CHEQUE]);
});

test("banks are ranked once each, the customer's own first and then the most used", () => {
  const cheques = ['Discount', 'Leumi', 'LEUMI'].map((bank) => ({ ...OTHER_CHEQUE, bank }));

  expect(rankBanks([...cheques, CHEQUE], CUSTOMER.id)).toEqual(['Arab Bank', 'Leumi', 'Discount']);
});

test.each([
  ['dis', ['Discount']],
  ['Discount', []],
])('the text "%s" is completed by %j', (typedText, expected) => {
  expect(suggestBanks(['Leumi', 'Discount'], typedText)).toEqual(expected);
});
