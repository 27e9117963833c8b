from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.models import BusinessRecord, build_enum_type, build_foreign_key, build_index


class ReviewReason(StrEnum):
    """Why a line starts unchecked. The app translates it."""

    HAS_BALANCE = auto()
    SIMILAR_NAME = auto()
    LOW_CONFIDENCE = auto()
    NAME_UNREADABLE = auto()
    AMOUNT_MISSING = auto()
    AMOUNT_UNREADABLE = auto()
    DATE_UNREADABLE = auto()
    PHONE_UNREADABLE = auto()
    SHARED_NAME = auto()
    REPEATED_BALANCE = auto()
    MARKED_PAID = auto()
    POSSIBLE_TOTAL = auto()


class ImportLine(BusinessRecord):
    __tablename__ = "import_lines"
    __table_args__ = (
        ForeignKeyConstraint(
            ["business_id", "draft_id"], ["drafts.business_id", "drafts.id"], ondelete="CASCADE"
        ),
        build_foreign_key("matched_customer_id", "customers"),
        UniqueConstraint("business_id", "draft_id", "line_index"),
        build_index("matched_customer_id"),
    )

    draft_id: Mapped[UUID]
    # From 0, in page order.
    line_index: Mapped[int]
    name: Mapped[str]
    amount: Mapped[Decimal | None]
    phone_e164: Mapped[str | None]
    occurred_on: Mapped[date | None]
    checked: Mapped[bool]
    matched_customer_id: Mapped[UUID | None]
    suggested_customer_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    needs_review: Mapped[bool]
    review_reason: Mapped[ReviewReason | None] = mapped_column(
        build_enum_type(ReviewReason, create_constraint=False)
    )
    review_text: Mapped[str | None]
    # The fields of a `LineBox`.
    box: Mapped[dict[str, float] | None] = mapped_column(JSONB(none_as_null=True))
