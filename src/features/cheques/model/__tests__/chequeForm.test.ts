import { parseCheque } from '@/shared/outbox/model';
import { buildChequeRow, buildChequeWrite } from '@/shared/testing/builders';

import {
  buildRedeposit,
  convertToInput,
  createChequeFormSchema,
  EMPTY_CHEQUE_FORM,
  type ChequeFormInput,
} from '../chequeForm';

const CHEQUE = buildChequeWrite('customer-1', { dueDate: '2027-03-05' });
const BOUNCED = parseCheque(buildChequeRow({ dueDate: '2027-03-05' }));

function parseForm(fields: Partial<ChequeFormInput>) {
  const input = { ...EMPTY_CHEQUE_FORM, ...convertToInput(CHEQUE), ...fields };
  return createChequeFormSchema('ILS', '2027-01-09').safeParse(input);
}

test.each(['000417', ' 000417 ', '٠٠٠٤١٧', '\u200f000417'])('the number %j is 000417', (number) => {
  expect(parseForm({ number }).data?.number).toBe('000417');
});

test.each([
  ['2', 2],
  ['٣٦', 36],
])('a series of %s cheques is accepted', (chequeCount, expected) => {
  expect(parseForm({ isSeries: true, chequeCount }).data?.chequeCount).toBe(expected);
});

test.each(['', '1', '37', '2.5', '1e1'])('a series of %j cheques is refused', (chequeCount) => {
  expect(parseForm({ isSeries: true, chequeCount }).error?.issues).toMatchObject([
    { path: ['chequeCount'], message: 'Enter a number from 2 to 36.' },
  ]);
});

test.each([
  ['2037-01-09', true],
  ['2037-01-10', false],
  ['2207-01-09', false],
  ['0027-01-09', false],
])('the due date %s is accepted: %s', (dueDate, expected) => {
  expect(parseForm({ dueDate }).success).toBe(expected);
});

test('a series needs digits in its first number', () => {
  const result = parseForm({ isSeries: true, chequeCount: '3', number: 'none' });

  expect(result.error?.issues).toMatchObject([{ path: ['number'] }]);
});

test('a second deposit is deducted even if the first was already deducted', () => {
  const redeposit = buildRedeposit({ ...BOUNCED, alreadyDeducted: true }, '2027-03-09');

  expect(redeposit.alreadyDeducted).toBe(false);
});

test.each([
  ['2027-03-01', '2027-03-05'],
  ['2027-03-09', '2027-03-09'],
])('on %s, a second deposit is due on %s', (today, expected) => {
  expect(buildRedeposit(BOUNCED, today).dueDate).toBe(expected);
});
