from datetime import date

from dueleaf.activity.actions import ActivityAction, ActivityParameters, TargetType
from dueleaf.activity.service import NewActivity, log_activity
from dueleaf.billing.models import StoreReceipt
from dueleaf.core.container import Container
from dueleaf.core.errors import NotFoundError, ValidationFailedError
from dueleaf.tenancy.models import Business, Member
from dueleaf.writes.service import begin_transaction


async def apply_receipt(container: Container, owner: Member, receipt: str) -> Business:
    """Extend the subscription. A repeated or older receipt changes nothing."""
    if container.receipt_verifier is None:
        raise NotFoundError("billing is not configured")
    paid_until = await container.receipt_verifier.verify_receipt(receipt, owner.business_id)
    if paid_until is None:
        raise ValidationFailedError(f"receipt was refused for business_id={owner.business_id}")

    async with begin_transaction(container, owner, allow_expired=True) as transaction:
        business = transaction.business
        if is_extension(business, paid_until):
            business.paid_until = paid_until
            await transaction.session.merge(StoreReceipt(business_id=business.id, receipt=receipt))
            parameters = ActivityParameters(name=business.name)
            await log_activity(
                transaction,
                NewActivity(
                    ActivityAction.SUBSCRIPTION_PAID, TargetType.BUSINESS, business.id, parameters
                ),
            )
    return business


def is_extension(business: Business, paid_until: date) -> bool:
    return business.paid_until is None or paid_until > business.paid_until
