from datetime import date, datetime
from uuid import UUID

from pydantic import MISSING

from dueleaf.core.contacts import PhoneNumber
from dueleaf.core.fields import Name
from dueleaf.core.i18n import Language
from dueleaf.core.money import Money, NonNegativeAmount
from dueleaf.core.schemas import ResponseSchema
from dueleaf.ledger.models import LimitMode, Tone
from dueleaf.writes.schemas import WriteRequest


class CustomerCreate(WriteRequest):
    name: Name
    phone_e164: PhoneNumber | None = None
    language: Language | None = None
    """Defaults to the business's language."""
    tone: Tone = Tone.FRIENDLY
    limit_amount: NonNegativeAmount | None = None
    limit_mode: LimitMode = LimitMode.WARN
    auto_remind: bool = False


class CustomerUpdate(WriteRequest):
    name: Name | MISSING = MISSING
    phone_e164: PhoneNumber | MISSING | None = MISSING
    language: Language | MISSING = MISSING
    tone: Tone | MISSING = MISSING
    limit_amount: NonNegativeAmount | MISSING | None = MISSING
    limit_mode: LimitMode | MISSING = MISSING
    auto_remind: bool | MISSING = MISSING
    archived: bool | MISSING = MISSING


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
    last_reminded_at: datetime | None
    archived: bool
    created_at: datetime
    balance: Money
    last_payment_on: date | None
    first_debt_on: date | None
    bounced_cheque_count: int
    revision: int
