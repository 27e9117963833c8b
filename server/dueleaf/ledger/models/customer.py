from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.i18n import Language
from dueleaf.core.models import BusinessRecord, build_index


class Tone(StrEnum):
    FRIENDLY = auto()
    NEUTRAL = auto()
    FORMAL = auto()


class LimitMode(StrEnum):
    WARN = auto()
    BLOCK = auto()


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
