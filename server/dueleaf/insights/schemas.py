from datetime import date
from uuid import UUID

from dueleaf.core.money import Money
from dueleaf.core.schemas import ResponseSchema


class MonthTotals(ResponseSchema):
    month: date
    """The month's first day."""
    debts: Money
    """The period report's `sales`."""
    payments: Money
    """The period report's `collected`. Bounces and refunds can make it negative."""
    adjustments: Money


class MonthList(ResponseSchema):
    items: list[MonthTotals]


class Insights(ResponseSchema):
    ageing_buckets: list[Money]
    """What is owed for 0-30, 31-60, 61-90 and over 90 days."""
    months: list[MonthTotals]
    """The last six months, oldest first."""
    today: date
    first_entry_on: date | None
    """The earliest date of an entry that is not undone."""


class AgeingItem(ResponseSchema):
    customer_id: UUID
    amount: Money


class AgeingBucket(ResponseSchema):
    items: list[AgeingItem]
    """Each customer's share of the bucket, largest first."""
