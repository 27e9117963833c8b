import { contactField, formatContact } from '../contact';

test.each([
  ['email', ' Nadia@Example.COM ', 'nadia@example.com'],
  ['email', '\u2066nadia٧٧@example.com\u2069', 'nadia77@example.com'],
  ['phone', '052-345-6789', '+972523456789'],
  ['phone', '٠٥٢٣٤٥٦٧٨٩', '+972523456789'],
  ['phone', '00970 59 912 3456', '+970599123456'],
])('normalizes the %s %j', (channel, text, expected) => {
  expect(contactField.parse({ channel, country: 'IL', text })).toBe(expected);
});

test.each([
  ['email', '', /full email address/],
  ['email', 'nadia@example', /full email address/],
  ['phone', '052-34', /phone number/],
])('refuses the %s %j with its cause', (channel, text, expected) => {
  const { error } = contactField.safeParse({ channel, country: 'IL', text });

  expect(error?.issues[0]?.message).toMatch(expected);
});

test('shows a phone number in groups, from left to right', () => {
  expect(formatContact('+972523456789')).toBe('\u2066+972 52 345 6789\u2069');
});
