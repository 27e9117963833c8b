from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select, SQLColumnExpression

from dueleaf.core.i18n import LocalizedText
from dueleaf.workbooks.labels import Column


@dataclass(frozen=True)
class Table:
    title: LocalizedText
    columns: dict[Column, SQLColumnExpression[Any]]
    # Has the joins, the filter and the order, and selects nothing until `columns` are added.
    query: Select[()]
