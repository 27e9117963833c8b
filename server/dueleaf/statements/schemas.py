from datetime import date
from typing import Self

from pydantic import BaseModel, Field, model_validator

from dueleaf.core.fields import CalendarDate
from dueleaf.core.schemas import ResponseSchema


class StatementLink(ResponseSchema):
    url: str


class StatementQuery(BaseModel):
    """Unvalidated, so that a customer with a damaged link gets a page and not a JSON error."""

    start_date: str = Field("", alias="from", description="The first day, as YYYY-MM-DD.")
    end_date: str = Field("", alias="to", description="The last day, as YYYY-MM-DD.")
    cursor: str = ""


class DateRange(BaseModel):
    """Both ends are inclusive, and None leaves an end open."""

    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.start_date and self.end_date and self.start_date > self.end_date:
            raise ValueError(f"start_date={self.start_date} is after end_date={self.end_date}")
        return self

    def includes_date(self, value: date) -> bool:
        return (self.start_date or date.min) <= value <= (self.end_date or date.max)
