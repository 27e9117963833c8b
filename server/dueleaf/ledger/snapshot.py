"""Builds the body of `GET /ledger` in PostgreSQL, which is several times faster than the ORM."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import (
    ColumnElement,
    Numeric,
    Select,
    Text,
    bindparam,
    cast,
    func,
    null,
    select,
    true,
)

from dueleaf.activity.undos import UNDONE_ENTRY_IDS_JSON
from dueleaf.core.database import Database
from dueleaf.core.errors import MembershipRequiredError
from dueleaf.core.models import BusinessRecord
from dueleaf.ledger.models import IS_OPEN_CHEQUE, Cheque, Customer
from dueleaf.ledger.schemas import ChequeRead, CustomerRead
from dueleaf.tenancy.models import Business


def _select_json_items(
    model: type[BusinessRecord], schema: type[BaseModel], condition: ColumnElement[bool]
) -> ColumnElement[str]:
    """Select the business's matching rows as comma-separated JSON objects of `schema`."""
    columns = []
    for name, field in schema.model_fields.items():
        column = getattr(model, name)
        value = cast(column, Text) if isinstance(column.type, Numeric) else column
        columns.append(value.label(field.alias))
    rows = select(*columns).where(model.business_id == bindparam("business_id"), condition)
    json_object = cast(func.row_to_json(rows.subquery().table_valued()), Text)
    return select(func.coalesce(func.string_agg(json_object, ","), "")).scalar_subquery()


def _select_ledger(
    customer_condition: ColumnElement[bool], cheque_condition: ColumnElement[bool]
) -> Select[int, str, str]:
    # One statement, so the revision and the rows come from one database snapshot.
    return select(
        Business.revision,
        _select_json_items(Customer, CustomerRead, customer_condition),
        _select_json_items(Cheque, ChequeRead, cheque_condition),
    ).where(Business.id == bindparam("business_id"), Business.deleted_at.is_(None))


FULL_QUERY = _select_ledger(true(), IS_OPEN_CHEQUE).add_columns(null())
DELTA_QUERY = _select_ledger(
    Customer.revision > bindparam("since"), Cheque.revision > bindparam("since")
).add_columns(UNDONE_ENTRY_IDS_JSON)


async def get_ledger_json(database: Database, business_id: UUID, since: int | None) -> str:
    """Return every customer and open cheque or, with `since`, the rows changed after it."""
    query = FULL_QUERY if since is None else DELTA_QUERY
    row = await database.fetch_row(query, business_id=business_id, since=since)
    if row is None:
        raise MembershipRequiredError(f"business_id={business_id} was deleted")
    revision, customers, cheques, undone_ids = row
    undone_field = f',"undoneEntryIds":{undone_ids}' if undone_ids else ""
    return (
        f'{{"revision":{revision},"customers":[{customers}],"cheques":[{cheques}]{undone_field}}}'
    )
