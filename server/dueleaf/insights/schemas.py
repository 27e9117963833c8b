from datetime import date
from uuid import UUID

from dueleaf.core.money import Money
from dueleaf.core.schemas import ResponseSchema


class MonthTotals(ResponseSchema):
    month: date
    """The month's first day."""
    debts: Money
    payments: Money
    """Cheques are included, unless they bounced."""


class MemberTotals(ResponseSchema):
    member_id: UUID
    member_name: str
    debts: Money
    payments: Money
    """Cheques are not included."""
    cheques: Money


class Insights(ResponseSchema):
    ageing_buckets: list[Money]
    """What is owed for 0-30, 31-60, 61-90 and over 90 days."""
    months: list[MonthTotals]
    """The last six months, oldest first."""
    today: date
    members: list[MemberTotals]
    """The members who recorded an entry dated `today`."""


class AgeingItem(ResponseSchema):
    customer_id: UUID
    amount: Money


class AgeingBucket(ResponseSchema):
    items: list[AgeingItem]
    """Each customer's share of the bucket, largest first."""
