from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    MetaData,
    Numeric,
    Text,
    and_,
    text,
)
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute, Mapped, mapped_column, registry

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
}


def build_enum_type(enum_class: type[StrEnum], *, create_constraint: bool = True) -> Enum:
    """Store the enum's values as text, which a migration can extend inside a transaction."""
    return Enum(
        enum_class,
        native_enum=False,
        create_constraint=create_constraint,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            Decimal: Numeric(14, 2),
            StrEnum: build_enum_type(StrEnum),
        },
    )

    def apply_changes(self, values: Mapping[str, object]) -> list[str]:
        """Set attributes from `values`, and return the names of those that changed."""
        changed_names = [name for name, value in values.items() if getattr(self, name) != value]
        for name in changed_names:
            setattr(self, name, values[name])
        return changed_names


class BusinessOwned(Base):
    """A table whose primary key starts with `business_id`. Its rows go with their business."""

    __abstract__ = True

    business_id: Mapped[UUID] = mapped_column(
        ForeignKey("businesses.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )


class BusinessRecord(BusinessOwned):
    """A table whose primary key is `(business_id, id)`."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)


def build_foreign_key(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Make `column_name` refer to the `id` of a row of the same business in `table_name`."""
    return ForeignKeyConstraint(
        ["business_id", column_name], [f"{table_name}.business_id", f"{table_name}.id"]
    )


def build_index(*column_names: str) -> Index:
    """Index `column_names` within a business, for queries with a condition on the first of them.

    The predicate holds for every row, and keeps the index from serving `business_id` alone. For a
    business that the statistics do not know yet, the planner would otherwise choose it over the
    primary key, and each foreign key check of an import would scan all rows of the business.
    """
    predicate = text(f"{column_names[0]} IS NOT NULL")
    return Index(None, "business_id", *column_names, postgresql_where=predicate)


def build_join_condition(
    target: type[BusinessRecord], foreign_key: InstrumentedAttribute[UUID | None]
) -> ColumnElement[bool]:
    """Match the row of `target` to which `foreign_key` refers, within the same business."""
    source = foreign_key.parent.entity
    return and_(target.business_id == source.business_id, target.id == foreign_key)
