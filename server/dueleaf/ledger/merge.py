from datetime import date
from uuid import UUID

from sqlalchemy import update

from dueleaf.activity.actions import ActivityAction, ActivityParameters, TargetType
from dueleaf.activity.service import NewActivity, log_activity
from dueleaf.core.errors import ValidationFailedError
from dueleaf.ledger import aggregates
from dueleaf.ledger.customers import generate_statement_token
from dueleaf.ledger.entries import finish_balance_change
from dueleaf.ledger.models import Cheque, Customer, Entry
from dueleaf.ledger.resolution import resolve_customer
from dueleaf.writes.service import BusinessTransaction


async def merge_customers(
    transaction: BusinessTransaction, duplicate_id: UUID, kept_id: UUID
) -> None:
    session, business_id = transaction.session, transaction.business.id
    duplicate = await resolve_customer(session, business_id, duplicate_id)
    kept = await resolve_customer(session, business_id, kept_id)
    if duplicate is kept:
        raise ValidationFailedError(f"id={duplicate_id} and target_id={kept_id} are one customer")

    parameters = ActivityParameters(
        customer_id=kept.id, customer_name=kept.name, name=duplicate.name, amount=duplicate.balance
    )
    activity = NewActivity(ActivityAction.CUSTOMER_MERGED, TargetType.CUSTOMER, kept.id, parameters)
    stays_archived = kept.archived and duplicate.archived and duplicate.balance == 0

    _fill_empty_fields(kept, duplicate)
    aggregates.move_totals(duplicate, kept)
    finish_balance_change(transaction, kept)
    kept.archived = stays_archived
    _close_duplicate(transaction, duplicate, kept)
    for model in (Entry, Cheque):
        await session.execute(
            update(model)
            .filter_by(business_id=business_id, customer_id=duplicate.id)
            .values(customer_id=kept.id, revision=transaction.revision)
        )
    await aggregates.recompute_dates(session, business_id, [duplicate, kept])
    await log_activity(transaction, activity)


def _fill_empty_fields(kept: Customer, duplicate: Customer) -> None:
    kept.phone_e164 = kept.phone_e164 or duplicate.phone_e164
    kept.private_note = kept.private_note or duplicate.private_note
    kept.promised_payment_date = kept.promised_payment_date or duplicate.promised_payment_date
    if kept.limit_amount is None and duplicate.limit_amount is not None:
        kept.limit_amount, kept.limit_mode = duplicate.limit_amount, duplicate.limit_mode
    if kept.term_days is None and duplicate.term_days is not None:
        kept.term_days, kept.term_start = duplicate.term_days, duplicate.term_start
    if duplicate.last_reminded_at is not None:
        kept.keep_latest_reminder(duplicate.last_reminded_at, duplicate.last_reminded_by)
    if duplicate.queued_month is not None:
        kept.queued_month = max(kept.queued_month or date.min, duplicate.queued_month)


def _close_duplicate(transaction: BusinessTransaction, duplicate: Customer, kept: Customer) -> None:
    duplicate.merged_into_id = kept.id
    duplicate.archived = True
    duplicate.promised_payment_date = None
    # After a mistaken merge, a link that still worked would show another person's account.
    duplicate.statement_token = generate_statement_token()
    duplicate.revision = transaction.revision
