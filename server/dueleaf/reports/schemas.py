from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from dueleaf.core.fields import CalendarDate
from dueleaf.core.money import Money
from dueleaf.core.schemas import ResponseSchema, Schema
from dueleaf.ledger.totals import AdjustmentCategory


class ReportPeriod(Schema):
    start_date: CalendarDate = Field(alias="from")
    """The first day."""
    end_date: CalendarDate = Field(alias="to")
    """The last day."""

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.start_date > self.end_date:
            raise ValueError(f"from={self.start_date} is after to={self.end_date}")
        return self


class ReportTotals(ResponseSchema):
    """`closingBalance` is `openingBalance + sales - collected + adjustments`."""

    opening_balance: Money
    sales: Money
    collected: Money
    adjustments: Money
    adjustments_by_category: dict[AdjustmentCategory, Money]
    """Has only the categories that occur. `cheque_bounce` is that of an already deducted cheque."""
    closing_balance: Money


class ReportItem(ReportTotals):
    customer_id: UUID
    customer_name: str
    phone_e164: str | None


class PeriodReport(ResponseSchema):
    totals: ReportTotals
    items: list[ReportItem]
    """The customers with a figure other than zero, the highest closing balance first."""
