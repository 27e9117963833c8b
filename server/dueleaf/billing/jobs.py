from datetime import timedelta

from sqlalchemy import select

from dueleaf.billing.models import StoreReceipt
from dueleaf.billing.service import is_extension
from dueleaf.core.container import Container
from dueleaf.core.logs import logger
from dueleaf.core.protocols import ReceiptVerifier
from dueleaf.tenancy.models import Business
from dueleaf.writes.service import lock_business

# The date in UTC can be a day behind the business's.
WINDOW_BEFORE_EXPIRY = timedelta(days=1)
# A store keeps retrying a failed charge. After this, the owner's phone reports a renewal.
WINDOW_AFTER_EXPIRY = timedelta(days=14)


async def renew_subscriptions(container: Container) -> None:
    """Ask the store about renewals, so that recorders do not depend on the owner's phone."""
    if container.receipt_verifier is None:
        return
    today = container.clock.now().date()
    is_due = Business.paid_until.between(today - WINDOW_AFTER_EXPIRY, today + WINDOW_BEFORE_EXPIRY)
    async with container.database.begin() as session:
        rows = await session.execute(
            select(Business, StoreReceipt.receipt).join(StoreReceipt).where(is_due)
        )
    for business, receipt in rows:
        try:
            await _renew_subscription(container, container.receipt_verifier, business, receipt)
        except Exception:
            logger.exception("renewal_failed", business_id=str(business.id))


async def _renew_subscription(
    container: Container, verifier: ReceiptVerifier, business: Business, receipt: str
) -> None:
    paid_until = await verifier.verify_receipt(receipt, business.id)
    # Checked before the lock too, since taking it makes every phone fetch its lists again.
    if paid_until is None or not is_extension(business, paid_until):
        return
    async with lock_business(container, business.id) as (_, locked_business):
        if is_extension(locked_business, paid_until):
            locked_business.paid_until = paid_until
