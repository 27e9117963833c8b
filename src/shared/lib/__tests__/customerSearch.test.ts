import { createCustomerMatcher } from '../customerSearch';

const CUSTOMER = { name: 'كراج أُسامة 24', phoneE164: '+972523456789' };

test.each(['اسامه', '24', '052-345', '+972 52', '00972523', '٦٧٨٩'])(
  'the query "%s" finds the customer',
  (query) => {
    expect(createCustomerMatcher(query)(CUSTOMER)).toBe(true);
  },
);

test.each(['054', 'Garage 52'])('the query "%s" does not find the customer', (query) => {
  expect(createCustomerMatcher(query)(CUSTOMER)).toBe(false);
});
