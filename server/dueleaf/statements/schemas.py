from datetime import date
from typing import Self

from pydantic import BaseModel, Field, ValidationError, model_validator

from dueleaf.core.errors import ValidationFailedError
from dueleaf.core.fields import CalendarDate
from dueleaf.core.schemas import ResponseSchema


class StatementLink(ResponseSchema):
    url: str


class DateRange(BaseModel):
    """Both ends are inclusive, and None leaves an end open."""

    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.start_date and self.end_date and self.start_date > self.end_date:
            raise ValueError(f"start_date={self.start_date} is after end_date={self.end_date}")
        return self

    def get_bounds(self) -> tuple[date, date]:
        return self.start_date or date.min, self.end_date or date.max

    def includes_date(self, value: date) -> bool:
        start_date, end_date = self.get_bounds()
        return start_date <= value <= end_date


class PeriodQuery(BaseModel):
    """Unvalidated, so that a customer with a damaged link gets a page and not a JSON error."""

    start_date: str = Field("", alias="from", description="The first day, as YYYY-MM-DD.")
    end_date: str = Field("", alias="to", description="The last day, as YYYY-MM-DD.")

    def parse_date_range(self) -> DateRange:
        try:
            return DateRange.model_validate(self.model_dump(exclude_defaults=True))
        except ValidationError as error:
            message = "from and to must be dates as YYYY-MM-DD, with from not after to"
            raise ValidationFailedError(message) from error


class StatementQuery(PeriodQuery):
    cursor: str = ""
