import { searchCustomers } from '../customerSearch';

const CUSTOMER = { name: 'كراج أُسامة 24', phoneE164: '+972523456789' };

function searchNames(names: string[], query: string) {
  const customers = names.map((name) => ({ name, phoneE164: null }));
  return searchCustomers(customers, query).map(({ name }) => name);
}

test.each(['اسامه', '24', '052-345', '+972 52', '00972523', '٦٧٨٩'])(
  'the query "%s" finds the customer',
  (query) => {
    expect(searchCustomers([CUSTOMER], query)).toEqual([CUSTOMER]);
  },
);

test.each(['054', 'Garage 52'])('the query "%s" does not find the customer', (query) => {
  expect(searchCustomers([CUSTOMER], query)).toEqual([]);
});

test.each([
  ['فادي الزعبي', 'فادي زعبي'],
  ['فادي زعبي', 'فادي الزعبي'],
  ['فادي ال', 'فادي زعبي'],
  ['عبد الله', 'عبدالله'],
  ['عبدالله', 'عبد الله'],
  ['Fadi Al-Zoubi', 'Fadi Zoubi'],
])('the article does not keep "%s" from finding "%s"', (query, name) => {
  expect(searchNames([name], query)).toEqual([name]);
});

test.each([
  ['احمد', 'أحمد إبراهيم', 'رنا حمدان'],
  ['حاج', 'سامي الحاج', 'صبحا جابر'],
  ['الياس', 'إلياس خوري', 'ياسر عودة'],
  ['man', 'Samir Mansour', 'Avi Friedman'],
])('"%s" ranks "%s" above "%s"', (query, first, second) => {
  expect(searchNames([second, first], query)).toEqual([first, second]);
});
