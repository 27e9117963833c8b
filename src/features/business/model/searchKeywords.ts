import { LANGUAGES } from '@/shared/i18n';
import { describeTimeZone, getTimeZoneCurrency } from '@/shared/lib/timeZones';

const PALESTINE = 'Palestine فلسطين פלסטין';

/** Names that people search for, and that neither IANA nor CLDR gives the zone. */
const TIME_ZONE_ALIASES: Record<string, string> = {
  'Africa/Cairo': 'Alexandria Giza الإسكندرية الجيزة',
  'Africa/Casablanca': 'Rabat Marrakesh Tangier الرباط مراكش طنجة',
  'America/Chicago': 'USA Houston Dallas',
  'America/Los_Angeles': 'USA San Francisco',
  'America/New_York': 'USA Washington Boston Miami',
  'Asia/Amman': 'Irbid Zarqa Aqaba إربد الزرقاء العقبة',
  'Asia/Baghdad': 'Basra Mosul Erbil البصرة الموصل أربيل',
  'Asia/Bahrain': 'Manama المنامة',
  'Asia/Damascus': 'Aleppo Homs حلب حمص',
  'Asia/Dubai': 'UAE Abu Dhabi Sharjah أبوظبي الشارقة אבו דאבי',
  'Asia/Gaza': PALESTINE,
  'Asia/Hebron': `${PALESTINE} West Bank Ramallah Nablus Bethlehem Jenin الضفة الغربية رام الله نابلس بيت لحم جنين רמאללה`,
  'Asia/Jerusalem':
    'Tel Aviv Haifa Nazareth Beersheba تل أبيب حيفا الناصرة بئر السبع תל אביב חיפה נצרת באר שבע',
  'Asia/Kolkata': 'Delhi Mumbai',
  'Asia/Qatar': 'Doha الدوحة',
  'Asia/Riyadh': 'KSA Jeddah Mecca Medina Dammam جدة مكة المدينة الدمام ג׳דה',
  'Europe/London': 'UK England Britain',
};

const CURRENCY_ALIASES: Record<string, string> = { ILS: 'NIS shekel شيقل شيكل ש״ח' };

/** Returns the zone's city and country in every language, and its other names. */
export function getTimeZoneKeywords(timeZone: string): string {
  const names = LANGUAGES.flatMap((language) =>
    Object.values(describeTimeZone(timeZone, language)),
  );
  return [timeZone.replace(/[/_]/g, ' '), ...names, TIME_ZONE_ALIASES[timeZone]].join(' ');
}

/** Maps a currency's code to its other names, and to those of the places that use it. */
export function buildCurrencyKeywords(): Record<string, string> {
  const keywords = { ...CURRENCY_ALIASES };
  for (const [timeZone, aliases] of Object.entries(TIME_ZONE_ALIASES)) {
    const code = getTimeZoneCurrency(timeZone);
    if (code) keywords[code] = `${keywords[code] ?? ''} ${aliases}`;
  }
  return keywords;
}
