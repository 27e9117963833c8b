"""The one path of every change to a business: lock, replay, checks, change, commit."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import bindparam, func, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.container import Container
from dueleaf.core.database import RecordT, get_record
from dueleaf.core.errors import (
    ClientIdReusedError,
    MembershipRequiredError,
)
from dueleaf.tenancy.models import Business, Member, MemberStatus
from dueleaf.tenancy.subscription import require_subscription
from dueleaf.writes.models import AppliedWrite
from dueleaf.writes.schemas import WriteResult

# These are built once, since building a statement costs about as much as running it. Without
# `include_deleted`, each run would copy a statement to add the condition on `Business.deleted_at`.
REVISION_INCREMENT = (
    update(Business)
    .where(Business.id == bindparam("business_id"), Business.deleted_at.is_(None))
    .values(revision=Business.revision + 1)
    .returning(
        Business,
        # For this transaction only: a job's claim on a row of its own table can idle for long.
        func.set_config("idle_in_transaction_session_timeout", bindparam("timeout_ms"), true()),
    )
)
# Without `from_statement`, the ORM would copy the UPDATE and compute its cache key at each run.
LOCK_STATEMENT = (
    select(Business).from_statement(REVISION_INCREMENT).execution_options(include_deleted=True)
)
MEMBER_QUERY = (
    select(Member)
    .where(Member.business_id == bindparam("business_id"), Member.id == bindparam("member_id"))
    .execution_options(include_deleted=True)
)
RESULT_INSERT = (
    insert(AppliedWrite)
    .values({column: bindparam(column.name) for column in AppliedWrite.__table__.columns})
    .on_conflict_do_nothing()
)
# Stores a write's result, and selects the member and the earlier result, if there is one. A SELECT
# does not see the row that its own CTE inserts.
CLAIM_STATEMENT = (
    MEMBER_QUERY.add_columns(AppliedWrite)
    .outerjoin(
        AppliedWrite,
        (AppliedWrite.business_id == Member.business_id)
        & (AppliedWrite.client_id == bindparam("client_id")),
    )
    .add_cte(RESULT_INSERT.cte())
)


def get_recorded_time(member: Member, now: datetime, queue_duration: timedelta) -> datetime:
    """Return when the member saved a write. A clock that was reset meanwhile yields `now`."""
    is_possible = timedelta() <= queue_duration <= now - member.created_at
    return now - queue_duration if is_possible else now


@dataclass(frozen=True)
class BusinessTransaction:
    """A transaction that holds the business lock. Its session loaded nothing before the lock."""

    session: AsyncSession
    business: Business
    member: Member
    now: datetime
    client_id: UUID | None
    # How long the write waited on the phone, by the phone's clock.
    queue_duration: timedelta = timedelta()

    @property
    def recorded_at(self) -> datetime:
        return get_recorded_time(self.member, self.now, self.queue_duration)

    @property
    def revision(self) -> int:
        """The revision with which to stamp each changed customer, entry and cheque."""
        return self.business.revision

    @property
    def today(self) -> date:
        return self.business.to_local_date(self.now)

    async def get_record(self, model: type[RecordT], record_id: UUID) -> RecordT:
        return await get_record(self.session, model, self.business.id, record_id)


Operation = Callable[[BusinessTransaction], Awaitable[object]]


@asynccontextmanager
async def lock_business(
    container: Container, business_id: UUID
) -> AsyncIterator[tuple[AsyncSession, Business]]:
    """Begin a transaction that holds the business lock, at the business's next revision.

    A job calls this directly. A member's change goes through `begin_transaction` or `Writer`.
    """
    timeout_ms = container.settings.idle_lock_timeout_ms
    parameters = {"business_id": business_id, "timeout_ms": str(timeout_ms)}
    async with container.database.begin_write(business_id) as session:
        business = await session.scalar(LOCK_STATEMENT, parameters)
        if business is None:
            raise MembershipRequiredError(f"business_id={business_id} was deleted")
        yield session, business


@asynccontextmanager
async def begin_transaction(
    container: Container, member: Member, *, allow_expired: bool = False
) -> AsyncIterator[BusinessTransaction]:
    """Begin a change that has no `clientId`. It commits on exit, and a refusal rolls it back."""
    async with lock_business(container, member.business_id) as (session, business):
        keys = {"business_id": business.id, "member_id": member.id}
        current_member = (await session.scalars(MEMBER_QUERY, keys)).one()
        _require_active(current_member)
        if not allow_expired:
            require_subscription(container, business)
        yield BusinessTransaction(
            session, business, current_member, container.clock.now(), client_id=None
        )


@dataclass(frozen=True)
class Writer:
    """Applies the queued write of one request."""

    container: Container
    member: Member
    request_hash: bytes
    queue_duration: timedelta

    async def apply_once(
        self,
        client_id: UUID,
        operation: Operation,
        *,
        record_id: UUID | None = None,
        owner_only: bool = False,
    ) -> WriteResult:
        """Run and commit `operation`, or return the first result if `client_id` is a replay.

        `record_id` is the result's id, and defaults to `client_id`. A refusal rolls everything
        back, and leaves `client_id` unused.
        """
        async with lock_business(self.container, self.member.business_id) as (session, business):
            result = WriteResult(id=record_id or client_id, revision=business.revision)
            parameters = {
                "business_id": business.id,
                "member_id": self.member.id,
                "client_id": client_id,
                "request_hash": self.request_hash,
                "record_id": result.id,
                "revision": result.revision,
            }
            member, applied = (await session.execute(CLAIM_STATEMENT, parameters)).one()
            _require_active(member)
            if applied is not None:
                result = self._replay(applied)
                # A replay changes nothing, so it must not advance the revision.
                await session.rollback()
                return result

            require_subscription(self.container, business)
            if owner_only:
                member.require_owner()
            now = self.container.clock.now()
            transaction = BusinessTransaction(
                session, business, member, now, client_id, self.queue_duration
            )
            await _run_operation(operation, transaction)
        return result

    def _replay(self, applied: AppliedWrite) -> WriteResult:
        if applied.request_hash != self.request_hash:
            raise ClientIdReusedError(f"client_id={applied.client_id} belongs to another request")
        return WriteResult(id=applied.record_id, revision=applied.revision)


def _require_active(member: Member) -> None:
    """The member may have been removed while the request waited for the lock."""
    if member.status is not MemberStatus.ACTIVE:
        raise MembershipRequiredError(f"member_id={member.id} is not active")


async def _run_operation(operation: Operation, transaction: BusinessTransaction) -> None:
    try:
        await operation(transaction)
    except IntegrityError as error:
        # An id that the server derived is taken, although no applied write has it as `client_id`.
        cause = error.orig
        if isinstance(cause, UniqueViolation) and str(cause.diag.constraint_name).startswith("pk_"):
            raise ClientIdReusedError(
                f"client_id={transaction.client_id} is a record's id"
            ) from error
        raise
