"""Serializes rows in PostgreSQL, which is several times faster than the ORM and Pydantic."""

from functools import cache

from pydantic import BaseModel
from sqlalchemy import Numeric, Select, Text, bindparam, cast, func, select, true

from dueleaf.core.models import BusinessRecord


@cache
def select_json_rows(model: type[BusinessRecord], schema: type[BaseModel]) -> Select[str]:
    """Select each row of the parameter `business_id` as a JSON object of `schema`."""
    columns = []
    for name, field in schema.model_fields.items():
        column = getattr(model, name)
        value = cast(column, Text) if isinstance(column.type, Numeric) else column
        columns.append(value.label(field.alias))
    fields = select(*columns).correlate(model).lateral()
    return (
        select(cast(func.row_to_json(fields.table_valued()), Text).label("json"))
        .join_from(model, fields, true())
        .where(model.business_id == bindparam("business_id"))
    )
