import { listPhoneOptions } from '../phoneOptions';

function listValues(...numbers: string[]) {
  const phones = numbers.map((number) => ({ number, label: 'mobile' }));
  return listPhoneOptions({ name: 'Sam', phones }, 'IL').map((option) => option.value);
}

test.each([
  '0525550177',
  '(052) 555-0177',
  '+972 52-555-0177',
  '00972525550177',
  '972525550177',
  '٠٥٢٥٥٥٠١٧٧',
  '\u202a+972\u00a052\u2011555\u20110177\u202c',
])('%j gives the same value as the clean number', (number) => {
  expect(listValues(number)).toEqual([{ country: 'IL', text: '052-555-0177' }]);
});

test('an international number keeps its own country', () => {
  expect(listValues('+962 7 9555 0199')).toMatchObject([{ country: 'JO' }]);
});

test('one number in two formats is listed once', () => {
  expect(listValues('052-555-0177', '+972525550177')).toHaveLength(1);
});

test('an unparsable number is kept as written', () => {
  expect(listValues('*2700')).toEqual([{ country: 'IL', text: '*2700' }]);
});
