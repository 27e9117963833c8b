import re
from datetime import date


class FakeReceiptVerifier:
    """Accepts `dev:YYYY-MM-DD` as paid until that date."""

    async def verify_receipt(self, receipt: str) -> date | None:
        match = re.fullmatch(r"dev:([0-9]{4}-[0-9]{2}-[0-9]{2})", receipt)
        try:
            return date.fromisoformat(match[1]) if match else None
        except ValueError:
            return None
