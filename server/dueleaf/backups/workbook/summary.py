from datetime import datetime
from decimal import Decimal

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dueleaf.core.i18n import LocalizedText
from dueleaf.ledger.models import IS_OPEN_CHEQUE, Cheque, Customer, Entry
from dueleaf.tenancy.models import Business
from dueleaf.workbooks import labels
from dueleaf.workbooks.writer import CellValue


def get_summary_values(
    session: Session, business: Business, now: datetime
) -> dict[LocalizedText, CellValue]:
    customer_count, receivable, credit = session.execute(
        select(
            func.count().filter(Customer.merged_into_id.is_(None)),
            func.sum(Customer.balance).filter(Customer.balance > 0),
            func.sum(-Customer.balance).filter(Customer.balance < 0),
        ).where(Customer.business_id == business.id)
    ).one()
    cheque_count, pending_amount = session.execute(
        select(func.count(), func.sum(Cheque.amount).filter(IS_OPEN_CHEQUE)).where(
            Cheque.business_id == business.id
        )
    ).one()
    entry_count = session.scalar(select(func.count()).where(Entry.business_id == business.id))

    return {
        labels.BUSINESS: business.name,
        labels.EXPORTED_AT: now,
        labels.TIMEZONE: business.timezone,
        labels.CURRENCY: business.currency,
        labels.CUSTOMERS: customer_count,
        labels.ENTRIES: entry_count,
        labels.CHEQUES: cheque_count,
        labels.RECEIVABLE: receivable or Decimal(0),
        labels.CREDIT: credit or Decimal(0),
        labels.PENDING_CHEQUES: pending_amount or Decimal(0),
    }
