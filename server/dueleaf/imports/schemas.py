from uuid import UUID

from dueleaf.core.money import Money
from dueleaf.core.schemas import ResponseSchema
from dueleaf.writes.schemas import WriteRequest


class LineBox(ResponseSchema):
    """Fractions of the stored photo, measured from its top-left corner."""

    x: float
    y: float
    width: float
    height: float


class Line(ResponseSchema):
    id: UUID
    name: str
    amount: Money | None
    checked: bool
    matched_customer_id: UUID | None
    suggested_customer_ids: list[UUID]
    needs_review: bool
    box: LineBox | None


class LinesApproval(WriteRequest):
    pass
