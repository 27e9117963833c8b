from uuid import UUID

from pydantic import AwareDatetime, Field

from dueleaf.core.schemas import RequestSchema, ResponseSchema


class WriteRequest(RequestSchema):
    client_id: UUID
    """Makes the write safe to repeat, and is the id of the record that it creates."""
    # Left out of `model_dump`, since it describes the write and is no field of the record.
    recorded_at: AwareDatetime | None = Field(default=None, exclude=True)
    """When the member saved the write, by the clock of the `Device-Time` header."""


class WriteResult(ResponseSchema):
    id: UUID
    """The record that the write created or, if it created none, changed."""
    revision: int
    """The first revision of the ledger that includes the write."""
