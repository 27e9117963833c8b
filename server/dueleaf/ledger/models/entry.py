from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKeyConstraint,
    Identity,
    Index,
    case,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.categories import EntryCategory, PaymentMethod
from dueleaf.core.models import BusinessRecord, build_foreign_key, build_index


class EntryType(StrEnum):
    DEBT = auto()
    PAYMENT = auto()
    CHEQUE_BOUNCE = auto()

    @property
    def sign(self) -> int:
        """The direction in which an entry of this type moves the balance."""
        match self:
            case EntryType.DEBT | EntryType.CHEQUE_BOUNCE:
                return 1
            case EntryType.PAYMENT:
                return -1


class EntrySource(StrEnum):
    MANUAL = auto()
    ASSISTANT = auto()
    IMPORT = auto()


class Entry(BusinessRecord):
    __tablename__ = "entries"
    __table_args__ = (
        build_foreign_key("customer_id", "customers"),
        build_foreign_key("created_by", "members"),
        build_foreign_key("first_created_by", "members"),
        build_foreign_key("undone_by", "members"),
        build_foreign_key("corrects_entry_id", "entries"),
        # Deferred, since a cheque and its payment entry refer to each other.
        ForeignKeyConstraint(
            ["business_id", "cheque_id"],
            ["cheques.business_id", "cheques.id"],
            deferrable=True,
            initially="DEFERRED",
            use_alter=True,
        ),
        CheckConstraint("amount > 0", name="amount_positive"),
        CheckConstraint("(undone_at IS NULL) = (undone_by IS NULL)", name="undo_has_author"),
        CheckConstraint(
            "type <> 'cheque_bounce' OR cheque_id IS NOT NULL", name="bounce_has_cheque"
        ),
        CheckConstraint("(type = 'cheque_bounce') = (category IS NULL)", name="has_category"),
        build_index("corrects_entry_id"),
        build_index("customer_id", "occurred_on", "sequence"),
        Index(
            "ix_entries_dates_by_type",
            "business_id",
            "customer_id",
            "type",
            "occurred_on",
            # A statement's date range sums the later amounts from the index alone.
            postgresql_include=["amount"],
            postgresql_where=text("undone_at IS NULL"),
        ),
        Index(None, "business_id", "occurred_on", postgresql_where=text("undone_at IS NULL")),
        build_index("cheque_id"),
        build_index("revision", "sequence"),
    )

    # Write order.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    customer_id: Mapped[UUID]
    type: Mapped[EntryType]
    category: Mapped[EntryCategory | None]
    payment_method: Mapped[PaymentMethod | None]
    amount: Mapped[Decimal]
    note: Mapped[str]
    occurred_on: Mapped[date]
    cheque_id: Mapped[UUID | None]
    # Copied from the cheque to its payment, matching debt and bounces, so that sums need no join.
    already_deducted: Mapped[bool] = mapped_column(server_default="false")
    corrects_entry_id: Mapped[UUID | None]
    # `created_by` and `created_at` of the first entry in a chain of corrections.
    first_created_by: Mapped[UUID]
    first_created_at: Mapped[datetime]
    source: Mapped[EntrySource]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]
    # When the member saved the entry, and its undo. Neither time grants a right.
    recorded_at: Mapped[datetime]
    undo_recorded_at: Mapped[datetime | None]
    undone_by: Mapped[UUID | None]
    undone_at: Mapped[datetime | None]
    revision: Mapped[int] = mapped_column(BigInteger)

    @property
    def balance_change(self) -> Decimal:
        return Decimal(0) if self.undone_at else self.type.sign * self.amount


SIGNED_ENTRY_AMOUNT = case(
    *((Entry.type == entry_type, Entry.amount * entry_type.sign) for entry_type in EntryType)
)
