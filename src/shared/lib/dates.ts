// The app converts only recent instants to a zone, so ten years of zone rules suffice.
import 'moment/locale/ar';
import 'moment/locale/he';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import type { Language } from '@/shared/i18n';

/** A day with no time or zone, as `YYYY-MM-DD`. Two of them compare as strings. */
export type CalendarDate = string;

/** A point in time: an ISO 8601 string with an offset, or a `Date`. */
type Instant = string | Date;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;

const DATE_FORMATS = {
  day: 'D',
  weekday: 'dddd',
  month: 'MMM',
  dayMonth: 'D MMM',
  dayMonthYear: 'D MMM YYYY',
  monthYear: 'MMMM YYYY',
};

// The Arabic locale writes Arabic-Indic digits, and loading a locale makes it the global one.
moment.updateLocale('ar', { postformat: (text: string) => text });
moment.locale('en');

function parseCalendarDate(date: CalendarDate): moment.Moment {
  return moment.utc(date, CALENDAR_DATE_FORMAT, 'en');
}

/** Returns the day on which `instant` falls in `timeZone`. */
export function getCalendarDate(instant: Instant, timeZone: string): CalendarDate {
  return moment.tz(instant, timeZone).locale('en').format(CALENDAR_DATE_FORMAT);
}

/** Returns the instant at which the clocks of `timeZone` show `hour` on `date`. */
export function getInstant(date: CalendarDate, hour: number, timeZone: string): Date {
  return moment.tz(date, CALENDAR_DATE_FORMAT, 'en', timeZone).hour(hour).toDate();
}

let cachedToday = { key: '', date: '' };

/** Most renders call this, so the date is computed once a minute. */
export function getToday(timeZone: string): CalendarDate {
  const key = `${timeZone} ${Math.floor(Date.now() / MILLISECONDS_PER_MINUTE)}`;
  if (key !== cachedToday.key) cachedToday = { key, date: getCalendarDate(new Date(), timeZone) };
  return cachedToday.date;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseCalendarDate(date).add(dayCount, 'days').format(CALENDAR_DATE_FORMAT);
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return parseCalendarDate(date).add(monthCount, 'months').format(CALENDAR_DATE_FORMAT);
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

/** Returns `end - start` in days. Both parse as UTC midnight, so daylight saving has no effect. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}

export function formatDate(
  date: CalendarDate,
  language: Language,
  format: keyof typeof DATE_FORMATS = 'dayMonthYear',
): string {
  return parseCalendarDate(date).locale(language).format(DATE_FORMATS[format]);
}

/** Formats `date` as `7 Jan`, with its year only if that differs from the year of `today`. */
export function formatShortDate(
  date: CalendarDate,
  language: Language,
  today: CalendarDate,
): string {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, language, isThisYear ? 'dayMonth' : 'dayMonthYear');
}

/** Formats the time of `instant` in `timeZone` as `14:05`. */
export function formatTime(instant: Instant, timeZone: string): string {
  return moment.tz(instant, timeZone).locale('en').format('HH:mm');
}

/** Formats a duration as minutes and seconds: `1:05`. */
export function formatDuration(durationSeconds: number): string {
  const wholeSeconds = Math.round(durationSeconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Converts a day for a native date picker. Noon exists on every day, unlike midnight. */
export function convertToLocalDate(date: CalendarDate): Date {
  return moment(date, CALENDAR_DATE_FORMAT, 'en').hour(12).toDate();
}

/** Returns the day that a native date picker shows for `localDate`. */
export function convertFromLocalDate(localDate: Date): CalendarDate {
  return moment(localDate).locale('en').format(CALENDAR_DATE_FORMAT);
}

/** Lists the IANA time zones that some country uses, sorted by name, without obsolete aliases. */
export function listTimeZones(): string[] {
  const timeZones = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
  return [...new Set([...timeZones, 'UTC'])].sort();
}

/** Lists the ISO 3166-1 codes of the countries that use `timeZone`. */
export function listTimeZoneCountries(timeZone: string): string[] {
  return moment.tz.countries().filter((code) => moment.tz.zonesForCountry(code).includes(timeZone));
}
