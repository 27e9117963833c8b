from datetime import date
from uuid import UUID

from sqlalchemy import Subquery, or_, select

from dueleaf.core.models import build_join_condition
from dueleaf.ledger.models import Cheque, ChequeStatus, Entry, EntryType


def select_net_entries(business_id: UUID, start_date: date) -> Subquery:
    """Select the debts and payments from `start_date`, without the pairs that cancel out.

    A bounce cancels its cheque's payment. Otherwise, an already deducted cheque's payment cancels
    its matching debt. Counted as a new debt and a payment, either pair would make old debt young.
    """
    has_bounced = Cheque.status == ChequeStatus.BOUNCED
    return (
        select(Entry)
        .outerjoin(Cheque, build_join_condition(Cheque, Entry.cheque_id))
        .where(
            Entry.business_id == business_id,
            Entry.occurred_on >= start_date,
            Entry.undone_at.is_(None),
            or_(
                Entry.cheque_id.is_(None),
                (Entry.type == EntryType.PAYMENT) & ~has_bounced & ~Cheque.already_deducted,
                (Entry.type == EntryType.DEBT) & has_bounced,
            ),
        )
        .subquery()
    )
