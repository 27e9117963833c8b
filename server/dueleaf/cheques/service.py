"""Records and settles cheques. `dueleaf.ledger.cheque_undo` cancels and reopens them."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal
from uuid import UUID, uuid5

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.service import NewActivity, log_activity
from dueleaf.cheques.duplicates import build_number_key
from dueleaf.cheques.schemas import ChequeBounce, ChequeCreate, ChequeSettlement
from dueleaf.core.database import insert_rows
from dueleaf.ledger.activities import build_money_activity
from dueleaf.ledger.cheque_events import build_cheque_event, log_cheque_step
from dueleaf.ledger.cheque_transitions import ChequeStep, check_transition
from dueleaf.ledger.entries import check_entry_date, insert_entries
from dueleaf.ledger.models import (
    Cheque,
    ChequeStatus,
    Customer,
    Entry,
    EntryCategory,
    EntrySource,
    EntryType,
)
from dueleaf.ledger.new_entry import NewEntry
from dueleaf.writes.service import BusinessTransaction


async def create_cheques(
    transaction: BusinessTransaction, bodies: Sequence[ChequeCreate], source: EntrySource
) -> None:
    """Record a pending cheque and its payment entry per body, both with its `client_id` as id."""
    for body in bodies:
        await add_replacement(transaction, body)
    entries = [entry for body in bodies for entry in build_cheque_entries(body)]
    customers = await insert_entries(transaction, entries, source)
    events = [build_cheque_event(transaction, ActivityAction.CHEQUE_RECORDED)]
    rows = [
        build_cheque_row(transaction, body, customers[body.customer_id]) | {"events": events}
        for body in bodies
    ]
    await insert_rows(transaction.session, Cheque, rows)
    await log_activity(
        transaction, *(_build_activity(body, customers[body.customer_id]) for body in bodies)
    )


async def clear_cheque(
    transaction: BusinessTransaction, cheque_id: UUID, body: ChequeSettlement
) -> None:
    cheque = await transaction.get_record(Cheque, cheque_id)
    check_transition(cheque, ChequeStep.CLEAR)
    cheque.status = ChequeStatus.CLEARED
    cheque.settled_on = body.occurred_on or transaction.today
    check_entry_date(transaction, cheque.settled_on, cheque.id)
    await log_cheque_step(transaction, cheque, ActivityAction.CHEQUE_CLEARED)


async def bounce_cheque(
    transaction: BusinessTransaction, cheque_id: UUID, body: ChequeBounce
) -> None:
    cheque = await transaction.get_record(Cheque, cheque_id)
    check_transition(cheque, ChequeStep.BOUNCE)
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
    fees = [_build_fee(bounce, body.fee_amount)] if body.fee_amount else []
    await insert_entries(transaction, [bounce, *fees], EntrySource.MANUAL)
    cheque.status = ChequeStatus.BOUNCED
    cheque.settled_on = bounce.occurred_on
    cheque.bounce_entry_id = bounce.id
    cheque.bounce_reason = body.reason or None
    await log_cheque_step(
        transaction,
        cheque,
        ActivityAction.CHEQUE_BOUNCED,
        target_id=bounce.id,
        occurred_on=bounce.occurred_on,
        reason=cheque.bounce_reason,
        fee_amount=body.fee_amount,
    )


async def add_replacement(transaction: BusinessTransaction, body: ChequeCreate) -> None:
    """Count the cheque of `body` for the bounced cheque that it replaces, if there is one."""
    if body.replaces_cheque_id is None:
        return
    bounced_cheque = await transaction.get_record(Cheque, body.replaces_cheque_id)
    check_transition(bounced_cheque, ChequeStep.REPLACE)
    bounced_cheque.replacement_count += 1
    await log_cheque_step(transaction, bounced_cheque, ActivityAction.CHEQUE_REPLACED)


def build_cheque_row(
    transaction: BusinessTransaction, body: ChequeCreate, customer: Customer
) -> dict[str, object]:
    return {
        **body.model_dump(exclude={"client_id", "note"}),
        "business_id": transaction.business.id,
        "id": body.client_id,
        "customer_id": customer.id,
        "number_key": build_number_key(body.number),
        "status": ChequeStatus.PENDING,
        "created_by": transaction.member.id,
        "created_at": transaction.now,
        "revision": transaction.revision,
    }


def build_cheque_entries(
    body: ChequeCreate, corrected_payment: Entry | None = None
) -> list[NewEntry]:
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
        corrected_entry=corrected_payment,
    )
    if not body.already_deducted:
        return [payment]
    matching_debt = replace(
        payment,
        id=uuid5(payment.id, "debt"),
        type=EntryType.DEBT,
        category=EntryCategory.SALE,
        note="",
        corrected_entry=None,
    )
    return [matching_debt, payment]


def _build_fee(bounce: NewEntry, amount: Decimal) -> NewEntry:
    return replace(
        bounce,
        id=uuid5(bounce.id, "fee"),
        type=EntryType.DEBT,
        category=EntryCategory.FEE,
        amount=amount,
        already_deducted=False,
    )


def _build_activity(body: ChequeCreate, customer: Customer) -> NewActivity:
    return build_money_activity(
        ActivityAction.CHEQUE_RECORDED,
        body.client_id,
        customer,
        body.amount,
        cheque_number=body.number,
        occurred_on=body.occurred_on,
        note=body.note or None,
    )
