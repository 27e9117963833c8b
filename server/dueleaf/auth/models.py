from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.models import Base


class IdentityProvider(StrEnum):
    EMAIL = auto()
    PHONE = auto()
    APPLE = auto()
    GOOGLE = auto()


CONTACT_PROVIDERS = [IdentityProvider.EMAIL, IdentityProvider.PHONE]


class CodePurpose(StrEnum):
    SIGN_IN = auto()
    # Its recipient passes this code to the owner, so it must not sign anyone in.
    BACKUP_EMAIL = auto()


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # From Apple or Google. It is the default of the name that a member goes by.
    name: Mapped[str | None]
    created_at: Mapped[datetime]


class UserIdentity(Base):
    """A verified way to sign in as a user."""

    __tablename__ = "user_identities"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    # A normalized contact, or the `sub` claim of the provider's identity token.
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    id: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    created_at: Mapped[datetime]

    @property
    def contact(self) -> str | None:
        """The email address or phone number, or None for Apple and Google."""
        return self.subject if self.provider in CONTACT_PROVIDERS else None


class AppleToken(Base):
    """Kept only to be revoked when the account is deleted, which Apple requires."""

    __tablename__ = "apple_tokens"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    subject: Mapped[str] = mapped_column(primary_key=True)
    refresh_token: Mapped[str]


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime] = mapped_column(index=True)
    device_name: Mapped[str | None]
    # The `ContactChange` objects that this phone's user has not dismissed.
    contact_changes: Mapped[list[object]] = mapped_column(JSONB, server_default="[]")


class DeletedAccountToken(Base):
    """A session token of a deleted account, kept so that its phone is told to erase its data."""

    __tablename__ = "deleted_account_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    deleted_at: Mapped[datetime] = mapped_column(index=True)


class SignInCode(Base):
    """A code that was requested. Only the newest delivered code per contact and purpose works."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "contact", "id"), Index(None, "ip_address", "created_at"))

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    contact: Mapped[str]
    purpose: Mapped[CodePurpose] = mapped_column(server_default=CodePurpose.SIGN_IN)
    ip_address: Mapped[str]
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_consumed: Mapped[bool] = mapped_column(default=False)
    # Such a code counts only towards the rate limit of its IP address.
    is_undelivered: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]
