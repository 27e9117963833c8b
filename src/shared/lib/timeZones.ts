import { getCalendars } from 'expo-localization';

import type { Language } from '@/shared/i18n';

import countryData from './data/countries.json';
import timeZoneData from './data/timeZones.json';

const COUNTRY_NAMES: Record<string, Record<Language, string>> = countryData;
const TIME_ZONES: Record<string, Record<Language | 'country' | 'currency', string>> = timeZoneData;

export function getDeviceTimeZone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}

/** Names a zone in `language`. One that has no country, such as UTC, keeps its IANA name. */
export function describeTimeZone(
  timeZone: string,
  language: Language,
): { city: string; country?: string } {
  const zone = TIME_ZONES[timeZone];
  return zone
    ? { city: zone[language], country: COUNTRY_NAMES[zone.country]?.[language] }
    : { city: timeZone };
}

/** Returns the ISO 4217 code of the currency of the zone's country. */
export function getTimeZoneCurrency(timeZone: string): string | undefined {
  return TIME_ZONES[timeZone]?.currency;
}
