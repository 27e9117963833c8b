import { findSimilarCustomers } from '../similarCustomers';

test.each([
  ['اسامه', 'أُسامة', 'sameName'],
  ['فادي الزعبي', 'فادي زعبي', 'sameName'],
  ['عبدالله ناصر', 'عبد الله ناصر', 'sameName'],
  ['حسن', 'حسين', 'similarName'],
  ['Mohamed Salem', 'Mohammed Saleem', 'similarName'],
  ['Mansour Samir', 'Samir Mansour', 'similarName'],
  ['Smair Mansour', 'Samir Mansour', 'similarName'],
  ['Sam', 'Sam Jones', 'partialName'],
  ['יוסי לוי שיפוצים', 'יוסי לוי', 'partialName'],
])('"%s" and "%s" have a %s', (name, existingName, expected) => {
  expect(findSimilarCustomers([{ name: existingName }], { name })).toMatchObject([
    { similarity: expected },
  ]);
});

test.each([
  ['Sam', 'Pam'],
  ['Samir Haddad', 'Samir Mansour'],
  ['Site 1041', 'Site 1042'],
  ['', 'Sam'],
  ['Sam', '...'],
])('"%s" is not similar to "%s"', (name, existingName) => {
  expect(findSimilarCustomers([{ name: existingName }], { name })).toEqual([]);
});

test('the same phone ranks above the same name', () => {
  const namesake = { name: 'Dana', phoneE164: null };
  const phoneOwner = { name: 'Mizrahi Tiles', phoneE164: '+972523456789' };

  const matches = findSimilarCustomers([namesake, phoneOwner], { ...phoneOwner, name: 'Dana' });

  expect(matches.map(({ customer }) => customer)).toEqual([phoneOwner, namesake]);
});
