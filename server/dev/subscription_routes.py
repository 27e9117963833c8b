"""Lets the dev server follow the status that a developer chooses in the app's fake store."""

from datetime import timedelta

from fastapi import APIRouter, status
from sqlalchemy import delete

from dueleaf.billing.models import StoreReceipt
from dueleaf.core.dependencies import ContainerDep, NowDep, PathId
from dueleaf.core.schemas import RequestSchema
from dueleaf.tenancy.subscription import SubscriptionStatus
from dueleaf.writes.service import lock_business

# Short enough for the Ledger to show its countdown.
REMAINING_SETUP_PERIOD = timedelta(days=3)
PAID_PERIOD = timedelta(days=30)

router = APIRouter()


class SubscriptionUpdate(RequestSchema):
    status: SubscriptionStatus


@router.put("/businesses/{id}/subscription", status_code=status.HTTP_204_NO_CONTENT)
async def set_subscription_status(
    business_id: PathId, body: SubscriptionUpdate, container: ContainerDep, now: NowDep
) -> None:
    async with lock_business(container, business_id) as (session, business):
        await session.execute(delete(StoreReceipt).filter_by(business_id=business_id))
        business.setup_ends_at = now
        business.paid_until = None
        if body.status is SubscriptionStatus.SETUP:
            business.setup_ends_at = now + REMAINING_SETUP_PERIOD
        elif body.status is SubscriptionStatus.ACTIVE:
            business.paid_until = now.date() + PAID_PERIOD
