from collections.abc import Awaitable, Callable

from sqlalchemy import delete, select

from dev.accounts import OWNER_EMAIL, RECORDER_EMAIL
from dev.container import create_dev_container
from dev.demo.drafts import seed_drafts
from dev.demo.ledger import seed_ledger
from dev.demo.reminders import seed_reminders
from dev.demo.shop import DemoShop, create_demo_shop
from dev.demo.team import seed_team
from dev.fakes.clock import FakeClock
from dev.fakes.messages import MessageLog
from dueleaf.auth.models import UserIdentity
from dueleaf.core.container import Container
from dueleaf.core.settings import Settings
from dueleaf.tenancy.models import Business, Member, MemberStatus

SEED_STEPS: list[Callable[[DemoShop], Awaitable[None]]] = [
    seed_ledger,
    seed_reminders,
    seed_team,
    seed_drafts,
]


async def seed_demo_shop(settings: Settings) -> None:
    """Create the demo shop, unless a test login already has a business."""
    container = create_dev_container(settings, FakeClock(), MessageLog())
    try:
        if not await _is_seeded(container):
            await _run_steps(await create_demo_shop(container))
    finally:
        await container.database.close()


async def _is_seeded(container: Container) -> bool:
    async with container.database.begin() as session:
        member_id = await session.scalar(
            select(Member.id)
            .join(UserIdentity, UserIdentity.user_id == Member.user_id)
            .where(
                UserIdentity.subject.in_([OWNER_EMAIL, RECORDER_EMAIL]),
                Member.status == MemberStatus.ACTIVE,
            )
        )
    return member_id is not None


async def _run_steps(shop: DemoShop) -> None:
    try:
        for run_step in SEED_STEPS:
            await run_step(shop)
    except BaseException:
        # After a failure or Ctrl-C, a partial business would make the next start skip seeding.
        async with shop.container.database.begin() as session:
            await session.execute(delete(Business).where(Business.id == shop.business.id))
        raise
