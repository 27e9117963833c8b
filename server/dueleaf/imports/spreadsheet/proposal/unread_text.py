"""Asks about the text that a mapping does not account for.

No list of words covers what a shop writes, so text counts as harmless only if it is recognised.
"""

from itertools import zip_longest

from dueleaf.imports.mapping import MONEY_ROLES, ColumnRole, MappingQuestion, QuestionCode, RowKind
from dueleaf.imports.spreadsheet.amounts import has_other_currency
from dueleaf.imports.spreadsheet.header import Table
from dueleaf.imports.spreadsheet.labels import (
    Label,
    has_credit_word,
    has_debt_word,
    has_scale_word,
    is_debts_title,
    is_default_sheet_name,
    is_page_label,
    is_total_label,
)
from dueleaf.imports.spreadsheet.proposal.categories import DESCRIPTIVE_LABELS, list_meanings
from dueleaf.imports.spreadsheet.proposal.columns import Column, Content, select_columns
from dueleaf.imports.spreadsheet.proposal.roles import RoleProposal
from dueleaf.imports.spreadsheet.proposal.sheets import Sheet
from dueleaf.imports.spreadsheet.table import Row
from dueleaf.imports.spreadsheet.values import Meaning
from dueleaf.imports.spreadsheet.words import has_digit, has_letter, split_words
from dueleaf.parsing.amounts import list_currency_codes

_MAX_QUOTE_COUNT = 3
_MAX_QUOTE_LENGTH = 80


def list_text_questions(
    sheet: Sheet, columns: list[Column], proposal: RoleProposal, currency: str
) -> list[MappingQuestion]:
    texts = [
        *_list_unexplained_titles(sheet, columns, proposal, currency),
        *_list_standalone_texts(sheet.table, proposal),
    ]
    text_questions = [
        MappingQuestion(code=QuestionCode.UNREAD_TEXT, text=text[:_MAX_QUOTE_LENGTH])
        for text in list(dict.fromkeys(texts))[:_MAX_QUOTE_COUNT]
    ]
    return text_questions + [
        column.build_question(QuestionCode.UNREAD_COLUMN)
        for column in columns
        if proposal.roles.get(column) in (None, ColumnRole.NOTE)
        and not _is_column_explained(column, columns, proposal, currency)
    ]


def _is_column_explained(
    column: Column, columns: list[Column], proposal: RoleProposal, currency: str
) -> bool:
    if column.content is Content.EMPTY:
        return True
    if column.label in (Label.DOCUMENT_NUMBER, Label.IDENTIFIER):
        # "Receipt no." heads payments, and "CN-7" among "INV-8" is a credit note.
        is_mixed = proposal.row_kind is RowKind.TRANSACTION and _count_prefixes(column) > 1
        return _has_sides(proposal) or not (is_mixed or has_credit_word(column.header))
    if column.label is Label.ITEM:
        # Otherwise only its description tells a payment from a sale.
        return _has_sides(proposal) or bool(select_columns(columns, Label.QUANTITY))
    if column.label is Label.QUANTITY:
        # Otherwise the amount may be that of one unit.
        return _has_debt_header(proposal) or bool(select_columns(columns, Label.PRICE))
    # `propose_money_roles` accounts for the amounts.
    if column.content is Content.AMOUNT or column.label in (*DESCRIPTIVE_LABELS, Label.COMPANY):
        return True
    if column.content is not Content.TEXT:
        return column.label is not None
    is_currency = all(currency in list_currency_codes(text) for text in set(column.texts) if text)
    return is_currency or list_meanings(column) <= {Meaning.DEBIT, Meaning.OPEN}


def _count_prefixes(column: Column) -> int:
    return len({split_words(text) for text in column.texts if text})


def _has_sides(proposal: RoleProposal) -> bool:
    """Whether the file has a way to write a credit that the mapping reads."""
    money_columns = proposal.list_columns(*MONEY_ROLES)
    return bool(proposal.list_columns(ColumnRole.CREDIT, ColumnRole.SIDE)) or any(
        amount < 0 for column in money_columns for amount in column.amounts
    )


def _has_debt_header(proposal: RoleProposal) -> bool:
    return any(has_debt_word(column.header) for column in proposal.list_columns(*MONEY_ROLES))


def _list_unexplained_titles(
    sheet: Sheet, columns: list[Column], proposal: RoleProposal, currency: str
) -> list[str]:
    cells = [text for row in sheet.table.title_rows for text in row.cells if has_letter(text)]
    titles = cells if is_default_sheet_name(sheet.name) else [*cells, sheet.name]
    if contradictions := [
        text
        for text in titles
        if has_credit_word(text) or has_scale_word(text) or has_other_currency(text, currency)
    ]:
        return contradictions
    # Once the list is known to hold debts, its other titles are the shop's name and the date.
    if any(map(is_debts_title, titles)) or select_columns(columns, Label.AGE_BAND):
        return []
    return cells if _has_debt_header(proposal) else titles


def _list_standalone_texts(table: Table, proposal: RoleProposal) -> list[str]:
    """Return the headings and footnotes between and below the rows."""
    name_columns = proposal.list_columns(ColumnRole.NAME)
    money_columns = proposal.list_columns(*MONEY_ROLES)
    top_words = [split_words(" ".join(row.cells)) for row in table.title_rows + table.header_rows]

    def has_name(row: Row) -> bool:
        return any(row.get_shown_text(column.index) for column in name_columns)

    def has_amount(row: Row) -> bool:
        return any(has_digit(row.get_shown_text(column.index)) for column in money_columns)

    texts = []
    for row, following in zip_longest(table.rows, table.rows[1:]):
        if has_amount(row) or (has_name(row) and len(row.list_texts()) > 1):
            continue
        # Above amounts without a name, the text is their customer.
        if following and has_amount(following) and not has_name(following):
            continue
        text = " ".join(row.list_texts())
        is_known = is_page_label(text) or is_total_label(text) or is_debts_title(text)
        if not is_known and split_words(text) not in top_words:
            texts.append(text)
    return texts
