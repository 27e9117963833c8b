from typing import Annotated
from uuid import UUID

from pydantic import MISSING, StringConstraints

from dueleaf.core.fields import CalendarDate, Name, Note, SingleLine, WithoutNul
from dueleaf.core.money import PositiveAmount
from dueleaf.core.pagination import Page
from dueleaf.ledger.models import ChequeLocation, ChequeStatus
from dueleaf.ledger.schemas import ChangeFilter, ChequeRead
from dueleaf.writes.schemas import WriteRequest

# Text, since a number has leading zeros.
ChequeNumber = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=40),
    WithoutNul,
    SingleLine,
]


class ChequeFields(WriteRequest):
    customer_id: UUID
    amount: PositiveAmount
    bank: Name
    number: ChequeNumber
    due_date: CalendarDate
    note: Note | None = None
    """The note of the payment entry."""
    already_deducted: bool = False
    """Also records a matching debt, for a cheque that the balance already leaves out."""
    drawer_name: Name | None = None
    replaces_cheque_id: UUID | None = None
    """A bounced cheque."""
    series_id: UUID | None = None
    """Any id that the cheques of one series share."""


class ChequeCreate(ChequeFields):
    occurred_on: CalendarDate


class ChequeCorrection(ChequeFields):
    """`occurredOn`, `replacesChequeId` and `seriesId` default to those of the corrected cheque."""

    occurred_on: CalendarDate | None = None


class ChequeUpdate(WriteRequest):
    due_date: CalendarDate | MISSING = MISSING
    bank: Name | MISSING = MISSING
    number: ChequeNumber | MISSING = MISSING
    drawer_name: Name | MISSING | None = MISSING
    location: ChequeLocation | MISSING = MISSING
    endorsee_name: Name | MISSING | None = MISSING
    """Only for the location `endorsed`. Any other location clears it."""


class ChequeSettlement(WriteRequest):
    occurred_on: CalendarDate | None = None
    """Defaults to today in the business's time zone."""


class ChequeBounce(ChequeSettlement):
    reason: Note | None = None
    """Any text. `no_funds`, `stopped`, `account_closed` and `written_wrongly` are translated."""
    fee_amount: PositiveAmount | None = None
    """Recorded as a debt of the category `fee`, whose id is `uuid5(clientId, "fee")`."""


class ChequeFilter(ChangeFilter):
    status: ChequeStatus | None = None


class ChequePage(Page[ChequeRead]):
    pass
