"""Builds the body of `GET /ledger`, in one statement and so from one database snapshot."""

import json
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Uuid,
    bindparam,
    case,
    exists,
    func,
    null,
    select,
)

from dueleaf.activity.actions import TargetType
from dueleaf.activity.checkpoints import CHECKPOINT_AT_SINCE, CURRENT_CHECKPOINT, IS_AFTER_SINCE
from dueleaf.activity.models import ActivityLog
from dueleaf.core.database import Database
from dueleaf.core.errors import MembershipRequiredError
from dueleaf.ledger.json_rows import select_json_rows
from dueleaf.ledger.models import IS_OPEN_CHEQUE, Cheque, Customer, Entry
from dueleaf.ledger.schemas import ChequeRead, CustomerRead, EntryRead, LedgerQuery, MemberName
from dueleaf.tenancy.models import Business, Member, MemberStatus
from dueleaf.writes.models import AppliedWrite

MAX_DELTA_ENTRY_COUNT = 500

CUSTOMERS = select_json_rows(Customer, CustomerRead)
CHEQUES = select_json_rows(Cheque, ChequeRead)
ENTRIES = select_json_rows(Entry, EntryRead).order_by(Entry.revision, Entry.sequence)
MEMBERS = select_json_rows(Member, MemberName).where(Member.status != MemberStatus.INVITED)

# A member has no revision, but is the target of an activity row whenever it changes.
CHANGED_MEMBER_IDS = select(ActivityLog.target_id).where(
    IS_AFTER_SINCE, ActivityLog.target_type == TargetType.MEMBER
)


def _select_array(query: Select[str], max_count: int | None = None) -> ColumnElement[str]:
    """Select the rows of `query` as a JSON array, or as NULL if they exceed `max_count`."""
    rows = (query if max_count is None else query.limit(max_count + 1)).subquery()
    array = func.concat("[", func.string_agg(rows.c.json, ","), "]")
    if max_count is None:
        return select(array).scalar_subquery()
    return select(case((func.count() <= max_count, array))).scalar_subquery()


WRITE_IDS = func.unnest(bindparam("write_ids", type_=ARRAY(Uuid))).column_valued("write_id")
IS_WRITE_APPLIED = exists().where(
    AppliedWrite.business_id == bindparam("business_id"), AppliedWrite.client_id == WRITE_IDS
)
HAS_LOST_WRITES = select(WRITE_IDS).where(~IS_WRITE_APPLIED).exists()

BUSINESS_QUERY = select(Business.revision, CURRENT_CHECKPOINT, HAS_LOST_WRITES).where(
    Business.id == bindparam("business_id"), Business.deleted_at.is_(None)
)
FULL_QUERY = BUSINESS_QUERY.add_columns(
    _select_array(CUSTOMERS),
    _select_array(CHEQUES.where(IS_OPEN_CHEQUE)),
    _select_array(MEMBERS),
    null(),
)
# Has no row if the database has lost a state or a write that the request names.
DELTA_QUERY = BUSINESS_QUERY.add_columns(
    _select_array(CUSTOMERS.where(Customer.revision > bindparam("since"))),
    _select_array(CHEQUES.where(Cheque.revision > bindparam("since"))),
    _select_array(MEMBERS.where(Member.id.in_(CHANGED_MEMBER_IDS))),
    _select_array(ENTRIES.where(Entry.revision > bindparam("since")), MAX_DELTA_ENTRY_COUNT),
).where(
    Business.revision >= bindparam("since"),
    ~HAS_LOST_WRITES,
    # The comparison is NULL for a request without `checkpoint`.
    (bindparam("checkpoint") == CHECKPOINT_AT_SINCE).is_not(False),
)


async def get_ledger_json(database: Database, business_id: UUID, query: LedgerQuery) -> str:
    """Return the rows changed after `since` or, without it or after a restore, the whole ledger."""
    parameters = {"business_id": business_id, **vars(query)}
    delta = None if query.since is None else await database.fetch_row(DELTA_QUERY, **parameters)
    row = delta or await database.fetch_row(FULL_QUERY, **parameters)
    if row is None:
        raise MembershipRequiredError(f"business_id={business_id} was deleted")

    revision, checkpoint, has_lost_writes, customers, cheques, members, entries = row
    is_restored = has_lost_writes or (query.since is not None and delta is None)
    return (
        f'{{"revision":{revision},"checkpoint":"{checkpoint}",'
        f'"isRestored":{json.dumps(is_restored)},"customers":{customers},"cheques":{cheques},'
        f'"members":{members},"entries":{entries or "null"}}}'
    )
