from uuid import UUID

from sqlalchemy import (
    Date,
    DateTime,
    Dialect,
    Numeric,
    Subquery,
    Text,
    TypeDecorator,
    Uuid,
    case,
    cast,
    column,
    exists,
    func,
    select,
    true,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import aliased

from dueleaf.activity.actions import ActivityAction
from dueleaf.backups.workbook.table import Table
from dueleaf.core.models import build_enum_type, build_join_condition
from dueleaf.ledger.models import IS_OPEN_CHEQUE, BounceReason, Cheque, Entry, EntryCategory
from dueleaf.tenancy.models import Member
from dueleaf.workbooks import labels


class BounceReasonText(TypeDecorator[str]):
    """Reads a known reason as a `BounceReason`, which the writer translates."""

    impl = Text
    cache_ok = True

    def process_result_value(self, value: str | None, _dialect: Dialect) -> str | None:
        return next((reason for reason in BounceReason if reason == value), value)


def build_cheque_table(business_id: UUID, customers: Subquery) -> Table:
    fee = aliased(Entry)
    replaced_cheque = aliased(Cheque)
    is_fee = (
        build_join_condition(Cheque, fee.cheque_id)
        & (fee.category == EntryCategory.FEE)
        & fee.undone_at.is_(None)
    )
    return Table(
        labels.CHEQUES,
        {
            labels.DUE_DATE: Cheque.due_date,
            labels.CUSTOMER_NUMBER: customers.c.number,
            labels.CUSTOMER: customers.c.name,
            labels.AMOUNT: Cheque.amount,
            labels.BANK: Cheque.bank,
            labels.CHEQUE_NUMBER: Cheque.number,
            # Blank once cancelled, so that a filter on Pending adds up to the summary's figure.
            labels.STATUS: case((~Cheque.is_cancelled, Cheque.status)),
            labels.SETTLED_ON: Cheque.settled_on,
            labels.UNDONE: Cheque.is_cancelled,
            labels.RECEIVED_ON: Cheque.occurred_on,
            labels.AUTHOR: Member.display_name,
            labels.LOCATION: case((IS_OPEN_CHEQUE, Cheque.location)),
            labels.ENDORSEE: Cheque.endorsee_name,
            labels.DRAWER: Cheque.drawer_name,
            labels.NOTE: Entry.note,
            labels.BOUNCE_REASON: type_coerce(Cheque.bounce_reason, BounceReasonText),
            labels.BANK_FEE: fee.amount,
            labels.REPLACED_CHEQUE: replaced_cheque.number,
        },
        select()
        .select_from(Cheque)
        .join(customers, customers.c.id == Cheque.customer_id)
        .join(Member, build_join_condition(Member, Cheque.created_by))
        .join(Entry, (Entry.business_id == Cheque.business_id) & (Entry.id == Cheque.id))
        .outerjoin(fee, is_fee)
        .outerjoin(
            replaced_cheque, build_join_condition(replaced_cheque, Cheque.replaces_cheque_id)
        )
        .where(Cheque.business_id == business_id)
        .order_by(Cheque.due_date, Cheque.number),
    )


def build_cheque_step_table(business_id: UUID, customers: Subquery) -> Table:
    events = func.jsonb_array_elements(Cheque.events).table_valued(
        column("value", JSONB), with_ordinality="ordinality"
    )
    event = events.c.value
    correction = aliased(Cheque)
    # A correction takes over the timeline of the cheque that it cancels.
    is_corrected = exists().where(build_join_condition(Cheque, correction.corrects_cheque_id))
    return Table(
        labels.CHEQUE_STEPS,
        {
            labels.CUSTOMER_NUMBER: customers.c.number,
            labels.CUSTOMER: customers.c.name,
            labels.BANK: Cheque.bank,
            labels.CHEQUE_NUMBER: Cheque.number,
            labels.STEP: type_coerce(event["action"].astext, build_enum_type(ActivityAction)),
            labels.AUTHOR: Member.display_name,
            labels.RECORDED_AT: cast(event["at"].astext, DateTime(timezone=True)),
            labels.PREVIOUS_DUE_DATE: cast(event["previousDueDate"].astext, Date),
            labels.NEW_DUE_DATE: cast(event["dueDate"].astext, Date),
            labels.ENDORSEE: event["endorseeName"].astext,
            labels.BOUNCE_REASON: type_coerce(event["reason"].astext, BounceReasonText),
            labels.BANK_FEE: cast(event["feeAmount"].astext, Numeric),
        },
        select()
        .select_from(Cheque)
        .join(events, true())
        .join(customers, customers.c.id == Cheque.customer_id)
        .join(
            Member,
            (Member.business_id == business_id)
            & (Member.id == cast(event["memberId"].astext, Uuid)),
        )
        .where(Cheque.business_id == business_id, ~is_corrected)
        .order_by(Cheque.due_date, Cheque.number, Cheque.id, events.c.ordinality),
    )
