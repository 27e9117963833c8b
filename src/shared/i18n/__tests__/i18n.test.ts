import { getLocales } from 'expo-localization';

import { getDeviceLanguage, i18n, joinDetails } from '..';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

afterEach(() => i18n.changeLanguage('en'));

describe('interpolation', () => {
  test('isolates an amount in a right-to-left sentence', async () => {
    await i18n.changeLanguage('he');

    expect(i18n.t('creditAmount', { amount: '₪35.00' })).toBe('\u200f\u2068₪35.00\u2069 בזכות');
  });

  test('isolates right-to-left text in an English sentence', () => {
    expect(i18n.t('creditAmount', { amount: '35 شيكل' })).toBe('\u200e\u206835 شيكل\u2069 credit');
  });

  test("marks a sentence with its own language's direction", () => {
    expect(i18n.getFixedT('he')('creditAmount', { amount: '35 ש״ח' })).toMatch(/^\u200f/);
  });

  test.each(['<b>Ali</b> & A/B', '$& {{amount}}', '$t(cancel)'])('shows %s as typed', (text) => {
    expect(i18n.t('creditAmount', { amount: text })).toBe(`${text} credit`);
  });
});

test('a Hebrew line of details that starts with a Latin letter runs right to left', async () => {
  await i18n.changeLanguage('he');

  expect(joinDetails(['JOD 75.00', 'היום'])).toBe('\u200f\u2068JOD 75.00\u2069 · \u2068היום\u2069');
});

test.each([
  [['fr', 'ar', 'en'], 'ar'],
  [['iw'], 'he'],
  [['fr'], 'en'],
])('a device set to %j gets the language %s', (languageCodes, expected) => {
  (getLocales as jest.Mock).mockReturnValue(
    languageCodes.map((languageCode) => ({ languageCode })),
  );

  expect(getDeviceLanguage()).toBe(expected);
});
