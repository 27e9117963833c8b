import { abbreviateAmount, getScaleMaximum } from '../chartScale';

test.each([
  [-500_00, 10_00],
  [0, 10_00],
  [640_00, 800_00],
  [800_00, 800_00],
  [800_01, 1_000_00],
  [123_456_00, 160_000_00],
])('the scale for %i ends at %i', (maxAmount, expected) => {
  expect(getScaleMaximum(maxAmount)).toBe(expected);
});

test.each([
  [800_00, 800, 'units'],
  [1_500_00, 1.5, 'thousands'],
  [2_500_000_00, 2.5, 'millions'],
  [4_000_000_000_00, 4, 'billions'],
])('%i is abbreviated as %d %s', (amount, value, magnitude) => {
  expect(abbreviateAmount(amount)).toEqual({ value, magnitude });
});
