from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import BindParameter, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.auth.users import select_contacts
from dueleaf.core.pagination import Cursor, fetch_page
from dueleaf.team.schemas import MemberPage, MemberRead
from dueleaf.tenancy.models import Member, MemberStatus


class MemberCursor(Cursor):
    created_at: AwareDatetime
    id: UUID


async def list_members(session: AsyncSession, business_id: UUID, cursor: str | None) -> MemberPage:
    query = select(Member).where(
        Member.business_id == business_id, Member.status != MemberStatus.REMOVED
    )
    sort_columns = (Member.created_at, Member.id)
    rows, has_more = await fetch_page(session, query, sort_columns, MemberCursor.decode(cursor))
    items = [MemberRead.from_entity(member) for (member,) in rows]
    if not has_more:
        return MemberPage(items=items, next_cursor=None)
    next_cursor = MemberCursor(created_at=items[-1].created_at, id=items[-1].id)
    return MemberPage(items=items, next_cursor=next_cursor.encode())


def select_invitations(user_id: UUID | BindParameter[UUID]) -> Select[Member]:
    """Select the open invitations to a contact that the user has verified."""
    return select(Member).where(
        Member.status == MemberStatus.INVITED, Member.invited_contact.in_(select_contacts(user_id))
    )
