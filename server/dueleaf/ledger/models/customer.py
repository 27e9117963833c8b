from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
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


class TermStart(StrEnum):
    ENTRY_DATE = auto()
    MONTH_END = auto()


class Customer(BusinessRecord):
    __tablename__ = "customers"
    __table_args__ = (
        CheckConstraint("limit_amount >= 0", name="limit_not_negative"),
        CheckConstraint("term_days >= 0", name="term_not_negative"),
        CheckConstraint(
            "merged_into_id IS NULL OR (archived AND balance = 0)", name="merged_is_empty"
        ),
        build_foreign_key("merged_into_id", "customers"),
        build_index("merged_into_id"),
        build_foreign_key("last_reminded_by", "members"),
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
    private_note: Mapped[str | None]
    promised_payment_date: Mapped[date | None]
    term_days: Mapped[int | None]
    term_start: Mapped[TermStart] = mapped_column(server_default=TermStart.ENTRY_DATE.value)
    # The first day of the last month whose reminder queue the customer joined.
    queued_month: Mapped[date | None]
    last_reminded_at: Mapped[datetime | None]
    last_reminded_by: Mapped[UUID | None]
    statement_token: Mapped[str] = mapped_column(unique=True)
    archived: Mapped[bool] = mapped_column(server_default="false")
    # Set on a merged duplicate. `dueleaf.ledger.resolution` follows it.
    merged_into_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    revision: Mapped[int] = mapped_column(BigInteger)

    # Of the entries that are not undone. Only `dueleaf.ledger.aggregates` changes these.
    balance: Mapped[Decimal] = mapped_column(server_default="0")
    last_payment_on: Mapped[date | None]
    last_payment_bounced_on: Mapped[date | None]
    first_debt_on: Mapped[date | None]
    bounced_cheque_count: Mapped[int] = mapped_column(server_default="0")

    def keep_latest_reminder(self, sent_at: datetime, member_id: UUID | None) -> None:
        if self.last_reminded_at is None or sent_at >= self.last_reminded_at:
            self.last_reminded_at, self.last_reminded_by = sent_at, member_id
