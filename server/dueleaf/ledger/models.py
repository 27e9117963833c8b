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

from dueleaf.core.i18n import Language
from dueleaf.core.models import BusinessRecord, build_foreign_key, build_index


class Tone(StrEnum):
    FRIENDLY = auto()
    NEUTRAL = auto()
    FORMAL = auto()


class LimitMode(StrEnum):
    WARN = auto()
    BLOCK = auto()


class EntryType(StrEnum):
    DEBT = auto()
    PAYMENT = auto()
    CHEQUE_BOUNCE = auto()

    @property
    def sign(self) -> int:
        """The direction in which an entry of this type moves the balance."""
        return -1 if self is EntryType.PAYMENT else 1


class EntrySource(StrEnum):
    MANUAL = auto()
    ASSISTANT = auto()
    IMPORT = auto()


class Customer(BusinessRecord):
    __tablename__ = "customers"
    __table_args__ = (
        CheckConstraint("limit_amount >= 0", name="limit_not_negative"),
        build_index("revision"),
    )

    name: Mapped[str]
    # `name` as search compares it.
    name_key: Mapped[str]
    phone_e164: Mapped[str | None]
    language: Mapped[Language]
    tone: Mapped[Tone]
    limit_amount: Mapped[Decimal | None]
    limit_mode: Mapped[LimitMode]
    auto_remind: Mapped[bool]
    last_reminded_at: Mapped[datetime | None]
    statement_token: Mapped[str] = mapped_column(unique=True)
    archived: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]
    revision: Mapped[int] = mapped_column(BigInteger)

    # Aggregates of the entries that are not undone. Only `dueleaf.ledger.entries` changes them.
    balance: Mapped[Decimal] = mapped_column(server_default="0")
    last_payment_on: Mapped[date | None]
    first_debt_on: Mapped[date | None]
    bounced_cheque_count: Mapped[int] = mapped_column(server_default="0")


class Entry(BusinessRecord):
    __tablename__ = "entries"
    __table_args__ = (
        build_foreign_key("customer_id", "customers"),
        build_foreign_key("created_by", "members"),
        build_foreign_key("undone_by", "members"),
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
    )

    # Write order.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    customer_id: Mapped[UUID]
    type: Mapped[EntryType]
    amount: Mapped[Decimal]
    note: Mapped[str]
    occurred_on: Mapped[date]
    cheque_id: Mapped[UUID | None]
    source: Mapped[EntrySource]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]
    undone_by: Mapped[UUID | None]
    undone_at: Mapped[datetime | None]

    @property
    def balance_change(self) -> Decimal:
        return Decimal(0) if self.undone_at else self.type.sign * self.amount


SIGNED_ENTRY_AMOUNT = case((Entry.type == EntryType.PAYMENT, -Entry.amount), else_=Entry.amount)
