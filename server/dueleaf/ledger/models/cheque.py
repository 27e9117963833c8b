from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, synonym

from dueleaf.core.models import BusinessRecord, build_foreign_key, build_index


class ChequeStatus(StrEnum):
    PENDING = auto()
    CLEARED = auto()
    BOUNCED = auto()


class ChequeLocation(StrEnum):
    IN_HAND = auto()
    DEPOSITED = auto()
    ENDORSED = auto()


class BounceReason(StrEnum):
    """The reasons that are translated. `Cheque.bounce_reason` can be any other text too."""

    NO_FUNDS = auto()
    STOPPED = auto()
    ACCOUNT_CLOSED = auto()
    WRITTEN_WRONGLY = auto()


class Cheque(BusinessRecord):
    __tablename__ = "cheques"
    __table_args__ = (
        build_foreign_key("id", "entries"),
        build_foreign_key("bounce_entry_id", "entries"),
        build_foreign_key("customer_id", "customers"),
        build_foreign_key("created_by", "members"),
        build_foreign_key("replaces_cheque_id", "cheques"),
        build_foreign_key("corrects_cheque_id", "cheques"),
        build_index("bounce_entry_id"),
        build_index("replaces_cheque_id"),
        build_index("corrects_cheque_id"),
        CheckConstraint("amount > 0", name="amount_positive"),
        CheckConstraint("(status = 'pending') = (settled_on IS NULL)", name="settled_has_date"),
        CheckConstraint(
            "(status = 'bounced') = (bounce_entry_id IS NOT NULL)", name="bounced_has_entry"
        ),
        CheckConstraint(
            "location = 'endorsed' OR endorsee_name IS NULL", name="endorsee_if_endorsed"
        ),
        CheckConstraint(
            "replacement_count = 0 OR (status = 'bounced' AND NOT is_cancelled)",
            name="replaced_is_bounced",
        ),
        build_index("revision", "id"),
        build_index("status", "revision", "id"),
        build_index("customer_id"),
        build_index("number_key"),
        Index(None, "due_date", postgresql_where=text("notified_at IS NULL")),
    )

    customer_id: Mapped[UUID]
    amount: Mapped[Decimal]
    bank: Mapped[str]
    number: Mapped[str]
    # `number` as the duplicate check compares it.
    number_key: Mapped[str]
    drawer_name: Mapped[str | None]
    due_date: Mapped[date]
    occurred_on: Mapped[date]
    already_deducted: Mapped[bool]
    status: Mapped[ChequeStatus]
    settled_on: Mapped[date | None]
    # True once the payment entry is undone. `status` then keeps its last value.
    is_cancelled: Mapped[bool] = mapped_column(server_default="false")
    payment_entry_id: Mapped[UUID] = synonym("id")
    bounce_entry_id: Mapped[UUID | None]
    bounce_reason: Mapped[str | None]
    location: Mapped[ChequeLocation] = mapped_column(server_default=ChequeLocation.IN_HAND)
    endorsee_name: Mapped[str | None]
    replaces_cheque_id: Mapped[UUID | None]
    replacement_count: Mapped[int] = mapped_column(server_default="0")
    corrects_cheque_id: Mapped[UUID | None]
    series_id: Mapped[UUID | None]
    # `ChequeEvent` objects. The timeline is part of the row, so that it reaches phones with it.
    events: Mapped[list[dict[str, str]]] = mapped_column(JSONB, server_default="[]")
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]
    notified_at: Mapped[datetime | None]
    revision: Mapped[int] = mapped_column(BigInteger)


IS_OPEN_CHEQUE = (Cheque.status == ChequeStatus.PENDING) & ~Cheque.is_cancelled
