"""Records and settles cheques. `dueleaf.ledger.undo` cancels and reopens them."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID, uuid5

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.service import log_activity
from dueleaf.cheques.duplicates import build_number_key
from dueleaf.cheques.schemas import ChequeCreate, ChequeSettlement
from dueleaf.core.database import insert_rows
from dueleaf.core.errors import ChequeNotPendingError
from dueleaf.ledger.activities import build_money_activity
from dueleaf.ledger.entries import check_entry_date, insert_entries
from dueleaf.ledger.models import (
    Cheque,
    ChequeStatus,
    Customer,
    EntryCategory,
    EntrySource,
    EntryType,
)
from dueleaf.ledger.new_entry import NewEntry
from dueleaf.parsing.names import normalize_name
from dueleaf.writes.service import BusinessTransaction


async def create_cheques(
    transaction: BusinessTransaction, bodies: Sequence[ChequeCreate], source: EntrySource
) -> None:
    """Record a pending cheque and its payment entry per body, both with its `client_id` as id."""
    entries = [entry for body in bodies for entry in _build_entries(body)]
    customers = await insert_entries(transaction, entries, source)
    rows = [
        {
            **body.model_dump(exclude={"client_id", "note"}),
            "business_id": transaction.business.id,
            "id": body.client_id,
            "customer_id": customers[body.customer_id].id,
            "bank_key": normalize_name(body.bank),
            "number_key": build_number_key(body.number),
            "status": ChequeStatus.PENDING,
            "created_by": transaction.member.id,
            "created_at": transaction.now,
            "revision": transaction.revision,
        }
        for body in bodies
    ]
    await insert_rows(transaction.session, Cheque, rows)
    activities = [
        build_money_activity(
            ActivityAction.CHEQUE_RECORDED, body.client_id, customers[body.customer_id], body.amount
        )
        for body in bodies
    ]
    await log_activity(transaction, *activities)


async def clear_cheque(
    transaction: BusinessTransaction, cheque_id: UUID, body: ChequeSettlement
) -> None:
    cheque = await _get_pending_cheque(transaction, cheque_id)
    cheque.status = ChequeStatus.CLEARED
    cheque.settled_on = body.occurred_on or transaction.today
    cheque.revision = transaction.revision
    check_entry_date(transaction, cheque.settled_on, cheque.id)

    customer = await transaction.get_record(Customer, cheque.customer_id)
    await log_activity(
        transaction,
        build_money_activity(ActivityAction.CHEQUE_CLEARED, cheque.id, customer, cheque.amount),
    )


async def bounce_cheque(
    transaction: BusinessTransaction, cheque_id: UUID, body: ChequeSettlement
) -> None:
    cheque = await _get_pending_cheque(transaction, cheque_id)
    bounce = NewEntry(
        id=body.client_id,
        customer_id=cheque.customer_id,
        type=EntryType.CHEQUE_BOUNCE,
        category=None,
        already_deducted=cheque.already_deducted,
        amount=cheque.amount,
        occurred_on=body.occurred_on or transaction.today,
        cheque_id=cheque.id,
    )
    customers = await insert_entries(transaction, [bounce], EntrySource.MANUAL)
    cheque.status = ChequeStatus.BOUNCED
    cheque.settled_on = bounce.occurred_on
    cheque.bounce_entry_id = bounce.id
    cheque.revision = transaction.revision

    customer = customers[cheque.customer_id]
    await log_activity(
        transaction,
        build_money_activity(ActivityAction.CHEQUE_BOUNCED, bounce.id, customer, cheque.amount),
    )


def _build_entries(body: ChequeCreate) -> list[NewEntry]:
    payment = NewEntry(
        id=body.client_id,
        customer_id=body.customer_id,
        type=EntryType.PAYMENT,
        category=EntryCategory.PAYMENT,
        already_deducted=body.already_deducted,
        amount=body.amount,
        occurred_on=body.occurred_on,
        note=body.note or "",
        cheque_id=body.client_id,
    )
    if not body.already_deducted:
        return [payment]
    matching_debt = replace(
        payment,
        id=uuid5(payment.id, "debt"),
        type=EntryType.DEBT,
        category=EntryCategory.SALE,
        note="",
    )
    return [matching_debt, payment]


async def _get_pending_cheque(transaction: BusinessTransaction, cheque_id: UUID) -> Cheque:
    cheque = await transaction.get_record(Cheque, cheque_id)
    if cheque.is_cancelled:
        raise ChequeNotPendingError(f"cheque_id={cheque_id} is cancelled")
    if cheque.status is not ChequeStatus.PENDING:
        raise ChequeNotPendingError(f"cheque_id={cheque_id} has status={cheque.status}")
    return cheque
