from datetime import date
from decimal import Decimal

import phonenumbers

from dueleaf.core.i18n import Language, format_date
from dueleaf.statements import texts
from dueleaf.statements.schemas import DateRange


def format_short_date(value: date) -> str:
    return f"{value:%d/%m/%Y}"


def format_number(amount: Decimal) -> str:
    """Omit the sign."""
    return f"{abs(amount):,.2f}"


def format_change(amount: Decimal) -> str:
    sign = "+" if amount > 0 else "−"
    return sign + format_number(amount) if amount else format_number(amount)


def format_balance(balance: Decimal, language: Language) -> str:
    number = format_number(balance)
    return texts.CREDIT_AMOUNT.render(language, amount=number) if balance < 0 else number


def format_date_range(date_range: DateRange, language: Language) -> str:
    ends = [(texts.START_DATE, date_range.start_date), (texts.END_DATE, date_range.end_date)]
    dates = {label: format_date(value, language) for label, value in ends if value}
    if len(dates) == 1:
        [(label, value)] = dates.items()
        return f"{label.render(language)} {value}"
    return " – ".join(dates.values()) or texts.ALL_DATES.render(language)


def format_phone(phone_e164: str) -> str:
    number = phonenumbers.parse(phone_e164)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)
