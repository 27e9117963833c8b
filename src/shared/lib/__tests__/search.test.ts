import examples from '../../../../fixtures/name-examples.json';
import { buildBareKey, createSearchMatcher, listSearchWords, normalizeSearchText } from '../search';

test.each(examples)('"$query" is a spelling of "$name": $isMatch', ({ name, query, isMatch }) => {
  expect(normalizeSearchText(query) === normalizeSearchText(name)).toBe(isMatch);
});

test.each([
  ['', true],
  ['mans', true],
  ['mansour sam', true],
  ['samir haddad', false],
])('the query "%s" finds Samir Mansour: %s', (query, expected) => {
  expect(createSearchMatcher(query)(normalizeSearchText('Samir Mansour'))).toBe(expected);
});

test.each(['Samir Al-Masri', 'سَمير المصري', 'סמיר אל־מסרי', ' Dana (shop) / Levi-Cohen '])(
  'the bare key of "%s" is its search words joined',
  (name) => {
    expect(buildBareKey(name)).toBe(listSearchWords(name).join(''));
  },
);
