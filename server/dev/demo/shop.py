from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass, field, replace
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from dev.accounts import OWNER_EMAIL, RECORDER_EMAIL, add_recorder
from dev.fakes.clock import FakeClock
from dueleaf.auth.models import IdentityProvider
from dueleaf.auth.users import get_or_create_user_id
from dueleaf.businesses.schemas import BusinessCreate
from dueleaf.businesses.service import create_business
from dueleaf.core.container import Container
from dueleaf.core.i18n import Language
from dueleaf.tenancy.models import Business, Member
from dueleaf.writes.service import BusinessTransaction, begin_transaction

HISTORY_DAYS = 183

BUSINESS = BusinessCreate(
    name="Haddad Supplies",
    currency="ILS",
    timezone="Asia/Jerusalem",
    language=Language.EN,
    display_name="Nadia Haddad",
)


@dataclass(frozen=True)
class DemoShop:
    """What a seed step receives."""

    container: Container
    business: Business
    owner: Member
    recorder: Member
    customer_id_by_name: dict[str, UUID] = field(default_factory=dict)

    def begin_transaction(
        self, member: Member, age: timedelta
    ) -> AbstractAsyncContextManager[BusinessTransaction]:
        """Begin a write that takes place `age` before now."""
        clock = FakeClock(self.container.clock.now() - age)
        return begin_transaction(replace(self.container, clock=clock), member)


async def create_demo_shop(container: Container) -> DemoShop:
    created_at = container.clock.now() - timedelta(days=HISTORY_DAYS + 2)
    provider = IdentityProvider.EMAIL
    async with container.database.begin() as session:
        owner_id = await get_or_create_user_id(session, provider, OWNER_EMAIL, created_at)
        recorder_id = await get_or_create_user_id(session, provider, RECORDER_EMAIL, created_at)
        business = await create_business(session, owner_id, BUSINESS, created_at)
        business.paid_until = date(created_at.year + 10, 12, 31)
        members = await session.scalars(select(Member).where(Member.business_id == business.id))
        owner = members.one()
    recorder = await add_recorder(container, business.id, recorder_id, "Rami Khoury")
    return DemoShop(container, business, owner, recorder)
