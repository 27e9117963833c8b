import { getLocales } from 'expo-localization';
import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/max';

import type { Language } from '@/shared/i18n';

import { isolateLeftToRight, removeInvisibleMarks } from './bidi';
import countryData from './data/countries.json';
import { listTimeZoneCountries } from './dates';
import { normalizeDigits } from './digits';

export type { CountryCode };

export interface Country {
  /** The ISO 3166-1 alpha-2 code. */
  code: CountryCode;
  name: string;
  /** With its plus sign: `+962`. */
  callingCode: string;
}

const COUNTRY_NAMES: Record<string, Record<Language, string>> = countryData;

export function getCountry(code: CountryCode, language: Language): Country {
  return {
    code,
    name: COUNTRY_NAMES[code]?.[language] ?? code,
    callingCode: `+${getCountryCallingCode(code)}`,
  };
}

/** Lists every country that has a calling code, sorted by its name in `language`. */
export function listCountries(language: Language): Country[] {
  const collator = new Intl.Collator(language);
  return getCountries()
    .map((code) => getCountry(code, language))
    .sort((first, second) => collator.compare(first.name, second.name));
}

function getDeviceCountry(): CountryCode {
  const regionCode = getLocales()[0]?.regionCode ?? '';
  return isSupportedCountry(regionCode) ? regionCode : 'US';
}

/** Prefers the business's time zone: a phone set to English often reports a foreign region. */
export function getBusinessCountry(timeZone: string): CountryCode {
  const [country, ...otherCountries] = listTimeZoneCountries(timeZone).filter((code) =>
    isSupportedCountry(code),
  );
  return country !== undefined && otherCountries.length === 0 ? country : getDeviceCountry();
}

/**
 * Returns a typed phone number in E.164 form, or `null` if it cannot be one.
 * `country` applies only when `input` starts with neither `+` nor `00`.
 */
export function parsePhone(input: string, country: CountryCode): string | null {
  const text = normalizeDigits(removeInvisibleMarks(input))
    .replace(/[\s()]/g, '')
    .replace(/^00/, '+');
  const phone = parsePhoneNumberFromString(text, { defaultCountry: country, extract: false });
  // Only the length is checked: an installed app's table of valid prefixes goes out of date.
  return phone?.isPossible() ? phone.number : null;
}

/** Formats a number for display. It reads left to right in every layout. */
export function formatPhone(phoneE164: string): string {
  const phone = parsePhoneNumberFromString(phoneE164);
  return isolateLeftToRight(phone?.formatInternational() ?? phoneE164);
}

/** False where the number does not tell, as in the United States. */
export function isLandline(phoneE164: string): boolean {
  return parsePhoneNumberFromString(phoneE164)?.getType() === 'FIXED_LINE';
}

/** Splits a stored number into the initial values of a country picker and its text input. */
export function splitPhone(phoneE164: string): { country: CountryCode; text: string } {
  const phone = parsePhoneNumberFromString(phoneE164);
  if (phone?.country === undefined) {
    return { country: getDeviceCountry(), text: phoneE164 };
  }
  return { country: phone.country, text: phone.formatNational() };
}
