import secrets
from collections.abc import Sequence
from uuid import UUID

from dueleaf.activity.actions import ActivityAction, list_changes
from dueleaf.activity.service import log_activity
from dueleaf.core.database import insert_rows
from dueleaf.ledger.activities import build_customer_activity
from dueleaf.ledger.models import Customer
from dueleaf.ledger.resolution import resolve_customer
from dueleaf.ledger.schemas import CustomerCreate, CustomerUpdate
from dueleaf.parsing.names import normalize_name
from dueleaf.writes.service import BusinessTransaction

STATEMENT_TOKEN_BYTES = 18
RECORDER_FIELDS = {"private_note", "promised_payment_date", "phone_e164"}


def generate_statement_token() -> str:
    # A base64url token can end in "-" or "_", which messaging apps may leave out of the link.
    return secrets.token_hex(STATEMENT_TOKEN_BYTES)


async def create_customers(
    transaction: BusinessTransaction, bodies: Sequence[CustomerCreate]
) -> None:
    """Create a customer per body, with its `client_id` as the id."""
    if any(body.limit_amount is not None or body.term_days is not None for body in bodies):
        transaction.member.require_owner()
    rows = [
        {
            **body.model_dump(exclude={"client_id"}),
            "business_id": transaction.business.id,
            "id": body.client_id,
            "name_key": normalize_name(body.name),
            "language": body.language or transaction.business.language,
            "statement_token": generate_statement_token(),
            "created_at": transaction.now,
            "revision": transaction.revision,
        }
        for body in bodies
    ]
    await insert_rows(transaction.session, Customer, rows)
    activities = [
        build_customer_activity(ActivityAction.CUSTOMER_CREATED, body.client_id, body.name)
        for body in bodies
    ]
    await log_activity(transaction, *activities)


async def update_customer(
    transaction: BusinessTransaction, customer_id: UUID, body: CustomerUpdate
) -> None:
    """Change only the fields that `body` has, so that edits from two phones both survive."""
    customer = await resolve_customer(transaction.session, transaction.business.id, customer_id)
    values = body.model_dump(exclude={"client_id"})
    if not _can_recorder_set(customer, values):
        transaction.member.require_owner()
    changes = list_changes({name: getattr(customer, name) for name in values}, values)
    changed_fields = customer.apply_changes(values)
    if values.get("auto_remind") and customer.balance > 0:
        customer.queued_month = transaction.today.replace(day=1)
    customer.name_key = normalize_name(customer.name)
    customer.revision = transaction.revision

    if edits := [change for change in changes if change.field != "archived"]:
        action = ActivityAction.CUSTOMER_UPDATED
        await log_activity(
            transaction, build_customer_activity(action, customer.id, customer.name, edits)
        )
    if "archived" in changed_fields:
        action = (
            ActivityAction.CUSTOMER_ARCHIVED
            if customer.archived
            else ActivityAction.CUSTOMER_RESTORED
        )
        await log_activity(transaction, build_customer_activity(action, customer.id, customer.name))


def _can_recorder_set(customer: Customer, values: dict[str, object]) -> bool:
    """A recorder may add a missing phone number, but not redirect a customer's messages."""
    phone = customer.phone_e164
    replaces_phone = phone is not None and values.get("phone_e164", phone) != phone
    return values.keys() <= RECORDER_FIELDS and not replaces_phone
