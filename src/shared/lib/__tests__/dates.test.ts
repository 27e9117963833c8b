import {
  addDays,
  addMonths,
  convertFromLocalDate,
  convertToLocalDate,
  countDaysBetween,
  formatDate,
  formatDuration,
  formatShortDate,
  formatTime,
  getCalendarDate,
  getInstant,
  getToday,
  listTimeZones,
} from '../dates';

afterEach(() => jest.useRealTimers());

test('today changes at the first second after midnight', () => {
  jest.useFakeTimers({ now: new Date('2027-05-31T20:59:59Z') });
  getToday('Asia/Amman');

  jest.advanceTimersByTime(1_000);

  expect(getToday('Asia/Amman')).toBe('2027-06-01');
});

test("an instant belongs to the day of the business's time zone", () => {
  expect(getCalendarDate('2027-05-31T21:30:00Z', 'Asia/Amman')).toBe('2027-06-01');
});

test('09:00 on the day that daylight saving starts uses the new offset', () => {
  expect(getInstant('2027-03-26', 9, 'Asia/Jerusalem').toISOString()).toBe(
    '2027-03-26T06:00:00.000Z',
  );
});

test('a time follows daylight saving', () => {
  expect(formatTime('2027-07-01T06:00:00Z', 'Asia/Jerusalem')).toBe('09:00');
});

test.each([
  ['en', '5 Mar 2027'],
  ['ar', '5 مارس 2027'],
  ['he', '5 מרץ 2027'],
] as const)('a calendar date in %s keeps its day and has Western digits', (language, expected) => {
  expect(formatDate('2027-03-05', language)).toBe(expected);
});

test.each([
  ['2027-01-07', '7 Jan'],
  ['2026-12-28', '28 Dec 2026'],
])('in 2027 the short form of %s is %s', (date, expected) => {
  expect(formatShortDate(date, 'en', '2027-01-08')).toBe(expected);
});

test('days are counted whole across a daylight-saving change', () => {
  expect(countDaysBetween('2027-02-01', '2027-04-02')).toBe(60);
});

test('adding a day crosses the end of a year', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
});

test("adding a month stops at a shorter month's last day", () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('a calendar date survives a date picker', () => {
  expect(convertFromLocalDate(convertToLocalDate('2027-03-05'))).toBe('2027-03-05');
});

test('the time zones leave out obsolete aliases', () => {
  const indianZones = listTimeZones().filter((zone) => /Kolkata|Calcutta/.test(zone));

  expect(indianZones).toEqual(['Asia/Kolkata']);
});

test.each([
  [2.6, '0:03'],
  [59.7, '1:00'],
])('%d seconds are shown as %s', (durationSeconds, expected) => {
  expect(formatDuration(durationSeconds)).toBe(expected);
});
