from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from dueleaf.core.contacts import PhoneNumber
from dueleaf.core.fields import CalendarDate, Name, Note
from dueleaf.core.i18n import Language
from dueleaf.core.money import Money, NonNegativeAmount
from dueleaf.core.schemas import ResponseSchema
from dueleaf.ledger.models import LimitMode, TermStart, Tone
from dueleaf.writes.schemas import WriteRequest

PrivateNote = Annotated[Note, AfterValidator(lambda text: text or None)]
TermDays = Annotated[int, Field(ge=0, le=365, strict=True)]


class CustomerCreate(WriteRequest):
    name: Name
    phone_e164: PhoneNumber | None = None
    language: Language | None = None
    """Defaults to the business's language."""
    tone: Tone = Tone.FRIENDLY
    limit_amount: NonNegativeAmount | None = None
    limit_mode: LimitMode = LimitMode.WARN
    auto_remind: bool = False
    private_note: PrivateNote | None = None
    promised_payment_date: CalendarDate | None = None
    term_days: TermDays | None = None
    term_start: TermStart = TermStart.ENTRY_DATE


class CustomerUpdate(WriteRequest):
    name: Name | MISSING = MISSING
    phone_e164: PhoneNumber | MISSING | None = MISSING
    language: Language | MISSING = MISSING
    tone: Tone | MISSING = MISSING
    limit_amount: NonNegativeAmount | MISSING | None = MISSING
    limit_mode: LimitMode | MISSING = MISSING
    auto_remind: bool | MISSING = MISSING
    private_note: PrivateNote | MISSING | None = MISSING
    promised_payment_date: CalendarDate | MISSING | None = MISSING
    term_days: TermDays | MISSING | None = MISSING
    term_start: TermStart | MISSING = MISSING
    archived: bool | MISSING = MISSING


class CustomerMerge(WriteRequest):
    target_id: UUID
    """The customer to keep."""


class CustomerRead(ResponseSchema):
    id: UUID
    business_id: UUID
    name: str
    phone_e164: str | None
    language: Language
    tone: Tone
    limit_amount: Money | None
    limit_mode: LimitMode
    auto_remind: bool
    private_note: str | None
    promised_payment_date: date | None
    term_days: int | None
    """A sale is due this many days after `termStart`. Null means at once."""
    term_start: TermStart
    last_reminded_at: datetime | None
    archived: bool
    merged_into_id: UUID | None
    """Set on a merged duplicate. The customer that it names may have been merged too."""
    created_at: datetime
    balance: Money
    last_payment_on: date | None
    last_payment_bounced_on: date | None
    """The date of the bounce, if the last payment was a cheque that bounced."""
    first_debt_on: date | None
    bounced_cheque_count: int
    revision: int
