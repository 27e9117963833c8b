from uuid import UUID

from dueleaf.core.schemas import RequestSchema, ResponseSchema


class WriteRequest(RequestSchema):
    client_id: UUID
    """Makes the write safe to repeat, and is the id of the record that it creates."""


class WriteResult(ResponseSchema):
    id: UUID
    """The record that the write created or, if it created none, changed."""
    revision: int
    """The first revision of the ledger that includes the write."""
