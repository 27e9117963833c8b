from datetime import timedelta

from sqlalchemy import delete

from dueleaf.auth.codes import RATE_LIMIT_WINDOW
from dueleaf.auth.models import DeletedAccountToken, SignInCode, UserSession
from dueleaf.auth.sessions import SESSION_IDLE_TIMEOUT
from dueleaf.core.container import Container

# Within the 30 days after which the privacy policy leaves nothing of a deleted account.
DELETED_TOKEN_RETENTION = timedelta(days=29)


async def purge_expired_credentials(container: Container) -> None:
    now = container.clock.now()
    async with container.database.begin() as session:
        # An expired code is kept for as long as it counts towards a rate limit.
        await session.execute(
            delete(SignInCode).where(SignInCode.created_at <= now - RATE_LIMIT_WINDOW)
        )
        await session.execute(
            delete(UserSession).where(UserSession.last_used_at <= now - SESSION_IDLE_TIMEOUT)
        )
        await session.execute(
            delete(DeletedAccountToken).where(
                DeletedAccountToken.deleted_at <= now - DELETED_TOKEN_RETENTION
            )
        )
