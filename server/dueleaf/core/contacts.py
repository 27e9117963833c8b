"""Email addresses and phone numbers, normalized so that equal contacts are equal strings."""

import re
import unicodedata
from typing import Annotated

import phonenumbers
from email_validator import validate_email
from pydantic import AfterValidator, StringConstraints


def is_email_address(contact: str) -> bool:
    return "@" in contact


def _remove_direction_marks(text: str) -> str:
    # Text that is copied from a right-to-left screen carries invisible formatting characters.
    return "".join(char for char in text if unicodedata.category(char) != "Cf").strip()


def normalize_email_address(text: str) -> str:
    return validate_email(text, check_deliverability=False).normalized.lower()


def normalize_phone_number(text: str) -> str:
    """Return the E.164 form of a number that starts with + or 00."""
    try:
        number = phonenumbers.parse(re.sub(r"^[0٠۰]{2}", "+", text))
    except phonenumbers.NumberParseException as error:
        raise ValueError("expected a phone number with a country code") from error
    if (
        phonenumbers.is_possible_number_with_reason(number)
        != phonenumbers.ValidationResult.IS_POSSIBLE
    ):
        raise ValueError(f"wrong number of digits for country_code={number.country_code}")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def _normalize_contact(text: str) -> str:
    return normalize_email_address(text) if is_email_address(text) else normalize_phone_number(text)


_ContactText = Annotated[
    str, StringConstraints(max_length=254), AfterValidator(_remove_direction_marks)
]
EmailAddress = Annotated[_ContactText, AfterValidator(normalize_email_address)]
PhoneNumber = Annotated[_ContactText, AfterValidator(normalize_phone_number)]
Contact = Annotated[_ContactText, AfterValidator(_normalize_contact)]
