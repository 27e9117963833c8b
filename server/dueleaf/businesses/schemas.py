from datetime import date, datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from babel.numbers import is_currency
from pydantic import MISSING, AfterValidator, StringConstraints

from dueleaf.auth.schemas import Code, ContactChange
from dueleaf.core.contacts import EmailAddress, PhoneNumber
from dueleaf.core.fields import Name, Note
from dueleaf.core.i18n import Language
from dueleaf.core.schemas import RequestSchema, ResponseSchema
from dueleaf.tenancy.models import BackupFrequency, Role
from dueleaf.tenancy.subscription import SubscriptionStatus

# `available_timezones` also lists these two names, which are no time zone on a phone.
TIMEZONE_NAMES = available_timezones() - {"Factory", "localtime"}


def _check_currency(currency: str) -> str:
    if not is_currency(currency):
        raise ValueError(f"currency={currency} is not an ISO 4217 code")
    return currency


def _check_timezone(timezone: str) -> str:
    if timezone not in TIMEZONE_NAMES:
        raise ValueError("expected an IANA time zone name")
    return timezone


Currency = Annotated[
    str, StringConstraints(to_upper=True, pattern=r"^[A-Za-z]{3}$"), AfterValidator(_check_currency)
]
Timezone = Annotated[str, AfterValidator(_check_timezone)]


class BusinessCreate(RequestSchema):
    name: Name
    currency: Currency
    timezone: Timezone
    language: Language
    display_name: Name
    """The owner's name, as entries and activity show it."""


class BusinessUpdate(RequestSchema):
    name: Name | MISSING = MISSING
    currency: Currency | MISSING = MISSING
    timezone: Timezone | MISSING = MISSING
    language: Language | MISSING = MISSING
    backup_frequency: BackupFrequency | MISSING = MISSING
    backup_email: EmailAddress | MISSING | None = MISSING
    backup_email_code: Code | None = None
    """Confirms a new `backupEmail` that is not one of the owner's contacts. Request it from
    `POST /auth/code`, with the purpose `backup_email`."""
    payment_instructions: Note | MISSING | None = MISSING
    """Bank details or a payment link, for reminders and statements."""
    phone_e164: PhoneNumber | MISSING | None = MISSING


class BusinessRead(ResponseSchema):
    id: UUID
    name: str
    currency: str
    timezone: str
    language: Language
    backup_frequency: BackupFrequency
    backup_email: str | None
    payment_instructions: str | None
    phone_e164: str | None
    subscription_status: SubscriptionStatus
    setup_ends_at: datetime
    """Has no effect unless the server has the `billing` capability."""
    paid_until: date | None
    created_at: datetime


class Membership(ResponseSchema):
    id: UUID
    role: Role
    display_name: str


class Invitation(ResponseSchema):
    id: UUID
    business_name: str


class Account(ResponseSchema):
    user_id: UUID
    user_name: str | None
    """The name that Apple or Google gave."""
    contact: str | None
    """The user's oldest email address or phone number."""
    contact_changes: list[ContactChange]
    """Changes to the ways to sign in that were made elsewhere, and not dismissed on this phone."""
    member: Membership | None
    business: BusinessRead | None
    invitations: list[Invitation]
