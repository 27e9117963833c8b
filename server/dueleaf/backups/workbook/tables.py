from uuid import UUID

from sqlalchemy import CTE, Subquery, case, func, select, type_coerce
from sqlalchemy.orm import aliased

from dueleaf.backups.workbook.cheque_tables import build_cheque_step_table, build_cheque_table
from dueleaf.backups.workbook.table import Table
from dueleaf.core.models import build_enum_type, build_join_condition
from dueleaf.ledger.categories import ENTRY_GROUP, IS_OFFSET_ENTRY, ReportGroup
from dueleaf.ledger.models import SIGNED_ENTRY_AMOUNT, Cheque, Customer, Entry
from dueleaf.tenancy.models import Member
from dueleaf.workbooks import labels


def build_tables(business_id: UUID) -> list[Table]:
    # The number tells apart two customers with the same name, across the sheets.
    number = func.row_number().over(order_by=(Customer.created_at, Customer.id))
    customers = (
        select(Customer, number.label("number"))
        .where(Customer.business_id == business_id)
        .subquery()
    )
    return [
        _build_customer_table(customers),
        _build_entry_table(business_id, customers),
        build_cheque_table(business_id, customers),
        build_cheque_step_table(business_id, customers),
    ]


def _build_customer_table(customers: Subquery) -> Table:
    customer = customers.c
    kept_customers = customers.alias()
    return Table(
        labels.CUSTOMERS,
        {
            labels.CUSTOMER_NUMBER: customer.number,
            labels.CUSTOMER: customer.name,
            labels.BALANCE: customer.balance,
            labels.PHONE: customer.phone_e164,
            labels.LAST_PAYMENT: customer.last_payment_on,
            labels.LIMIT: customer.limit_amount,
            labels.LIMIT_MODE: case((customer.limit_amount.is_not(None), customer.limit_mode)),
            labels.LANGUAGE: customer.language,
            labels.TONE: customer.tone,
            labels.AUTO_REMIND: customer.auto_remind,
            labels.LAST_REMINDER: customer.last_reminded_at,
            labels.ARCHIVED: customer.archived,
            labels.TERM_DAYS: customer.term_days,
            labels.TERM_START: case((customer.term_days.is_not(None), customer.term_start)),
            labels.PROMISED_DATE: customer.promised_payment_date,
            labels.PRIVATE_NOTE: customer.private_note,
            labels.MERGED_INTO: kept_customers.c.number,
        },
        select()
        .select_from(customers)
        .outerjoin(kept_customers, kept_customers.c.id == customer.merged_into_id)
        .order_by(customer.balance.desc(), customer.number),
    )


def _number_entries(business_id: UUID) -> CTE:
    """Number the entries from 1, since `sequence` also counts those of other businesses."""
    number = func.row_number().over(order_by=Entry.sequence).label("number")
    return select(Entry.id, number).where(Entry.business_id == business_id).cte()


def _build_entry_table(business_id: UUID, customers: Subquery) -> Table:
    undo_author = aliased(Member)
    numbers = _number_entries(business_id)
    corrected_numbers = numbers.alias()
    is_undone = Entry.undone_at.is_not(None)
    return Table(
        labels.ENTRIES,
        {
            labels.DATE: Entry.occurred_on,
            labels.CUSTOMER_NUMBER: customers.c.number,
            labels.CUSTOMER: customers.c.name,
            labels.TYPE: Entry.type,
            labels.AMOUNT: Entry.amount,
            labels.BALANCE_CHANGE: case((is_undone, 0), else_=SIGNED_ENTRY_AMOUNT),
            labels.NOTE: Entry.note,
            labels.CHEQUE_NUMBER: Cheque.number,
            labels.AUTHOR: Member.display_name,
            labels.RECORDED_AT: Entry.recorded_at,
            labels.SOURCE: Entry.source,
            labels.UNDONE: is_undone,
            labels.UNDONE_BY: undo_author.display_name,
            labels.UNDONE_AT: Entry.undo_recorded_at,
            # Blank on the pair that cancels out, so that a filter adds up to the report's figure.
            labels.CATEGORY: case((~IS_OFFSET_ENTRY, Entry.category)),
            labels.PAYMENT_METHOD: Entry.payment_method,
            labels.REPORTED_AS: type_coerce(ENTRY_GROUP, build_enum_type(ReportGroup)),
            labels.ENTRY_NUMBER: numbers.c.number,
            labels.CORRECTED_ENTRY: corrected_numbers.c.number,
        },
        select()
        .select_from(Entry)
        .join(customers, customers.c.id == Entry.customer_id)
        .join(numbers, numbers.c.id == Entry.id)
        .outerjoin(corrected_numbers, corrected_numbers.c.id == Entry.corrects_entry_id)
        .join(Member, build_join_condition(Member, Entry.created_by))
        .outerjoin(undo_author, build_join_condition(undo_author, Entry.undone_by))
        .outerjoin(Cheque, build_join_condition(Cheque, Entry.cheque_id))
        .where(Entry.business_id == business_id)
        .order_by(Entry.occurred_on, Entry.sequence),
    )
