from dataclasses import dataclass
from decimal import Decimal

from dueleaf.core.i18n import LocalizedText, format_date, format_money
from dueleaf.statements import texts
from dueleaf.statements.service import Statement


@dataclass(frozen=True)
class Headline:
    """The period's closing balance, followed by today's figures where they differ from it."""

    label: str
    amount: str
    as_of: str
    notes: list[str]


def build_headline(statement: Statement) -> Headline:
    customer, language = statement.customer, statement.customer.language
    closing_date = min(statement.date_range.end_date or statement.today, statement.today)
    is_current = closing_date == statement.today and statement.closing_balance == customer.balance

    def format_amount(amount: Decimal) -> str:
        return format_money(abs(amount), statement.business.currency, language)

    notes = []
    if statement.closing_balance != customer.balance:
        template = texts.CURRENT_CREDIT if customer.balance < 0 else texts.CURRENT_BALANCE
        notes.append(template.render(language, amount=format_amount(customer.balance)))
    if statement.amount_due < customer.balance:
        notes.append(texts.DUE_NOW.render(language, amount=format_amount(statement.amount_due)))
    return Headline(
        label=_select_label(statement, is_current).render(language),
        amount=format_amount(statement.closing_balance),
        as_of=texts.AS_OF.render(language, date=format_date(closing_date, language)),
        notes=notes,
    )


def _select_label(statement: Statement, is_current: bool) -> LocalizedText:
    if statement.closing_balance < 0:
        return texts.CREDIT_BALANCE
    if not is_current:
        return texts.CLOSING_BALANCE
    # A balance of 0 is not called settled, since it may have been written off.
    is_all_due = 0 < statement.closing_balance == statement.amount_due
    return texts.BALANCE_DUE if is_all_due else texts.BALANCE
