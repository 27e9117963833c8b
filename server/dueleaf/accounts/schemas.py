from datetime import datetime
from uuid import UUID

from dueleaf.auth.models import IdentityProvider
from dueleaf.core.schemas import ResponseSchema


class ContactRead(ResponseSchema):
    id: UUID
    provider: IdentityProvider
    contact: str | None
    """The email address or phone number. Null for Apple and Google."""
    created_at: datetime
    can_remove_others: bool
    """Whether a code to this contact can remove another one."""


class ContactList(ResponseSchema):
    items: list[ContactRead]


class SessionRead(ResponseSchema):
    id: UUID
    is_current: bool
    device_name: str | None
    created_at: datetime
    last_used_at: datetime
    """Accurate to an hour."""


class SessionList(ResponseSchema):
    items: list[SessionRead]
