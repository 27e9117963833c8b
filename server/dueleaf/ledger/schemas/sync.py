from uuid import UUID

from pydantic import Field

from dueleaf.core.fields import Counter
from dueleaf.core.schemas import ResponseSchema, Schema
from dueleaf.ledger.schemas.cheque import ChequeRead
from dueleaf.ledger.schemas.customer import CustomerRead
from dueleaf.ledger.schemas.entry import EntryRead


class MemberName(ResponseSchema):
    id: UUID
    display_name: str


class LedgerQuery(Schema):
    since: Counter | None = None
    checkpoint: UUID | None = None
    """The checkpoint that came with the revision `since`."""
    write_ids: list[UUID] = Field(default_factory=list, max_length=50)
    """The `clientId` of writes that were acknowledged after it. An unknown one means a restore."""


class Ledger(Schema):
    revision: int
    checkpoint: UUID
    """Identifies the history that led to `revision`. Send it back with `since`."""
    is_restored: bool
    """A restore lost what the request names. This is the whole ledger: discard the copy."""
    customers: list[CustomerRead]
    cheques: list[ChequeRead]
    members: list[MemberName]
    entries: list[EntryRead] | None
    """Null in the whole ledger, and in a delta with too many. `GET /entries` has them."""


class ChangeFilter(Schema):
    since: Counter | None = None
    """Selects the rows whose `revision` is above this."""
    until: Counter | None = None
    """Selects the rows whose `revision` is at most this."""
    cursor: str | None = None
    checkpoint: UUID | None = None
    """A page of a range is refused with 409 unless this is the ledger's current checkpoint."""
