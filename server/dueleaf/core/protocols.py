"""Interfaces of outside services. `dueleaf.adapters` implements them for production."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Protocol
from uuid import UUID

from dueleaf.core.errors import ServiceUnavailableError
from dueleaf.core.i18n import Language


class DeliveryError(ServiceUnavailableError):
    """An outside service did not accept a message."""


class PermanentDeliveryError(DeliveryError):
    """The service would refuse the same message again."""


@dataclass(frozen=True, kw_only=True)
class Attachment:
    filename: str
    media_type: str
    content: bytes


@dataclass(frozen=True, kw_only=True)
class Email:
    recipient: str
    subject: str
    text: str
    attachments: Sequence[Attachment] = ()


class EmailSender(Protocol):
    async def send_email(self, email: Email) -> None:
        """Return once `email` is accepted for delivery, or raise `DeliveryError`."""


class CodeSender(Protocol):
    async def send_code(self, phone_e164: str, code: str, language: Language) -> None:
        """Send a sign-in code to a messaging number, or raise `DeliveryError`."""


class MediaStorage(Protocol):
    async def write_file(self, path: str, content: bytes) -> None: ...

    async def read_file(self, path: str) -> bytes:
        """Raise `FileNotFoundError` if `path` does not exist."""

    async def delete_path(self, path: str) -> None:
        """Delete a file, or a directory with its files, if it exists."""


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str, business_id: UUID) -> date | None:
        """Return the last paid day of the subscription that `receipt` names, renewals included.

        Return None if the store refuses `receipt` or it was not bought for `business_id`. Raise
        `ServiceUnavailableError` if the store does not answer.
        """


@dataclass(frozen=True, kw_only=True)
class VerifiedIdentity:
    subject: str
    # Lowercase. None unless the provider is authoritative for the address.
    email_address: str | None


class GoogleIdentity(Protocol):
    async def verify_token(self, identity_token: str) -> VerifiedIdentity:
        """Raise `UnauthenticatedError` if the token is not valid."""


class AppleIdentity(Protocol):
    async def verify_token(self, identity_token: str, nonce: str) -> VerifiedIdentity:
        """Raise `UnauthenticatedError` if the token is not valid, or not issued for `nonce`."""

    async def exchange_code(self, authorization_code: str, subject: str) -> str:
        """Return a refresh token of `subject`, or raise `UnauthenticatedError`."""

    async def revoke_token(self, refresh_token: str) -> None:
        """Withdraw the app's authorization, or raise `ApiError`."""
