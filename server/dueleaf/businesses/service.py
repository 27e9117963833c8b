from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.activity.actions import ActivityAction, ActivityParameters, TargetType, list_changes
from dueleaf.activity.service import NewActivity, log_activity
from dueleaf.auth.codes import redeem_code
from dueleaf.auth.models import CodePurpose, IdentityProvider, UserIdentity
from dueleaf.businesses.schemas import (
    BusinessCreate,
    BusinessRead,
    BusinessUpdate,
)
from dueleaf.core.container import Container
from dueleaf.core.errors import CodeRequiredError, ValidationFailedError
from dueleaf.tenancy.memberships import flush_membership
from dueleaf.tenancy.models import BackupFrequency, Business, Member, MemberStatus, Role
from dueleaf.tenancy.subscription import get_subscription_status
from dueleaf.writes.service import BusinessTransaction

SETUP_PERIOD = timedelta(days=14)


async def create_business(
    session: AsyncSession, user_id: UUID, body: BusinessCreate, now: datetime
) -> Business:
    business = Business(
        id=uuid4(),
        name=body.name,
        currency=body.currency,
        timezone=body.timezone,
        language=body.language,
        setup_ends_at=now + SETUP_PERIOD,
        created_at=now,
    )
    session.add(business)
    await session.flush()
    session.add(
        Member(
            business_id=business.id,
            id=uuid4(),
            user_id=user_id,
            role=Role.OWNER,
            display_name=body.display_name,
            status=MemberStatus.ACTIVE,
            created_at=now,
        )
    )
    await flush_membership(session, user_id)
    return business


async def confirm_backup_email(container: Container, owner: Member, body: BusinessUpdate) -> None:
    """Require a code for an unknown address: a mistyped one would get the whole ledger."""
    address = body.backup_email
    if not isinstance(address, str):
        return
    async with container.database.begin() as session:
        business = await session.get_one(Business, owner.business_id)
        identity = await session.get(UserIdentity, (IdentityProvider.EMAIL, address))
    if address == business.backup_email or (identity and identity.user_id == owner.user_id):
        return
    if body.backup_email_code is None:
        raise CodeRequiredError("a backupEmail that is not a contact requires backupEmailCode")
    await redeem_code(container, address, body.backup_email_code, CodePurpose.BACKUP_EMAIL)


async def update_business(transaction: BusinessTransaction, body: BusinessUpdate) -> None:
    business = transaction.business
    values = body.model_dump(exclude={"backup_email_code"})
    changes = list_changes({name: getattr(business, name) for name in values}, values)
    changed_fields = business.apply_changes(values)
    if business.backup_frequency is not BackupFrequency.OFF and business.backup_email is None:
        raise ValidationFailedError(
            f"backup_frequency={business.backup_frequency} requires backup_email"
        )
    if changed_fields:
        parameters = ActivityParameters(
            name=business.name, changed_fields=changed_fields, changes=changes
        )
        await log_activity(
            transaction,
            NewActivity(
                ActivityAction.BUSINESS_UPDATED, TargetType.BUSINESS, business.id, parameters
            ),
        )


def serialize_business(container: Container, business: Business) -> BusinessRead:
    return BusinessRead.from_entity(
        business, subscription_status=get_subscription_status(container, business)
    )
