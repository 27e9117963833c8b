from enum import StrEnum, auto

from dueleaf.core.container import Container
from dueleaf.core.errors import SubscriptionExpiredError
from dueleaf.tenancy.models import Business


class SubscriptionStatus(StrEnum):
    SETUP = auto()
    ACTIVE = auto()
    EXPIRED = auto()


def get_subscription_status(container: Container, business: Business) -> SubscriptionStatus:
    """Derive the status from the clock, so that no job has to expire it."""
    now = container.clock.now()
    if business.paid_until and business.to_local_date(now) <= business.paid_until:
        return SubscriptionStatus.ACTIVE
    # Without a verifier nobody could pay, so the setup period does not end.
    if container.receipt_verifier is None or now < business.setup_ends_at:
        return SubscriptionStatus.SETUP
    return SubscriptionStatus.EXPIRED


def require_subscription(container: Container, business: Business) -> None:
    if get_subscription_status(container, business) is SubscriptionStatus.EXPIRED:
        raise SubscriptionExpiredError(f"business_id={business.id} has no active subscription")
