import re

import phonenumbers
from babel.core import get_global

from dueleaf.core.contacts import normalize_phone_number
from dueleaf.parsing.text import normalize_text

# Excel shortens a long number to "9.72523E+11", which has lost its last digits.
_EXPONENT = re.compile(r"\d[eE]\+?\d")
# A numeric cell loses the plus sign. Fewer digits could be a mistyped national number.
_INTERNATIONAL_DIGITS = re.compile(r"\d{11,15}")
_NUMBER_CANDIDATE = re.compile(r"\+?\(?\d[\d ().-]*\d")
_ZERO_FRACTION = re.compile(r"(?<=\d{7})\.0+$")


def get_timezone_country(timezone: str) -> str | None:
    countries_by_zone = get_global("zone_territories")
    alias = get_global("zone_aliases").get(timezone, timezone)
    country: str | None = countries_by_zone.get(timezone) or countries_by_zone.get(alias)
    return country


def choose_phone(texts: list[str], country: str | None) -> str | None:
    """Return the first mobile number in `texts`, since reminders go to WhatsApp; else any."""
    phones = [
        phone
        for text in texts
        if not _EXPONENT.search(text)
        for candidate in _NUMBER_CANDIDATE.findall(normalize_text(text))
        if (phone := _parse_phone(_ZERO_FRACTION.sub("", candidate), country))
    ]
    if len(phones) > 1:
        phones.sort(key=_is_landline)
    return phones[0] if phones else None


def _is_landline(phone: str) -> bool:
    number_type = phonenumbers.number_type(phonenumbers.parse(phone))
    return number_type != phonenumbers.PhoneNumberType.MOBILE


def _parse_phone(number_text: str, country: str | None) -> str | None:
    """Return the E.164 form of an international number, or of a national one of `country`."""
    if number_text.startswith(("+", "00")):
        try:
            return normalize_phone_number(number_text)
        except ValueError:
            return None
    phone = _parse_valid_number(number_text, country)
    if phone is None and _INTERNATIONAL_DIGITS.fullmatch(number_text):
        return _parse_valid_number(f"+{number_text}", None)
    return phone


def _parse_valid_number(text: str, country: str | None) -> str | None:
    try:
        number = phonenumbers.parse(text, country)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
