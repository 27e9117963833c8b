"""Turns matched lines into entries and cheques."""

from datetime import date
from decimal import Decimal
from typing import TypeVar
from uuid import UUID

from pydantic import BaseModel, ValidationError

from dueleaf.cheques.schemas import ChequeCreate
from dueleaf.cheques.service import create_cheques
from dueleaf.core.categories import EntryCategory
from dueleaf.core.errors import ApiError, ValidationFailedError
from dueleaf.imports.models import LineKind
from dueleaf.imports.schemas import Line
from dueleaf.ledger.entries import create_entries
from dueleaf.ledger.models import EntrySource
from dueleaf.ledger.schemas import EntryCreate
from dueleaf.writes.service import BusinessTransaction

BodyT = TypeVar("BodyT", bound=BaseModel)


async def create_line_records(
    transaction: BusinessTransaction,
    lines_by_entry_id: dict[UUID, Line],
    default_date: date,
    already_deducted: bool | None,
) -> None:
    entries, cheques = [], []
    for entry_id, line in lines_by_entry_id.items():
        if line.amount is None:
            raise ValidationFailedError(f"line_id={line.id} has no amount", line.id)
        values = {
            "client_id": entry_id,
            "customer_id": line.matched_customer_id,
            "occurred_on": line.occurred_on or default_date,
            "note": line.note,
        }
        if line.kind is LineKind.CHEQUE:
            cheques.append(_build_cheque(line, already_deducted=already_deducted, **values))
        else:
            entries.append(_build_entry(line, line.amount, **values))
    try:
        await create_entries(transaction, entries, EntrySource.IMPORT)
        await create_cheques(transaction, cheques, EntrySource.IMPORT)
    except ApiError as error:
        refused_line = lines_by_entry_id.get(error.record_id) if error.record_id else None
        error.record_id = refused_line.id if refused_line else None
        raise


def build_body(schema: type[BodyT], line: Line, **values: object) -> BodyT:
    """Apply the rules of the request that would create the same record without an import."""
    try:
        return schema.model_validate(values)
    except ValidationError as error:
        field_name = error.errors()[0]["loc"][0]
        raise ValidationFailedError(
            f"line_id={line.id} has no valid {field_name}", line.id
        ) from error


def _build_entry(line: Line, amount: Decimal, **values: object) -> EntryCreate:
    return build_body(
        EntryCreate,
        line,
        type="debt" if amount > 0 else "payment",
        category=EntryCategory.OPENING if line.kind is LineKind.BALANCE else None,
        amount=abs(amount),
        **values,
    )


def _build_cheque(line: Line, **values: object) -> ChequeCreate:
    return build_body(
        ChequeCreate,
        line,
        amount=line.amount,
        bank=line.bank,
        number=line.cheque_number,
        due_date=line.due_date,
        **values,
    )
