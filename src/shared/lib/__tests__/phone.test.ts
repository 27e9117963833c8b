import {
  formatPhone,
  getBusinessCountry,
  getCountry,
  listCountries,
  parsePhone,
  splitPhone,
} from '../phone';

test.each([
  ['052-345-6789', '+972523456789'],
  ['+972 052-345-6789', '+972523456789'],
  ['00970 59 912 3456', '+970599123456'],
  ['٠٥٢٣٤٥٦٧٨٩', '+972523456789'],
  ['\u202a(+962) 79\u00a0123\u20114567\u202c', '+962791234567'],
  ['052', null],
  ['call me', null],
])('"%s" with Israel selected is %s', (input, expected) => {
  expect(parsePhone(input, 'IL')).toBe(expected);
});

test('a displayed number keeps its calling code at the left and its groups in order', () => {
  expect(formatPhone('+962791234567')).toBe('\u2066+962 7 9123 4567\u2069');
});

test.each(['+972523456789', '+970599123456', '+12025550142', '+15555550142', '+5491123456789'])(
  '%s survives being shown in a form and saved again',
  (phoneE164) => {
    const { text, country } = splitPhone(phoneE164);

    expect(parsePhone(text, country)).toBe(phoneE164);
  },
);

test('a country has a translated name and a calling code', () => {
  expect(getCountry('JO', 'ar')).toEqual({
    code: 'JO',
    name: 'الأردن',
    callingCode: '+962',
  });
});

test("a business's country follows its time zone", () => {
  expect(getBusinessCountry('Asia/Hebron')).toBe('PS');
});

test('every country that has a calling code has a name', () => {
  expect(listCountries('he').filter(({ code, name }) => name === code)).toEqual([]);
});
