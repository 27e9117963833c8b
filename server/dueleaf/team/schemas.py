from datetime import datetime
from uuid import UUID

from dueleaf.core.contacts import Contact
from dueleaf.core.fields import Name
from dueleaf.core.pagination import Page
from dueleaf.core.schemas import RequestSchema, ResponseSchema
from dueleaf.tenancy.models import MemberStatus, Role


class InvitationCreate(RequestSchema):
    contact: Contact
    display_name: Name


class InvitationAcceptance(RequestSchema):
    delete_empty_business: bool = False
    """Delete the caller's own business, if it has no customer, recorder or subscription."""


class MemberUpdate(RequestSchema):
    display_name: Name


class MemberRead(ResponseSchema):
    id: UUID
    role: Role
    display_name: str
    invited_contact: str | None
    status: MemberStatus
    created_at: datetime


class MemberPage(Page[MemberRead]):
    pass
