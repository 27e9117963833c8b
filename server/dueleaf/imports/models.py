from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.models import BusinessRecord, build_foreign_key


class ImportLine(BusinessRecord):
    __tablename__ = "import_lines"
    __table_args__ = (
        ForeignKeyConstraint(
            ["business_id", "draft_id"], ["drafts.business_id", "drafts.id"], ondelete="CASCADE"
        ),
        build_foreign_key("matched_customer_id", "customers"),
        UniqueConstraint("business_id", "draft_id", "line_index"),
    )

    draft_id: Mapped[UUID]
    # From 0, in page order.
    line_index: Mapped[int]
    name: Mapped[str]
    amount: Mapped[Decimal | None]
    checked: Mapped[bool]
    matched_customer_id: Mapped[UUID | None]
    suggested_customer_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    needs_review: Mapped[bool]
    # The fields of a `LineBox`.
    box: Mapped[dict[str, float] | None] = mapped_column(JSONB(none_as_null=True))
