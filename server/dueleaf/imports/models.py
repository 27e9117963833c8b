from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKeyConstraint, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.models import BusinessRecord, build_enum_type, build_foreign_key, build_index


class ReviewReason(StrEnum):
    """Why a line starts unchecked. The app translates it."""

    HAS_BALANCE = auto()
    ALREADY_IMPORTED = auto()
    SIMILAR_NAME = auto()
    SAME_PHONE = auto()
    LOW_CONFIDENCE = auto()
    NAME_UNREADABLE = auto()
    AMOUNT_MISSING = auto()
    AMOUNT_UNREADABLE = auto()
    AMOUNT_AMBIGUOUS = auto()
    OTHER_CURRENCY = auto()
    DATE_UNREADABLE = auto()
    # Only a notice: the line stays checked.
    PHONE_UNREADABLE = auto()
    SHARED_NAME = auto()
    REPEATED_BALANCE = auto()
    MARKED_PAID = auto()
    MARKED_ROW = auto()
    POSSIBLE_TOTAL = auto()
    REPEATED_ROW = auto()
    OTHER_SECTION = auto()
    BALANCE_MISMATCH = auto()
    CHEQUE_INCOMPLETE = auto()
    CHEQUE_RECORDED = auto()


class LineKind(StrEnum):
    """What a line records."""

    # An opening balance, or an opening credit if the amount is negative.
    BALANCE = auto()
    # A sale, or a payment if the amount is negative.
    TRANSACTION = auto()
    CHEQUE = auto()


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
    kind: Mapped[LineKind] = mapped_column(
        build_enum_type(LineKind, create_constraint=False), server_default=LineKind.BALANCE
    )
    name: Mapped[str]
    amount: Mapped[Decimal | None]
    note: Mapped[str | None]
    bank: Mapped[str | None]
    cheque_number: Mapped[str | None]
    due_date: Mapped[date | None]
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


class DraftReading(BusinessRecord):
    """How the lines of a draft were last read. Its `id` is the draft's."""

    __tablename__ = "draft_readings"
    __table_args__ = (
        ForeignKeyConstraint(
            ["business_id", "id"], ["drafts.business_id", "drafts.id"], ondelete="CASCADE"
        ),
    )

    # The owner has not seen these lines flagged against an import with a higher revision.
    revision: Mapped[int] = mapped_column(BigInteger)
    # Equal for all files that give the same names and amounts. Empty if it is unknown.
    digest: Mapped[bytes]
    # The fields of a `SheetMapping` and of a `SheetPreview`. A photo has neither.
    mapping: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    preview: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    needs_mapping: Mapped[bool]


class ImportBatch(BusinessRecord):
    """An approved import. It has the `id` of its draft, and outlives it."""

    __tablename__ = "import_batches"
    __table_args__ = (build_index("created_at"),)

    digest: Mapped[bytes]
    line_count: Mapped[int]
    # The name on the first line, which identifies the import in the list of recent ones.
    first_name: Mapped[str]
    created_customer_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    revision: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    undone_at: Mapped[datetime | None]


class ImportedLine(BusinessRecord):
    """A recorded line as it was read, before the owner's corrections. Its `id` is its entry's."""

    __tablename__ = "imported_lines"
    __table_args__ = (
        build_foreign_key("id", "entries"),
        build_foreign_key("batch_id", "import_batches"),
        build_index("batch_id"),
        build_index("name_key"),
        build_index("value_key"),
    )

    batch_id: Mapped[UUID]
    name_key: Mapped[str]
    value_key: Mapped[str]
