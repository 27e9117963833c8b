from uuid import UUID

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.service import log_activity
from dueleaf.core.settings import Settings
from dueleaf.ledger.activities import build_customer_activity
from dueleaf.ledger.customers import generate_statement_token
from dueleaf.ledger.models import Customer
from dueleaf.writes.service import BusinessTransaction


def build_statement_url(settings: Settings, customer: Customer) -> str:
    return f"{str(settings.public_base_url).rstrip('/')}/s/{customer.statement_token}"


async def replace_statement_token(transaction: BusinessTransaction, customer_id: UUID) -> Customer:
    customer = await transaction.get_record(Customer, customer_id)
    customer.statement_token = generate_statement_token()
    action = ActivityAction.STATEMENT_LINK_REPLACED
    await log_activity(transaction, build_customer_activity(action, customer.id, customer.name))
    return customer
