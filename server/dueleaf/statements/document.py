"""Builds the texts that `templates/statement.typ` lays out."""

import re
from dataclasses import asdict

from dueleaf.core.i18n import (
    Language,
    LocalizedText,
    format_date,
    isolate_left_to_right,
    isolate_text,
)
from dueleaf.ledger.totals import PeriodTotals
from dueleaf.statements import formats, texts
from dueleaf.statements.headline import build_headline
from dueleaf.statements.lines import StatementLine
from dueleaf.statements.service import Statement, StatementPage

# Control characters and emoji, for which the fonts have no glyph.
UNPRINTABLE_PATTERN = re.compile("[\x00-\x1f\x7f-\x9f\u2600-\u27bf\ufe0f\U0001f000-\U0001faff]")
# A longer word would overflow its column.
LONG_WORD_PATTERN = re.compile(r"\S{24}(?=\S)")


def build_document(
    statement: Statement, page: StatementPage, totals: PeriodTotals
) -> dict[str, object]:
    """`page` holds all lines of the period."""
    business, language = statement.business, statement.customer.language
    phone = business.phone_e164 and formats.format_phone(business.phone_e164)
    instructions = (business.payment_instructions or "").splitlines()
    return {
        "language": language,
        "title": texts.TITLE.render(language),
        "business": _prepare_text(business.name, language),
        "phone": isolate_left_to_right(phone or "", language),
        "issued": texts.ISSUED.render(language, date=format_date(statement.today, language)),
        "customer_label": texts.CUSTOMER.render(language),
        "customer": _prepare_text(statement.customer.name, language),
        "period_label": texts.PERIOD.render(language),
        "period": formats.format_date_range(statement.date_range, language),
        "page_label": texts.PAGE_NUMBER.render(language, number="{number}", count="{count}"),
        "headline": asdict(build_headline(statement)),
        "totals": _build_totals(totals, language),
        "entries": _build_entry_table(statement, page),
        "cheques": _build_cheque_table(statement),
        "payment": {
            "title": texts.HOW_TO_PAY.render(language),
            "lines": [_remove_unprintable(line) for line in instructions],
        },
    }


def _build_totals(totals: PeriodTotals, language: Language) -> list[tuple[str, str]]:
    changes = {
        texts.SALES: totals.sales,
        texts.PAYMENTS: -totals.collected,
        texts.ADJUSTMENTS: totals.adjustments,
    }
    amounts = {
        texts.OPENING_BALANCE: formats.format_balance(totals.opening_balance, language),
        **{
            label: isolate_left_to_right(formats.format_change(change), language)
            for label, change in changes.items()
        },
        texts.CLOSING_BALANCE: formats.format_balance(totals.closing_balance, language),
    }
    return [(label.render(language), amount) for label, amount in amounts.items()]


def _build_entry_table(statement: Statement, page: StatementPage) -> dict[str, object]:
    language = statement.customer.language
    rows = [_build_entry_row(line, language) for line in reversed(page.lines)]
    opening_balance = formats.format_balance(page.opening_balance, language)
    closing_balance = formats.format_balance(page.closing_balance, language)
    amount_columns = zip(["", "", opening_balance], *(row[-3:] for row in rows), strict=True)
    columns = [texts.DATE, texts.DETAILS, texts.DEBIT, texts.CREDIT, texts.BALANCE]
    return {
        "title": texts.ENTRIES.render(language),
        "hint": texts.CURRENCY_HINT.render(language, currency=statement.business.currency),
        "columns": _render_texts(columns, language),
        "opening": (texts.BROUGHT_FORWARD.render(language), opening_balance),
        "rows": rows,
        "closing": (texts.CLOSING_BALANCE.render(language), closing_balance),
        "empty": texts.NO_ENTRIES_IN_RANGE.render(language),
        "amount_lengths": [max(map(len, amounts)) for amounts in amount_columns],
    }


def _build_entry_row(line: StatementLine, language: Language) -> list[str]:
    amount = formats.format_number(line.balance_change)
    return [
        formats.format_short_date(line.occurred_on),
        line.title,
        _prepare_text(line.note, language),
        amount if line.balance_change > 0 else "",
        amount if line.balance_change < 0 else "",
        formats.format_balance(line.balance_after, language),
    ]


def _build_cheque_table(statement: Statement) -> dict[str, object]:
    language = statement.customer.language
    rows = [
        [
            formats.format_short_date(cheque.due_date),
            texts.CHEQUE.render(language, number=_prepare_text(cheque.number, language)),
            _prepare_text(cheque.bank, language),
            formats.format_number(cheque.amount),
        ]
        for cheque in statement.open_cheques
    ]
    return {
        "title": texts.OPEN_CHEQUES.render(language),
        "hint": texts.OPEN_CHEQUES_HINT.render(language),
        "columns": _render_texts([texts.DUE_DATE, texts.DETAILS, texts.AMOUNT], language),
        "rows": rows,
    }


def _render_texts(templates: list[LocalizedText], language: Language) -> list[str]:
    return [template.render(language) for template in templates]


def _prepare_text(text: str, language: Language) -> str:
    """Make users' text one paragraph that can wrap, in its own direction."""
    breakable_text = LONG_WORD_PATTERN.sub("\\g<0>\N{ZERO WIDTH SPACE}", _remove_unprintable(text))
    return isolate_text(breakable_text, language)


def _remove_unprintable(text: str) -> str:
    return " ".join(UNPRINTABLE_PATTERN.sub(" ", text).split())
