from fastapi import APIRouter

from dueleaf.auth.dependencies import MemberDep
from dueleaf.core.dependencies import ContainerDep, PathId, SnapshotDep
from dueleaf.ledger.models import Tone
from dueleaf.reminders import messages, service
from dueleaf.reminders.schemas import CustomerMessage, ReminderItem, ReminderList
from dueleaf.writes.dependencies import WriterDep
from dueleaf.writes.schemas import WriteRequest, WriteResult

router = APIRouter(tags=["reminders"])


@router.get("/customers/{id}/reminder")
async def get_reminder(
    customer_id: PathId,
    member: MemberDep,
    container: ContainerDep,
    session: SnapshotDep,
    tone: Tone | None = None,
) -> CustomerMessage:
    """Render a reminder. `tone` defaults to the customer's. Refused if nothing is owed."""
    return await messages.render_reminder(
        session, container.settings, member.business_id, customer_id, tone
    )


@router.post("/customers/{id}/reminders")
async def record_reminder(
    customer_id: PathId, body: WriteRequest, writer: WriterDep
) -> WriteResult:
    """Record that a member sent a reminder."""
    return await writer.apply_once(
        body.client_id,
        lambda transaction: service.record_reminder(transaction, customer_id),
        record_id=customer_id,
    )


@router.get("/reminders")
async def list_reminders(member: MemberDep, session: SnapshotDep) -> ReminderList:
    """Return the customers of the monthly queue who are still to be reminded."""
    customer_ids = await service.list_queued_customer_ids(session, member.business_id)
    items = [ReminderItem(customer_id=customer_id) for customer_id in customer_ids]
    return ReminderList(items=items)


@router.get("/entries/{id}/receipt")
async def get_entry_receipt(
    entry_id: PathId, member: MemberDep, container: ContainerDep, session: SnapshotDep
) -> CustomerMessage:
    """Render the receipt of an entry. Refused if the entry is undone."""
    return await messages.render_receipt(session, container.settings, member.business_id, entry_id)
