from sqlalchemy.orm import Mapped

from dueleaf.core.models import BusinessOwned


class StoreReceipt(BusinessOwned):
    """The receipt that set `paid_until`. Verifying it again shows whether the store renewed it."""

    __tablename__ = "store_receipts"

    receipt: Mapped[str]
