import hmac
from datetime import date
from decimal import Decimal
from typing import Self

from dueleaf.core.fields import Counter
from dueleaf.core.pagination import Cursor
from dueleaf.ledger.models import Customer
from dueleaf.tenancy.models import Business


class StatementCursor(Cursor):
    """Carries a balance to the next page, so that a deep page costs as much as the first.

    Anyone with the link can edit a cursor, so `balance` counts only with a valid signature.
    """

    occurred_on: date
    sequence: Counter
    # The balance before the last entry of the previous page.
    balance: Decimal
    signature: str = ""

    def add_signature(self, business: Business, customer: Customer) -> Self:
        return self.model_copy(update={"signature": self._compute_signature(business, customer)})

    def has_valid_signature(self, business: Business, customer: Customer) -> bool:
        expected_signature = self._compute_signature(business, customer)
        return hmac.compare_digest(self.signature.encode(), expected_signature.encode())

    def _compute_signature(self, business: Business, customer: Customer) -> str:
        # `customer.revision` makes the signature expire with the customer's next entry or undo.
        values = (customer.id, customer.revision, self.occurred_on, self.sequence, self.balance)
        message = " ".join(map(str, values)).encode()
        return hmac.digest(business.signing_key.bytes, message, "sha256").hex()
