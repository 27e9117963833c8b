from fastapi import APIRouter

from dueleaf.auth.dependencies import MemberDep
from dueleaf.core.dependencies import ContainerDep, NowDep, PathId, SnapshotDep, TransactionDep
from dueleaf.ledger.models import Tone
from dueleaf.reminders import bounces, messages, queue, receipts, service
from dueleaf.reminders.schemas import CustomerMessage, ReminderItem, ReminderList, ReminderMessage
from dueleaf.tenancy.models import Business
from dueleaf.writes.dependencies import WriterDep
from dueleaf.writes.schemas import WriteRequest, WriteResult

router = APIRouter(tags=["reminders"])


@router.get("/customers/{id}/reminder")
async def get_reminder(
    customer_id: PathId,
    member: MemberDep,
    container: ContainerDep,
    session: TransactionDep,
    tone: Tone | None = None,
) -> ReminderMessage:
    """Render a reminder. `tone` defaults to the customer's. Refused if nothing is owed."""
    return await messages.render_reminder(container, session, member, customer_id, tone)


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
async def list_reminders(member: MemberDep, session: SnapshotDep, now: NowDep) -> ReminderList:
    """Return the customers who are still to be reminded this month, and the unpaid cheques."""
    business = await session.get_one(Business, member.business_id)
    customer_ids = await queue.list_queued_customer_ids(session, business, now)
    return ReminderList(
        items=[ReminderItem(customer_id=customer_id) for customer_id in customer_ids],
        unpaid_cheques=await bounces.list_unpaid_cheques(session, business.id),
    )


@router.post("/reminders/enable-all")
async def enable_all_reminders(body: WriteRequest, writer: WriterDep) -> WriteResult:
    """Set `autoRemind` for every customer who owes, and add them to this month's queue."""
    return await writer.apply_once(body.client_id, queue.enable_all_reminders, owner_only=True)


@router.get("/entries/{id}/receipt")
async def get_entry_receipt(
    entry_id: PathId, member: MemberDep, container: ContainerDep, session: TransactionDep
) -> CustomerMessage:
    """Render the receipt of an entry. Refused if the entry is undone or is a write-off."""
    return await receipts.render_receipt(container, session, member, entry_id)
