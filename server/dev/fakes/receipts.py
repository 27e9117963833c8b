import re
from datetime import date
from uuid import UUID


class FakeReceiptVerifier:
    """Accepts `dev:YYYY-MM-DD` as paid until that date, for any business."""

    async def verify_receipt(self, receipt: str, business_id: UUID) -> date | None:
        match = re.fullmatch(r"dev:([0-9]{4}-[0-9]{2}-[0-9]{2})", receipt)
        try:
            return date.fromisoformat(match[1]) if match else None
        except ValueError:
            return None
