from uuid import UUID, uuid4

from dueleaf.core.container import Container
from dueleaf.tenancy.models import Member, MemberStatus, Role

OWNER_EMAIL = "owner@dueleaf.example"
RECORDER_EMAIL = "recorder@dueleaf.example"


async def add_recorder(
    container: Container, business_id: UUID, user_id: UUID, display_name: str
) -> Member:
    """Make the user an active recorder without an invitation."""
    member = Member(
        business_id=business_id,
        id=uuid4(),
        user_id=user_id,
        role=Role.RECORDER,
        display_name=display_name,
        status=MemberStatus.ACTIVE,
        created_at=container.clock.now(),
    )
    async with container.database.begin() as session:
        session.add(member)
    return member
