from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.errors import MembershipRequiredError
from dueleaf.notifications.models import Device
from dueleaf.notifications.schemas import DeviceRegistration
from dueleaf.tenancy.models import Member, MemberStatus

MAX_DEVICES_PER_MEMBER = 10


async def register_device(
    session: AsyncSession, member: Member, session_id: UUID, body: DeviceRegistration, now: datetime
) -> None:
    await _lock_active_member(session, member)
    # A phone that signed out while offline is still registered with its previous business.
    await session.execute(
        delete(Device).where(Device.token == body.token, Device.business_id != member.business_id)
    )
    values = {
        **body.model_dump(),
        "member_id": member.id,
        "session_id": session_id,
        "registered_at": now,
    }
    await session.execute(
        insert(Device)
        .values(business_id=member.business_id, **values)
        .on_conflict_do_update(index_elements=["business_id", "token"], set_=values)
    )
    await _evict_oldest_devices(session, member)


async def unregister_devices(session: AsyncSession, member: Member) -> None:
    await session.execute(
        delete(Device).filter_by(business_id=member.business_id, member_id=member.id)
    )


async def _lock_active_member(session: AsyncSession, member: Member) -> None:
    """Serialize with the member's removal, which would otherwise miss the new device."""
    status = await session.scalar(
        select(Member.status)
        .filter_by(business_id=member.business_id, id=member.id)
        .with_for_update(key_share=True)
    )
    if status is not MemberStatus.ACTIVE:
        raise MembershipRequiredError(f"member_id={member.id} is not active")


async def _evict_oldest_devices(session: AsyncSession, member: Member) -> None:
    excess_tokens = (
        select(Device.token)
        .filter_by(business_id=member.business_id, member_id=member.id)
        .order_by(Device.registered_at.desc())
        .offset(MAX_DEVICES_PER_MEMBER)
    )
    await session.execute(delete(Device).where(Device.token.in_(excess_tokens)))
