"""Builds the body of `GET /me` with one statement, since every phone asks for it each minute."""

from sqlalchemy import Uuid, bindparam, func, select

from dueleaf.auth.models import User, UserIdentity, UserSession
from dueleaf.auth.sessions import Caller
from dueleaf.auth.users import select_contacts
from dueleaf.businesses.schemas import Account, Membership
from dueleaf.businesses.service import serialize_business
from dueleaf.core.container import Container
from dueleaf.core.errors import AccountDeletedError
from dueleaf.team.queries import select_invitations
from dueleaf.tenancy.models import Business, Member, Role

USER_ID = bindparam("user_id", type_=Uuid)

INVITATION = func.json_build_object("id", Member.id, "business_name", Business.name)
INVITATIONS = (
    select_invitations(USER_ID)
    .join(Business, Business.id == Member.business_id)
    .with_only_columns(func.json_agg(INVITATION).aggregate_order_by(Member.created_at.desc()))
    .correlate(None)
)
BUSINESS_COLUMNS = Business.__table__.columns
ACCOUNT_QUERY = (
    select(
        User.name,
        select_contacts(USER_ID).order_by(UserIdentity.created_at).limit(1).scalar_subquery(),
        INVITATIONS.scalar_subquery(),
        select(UserSession.contact_changes).filter_by(id=bindparam("session_id")).scalar_subquery(),
        *BUSINESS_COLUMNS,
    )
    # The business can have been deleted since the caller was authenticated.
    .outerjoin_from(
        User, Business, (Business.id == bindparam("business_id")) & Business.deleted_at.is_(None)
    )
    .where(User.id == USER_ID)
)


async def get_account(container: Container, caller: Caller) -> Account:
    member = caller.member
    row = await container.database.fetch_row(
        ACCOUNT_QUERY,
        user_id=caller.user_id,
        session_id=caller.session_id,
        business_id=member.business_id if member else None,
    )
    if row is None:
        raise AccountDeletedError(f"user_id={caller.user_id} was deleted")
    user_name, contact, invitations, contact_changes, *business_values = row
    business = Business(**dict(zip(BUSINESS_COLUMNS.keys(), business_values, strict=True)))
    if member and member.role is not Role.OWNER:
        business.backup_email = None
    return Account(
        user_id=caller.user_id,
        user_name=user_name,
        contact=contact,
        contact_changes=contact_changes,
        member=Membership.from_entity(member) if business.id else None,
        business=serialize_business(container, business) if business.id else None,
        invitations=invitations or [],
    )
