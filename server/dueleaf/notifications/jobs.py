import asyncio
from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.container import Container
from dueleaf.core.jobs import process_due_rows
from dueleaf.core.logs import logger
from dueleaf.core.models import build_join_condition
from dueleaf.core.protocols import DeliveryError
from dueleaf.core.push import PushMessage, UnregisteredDeviceError
from dueleaf.ledger.models import IS_OPEN_CHEQUE, Cheque, Customer
from dueleaf.notifications.messages import ONE_DAY, build_push_message, is_notification_due
from dueleaf.notifications.models import Device, PushDelivery
from dueleaf.tenancy.models import Business
from dueleaf.writes.service import lock_business

# Longer than a notification is due, so that a purged delivery is never sent again.
DELIVERY_RETENTION = timedelta(days=4)
# Each send holds a database connection while it waits for the gateway.
CONCURRENT_SEND_COUNT = 4

IS_UNNOTIFIED = IS_OPEN_CHEQUE & Cheque.notified_at.is_(None)
IS_CHEQUE_OF_DELIVERY = build_join_condition(Cheque, PushDelivery.cheque_id) & (
    Cheque.due_date == PushDelivery.due_date
)


async def send_cheque_notifications(container: Container) -> None:
    # Without a gateway, each phone schedules its own notifications.
    if container.push_sender is None:
        return
    # The tasks share this iterator, so each business goes to one of them.
    due_businesses = iter((await _find_due_cheque_ids(container)).items())

    async def notify_remaining_businesses() -> None:
        for business_id, cheque_ids in due_businesses:
            await _notify_business(container, business_id, cheque_ids)

    await asyncio.gather(*(notify_remaining_businesses() for _ in range(CONCURRENT_SEND_COUNT)))


async def purge_push_deliveries(container: Container) -> None:
    cutoff = container.clock.now() - DELIVERY_RETENTION
    async with container.database.begin() as session:
        await session.execute(delete(PushDelivery).where(PushDelivery.created_at < cutoff))


async def _notify_business(container: Container, business_id: UUID, cheque_ids: list[UUID]) -> None:
    is_due = and_(Cheque.business_id == business_id, Cheque.id.in_(cheque_ids), IS_UNNOTIFIED)
    unsent_deliveries = (
        select(PushDelivery)
        .join(Cheque, IS_CHEQUE_OF_DELIVERY)
        .where(is_due, PushDelivery.sent_at.is_(None))
    )
    try:
        await _insert_missing_deliveries(container, is_due)
        await process_due_rows(container, unsent_deliveries, _send_delivery)
        await _mark_notified(container, business_id, is_due)
    except Exception:
        logger.exception("cheque_notifications_failed", business_id=str(business_id))


async def _find_due_cheque_ids(container: Container) -> dict[UUID, list[UUID]]:
    """Return the ids by business. The date range in UTC covers every time zone."""
    now = container.clock.now()
    query = (
        select(Cheque.business_id, Cheque.id, Cheque.due_date, Business.timezone)
        .join(Business, Business.id == Cheque.business_id)
        .where(
            IS_UNNOTIFIED,
            Cheque.due_date.between(now.date() - ONE_DAY, now.date() + 2 * ONE_DAY),
            exists().where(Device.business_id == Cheque.business_id),
        )
    )
    async with container.database.begin() as session:
        rows = await session.execute(query)

    cheque_ids = defaultdict(list)
    for business_id, cheque_id, due_date, timezone in rows:
        if is_notification_due(due_date, timezone, now):
            cheque_ids[business_id].append(cheque_id)
    return cheque_ids


async def _insert_missing_deliveries(container: Container, is_due: ColumnElement[bool]) -> None:
    now = literal(container.clock.now())
    column_names = ["business_id", "cheque_id", "due_date", "device_token", "created_at"]
    rows = (
        select(Cheque.business_id, Cheque.id, Cheque.due_date, Device.token, now)
        .join(Device, Device.business_id == Cheque.business_id)
        .where(is_due)
        # Two workers that insert in the same order cannot deadlock.
        .order_by(Cheque.id, Device.token)
    )
    async with container.database.begin() as session:
        await session.execute(
            insert(PushDelivery).from_select(column_names, rows).on_conflict_do_nothing()
        )


async def _send_delivery(
    container: Container, session: AsyncSession, delivery: PushDelivery
) -> None:
    message = await _load_due_message(container, session, delivery)
    if message is None or container.push_sender is None:
        return
    try:
        await container.push_sender.send_push(message)
    except UnregisteredDeviceError:
        await session.execute(delete(Device).filter_by(token=delivery.device_token))
    except DeliveryError as error:
        logger.warning("push_failed", cheque_id=str(delivery.cheque_id), reason=str(error))
    else:
        delivery.sent_at = container.clock.now()


async def _load_due_message(
    container: Container, session: AsyncSession, delivery: PushDelivery
) -> PushMessage | None:
    """Return None if the due date has ended since this run began."""
    result = await session.execute(
        select(Business, Cheque, Customer.name, Device)
        .join(Cheque, Cheque.business_id == Business.id)
        .join(Customer, build_join_condition(Customer, Cheque.customer_id))
        .join(Device, Device.business_id == Business.id)
        .where(
            Business.id == delivery.business_id,
            Cheque.id == delivery.cheque_id,
            Device.token == delivery.device_token,
        )
    )
    business, cheque, customer_name, device = result.one()
    now = container.clock.now()
    if not is_notification_due(cheque.due_date, business.timezone, now):
        return None
    return build_push_message(business, cheque, customer_name, device, now)


async def _mark_notified(
    container: Container, business_id: UUID, is_due: ColumnElement[bool]
) -> None:
    """Set `notified_at` on the cheques whose every delivery was sent."""
    query = (
        select(PushDelivery.cheque_id)
        .join(Cheque, IS_CHEQUE_OF_DELIVERY)
        .where(is_due)
        .group_by(PushDelivery.cheque_id)
        .having(func.every(PushDelivery.sent_at.is_not(None)))
    )
    async with container.database.begin() as session:
        has_notified_cheques = await session.scalar(query.limit(1)) is not None
    # Taking the lock advances the revision, which makes every phone fetch its lists again.
    if not has_notified_cheques:
        return
    async with lock_business(container, business_id) as (session, business):
        # Read under the lock, since a member may have changed a due date meanwhile.
        cheque_ids = list(await session.scalars(query))
        await session.execute(
            update(Cheque)
            .where(Cheque.business_id == business_id, Cheque.id.in_(cheque_ids), IS_UNNOTIFIED)
            .values(notified_at=container.clock.now(), revision=business.revision)
        )
