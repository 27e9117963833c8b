import examples from '../../../../../fixtures/bank-examples.json';
import { findDuplicates, isSameBank } from '../duplicates';

test.each(examples)(
  '$first and $second can be one bank: $isMatch',
  ({ first, second, isMatch }) => {
    expect(isSameBank(first, second)).toBe(isMatch);
  },
);

test.each([
  ['arab-bank', '417', 1],
  ['Arab Bank', '٠٠٠٤١٧', 1],
  ['Arab Bank', '4170', 0],
  ['Leumi', '000417', 0],
])('the duplicates of %s %s need the same bank and number', (bank, number, expectedCount) => {
  const cheques = [{ bank: 'Arab Bank', number: '000417' }];

  expect(findDuplicates(cheques, { bank, number })).toHaveLength(expectedCount);
});
