"""Keyset pagination: a cursor holds the sort key of the last row, so any page costs the same."""

import base64
from collections.abc import Sequence
from typing import Any, Generic, Self, TypeVar, TypeVarTuple

from pydantic import BaseModel
from sqlalchemy import Row, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dueleaf.core.errors import ValidationFailedError
from dueleaf.core.schemas import ResponseSchema

PAGE_SIZE = 50

ItemT = TypeVar("ItemT")
ColumnTs = TypeVarTuple("ColumnTs")


class Page(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class Cursor(BaseModel):
    """Base class of cursors. A subclass has a field named after each sort column."""

    def encode(self) -> str:
        return base64.urlsafe_b64encode(self.model_dump_json().encode()).decode()

    @classmethod
    def decode(cls, text: str | None) -> Self | None:
        if not text:
            return None
        try:
            return cls.model_validate_json(base64.urlsafe_b64decode(text))
        except ValueError as error:
            raise ValidationFailedError("cursor is not a nextCursor of this route") from error


async def fetch_page(
    session: AsyncSession,
    query: Select[*ColumnTs],
    sort_columns: Sequence[InstrumentedAttribute[Any]],
    cursor: Cursor | None,
    page_size: int | None = None,
) -> tuple[Sequence[Row[*ColumnTs]], bool]:
    """Return the rows after `cursor` in descending order, and whether more rows follow."""
    page_size = page_size or PAGE_SIZE
    if cursor is not None:
        last_key = tuple(getattr(cursor, column.key) for column in sort_columns)
        query = query.where(tuple_(*sort_columns) < last_key)
    query = query.order_by(*(column.desc() for column in sort_columns)).limit(page_size + 1)
    rows = (await session.execute(query)).all()
    return rows[:page_size], len(rows) > page_size
