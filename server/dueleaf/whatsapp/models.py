from datetime import datetime

from sqlalchemy import BigInteger, CheckConstraint, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.models import Base, BusinessOwned


class WhatsAppLink(BusinessOwned):
    """The WhatsApp user who writes to the assistant as the business's owner."""

    __tablename__ = "whatsapp_links"
    __table_args__ = (
        CheckConstraint("phone_e164 IS NOT NULL OR chat_user_id IS NOT NULL", name="has_sender"),
    )

    phone_e164: Mapped[str | None] = mapped_column(unique=True)
    chat_user_id: Mapped[str | None] = mapped_column(unique=True)
    linked_at: Mapped[datetime]


class WhatsAppLinkCode(BusinessOwned):
    __tablename__ = "whatsapp_link_codes"

    code_hash: Mapped[bytes] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class WhatsAppMessage(Base):
    """An incoming message. The row outlives its content, so that a repeated event is ignored."""

    __tablename__ = "whatsapp_messages"
    __table_args__ = (
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
    )

    # SHA-256. The id itself encodes the sender's number, which must not outlive a deleted account.
    id_hash: Mapped[bytes] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    # JSON as text, since JSONB refuses an escaped NUL. Empty once the message is processed.
    payload: Mapped[str]
    # The sender's number and user id. Empty once the message is processed.
    sender_key: Mapped[str] = mapped_column(server_default="")
    received_at: Mapped[datetime] = mapped_column(index=True)
    # None once the message is processed.
    next_attempt_at: Mapped[datetime | None]
    failure_count: Mapped[int] = mapped_column(server_default="0")
    sent_reply_count: Mapped[int] = mapped_column(server_default="0")

    def mark_processed(self) -> None:
        self.payload = ""
        self.sender_key = ""
        self.next_attempt_at = None
